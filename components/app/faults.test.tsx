import {act, screen} from '@testing-library/react-native';

import {createFakeClock} from 'dev/fakes/fakeClock';
import {createFakeForecastSource} from 'dev/fakes/fakeForecastSource';
import {createHazard} from 'dev/fakes/fakeHazardSource';
import {FAKE_START_TIME, saveLocation} from 'dev/fakes/fakeServices';
import {DAY_MS} from 'domain/time/instant';
import {createFullDiskServices} from 'tests/support/fullDisk';
import {advanceClock, renderApp, waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const CURRENT_HOUR_LABEL = /^Now: /;

it('shows a fresh forecast on a full disk', async () => {
  const {services, failWrites} = createFullDiskServices();
  await saveLocation(services);
  failWrites();

  await renderApp(services);

  expect(screen.getByLabelText(CURRENT_HOUR_LABEL)).toBeOnTheScreen();
});

it.each([1000, -1000])('shows neither a current hour nor "No alerts" after the clock jumps by %i days', async dayCount => {
  const services = createTestServices();
  services.forecastSource = createFakeForecastSource(createFakeClock(FAKE_START_TIME), services.connectivity);
  services.hazardSource.updateFeeds({hazards: [createHazard()]});
  await saveLocation(services);
  await renderApp(services);

  await advanceClock(services, dayCount * DAY_MS);

  expect(screen.queryByLabelText(CURRENT_HOUR_LABEL)).toBeNull();
  expect(screen.queryByText('No alerts')).toBeNull();
});

it('shows the temperature of an hour with an unknown weather code', async () => {
  const services = createTestServices();
  services.forecastSource.setScenario(() => ({weatherCode: 1234, temp: 21}));
  await saveLocation(services);

  await renderApp(services);

  expect(screen.getByLabelText(/^Now: 21°/)).toBeOnTheScreen();
});

it('opens the update that the server returns for the id of a notified alert', async () => {
  const services = createTestServices();
  const target = {type: 'hazard', locationId: (await saveLocation(services)).id, hazardId: 'alert-1'};
  services.hazardSource.updateFeeds({hazards: [createHazard()]});
  services.hazardSource.getHazard = async () => createHazard({id: 'alert-2', instruction: 'Stay indoors.'});
  await services.notifier.showNotification({id: 'first', channel: 'alerts', title: '', body: '', target});
  await renderApp(services);

  await act(() => services.notifier.tapNotification('first'));
  await waitUntilSettled();

  expect(screen.getByText('Stay indoors.')).toBeOnTheScreen();
});
