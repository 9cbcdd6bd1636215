import {listWindowLabels} from 'domain/activities/windowLabels';
import {createTestPlan, RAIN} from 'tests/support/activityPlans';

const HEAT_ALERT = {start: Date.parse('2025-06-02T12:00Z'), end: null, title: 'Heat warning', capsScore: false};

it.each([
  ['a clear window', 'hike', {}, []],
  ['a window in progress', 'hike', {now: '2025-06-02T12:00Z'}, ['Now']],
  ['a past window', 'hike', {now: '2025-06-02T22:00Z'}, ['Ended']],
  ['gusts just inside the limit', 'hike', {scenario: () => ({gust: 49})}, ['Marginal']],
  ['missing visibility', 'hike', {scenario: () => ({visibility: null})}, ['Fog not checked']],
  ['an alert that does not cap the score', 'hike', {alerts: [HEAT_ALERT]}, ['Heat warning']],
  ['a run before civil twilight', 'run', {scenario: ({localHour}) => (localHour === 5 ? {} : RAIN)}, ['Dark']],
  ['a ride from before dawn into the day', 'cycle', {scenario: ({localHour}) => (localHour < 8 ? {} : RAIN)}, ['Partly dark']],
  ['a long window whose best hours are in daylight', 'cycle', {}, []],
  ['a night that starts in twilight', 'stars', {now: '2025-01-29T12:00Z'}, []],
])('labels %s', (_, activityId, options, expectedTexts) => {
  const plan = createTestPlan(activityId, options);

  expect(listWindowLabels(plan.windows[0], plan).map(({text}) => text)).toEqual(expectedTexts);
});
