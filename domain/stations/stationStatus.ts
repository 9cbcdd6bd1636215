import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {capitalize} from 'es-toolkit';

import {STATION_KIND_DEFINITIONS} from 'domain/stations/kinds';
import {PollState, StationOverview} from 'domain/stations/pollState';
import {StationKind} from 'domain/stations/station';
import {getAgeMs} from 'domain/time/age';
import {Instant, MINUTE_MS} from 'domain/time/instant';

const MAX_LIVE_AGE_MS = 15 * MINUTE_MS;

export type DisplayStatus = 'live' | 'delayed' | 'connecting' | 'unverified' | 'failing' | 'missingKeys';

export const getDisplayStatus = ({station, pollState: {failure, reading}}: StationOverview, now: Instant): DisplayStatus => {
  if (failure === 'missing keys') {
    return 'missingKeys';
  }
  if (station.status === 'failing') {
    return 'failing';
  }
  if (station.status === 'unverified' || reading === null) {
    return failure === null ? 'connecting' : 'unverified';
  }
  return failure === null && getAgeMs(reading.observation.time, now) <= MAX_LIVE_AGE_MS ? 'live' : 'delayed';
};

/** "just now", "5 minutes ago" or, if the phone's clock is far behind, "in 3 hours" */
export const formatAge = (time: Instant, now: Instant): string =>
  now - time < MINUTE_MS && time - now <= MAX_LIVE_AGE_MS
    ? 'just now'
    : formatDistanceStrict(time, now, {addSuffix: true, roundingMethod: 'floor'});

export const describeFailure = (failure: NonNullable<PollState['failure']>, kind: StationKind): {title: string; description: string} => ({
  title: capitalize(failure),
  description:
    failure === 'missing keys'
      ? "This phone doesn't have the station's keys. Enter them to see its readings."
      : STATION_KIND_DEFINITIONS[kind].failureAdvice[failure],
});

/** "Local gateway · linked to Lisbon" */
export const describeStation = ({station, location}: StationOverview): string =>
  `${STATION_KIND_DEFINITIONS[station.kind].title} · ${location ? `linked to ${location.name}` : 'not linked'}`;
