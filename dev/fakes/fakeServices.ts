import {randomUUID} from 'node:crypto';

import {invariant} from 'es-toolkit';

import {createDatabase} from 'database/createDatabase';
import {listLocations} from 'database/locationRepository';
import {createFakeAnalytics, FakeAnalytics} from 'dev/fakes/fakeAnalytics';
import {createFakeClock, FakeClock} from 'dev/fakes/fakeClock';
import {createFakeConnectivity, FakeConnectivity} from 'dev/fakes/fakeConnectivity';
import {createFakeFileTransfer, FakeFileTransfer} from 'dev/fakes/fakeFileTransfer';
import {createFakeForecastSource, FakeForecastSource} from 'dev/fakes/fakeForecastSource';
import {createFakeGeocoder, TOWNS} from 'dev/fakes/fakeGeocoder';
import {createFakeHazardSource, FakeHazardSource} from 'dev/fakes/fakeHazardSource';
import {createFakeMapHost, FakeMapHost} from 'dev/fakes/fakeMapHost';
import {FakeNotifier} from 'dev/fakes/fakeNotifier';
import {createFakeNowcastSource, FakeNowcastSource} from 'dev/fakes/fakeNowcastSource';
import {createFakePhotoLibrary, createFakePhotoStorage, FakePhotoLibrary, FakePhotoStorage} from 'dev/fakes/fakePhotos';
import {createFakePositionSource, FakePositionSource} from 'dev/fakes/fakePositionSource';
import {FakePushGateway} from 'dev/fakes/fakePushGateway';
import {createFakeSecureStorage, FakeSecureStorage} from 'dev/fakes/fakeSecureStorage';
import {createFakeStationClient, FakeStationClient} from 'dev/fakes/fakeStationClient';
import {createFakeTileSource, FakeTileSource} from 'dev/fakes/fakeTileSource';
import {createFakeWidgetWriter, FakeWidgetWriter} from 'dev/fakes/fakeWidgetWriter';
import {Location} from 'domain/location';
import {Instant} from 'domain/time/instant';
import {METRIC_UNITS} from 'domain/units';
import {Services} from 'services';
import {SqlExecutor} from 'services/Database';
import {addLocation} from 'store/locationsApi';
import {GeocodeResult} from 'types/generated';

/** Monday, 06:20 in Lisbon. */
export const FAKE_START_TIME = Date.parse('2026-06-01T05:20:00Z');

export interface FakeServices extends Services {
  analytics: FakeAnalytics;
  clock: FakeClock;
  connectivity: FakeConnectivity;
  fileTransfer: FakeFileTransfer;
  forecastSource: FakeForecastSource;
  hazardSource: FakeHazardSource;
  mapHost: FakeMapHost;
  notifier: FakeNotifier;
  nowcastSource: FakeNowcastSource;
  photoLibrary: FakePhotoLibrary;
  photoStorage: FakePhotoStorage;
  positionSource: FakePositionSource;
  pushGateway: FakePushGateway;
  secureStorage: FakeSecureStorage;
  stationClient: FakeStationClient;
  tileSource: FakeTileSource;
  widgetWriter: FakeWidgetWriter;
}

/** A fake of every service and a real SQLite database, for tests and benchmarks under Node. */
export const createFakeServices = (driver: SqlExecutor, now: Instant = FAKE_START_TIME): FakeServices => {
  const clock = createFakeClock(now);
  const connectivity = createFakeConnectivity();
  return {
    analytics: createFakeAnalytics(),
    clock,
    connectivity,
    createUuid: () => randomUUID(),
    database: createDatabase(() => Promise.resolve(driver)),
    fileTransfer: createFakeFileTransfer(),
    forecastSource: createFakeForecastSource(clock, connectivity),
    geocoder: createFakeGeocoder(connectivity),
    hazardSource: createFakeHazardSource(connectivity),
    mapHost: createFakeMapHost(),
    notifier: new FakeNotifier(clock),
    nowcastSource: createFakeNowcastSource(connectivity),
    photoLibrary: createFakePhotoLibrary(),
    photoStorage: createFakePhotoStorage(),
    positionSource: createFakePositionSource(),
    pushGateway: new FakePushGateway(connectivity, randomUUID),
    regionSettings: {languageTag: 'en-GB', timezone: 'Europe/Lisbon', units: METRIC_UNITS, uses24HourClock: true},
    secureStorage: createFakeSecureStorage(),
    stationClient: createFakeStationClient(connectivity),
    tileSource: createFakeTileSource(clock, connectivity),
    widgetWriter: createFakeWidgetWriter(clock),
  };
};

/** Saves and selects a location with the default dashboard, as the search screen does. */
export const saveLocation = async (services: Services, town: GeocodeResult & {isCurrent?: boolean} = TOWNS.lisbon): Promise<Location> => {
  await services.database.runTransaction(transaction => addLocation(transaction, {isCurrent: false, ...town}, services));
  const location = (await listLocations(services.database)).at(-1);
  invariant(location, 'addLocation saved no location');
  return location;
};
