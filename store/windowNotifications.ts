import {isAnyOf} from '@reduxjs/toolkit';
import {compact, difference, isEqual, Mutex} from 'es-toolkit';

import {listActivities} from 'database/activityRepository';
import {findHazardReport} from 'database/hazardRepository';
import {hasShownNotification} from 'database/notificationRepository';
import {getRetentionTime} from 'database/retentionTime';
import {deleteEndedWindowSubscriptions, listWindowSubscriptions} from 'database/windowSubscriptionRepository';
import {getActivity} from 'domain/activities/activity';
import {planActivity} from 'domain/activities/plan';
import {createScoringInputs, ScoringAlert} from 'domain/activities/scoringInputs';
import {
  createWindowNotification,
  getInvalidationId,
  REMINDER_ID_PREFIX,
  WindowNotification,
} from 'domain/activities/subscriptionNotification';
import {getSubscriptionStatus, isTemporaryFallback, SubscriptionStatus, UNCONFIRMED_STATUS} from 'domain/activities/subscriptionStatus';
import {WindowSubscription} from 'domain/activities/windowSubscription';
import {WindowTextContext} from 'domain/activities/windowText';
import {listScoringAlerts} from 'domain/alerts/scoringAlerts';
import {selectPrimaryForecast} from 'domain/forecast';
import {getLocationArea} from 'domain/hazards/hazardReport';
import {Location} from 'domain/location';
import {createTimeFormatter} from 'domain/time/timeFormatter';
import {Services} from 'services';
import {Database} from 'services/Database';
import {activitiesApi} from 'store/activitiesApi';
import {readEnabledForecasts} from 'store/forecastCache';
import {forecastsApi} from 'store/forecastsApi';
import {hazardsApi} from 'store/hazardsApi';
import {listVisibleLocations} from 'store/locationsApi';
import {readLocationUnits} from 'store/locationUnits';
import {notificationPermissionApi} from 'store/notificationPermissionApi';
import {showNotificationOnce} from 'store/notifications';
import {StartListening} from 'store/StartListening';
import {windowSubscriptionsApi} from 'store/windowSubscriptionsApi';

// A concurrent sync could schedule a reminder again that a later one has just cancelled.
const syncMutex = new Mutex();

const readScoringAlerts = async (database: Database, location: Location): Promise<ScoringAlert[] | null> => {
  const report = await database.runTransaction(transaction => findHazardReport(transaction, location.id));
  // The current location may have moved since the report.
  return report && isEqual(report.boundingBox, getLocationArea(location).boundingBox) ? listScoringAlerts(report.hazards, undefined) : null;
};

const readSubscriptionStatus = async (
  {clock, database}: Services,
  subscription: WindowSubscription,
  location: Location,
): Promise<SubscriptionStatus> => {
  const now = clock.getTime();
  const forecasts = await readEnabledForecasts(database, location.id);
  const forecast = selectPrimaryForecast(forecasts, now);
  if (forecast === undefined) {
    return UNCONFIRMED_STATUS;
  }
  const activity = getActivity(await listActivities(database), subscription.activityId);
  const alerts = await readScoringAlerts(database, location);
  const inputs = createScoringInputs({location, forecast, now, alerts, nowcast: null});
  const status = getSubscriptionStatus(subscription, planActivity(activity, inputs));
  // A provider that disagrees with the preferred one is not a change in the forecast.
  return status.kind === 'invalidated' && isTemporaryFallback(forecast, forecasts, now) ? UNCONFIRMED_STATUS : status;
};

const readTextContext = async (services: Services, location: Location): Promise<WindowTextContext> => ({
  location,
  timeFormatter: createTimeFormatter(location.timezone, services.regionSettings.uses24HourClock),
  units: await readLocationUnits(services, location.id),
});

const readWindowNotification = async (services: Services, subscription: WindowSubscription): Promise<WindowNotification | null> => {
  const location = (await listVisibleLocations(services)).find(({id}) => id === subscription.locationId);
  if (location === undefined) {
    return null;
  }
  const status = await readSubscriptionStatus(services, subscription, location);
  // After an invalidation, the reminder returns only when the window does.
  if (status.kind === 'unconfirmed' && (await hasShownNotification(services.database, getInvalidationId(subscription)))) {
    return null;
  }
  return createWindowNotification(subscription, status, await readTextContext(services, location));
};

const applyWindowNotifications = async (services: Services, notifications: WindowNotification[]): Promise<void> => {
  const {clock, notifier} = services;
  const obsoleteIds = difference(
    (await notifier.listScheduledIds()).filter(id => id.startsWith(REMINDER_ID_PREFIX)),
    notifications.map(({notification}) => notification.id),
  );
  for (const id of obsoleteIds) {
    await notifier.cancelNotification(id);
  }
  // Without the permission nothing is recorded as shown, so granting it later still delivers an invalidation.
  if (notifications.length === 0 || (await notifier.getPermission('reminders')) !== 'granted') {
    return;
  }
  for (const {notification, time} of notifications) {
    if (time === null) {
      await showNotificationOnce(services, notification);
    } else if (time > clock.getTime()) {
      await notifier.scheduleNotification(notification, time);
    }
  }
};

/** Checks every subscription against the cached forecast, and brings its reminder or invalidation up to date. It is idempotent. */
export const syncWindowNotifications = async (services: Services): Promise<void> => {
  await syncMutex.acquire();
  try {
    const {clock, database} = services;
    const now = clock.getTime();
    const subscriptions = (await listWindowSubscriptions(database)).filter(({end}) => end > now);
    const notifications = await Promise.all(subscriptions.map(subscription => readWindowNotification(services, subscription)));
    await applyWindowNotifications(services, compact(notifications));
    // This write comes last, so that a full disk does not prevent the notifications.
    await deleteEndedWindowSubscriptions(database, await getRetentionTime(database, now));
  } finally {
    syncMutex.release();
  }
};

const syncIfSubscribed = async (services: Services, locationId: string | null): Promise<void> => {
  if ((await listWindowSubscriptions(services.database)).some(subscription => subscription.locationId === locationId)) {
    await syncWindowNotifications(services);
  }
};

export const registerWindowNotificationListener = (startListening: StartListening): void => {
  startListening({
    matcher: isAnyOf(
      // `SubscriptionSync` keeps this query active, so it runs at launch and after every change, including a backup import.
      windowSubscriptionsApi.endpoints.listWindowSubscriptions.matchFulfilled,
      notificationPermissionApi.endpoints.getNotificationPermission.matchFulfilled,
      activitiesApi.endpoints.saveActivity.matchFulfilled,
    ),
    effect: (_, {extra}) => syncWindowNotifications(extra),
  });
  startListening({
    matcher: forecastsApi.endpoints.refreshForecasts.matchFulfilled,
    effect: ({meta}, {extra}) => syncIfSubscribed(extra, meta.arg.originalArgs.id),
  });
  startListening({
    matcher: hazardsApi.endpoints.fetchHazardReport.matchFulfilled,
    effect: ({meta}, {extra}) => syncIfSubscribed(extra, meta.arg.originalArgs.locationId),
  });
};
