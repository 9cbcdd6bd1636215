import {createWindowSubscription} from 'domain/activities/windowSubscription';
import {createTestPlan, RAIN} from 'tests/support/activityPlans';

it.each([
  ['a short window', 5, 7, '2025-06-02T12:00+01:00', '2025-06-03T04:30+01:00'],
  ['a long window from 07:00', 7, 20, '2025-06-02T12:00+01:00', '2025-06-03T06:30+01:00'],
  ['a long window from 05:00', 5, 20, '2025-06-02T12:00+01:00', '2025-06-02T20:00+01:00'],
  ['a long window from 05:00 that is followed late', 5, 20, '2025-06-02T21:00+01:00', '2025-06-03T04:30+01:00'],
  ['a window that is about to start', 7, 10, '2025-06-03T06:45+01:00', null],
])('sets the reminder of %s', (_, startHour, endHour, now, expectedTime) => {
  const plan = createTestPlan('run', {scenario: ({localHour}) => (localHour >= startHour && localHour < endHour ? {} : RAIN)});

  const {reminderAt} = createWindowSubscription(plan.days[1].windows[0], 'Europe/Lisbon', Date.parse(now));

  expect(reminderAt).toBe(expectedTime && Date.parse(expectedTime));
});
