import {z} from 'zod';

import {Provider} from 'domain/provider';
import {findLatestFetched, getAgeMs} from 'domain/time/age';
import {HOUR_MS, Instant, MINUTE_MS} from 'domain/time/instant';
import {instantSchema} from 'domain/time/instantSchema';

export const MAX_FRESH_AGE_MS = 30 * MINUTE_MS;
const MAX_MODEL_RUN_AGE_MS = 24 * HOUR_MS;

const measurementSchema = z.number().nullable();

/** Covers the hour that starts at `time`. An unknown value is null. */
const forecastHourSchema = z.object({
  time: instantSchema,
  temp: measurementSchema,
  apparentTemp: measurementSchema,
  humidity: measurementSchema,
  dewPoint: measurementSchema,
  pressure: measurementSchema,
  wind: measurementSchema,
  gust: measurementSchema,
  windDir: measurementSchema,
  rainProb: measurementSchema,
  precipitation: measurementSchema,
  cloud: measurementSchema,
  lowMidCloud: measurementSchema,
  visibility: measurementSchema,
  uv: measurementSchema,
  weatherCode: measurementSchema,
});
export type ForecastHour = z.infer<typeof forecastHourSchema>;

const forecastDaySchema = z.object({
  date: z.iso.date(),
  tempMin: measurementSchema,
  tempMax: measurementSchema,
  rainProb: measurementSchema,
  precipitation: measurementSchema,
  windMax: measurementSchema,
  gustMax: measurementSchema,
  windDir: measurementSchema,
  uvMax: measurementSchema,
  pressureMean: measurementSchema,
  cloudMean: measurementSchema,
  weatherCode: measurementSchema,
});
export type ForecastDay = z.infer<typeof forecastDaySchema>;

export const forecastSchema = z.object({
  provider: z.string(),
  fetchedAt: instantSchema,
  modelRunAt: instantSchema,
  /** False if `weatherCode` cannot report thunderstorms. */
  hasThunderstormData: z.boolean(),
  hourly: z.array(forecastHourSchema),
  daily: z.array(forecastDaySchema),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const isForecastStale = ({fetchedAt}: Forecast, now: Instant): boolean => getAgeMs(fetchedAt, now) > MAX_FRESH_AGE_MS;

export const isModelRunOutdated = ({modelRunAt}: Forecast, now: Instant): boolean => now - modelRunAt > MAX_MODEL_RUN_AGE_MS;

export const findHourAt = ({hourly}: Forecast, time: Instant): ForecastHour | undefined =>
  hourly.find(hour => hour.time <= time && time < hour.time + HOUR_MS);

/** The current hour and all later ones. */
export const listUpcomingHours = ({hourly}: Forecast, now: Instant): ForecastHour[] => hourly.filter(hour => hour.time + HOUR_MS > now);

/** The forecasts of `providers`, in the same order. */
export const selectProviderForecasts = (forecasts: Forecast[], providers: Provider[]): Forecast[] =>
  providers.flatMap(({id}) => forecasts.find(({provider}) => provider === id) ?? []);

/**
 * The most recently fetched forecast that has not run out. One refresh gives every provider the same `fetchedAt`, so the first of
 * `forecasts` wins unless its last request failed.
 */
export const selectPrimaryForecast = (forecasts: Forecast[], now: Instant): Forecast | undefined =>
  findLatestFetched(
    forecasts.filter(({hourly}) => hourly.some(hour => hour.time + HOUR_MS > now)),
    now,
  );
