import {act, screen} from '@testing-library/react-native';

import {listLocations} from 'database/locationRepository';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {MINUTE_MS} from 'domain/time/instant';
import {ServiceError} from 'services/ServiceError';
import {listReorderableItems, moveItem, renderAppWithTowns, resumeApp} from 'tests/support/dashboardActions';
import {advanceClock, pressButton, pressByRole, restartApp, user, waitUntilSettled} from 'tests/support/renderApp';

const countRows = async ({database}, tableName) => (await database.queryRows(`SELECT * FROM ${tableName}`)).length;

describe('saved locations', () => {
  let services;

  beforeEach(async () => {
    services = await renderAppWithTowns([TOWNS.lisbon, TOWNS.porto]);
    await pressButton(/change location/);
  });

  const pressPortoMenuItem = async label => {
    await pressButton('Options for Porto');
    await pressByRole('menuitem', label);
  };

  const renamePorto = async name => {
    await pressPortoMenuItem('Rename');
    await user.paste(screen.getByLabelText('Name'), name);
    await pressButton('Save');
  };

  it('selects the pressed location', async () => {
    await pressButton(/^Lisbon.*Sunny/);

    expect(screen.getByRole('heading', {name: 'Lisbon'})).toBeVisible();
  });

  it('keeps a new order after a restart', async () => {
    await moveItem('Lisbon', 'moveDown');

    await restartApp(services);
    await pressButton(/change location/);

    expect(listReorderableItems()).toEqual(['Porto', 'Lisbon']);
  });

  it('renames a location without the surrounding spaces', async () => {
    await renamePorto(" Mum's house ");

    expect(listReorderableItems()).toEqual(['Lisbon', "Mum's house"]);
  });

  it('refuses a blank name', async () => {
    await renamePorto('  ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  });

  it('keeps a location whose deletion is cancelled', async () => {
    await pressPortoMenuItem('Delete');
    await pressButton('Cancel');

    expect(listReorderableItems()).toEqual(['Lisbon', 'Porto']);
  });

  it("deletes a location's dashboard, cards, cache and photo", async () => {
    const cardCount = await countRows(services, 'card');
    await pressPortoMenuItem('Edit dashboard');
    await pressByRole('radio', 'My photo');
    await pressButton('Save');
    await pressButton(/change location/);

    await pressPortoMenuItem('Delete');
    await pressButton('Delete');

    expect(await countRows(services, 'dashboard')).toBe(1);
    expect(await countRows(services, 'card')).toBe(cardCount / 2);
    expect(await countRows(services, 'forecastCache')).toBe(2);
    expect(services.photoStorage.files.size).toBe(0);
  });

  it("keeps a deleted location's station", async () => {
    const stationId = services.createUuid();
    await services.database.runStatement(
      "INSERT INTO station (id, kind, name, secretRef, status) VALUES (?, 'local', 'Garden', 'garden', 'ok')",
      [stationId],
    );
    await services.database.runStatement("UPDATE location SET stationId = ? WHERE name = 'Porto'", [stationId]);

    await pressPortoMenuItem('Delete');
    await pressButton('Delete');

    expect(await countRows(services, 'station')).toBe(1);
  });
});

describe('the current location', () => {
  let services;

  beforeEach(async () => {
    services = await renderAppWithTowns([]);
  });

  const setOnline = async isOnline => {
    await act(() => services.connectivity.setOnline(isOnline));
    await waitUntilSettled();
  };

  it('is created on the first run, at a rounded position', async () => {
    services.positionSource.setPosition({lat: 38.72345, lon: -9.13876, timezone: 'UTC'});

    await pressButton('Use my location');

    expect(await listLocations(services.database)).toMatchObject([
      {name: 'Current location', isCurrent: true, lat: 38.72, lon: -9.14, timezone: 'Europe/Lisbon'},
    ]);
    expect(screen.getByRole('heading', {name: 'Lisbon'})).toBeVisible();
  });

  it('is named once the phone is online after an offline first run', async () => {
    await setOnline(false);
    await pressButton('Use my location');
    expect(screen.getByRole('heading', {name: 'Current location'})).toBeVisible();

    await setOnline(true);

    expect(screen.getByRole('heading', {name: 'Lisbon'})).toBeVisible();
  });

  it('gives way to the search when the phone cannot find its position', async () => {
    services.positionSource.setPosition(null);

    await pressButton('Use my location');

    expect(screen.getByText("Couldn't find where you are")).toBeVisible();
    expect(screen.getByPlaceholderText('Town or coordinates')).toBeVisible();
  });

  it('cannot be renamed', async () => {
    await pressButton('Use my location');
    await pressButton(/change location/);

    await pressButton('Options for Current location');

    expect(screen.getByRole('menuitem')).toHaveAccessibleName('Edit dashboard');
  });

  it("follows the phone and drops the previous position's forecast", async () => {
    await pressButton('Use my location');
    jest.spyOn(services.forecastSource, 'getForecast').mockRejectedValue(new ServiceError('timeout', 'injected failure'));

    services.positionSource.setPosition(TOWNS.porto);
    await advanceClock(services, 5 * MINUTE_MS);

    expect(screen.getByRole('heading', {name: 'Porto'})).toBeVisible();
    expect(screen.getByText('Forecast unavailable')).toBeVisible();
    expect(await countRows(services, 'forecastCache')).toBe(0);
  });

  it('ignores jitter across a rounding boundary', async () => {
    await pressButton('Use my location');

    services.positionSource.setPosition({...TOWNS.lisbon, lat: 38.726});
    await resumeApp();

    expect(await listLocations(services.database)).toMatchObject([{lat: 38.72}]);
  });

  it('keeps its town and forecast when the phone moves while offline', async () => {
    await pressButton('Use my location');
    await setOnline(false);

    services.positionSource.setPosition(TOWNS.porto);
    await resumeApp();

    expect(screen.getByRole('heading', {name: 'Lisbon'})).toBeVisible();
    expect(await countRows(services, 'forecastCache')).toBe(2);
  });

  it('is hidden only while the permission is revoked', async () => {
    await pressButton('Use my location');
    await pressButton(/change location/);

    services.positionSource.setPermission('denied');
    await resumeApp();
    expect(screen.getByRole('heading', {name: 'Know when to go out'})).toBeVisible();

    services.positionSource.setPermission('granted');
    await resumeApp();
    expect(screen.getByRole('heading', {name: 'Lisbon'})).toBeVisible();
  });
});

it('lists only the other locations while the location permission is denied', async () => {
  const services = await renderAppWithTowns([TOWNS.porto, {...TOWNS.lisbon, isCurrent: true}]);

  services.positionSource.setPermission('denied');
  await restartApp(services);
  await pressButton('Porto, change location');

  expect(listReorderableItems()).toEqual(['Porto']);
});
