import {delay} from 'es-toolkit';
import * as fc from 'fast-check';

import {updateAlertChoices} from 'database/alertSubscriptionRepository';
import {findHazardReport} from 'database/hazardRepository';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createHazard} from 'dev/fakes/fakeHazardSource';
import {createPushMessage} from 'dev/fakes/fakePushGateway';
import {FAKE_START_TIME, saveLocation} from 'dev/fakes/fakeServices';
import {ServiceError} from 'services/ServiceError';
import {syncAlerts} from 'store/alerts/syncAlerts';
import {reportBackupImported} from 'store/appEvents';
import {runBackgroundTask} from 'store/backgroundTask';
import {createStore} from 'store/createStore';
import {currentLocationApi} from 'store/currentLocationApi';
import {locationsApi} from 'store/locationsApi';
import {showLightningNotification} from 'store/notifications';
import {createTestServices} from 'tests/support/testServices';

jest.useFakeTimers();

const TIMEOUT_ERROR = new ServiceError('timeout', 'Injected timeout');

let services;
let dispatch;
let lisbon;
let porto;

const createFixture = async () => {
  services = createTestServices();
  dispatch = createStore(services).dispatch;
  lisbon = await saveLocation(services, TOWNS.lisbon);
  porto = await saveLocation(services, TOWNS.porto);
};

beforeEach(createFixture);

const runSync = () => syncAlerts(services, dispatch);

const saveAndSync = async (location, changes = {official: true}) => {
  await updateAlertChoices(services.database, location.id, changes);
  await runSync();
};

const dispatchAndWait = async action => {
  await dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
};

const listRegisteredIds = () => [...services.pushGateway.registrations.keys()];
const listShownTitles = () => services.notifier.shownNotifications.map(({title}) => title);

describe('registrations', () => {
  it('have the rounded position, the choices and the language', async () => {
    const location = await saveLocation(services, {...TOWNS.lisbon, lat: 38.123456, lon: -9.987654});

    await saveAndSync(location, {lightningKm: 20});

    expect([...services.pushGateway.registrations]).toEqual([
      [location.id, {lat: 38.12, lon: -9.99, official: false, lightningKm: 20, language: 'en-GB'}],
    ]);
  });

  it('are not sent again while nothing changes', async () => {
    await saveAndSync(lisbon);
    const register = jest.spyOn(services.pushGateway, 'register');

    await runSync();

    expect(register).not.toHaveBeenCalled();
  });

  it('continue after the failure of one location', async () => {
    await updateAlertChoices(services.database, lisbon.id, {official: true});
    jest.spyOn(services.pushGateway, 'register').mockRejectedValueOnce(TIMEOUT_ERROR);

    await expect(saveAndSync(porto)).rejects.toThrow('Injected timeout');

    expect(listRegisteredIds()).toHaveLength(1);
  });

  it('lose a deleted location', async () => {
    await saveAndSync(lisbon);
    await saveAndSync(porto);

    await dispatchAndWait(locationsApi.endpoints.deleteLocation.initiate(lisbon.id));

    expect(listRegisteredIds()).toEqual([porto.id]);
  });

  it('lose a location that was deleted offline', async () => {
    await saveAndSync(lisbon);
    await saveAndSync(porto);
    services.connectivity.setOnline(false);
    await dispatchAndWait(locationsApi.endpoints.deleteLocation.initiate(lisbon.id));
    services.connectivity.setOnline(true);

    await runSync();

    expect(listRegisteredIds()).toEqual([porto.id]);
  });

  it('follow the current location', async () => {
    const location = await saveLocation(services, {...TOWNS.lisbon, isCurrent: true});
    await saveAndSync(location);
    services.positionSource.setPosition({lat: 41.15, lon: -8.61, timezone: 'Europe/Lisbon'});

    await dispatchAndWait(currentLocationApi.endpoints.updateCurrentLocation.initiate());

    expect(services.pushGateway.registrations.get(location.id)).toMatchObject({lat: 41.15, lon: -8.61});
  });

  it('omit the current location only while its permission is denied', async () => {
    const location = await saveLocation(services, {...TOWNS.lisbon, isCurrent: true});
    await saveAndSync(location);

    services.positionSource.setPermission('denied');
    await runSync();
    expect(listRegisteredIds()).toEqual([]);

    services.positionSource.setPermission('granted');
    await runSync();
    expect(listRegisteredIds()).toEqual([location.id]);
  });

  it('follow an imported backup', async () => {
    await saveAndSync(lisbon);
    await services.database.runStatement('DELETE FROM alertSubscription');
    await updateAlertChoices(services.database, porto.id, {official: true});

    await dispatchAndWait(reportBackupImported());

    expect(listRegisteredIds()).toEqual([porto.id]);
  });

  it('are sent again when the installation has expired', async () => {
    await saveAndSync(lisbon);
    jest.spyOn(services.pushGateway, 'deliverPendingMessages').mockImplementationOnce(async () => {
      await services.pushGateway.discardInstallation();
      throw new ServiceError('unauthorized', 'Injected expiry');
    });

    await runSync();

    expect(listRegisteredIds()).toEqual([lisbon.id]);
  });

  it('do not include those from before a reinstall', async () => {
    await services.pushGateway.register('former-location', {official: true});

    await saveAndSync(lisbon);

    expect(listRegisteredIds()).toEqual([lisbon.id]);
  });

  it('end with the last choice when a slow request overlaps it', async () => {
    const {pushGateway} = services;
    const register = pushGateway.register.bind(pushGateway);
    jest.spyOn(pushGateway, 'register').mockImplementationOnce((...request) => delay(5000).then(() => register(...request)));
    const firstSync = saveAndSync(lisbon, {lightningKm: 5});
    await jest.advanceTimersByTimeAsync(0);
    const secondSync = saveAndSync(lisbon, {lightningKm: 50});
    await jest.advanceTimersByTimeAsync(0);

    await jest.advanceTimersByTimeAsync(5000);
    await Promise.all([firstSync, secondSync]);

    expect(pushGateway.registrations.get(lisbon.id).lightningKm).toBe(50);
  });

  it('match the choices after any sequence of lost requests, lost responses and lost tokens', async () => {
    const stepArbitrary = fc.record({
      locationIndex: fc.nat(1),
      lightningKm: fc.constantFrom(null, 5, 50),
      fault: fc.constantFrom('none', 'lostRequest', 'lostResponse', 'lostToken'),
    });
    const injectFault = async fault => {
      const {connectivity, pushGateway} = services;
      jest.restoreAllMocks();
      connectivity.setOnline(fault !== 'lostRequest');
      for (const methodName of fault === 'lostResponse' ? ['register', 'unregister'] : []) {
        const sendRequest = pushGateway[methodName].bind(pushGateway);
        jest
          .spyOn(pushGateway, methodName)
          .mockImplementation((...request) => sendRequest(...request).then(() => Promise.reject(TIMEOUT_ERROR)));
      }
      if (fault === 'lostToken') {
        await pushGateway.discardInstallation();
      }
    };

    const property = fc.asyncProperty(fc.array(stepArbitrary, {maxLength: 8}), async steps => {
      await createFixture();
      const expectedDistances = [null, null];
      for (const {locationIndex, lightningKm, fault} of steps) {
        await injectFault(fault);
        await Promise.allSettled([saveAndSync([lisbon, porto][locationIndex], {lightningKm})]);
        expectedDistances[locationIndex] = lightningKm;
      }
      await injectFault('none');

      await runSync();

      expect([lisbon, porto].map(({id}) => services.pushGateway.registrations.get(id)?.lightningKm ?? null)).toEqual(expectedDistances);
    });
    await fc.assert(property, {seed: 7, numRuns: 150});
  });
});

