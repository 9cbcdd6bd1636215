import {z} from 'zod';

import {listCachedForecasts, saveCachedForecast} from 'database/forecastCacheRepository';
import {openDevStore} from 'dev/environment/devStore';
import {syncServerStatus} from 'dev/environment/serverStatus';
import {createDevClient, createDevClock, createDevConnectivity, createDevDatabase} from 'dev/environment/serviceDecorators';
import {applySelections, listSampleLabels} from 'dev/environment/serviceSwitches';
import {createFakeClock} from 'dev/fakes/fakeClock';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {FAKE_START_TIME, saveLocation} from 'dev/fakes/fakeServices';
import {createForecast} from 'dev/fakes/forecastFactory';
import {HOUR_MS} from 'domain/time/instant';
import {ServiceError} from 'services/ServiceError';
import {createTestServices} from 'tests/support/testServices';

const createClient = sendRequest => ({baseUrl: 'http://127.0.0.1', sendRequest});

const CLIENTS = {
  sample: createClient(async () => ({now: '2026-06-01T05:20:00Z', isSampleWeather: true})),
  replay: createClient(async () => ({now: '2025-11-29T09:00:00Z', isSampleWeather: false})),
  production: createClient(() => Promise.reject(new ServiceError('notFound', 'No such route'))),
  unreachable: createClient(() => Promise.reject(new ServiceError('unreachable', 'Connection refused'))),
};

/** A dev store whose database holds one forecast from the given kind of server. */
const createEnvironment = async (serverKind = 'sample', selections = {}) => {
  const services = createTestServices();
  const devStore = await openDevStore(services.database);
  await syncServerStatus(CLIENTS[serverKind], devStore);
  await devStore.updateState({selections});
  const location = await saveLocation(services);
  await saveCachedForecast(services.database, location, createForecast({now: FAKE_START_TIME}));
  const countCachedForecasts = async () => (await listCachedForecasts(services.database, location.id)).length;
  return {services, devStore, countCachedForecasts};
};

jest.useFakeTimers();

describe('the weather cache', () => {
  it.each([
    ['sample', 'production', 0],
    ['sample', 'replay', 0],
    ['replay', 'production', 0],
    ['production', 'sample', 0],
    ['production', 'production', 1],
    ['sample', 'unreachable', 1],
  ])('after a restart from server kind %s to %s has a forecast count of %i', async (previousKind, nextKind, expectedCount) => {
    const {services, countCachedForecasts} = await createEnvironment(previousKind);

    await syncServerStatus(CLIENTS[nextKind], await openDevStore(services.database));

    expect(await countCachedForecasts()).toBe(expectedCount);
  });

  it.each([{selections: {Forecast: 'Gusts all day'}}, {selections: {Stations: 'Real'}}, {serverKind: 'production'}])(
    'cannot be written by the previous services after %j',
    async changes => {
      const {services, devStore} = await createEnvironment();
      const database = createDevDatabase(services.database, devStore, devStore.getState());

      await devStore.updateState(changes);

      await expect(database.runTransaction(async () => null)).rejects.toThrow('has replaced these services');
    },
  );

  it('is cleared when a scenario is deselected', async () => {
    const {devStore, countCachedForecasts} = await createEnvironment('production', {Forecast: 'Gusts all day'});

    await devStore.updateState({selections: {Forecast: 'Server'}});

    expect(await countCachedForecasts()).toBe(0);
  });

  it.each([{networkMode: 'offline'}, {menuClockOffsetMs: HOUR_MS}, {selections: {Search: 'Fake'}}])('is kept after %j', async changes => {
    const {devStore, countCachedForecasts} = await createEnvironment();

    await devStore.updateState(changes);

    expect(await countCachedForecasts()).toBe(1);
  });
});

describe('the sample labels', () => {
  it.each([
    ['sample', {}, ['Sample weather', 'Sample station']],
    ['sample', {Stations: 'Real'}, ['Sample weather']],
    ['replay', {}, []],
    ['production', {}, []],
    ['production', {Forecast: 'Gusts all day'}, ['Sample weather']],
    ['production', {Stations: 'Fake, lightning'}, ['Sample station']],
  ])('with a %s server and the selections %j are %j', (serverKind, selections, expectedLabels) => {
    expect(listSampleLabels({serverKind, selections})).toEqual(expectedLabels);
  });

  it('appear by the first response of a sample server that replaced the production server', async () => {
    const {devStore} = await createEnvironment('production');

    await createDevClient(CLIENTS.sample, devStore).sendRequest({url: '/providers'}, z.unknown());

    expect(listSampleLabels(devStore.getState())).toContain('Sample weather');
  });
});

describe('the network mode', () => {
  it.each([
    ['offline', 'unreachable'],
    ['timeout', 'timeout'],
  ])('"%s" fails a request as %s', async (networkMode, expectedKind) => {
    const {devStore} = await createEnvironment();
    await devStore.updateState({networkMode});

    const failure = createDevClient(CLIENTS.sample, devStore)
      .sendRequest({url: '/providers'}, z.unknown())
      .catch(error => error);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await failure).toMatchObject({kind: expectedKind});
  });

  it('"offline" is reported by the connectivity service', async () => {
    const {services, devStore} = await createEnvironment();

    await devStore.updateState({networkMode: 'offline'});

    expect(createDevConnectivity(services.connectivity, devStore).isOnline()).toBe(false);
  });
});

it("adds the menu's offset to the server's time", async () => {
  const {devStore} = await createEnvironment('replay');

  await devStore.updateState({menuClockOffsetMs: HOUR_MS});

  expect(createDevClock(createFakeClock(Date.now()), devStore).getTime()).toBe(Date.parse('2025-11-29T10:00:00Z'));
});

it('serves the selected forecast scenario', async () => {
  const {forecastSource} = applySelections(createTestServices(), {serverKind: 'sample', selections: {Forecast: 'Gusts all day'}});

  const forecast = await forecastSource.getForecast({...TOWNS.lisbon, provider: 'gfs'});

  expect(forecast.hourly[0].gust).toBe(50);
});

describe.each(['stationClient', 'pushGateway'])('the default %s', serviceName => {
  it('is the real one with the production server', () => {
    const services = createTestServices();

    expect(applySelections(services, {serverKind: 'production', selections: {}})[serviceName]).toBe(services[serviceName]);
  });

  it('is a fake with the sample server', () => {
    const services = createTestServices();

    expect(applySelections(services, {serverKind: 'sample', selections: {}})[serviceName]).not.toBe(services[serviceName]);
  });
});
