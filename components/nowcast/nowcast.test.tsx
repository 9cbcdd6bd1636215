import {act, screen} from '@testing-library/react-native';

import {createNowcast} from 'dev/fakes/fakeNowcastSource';
import {FAKE_START_TIME, saveLocation} from 'dev/fakes/fakeServices';
import {MINUTE_MS} from 'domain/time/instant';
import {advanceClock, renderApp} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const SHOWER = createNowcast(FAKE_START_TIME, leadMinutes => (leadMinutes >= 65 && leadMinutes < 95 ? 3 : 0));

let services;

beforeEach(async () => {
  services = createTestServices();
  await saveLocation(services);
});

it('shows the next rain and its intensity from radar', async () => {
  services.nowcastSource.setNowcast(SHOWER);

  await renderApp(services);

  expect(screen.getByText('Rain from 07:25 for about 30 min')).toBeOnTheScreen();
  expect(screen.getByRole('img', {name: 'Next two hours. Radar: up to 3.0 mm/h'})).toBeOnTheScreen();
});

it('shows both from the hourly forecast without radar coverage', async () => {
  services.forecastSource.setScenario(({localHour}) => (localHour === 7 ? {precipitation: 2, weatherCode: 63} : {}));

  await renderApp(services);

  expect(screen.getByText('Dry until 07:00, then rain')).toBeOnTheScreen();
  expect(screen.getByRole('img', {name: 'Next two hours. Forecast: up to 2.0 mm/h'})).toBeOnTheScreen();
});

it('gets a new nowcast after 5 minutes', async () => {
  await renderApp(services);
  services.nowcastSource.setNowcast(SHOWER);

  await advanceClock(services, 5 * MINUTE_MS);

  expect(screen.getByText('Rain from 07:25 for about 30 min')).toBeOnTheScreen();
});

it('drops a nowcast that has become outdated offline', async () => {
  services.nowcastSource.setNowcast(SHOWER);
  await renderApp(services);
  await act(() => services.connectivity.setOnline(false));

  await advanceClock(services, 40 * MINUTE_MS);

  expect(screen.getByText('Dry for the next 24 hours')).toBeOnTheScreen();
});
