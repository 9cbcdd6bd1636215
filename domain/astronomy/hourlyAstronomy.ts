import {memoize, range} from 'es-toolkit';

import {computeSunAltitude} from 'domain/astronomy/sunAltitude';
import {computeVisibleMoonIllumination} from 'domain/astronomy/visibleMoonIllumination';
import {Position} from 'domain/position';
import {Instant, MINUTE_MS} from 'domain/time/instant';

/** Blue hour starts this many degrees below the horizon, and golden hour ends as far above it. */
const GOLDEN_BLUE_ALTITUDE = 6;
/** Bounds how far the Sun's altitude can pass its extremes at minutes 0, 30 and 60 near the horizon, in degrees. */
const SAMPLING_MARGIN = 0.5;
const MINUTE_MIDPOINTS = range(60).map(minute => minute + 0.5);

export interface HourlyAstronomy {
  sunAltitudeMin: number;
  sunAltitudeMax: number;
  goldenBlueMinutes: number;
  visibleMoonIllumination: number;
}

const computeHourlyAstronomy = (hourStart: Instant, position: Position): HourlyAstronomy => {
  const getAltitudeAt = (minute: number): number => computeSunAltitude(hourStart + minute * MINUTE_MS, position);
  const altitudes = [0, 30, 60].map(getAltitudeAt);
  const sunAltitudeMin = Math.min(...altitudes);
  const sunAltitudeMax = Math.max(...altitudes);
  const isNearHorizon = Math.max(sunAltitudeMin, -sunAltitudeMax) <= GOLDEN_BLUE_ALTITUDE + SAMPLING_MARGIN;

  return {
    sunAltitudeMin,
    sunAltitudeMax,
    goldenBlueMinutes: isNearHorizon
      ? MINUTE_MIDPOINTS.filter(minute => Math.abs(getAltitudeAt(minute)) <= GOLDEN_BLUE_ALTITUDE).length
      : 0,
    visibleMoonIllumination: computeVisibleMoonIllumination(hourStart + 30 * MINUTE_MS, position),
  };
};

/** Returns a function of an hour's start. Each hour of a position is computed once. */
export const getHourlyAstronomyReader = memoize(
  (position: Position) => memoize((hourStart: Instant) => computeHourlyAstronomy(hourStart, position)),
  {getCacheKey: ({lat, lon}: Position) => `${lat},${lon}`},
);
