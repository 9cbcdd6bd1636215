import {compareDays} from 'domain/activities/dayComparison';
import {getLocalDate} from 'domain/time/localDate';
import {createTestPlan, RAIN} from 'tests/support/activityPlans';

/** Compares Monday, in `mondayScenario`, with a clear Tuesday. */
const compareWithClearDay = mondayScenario => {
  const plan = createTestPlan('run', {
    scenario: hour => (getLocalDate(hour.time, 'Europe/Lisbon') === '2025-06-02' ? mondayScenario(hour) : {}),
  });
  return compareDays(plan.days.slice(0, 2), plan);
};

it.each([
  ['It is the only one with a window.', () => RAIN, '2025-06-03'],
  ['Its window scores 100; the next best scores 93.', () => ({rainProb: 30}), '2025-06-03'],
  ['Its window scores as well as any, and lasts longer.', ({localHour}) => (localHour > 12 ? RAIN : {}), '2025-06-03'],
  ['Its window is as good as any, and comes first.', () => ({}), '2025-06-02'],
])('explains the best day: %s', (reason, scenario, date) => {
  expect(compareWithClearDay(scenario).best).toMatchObject({window: {date}, reason});
});

it('includes a rule of weight 0 only if it limits a day', () => {
  const {rules} = compareWithClearDay(() => ({weatherCode: 95}));

  expect(rules.map(({variable}) => variable)).toEqual(['temp', 'rainProb', 'gust', 'uv', 'hasThunderstorm']);
});
