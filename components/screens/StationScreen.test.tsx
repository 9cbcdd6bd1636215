import {act, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {AppState} from 'react-native';

import {saveAlertSubscription} from 'database/alertSubscriptionRepository';
import {insertDayAheadForecasts} from 'database/dayAheadForecastRepository';
import {listLocations} from 'database/locationRepository';
import {FAKE_START_TIME} from 'dev/fakes/fakeServices';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time/instant';
import {createBackup} from 'store/backup/createBackup';
import {restoreBackup} from 'store/backup/restoreBackup';
import {openMoreRow} from 'tests/support/moreTab';
import {advanceClock, pressButton, renderApp, restartApp, waitUntilSettled} from 'tests/support/renderApp';
import {openNewCloudStation} from 'tests/support/stationActions';
import {createTestServices} from 'tests/support/testServices';

const POLL_INTERVAL_MS = 5 * MINUTE_MS;

const openStation = async (scenario = {}) => {
  const services = createTestServices();
  services.stationClient.setScenario(scenario);
  await openNewCloudStation(services);
  return services;
};

it('keeps the last reading and shows its age while the station is failing', async () => {
  const services = await openStation();
  services.stationClient.setScenario({failure: 'unreachable'});

  for (let pollIndex = 0; pollIndex < 3; pollIndex++) {
    await advanceClock(services, POLL_INTERVAL_MS);
  }

  expect(screen.getByText('Failing')).toBeVisible();
  expect(screen.getByText('Read 15 minutes ago')).toBeVisible();
  expect(screen.getByLabelText('Temperature 18.0°')).toBeVisible();
});

it('shows the count, distance and time of lightning', async () => {
  await openStation({lightning: {count: 12, km: 31, lastStrike: FAKE_START_TIME - 12 * MINUTE_MS}});

  for (const label of ['Strikes today 12', 'Distance 31 km', 'Last strike 06:08']) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
});

it('dates an old strike and does not call it nearby', async () => {
  await openStation({lightning: {count: 0, km: 8, lastStrike: FAKE_START_TIME - 20 * DAY_MS}});

  expect(screen.getByLabelText('Last strike 12 May')).toBeVisible();
  expect(screen.queryByText('Lightning nearby')).toBeNull();
});

it('says that a new station has too little data to rate a provider', async () => {
  await openStation();

  expect(screen.getByText('ECMWF: too little data')).toBeVisible();
});

it('rates a provider once 24 hours have been compared', async () => {
  const services = await openStation();
  const [location] = await listLocations(services.database);
  const times = range(24).map(index => Date.parse('2026-06-01T05:00:00Z') - index * HOUR_MS);
  await insertDayAheadForecasts(
    services.database,
    times.map(time => ({locationId: location.id, provider: 'ifs', time, temp: 22})),
  );
  await restartApp(services);

  await openMoreRow(/Compare forecasts/);

  expect(screen.getByText('ECMWF: off by 4.0°, usually too warm')).toBeVisible();
  expect(screen.getByText('4.0° too warm on average · 24 hours compared')).toBeVisible();
});

it('deletes the station after a confirmation', async () => {
  await openStation();

  await pressButton('Delete station');
  await pressButton('Delete');

  expect(screen.getByText('No stations yet')).toBeVisible();
});

it('asks for the keys of a station that was restored without them', async () => {
  const backup = await createBackup(await openStation(), {includesStationKeys: false});
  await screen.unmount();
  const services = createTestServices();
  await restoreBackup(services, backup);

  await renderApp(services);
  await openMoreRow(/Stations/);
  await pressButton(/Needs keys/);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Missing keys .* Enter them/);
});

it('adds the observations to the detail chart of the linked location', async () => {
  await restartApp(await openStation());

  await pressButton(/^Feels like/);

  expect(screen.getByLabelText(/^Temperature chart/)).toHaveAccessibilityValue({text: /Observed 18°/});
});

it('opens from the notification of a strike', async () => {
  const services = await openStation();
  const [location] = await listLocations(services.database);
  await saveAlertSubscription(services.database, {locationId: location.id, official: false, lightningKm: 15});
  await restartApp(services);
  services.stationClient.setScenario({lightning: {count: 1, km: 8, lastStrike: FAKE_START_TIME + MINUTE_MS}});
  await advanceClock(services, POLL_INTERVAL_MS);

  await act(() => services.notifier.tapNotification(services.notifier.shownNotifications[0].id));
  await waitUntilSettled();

  expect(screen.getByText('Alert within 15 km')).toBeVisible();
});

it('opens from the dashboard card', async () => {
  await restartApp(await openStation());
  for (const name of ['Edit', /Add a card/, /Weather station/, 'Save']) {
    await pressButton(name);
  }

  await pressButton(/Temperature 18\.0°/);

  expect(screen.getByText('3.0° warmer than forecast')).toBeVisible();
});

it('is not polled by the timer while the app is in the background', async () => {
  const services = await openStation();
  const read = jest.spyOn(services.stationClient, 'read');
  const {currentState} = AppState;

  AppState.currentState = 'background';
  await advanceClock(services, POLL_INTERVAL_MS);
  AppState.currentState = currentState;

  expect(read).not.toHaveBeenCalled();
});
