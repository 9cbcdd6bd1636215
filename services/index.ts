import {Analytics} from 'services/Analytics';
import {Clock} from 'services/Clock';
import {Connectivity} from 'services/Connectivity';
import {Database} from 'services/Database';
import {FileTransfer} from 'services/FileTransfer';
import {ForecastSource} from 'services/ForecastSource';
import {Geocoder} from 'services/Geocoder';
import {HazardSource} from 'services/HazardSource';
import {MapHost} from 'services/MapHost';
import {Notifier} from 'services/Notifier';
import {NowcastSource} from 'services/NowcastSource';
import {PhotoLibrary} from 'services/PhotoLibrary';
import {PhotoStorage} from 'services/PhotoStorage';
import {PositionSource} from 'services/PositionSource';
import {PushGateway} from 'services/PushGateway';
import {RegionSettings} from 'services/RegionSettings';
import {SecureStorage} from 'services/SecureStorage';
import {StationClient} from 'services/StationClient';
import {TileSource} from 'services/TileSource';
import {WidgetWriter} from 'services/WidgetWriter';

/** Everything outside the app's own code. An entry point creates the implementations and hands them to `App`. */
export interface Services {
  analytics: Analytics;
  clock: Clock;
  connectivity: Connectivity;
  createUuid: () => string;
  database: Database;
  fileTransfer: FileTransfer;
  forecastSource: ForecastSource;
  geocoder: Geocoder;
  hazardSource: HazardSource;
  mapHost: MapHost;
  notifier: Notifier;
  nowcastSource: NowcastSource;
  photoLibrary: PhotoLibrary;
  photoStorage: PhotoStorage;
  positionSource: PositionSource;
  pushGateway: PushGateway;
  regionSettings: RegionSettings;
  secureStorage: SecureStorage;
  stationClient: StationClient;
  tileSource: TileSource;
  widgetWriter: WidgetWriter;
}
