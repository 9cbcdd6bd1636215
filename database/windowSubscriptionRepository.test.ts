import {deleteLocation, listLocations} from 'database/locationRepository';
import {deleteEndedWindowSubscriptions, listWindowSubscriptions, saveWindowSubscription} from 'database/windowSubscriptionRepository';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {saveLocation} from 'dev/fakes/fakeServices';
import {createTestServices} from 'tests/support/testServices';

const createDatabaseWithSubscriptions = async (...overrides) => {
  const services = createTestServices();
  await saveLocation(services, TOWNS.lisbon);
  await saveLocation(services, TOWNS.porto);
  const [{id: locationId}] = await listLocations(services.database);
  for (const override of overrides) {
    const subscription = {id: services.createUuid(), locationId, activityId: 'run', start: 10, end: 20, reminderAt: 5, ...override};
    await saveWindowSubscription(services.database, subscription);
  }
  return {database: services.database, locationId};
};

it('replaces an overlapping subscription of the same activity', async () => {
  const {database} = await createDatabaseWithSubscriptions({}, {start: 15, end: 25, reminderAt: null});

  expect(await listWindowSubscriptions(database)).toMatchObject([{start: 15, end: 25, reminderAt: null}]);
});

it('keeps adjacent subscriptions and those of other activities', async () => {
  const {database} = await createDatabaseWithSubscriptions({}, {start: 20, end: 30}, {activityId: 'hike'});

  expect(await listWindowSubscriptions(database)).toHaveLength(3);
});

it('refuses a subscription that ends before it starts', async () => {
  await expect(createDatabaseWithSubscriptions({end: 9})).rejects.toThrow('A window must end');
});

it('deletes only the subscriptions that have ended', async () => {
  const {database} = await createDatabaseWithSubscriptions({}, {start: 20, end: 30});

  await deleteEndedWindowSubscriptions(database, 20);

  expect(await listWindowSubscriptions(database)).toMatchObject([{start: 20}]);
});

it('deletes the subscriptions of a deleted location', async () => {
  const {database, locationId} = await createDatabaseWithSubscriptions({});

  await deleteLocation(database, locationId);

  expect(await listWindowSubscriptions(database)).toEqual([]);
});
