import {listFallbackWindows} from 'domain/activities/noWindowCause';
import {createTestPlan, formatRanges} from 'tests/support/activityPlans';

const createDronePlan = gustsByHour =>
  createTestPlan('drone', {now: '2025-06-02T10:00+01:00', scenario: ({localHour}) => ({gust: gustsByHour[localHour] ?? 50})});

it('offers the three highest-scoring hours that have not ended', () => {
  const plan = createDronePlan({8: 30, 11: 34, 12: 31, 14: 33, 16: 32});

  expect(formatRanges(plan, listFallbackWindows(plan.days[0].hours, plan))).toEqual(['12:00–13:00', '16:00–17:00', '14:00–15:00']);
});

it('names the limiting factor of a fallback window', () => {
  const plan = createDronePlan({12: 31});

  expect(listFallbackWindows(plan.days[0].hours, plan)).toMatchObject([{score: 63, limitingFactor: {rule: {variable: 'gust'}, value: 31}}]);
});

it('never offers an hour with a failing factor', () => {
  const plan = createDronePlan({12: 35, 23: 10});

  expect(listFallbackWindows(plan.days[0].hours, plan)).toEqual([]);
});

it('never offers an hour outside the availability', () => {
  const plan = createTestPlan('run', {scenario: ({localHour}) => ({rainProb: localHour === 3 ? 0 : 90})});

  expect(listFallbackWindows(plan.days[0].hours, plan)).toEqual([]);
});
