import {sumBy} from 'es-toolkit';
import {z} from 'zod';

import {CoverageStatus} from 'domain/hazards/hazardReport';
import {Position, positionSchema} from 'domain/position';
import {Instant, MINUTE_MS} from 'domain/time/instant';

/** A strike stays on the map through these age bands, and is drawn smaller in each. */
export const STRIKE_AGE_LIMITS_MINUTES = [10, 20, 30];

const EARTH_RADIUS_METERS = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** `strikeCount` exceeds 1 for a cluster. */
export const strikeSchema = positionSchema.extend({time: z.number(), strikeCount: z.int()});
export type Strike = z.infer<typeof strikeSchema>;

export interface StrikeList {
  strikes: Strike[];
  coverage: CoverageStatus;
}

/** The index of the strike's age band at `time`, or -1 if the map does not show it then. */
export const findAgeBandIndex = (strike: Strike, time: Instant): number =>
  strike.time > time ? -1 : STRIKE_AGE_LIMITS_MINUTES.findIndex(limit => time - strike.time < limit * MINUTE_MS);

const computeDistanceMeters = (from: Position, to: Position): number => {
  const computeHaversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const latitudeFactor = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = computeHaversine(to.lat - from.lat) + latitudeFactor * computeHaversine(to.lon - from.lon);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
};

/** Counts the strikes that the map shows at `time`. */
export const countStrikesNear = (strikes: Strike[], position: Position, radiusMeters: number, time: Instant): number =>
  sumBy(
    strikes.filter(strike => findAgeBandIndex(strike, time) >= 0 && computeDistanceMeters(position, strike) <= radiusMeters),
    strike => strike.strikeCount,
  );
