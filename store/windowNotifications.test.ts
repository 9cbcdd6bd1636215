import {deleteLocation} from 'database/locationRepository';
import {updateSettings} from 'database/settingsRepository';
import {listWindowSubscriptions, saveWindowSubscription} from 'database/windowSubscriptionRepository';
import {FORECAST_SCENARIOS} from 'dev/fakes/fakeForecastSource';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {saveLocation} from 'dev/fakes/fakeServices';
import {DAY_MS, HOUR_MS} from 'domain/time/instant';
import {METRIC_UNITS} from 'domain/units';
import {runBackgroundTask} from 'store/backgroundTask';
import {syncWindowNotifications} from 'store/windowNotifications';
import {RAIN} from 'tests/support/activityPlans';
import {createTestServices} from 'tests/support/testServices';
import {createTestSubscription} from 'tests/support/windowSubscriptions';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

const {clearMorning} = FORECAST_SCENARIOS;

const receiveForecast = async (services, scenario) => {
  services.clock.advanceTime(HOUR_MS);
  services.forecastSource.setScenario(scenario);
  await runBackgroundTask(services);
};

const createSubscribedServices = async () => {
  const services = createTestServices();
  await saveWindowSubscription(services.database, createTestSubscription((await saveLocation(services)).id));
  await receiveForecast(services, clearMorning);
  return services;
};

const listTitlesAfterOneDay = ({clock, notifier}) => {
  clock.advanceTime(DAY_MS);
  return notifier.shownNotifications.map(({title}) => title);
};

it("notifies from the background task, in the user's units", async () => {
  const services = await createSubscribedServices();
  await updateSettings(services.database, {units: {...METRIC_UNITS, wind: 'mph'}});

  await receiveForecast(services, () => ({gust: 80}));

  expect(services.notifier.shownNotifications).toMatchObject([
    {
      title: 'Run window is off: too gusty',
      body: 'Lisbon, Tue 2 Jun 07:00–10:00. Expect gusts of 50 mph. Your limit is 37 mph. No other window this week.',
    },
  ]);
});

it('puts a small change in the reminder instead of notifying', async () => {
  const services = await createSubscribedServices();

  await receiveForecast(services, hour => (hour.localHour === 7 ? RAIN : clearMorning(hour)));
  services.clock.advanceTime(DAY_MS);

  expect(services.notifier.shownNotifications).toMatchObject([
    {title: 'Run window at 08:00', body: 'Lisbon, 08:00–10:00 · score 100. Dry, light wind, 15°.'},
  ]);
});

it('notifies once when forecasts alternate', async () => {
  const services = await createSubscribedServices();

  for (const scenario of [() => RAIN, clearMorning, () => ({gust: 80})]) {
    await receiveForecast(services, scenario);
  }

  expect(listTitlesAfterOneDay(services)).toEqual(['Run window is off: rain too likely']);
});

it('restores the reminder when the window returns', async () => {
  const services = await createSubscribedServices();

  await receiveForecast(services, () => RAIN);
  await receiveForecast(services, clearMorning);

  expect(listTitlesAfterOneDay(services)).toEqual(['Run window is off: rain too likely', 'Run window at 07:00']);
});

it('does not restore the reminder when data goes missing after an invalidation', async () => {
  const services = await createSubscribedServices();

  await receiveForecast(services, () => RAIN);
  await receiveForecast(services, () => ({rainProb: null}));

  expect(listTitlesAfterOneDay(services)).toEqual(['Run window is off: rain too likely']);
});

it('does not notify when the preferred provider fails and the other one disagrees', async () => {
  const services = await createSubscribedServices();
  const {getForecast} = services.forecastSource;
  services.forecastSource.getForecast = request =>
    request.provider === 'gfs' ? Promise.reject(new Error('Timeout')) : getForecast(request);

  await receiveForecast(services, () => RAIN);

  expect(services.notifier.shownNotifications).toEqual([]);
});

it('delivers an invalidation once the permission is granted', async () => {
  const services = await createSubscribedServices();
  services.notifier.setPermission('denied');
  await receiveForecast(services, () => RAIN);

  services.notifier.setPermission('granted');
  await syncWindowNotifications(services);

  expect(services.notifier.shownNotifications).toHaveLength(1);
});

it('cancels the reminder of a deleted location', async () => {
  const services = await createSubscribedServices();
  const [{locationId}] = await listWindowSubscriptions(services.database);
  await saveLocation(services, TOWNS.porto);

  await deleteLocation(services.database, locationId);
  await syncWindowNotifications(services);

  expect(listTitlesAfterOneDay(services)).toEqual([]);
});

it('deletes a subscription that ended before the newest model run', async () => {
  const services = await createSubscribedServices();

  services.clock.advanceTime(2 * DAY_MS);
  await receiveForecast(services, clearMorning);

  expect(await listWindowSubscriptions(services.database)).toEqual([]);
});
