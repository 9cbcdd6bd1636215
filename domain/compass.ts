import {MISSING_VALUE_TEXT} from 'domain/units';

const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;

/** The nearest of eight compass points to a bearing clockwise from north: "SW" for 225. */
export const formatCompassDirection = (degrees: number | null): string =>
  (degrees === null ? undefined : COMPASS_POINTS.at(Math.round(degrees / DEGREES_PER_POINT) % COMPASS_POINTS.length)) ?? MISSING_VALUE_TEXT;
