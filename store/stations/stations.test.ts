import {inspect} from 'node:util';

import {addListener} from '@reduxjs/toolkit';

import {saveAlertSubscription} from 'database/alertSubscriptionRepository';
import {listDayAheadForecasts, listProviderAccuracies} from 'database/dayAheadForecastRepository';
import {listObservations} from 'database/observationRepository';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {FAKE_START_TIME, saveLocation} from 'dev/fakes/fakeServices';
import {StationError} from 'domain/stations/StationError';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time/instant';
import {logger} from 'logging/logger';
import {createBackup} from 'store/backup/createBackup';
import {createStore} from 'store/createStore';
import {refreshStaleForecasts} from 'store/forecastCache';
import {locationsApi} from 'store/locationsApi';
import {showLightningNotification} from 'store/notifications';
import {saveStation, testStation} from 'store/stations/stationFormThunks';
import {listStationOverviews} from 'store/stations/stationOverviews';
import {pollStations} from 'store/stations/stationPolling';
import {stationsApi} from 'store/stations/stationsApi';
import {createLoopbackStationClient} from 'tests/support/loopbackStationClient';
import {STATION_DRAFTS} from 'tests/support/stations';
import {createTestServices} from 'tests/support/testServices';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate']});

/** Saves a station that is linked to `town`. */
const setUpStation = async (kind, town = TOWNS.lisbon) => {
  const services = createTestServices();
  const location = await saveLocation(services, town);
  const {dispatch} = createStore(services);
  const draft = {...STATION_DRAFTS[kind], locationId: location.id};
  await dispatch(saveStation(draft));
  const getOverview = async () => (await listStationOverviews(services.database))[0];
  return {
    services,
    location,
    dispatch,
    getOverview,
    editStation: async changes => dispatch(saveStation({...draft, ...changes}, (await getOverview()).station)),
    pollAfter: durationMs => {
      services.clock.advanceTime(durationMs);
      return dispatch(pollStations());
    },
  };
};

describe('polling', () => {
  it('sets failing at the third missed poll, and clears it with one success', async () => {
    const {services, getOverview, pollAfter} = await setUpStation('local');
    const statuses = [];

    for (const isOnline of [true, false, false, false, true]) {
      services.connectivity.setOnline(isOnline);
      await pollAfter(MINUTE_MS);
      statuses.push((await getOverview()).station.status);
    }

    expect(statuses).toEqual(['ok', 'ok', 'ok', 'failing', 'ok']);
  });

  it('sends one request for concurrent polls of the app and the background task', async () => {
    const {services, dispatch} = await setUpStation('cloud');
    const read = jest.spyOn(services.stationClient, 'read');

    await Promise.all([dispatch(pollStations()), dispatch(pollStations()), createStore(services).dispatch(pollStations())]);

    expect(read).toHaveBeenCalledTimes(1);
  });

  it('ignores a manual poll within 10 seconds of the last poll', async () => {
    const {services, dispatch, getOverview} = await setUpStation('cloud');
    const read = jest.spyOn(services.stationClient, 'read');

    for (const durationMs of [0, 9000, 1000]) {
      services.clock.advanceTime(durationMs);
      await dispatch(pollStations((await getOverview()).station.id));
    }

    expect(read).toHaveBeenCalledTimes(2);
  });

  it('counts a reading that is more than an hour old as a missed poll', async () => {
    const {services, getOverview, pollAfter} = await setUpStation('cloud');
    await pollAfter(0);
    jest.spyOn(services.stationClient, 'read').mockResolvedValue((await getOverview()).pollState.reading);

    await pollAfter(61 * MINUTE_MS);

    expect(await getOverview()).toMatchObject({station: {lastSeen: FAKE_START_TIME}, pollState: {failure: 'no data', missedPollCount: 1}});
  });

  it('sends no request for a station without its keys', async () => {
    const {services, getOverview, pollAfter} = await setUpStation('cloud');
    const read = jest.spyOn(services.stationClient, 'read');
    services.secureStorage.secrets.clear();

    await pollAfter(0);

    expect(read).not.toHaveBeenCalled();
    expect((await getOverview()).pollState.failure).toBe('missing keys');
  });

  it('does not undo an edit that was saved during the request', async () => {
    const {services, editStation, getOverview, pollAfter} = await setUpStation('local');
    const {read} = services.stationClient;
    services.stationClient.read = (...parameters) => editStation({name: 'Roof'}).then(() => read(...parameters));

    await pollAfter(0);

    expect((await getOverview()).station.name).toBe('Roof');
  });
});

