import {z} from 'zod';

import {Position, positionSchema} from 'domain/position';

export const CURRENT_LOCATION_NAME = 'Current location';

const MAX_NAME_LENGTH = 100;
/** More than one step of a rounded position, so that jitter across a rounding boundary is not a move. */
const MIN_MOVE_DEGREES = 0.015;

export const locationSchema = positionSchema.extend({
  id: z.uuid(),
  name: z.string().min(1),
  timezone: z.string().min(1),
  /** Metres above sea level; the server corrects the temperature with it. */
  elevation: z.number().nullable(),
  isCurrent: z.boolean(),
  /** Says where the current location is. Null for other locations, and until the geocoder has answered. */
  nearestTown: z.string().nullable().default(null),
  order: z.int(),
  stationId: z.uuid().nullable(),
  createdAt: z.number(),
});
export type Location = z.infer<typeof locationSchema>;

export type NewLocation = Omit<z.input<typeof locationSchema>, 'id' | 'order' | 'stationId' | 'createdAt'>;

/** There is one current location wherever the phone is; other locations are identified by their coordinates. */
export const isSameLocation = (first: NewLocation, second: NewLocation): boolean =>
  first.isCurrent || second.isCurrent ? first.isCurrent === second.isCurrent : first.lat === second.lat && first.lon === second.lon;

/** The current location goes by the name of its nearest town. */
export const getLocationTitle = ({name, nearestTown}: Location): string => nearestTown ?? name;

export const hasMoved = (from: Position, to: Position): boolean =>
  Math.max(Math.abs(to.lat - from.lat), Math.abs(to.lon - from.lon)) > MIN_MOVE_DEGREES;

export const locationNameFormSchema = z.object({
  name: z.string().trim().min(1, 'Enter a name.').max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`),
});
