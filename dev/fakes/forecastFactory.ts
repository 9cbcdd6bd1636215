import {groupBy, isNotNil, mean, range, sum} from 'es-toolkit';

import {Forecast, ForecastDay, ForecastHour} from 'domain/forecast';
import {HOUR_MS, Instant} from 'domain/time/instant';
import {getLocalDate, getMinuteOfDay, LocalDate} from 'domain/time/localDate';

const PAST_HOUR_COUNT = 36;
const FUTURE_HOUR_COUNT = 15 * 24;

/** Returns the values in which an hour differs from a clear, calm 15 °C. */
export type ForecastScenario = (hour: {time: Instant; localHour: number; provider: string}) => Partial<ForecastHour>;

export const createForecastHour = (overrides: Partial<ForecastHour> = {}): ForecastHour => ({
  time: Date.parse('2025-06-01T07:00:00Z'),
  temp: 15,
  apparentTemp: 14,
  humidity: 60,
  dewPoint: 7,
  pressure: 1018,
  wind: 8,
  gust: 12,
  windDir: 315,
  rainProb: 0,
  precipitation: 0,
  cloud: 5,
  lowMidCloud: 5,
  visibility: 20_000,
  uv: 2,
  weatherCode: 0,
  ...overrides,
});

const summarizeDay = (date: LocalDate, hours: ForecastHour[]): ForecastDay => {
  const aggregateValues = (variable: keyof ForecastHour, reduceValues: (values: number[]) => number): number | null => {
    const values = hours.map(hour => hour[variable]).filter(isNotNil);
    return values.length > 0 ? reduceValues(values) : null;
  };
  const findMaximum = (values: number[]): number => Math.max(...values);
  return {
    date,
    tempMin: aggregateValues('temp', values => Math.min(...values)),
    tempMax: aggregateValues('temp', findMaximum),
    rainProb: aggregateValues('rainProb', findMaximum),
    precipitation: aggregateValues('precipitation', sum),
    windMax: aggregateValues('wind', findMaximum),
    gustMax: aggregateValues('gust', findMaximum),
    windDir: hours[0]?.windDir ?? null,
    uvMax: aggregateValues('uv', findMaximum),
    pressureMean: aggregateValues('pressure', mean),
    cloudMean: aggregateValues('cloud', mean),
    weatherCode: aggregateValues('weatherCode', findMaximum),
  };
};

interface ForecastOptions {
  now: Instant;
  provider?: string;
  timezone?: string;
  scenario?: ForecastScenario;
}

/** A forecast that was fetched at `now`, from 36 hours before it to 15 days after it. */
export const createForecast = ({now, provider = 'gfs', timezone = 'Europe/Lisbon', scenario}: ForecastOptions): Forecast => {
  const currentHourStart = Math.floor(now / HOUR_MS) * HOUR_MS;
  const hourly = range(-PAST_HOUR_COUNT, FUTURE_HOUR_COUNT).map(hourOffset => {
    const time = currentHourStart + hourOffset * HOUR_MS;
    const localHour = Math.floor(getMinuteOfDay(time, timezone) / 60);
    return createForecastHour({time, ...scenario?.({time, localHour, provider})});
  });
  const hoursByDate = groupBy(hourly, hour => getLocalDate(hour.time, timezone));
  const daily = Object.entries(hoursByDate).map(([date, hours]) => summarizeDay(date, hours));
  return {provider, fetchedAt: now, modelRunAt: currentHourStart - 5 * HOUR_MS, hasThunderstormData: true, hourly, daily};
};
