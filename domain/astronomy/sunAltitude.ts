import {Body, DEG2RAD, Equator, Observer, RAD2DEG, SiderealTime} from 'astronomy-engine';
import {memoize} from 'es-toolkit';

import {Position} from 'domain/position';
import {DAY_MS, Instant} from 'domain/time/instant';

/** The altitude of the Sun's centre at sunrise and sunset, in degrees. */
export const SUNRISE_ALTITUDE = -0.833;

const DEGREES_PER_HOUR = 15;

interface SunCoordinates {
  declination: number;
  /** At Greenwich; within a few degrees of 180 at 00:00 UTC. */
  hourAngle: number;
}

// The Sun's parallax is 0.002°, so one observer serves every location.
const getMidnightCoordinates = memoize((utcDayIndex: number): SunCoordinates => {
  const date = new Date(utcDayIndex * DAY_MS);
  const {ra, dec} = Equator(Body.Sun, date, new Observer(0, 0, 0), true, true);
  return {declination: dec, hourAngle: ((SiderealTime(date) - ra + 24) % 24) * DEGREES_PER_HOUR};
});

/** Degrees above the horizon, without refraction. Interpolating between midnights keeps the cost at one ephemeris call per day. */
export const computeSunAltitude = (time: Instant, {lat, lon}: Position): number => {
  const utcDayIndex = Math.floor(time / DAY_MS);
  const dayFraction = time / DAY_MS - utcDayIndex;
  const start = getMidnightCoordinates(utcDayIndex);
  const end = getMidnightCoordinates(utcDayIndex + 1);

  const declination = DEG2RAD * (start.declination + dayFraction * (end.declination - start.declination));
  const hourAngle = DEG2RAD * (lon + start.hourAngle + dayFraction * (360 + end.hourAngle - start.hourAngle));
  const latitude = DEG2RAD * lat;
  return RAD2DEG * Math.asin(Math.sin(latitude) * Math.sin(declination) + Math.cos(latitude) * Math.cos(declination) * Math.cos(hourAngle));
};

export const isSunUp = (time: Instant, position: Position): boolean => computeSunAltitude(time, position) >= SUNRISE_ALTITUDE;
