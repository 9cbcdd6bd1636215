import {StationConnection} from 'domain/stations/kinds/StationKindDefinition';
import {Observation} from 'domain/stations/observation';
import {StationReading} from 'domain/stations/reading';
import {Instant, TimeRange} from 'domain/time/instant';

/** Reads a personal weather station. An anticipated failure is a `StationError`. */
export interface StationClient {
  /** `now` is the time of an observation for which the station reports none. */
  read: (station: StationConnection, now: Instant) => Promise<StationReading>;
  /** In time order, and empty for a kind that has no history. `range` spans at most 24 hours and ends now. */
  readHistory: (station: StationConnection, range: TimeRange) => Promise<Observation[]>;
}
