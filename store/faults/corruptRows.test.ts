import {saveActivity} from 'database/activityRepository';
import {insertDayAheadForecasts} from 'database/dayAheadForecastRepository';
import {insertObservations} from 'database/observationRepository';
import {updateSettings} from 'database/settingsRepository';
import {insertStation, linkStation} from 'database/stationRepository';
import {createHazard} from 'dev/fakes/fakeHazardSource';
import {saveLocation} from 'dev/fakes/fakeServices';
import {getLocationArea} from 'domain/hazards/hazardReport';
import {activitiesApi} from 'store/activitiesApi';
import {backupApi} from 'store/backup/backupApi';
import {pickBackup} from 'store/backup/pickBackup';
import {createStore} from 'store/createStore';
import {dashboardsApi} from 'store/dashboardsApi';
import {readEnabledForecasts, refreshStaleForecasts} from 'store/forecastCache';
import {hazardsApi} from 'store/hazardsApi';
import {settingsApi} from 'store/settingsApi';
import {pollStations} from 'store/stations/stationPolling';
import {stationsApi} from 'store/stations/stationsApi';
import {CUSTOMIZED_ACTIVITY} from 'tests/support/activityPlans';
import {createTestReading, createTestStation, STATION_ID} from 'tests/support/stations';
import {createTestServices} from 'tests/support/testServices';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

/** A safe integer, but beyond the range of `Date`. */
const INVALID_INSTANT = 9e15;

let services;
let dispatch;
let location;

beforeEach(async () => {
  services = createTestServices();
  ({dispatch} = createStore(services));
  location = await saveLocation(services);
});

const callEndpoint = (endpoint, argument?) => dispatch(endpoint.initiate(argument)).unwrap();

const runStatement = sql => services.database.runStatement(sql);

const exportAndParseBackup = async () => {
  await callEndpoint(backupApi.endpoints.exportBackup, {includesStationKeys: false});
  return (await pickBackup(services)).backup;
};

describe('the forecast cache', () => {
  beforeEach(() => refreshStaleForecasts(services, dispatch));

  const listProviderIds = async () => (await readEnabledForecasts(services.database, location.id)).map(({provider}) => provider);

  it.each([
    "hourly = '[{'",
    "daily = 'null'",
    `fetchedAt = ${INVALID_INSTANT}`,
    `modelRunAt = -${INVALID_INSTANT}`,
    `hourly = json_set(hourly, '$[0].time', ${INVALID_INSTANT})`,
  ])('returns the other provider after %s', async assignment => {
    await runStatement(`UPDATE forecastCache SET ${assignment} WHERE provider = 'gfs'`);

    expect(await listProviderIds()).toEqual(['ifs']);
  });

  it.each(["UPDATE forecastCache SET hourly = ''", "UPDATE provider SET id = id || '?'"])('is replaced after %s', async sql => {
    await runStatement(sql);

    await refreshStaleForecasts(services, dispatch);

    expect(await listProviderIds()).toEqual(['gfs', 'ifs']);
  });
});

it.each(["hazardReport SET coverage = '{}'", `hazardReport SET fetchedAt = ${INVALID_INSTANT}`, `hazard SET start = ${INVALID_INSTANT}`])(
  'treats a hazard report as missing after UPDATE %s',
  async clause => {
    services.hazardSource.updateFeeds({hazards: [createHazard()]});
    await callEndpoint(hazardsApi.endpoints.fetchHazardReport, getLocationArea(location));

    await runStatement(`UPDATE ${clause}`);

    expect(await callEndpoint(hazardsApi.endpoints.getCachedHazardReport, location.id)).toBeNull();
  },
);

describe('station history', () => {
  const TIMES = ['03:00', '04:00', '05:00'].map(time => Date.parse(`2026-06-01T${time}Z`));

  // SQLite reads 9e999 as infinity.
  beforeEach(async () => {
    const {database} = services;
    await insertStation(database, createTestStation());
    await linkStation(database, STATION_ID, location.id);
    await insertObservations(
      database,
      TIMES.map(time => createTestReading(time).observation),
    );
    await insertDayAheadForecasts(
      database,
      TIMES.map(time => ({locationId: location.id, provider: 'gfs', time, temp: 20})),
    );
    await runStatement(`UPDATE observation SET temp = 9e999 WHERE time = ${TIMES[0]}`);
    await runStatement(`UPDATE dayAheadForecast SET temp = 9e999 WHERE time = ${TIMES[1]}`);
  });

  it('lists the valid observations', async () => {
    expect(await callEndpoint(stationsApi.endpoints.listObservations, STATION_ID)).toMatchObject([{time: TIMES[1]}, {time: TIMES[2]}]);
  });

  it('computes the accuracy from the valid hours', async () => {
    expect(await callEndpoint(stationsApi.endpoints.listProviderAccuracies, {locationId: location.id, dayCount: 7})).toEqual([
      {provider: 'gfs', hourCount: 1, meanError: 2, bias: 2},
    ]);
  });

  it('exports the valid rows', async () => {
    expect(await exportAndParseBackup()).toMatchObject({
      observations: [{time: TIMES[1]}, {time: TIMES[2]}],
      dayAheadForecasts: [{time: TIMES[0]}, {time: TIMES[2]}],
    });
  });

  it('polls a station whose poll state is corrupt', async () => {
    await runStatement(`INSERT INTO stationPollState VALUES ('${STATION_ID}', '{')`);

    await dispatch(pollStations());

    expect(await callEndpoint(stationsApi.endpoints.listStations)).toMatchObject([{station: {status: 'ok'}}]);
  });
});

describe.each(['{', '"text"'])('a JSON column of user data that holds %s', json => {
  it('resets only that setting', async () => {
    await updateSettings(services.database, {preferredProviderId: 'ifs'});

    await runStatement(`INSERT INTO setting VALUES ('mapLayerId', '${json}')`);

    expect(await callEndpoint(settingsApi.endpoints.getSettings)).toMatchObject({mapLayerId: 'radar', preferredProviderId: 'ifs'});
  });

  it('does not turn analytics back on', async () => {
    await runStatement(`INSERT INTO setting VALUES ('isAnalyticsEnabled', '${json}')`);

    expect(await callEndpoint(settingsApi.endpoints.getSettings)).toMatchObject({isAnalyticsEnabled: false});
  });

  it("resets only a dashboard's units", async () => {
    await runStatement(`UPDATE dashboard SET themeMode = 'dark', units = '${json}'`);

    expect((await callEndpoint(dashboardsApi.endpoints.getSelectedDashboard)).dashboard).toMatchObject({themeMode: 'dark', units: null});
  });

  it("resets only a card's options", async () => {
    await runStatement(`UPDATE card SET options = '${json}' WHERE type = 'current'`);

    const [{type, options}] = (await callEndpoint(dashboardsApi.endpoints.getSelectedDashboard)).cards;
    expect({type, options}).toEqual({type: 'current', options: {}});
  });

  it.each([
    ['rules', []],
    ['availability', null],
  ])("resets only an activity's %s", async (columnName, expectedValue) => {
    await saveActivity(services.database, CUSTOMIZED_ACTIVITY);

    await runStatement(`UPDATE activity SET ${columnName} = '${json}'`);

    expect(await callEndpoint(activitiesApi.endpoints.listActivities)).toEqual([{...CUSTOMIZED_ACTIVITY, [columnName]: expectedValue}]);
  });

  it('still exports a backup that can be imported', async () => {
    await runStatement(`UPDATE card SET options = '${json}'`);

    expect((await exportAndParseBackup()).cards).toHaveLength(7);
  });
});
