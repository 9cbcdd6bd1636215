import {sortBy} from 'es-toolkit';

import {STATION_KIND_DEFINITIONS} from 'domain/stations/kinds';
import {PollState, StationOverview} from 'domain/stations/pollState';
import {STATION_KINDS} from 'domain/stations/station';
import {getAgeMs} from 'domain/time/age';
import {DAY_MS, floorToMinute, HOUR_MS, Instant, MINUTE_MS, TimeRange} from 'domain/time/instant';

/** For each kind. A poll sends at most three requests, and both cloud services throttle at about 30 a minute. */
const MAX_POLLS_PER_MINUTE = 8;
const MIN_MANUAL_POLL_INTERVAL_MS = 10_000;
const MIN_HISTORY_INTERVAL_MS = HOUR_MS;
const MIN_GAP_MS = 30 * MINUTE_MS;

const getElapsedMs = (time: Instant | null, now: Instant): number => (time === null ? Infinity : getAgeMs(time, now));

/** Compares whole minutes, so that the jitter of a timer that fires once a minute skips no poll. */
export const listDueStations = (overviews: StationOverview[], now: Instant): StationOverview[] =>
  STATION_KINDS.flatMap(kind => {
    const candidates = overviews.filter(({station}) => station.kind === kind);
    const intervalMs = STATION_KIND_DEFINITIONS[kind].getPollIntervalMs(candidates.length);
    const getPollAgeMs = ({pollState: {polledAt}}: StationOverview): number =>
      getElapsedMs(polledAt === null ? null : floorToMinute(polledAt), floorToMinute(now));

    const recentPollCount = candidates.filter(overview => getPollAgeMs(overview) < MINUTE_MS).length;
    const dueStations = candidates.filter(overview => getPollAgeMs(overview) >= intervalMs);
    return sortBy(dueStations, [overview => -getPollAgeMs(overview)]).slice(0, Math.max(0, MAX_POLLS_PER_MINUTE - recentPollCount));
  });

export const isManualPollAllowed = ({polledAt}: PollState, now: Instant): boolean =>
  getElapsedMs(polledAt, now) >= MIN_MANUAL_POLL_INTERVAL_MS;

/** The part of the last 24 hours that polls have missed. */
export const findObservationGap = ({completeUntil}: PollState, now: Instant): TimeRange | null => {
  const durationMs = Math.min(getElapsedMs(completeUntil, now), DAY_MS);
  return durationMs < MIN_GAP_MS ? null : {start: now - durationMs, end: now};
};

export const isHistoryRequestAllowed = ({historyRequestedAt}: PollState, now: Instant): boolean =>
  getElapsedMs(historyRequestedAt, now) >= MIN_HISTORY_INTERVAL_MS;
