import {randomUUID} from 'node:crypto';

/** A run from 07:00 to 10:00 Lisbon time on the day after `FAKE_START_TIME`. */
export const createTestSubscription = locationId => ({
  id: randomUUID(),
  locationId,
  activityId: 'run',
  start: Date.parse('2026-06-02T07:00+01:00'),
  end: Date.parse('2026-06-02T10:00+01:00'),
  reminderAt: Date.parse('2026-06-02T06:30+01:00'),
});
