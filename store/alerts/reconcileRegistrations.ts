import {listAlertSubscriptions, updatePushToken} from 'database/alertSubscriptionRepository';
import {deletePushRegistration, listPushRegistrations, savePushRegistration} from 'database/pushRegistrationRepository';
import {listRegistrationChanges, RegistrationChange} from 'domain/alerts/pushRegistration';
import {Services} from 'services';
import {listVisibleLocations} from 'store/locationsApi';

const applyChange = async ({database, pushGateway}: Services, {locationId, preferences}: RegistrationChange): Promise<void> => {
  // A request can take effect although its response is lost.
  await savePushRegistration(database, {locationId, preferences: null});
  if (preferences === null) {
    await pushGateway.unregister(locationId);
    await deletePushRegistration(database, locationId);
    return;
  }
  const pushToken = await pushGateway.register(locationId, preferences);
  await database.runTransaction(async transaction => {
    await savePushRegistration(transaction, {locationId, preferences});
    await updatePushToken(transaction, locationId, pushToken);
  });
};

/** Sends the server every difference between the subscriptions and the registrations. Calls must not overlap. */
export const reconcileRegistrations = async (services: Services): Promise<void> => {
  const {database, pushGateway, regionSettings} = services;
  const registrations = await listPushRegistrations(database);
  if (registrations.length === 0) {
    // The iOS keychain survives a reinstall. The former locations would share the lightning cooldown with the new ones.
    await pushGateway.discardInstallation();
  }
  const changes = listRegistrationChanges({
    locations: await listVisibleLocations(services),
    subscriptions: await listAlertSubscriptions(database),
    registrations,
    language: regionSettings.languageTag,
    pushToken: await pushGateway.getPushToken(),
  });
  const requests = changes.map(change => applyChange(services, change));
  // No request may still be under way when the first failure is reported.
  await Promise.allSettled(requests);
  await Promise.all(requests);
};
