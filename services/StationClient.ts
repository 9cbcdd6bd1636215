import {StationConnection} from 'domain/stations/kinds/StationKindDefinition';
import {Observation} from 'domain/stations/observation';
import {StationReading} from 'domain/stations/reading';
import {TimeRange} from 'domain/time/instant';

/** Reads a personal weather station. An anticipated failure is a `StationError`. */
export interface StationClient {
  read: (station: StationConnection) => Promise<StationReading>;
  /** In time order, and empty for a kind that has no history. `range` spans at most 24 hours and ends now. */
  readHistory: (station: StationConnection, range: TimeRange) => Promise<Observation[]>;
}
