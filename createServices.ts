import {randomUUID} from 'expo-crypto';

import {createDatabase} from 'database/createDatabase';
import {expoFileTransfer} from 'device/expoFileTransfer';
import {expoNotifier} from 'device/expoNotifier';
import {expoPhotoLibrary} from 'device/expoPhotoLibrary';
import {expoPhotoStorage} from 'device/expoPhotoStorage';
import {expoPositionSource} from 'device/expoPositionSource';
import {expoSecureStorage} from 'device/expoSecureStorage';
import {openExpoSqliteDriver} from 'device/expoSqliteDriver';
import {createNetInfoConnectivity} from 'device/netInfoConnectivity';
import {readRegionSettings} from 'device/regionSettings';
import {createSystemClock} from 'device/systemClock';
import {WebViewMapPage} from 'device/WebViewMapPage';
import {createHttpAnalytics} from 'network/httpAnalytics';
import {createHttpForecastSource} from 'network/httpForecastSource';
import {createHttpGeocoder} from 'network/httpGeocoder';
import {createHttpHazardSource} from 'network/httpHazardSource';
import {createHttpNowcastSource} from 'network/httpNowcastSource';
import {createHttpPushGateway} from 'network/httpPushGateway';
import {createHttpStationClient} from 'network/httpStationClient';
import {createHttpTileSource} from 'network/httpTileSource';
import {ServerClient} from 'network/serverClient';
import {Services} from 'services';

/**
 * The real implementations: the phone's modules and the server behind `client`. The entry point adds `widgetWriter`, because importing
 * expo-widgets throws in Expo Go.
 */
export const createServices = (client: ServerClient): Omit<Services, 'widgetWriter'> => ({
  analytics: createHttpAnalytics(client),
  clock: createSystemClock(),
  connectivity: createNetInfoConnectivity(),
  createUuid: randomUUID,
  database: createDatabase(openExpoSqliteDriver),
  fileTransfer: expoFileTransfer,
  forecastSource: createHttpForecastSource(client),
  geocoder: createHttpGeocoder(client),
  hazardSource: createHttpHazardSource(client, readRegionSettings().languageTag),
  mapHost: {Page: WebViewMapPage},
  notifier: expoNotifier,
  nowcastSource: createHttpNowcastSource(client),
  photoLibrary: expoPhotoLibrary,
  photoStorage: expoPhotoStorage,
  positionSource: expoPositionSource,
  pushGateway: createHttpPushGateway(client, {createUuid: randomUUID, secureStorage: expoSecureStorage}),
  regionSettings: readRegionSettings(),
  secureStorage: expoSecureStorage,
  stationClient: createHttpStationClient(),
  tileSource: createHttpTileSource(client),
});
