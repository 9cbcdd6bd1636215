import {screen} from '@testing-library/react-native';

import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {listReorderableItems, renderAppWithTowns} from 'tests/support/dashboardActions';
import {pressButton, pressByRole, user, waitUntilSettled} from 'tests/support/renderApp';

const addTown = async name => {
  await user.paste(screen.getByPlaceholderText('Town or coordinates'), name);
  await waitUntilSettled();
  await pressButton(new RegExp(`${name}, Portugal`));
};

it('check 1: with location denied, searching for Lisbon opens its default dashboard', async () => {
  const services = await renderAppWithTowns([]);
  services.positionSource.setPermission('denied');

  await pressButton('Use my location');
  await addTown('Lisbon');

  expect(screen.getByRole('heading', {name: 'Lisbon'})).toBeVisible();
  expect(screen.getByText('Sunny · High 15° · Low 15°')).toBeVisible();
  expect(screen.getByText('Dry for the next 24 hours')).toBeVisible();
  expect(screen.getByRole('heading', {name: 'Best times'})).toBeVisible();
  expect(screen.getByRole('heading', {name: 'Hourly'})).toBeVisible();
  expect(screen.getByRole('heading', {name: 'Daily'})).toBeVisible();
});

it('check 2: Delete appears with a second location, and confirming removes the location', async () => {
  await renderAppWithTowns([TOWNS.lisbon]);
  await pressButton(/change location/);
  await pressButton('Options for Lisbon');
  expect(screen.getByRole('menuitem', {name: 'Rename'})).toBeOnTheScreen();
  expect(screen.queryByRole('menuitem', {name: 'Delete'})).toBeNull();
  await user.press(screen.getByLabelText('Close menu', {includeHiddenElements: true}));

  await pressButton('Add a place');
  await addTown('Porto');
  await pressButton(/change location/);
  await pressButton('Options for Lisbon');
  await pressByRole('menuitem', 'Delete');
  await pressButton('Delete');

  expect(listReorderableItems()).toEqual(['Porto']);
});
