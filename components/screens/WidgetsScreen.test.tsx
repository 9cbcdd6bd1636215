import {act, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {getSettings} from 'database/settingsRepository';
import {FORECAST_SCENARIOS} from 'dev/fakes/fakeForecastSource';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {saveLocation} from 'dev/fakes/fakeServices';
import {DAY_MS, MINUTE_MS} from 'domain/time/instant';
import {renderAppWithTowns} from 'tests/support/dashboardActions';
import {openMoreRow} from 'tests/support/moreTab';
import {advanceClock, pressButton, pressByRole, renderApp, waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

describe('the Widgets screen', () => {
  it('previews both sizes', async () => {
    const services = createTestServices();
    services.forecastSource.setScenario(FORECAST_SCENARIOS.eveningShower);
    await renderAppWithTowns([TOWNS.lisbon], services);

    await openMoreRow(/Widgets/);

    expect(screen.getByRole('img', {name: 'Rectangular widget: 15° Sunny, Showers from 20:00, Lisbon'})).toBeVisible();
    expect(screen.getByRole('img', {name: 'Small widget: 15°, rain 20:00'})).toBeVisible();
  });

  it('changes the location of the widgets', async () => {
    const {widgetWriter} = await renderAppWithTowns([TOWNS.lisbon, TOWNS.porto]);
    await openMoreRow(/Widgets/);
    expect(screen.getByRole('radio', {name: 'Lisbon'})).toBeChecked();

    await pressByRole('radio', 'Porto');

    expect(widgetWriter.getCurrentContent()).toMatchObject({locationName: 'Porto', temperature: '15°'});
  });

  it('offers a retry when there is no forecast to preview', async () => {
    const services = createTestServices();
    services.connectivity.setOnline(false);
    await renderAppWithTowns([TOWNS.lisbon], services);

    await openMoreRow(/Widgets/);

    expect(screen.getByRole('button', {name: 'Retry'})).toBeVisible();
  });
});

describe('the open app', () => {
  it("refreshes the widgets' location although another one is selected", async () => {
    const services = await renderAppWithTowns([TOWNS.lisbon, TOWNS.porto]);
    services.forecastSource.setScenario(() => ({temp: 21}));

    await advanceClock(services, 31 * MINUTE_MS);

    expect(services.widgetWriter.getCurrentContent()).toMatchObject({locationName: 'Lisbon', temperature: '21°'});
  });

  it('extends the timeline from the cache while offline', async () => {
    const services = await renderAppWithTowns([TOWNS.lisbon]);
    await act(() => services.connectivity.setOnline(false));

    await advanceClock(services, 5 * DAY_MS);

    expect(services.widgetWriter.getCurrentContent()?.temperature).toBe('15°');
  });

  it('rewrites the widgets when the default units change', async () => {
    const {widgetWriter} = await renderAppWithTowns([TOWNS.lisbon]);
    await openMoreRow(/Settings/);

    await pressByRole('radio', '°F');

    expect(widgetWriter.getCurrentContent()?.temperature).toBe('59°');
  });

  it("rewrites the widgets when their location's dashboard overrides the units", async () => {
    const {widgetWriter} = await renderAppWithTowns([TOWNS.lisbon]);
    await pressButton('Edit');
    await pressByRole('switch', 'Use default units');
    await pressByRole('radio', '°F');

    await pressButton('Save');

    expect(widgetWriter.getCurrentContent()?.temperature).toBe('59°');
  });

  it('keeps running when the widget writer fails', async () => {
    const services = createTestServices();
    services.widgetWriter.writeTimeline = () => {
      throw new Error('Write failure');
    };

    await renderAppWithTowns([TOWNS.lisbon], services);

    expect(screen.getByRole('button', {name: 'Edit'})).toBeVisible();
  });
});

describe('a tap on a widget', () => {
  beforeEach(() => jest.mocked(Linking.addEventListener).mockClear());

  const openUrl = async url => {
    await act(() => jest.mocked(Linking.addEventListener).mock.calls.forEach(([, handleUrl]) => handleUrl({url})));
    await waitUntilSettled();
  };

  it("opens its location's dashboard from another screen", async () => {
    const services = createTestServices();
    const lisbon = await saveLocation(services, TOWNS.lisbon);
    await renderAppWithTowns([TOWNS.porto], services);
    await openMoreRow(/Settings/);

    await openUrl(services.widgetWriter.getCurrentContent()?.url);

    expect(screen.getByRole('button', {name: 'Edit'})).toBeVisible();
    expect((await getSettings(services.database)).selectedLocationId).toBe(lisbon.id);
  });

  it('selects its location when it starts the app', async () => {
    const services = createTestServices();
    const lisbon = await saveLocation(services, TOWNS.lisbon);
    await saveLocation(services, TOWNS.porto);

    await jest.mocked(Linking.getInitialURL).withImplementation(
      async () => `clearspell://location/${lisbon.id}`,
      () => renderApp(services),
    );

    expect((await getSettings(services.database)).selectedLocationId).toBe(lisbon.id);
  });

  it('leaves the screen open when its URL names no location', async () => {
    await renderAppWithTowns([TOWNS.lisbon]);
    await openMoreRow(/Settings/);

    await openUrl('clearspell://start');

    expect(screen.getByRole('heading', {name: 'Settings'})).toBeVisible();
  });
});
