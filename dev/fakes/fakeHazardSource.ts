import {respondIfOnline} from 'dev/fakes/fakeConnectivity';
import {Hazard} from 'domain/hazards/hazard';
import {CoverageStatus} from 'domain/hazards/hazardReport';
import {BoundingBox} from 'domain/map/boundingBox';
import {Strike} from 'domain/map/lightning';
import {Position} from 'domain/position';
import {Connectivity} from 'services/Connectivity';
import {HazardSource} from 'services/HazardSource';
import {ServiceError} from 'services/ServiceError';

const AREA_RADIUS_DEGREES = 0.3;

type HazardShape = Pick<Hazard, 'geometry' | 'marker'>;

export const createPointShape = ({lat, lon}: Position): HazardShape => ({
  marker: {lat, lon},
  geometry: {type: 'Point', coordinates: [lon, lat]},
});

/** A square around the position. */
export const createAreaShape = ({lat, lon}: Position): HazardShape => {
  const getCorner = (eastSign: number, northSign: number): [number, number] => [
    lon + eastSign * AREA_RADIUS_DEGREES,
    lat + northSign * AREA_RADIUS_DEGREES,
  ];
  const ring = [getCorner(-1, -1), getCorner(1, -1), getCorner(1, 1), getCorner(-1, 1), getCorner(-1, -1)];
  return {marker: {lat, lon}, geometry: {type: 'MultiPolygon', coordinates: [[ring]]}};
};

/** By default, a severe alert that covers Lisbon from 06:00 to 14:00 on the day of `FAKE_START_TIME`. */
export const createHazard = (overrides: Partial<Hazard> = {}): Hazard => ({
  id: 'alert-1',
  kind: 'alert',
  eventType: 'thunderstorm',
  title: 'Thunderstorms and heavy rain',
  severity: 'severe',
  start: Date.parse('2026-06-01T05:00:00Z'),
  end: Date.parse('2026-06-01T13:00:00Z'),
  ...createAreaShape({lat: 38.9, lon: -9.1}),
  source: 'Sample weather service',
  description: 'Frequent thunderstorms with gusts up to 65 km/h.',
  instruction: 'Stay away from open ground.',
  link: null,
  hazardCount: 1,
  isSummary: false,
  ...overrides,
});

/** Compares `bbox` with the box around `coordinates`. */
const intersectsBox = (coordinates: [number, number][], {west, south, east, north}: BoundingBox): boolean => {
  const reachesWest = coordinates.some(([lon]) => lon >= west);
  const reachesEast = coordinates.some(([lon]) => lon <= east);
  const overlapsInLongitude = west <= east ? reachesWest && reachesEast : reachesWest || reachesEast;
  return overlapsInLongitude && coordinates.some(([, lat]) => lat >= south) && coordinates.some(([, lat]) => lat <= north);
};

const listCoordinates = ({geometry}: Hazard): [number, number][] =>
  geometry.type === 'Point' ? [geometry.coordinates] : geometry.coordinates.flat(2);

interface FakeFeeds {
  /** Most severe first. */
  hazards: Hazard[];
  strikes: Strike[];
  /** Of every feed. */
  coverage: CoverageStatus;
}

export interface FakeHazardSource extends HazardSource {
  updateFeeds: (changes: Partial<FakeFeeds>) => void;
}

export const createFakeHazardSource = (connectivity: Connectivity): FakeHazardSource => {
  const feeds: FakeFeeds = {hazards: [], strikes: [], coverage: 'current'};
  return {
    list: bbox =>
      respondIfOnline(connectivity, () => ({
        hazards: feeds.hazards.filter(hazard => intersectsBox(listCoordinates(hazard), bbox)),
        coverage: {storm: feeds.coverage, alert: feeds.coverage, fire: feeds.coverage, flood: feeds.coverage, earthquake: feeds.coverage},
      })),
    getHazard: id =>
      respondIfOnline(connectivity, () => {
        const hazard = feeds.hazards.find(candidate => candidate.id === id);
        if (hazard === undefined) {
          throw new ServiceError('notFound', `No hazard has the id ${id}`);
        }
        return hazard;
      }),
    listStrikes: bbox =>
      respondIfOnline(connectivity, () => ({
        strikes: feeds.strikes.filter(({lat, lon}) => intersectsBox([[lon, lat]], bbox)),
        coverage: feeds.coverage,
      })),
    updateFeeds: changes => void Object.assign(feeds, changes),
  };
};
