import {getLocationTitle, Location} from 'domain/location';
import {MapScene} from 'map-page/protocol';

export const createLocationMarker = (location: Location, isFocused: boolean): MapScene['locations'][number] => ({
  lat: location.lat,
  lon: location.lon,
  name: getLocationTitle(location),
  isFocused,
});
