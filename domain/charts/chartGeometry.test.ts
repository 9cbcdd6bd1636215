import * as fc from 'fast-check';

import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {computeChartGeometry} from 'domain/charts/chartGeometry';
import {HOUR_MS} from 'domain/time/instant';
import {getDayRange} from 'domain/time/localDate';
import {METRIC_UNITS, UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';

const DAY = getDayRange('2026-06-01', 'Europe/Lisbon');

const createSeries = (values, overrides = {}) => ({
  label: 'Forecast',
  quantity: 'temp',
  appearance: 'solid',
  points: values.map((value, index) => ({time: DAY.start + index * HOUR_MS, value})),
  ...overrides,
});

const computeGeometry = (series, overrides = {}) =>
  computeChartGeometry({
    series,
    range: DAY,
    location: TOWNS.lisbon,
    units: METRIC_UNITS,
    width: 326,
    plotHeight: 160,
    fontScale: 1,
    ...overrides,
  });

const listLabels = ticks => ticks.map(({label}) => label);
const listSegmentLengths = ({series}) => series[0].segments.map(segment => segment.length);

it('breaks a line at a null value', () => {
  expect(listSegmentLengths(computeGeometry([createSeries([10, 11, null, 12, 13, 14])]))).toEqual([2, 3]);
});

it('breaks a line where points are more than an hour apart', () => {
  const points = [0, 0.1, 0.2, 5].map(hour => ({time: DAY.start + hour * HOUR_MS, value: 18}));

  expect(listSegmentLengths(computeGeometry([createSeries([], {points})]))).toEqual([3, 1]);
});

it('scales the axis to the points within the range only', () => {
  const {leftTicks} = computeGeometry([createSeries([12, ...Array(24).fill(23), 90])]);

  expect(leftTicks.at(-1).label).toBe('24°');
});

it('puts the ticks at round values of the display unit', () => {
  const {leftTicks} = computeGeometry([createSeries([10, 22])], {units: UNITS_BY_MEASUREMENT_SYSTEM.us});

  expect(listLabels(leftTicks)).toEqual(['50°', '55°', '60°', '65°', '70°', '75°']);
});

it('gives a second quantity its own axis on the same grid lines', () => {
  const {leftTicks, rightTicks} = computeGeometry([
    createSeries([80], {quantity: 'percent'}),
    createSeries([3.2], {label: 'Amount', quantity: 'rain'}),
  ]);

  expect(listLabels(rightTicks)).toEqual(['0', '1', '2', '3', '4', '5']);
  expect(rightTicks.map(({y}) => y)).toEqual(leftTicks.map(({y}) => y));
});

it('shades the nights before sunrise and after sunset', () => {
  const {nights} = computeGeometry([createSeries([10])]);

  expect(nights.map(({start, end}) => [start, end].map(time => Math.round((time - DAY.start) / HOUR_MS)))).toEqual([
    [0, 6],
    [21, 24],
  ]);
});

it('shades nothing under the midnight sun', () => {
  expect(computeGeometry([createSeries([10])], {location: TOWNS.tromso}).nights).toEqual([]);
});

it('keeps the time ticks on local hours across a clock change', () => {
  const {timeTicks} = computeGeometry([createSeries([])], {range: getDayRange('2026-03-29', 'Europe/Lisbon'), width: 200});

  expect(timeTicks.map(({time}) => new Date(time).getUTCHours())).toEqual([0, 5, 11, 17, 23]);
});

it('labels the upper line above it and the lower line below it', () => {
  const {series} = computeGeometry([createSeries(Array(24).fill(16)), createSeries(Array(24).fill(15), {label: 'Other'})]);

  expect(series.map(({labelBox, segments}) => Math.sign(labelBox.y - segments[0][0].y))).toEqual([-1, 1]);
});

it('keeps every point and label inside the plot', () => {
  const valuesArbitrary = (min, max) =>
    fc.array(fc.option(fc.integer({min: min * 10, max: max * 10}).map(tenths => tenths / 10)), {maxLength: 25});
  const seriesArbitrary = fc.oneof(
    valuesArbitrary(-70, 55).map(values => [createSeries(values)]),
    valuesArbitrary(900, 1080).map(values => [createSeries(values, {quantity: 'pressure'})]),
    valuesArbitrary(0, 150).map(values => [
      createSeries([50], {quantity: 'percent'}),
      createSeries(values, {label: 'Amount', quantity: 'rain'}),
    ]),
  );

  fc.assert(
    fc.property(seriesArbitrary, fc.constantFrom(...Object.values(UNITS_BY_MEASUREMENT_SYSTEM)), (input, units) => {
      const {plot, series} = computeGeometry(input, {units});
      for (const {y, height = 0} of series.flatMap(({segments, labelBox}) => (segments.length > 0 ? [...segments.flat(), labelBox] : []))) {
        expect(Math.round(y)).toBeGreaterThanOrEqual(plot.y);
        expect(Math.round(y + height)).toBeLessThanOrEqual(plot.y + plot.height);
      }
    }),
    {seed: 1, numRuns: 300},
  );
});