describe('messages', () => {
  const ALERT_TITLE = 'Lisbon: Thunderstorms and heavy rain';

  const sendAndSync = async overrides => {
    await services.pushGateway.sendMessage(createPushMessage({locationIds: [lisbon.id], ...overrides}));
    await runSync();
  };

  beforeEach(() => saveAndSync(lisbon, {official: true, lightningKm: 20}));

  it('notify once when they are delivered twice', async () => {
    await sendAndSync();
    await services.notifier.cancelNotification('push-event-1');

    await sendAndSync();

    expect(listShownTitles()).toEqual([ALERT_TITLE]);
    expect(services.pushGateway.pendingMessages.size).toBe(0);
  });

  it('notify once for two locations', async () => {
    await saveAndSync(porto);

    await sendAndSync({locationIds: [porto.id, lisbon.id]});

    expect(listShownTitles()).toEqual(['Lisbon, Porto: Thunderstorms and heavy rain']);
  });

  it('stay pending until notifications are allowed', async () => {
    services.notifier.setPermission('denied');
    await sendAndSync();
    services.notifier.setPermission('granted');

    await runSync();

    expect(listShownTitles()).toEqual([ALERT_TITLE]);
  });

  it('are not shown after they have expired', async () => {
    await sendAndSync({expiresAt: FAKE_START_TIME});

    expect(listShownTitles()).toEqual([]);
  });

  it('are not shown for a location whose alerts are off', async () => {
    await sendAndSync({locationIds: [porto.id]});

    expect(listShownTitles()).toEqual([]);
  });

  it("are shown although another location's registration fails", async () => {
    await updateAlertChoices(services.database, porto.id, {official: true});
    jest.spyOn(services.pushGateway, 'register').mockRejectedValue(TIMEOUT_ERROR);

    await expect(sendAndSync()).rejects.toThrow('Injected timeout');

    expect(listShownTitles()).toEqual([ALERT_TITLE]);
  });

  it('omit lightning that a station has just reported', async () => {
    const strike = {locationId: lisbon.id, source: 'station', time: FAKE_START_TIME, distanceKm: 10};
    await showLightningNotification(services, {id: 'station', title: 'From the station'}, strike);

    await sendAndSync({kind: 'lightning', start: FAKE_START_TIME, distanceKm: 9});

    expect(listShownTitles()).toEqual(['From the station']);
  });

  it('are shown by the background task, which caches their alert', async () => {
    services.hazardSource.updateFeeds({hazards: [createHazard()]});
    await services.pushGateway.sendMessage(createPushMessage({locationIds: [lisbon.id]}));

    await runBackgroundTask(services);

    expect(listShownTitles()).toEqual([ALERT_TITLE]);
    expect(await findHazardReport(services.database, lisbon.id)).toMatchObject({hazards: [{id: 'alert-1'}]});
  });
});
