import {updateAlertChoices} from 'database/alertSubscriptionRepository';
import {readUserData} from 'database/userDataRepository';
import {saveWindowSubscription} from 'database/windowSubscriptionRepository';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createHazard} from 'dev/fakes/fakeHazardSource';
import {createPushMessage} from 'dev/fakes/fakePushGateway';
import {saveLocation} from 'dev/fakes/fakeServices';
import {createDefaultActivity} from 'domain/activities/activity';
import {getLocationArea} from 'domain/hazards/hazardReport';
import {activitiesApi} from 'store/activitiesApi';
import {alertSubscriptionsApi} from 'store/alerts/alertSubscriptionsApi';
import {syncAlerts} from 'store/alerts/syncAlerts';
import {backupApi} from 'store/backup/backupApi';
import {createBackup} from 'store/backup/createBackup';
import {importBackup} from 'store/backup/importBackup';
import {createStore} from 'store/createStore';
import {currentLocationApi} from 'store/currentLocationApi';
import {dashboardsApi} from 'store/dashboardsApi';
import {forecastsApi, getForecastKey} from 'store/forecastsApi';
import {hazardsApi} from 'store/hazardsApi';
import {locationsApi} from 'store/locationsApi';
import {settingsApi} from 'store/settingsApi';
import {saveStation} from 'store/stations/stationFormThunks';
import {syncWindowNotifications} from 'store/windowNotifications';
import {windowSubscriptionsApi} from 'store/windowSubscriptionsApi';
import {createFullDiskServices} from 'tests/support/fullDisk';
import {STATION_DRAFTS} from 'tests/support/stations';
import {createTestSubscription} from 'tests/support/windowSubscriptions';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

let services;
let failWrites;
let store;
let lisbon;
let porto;

beforeEach(async () => {
  ({services, failWrites} = createFullDiskServices());
  store = createStore(services);
  lisbon = await saveLocation(services, TOWNS.lisbon);
  porto = await saveLocation(services, TOWNS.porto);
});

it('provides a forecast that cannot be cached', async () => {
  const {getCachedForecasts, refreshForecasts} = forecastsApi.endpoints;
  const key = getForecastKey(lisbon);
  failWrites();
  await store.dispatch(getCachedForecasts.initiate(key));

  await store.dispatch(refreshForecasts.initiate(key));

  expect(getCachedForecasts.select(key)(store.getState()).data.forecasts).toMatchObject([{provider: 'gfs'}, {provider: 'ifs'}]);
});

it('provides hazards that cannot be cached', async () => {
  services.hazardSource.updateFeeds({hazards: [createHazard()]});
  failWrites();

  const {data} = await store.dispatch(hazardsApi.endpoints.fetchHazardReport.initiate(getLocationArea(lisbon)));

  expect(data.hazards).toMatchObject([{id: 'alert-1'}]);
});

it.each([
  ['a location', () => locationsApi.endpoints.addLocation.initiate({...TOWNS.lisbon, lat: 1, isCurrent: false})],
  ['the current location', () => currentLocationApi.endpoints.addCurrentLocation.initiate()],
  ['a name', () => locationsApi.endpoints.renameLocation.initiate({id: lisbon.id, name: 'Home'})],
  ['a deletion', () => locationsApi.endpoints.deleteLocation.initiate(lisbon.id)],
  ['a setting', () => settingsApi.endpoints.updateSettings.initiate({mapLayerId: 'wind'})],
  ['an activity', () => activitiesApi.endpoints.saveActivity.initiate(createDefaultActivity('run'))],
  ['alert choices', () => alertSubscriptionsApi.endpoints.updateAlertChoices.initiate({locationId: lisbon.id, changes: {official: true}})],
  ['a followed window', () => windowSubscriptionsApi.endpoints.addWindowSubscription.initiate(createTestSubscription(lisbon.id))],
  ['a photo', () => dashboardsApi.endpoints.saveDashboard.initiate({draft: {background: 'photo', newPhotoBase64: '/9j/2Q=='}})],
  ['a station', () => saveStation(STATION_DRAFTS.cloud)],
  ['a backup file', () => backupApi.endpoints.exportBackup.initiate({includesStationKeys: false})],
])('reports the failure to save %s', async (_, createAction) => {
  failWrites();

  await store.dispatch(createAction());

  expect(store.getState().toast.message).toMatch(/^Couldn't save .* free storage/);
});

it('reverts the optimistic order of locations', async () => {
  const {listLocations, reorderLocations} = locationsApi.endpoints;
  await store.dispatch(listLocations.initiate());
  failWrites();

  await store.dispatch(reorderLocations.initiate([porto, lisbon]));
  await jest.advanceTimersByTimeAsync(0);

  expect(listLocations.select()(store.getState()).data).toMatchObject([{name: 'Lisbon'}, {name: 'Porto'}]);
});

it('keeps the user data when an import fails', async () => {
  const userData = await readUserData(services.database);
  const backup = await createBackup(services, {includesStationKeys: false});
  failWrites();

  await expect(store.dispatch(importBackup({...backup, cards: []}))).rejects.toThrow('disk is full');

  expect(await readUserData(services.database)).toEqual(userData);
});

it('shows a pushed alert once, and acknowledges it at the next sync', async () => {
  await updateAlertChoices(services.database, lisbon.id, {official: true});
  await syncAlerts(services, store.dispatch);
  await services.pushGateway.sendMessage(createPushMessage({locationIds: [lisbon.id]}));
  failWrites();
  await expect(syncAlerts(services, store.dispatch)).rejects.toThrow('disk is full');
  await services.notifier.cancelNotification('push-event-1');

  await syncAlerts(services, store.dispatch);

  expect(services.notifier.shownNotifications).toMatchObject([{id: 'push-event-1'}]);
  expect(services.pushGateway.pendingMessages.size).toBe(0);
});

it('schedules the reminder of a followed window', async () => {
  await saveWindowSubscription(services.database, createTestSubscription(lisbon.id));
  failWrites();

  await expect(syncWindowNotifications(services)).rejects.toThrow('disk is full');

  expect(services.notifier.scheduledNotifications.size).toBe(1);
});
