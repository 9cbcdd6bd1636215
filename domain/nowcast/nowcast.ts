import {getAgeMs} from 'domain/time/age';
import {Instant, MINUTE_MS} from 'domain/time/instant';

export const NOWCAST_STEP_MS = 5 * MINUTE_MS;
export const RADAR_REFRESH_INTERVAL_MS = 5 * MINUTE_MS;

/** The server's limit of 30 minutes, and the time until the next refresh. */
const MAX_OBSERVATION_AGE_MS = 30 * MINUTE_MS + RADAR_REFRESH_INTERVAL_MS;

/** Covers the five minutes that start at `time`. */
export interface NowcastStep {
  time: Instant;
  /** In mm/h of water. Null where the weather arrives from outside radar coverage. */
  rainRate: number | null;
  isSnow: boolean;
}

export interface Nowcast {
  /** The time of the newest radar frame. */
  observedAt: Instant;
  /** From `observedAt` to two hours later. */
  steps: NowcastStep[];
}

export const isNowcastCurrent = ({observedAt}: Nowcast, now: Instant): boolean => getAgeMs(observedAt, now) <= MAX_OBSERVATION_AGE_MS;
