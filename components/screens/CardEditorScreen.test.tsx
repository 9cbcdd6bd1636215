import {fireEvent, screen} from '@testing-library/react-native';

import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {HOUR_MS} from 'domain/time/instant';
import {ServiceError} from 'services/ServiceError';
import {listReorderableItems, renderAppWithTowns, resumeApp} from 'tests/support/dashboardActions';
import {advanceClock, pressButton, pressByRole} from 'tests/support/renderApp';
import {DARK_COLORS, LIGHT_COLORS} from 'theme/colors';

let services;

beforeEach(async () => {
  services = await renderAppWithTowns([TOWNS.porto, TOWNS.lisbon]);
  await pressButton('Edit');
});

const selectPorto = async () => {
  await pressButton(/change location/);
  await pressButton(/^Porto.*Sunny/);
};

it('adds a chart of the chosen variable', async () => {
  await pressButton(/Add a card/);
  await pressButton(/Chart/);
  await pressButton('Variable for Chart: Temperature');
  await pressByRole('radio', 'Wind');
  await pressButton('Save');

  expect(screen.getByRole('heading', {name: 'Wind'})).toBeVisible();
});

it("shows the chosen provider's values on a card", async () => {
  await pressButton('Cancel');
  services.forecastSource.setScenario(({provider}) => ({temp: provider === 'ifs' ? 19 : 15}));
  await advanceClock(services, HOUR_MS);
  await selectPorto();
  await pressButton('Edit');

  await pressButton('Provider for Hourly: Preferred provider');
  await pressByRole('radio', 'ECMWF');
  await pressButton('Save');

  expect(screen.getByRole('heading', {name: 'Hourly · ECMWF'})).toBeVisible();
  expect(screen.getByLabelText('Now: Sunny, 19°, rain chance 0%')).toBeVisible();
});

it('offers to add cards to an empty dashboard', async () => {
  for (const title of listReorderableItems()) {
    await pressButton(`Remove ${title}`);
  }
  await pressButton('Save');

  expect(screen.getByRole('button', {name: 'Add cards'})).toBeVisible();
});

it('applies nothing when the changes are discarded', async () => {
  await pressButton('Remove Hourly');
  await pressByRole('radio', 'My photo');

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(screen.getByRole('heading', {name: 'Hourly'})).toBeVisible();
  expect(services.photoStorage.files.size).toBe(0);
});

it('keeps the draft and leaves no photo file when saving fails', async () => {
  await pressByRole('radio', 'My photo');
  jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

  await pressButton('Save');

  expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: 'My photo'})).toBeChecked();
  expect(services.photoStorage.files.size).toBe(0);
});

it('applies the theme only while the location is selected', async () => {
  await pressByRole('radio', 'Dark');
  await pressButton('Save');
  expect(screen.getByRole('heading', {name: 'Daily'})).toHaveStyle({color: DARK_COLORS.text});

  await selectPorto();

  expect(screen.getByRole('heading', {name: 'Daily'})).toHaveStyle({color: LIGHT_COLORS.text});
});

it('overrides the units of one dashboard', async () => {
  await pressByRole('switch', 'Use default units');
  await pressByRole('radio', 'inHg');
  await pressButton('Save');
  expect(screen.getByText('30.06 inHg')).toBeVisible();

  await selectPorto();

  expect(screen.getByText('1018 hPa')).toBeVisible();
});

describe('photos', () => {
  const savePhoto = async () => {
    await pressByRole('radio', 'My photo');
    await pressButton('Save');
  };
  const getScene = () => screen.getByTestId(/^scene-/, {includeHiddenElements: true});

  it('shows a photo while the permission is undetermined', async () => {
    services.photoLibrary.setPermission('undetermined');

    await savePhoto();

    expect(screen.getByTestId('background-photo')).toBeOnTheScreen();
  });

  it('keeps the scene and explains a denied permission', async () => {
    services.photoLibrary.setPermission('denied');

    await pressByRole('radio', 'My photo');

    expect(screen.getByText('Photo access is off')).toBeVisible();
    expect(screen.getByRole('radio', {name: 'Scene'})).toBeChecked();
  });

  it('reports a picked photo that cannot be read', async () => {
    jest.spyOn(services.photoLibrary, 'pickPhoto').mockRejectedValue(new ServiceError('invalidResponse', 'injected failure'));

    await pressByRole('radio', 'My photo');

    expect(screen.getByText("Couldn't open the photo")).toBeVisible();
  });

  it('falls back to the scene when the file is missing', async () => {
    await savePhoto();

    services.photoStorage.files.clear();
    await resumeApp();

    expect(getScene()).toBeOnTheScreen();
  });

  it('falls back to the scene when the file cannot be decoded', async () => {
    await savePhoto();

    await fireEvent(screen.getByTestId('background-photo'), 'error', {nativeEvent: {error: 'injected failure'}});

    expect(getScene()).toBeOnTheScreen();
  });

  it('deletes a replaced photo', async () => {
    await savePhoto();
    jest.spyOn(services.photoLibrary, 'pickPhoto').mockResolvedValue('c2Vjb25k');

    await pressButton('Edit');
    await pressButton('Change photo');
    await pressButton('Save');

    expect([...services.photoStorage.files.values()]).toEqual(['c2Vjb25k']);
  });
});
