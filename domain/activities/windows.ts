import {maxBy, meanBy, windowed} from 'es-toolkit';

import {isDaylightOptional} from 'domain/activities/activity';
import {ActivityId} from 'domain/activities/activityId';
import {Factor} from 'domain/activities/factors';
import {roundScore, ScoredHour} from 'domain/activities/hourScore';
import {MIN_WINDOW_SCORE} from 'domain/activities/scoreBand';
import {SUNRISE_ALTITUDE} from 'domain/astronomy/sunAltitude';
import {HOUR_MS, Instant, TimeRange} from 'domain/time/instant';
import {LocalDate} from 'domain/time/localDate';

const MAX_UNSPLIT_HOUR_COUNT = 24;
const MAX_SHORT_WINDOW_HOUR_COUNT = 4;
const BEST_RANGE_HOUR_COUNT = 2;
const DAYLIGHT_SCORE_TOLERANCE = 5;

export interface ActivityWindow extends TimeRange {
  activityId: ActivityId;
  locationId: string;
  /** The day of the plan on which it starts. */
  date: LocalDate;
  score: number;
  factors: Factor[];
  hours: ScoredHour[];
}

/** `hours` must be in order and not empty. */
export const getHoursRange = (hours: ScoredHour[]): TimeRange => ({start: hours[0]?.start ?? NaN, end: hours.at(-1)?.end ?? NaN});

export const computeMeanScore = (hours: {score: number | null}[]): number => roundScore(meanBy(hours, ({score}) => score ?? NaN));

/** Orders the best window first: by score, then duration, then earlier start. */
export const compareWindows = (first: ActivityWindow, second: ActivityWindow): number =>
  second.score - first.score || second.hours.length - first.hours.length || first.start - second.start;

/** Starts a new sequence after each gap and with the first hour at or after each boundary. */
const splitIntoSequences = (hours: ScoredHour[], boundaries: Instant[]): ScoredHour[][] => {
  const sequences: ScoredHour[][] = [];
  let sequence: ScoredHour[] = [];
  hours.forEach((hour, index) => {
    const previousHour = hours[index - 1];
    if (previousHour?.end !== hour.start || boundaries.some(boundary => previousHour.start < boundary && boundary <= hour.start)) {
      sequence = [];
      sequences.push(sequence);
    }
    sequence.push(hour);
  });
  return sequences;
};

/** The maximal sequences of available hours that reach the window score. Only one longer than a day is split at `dayBoundaries`. */
export const findWindowSequences = (hours: ScoredHour[], dayBoundaries: Instant[]): ScoredHour[][] => {
  const passingHours = hours.filter(({score, isAvailable}) => isAvailable && score !== null && score >= MIN_WINDOW_SCORE);
  return splitIntoSequences(passingHours, []).flatMap(sequence =>
    sequence.length > MAX_UNSPLIT_HOUR_COUNT ? splitIntoSequences(sequence, dayBoundaries) : [sequence],
  );
};

export const isLongWindow = (hours: ScoredHour[]): boolean => hours.length > MAX_SHORT_WINDOW_HOUR_COUNT;

/** The best two hours of a long window, of those that are at most half over. */
export const findBestRange = ({activityId, hours}: Pick<ActivityWindow, 'activityId' | 'hours'>, now: Instant): TimeRange | undefined => {
  if (!isLongWindow(hours)) {
    return undefined;
  }
  const candidates = windowed(
    hours.filter(({end}) => end - now >= HOUR_MS / 2),
    BEST_RANGE_HOUR_COUNT,
  );
  const daylightCandidates = candidates.filter(candidate => candidate.every(({inputs}) => inputs.sunAltitudeMin >= SUNRISE_ALTITUDE));
  const best = maxBy(candidates, computeMeanScore);
  const bestInDaylight = isDaylightOptional(activityId) ? maxBy(daylightCandidates, computeMeanScore) : undefined;
  if (best && bestInDaylight && computeMeanScore(best) - computeMeanScore(bestInDaylight) <= DAYLIGHT_SCORE_TOLERANCE) {
    return getHoursRange(bestInDaylight);
  }
  return best && getHoursRange(best);
};
