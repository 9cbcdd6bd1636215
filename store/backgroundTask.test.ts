import {noop} from 'es-toolkit';

import {updateSettings} from 'database/settingsRepository';
import {runBackgroundTask} from 'store/backgroundTask';
import {createTestServices} from 'tests/support/testServices';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

const FAILING_PART = {name: 'failing', runPart: () => Promise.reject(new Error('Part failure'))};
const PENDING_PART = {name: 'pending', runPart: () => new Promise(noop)};

const createServices = async isAnalyticsEnabled => {
  const services = createTestServices();
  await updateSettings(services.database, {isAnalyticsEnabled});
  return services;
};

it('succeeds when every part does', async () => {
  expect(await runBackgroundTask(createTestServices(), [{name: 'working', runPart: async () => null}])).toBe(true);
});

it('runs a part although one before it fails and another never ends', async () => {
  const runPart = jest.fn().mockResolvedValue(null);

  void runBackgroundTask(createTestServices(), [FAILING_PART, PENDING_PART, {name: 'working', runPart}]);
  await jest.advanceTimersByTimeAsync(25_000);

  expect(runPart).toHaveBeenCalledTimes(1);
});

it('fails within 25 s when neither a part nor the analytics request ends', async () => {
  const services = await createServices(true);
  services.analytics.track = PENDING_PART.runPart;
  const handleResult = jest.fn();

  void runBackgroundTask(services, [PENDING_PART]).then(handleResult);
  await jest.advanceTimersByTimeAsync(25_000);

  expect(handleResult).toHaveBeenCalledWith(false);
});

it.each([
  [true, [{name: 'background_task_failed'}]],
  [false, []],
])('with isAnalyticsEnabled %s, tracks %j for a failed run', async (isAnalyticsEnabled, expectedEvents) => {
  const services = await createServices(isAnalyticsEnabled);

  await runBackgroundTask(services, [FAILING_PART, FAILING_PART]);

  expect(services.analytics.trackedEvents).toEqual(expectedEvents);
});
