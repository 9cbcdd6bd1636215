import {listDayAheadForecasts} from 'database/dayAheadForecastRepository';
import {listObservations} from 'database/observationRepository';
import {insertStation, linkStation} from 'database/stationRepository';
import {listWindowSubscriptions, saveWindowSubscription} from 'database/windowSubscriptionRepository';
import {createFakeClock} from 'dev/fakes/fakeClock';
import {createFakeForecastSource} from 'dev/fakes/fakeForecastSource';
import {createHazard} from 'dev/fakes/fakeHazardSource';
import {FAKE_START_TIME, saveLocation} from 'dev/fakes/fakeServices';
import {selectPrimaryForecast} from 'domain/forecast';
import {getCoverageAt, getLocationArea} from 'domain/hazards/hazardReport';
import {formatAge, getDisplayStatus} from 'domain/stations/stationStatus';
import {DAY_MS, MINUTE_MS} from 'domain/time/instant';
import {runBackgroundTask} from 'store/backgroundTask';
import {createStore} from 'store/createStore';
import {readEnabledForecasts} from 'store/forecastCache';
import {hazardsApi} from 'store/hazardsApi';
import {stationsApi} from 'store/stations/stationsApi';
import {createTestStation, STATION_ID} from 'tests/support/stations';
import {createTestServices} from 'tests/support/testServices';
import {createTestSubscription} from 'tests/support/windowSubscriptions';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

const CLOCK_ERROR_MS = 3 * 365 * DAY_MS;

let services;
let location;

// The server's clock stays correct. The first background task fills the caches before the phone's clock changes.
beforeEach(async () => {
  services = createTestServices();
  services.forecastSource = createFakeForecastSource(createFakeClock(FAKE_START_TIME), services.connectivity);
  location = await saveLocation(services);
  await insertStation(services.database, createTestStation());
  await linkStation(services.database, STATION_ID, location.id);
  await saveWindowSubscription(services.database, createTestSubscription(location.id));
  await runBackgroundTask(services);
});

const callEndpoint = (endpoint, argument?) => createStore(services).dispatch(endpoint.initiate(argument)).unwrap();

const runTaskAfterClockChange = async offsetMs => {
  services.clock.advanceTime(offsetMs);
  await runBackgroundTask(services);
};

describe.each([
  ['ahead', CLOCK_ERROR_MS],
  ['behind', -CLOCK_ERROR_MS],
])('a clock that is three years %s', (_, offsetMs) => {
  it('refreshes the forecast', async () => {
    await runTaskAfterClockChange(offsetMs);

    const [forecast] = await readEnabledForecasts(services.database, location.id);
    expect(forecast.fetchedAt).toBe(FAKE_START_TIME + offsetMs);
  });

  it('makes a hazard report stale', async () => {
    const report = await callEndpoint(hazardsApi.endpoints.fetchHazardReport, getLocationArea(location));

    expect(getCoverageAt(report, FAKE_START_TIME + offsetMs).alert).toBe('stale');
  });

  it('does not show the last reading as live', async () => {
    const [overview] = await callEndpoint(stationsApi.endpoints.listStations);

    expect(getDisplayStatus(overview, FAKE_START_TIME + offsetMs)).toBe('delayed');
  });

  describe('and is then corrected', () => {
    beforeEach(async () => {
      await runTaskAfterClockChange(offsetMs);
      services.connectivity.setOnline(false);
      await runTaskAfterClockChange(-offsetMs);
    });

    it('keeps a followed window and its reminder', async () => {
      expect(await listWindowSubscriptions(services.database)).toHaveLength(1);
      expect(services.notifier.scheduledNotifications.size).toBe(1);
    });

    it('charts the earlier observation, and not the one with the wrong time', async () => {
      expect(await callEndpoint(stationsApi.endpoints.listObservations, STATION_ID)).toMatchObject([{time: FAKE_START_TIME}]);
    });

    it('keeps the day-ahead forecasts', async () => {
      expect(await listDayAheadForecasts(services.database)).toHaveLength(48);
    });
  });
});

it("does not prefer a failing provider's forecast whose fetchedAt is in the future", async () => {
  await runTaskAfterClockChange(CLOCK_ERROR_MS);
  const {getForecast} = services.forecastSource;
  services.forecastSource.getForecast = request =>
    request.provider === 'gfs' ? Promise.reject(new Error('Request failure')) : getForecast(request);

  await runTaskAfterClockChange(-CLOCK_ERROR_MS);

  expect(selectPrimaryForecast(await readEnabledForecasts(services.database, location.id), FAKE_START_TIME).provider).toBe('ifs');
});

it('prunes station history once the server confirms that 30 days have passed', async () => {
  services.forecastSource = createFakeForecastSource(services.clock, services.connectivity);
  await runTaskAfterClockChange(33 * DAY_MS);

  await runTaskAfterClockChange(MINUTE_MS);

  expect(await listObservations(services.database)).toMatchObject([{time: services.clock.getTime()}]);
  expect(await listDayAheadForecasts(services.database)).toHaveLength(48);
});

it('does not rule out alerts when the server lists one that has ended only on the phone', async () => {
  services.hazardSource.updateFeeds({hazards: [createHazard()]});
  services.clock.advanceTime(DAY_MS);

  const report = await callEndpoint(hazardsApi.endpoints.fetchHazardReport, getLocationArea(location));

  expect(getCoverageAt(report, services.clock.getTime()).alert).toBe('incomplete');
});

it.each([
  [2 * MINUTE_MS, 'just now'],
  [CLOCK_ERROR_MS, 'in 3 years'],
])('formats the age of a reading %i ms in the future as "%s"', (leadMs, expectedText) => {
  expect(formatAge(FAKE_START_TIME + leadMs, FAKE_START_TIME)).toBe(expectedText);
});
