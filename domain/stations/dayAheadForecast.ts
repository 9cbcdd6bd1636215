import {z} from 'zod';

/** The temperature that a provider predicted for `time` about a day before. */
export const dayAheadForecastSchema = z.object({
  locationId: z.uuid(),
  provider: z.string(),
  time: z.int(),
  temp: z.number(),
});
export type DayAheadForecast = z.infer<typeof dayAheadForecastSchema>;
