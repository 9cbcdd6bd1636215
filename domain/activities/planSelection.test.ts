import {resolveSelection} from 'domain/activities/planSelection';
import {createTestPlan, RAIN} from 'tests/support/activityPlans';

const DAY = {kind: 'day', start: Date.parse('2025-06-02T00:00+01:00')};
const WINDOW = {kind: 'window', start: Date.parse('2025-06-02T05:00+01:00')};

it('resolves a day to its best window', () => {
  expect(resolveSelection(DAY, createTestPlan('run'))).toMatchObject({kind: 'window', window: {start: WINDOW.start}});
});

it('resolves a window that a new forecast has removed to its first hour', () => {
  expect(resolveSelection(WINDOW, createTestPlan('run', {scenario: () => RAIN}))).toMatchObject({kind: 'hour', score: 20});
});

it('resolves nothing once the day has passed', () => {
  expect(resolveSelection(DAY, createTestPlan('run', {now: '2025-06-03T12:00Z'}))).toBeUndefined();
});
