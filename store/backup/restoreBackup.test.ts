import {attemptAsync, mapValues, range} from 'es-toolkit';

import {createDatabase} from 'database/createDatabase';
import {listCachedForecasts} from 'database/forecastCacheRepository';
import {listLocations} from 'database/locationRepository';
import {getSettings, updateSettings} from 'database/settingsRepository';
import {deleteUnusedPhotosAndKeys} from 'store/backup/restoreBackup';
import {createStore} from 'store/createStore';
import {forecastsApi, getForecastKey} from 'store/forecastsApi';
import {dumpUserData, restoreFixture} from 'tests/support/backups';
import {openNodeSqliteDriver} from 'tests/support/nodeSqliteDriver';
import {createTestServices} from 'tests/support/testServices';

jest.useFakeTimers();

/** Keeps every id and file name, so that an import that overwrote in place would be noticed. */
const changeEveryStore = json => {
  json.settings.mapZoom = 6;
  json.locations[1].name = 'Cabin';
  json.photos[0].jpegBase64 = '/9j/2Q==';
  json.stationKeys[0].apiKey = 'replaced-api-key';
};

const createRestoredServices = async (driver = openNodeSqliteDriver()) => {
  const services = createTestServices({driver});
  await restoreFixture(services);
  return services;
};

/** Imports over existing data. A step is one call of SQLite, the photo storage or the secure storage. */
const runImport = async shouldStepFail => {
  const driver = openNodeSqliteDriver();
  const services = await createRestoredServices(driver);
  const steps = [];
  const injectFailures = service =>
    mapValues(service, (method, name) => (...methodArguments) => {
      const stepIndex = steps.push(name === 'executeScript' ? methodArguments[0] : name) - 1;
      return shouldStepFail(stepIndex) ? Promise.reject(new Error('injected failure')) : method(...methodArguments);
    });
  const failingServices = {
    ...services,
    database: createDatabase(async () => injectFailures(driver)),
    photoStorage: injectFailures(services.photoStorage),
    secureStorage: injectFailures(services.secureStorage),
  };
  const [error] = await attemptAsync(() => restoreFixture(failingServices, changeEveryStore));
  return {driver, services, steps, hasFailed: error !== null};
};

const readStores = async services => ({
  userData: await dumpUserData(services),
  photoCount: services.photoStorage.files.size,
  secretCount: services.secureStorage.secrets.size,
});

describe('atomicity', () => {
  let steps;
  let commitIndex;
  let oldStores;
  let newStores;

  beforeAll(async () => {
    const result = await runImport(() => false);
    steps = result.steps;
    commitIndex = steps.lastIndexOf('COMMIT');
    oldStores = await readStores(await createRestoredServices());
    newStores = await readStores(result.services);
  });

  it('replaces the rows, photo and keys, and deletes the old ones', () => {
    expect(newStores).toMatchObject({photoCount: 1, secretCount: 1});
    expect(newStores.userData.location[1].name).toBe('Cabin');
    expect(newStores.userData.dashboard[1].photo).toBe('/9j/2Q==');
    expect(newStores.userData.station[0].keys).toContain('replaced-api-key');
  });

  it('leaves the old data whole when any step up to the commit fails', async () => {
    expect(steps.slice(0, commitIndex)).toEqual(expect.arrayContaining(['writePhoto', 'setSecret', 'runStatement']));

    for (const failingIndex of range(commitIndex + 1)) {
      const {services, hasFailed} = await runImport(index => index === failingIndex);

      expect({failingIndex, hasFailed, ...(await readStores(services))}).toEqual({failingIndex, hasFailed: true, ...oldStores});
    }
  });

  it('succeeds when a step after the commit fails', async () => {
    expect(steps.slice(commitIndex)).toEqual(expect.arrayContaining(['deletePhoto', 'deleteSecret']));

    for (const failingIndex of range(commitIndex + 1, steps.length)) {
      const {services, hasFailed} = await runImport(index => index === failingIndex);

      expect([failingIndex, hasFailed, await dumpUserData(services)]).toEqual([failingIndex, false, newStores.userData]);
    }
  });

  it('has exactly the old or the new data at the next launch when the process ends at any step', async () => {
    for (const failingIndex of range(steps.length)) {
      const {driver, services} = await runImport(index => index >= failingIndex);
      // SQLite discards an open transaction when its process ends.
      await attemptAsync(() => driver.executeScript('ROLLBACK'));

      await deleteUnusedPhotosAndKeys(services);

      expect([failingIndex, await readStores(services)]).toEqual([failingIndex, failingIndex <= commitIndex ? oldStores : newStores]);
    }
  });
});

it("keeps a station's keys when the backup has none", async () => {
  const services = await createRestoredServices();

  await restoreFixture(services, json => delete json.stationKeys);

  expect((await dumpUserData(services)).station[0].keys).toContain('example-api-key');
});

it('deletes the keys of a station whose kind changes, so that another service never receives them', async () => {
  const services = await createRestoredServices();

  await restoreFixture(services, json => {
    Object.assign(json.stations[0], {kind: 'network', mac: null, stationRef: 'ITROMS1'});
    delete json.stationKeys;
  });

  expect(services.secureStorage.secrets.size).toBe(0);
});

it('ignores a secretRef in the file', async () => {
  const services = createTestServices();
  services.secureStorage.secrets.set('station.other', 'unrelated secret');

  await restoreFixture(services, json => (json.stations[0].secretRef = 'other'));

  expect(services.secureStorage.secrets.get('station.other')).toBe('unrelated secret');
});

it('keeps the value of a setting that the file lacks', async () => {
  const services = createTestServices();
  await updateSettings(services.database, {isAnalyticsEnabled: false});

  await restoreFixture(services, json => delete json.settings);

  expect(await getSettings(services.database)).toMatchObject({isAnalyticsEnabled: false});
});

it('deletes the cached forecast of an id that now stands for another position', async () => {
  const services = await createRestoredServices();
  const [location] = await listLocations(services.database);
  await createStore(services)
    .dispatch(forecastsApi.endpoints.refreshForecasts.initiate(getForecastKey(location)))
    .unwrap();

  await restoreFixture(services, json => (json.locations[0].lat = -33));

  expect(await listCachedForecasts(services.database, location.id)).toEqual([]);
});
