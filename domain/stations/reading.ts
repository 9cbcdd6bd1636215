import {z} from 'zod';

import {Observation, observationSchema} from 'domain/stations/observation';
import {StationError} from 'domain/stations/StationError';
import {HOUR_MS, Instant} from 'domain/time/instant';

const MAX_READING_AGE_MS = HOUR_MS;

/** Pressure is not among them, because the gateway measures it indoors. */
const OUTDOOR_FIELDS = ['temp', 'humidity', 'windSpeed', 'windGust', 'windDir', 'rainRate', 'uv'] as const;

/** `count` restarts at the station's midnight. `km` and `lastStrike` describe the last strike, which can be months old. */
const stationLightningSchema = z.object({count: z.int(), km: z.number().nullable(), lastStrike: z.number().nullable()});
export type StationLightning = z.infer<typeof stationLightningSchema>;

export const stationReadingSchema = z.object({
  observation: observationSchema,
  /** Null without a lightning sensor. */
  lightning: stationLightningSchema.nullable(),
});
export type StationReading = z.infer<typeof stationReadingSchema>;

export type Measurements = Omit<Observation, 'lightningCount' | 'lightningKm'>;

export const createObservation = (measurements: Measurements, lightning: StationLightning | null): Observation => ({
  ...measurements,
  lightningCount: lightning?.count ?? 0,
  lightningKm: lightning?.count ? lightning.km : null,
});

/** Throws a `StationError` if no outdoor sensor has reported. */
export const createReading = (measurements: Measurements, lightning: StationLightning | null): StationReading => {
  if (lightning === null && OUTDOOR_FIELDS.every(field => measurements[field] === null)) {
    throw new StationError('no data', 'The response has no outdoor measurement');
  }
  return {observation: createObservation(measurements, lightning), lightning};
};

/** A cloud service keeps returning the last reading of a station that has gone offline. */
export const isObservationOutdated = ({time}: Observation, now: Instant): boolean => now - time > MAX_READING_AGE_MS;
