import {noop} from 'es-toolkit';

import {deleteLocation} from 'database/locationRepository';
import {updateSettings} from 'database/settingsRepository';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {saveLocation} from 'dev/fakes/fakeServices';
import {DAY_MS, HOUR_MS} from 'domain/time/instant';
import {runBackgroundTask} from 'store/backgroundTask';
import {readEnabledForecasts} from 'store/forecastCache';
import {createTestServices} from 'tests/support/testServices';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

const createServicesWithForecast = async () => {
  const services = createTestServices();
  await saveLocation(services);
  await runBackgroundTask(services);
  return services;
};

describe('the background task', () => {
  it('writes the refreshed forecast to the widgets', async () => {
    const services = await createServicesWithForecast();
    services.forecastSource.setScenario(() => ({temp: 21}));
    services.clock.advanceTime(HOUR_MS);

    expect(await runBackgroundTask(services)).toBe(true);
    expect(services.widgetWriter.getCurrentContent()?.temperature).toBe('21°');
  });

  it("writes the preferred provider's forecast", async () => {
    const services = createTestServices();
    await saveLocation(services);
    await updateSettings(services.database, {preferredProviderId: 'ifs'});
    services.forecastSource.setScenario(({provider}) => ({temp: provider === 'ifs' ? 18 : 12}));

    await runBackgroundTask(services);

    expect(services.widgetWriter.getCurrentContent()?.temperature).toBe('18°');
  });

  it('extends the timeline from the cache and ends within 25 s when the server does not answer', async () => {
    const services = await createServicesWithForecast();
    services.forecastSource.getForecast = () => new Promise(noop);
    services.clock.advanceTime(5 * DAY_MS);
    const handleResult = jest.fn();

    void runBackgroundTask(services).then(handleResult);
    await jest.advanceTimersByTimeAsync(25_000);

    expect(handleResult).toHaveBeenCalledWith(false);
    expect(services.widgetWriter.getCurrentContent()?.temperature).toBe('15°');
  });

  it('caches the forecast although the widget writer fails', async () => {
    const services = createTestServices();
    const {id} = await saveLocation(services);
    services.widgetWriter.writeTimeline = () => {
      throw new Error('Write failure');
    };

    expect(await runBackgroundTask(services)).toBe(false);
    expect(await readEnabledForecasts(services.database, id)).toHaveLength(2);
  });

  it('falls back to the first location when the chosen one was deleted', async () => {
    const services = await createServicesWithForecast();
    const porto = await saveLocation(services, TOWNS.porto);
    await updateSettings(services.database, {widgetLocationId: porto.id});
    await deleteLocation(services.database, porto.id);

    await runBackgroundTask(services);

    expect(services.widgetWriter.getCurrentContent()?.locationName).toBe('Lisbon');
  });

  it('removes the current location from the widgets after its permission was revoked', async () => {
    const services = createTestServices();
    await saveLocation(services, {...TOWNS.lisbon, isCurrent: true});
    await runBackgroundTask(services);
    services.positionSource.getPermission = async () => 'denied';

    await runBackgroundTask(services);

    expect(services.widgetWriter.getCurrentContent()?.headline).toBe('No location');
  });
});
