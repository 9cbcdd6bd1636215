import {ChartSeries} from 'domain/charts/chartSeries';
import {SeriesDefinition} from 'domain/details/detailDefinitions';
import {Forecast} from 'domain/forecast';
import {HOUR_MS, Instant, TimeRange} from 'domain/time/instant';
import {getDayRange, getLocalDate} from 'domain/time/localDate';
import {getDisplayUnit, Quantity, Units} from 'domain/units';

export const DETAIL_HOUR_COUNT = 48;

export const createForecastSeries = ({field, directionField, ...series}: SeriesDefinition, {hourly}: Forecast): ChartSeries => ({
  ...series,
  points: hourly.map(hour => ({time: hour.time, value: hour[field], direction: directionField && hour[directionField]})),
});

/** Starts at local midnight, so that today's observations show, and ends 48 hours after the current hour. */
export const getDetailRange = (now: Instant, timezone: string): TimeRange => ({
  start: getDayRange(getLocalDate(now, timezone), timezone).start,
  end: (Math.floor(now / HOUR_MS) + 1 + DETAIL_HOUR_COUNT) * HOUR_MS,
});

/** "48 hours (km/h)" */
export const formatTitleWithUnit = (title: string, quantity: Quantity, units: Units): string => {
  const {label} = getDisplayUnit(quantity, units);
  return label === '' ? title : `${title} (${label})`;
};
