import {COMPARED_VARIABLES, compareDay, listComparedForecasts, summarizeComparison} from 'domain/details/providerComparison';
import {addDays} from 'domain/time/localDate';
import {METRIC_UNITS, UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';

const MONDAY = '2026-06-01';
const [TEMPERATURE] = COMPARED_VARIABLES;
const WEEK_OF_20 = Array(7).fill(20);

const createForecasts = (gfsHighs, ifsHighs) =>
  Object.entries({GFS: gfsHighs, IFS: ifsHighs}).map(([name, highs]) => ({
    name,
    forecast: {daily: highs.map((tempMax, index) => ({date: addDays(MONDAY, index), tempMax}))},
  }));

const summarizeHighs = (gfsHighs, ifsHighs) => summarizeComparison(createForecasts(gfsHighs, ifsHighs), TEMPERATURE, MONDAY, METRIC_UNITS);

it('reports agreement when every gap is small', () => {
  expect(summarizeHighs(WEEK_OF_20, Array(7).fill(22)).headline).toBe('They agree all week');
});

it('names the day with the largest gap', () => {
  expect(summarizeHighs(WEEK_OF_20, [20, 20, 20, 20, 20, 23, 15])).toEqual({
    headline: 'They agree on 5 of 7 days',
    explanation: 'Furthest apart on Sunday: GFS 20°, IFS 15°.',
  });
});

it('claims no agreement beyond the shorter forecast', () => {
  expect(summarizeHighs(WEEK_OF_20, [20, 20])).toEqual({
    headline: 'They agree on 2 of 2 days',
    explanation: 'Their daily peaks are close. The other days lack a second forecast.',
  });
});

it('claims no agreement when a provider lacks the variable', () => {
  expect(summarizeHighs(WEEK_OF_20, Array(7).fill(null)).headline).toBe('Nothing to compare');
});

it('measures the gap between the displayed numbers', () => {
  expect(compareDay(createForecasts([21.5], [19.4]), TEMPERATURE, MONDAY, METRIC_UNITS)).toMatchObject({gap: 3, isLargeGap: true});
});

it.each([
  [22, false],
  [23, true],
])('converts the threshold to Fahrenheit as a difference: 20 °C against %s °C', (high, expected) => {
  expect(compareDay(createForecasts([20], [high]), TEMPERATURE, MONDAY, UNITS_BY_MEASUREMENT_SYSTEM.us).isLargeGap).toBe(expected);
});

it('keeps the line style of a provider while another is unavailable', () => {
  const [compared] = listComparedForecasts([{id: 'gfs'}, {id: 'ifs'}], [{provider: 'ifs'}]);

  expect(compared.appearance).toBe('dashed');
});
