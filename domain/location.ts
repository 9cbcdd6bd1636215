import {z} from 'zod';

import {positionSchema} from 'domain/position';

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
