import {scaleLinear} from 'd3-scale';
import {range, round} from 'es-toolkit';

import {HOUR_MS, Instant, TimeRange} from 'domain/time/instant';
import {addDays, getInstantAt, getLocalDate, LocalDate} from 'domain/time/localDate';
import {convertToDisplayUnit, Quantity, Units} from 'domain/units';

const TARGET_TICK_COUNT = 4;
const MAX_TICK_DECIMAL_COUNT = 3;
const HOUR_STEPS = [3, 6, 12];
const NOON_MINUTE = 12 * 60;

/** `minSpan`, in the stored unit, keeps an insignificant change from filling the chart. */
const AXIS_RULES: Record<Quantity, {minSpan: number; startsAtZero: boolean}> = {
  temp: {minSpan: 6, startsAtZero: false},
  pressure: {minSpan: 8, startsAtZero: false},
  wind: {minSpan: 20, startsAtZero: true},
  rain: {minSpan: 2, startsAtZero: true},
  distance: {minSpan: 1000, startsAtZero: true},
  height: {minSpan: 2, startsAtZero: true},
  percent: {minSpan: 100, startsAtZero: true},
  index: {minSpan: 8, startsAtZero: true},
};

/** The range of stored values that a chart or a list of bars spans. */
export const computeValueDomain = (values: number[], quantity: Quantity): [number, number] => {
  const {minSpan, startsAtZero} = AXIS_RULES[quantity];
  if (startsAtZero || values.length === 0) {
    return [0, Math.max(minSpan, ...values)];
  }
  const min = Math.min(...values);
  const max = Math.max(...values);
  const padding = Math.max(0, minSpan - (max - min)) / 2;
  return [min - padding, max + padding];
};

/** Round values in the display unit; the first and last enclose `values`. */
export const computeValueTicks = (values: number[], quantity: Quantity, units: Units): number[] => {
  const domain = computeValueDomain(values, quantity).map(value => convertToDisplayUnit(value, quantity, units));
  return scaleLinear().domain(domain).nice(TARGET_TICK_COUNT).ticks(TARGET_TICK_COUNT);
};

/** Exactly `tickCount` round values from zero, so that a second axis shares the grid lines of the first. */
export const computeSecondaryTicks = (values: number[], quantity: Quantity, units: Units, tickCount: number): number[] => {
  const minStep = convertToDisplayUnit(computeValueDomain(values, quantity)[1], quantity, units) / (tickCount - 1);
  const [, step = minStep] = scaleLinear().domain([0, minStep]).nice(1).domain();
  return range(tickCount).map(index => round(index * step, MAX_TICK_DECIMAL_COUNT));
};

export interface TimeTick {
  time: Instant;
  /** Set if the tick names a day instead of an hour. */
  date?: LocalDate;
}

/** Ticks at round local hours, or one in the middle of each day if more than `maxTickCount` would be needed. */
export const listTimeTicks = ({start, end}: TimeRange, timezone: string, maxTickCount: number): TimeTick[] => {
  const hourStep = HOUR_STEPS.find(step => (end - start) / (step * HOUR_MS) <= maxTickCount);
  const listDayTicks = (date: LocalDate): TimeTick[] =>
    hourStep === undefined
      ? [{time: getInstantAt(date, NOON_MINUTE, timezone), date}]
      : range(0, 24, hourStep).map(hour => ({time: getInstantAt(date, hour * 60, timezone), date: hour === 0 ? date : undefined}));

  const ticks: TimeTick[] = [];
  for (let date = getLocalDate(start, timezone); date <= getLocalDate(end, timezone); date = addDays(date, 1)) {
    ticks.push(...listDayTicks(date));
  }
  return ticks.filter(({time}) => start <= time && time <= end);
};
