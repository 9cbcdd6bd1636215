import {listActivities, saveActivity} from 'database/activityRepository';
import {CUSTOMIZED_ACTIVITY} from 'tests/support/activityPlans';
import {createTestServices} from 'tests/support/testServices';

it('returns the last saved version of an activity', async () => {
  const {database} = createTestServices();

  await saveActivity(database, {...CUSTOMIZED_ACTIVITY, availability: null});
  await saveActivity(database, CUSTOMIZED_ACTIVITY);

  expect(await listActivities(database)).toEqual([CUSTOMIZED_ACTIVITY]);
});

it('keeps the saved version when a contradictory one is refused', async () => {
  const {database} = createTestServices();
  await saveActivity(database, CUSTOMIZED_ACTIVITY);

  await expect(saveActivity(database, {...CUSTOMIZED_ACTIVITY, minWindowHours: 6})).rejects.toThrow('You are never free for this long');

  expect(await listActivities(database)).toEqual([CUSTOMIZED_ACTIVITY]);
});
