import {act, screen} from '@testing-library/react-native';

import {FAKE_START_TIME, saveLocation} from 'dev/fakes/fakeServices';
import {createForecast} from 'dev/fakes/forecastFactory';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time/instant';
import {ServiceError} from 'services/ServiceError';
import {advanceClock, renderApp, restartApp, waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

let services;

beforeEach(async () => {
  services = createTestServices();
  await saveLocation(services);
});

it('requests nothing on a warm start with a fresh cache', async () => {
  await renderApp(services);
  const listProviders = jest.spyOn(services.forecastSource, 'listProviders');

  await restartApp(services);

  expect(listProviders).not.toHaveBeenCalled();
});

it('refreshes each provider once when the forecast becomes stale', async () => {
  await renderApp(services);
  const getForecast = jest.spyOn(services.forecastSource, 'getForecast');

  await advanceClock(services, 31 * MINUTE_MS);

  expect(getForecast).toHaveBeenCalledTimes(2);
});

it('shows a stale cache while the server has not answered', async () => {
  await renderApp(services);
  jest.spyOn(services.forecastSource, 'listProviders').mockReturnValue(new Promise(() => undefined));
  await advanceClock(services, HOUR_MS);

  await restartApp(services);

  expect(screen.getByText('Updated 06:20 · Refreshing…')).toBeVisible();
});

it('adds the date when the cache is not from today', async () => {
  await renderApp(services);
  await act(() => services.connectivity.setOnline(false));

  await advanceClock(services, 3 * DAY_MS);

  expect(screen.getByText("Updated Mon 1 Jun 06:20 · You're offline")).toBeVisible();
});

it('loads the forecast on reconnection', async () => {
  services.connectivity.setOnline(false);
  await renderApp(services);
  expect(screen.getByText('Forecast unavailable')).toBeVisible();

  await act(() => services.connectivity.setOnline(true));
  await waitUntilSettled();

  expect(screen.getAllByText('15°')[0]).toBeVisible();
});

it('replaces a corrupt cache row', async () => {
  await renderApp(services);
  await services.database.runStatement(`UPDATE forecastCache SET hourly = '[{"time":'`);

  await restartApp(services);

  expect(screen.getAllByText('15°')[0]).toBeVisible();
});

it('shows a forecast that could not be cached', async () => {
  await services.database.executeScript(
    "CREATE TRIGGER fullDisk BEFORE INSERT ON forecastCache BEGIN SELECT RAISE(ROLLBACK, 'disk is full'); END",
  );

  await renderApp(services);

  expect(screen.getAllByText('15°')[0]).toBeVisible();
});

it('names the provider that replaces a failing one', async () => {
  jest.spyOn(services.forecastSource, 'getForecast').mockRejectedValueOnce(new ServiceError('serverError', 'injected failure'));

  await renderApp(services);

  expect(screen.getByText('Showing ECMWF · NOAA GFS is unavailable')).toBeVisible();
});

it('shows the age of a model run that is over 24 hours old', async () => {
  const forecast = {...createForecast({now: FAKE_START_TIME}), modelRunAt: FAKE_START_TIME - 30 * HOUR_MS};
  jest.spyOn(services.forecastSource, 'getForecast').mockResolvedValue(forecast);

  await renderApp(services);

  expect(screen.getByText('Forecast is 30 hours old')).toBeVisible();
});

it('says that the forecast is being prepared on a new server', async () => {
  jest.spyOn(services.forecastSource, 'getForecast').mockRejectedValue(new ServiceError('forecastPending', 'injected failure'));

  await renderApp(services);

  expect(screen.getByText('The forecast is being prepared')).toBeVisible();
});
