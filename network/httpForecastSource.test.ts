import {createForecastHour} from 'dev/fakes/forecastFactory';
import {createHttpForecastSource} from 'network/httpForecastSource';
import {createServerClient} from 'network/serverClient';
import {sendJson, startLoopbackServer} from 'tests/support/loopbackServer';

const RESPONSE_BODY = {
  provider: 'gfs',
  fetchedAt: '2025-06-01T06:30:00Z',
  modelRunAt: '2025-06-01T00:00:00Z',
  timezone: 'Europe/Lisbon',
  hasThunderstormData: true,
  hourly: [{...createForecastHour(), time: '2025-06-01T07:00:00Z', pollen: 3}],
  daily: [],
};

const requestForecast = async () => {
  const {url, requestPaths} = await startLoopbackServer((_, response) => sendJson(response, 200, RESPONSE_BODY));
  const forecast = await createHttpForecastSource(createServerClient(url)).getForecast({
    lat: 38.71667,
    lon: -9.13333,
    provider: 'gfs',
    elevation: null,
  });
  return {forecast, requestPaths};
};

it('sends coordinates rounded to 0.01°', async () => {
  const {requestPaths} = await requestForecast();

  expect(requestPaths).toEqual(['/forecast?lat=38.72&lon=-9.13&provider=gfs']);
});

it('converts times to Unix milliseconds', async () => {
  const {forecast} = await requestForecast();

  expect(forecast.hourly[0].time).toBe(1_748_761_200_000);
});

it('ignores a field of a newer server', async () => {
  const {forecast} = await requestForecast();

  expect(forecast.hourly[0]).not.toHaveProperty('pollen');
});
