import {z} from 'zod';

import {Observation} from 'domain/stations/observation';
import {StationReading} from 'domain/stations/reading';
import {Station, StationKeys} from 'domain/stations/station';
import {StationFailure} from 'domain/stations/StationError';
import {Instant, TimeRange} from 'domain/time/instant';

/** Everything that is needed to read a station. It contains keys, so it must not reach an action, the state or the log. */
export interface StationConnection extends Pick<Station, 'id' | 'kind' | 'host' | 'mac' | 'stationRef'> {
  keys: StationKeys | null;
  /** Applies to times that the station reports without an offset. */
  timezone: string;
}

/** Sends a GET request to the station's origin. Every failure is a `StationError`. */
export type GetJson = <Body>(path: string, parameters: Record<string, string>, responseSchema: z.ZodType<Body>) => Promise<Body>;

export interface ConnectionField {
  name: 'host' | 'mac' | 'stationRef' | keyof StationKeys;
  label: string;
  /** Says where to find the value. */
  hint: string;
}

/** One way to reach a station: its form, its limits and its protocol. The caller supplies the HTTP transport. */
export interface StationKindDefinition {
  title: string;
  description: string;
  fields: ConnectionField[];
  /** Tells the user what to do next. */
  failureAdvice: Record<StationFailure, string>;
  /** `stationCount` is the number of saved stations of this kind. */
  getPollIntervalMs: (stationCount: number) => number;
  timeoutMs: number;
  /** How often the connection test repeats a request to an unreachable station. */
  testRetryCount: number;
  getOrigin: (station: StationConnection) => string;
  readCurrent: (getJson: GetJson, station: StationConnection, now: Instant) => Promise<StationReading>;
  /** `range` spans at most 24 hours and ends now. The result can extend beyond it. Omitted if the protocol has no history. */
  readHistory?: (getJson: GetJson, station: StationConnection, range: TimeRange) => Promise<Observation[]>;
}
