import {sortBy, unionBy} from 'es-toolkit';

import {ChartSeries} from 'domain/charts/chartSeries';
import {createForecastSeries} from 'domain/details/detailSeries';
import {DetailVariable} from 'domain/detailVariable';
import {findHourAt, Forecast, ForecastHour} from 'domain/forecast';
import {Observation} from 'domain/stations/observation';
import {DAY_MS, floorToMinute, HOUR_MS, Instant, TimeRange} from 'domain/time/instant';
import {formatDifference, Quantity, Units} from 'domain/units';

const FUTURE_HOUR_COUNT = 3;

export type ObservedVariable = Exclude<DetailVariable, 'cloud'>;

interface ObservedVariableDefinition {
  quantity: Quantity;
  observationField: Exclude<keyof Observation, 'stationId'>;
  forecastField: keyof ForecastHour;
  /** Omitted where a momentary reading cannot be compared with the forecast for an hour. */
  comparison?: {aboveText: string; belowText: string; decimalCount?: number};
}

const OBSERVED_VARIABLES: Record<ObservedVariable, ObservedVariableDefinition> = {
  temperature: {
    quantity: 'temp',
    observationField: 'temp',
    forecastField: 'temp',
    comparison: {aboveText: 'warmer', belowText: 'cooler', decimalCount: 1},
  },
  rain: {quantity: 'rain', observationField: 'rainRate', forecastField: 'precipitation'},
  wind: {quantity: 'wind', observationField: 'windSpeed', forecastField: 'wind', comparison: {aboveText: 'windier', belowText: 'calmer'}},
  uv: {quantity: 'index', observationField: 'uv', forecastField: 'uv'},
  pressure: {
    quantity: 'pressure',
    observationField: 'pressure',
    forecastField: 'pressure',
    comparison: {aboveText: 'higher', belowText: 'lower'},
  },
};

export const isObservedVariable = (variable: DetailVariable): variable is ObservedVariable => variable in OBSERVED_VARIABLES;

/** Whole hours that cover the last 24 and the next few. They also cover the past hours of a detail chart. */
export const getStationChartRange = (now: Instant): TimeRange => {
  const hourStart = Math.floor(now / HOUR_MS) * HOUR_MS;
  return {start: hourStart - DAY_MS, end: hourStart + FUTURE_HOUR_COUNT * HOUR_MS};
};

/** Undefined if the station has no value for the variable. */
export const createObservedSeries = (variable: ObservedVariable, observations: Observation[]): ChartSeries | undefined => {
  const {quantity, observationField} = OBSERVED_VARIABLES[variable];
  // The chart's "now" is the start of the minute, and the newest point must not come after it.
  const points = observations
    .map(observation => ({time: floorToMinute(observation.time), value: observation[observationField]}))
    .filter(({value}) => value !== null);
  return points.length === 0 ? undefined : {label: 'Observed', quantity, appearance: 'observed', points};
};

const interpolateForecast = (forecast: Forecast, field: keyof ForecastHour, time: Instant): number | null => {
  const hour = findHourAt(forecast, time);
  const startValue = hour?.[field] ?? null;
  const endValue = findHourAt(forecast, time + HOUR_MS)?.[field] ?? null;
  if (hour === undefined || startValue === null || endValue === null) {
    return null;
  }
  return startValue + ((endValue - startValue) * (time - hour.time)) / HOUR_MS;
};

/** Has a point at the time of `observation`, so that the chart's readout agrees with `describeForecastDeviation`. */
export const createComparedForecastSeries = (
  variable: ObservedVariable,
  forecast: Forecast,
  observation: Observation | undefined,
): ChartSeries => {
  const {quantity, forecastField, comparison} = OBSERVED_VARIABLES[variable];
  const series = createForecastSeries({label: 'Forecast', field: forecastField, quantity, appearance: 'solid'}, forecast);
  if (comparison === undefined || observation === undefined) {
    return series;
  }
  const point = {time: floorToMinute(observation.time), value: interpolateForecast(forecast, forecastField, observation.time)};
  const points = unionBy(series.points, [point], ({time}) => time);
  return {...series, points: sortBy(points, ['time'])};
};

/** "1.7° warmer than forecast". Null if the two cannot be compared. */
export const describeForecastDeviation = (
  variable: ObservedVariable,
  observation: Observation,
  forecast: Forecast,
  units: Units,
): string | null => {
  const {quantity, observationField, forecastField, comparison} = OBSERVED_VARIABLES[variable];
  const observedValue = observation[observationField];
  const forecastValue = interpolateForecast(forecast, forecastField, observation.time);
  if (comparison === undefined || observedValue === null || forecastValue === null) {
    return null;
  }
  const differenceText = formatDifference(observedValue - forecastValue, quantity, units, comparison.decimalCount);
  if (parseFloat(differenceText) === 0) {
    return 'Just as forecast';
  }
  return `${differenceText} ${observedValue > forecastValue ? comparison.aboveText : comparison.belowText} than forecast`;
};