describe('history', () => {
  it('fills 24 hours at the first poll', async () => {
    const {services, pollAfter} = await setUpStation('cloud');

    await pollAfter(0);

    expect(await listObservations(services.database)).toHaveLength(289);
  });

  it('is requested only for the time that polls have missed', async () => {
    const {services, pollAfter} = await setUpStation('cloud');
    const readHistory = jest.spyOn(services.stationClient, 'readHistory');

    for (const durationMs of [0, 5 * MINUTE_MS, 3 * HOUR_MS]) {
      await pollAfter(durationMs);
    }

    expect(readHistory.mock.calls.map(([, {start, end}]) => (end - start) / HOUR_MS)).toEqual([24, 3]);
  });

  it('is requested again an hour after a failure', async () => {
    const {services, pollAfter} = await setUpStation('cloud');
    const readHistory = jest
      .spyOn(services.stationClient, 'readHistory')
      .mockRejectedValueOnce(new StationError('unreachable', 'injected'));

    for (const durationMs of [0, 5 * MINUTE_MS, 55 * MINUTE_MS]) {
      await pollAfter(durationMs);
    }

    expect(readHistory.mock.calls.map(([, {start, end}]) => (end - start) / HOUR_MS)).toEqual([24, 24]);
  });
});

describe('editing', () => {
  it('keeps the observations while a changed station ID gives no reading', async () => {
    const {services, editStation, pollAfter} = await setUpStation('network');
    await pollAfter(0);
    services.stationClient.setScenario({failure: 'no data'});

    await editStation({stationRef: 'MISTYPED'});
    await pollAfter(0);

    expect(await listObservations(services.database)).toHaveLength(289);
  });

  it("replaces the observations with another device's", async () => {
    const {services, editStation, pollAfter} = await setUpStation('network');
    await pollAfter(0);

    await editStation({stationRef: 'IPORTO1'});
    await pollAfter(10 * MINUTE_MS);

    expect((await listObservations(services.database))[0].time).toBe(Date.parse('2026-05-31T05:30:00Z'));
  });

  it('deletes the replaced key', async () => {
    const {services, editStation} = await setUpStation('network');

    await editStation({apiKey: 'RENEWED'});

    expect([...services.secureStorage.secrets.values()]).toEqual(['{"apiKey":"RENEWED"}']);
  });

  it('keeps the previous key when the save fails', async () => {
    const {services, editStation} = await setUpStation('network');
    jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('disk full'));

    expect(await editStation({apiKey: 'RENEWED'})).toBe(false);
    expect([...services.secureStorage.secrets.values()]).toEqual(['{"apiKey":"SECRET-API"}']);
  });

  it('deletes the keys and the observations with the station', async () => {
    const {services, dispatch, getOverview, pollAfter} = await setUpStation('cloud');
    await pollAfter(0);

    await dispatch(stationsApi.endpoints.deleteStation.initiate((await getOverview()).station));

    expect(services.secureStorage.secrets.size).toBe(0);
    expect(await listObservations(services.database)).toEqual([]);
  });

  it('keeps the station, unlinked, when its location is deleted', async () => {
    const {services, location, dispatch, getOverview} = await setUpStation('local');
    await saveLocation(services, TOWNS.porto);

    await dispatch(locationsApi.endpoints.deleteLocation.initiate(location.id));

    expect(await getOverview()).toMatchObject({station: {name: 'Garden'}, location: null});
  });
});

it('repeats the test of a gateway that was unreachable during the local network prompt', async () => {
  const services = createTestServices();
  jest.spyOn(services.stationClient, 'read').mockRejectedValueOnce(new StationError('unreachable', 'injected'));

  const result = createStore(services).dispatch(testStation(STATION_DRAFTS.local));
  await jest.advanceTimersByTimeAsync(2500);

  expect((await result).failure).toBeNull();
});

