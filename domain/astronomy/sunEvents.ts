import {Body, Observer, SearchHourAngle} from 'astronomy-engine';
import {mapValues, sumBy} from 'es-toolkit';

import {computeSunAltitude, SUNRISE_ALTITUDE} from 'domain/astronomy/sunAltitude';
import {Position} from 'domain/position';
import {DAY_MS, Instant, MINUTE_MS, TimeRange} from 'domain/time/instant';
import {getDayRange, LocalDate} from 'domain/time/localDate';

const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;
const PRECISION_MS = 1000;

/** Altitudes of the Sun's centre, in degrees. */
export interface AltitudeRange {
  min: number;
  /** Exclusive. */
  max: number;
}

export const DAYLIGHT_ALTITUDES: AltitudeRange = {min: SUNRISE_ALTITUDE, max: Infinity};
export const NIGHT_ALTITUDES: AltitudeRange = {min: -Infinity, max: SUNRISE_ALTITUDE};

export type LightBand = 'golden' | 'blue' | 'civil' | 'nautical' | 'astronomical';

export const LIGHT_BAND_ALTITUDES: Record<LightBand, AltitudeRange> = {
  golden: {min: -4, max: 6},
  blue: {min: -6, max: -4},
  civil: {min: -6, max: SUNRISE_ALTITUDE},
  nautical: {min: -12, max: -6},
  astronomical: {min: -18, max: -12},
};

/** A bound is null if the period continues beyond the searched range. */
export interface LightPeriod {
  start: Instant | null;
  end: Instant | null;
}

/** The events from one solar midnight to the next, so an evening event can fall on the next date. Null means that it does not occur. */
export interface SunEvents {
  sunrise: Instant | null;
  sunset: Instant | null;
  daylightMs: number;
  /** Morning and evening meet at solar noon. */
  lightPeriods: Record<LightBand, {morning: LightPeriod | null; evening: LightPeriod | null}>;
}

/** Bisects a range at whose two ends `predicate` differs. */
const findTransition = (predicate: (time: Instant) => boolean, {start, end}: TimeRange): Instant => {
  const middle = Math.round((start + end) / 2);
  if (end - start <= PRECISION_MS) {
    return middle;
  }
  return findTransition(predicate, predicate(middle) === predicate(start) ? {start: middle, end} : {start, end: middle});
};

const listCrossings = (altitude: number, range: TimeRange, position: Position): Instant[] => {
  const isAbove = (time: Instant): boolean => computeSunAltitude(time, position) >= altitude;
  const crossings: Instant[] = [];
  let wasAbove = isAbove(range.start);
  for (let start = range.start; start < range.end; start += SAMPLE_INTERVAL_MS) {
    const end = Math.min(start + SAMPLE_INTERVAL_MS, range.end);
    if (isAbove(end) !== wasAbove) {
      crossings.push(findTransition(isAbove, {start, end}));
      wasAbove = !wasAbove;
    }
  }
  return crossings;
};

/** The parts of `range` during which the Sun's altitude is between `min` and `max`. */
export const listSunPeriods = ({min, max}: AltitudeRange, range: TimeRange, position: Position): TimeRange[] => {
  const crossings = [min, max]
    .filter(Number.isFinite)
    .flatMap(altitude => listCrossings(altitude, range, position))
    .sort((first, second) => first - second);
  return [range.start, ...crossings]
    .map((start, index) => ({start, end: crossings[index] ?? range.end}))
    .filter(({start, end}) => {
      const altitude = computeSunAltitude((start + end) / 2, position);
      return min <= altitude && altitude < max;
    });
};

/** The first period in `range`. */
export const findLightPeriod = (altitudes: AltitudeRange, range: TimeRange, position: Position): LightPeriod | null => {
  const [period] = listSunPeriods(altitudes, range, position);
  if (period === undefined) {
    return null;
  }
  return {start: period.start > range.start ? period.start : null, end: period.end < range.end ? period.end : null};
};

export const computeSunEvents = (date: LocalDate, timezone: string, position: Position): SunEvents => {
  const observer = new Observer(position.lat, position.lon, 0);
  const solarNoon = SearchHourAngle(Body.Sun, observer, 0, new Date(getDayRange(date, timezone).start)).time.date.getTime();
  const start = solarNoon - DAY_MS / 2;
  const end = solarNoon + DAY_MS / 2;
  const daylightPeriods = listSunPeriods(DAYLIGHT_ALTITUDES, {start, end}, position);

  return {
    sunrise: daylightPeriods.find(period => period.start > start)?.start ?? null,
    sunset: daylightPeriods.findLast(period => period.end < end)?.end ?? null,
    daylightMs: sumBy(daylightPeriods, period => period.end - period.start),
    lightPeriods: mapValues(LIGHT_BAND_ALTITUDES, altitudes => ({
      morning: findLightPeriod(altitudes, {start, end: solarNoon}, position),
      evening: findLightPeriod(altitudes, {start: solarNoon, end}, position),
    })),
  };
};
