import {listActivities, saveActivity} from 'database/activityRepository';
import {DEFAULT_RULES} from 'domain/activities/defaultRules';
import {createTestServices} from 'tests/support/testServices';

const ACTIVITY = {
  id: 'drone',
  isEnabled: false,
  rules: [{...DEFAULT_RULES.drone[0], limitMax: 45}],
  availability: {weekdays: [{startHour: 17, endHour: 22}], weekends: []},
  minWindowHours: 2,
};

it('returns the last saved version of an activity', async () => {
  const {database} = createTestServices();

  await saveActivity(database, {...ACTIVITY, availability: null});
  await saveActivity(database, ACTIVITY);

  expect(await listActivities(database)).toEqual([ACTIVITY]);
});

it('keeps the saved version when a contradictory one is refused', async () => {
  const {database} = createTestServices();
  await saveActivity(database, ACTIVITY);

  await expect(saveActivity(database, {...ACTIVITY, minWindowHours: 6})).rejects.toThrow('You are never free for this long');

  expect(await listActivities(database)).toEqual([ACTIVITY]);
});