describe('lightning', () => {
  const setUpStrike = async ({km = 8, lightningKm = 15, ageMs = MINUTE_MS} = {}) => {
    const context = await setUpStation('local');
    await saveAlertSubscription(context.services.database, {locationId: context.location.id, official: false, lightningKm});
    context.services.stationClient.setScenario({lightning: {count: 1, km, lastStrike: FAKE_START_TIME - ageMs}});
    return context;
  };

  it('notifies once of a new strike within the lightning distance', async () => {
    const {services, pollAfter} = await setUpStrike();

    await pollAfter(0);
    await pollAfter(MINUTE_MS);

    expect(services.notifier.shownNotifications).toMatchObject([
      {title: 'Lightning 8 km from Garden', body: 'Your station detected a strike at 06:19.'},
    ]);
  });

  it.each([
    ['beyond the lightning distance', {km: 17}],
    ['while lightning alerts are off', {lightningKm: null}],
    ['that is an hour old', {ageMs: HOUR_MS}],
  ])('does not notify of a strike %s', async (_, strike) => {
    const {services, pollAfter} = await setUpStrike(strike);

    await pollAfter(0);

    expect(services.notifier.shownNotifications).toEqual([]);
  });

  it('drops a strike of the storm that the server has just reported', async () => {
    const {services, location, pollAfter} = await setUpStrike();
    const serverStrike = {locationId: location.id, source: 'server', time: FAKE_START_TIME - 5 * MINUTE_MS, distanceKm: 9};
    await showLightningNotification(services, {id: 'server-1'}, serverStrike);

    await pollAfter(0);

    expect(services.notifier.shownNotifications).toEqual([{id: 'server-1'}]);
  });
});

describe('provider accuracy', () => {
  it("compares each provider's forecast from the day before with the station's 18 °C", async () => {
    const {services, location, dispatch, pollAfter} = await setUpStation('local');
    services.forecastSource.setScenario(({provider, localHour}) => ({temp: provider === 'gfs' ? 20 : 17 + 2 * (localHour % 2)}));
    await refreshStaleForecasts(services, dispatch);
    services.forecastSource.setScenario(() => ({temp: 18}));
    services.clock.advanceTime(DAY_MS);
    await refreshStaleForecasts(services, dispatch);

    // The polls are at 06:00, 07:10 and 08:25 UTC. The last one is too far from a whole hour.
    for (const minuteCount of [40, 70, 75]) {
      await pollAfter(minuteCount * MINUTE_MS);
    }

    expect(await listProviderAccuracies(services.database, location.id, FAKE_START_TIME)).toEqual([
      {provider: 'gfs', hourCount: 2, meanError: 2, bias: 2},
      {provider: 'ifs', hourCount: 2, meanError: 1, bias: 0},
    ]);
  });

  it('keeps day-ahead forecasts for 30 days', async () => {
    const {services, dispatch} = await setUpStation('local');
    await refreshStaleForecasts(services, dispatch);

    services.clock.advanceTime(33 * DAY_MS);
    await refreshStaleForecasts(services, dispatch);

    expect(await listDayAheadForecasts(services.database)).toHaveLength(48);
  });

  it('keeps none for the current location', async () => {
    const {services, dispatch} = await setUpStation('local', {...TOWNS.lisbon, isCurrent: true});
    const getForecast = jest.spyOn(services.forecastSource, 'getForecast');

    await refreshStaleForecasts(services, dispatch);

    expect(getForecast).toHaveBeenCalled();
    expect(await listDayAheadForecasts(services.database)).toEqual([]);
  });
});

it.each(['cloud', 'network'])(
  'keeps the keys of a %s station out of logs, actions, state, SQLite, analytics and a default backup',
  async kind => {
    const {client, intendedUrls} = await createLoopbackStationClient((request, response) => response.writeHead(401).end(request.url));
    const services = {...createTestServices(), stationClient: client};
    const {dispatch, getState} = createStore(services);
    const actions = [];
    dispatch(addListener({predicate: () => true, effect: action => actions.push(action)}));

    const testResult = await dispatch(testStation(STATION_DRAFTS[kind]));
    await dispatch(saveStation(STATION_DRAFTS[kind]));
    await dispatch(pollStations());

    const tableNames = await services.database.queryRows("SELECT name FROM sqlite_schema WHERE type = 'table'");
    const rows = await Promise.all(tableNames.map(({name}) => services.database.queryRows(`SELECT * FROM ${name}`)));
    const backup = await createBackup(services, {includesStationKeys: false});
    const outputs = [testResult, logger.warn.mock.calls, logger.error.mock.calls, actions, getState(), rows, services.analytics, backup];
    expect(String(intendedUrls)).toContain('SECRET');
    expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining('failed with status 401'));
    expect(inspect(outputs, {depth: null, maxArrayLength: null})).not.toContain('SECRET');
  },
);
