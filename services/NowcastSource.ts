import {Nowcast} from 'domain/nowcast/nowcast';
import {Position} from 'domain/position';

export interface NowcastSource {
  /** Null where no radar covers `position`, or its feed has stopped. */
  getNowcast: (position: Position) => Promise<Nowcast | null>;
}
