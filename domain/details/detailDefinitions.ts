import {ChartSeries} from 'domain/charts/chartSeries';
import {formatCompassDirection} from 'domain/compass';
import {DetailVariable} from 'domain/detailVariable';
import {ForecastDay, ForecastHour} from 'domain/forecast';
import {formatNumber, formatQuantity, MISSING_VALUE_TEXT, Quantity, Units} from 'domain/units';

const MIN_PRESSURE_CHANGE_HPA = 2;

/** The World Health Organization's exposure categories. */
const UV_CATEGORIES = [
  {minValue: 0, name: 'Low'},
  {minValue: 3, name: 'Moderate'},
  {minValue: 6, name: 'High'},
  {minValue: 8, name: 'Very high'},
  {minValue: 11, name: 'Extreme'},
];

export type DayField = Exclude<keyof ForecastDay, 'date'>;

export interface SeriesDefinition extends Omit<ChartSeries, 'points'> {
  field: keyof ForecastHour;
  directionField?: keyof ForecastHour;
}

interface DailyNote {
  label: string;
  format: (context: {day: ForecastDay; previousDay: ForecastDay | undefined; units: Units}) => string;
}

export interface DetailDefinition {
  title: string;
  quantity: Quantity;
  series: SeriesDefinition[];
  /** A row of the daily list shows these, then a bar, then `dailyValue`. */
  dailyNotes: DailyNote[];
  dailyValue: {label: string; field: DayField};
  /** Says what the values mean, or that they are derived. */
  footnote?: string;
}

const formatUvCategory: DailyNote['format'] = ({day: {uvMax}}) =>
  UV_CATEGORIES.findLast(({minValue}) => uvMax !== null && Math.round(uvMax) >= minValue)?.name ?? MISSING_VALUE_TEXT;

const formatPressureTrend: DailyNote['format'] = ({day: {pressureMean}, previousDay}) => {
  const previousMean = previousDay?.pressureMean ?? null;
  if (pressureMean === null || previousMean === null) {
    return MISSING_VALUE_TEXT;
  }
  if (Math.abs(pressureMean - previousMean) < MIN_PRESSURE_CHANGE_HPA) {
    return 'Steady';
  }
  return pressureMean > previousMean ? 'Rising' : 'Falling';
};

const formatRainChance: DailyNote['format'] = ({day, units}) => formatQuantity(day.rainProb, 'percent', units);

export const DETAIL_DEFINITIONS: Record<DetailVariable, DetailDefinition> = {
  temperature: {
    title: 'Temperature',
    quantity: 'temp',
    series: [
      {label: 'Forecast', field: 'temp', quantity: 'temp', appearance: 'area'},
      {label: 'Feels like', field: 'apparentTemp', quantity: 'temp', appearance: 'longDash'},
    ],
    dailyNotes: [
      {label: 'rain chance', format: formatRainChance},
      {label: 'low', format: ({day, units}) => formatQuantity(day.tempMin, 'temp', units)},
    ],
    dailyValue: {label: 'high', field: 'tempMax'},
  },
  rain: {
    title: 'Rain',
    quantity: 'rain',
    series: [
      {label: 'Chance', field: 'rainProb', quantity: 'percent', appearance: 'longDash'},
      {label: 'Amount', field: 'precipitation', quantity: 'rain', appearance: 'bars'},
    ],
    dailyNotes: [{label: 'chance', format: formatRainChance}],
    dailyValue: {label: 'total', field: 'precipitation'},
    footnote: 'Amounts are per hour and include melted snow. The chance is estimated from the rain forecast nearby.',
  },
  wind: {
    title: 'Wind',
    quantity: 'wind',
    series: [
      {label: 'Wind', field: 'wind', directionField: 'windDir', quantity: 'wind', appearance: 'area'},
      {label: 'Gusts', field: 'gust', quantity: 'wind', appearance: 'longDash'},
    ],
    dailyNotes: [
      {label: 'direction', format: ({day}) => formatCompassDirection(day.windDir)},
      {label: 'wind', format: ({day, units}) => formatNumber(day.windMax, 'wind', units)},
    ],
    dailyValue: {label: 'gusts', field: 'gustMax'},
    footnote: 'Arrows point the way the wind blows. Letters say where it comes from.',
  },
  uv: {
    title: 'UV index',
    quantity: 'index',
    series: [{label: 'Forecast', field: 'uv', quantity: 'index', appearance: 'area'}],
    dailyNotes: [{label: 'level', format: formatUvCategory}],
    dailyValue: {label: 'peak', field: 'uvMax'},
    footnote: 'Estimated from the height of the sun and the cloud. Protect your skin from 3 upwards.',
  },
  pressure: {
    title: 'Pressure',
    quantity: 'pressure',
    series: [{label: 'Forecast', field: 'pressure', quantity: 'pressure', appearance: 'area'}],
    dailyNotes: [{label: 'trend', format: formatPressureTrend}],
    dailyValue: {label: 'average', field: 'pressureMean'},
    footnote: 'Adjusted to sea level.',
  },
  cloud: {
    title: 'Cloud cover',
    quantity: 'percent',
    series: [
      {label: 'All cloud', field: 'cloud', quantity: 'percent', appearance: 'area'},
      {label: 'Low and mid', field: 'lowMidCloud', quantity: 'percent', appearance: 'longDash'},
    ],
    dailyNotes: [],
    dailyValue: {label: 'average', field: 'cloudMean'},
    footnote: 'Low and mid-level cloud hides the sun. High cloud is often thin.',
  },
};
