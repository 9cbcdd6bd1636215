import {screen} from '@testing-library/react-native';

import {pressButton, pressByRole} from 'tests/support/renderApp';
import {fillCloudStation, fillField, openNewCloudStation, openStationForm} from 'tests/support/stationActions';
import {createTestServices} from 'tests/support/testServices';

const openFilledForm = async () => {
  const services = createTestServices();
  await openStationForm(services);
  await fillCloudStation();
  return services;
};

it.each([
  [undefined, /^Connected\. Your station reads 18\.0°/],
  ['unreachable', /^Unreachable · Check your internet connection/],
  ['unauthorised', /^Unauthorised · Check that the two keys/],
  ['no data', /^No data · .* Check that your station is online/],
])('explains the result of a test whose failure is %s', async (failure, expectedText) => {
  const services = await openFilledForm();
  services.stationClient.setScenario({failure});

  await pressButton('Test');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
});

it('withdraws the test result when a tested value changes', async () => {
  await openFilledForm();
  await pressButton('Test');

  await fillField('API key', 'ANOTHER');

  expect(screen.queryByText(/^Connected/)).toBeNull();
});

it('keeps the form and shows a message when the keys cannot be stored', async () => {
  const services = await openFilledForm();
  jest.spyOn(services.secureStorage, 'setSecret').mockRejectedValue(new Error('injected failure'));

  await pressButton('Save');

  expect(screen.getByText(/Couldn't save the station/)).toBeOnTheScreen();
  expect(screen.getByLabelText('API key')).toHaveDisplayValue('SECRET-API');
});

it('asks before it discards typed text', async () => {
  await openFilledForm();

  await pressButton('Cancel');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

it('unlinks a station without asking for its keys again', async () => {
  await openNewCloudStation(createTestServices());

  await pressButton('Edit station');
  await pressByRole('radio', 'Not linked');
  await pressButton('Save');

  expect(screen.getByText('Ecowitt cloud · not linked')).toBeVisible();
  expect(screen.getByText('Live')).toBeVisible();
});
