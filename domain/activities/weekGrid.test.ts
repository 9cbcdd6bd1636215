import {createWeekGrid} from 'domain/activities/weekGrid';
import {createTimeFormatter} from 'domain/time/timeFormatter';
import {createTestPlan} from 'tests/support/activityPlans';

const {formatHour} = createTimeFormatter('Europe/Lisbon', true);

/** The first four columns of the first two rows. */
const formatGridCorner = (activityId, now) =>
  createWeekGrid(createTestPlan(activityId, {now}))
    .rows.slice(0, 2)
    .map(({hours}) =>
      hours
        .slice(0, 4)
        .map(hour => (hour ? formatHour(hour.start) : '--'))
        .join(' '),
    );

it('leaves the skipped hour of a 23-hour day empty', () => {
  expect(formatGridCorner('run', '2026-03-29T12:00Z')).toEqual(['00 -- 02 03', '00 01 02 03']);
});

it('adds a column for the repeated hour of a 25-hour day', () => {
  expect(formatGridCorner('run', '2026-10-25T12:00Z')).toEqual(['00 01 01 02', '00 01 -- 02']);
});

it('starts the stargazing axis at noon', () => {
  expect(formatGridCorner('stars', '2026-06-01T12:00Z')).toEqual(['12 13 14 15', '12 13 14 15']);
});
