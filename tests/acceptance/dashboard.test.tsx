import {screen} from '@testing-library/react-native';

import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {HOUR_MS} from 'domain/time/instant';
import {listReorderableItems, moveItem, renderAppWithTowns} from 'tests/support/dashboardActions';
import {connectToDatabaseFile} from 'tests/support/databaseFile';
import {pressButton, pressByRole, renderApp, restartApp} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const queryScene = () => screen.queryByTestId(/^scene-/, {includeHiddenElements: true});

let services;

beforeEach(async () => {
  services = await renderAppWithTowns([TOWNS.lisbon], connectToDatabaseFile(createTestServices()));
});

it('check 5: removing Hourly and moving Astronomy to the top survives a restart', async () => {
  await pressButton('Edit');
  await pressButton('Remove Hourly');
  for (let index = listReorderableItems().indexOf('Astronomy'); index > 0; index--) {
    await moveItem('Astronomy', 'moveUp');
  }
  await pressButton('Save');

  await restartApp(connectToDatabaseFile(services));

  const cardTexts = screen.getAllByText(/^(Astronomy|Feels like|Dry for the next 24 hours|Hourly|Daily)$/);
  expect(cardTexts.map(text => text.props.children)).toEqual(['Astronomy', 'Feels like', 'Dry for the next 24 hours', 'Daily']);
});

it('check 6: a picked photo shows behind the cards until photo access is revoked', async () => {
  await pressButton('Edit');
  await pressByRole('radio', 'My photo');
  await pressButton('Save');
  await restartApp(connectToDatabaseFile(services));
  const [fileName] = services.photoStorage.files.keys();
  expect(screen.getByTestId('background-photo')).toHaveProp('source', [{uri: `file:///photos/${fileName}`}]);
  expect(queryScene()).toBeNull();

  services.photoLibrary.setPermission('denied');
  await restartApp(connectToDatabaseFile(services));

  expect(screen.queryByTestId('background-photo')).toBeNull();
  expect(queryScene()).toBeOnTheScreen();
});

it('check 10: in airplane mode, the dashboard shows the cached forecast under an Updated banner', async () => {
  await screen.unmount();
  services.connectivity.setOnline(false);
  services.clock.advanceTime(2 * HOUR_MS);

  await renderApp(connectToDatabaseFile(services));

  expect(screen.getByText("Updated 06:20 · You're offline")).toBeVisible();
  expect(screen.getByText('Sunny · High 15° · Low 15°')).toBeVisible();
});
