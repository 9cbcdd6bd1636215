import {Body, DEG2RAD, GeoMoon, HOUR2RAD, Illumination, KM_PER_AU, RotateVector, Rotation_EQJ_EQD, SiderealTime} from 'astronomy-engine';
import {memoize} from 'es-toolkit';

import {Position} from 'domain/position';
import {HOUR_MS, Instant} from 'domain/time/instant';

const SAMPLE_INTERVAL_MS = 12 * HOUR_MS;
const SIDEREAL_DAY_MS = 86_164_091;
const EARTH_RADIUS_AU = 6371 / KM_PER_AU;

/** `x`, `y` and `z` are geocentric equatorial coordinates of date, in AU. */
type MoonSample = Record<'x' | 'y' | 'z' | 'illuminatedFraction' | 'siderealAngle', number>;

const getMoonSample = memoize((sampleIndex: number): MoonSample => {
  const date = new Date(sampleIndex * SAMPLE_INTERVAL_MS);
  const {x, y, z} = RotateVector(Rotation_EQJ_EQD(date), GeoMoon(date));
  return {x, y, z, illuminatedFraction: Illumination(Body.Moon, date).phase_fraction, siderealAngle: SiderealTime(date) * HOUR2RAD};
});

/**
 * The whole percent of the Moon that is lit, or 0 while its centre is below the horizon. Interpolating between geocentric samples
 * lets every hour and location share two ephemeris calls per day.
 */
export const computeVisibleMoonIllumination = (time: Instant, {lat, lon}: Position): number => {
  const sampleIndex = Math.floor(time / SAMPLE_INTERVAL_MS);
  const elapsedMs = time - sampleIndex * SAMPLE_INTERVAL_MS;
  const start = getMoonSample(sampleIndex);
  const end = getMoonSample(sampleIndex + 1);
  const interpolateField = (field: keyof MoonSample): number =>
    start[field] + (elapsedMs / SAMPLE_INTERVAL_MS) * (end[field] - start[field]);

  const latitude = DEG2RAD * lat;
  const siderealAngle = start.siderealAngle + (2 * Math.PI * elapsedMs) / SIDEREAL_DAY_MS + DEG2RAD * lon;
  const meridianComponent = interpolateField('x') * Math.cos(siderealAngle) + interpolateField('y') * Math.sin(siderealAngle);
  const zenithComponent = meridianComponent * Math.cos(latitude) + interpolateField('z') * Math.sin(latitude);
  // The observer's horizon plane is one Earth radius from the geocentre, which accounts for parallax.
  return zenithComponent > EARTH_RADIUS_AU ? Math.round(100 * interpolateField('illuminatedFraction')) : 0;
};
