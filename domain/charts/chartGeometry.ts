import {ScaleLinear, scaleLinear} from 'd3-scale';
import {difference, partition} from 'es-toolkit';

import {listSunPeriods, NIGHT_ALTITUDES} from 'domain/astronomy/sunEvents';
import {computeSecondaryTicks, computeValueTicks, listTimeTicks, TimeTick} from 'domain/charts/chartAxes';
import {ChartSeries, findPointAt, getUnitSymbol, splitAtGaps} from 'domain/charts/chartSeries';
import {Box, Coordinate, findLabelBox, listOutermostPoints} from 'domain/charts/labelPlacement';
import {Location} from 'domain/location';
import {TimeRange} from 'domain/time/instant';
import {convertToDisplayUnit, Quantity, Units} from 'domain/units';

// Sizes at a font scale of 1. Text is not measured: CHARACTER_WIDTH is an upper estimate.
const LABEL_HEIGHT = 16;
const CHARACTER_WIDTH = 8;
const MIN_TIME_TICK_SPACING = 30;

const LABEL_GAP = 6;
const MIN_RIGHT_MARGIN = 4;
const ARROW_SPACING = 20;

export interface ChartInput {
  /** The first series sets the left axis. Series of one other quantity share a right axis, which starts at zero. */
  series: ChartSeries[];
  range: TimeRange;
  /** Without a position, nights are not shaded. */
  location: Pick<Location, 'lat' | 'lon' | 'timezone'> | Pick<Location, 'timezone'>;
  units: Units;
  width: number;
  plotHeight: number;
  fontScale: number;
}

interface ValueAxis {
  quantity: Quantity;
  /** In the display unit, ascending. */
  ticks: {value: number; label: string}[];
}

export interface SeriesGeometry extends ChartSeries {
  segments: Coordinate[][];
  labelBox?: Box;
}

export interface ChartGeometry {
  width: number;
  height: number;
  plot: Box;
  timeScale: ScaleLinear<number, number>;
  timeTicks: TimeTick[];
  timeLabelY: number;
  leftTicks: {y: number; label: string}[];
  rightTicks: {y: number; label: string}[];
  nights: TimeRange[];
  series: SeriesGeometry[];
  arrows: (Coordinate & {direction: number})[];
}

const listValues = (series: ChartSeries[]): number[] =>
  series.flatMap(({points}) => points.map(({value}) => value).filter(value => value !== null));

const createAxis = (values: number[], quantity: Quantity, units: Units): ValueAxis => {
  const decimalCount = Math.max(...values.map(value => String(value).split('.')[1]?.length ?? 0));
  return {quantity, ticks: values.map(value => ({value, label: value.toFixed(decimalCount) + getUnitSymbol(quantity, units)}))};
};

const createAxes = (series: ChartSeries[], units: Units): {left: ValueAxis; right?: ValueAxis} => {
  const leftQuantity = series[0]?.quantity ?? 'index';
  const [leftSeries, rightSeries] = partition(series, ({quantity}) => quantity === leftQuantity);
  const left = createAxis(computeValueTicks(listValues(leftSeries), leftQuantity, units), leftQuantity, units);
  const rightQuantity = rightSeries[0]?.quantity;
  if (rightQuantity === undefined) {
    return {left};
  }
  const rightValues = computeSecondaryTicks(listValues(rightSeries), rightQuantity, units, left.ticks.length);
  return {left, right: createAxis(rightValues, rightQuantity, units)};
};

const estimateLabelWidth = (label: string, fontScale: number): number => Math.ceil(label.length * CHARACTER_WIDTH * fontScale) + LABEL_GAP;

const estimateAxisWidth = ({ticks}: ValueAxis, fontScale: number): number =>
  Math.max(...ticks.map(({label}) => estimateLabelWidth(label, fontScale)));

const createValueScale = ({ticks}: ValueAxis, plot: Box): ScaleLinear<number, number> =>
  scaleLinear([ticks[0]?.value ?? 0, ticks.at(-1)?.value ?? 0], [plot.y + plot.height, plot.y]);

