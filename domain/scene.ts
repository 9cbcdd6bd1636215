import {MoonPhase} from 'astronomy-engine';

import {computeSunAltitude} from 'domain/astronomy/sunAltitude';
import {ConditionKind, getCondition} from 'domain/condition';
import {Position} from 'domain/position';
import {Instant} from 'domain/time/instant';

// The sky is coloured from shortly before sunset to the end of civil twilight. Both are solar altitudes in degrees.
const MIN_DAY_ALTITUDE = 3;
const MIN_TWILIGHT_ALTITUDE = -6;

export type DayPhase = 'day' | 'twilight' | 'night';

export interface Scene {
  phase: DayPhase;
  /** An unknown condition is an empty sky, so that it does not pass for a sunny one. */
  kind: ConditionKind | 'unknown';
  /** Only at night. The observer's latitude decides which side is lit. */
  moon?: {phaseAngle: number; lat: number};
}

const getDayPhase = (sunAltitude: number): DayPhase => {
  if (sunAltitude >= MIN_DAY_ALTITUDE) {
    return 'day';
  }
  return sunAltitude >= MIN_TWILIGHT_ALTITUDE ? 'twilight' : 'night';
};

export const selectScene = (weatherCode: number | null, time: Instant, position: Position): Scene => {
  const phase = getDayPhase(computeSunAltitude(time, position));
  return {
    phase,
    kind: getCondition(weatherCode, true)?.kind ?? 'unknown',
    moon: phase === 'night' ? {phaseAngle: MoonPhase(new Date(time)), lat: position.lat} : undefined,
  };
};
