import {FORECAST_SCENARIOS} from 'dev/fakes/fakeForecastSource';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {describeMissingWindow, describeWindowEnd, formatPlanRange, summarizeWindow} from 'domain/activities/windowText';
import {createTimeFormatter} from 'domain/time/timeFormatter';
import {METRIC_UNITS} from 'domain/units';
import {createTestPlan, RAIN} from 'tests/support/activityPlans';

const timeFormatter = createTimeFormatter('Europe/Lisbon', true);

it('names a window after midnight by the evening on which its night starts', () => {
  const plan = createTestPlan('stars', {now: '2025-01-29T12:00Z', scenario: ({localHour}) => (localHour === 2 ? {} : RAIN)});

  expect(plan.windows.slice(0, 2).map(window => formatPlanRange(window, plan, timeFormatter))).toEqual([
    'Tonight 02:00–03:00',
    'Thu night 02:00–03:00',
  ]);
});

it('does not give a whole polar day the range 00:00–00:00', () => {
  const plan = createTestPlan('hike', {town: TOWNS.tromso});

  expect(formatPlanRange(plan.windows[0], plan, timeFormatter)).toBe('Today, any time');
});

it.each([
  [{temp: 19}, 'Dry, light wind, 15–19°.'],
  [{rainProb: 40, wind: 25}, '40% rain chance, breezy, 15°.'],
  [{rainProb: 15, precipitation: 0.4}, '15% rain chance, light wind, 15°.'],
  [{wind: 35}, 'Dry, windy, 15°.'],
  [{wind: null}, 'Dry, 15°.'],
])('summarizes a window that has %j at noon', (values, expectedText) => {
  const {windows} = createTestPlan('run', {scenario: ({localHour}) => (localHour === 12 ? values : {})});

  expect(summarizeWindow(windows[0], METRIC_UNITS)).toBe(expectedText);
});

it.each([
  ['clearMorning', 'Rain too likely from 10:00.'],
  ['clearAndCalm', ''],
])('describes the end of a window in the scenario %s', (scenarioName, expectedText) => {
  const plan = createTestPlan('run', {scenario: FORECAST_SCENARIOS[scenarioName]});

  expect(describeWindowEnd(plan.windows[0], plan, timeFormatter)).toBe(expectedText);
});

it('does not report missing data as a week without a window', () => {
  expect(describeMissingWindow([createTestPlan('stars', {scenario: () => ({cloud: null})})])).toBe('Not enough forecast data');
});
