import {Position} from 'domain/position';
import {GeocodeResult} from 'types/generated';

export interface Geocoder {
  search: (text: string) => Promise<GeocodeResult[]>;
  /** Names `position` after the nearest town and finds its time zone. */
  reverse: (position: Position) => Promise<GeocodeResult>;
}
