import {screen} from '@testing-library/react-native';

import {ServiceError} from 'services/ServiceError';
import {pressButton, renderApp, user, waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const searchForText = async (services, text) => {
  await renderApp(services);
  await pressButton('Search for a place');
  await user.paste(screen.getByLabelText('Search for a place'), text);
  await waitUntilSettled();
};

it('opens the dashboard of the pressed result', async () => {
  await searchForText(createTestServices(), ' lis ');

  await pressButton(/Lisbon, Portugal/);

  expect(screen.getByRole('heading', {name: 'Lisbon'})).toBeVisible();
});

it('says when nothing matches', async () => {
  await searchForText(createTestServices(), 'Atlantis');

  expect(screen.getByText('No places found')).toBeVisible();
});

it('shows the results after a failed search is retried', async () => {
  const services = createTestServices();
  jest.spyOn(services.geocoder, 'search').mockRejectedValueOnce(new ServiceError('timeout', 'injected failure'));
  await searchForText(services, 'Lisbon');
  expect(screen.getByText('Search unavailable')).toBeVisible();

  await pressButton('Retry');

  expect(screen.getByText('Lisbon, Portugal')).toBeVisible();
});

it('reports a location that could not be saved', async () => {
  const services = createTestServices();
  await searchForText(services, 'Lisbon');
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

  await pressButton(/Lisbon, Portugal/);

  expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
});
