import {z} from 'zod';

import {instantSchema} from 'domain/time/instantSchema';

const measurementSchema = z.number().nullable();

export const observationSchema = z.object({
  stationId: z.uuid(),
  time: instantSchema.int(),
  temp: measurementSchema,
  humidity: measurementSchema,
  /** At sea level. */
  pressure: measurementSchema,
  windSpeed: measurementSchema,
  windGust: measurementSchema,
  windDir: measurementSchema,
  /** In mm/h. */
  rainRate: measurementSchema,
  uv: measurementSchema,
  /** The strikes since the station's midnight. */
  lightningCount: z.int(),
  /** The distance of the last strike; null while `lightningCount` is 0. */
  lightningKm: measurementSchema,
});
export type Observation = z.infer<typeof observationSchema>;