const positionTicks = (axis: ValueAxis, plot: Box): ChartGeometry['leftTicks'] => {
  const valueScale = createValueScale(axis, plot);
  return axis.ticks.map(({value, label}) => ({y: valueScale(value), label}));
};

const addLabelBoxes = (series: SeriesGeometry[], plot: Box, fontScale: number): SeriesGeometry[] => {
  const outermostPoints = listOutermostPoints(series.flatMap(({segments}) => segments.flat()));
  const labelledSeries: SeriesGeometry[] = [];
  for (const item of series) {
    const isFilled = item.appearance === 'bars';
    const points = item.segments.flat();
    const labelBox = findLabelBox({
      size: {width: Math.min(estimateLabelWidth(item.label, fontScale), plot.width), height: LABEL_HEIGHT * fontScale},
      // A bar of zero height is invisible.
      line: points.filter(({y}) => !isFilled || y < plot.y + plot.height),
      isFilled,
      otherLines: difference(outermostPoints, points),
      occupiedBoxes: labelledSeries.flatMap(other => other.labelBox ?? []),
      plot,
    });
    labelledSeries.push({...item, labelBox});
  }
  return labelledSeries;
};

const listArrows = ([firstSeries]: ChartSeries[], plot: Box, timeScale: ChartGeometry['timeScale']): ChartGeometry['arrows'] => {
  const arrows: ChartGeometry['arrows'] = [];
  for (let x = plot.x + ARROW_SPACING / 2; x < plot.x + plot.width; x += ARROW_SPACING) {
    const direction = findPointAt(firstSeries?.points ?? [], timeScale.invert(x))?.direction ?? null;
    if (direction !== null) {
      arrows.push({x, y: plot.y + plot.height + (ARROW_SPACING + LABEL_GAP) / 2, direction});
    }
  }
  return arrows;
};

/** Lays out a chart in points, from its top left corner. */
export const computeChartGeometry = ({series, range, location, units, width, plotHeight, fontScale}: ChartInput): ChartGeometry => {
  const visibleSeries = series.map(item => ({...item, points: item.points.filter(({time}) => range.start <= time && time <= range.end)}));
  const {left, right} = createAxes(visibleSeries, units);
  const leftMargin = estimateAxisWidth(left, fontScale);
  const rightMargin = right ? estimateAxisWidth(right, fontScale) : MIN_RIGHT_MARGIN;
  const labelHeight = LABEL_HEIGHT * fontScale;
  const plot = {x: leftMargin, y: labelHeight + LABEL_GAP, width: width - leftMargin - rightMargin, height: plotHeight};
  const timeScale = scaleLinear([range.start, range.end], [plot.x, plot.x + plot.width]);

  const projectSeries = (item: ChartSeries): SeriesGeometry => {
    const valueScale = createValueScale(item.quantity === right?.quantity ? right : left, plot);
    const segments = splitAtGaps(item.points).map(segment =>
      segment.map(({time, value}) => ({x: timeScale(time), y: valueScale(convertToDisplayUnit(value, item.quantity, units))})),
    );
    return {...item, segments};
  };
  const arrows = listArrows(visibleSeries, plot, timeScale);
  const timeLabelY = plot.y + plot.height + LABEL_GAP + (arrows.length > 0 ? ARROW_SPACING : 0);

  return {
    width,
    height: timeLabelY + labelHeight,
    plot,
    timeScale,
    timeTicks: listTimeTicks(range, location.timezone, plot.width / (MIN_TIME_TICK_SPACING * fontScale)),
    timeLabelY,
    leftTicks: positionTicks(left, plot),
    rightTicks: right ? positionTicks(right, plot) : [],
    nights: 'lat' in location ? listSunPeriods(NIGHT_ALTITUDES, range, location) : [],
    series: addLabelBoxes(visibleSeries.map(projectSeries), plot, fontScale),
    arrows,
  };
};
