/** Unix time in milliseconds. */
export type Instant = number;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const floorToMinute = (time: Instant): Instant => Math.floor(time / MINUTE_MS) * MINUTE_MS;

export interface TimeRange {
  start: Instant;
  /** Exclusive. */
  end: Instant;
}
