import {round} from 'es-toolkit';
import {z} from 'zod';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Position = z.infer<typeof positionSchema>;

/** Rounds to 0.01°, about 1 km. No finer position leaves the phone. */
export const roundPosition = ({lat, lon}: Position): Position => ({lat: round(lat, 2), lon: round(lon, 2)});
