import {maxBy, minBy} from 'es-toolkit';

import {formatCompassDirection} from 'domain/compass';
import {HOUR_MS, Instant} from 'domain/time/instant';
import {formatNumber, formatQuantity, getDisplayUnit, MISSING_VALUE_TEXT, Quantity, Units} from 'domain/units';

/** A point is valid for this long, and points that are further apart are not joined. */
const MAX_POINT_INTERVAL_MS = HOUR_MS;

export type SeriesAppearance = 'area' | 'solid' | 'dashed' | 'dashDot' | 'longDash' | 'observed' | 'bars';

export interface ChartPoint {
  time: Instant;
  /** In the stored unit. Null leaves a gap. */
  value: number | null;
  /** The bearing that the wind comes from, drawn as an arrow. */
  direction?: number | null;
}

export interface KnownPoint extends ChartPoint {
  value: number;
}

export interface ChartSeries {
  /** Unique within the chart. */
  label: string;
  quantity: Quantity;
  appearance: SeriesAppearance;
  /** In time order. Each series can have its own times. */
  points: ChartPoint[];
}

const isKnownPoint = (point: ChartPoint): point is KnownPoint => point.value !== null;

export const findPointAt = (points: ChartPoint[], time: Instant): ChartPoint | undefined =>
  points.findLast(point => point.time <= time && time < point.time + MAX_POINT_INTERVAL_MS);

/** The runs of points that a line joins. */
export const splitAtGaps = (points: ChartPoint[]): KnownPoint[][] => {
  const segments: KnownPoint[][] = [];
  let previousTime = -Infinity;
  for (const point of points) {
    if (isKnownPoint(point)) {
      if (point.time - previousTime > MAX_POINT_INTERVAL_MS) {
        segments.push([]);
      }
      segments.at(-1)?.push(point);
    }
    previousTime = point.value === null ? -Infinity : point.time;
  }
  return segments;
};

/** The text alternative of a series: its extremes and their times. */
export const describeSeries = ({label, quantity, points}: ChartSeries, units: Units, formatTime: (time: Instant) => string): string => {
  const knownPoints = points.filter(isKnownPoint);
  const lowest = minBy(knownPoints, point => point.value);
  const highest = maxBy(knownPoints, point => point.value);
  if (lowest === undefined || highest === undefined) {
    return `${label}: no data.`;
  }
  const lowestText = formatQuantity(lowest.value, quantity, units);
  const highestText = formatQuantity(highest.value, quantity, units);
  const extremes =
    lowestText === highestText
      ? lowestText
      : `lowest ${lowestText} (${formatTime(lowest.time)}), highest ${highestText} (${formatTime(highest.time)})`;
  return `${label}: ${extremes}${knownPoints.length < points.length ? ', with gaps' : ''}.`;
};

/** "°" or "%", which are written as part of a number; empty for a unit that is a word. */
export const getUnitSymbol = (quantity: Quantity, units: Units): string => {
  const {suffix} = getDisplayUnit(quantity, units);
  return suffix.startsWith(' ') ? '' : suffix;
};

/** "16°" or "21", for a value whose unit is named elsewhere. */
export const formatWithSymbol = (value: number | null, quantity: Quantity, units: Units): string =>
  getUnitSymbol(quantity, units) ? formatQuantity(value, quantity, units) : formatNumber(value, quantity, units);

export interface SeriesReading extends Pick<ChartSeries, 'label' | 'appearance'> {
  /** "21" or "16°" */
  valueText: string;
  /** " km/h NW", or empty. */
  unitText: string;
}

export const readSeriesAt = ({label, appearance, quantity, points}: ChartSeries, time: Instant, units: Units): SeriesReading => {
  const {value = null, direction = null} = findPointAt(points, time) ?? {};
  if (value === null) {
    return {label, appearance, valueText: MISSING_VALUE_TEXT, unitText: ''};
  }
  const unitName = getUnitSymbol(quantity, units) ? '' : getDisplayUnit(quantity, units).suffix;
  const directionText = direction === null ? '' : ` ${formatCompassDirection(direction)}`;
  return {label, appearance, valueText: formatWithSymbol(value, quantity, units), unitText: unitName + directionText};
};
