import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {saveLocation} from 'dev/fakes/fakeServices';
import {reportAppOpened, reportScreenViewed} from 'store/appEvents';
import {createStore} from 'store/createStore';
import {currentLocationApi} from 'store/currentLocationApi';
import {forecastsApi, getForecastKey} from 'store/forecastsApi';
import {locationsApi} from 'store/locationsApi';
import {mapApi} from 'store/mapApi';
import {settingsApi} from 'store/settingsApi';
import {createTestServices} from 'tests/support/testServices';

jest.useFakeTimers();

const setAnalyticsEnabled = isAnalyticsEnabled => settingsApi.endpoints.updateSettings.initiate({isAnalyticsEnabled});

const listTrackedEvents = async (actions, services = createTestServices()) => {
  const store = createStore(services);
  for (const action of actions) {
    store.dispatch(action);
    await jest.advanceTimersByTimeAsync(10);
  }
  return services.analytics.trackedEvents;
};

describe.each([
  ['a search result', locationsApi.endpoints.addLocation.initiate({...TOWNS.lisbon, isCurrent: false})],
  ['the current location', currentLocationApi.endpoints.addCurrentLocation.initiate()],
  ['a map point', mapApi.endpoints.savePoint.initiate({name: 'Summit', position: {lat: 38.79, lon: -9.39}})],
])('adding %s', (_, action) => {
  it('is tracked without its name or coordinates', async () => {
    expect(await listTrackedEvents([action])).toEqual([{name: 'location_added'}]);
  });

  it('is not tracked again when it is already saved', async () => {
    expect(await listTrackedEvents([action, action])).toHaveLength(1);
  });
});

it('tracks only the listed screens', async () => {
  expect(await listTrackedEvents(['settings', 'map'].map(name => reportScreenViewed(name)))).toEqual([{name: 'map_viewed'}]);
});

it('does not send the events from while analytics were off after they are turned on', async () => {
  expect(await listTrackedEvents([setAnalyticsEnabled(false), reportAppOpened(), setAnalyticsEnabled(true)])).toEqual([]);
});

it('tracks nothing when the setting cannot be read', async () => {
  const services = createTestServices();
  jest.spyOn(services.database, 'queryRows').mockRejectedValue(new Error('injected failure'));

  expect(await listTrackedEvents([reportAppOpened()], services)).toEqual([]);
});

it('tracks one failure for concurrent forecast refreshes', async () => {
  const services = createTestServices();
  const refresh = forecastsApi.endpoints.refreshForecasts.initiate(getForecastKey(await saveLocation(services)));
  services.connectivity.setOnline(false);

  expect(await listTrackedEvents([dispatch => [dispatch(refresh), dispatch(refresh)]], services)).toEqual([
    {name: 'forecast_request_failed'},
  ]);
});
