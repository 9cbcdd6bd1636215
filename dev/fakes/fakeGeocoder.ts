import {minBy} from 'es-toolkit';

import {respondIfOnline} from 'dev/fakes/fakeConnectivity';
import {Position} from 'domain/position';
import {Connectivity} from 'services/Connectivity';
import {Geocoder} from 'services/Geocoder';
import {GeocodeResult} from 'types/generated';

export const TOWNS = {
  lisbon: {name: 'Lisbon', region: 'Lisbon', country: 'Portugal', lat: 38.72, lon: -9.14, timezone: 'Europe/Lisbon', elevation: 45},
  porto: {name: 'Porto', region: 'Porto', country: 'Portugal', lat: 41.15, lon: -8.61, timezone: 'Europe/Lisbon', elevation: 90},
  auckland: {
    name: 'Auckland',
    region: 'Auckland',
    country: 'New Zealand',
    lat: -36.85,
    lon: 174.76,
    timezone: 'Pacific/Auckland',
    elevation: 25,
  },
  kathmandu: {name: 'Kathmandu', region: 'Bagmati', country: 'Nepal', lat: 27.7, lon: 85.32, timezone: 'Asia/Kathmandu', elevation: 1300},
  tromso: {name: 'Tromsø', region: 'Troms', country: 'Norway', lat: 69.65, lon: 18.96, timezone: 'Europe/Oslo', elevation: 10},
} satisfies Record<string, GeocodeResult>;

export const findNearestTown = ({lat, lon}: Position): GeocodeResult =>
  minBy(Object.values(TOWNS), town => Math.hypot(town.lat - lat, town.lon - lon)) ?? TOWNS.lisbon;

export const createFakeGeocoder = (connectivity: Connectivity): Geocoder => ({
  search: text =>
    respondIfOnline(connectivity, () => Object.values(TOWNS).filter(({name}) => name.toLowerCase().startsWith(text.toLowerCase()))),
  reverse: ({lat, lon}) => respondIfOnline(connectivity, () => ({...findNearestTown({lat, lon}), lat, lon})),
});
