import {Analytics} from 'services/Analytics';
import {Clock} from 'services/Clock';
import {Connectivity} from 'services/Connectivity';
import {Database} from 'services/Database';
import {ForecastSource} from 'services/ForecastSource';
import {Geocoder} from 'services/Geocoder';
import {HazardSource} from 'services/HazardSource';
import {PhotoLibrary} from 'services/PhotoLibrary';
import {PhotoStorage} from 'services/PhotoStorage';
import {PositionSource} from 'services/PositionSource';
import {RegionSettings} from 'services/RegionSettings';
import {SecureStorage} from 'services/SecureStorage';

/** Everything outside the app's own code. An entry point creates the implementations and hands them to `App`. */
export interface Services {
  analytics: Analytics;
  clock: Clock;
  connectivity: Connectivity;
  createUuid: () => string;
  database: Database;
  forecastSource: ForecastSource;
  geocoder: Geocoder;
  hazardSource: HazardSource;
  photoLibrary: PhotoLibrary;
  photoStorage: PhotoStorage;
  positionSource: PositionSource;
  regionSettings: RegionSettings;
  secureStorage: SecureStorage;
}
