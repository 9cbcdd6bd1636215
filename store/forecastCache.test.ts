import {updateSettings} from 'database/settingsRepository';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {FAKE_START_TIME, saveLocation} from 'dev/fakes/fakeServices';
import {MINUTE_MS} from 'domain/time/instant';
import {createStore} from 'store/createStore';
import {readEnabledForecasts, refreshStaleForecasts} from 'store/forecastCache';
import {createTestServices} from 'tests/support/testServices';

jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});

const runRefresh = services => refreshStaleForecasts(services, createStore(services).dispatch);

const listProviderIds = async (services, {id}) => (await readEnabledForecasts(services.database, id)).map(({provider}) => provider);

describe('refreshStaleForecasts', () => {
  it.each([
    [30, 0],
    [31, 31],
  ])('after %i minutes, leaves a forecast that was fetched at minute %i', async (ageMinutes, expectedMinutes) => {
    const services = createTestServices();
    const {id} = await saveLocation(services);
    await runRefresh(services);
    services.clock.advanceTime(ageMinutes * MINUTE_MS);

    await runRefresh(services);

    const [forecast] = await readEnabledForecasts(services.database, id);
    expect(forecast?.fetchedAt).toBe(FAKE_START_TIME + expectedMinutes * MINUTE_MS);
  });

  it('caches the other locations before it rejects for one that failed', async () => {
    const services = createTestServices();
    await saveLocation(services, TOWNS.lisbon);
    const porto = await saveLocation(services, TOWNS.porto);
    const {getForecast} = services.forecastSource;
    services.forecastSource.getForecast = request =>
      request.lat === porto.lat ? getForecast(request) : Promise.reject(new Error('Request failure'));

    await expect(runRefresh(services)).rejects.toThrow('Cannot refresh the forecasts of 1 of 2 locations');

    expect(await listProviderIds(services, porto)).toEqual(['gfs', 'ifs']);
  });

  it('skips the current location after its permission was revoked', async () => {
    const services = createTestServices();
    const location = await saveLocation(services, {...TOWNS.lisbon, isCurrent: true});
    services.positionSource.getPermission = async () => 'denied';

    await runRefresh(services);

    expect(await listProviderIds(services, location)).toEqual([]);
  });
});

describe('readEnabledForecasts', () => {
  it.each([
    [{preferredProviderId: 'ifs'}, ['ifs', 'gfs']],
    [{disabledProviderIds: ['gfs']}, ['ifs']],
  ])('with the settings %j, returns the forecasts of %j', async (settings, expectedProviderIds) => {
    const services = createTestServices();
    const location = await saveLocation(services);
    await runRefresh(services);

    await updateSettings(services.database, settings);

    expect(await listProviderIds(services, location)).toEqual(expectedProviderIds);
  });
});
