import {clamp} from 'es-toolkit';
import {z} from 'zod';

import {Position, roundPosition} from 'domain/position';

const MIN_GRID_STEP_DEGREES = 0.25;
const GRID_STEPS_PER_WIDTH = 4;

/** In degrees. It crosses the antimeridian when `west` exceeds `east`. */
export const boundingBoxSchema = z.object({west: z.number(), south: z.number(), east: z.number(), north: z.number()});
export type BoundingBox = z.infer<typeof boundingBoxSchema>;

/** The server's `bbox` parameter, rounded like every position that leaves the phone. */
export const formatBoundingBox = ({west, south, east, north}: BoundingBox): string =>
  [roundPosition({lat: south, lon: west}), roundPosition({lat: north, lon: east})].flatMap(({lat, lon}) => [lon, lat]).join(',');

export const createPointBox = ({lat, lon}: Position): BoundingBox => ({west: lon, south: lat, east: lon, north: lat});

/** Returns a longitude from -180 up to, but not including, 180. */
const wrapLongitude = (lon: number): number => lon - 360 * Math.floor((lon + 180) / 360);

/**
 * Expands a map's viewport to a grid, so that a small pan needs no new request. The viewport's longitudes increase from west to
 * east, and so pass ±180 where it crosses the antimeridian.
 */
export const expandViewportToGrid = ({west, south, east, north}: BoundingBox): BoundingBox => {
  const step = Math.max(MIN_GRID_STEP_DEGREES, 2 ** Math.floor(Math.log2((east - west) / GRID_STEPS_PER_WIDTH)));
  const roundDown = (degrees: number): number => Math.floor(degrees / step) * step;
  const roundUp = (degrees: number): number => Math.ceil(degrees / step) * step;
  const spansAllLongitudes = roundUp(east) - roundDown(west) >= 360;
  return {
    west: spansAllLongitudes ? -180 : wrapLongitude(roundDown(west)),
    south: clamp(roundDown(south), -90, 90),
    east: spansAllLongitudes ? 180 : wrapLongitude(roundUp(east)),
    north: clamp(roundUp(north), -90, 90),
  };
};
