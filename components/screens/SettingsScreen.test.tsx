import {screen} from '@testing-library/react-native';

import {getSettings, updateSettings} from 'database/settingsRepository';
import {saveLocation} from 'dev/fakes/fakeServices';
import {UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';
import {openMoreRow} from 'tests/support/moreTab';
import {pressButton, pressByRole, renderApp, restartApp} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const openSettings = async prepareDatabase => {
  const services = createTestServices();
  await saveLocation(services);
  await prepareDatabase?.(services.database);
  await renderApp(services);
  await openMoreRow(/Settings/);
  return services;
};

it('saves the default units', async () => {
  const {database} = await openSettings();

  await pressByRole('radio', '°F');
  await pressByRole('radio', 'kn');

  expect((await getSettings(database)).units).toEqual({temp: 'F', wind: 'kn', rain: 'mm', pressure: 'hPa'});
});

it('says when the selected location overrides the default units', async () => {
  await openSettings(database => database.runStatement('UPDATE dashboard SET units = ?', [JSON.stringify(UNITS_BY_MEASUREMENT_SYSTEM.us)]));

  expect(screen.getByRole('alert')).toHaveTextContent('Lisbon uses its own units · °F, mph, in, inHg');
});

it('saves the preferred provider', async () => {
  const {database} = await openSettings();

  await pressByRole('radio', 'ECMWF');

  expect((await getSettings(database)).preferredProviderId).toBe('ifs');
});

it('keeps the last provider enabled', async () => {
  await openSettings();

  await pressByRole('switch', 'NOAA GFS');

  expect(screen.getByRole('switch', {name: 'ECMWF'})).toBeDisabled();
});

it('requests the forecast of a provider when it is enabled', async () => {
  await openSettings(database => updateSettings(database, {disabledProviderIds: ['ifs']}));

  await pressByRole('switch', 'ECMWF');
  await pressButton('Back');
  await pressButton(/Compare forecasts/);

  expect(screen.getByText('They agree all week')).toBeVisible();
});

it('tracks nothing after analytics are turned off', async () => {
  const services = await openSettings();
  expect(services.analytics.trackedEvents.splice(0)).toEqual([{name: 'app_opened'}]);

  await pressByRole('switch', 'Share anonymous usage');
  await restartApp(services);

  expect(services.analytics.trackedEvents).toEqual([]);
});

it('opens About with the disclaimer, the privacy summary and the credits', async () => {
  await openSettings();

  await pressButton(/^About Clearspell/);

  expect(screen.getByText(/planning aids, not safety advice/)).toBeVisible();
  expect(screen.getByText('What leaves your phone')).toBeVisible();
  expect(screen.getByText('GeoNames')).toBeVisible();
});
