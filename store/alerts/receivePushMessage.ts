import {listAlertSubscriptions} from 'database/alertSubscriptionRepository';
import {createPushNotification, isSubscribedTo, PushMessage} from 'domain/alerts/pushMessage';
import {getLocationArea} from 'domain/hazards/hazardReport';
import {Location} from 'domain/location';
import {createTimeFormatter} from 'domain/time/timeFormatter';
import {Services} from 'services';
import {hazardsApi} from 'store/hazardsApi';
import {listVisibleLocations} from 'store/locationsApi';
import {readLocationUnits} from 'store/locationUnits';
import {showLightningNotification, showNotificationOnce} from 'store/notifications';
import {ApiDispatch} from 'store/StartListening';

/** The server can still name a location whose removal has not reached it. */
const listSubscribedLocations = async (services: Services, {kind, locationIds}: PushMessage): Promise<Location[]> => {
  const subscribedIds = (await listAlertSubscriptions(services.database))
    .filter(subscription => locationIds.includes(subscription.locationId) && isSubscribedTo(subscription, kind))
    .map(({locationId}) => locationId);
  return (await listVisibleLocations(services)).filter(({id}) => subscribedIds.includes(id));
};

/** Returns whether to acknowledge the message. One that cannot be shown yet stays pending, so that it is not lost. */
export const receivePushMessage = async (services: Services, dispatch: ApiDispatch, message: PushMessage): Promise<boolean> => {
  const {clock, notifier, regionSettings} = services;
  const now = clock.getTime();
  const locations = await listSubscribedLocations(services, message);
  const [location, ...otherLocations] = locations;
  if (location === undefined || message.expiresAt <= now) {
    return false;
  }
  const timeFormatter = createTimeFormatter(location.timezone, regionSettings.uses24HourClock);
  const units = await readLocationUnits(services, location.id);
  const notification = createPushNotification(message, {locations: [location, ...otherLocations], now, timeFormatter, units});
  if ((await notifier.getPermission(notification.channel)) !== 'granted') {
    return false;
  }

  const {kind, start: time, distanceKm} = message;
  if (kind === 'lightning' && distanceKm !== undefined) {
    await showLightningNotification(services, notification, {locationId: location.id, source: 'server', time, distanceKm});
    return true;
  }
  await showNotificationOnce(services, notification);
  // This updates the dashboard, and caches the alert for a tap while offline.
  const {initiate: fetchReport} = hazardsApi.endpoints.fetchHazardReport;
  await Promise.all(locations.map(getLocationArea).map(area => dispatch(fetchReport(area, {subscribe: false, forceRefetch: true}))));
  return true;
};
