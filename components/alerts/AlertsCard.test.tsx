import {act, screen} from '@testing-library/react-native';

import {updateAlertChoices} from 'database/alertSubscriptionRepository';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createHazard} from 'dev/fakes/fakeHazardSource';
import {createPushMessage} from 'dev/fakes/fakePushGateway';
import {FAKE_START_TIME, saveLocation} from 'dev/fakes/fakeServices';
import {HOUR_MS, MINUTE_MS} from 'domain/time/instant';
import {ServiceError} from 'services/ServiceError';
import {runBackgroundTask} from 'store/backgroundTask';
import {listWindowTexts, openActivity} from 'tests/support/activityActions';
import {resumeApp} from 'tests/support/dashboardActions';
import {advanceClock, pressButton, renderApp, restartApp, waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const ALERT_NAME = /Thunderstorms and heavy rain/;

let services;
let lisbon;

beforeEach(async () => {
  services = createTestServices();
  lisbon = await saveLocation(services, TOWNS.lisbon);
});

const renderDashboard = async (feeds, cardType = 'alerts') => {
  await services.database.runStatement('DELETE FROM card WHERE type <> ?', [cardType]);
  services.hazardSource.updateFeeds(feeds);
  await renderApp(services);
};

it.each([
  ['current', 'No alerts'],
  ['none', 'No alert coverage here'],
  ['stale', "Couldn't check"],
  ['incomplete', "Couldn't check"],
])('describes %s coverage without alerts as "%s"', async (coverage, expectedText) => {
  await renderDashboard({coverage});

  expect(screen.getByText(/^(No alert|Couldn't check)/)).toHaveTextContent(expectedText);
});

it('withdraws "No alerts" when a refresh fails', async () => {
  await renderDashboard({});
  await act(() => services.connectivity.setOnline(false));

  await advanceClock(services, 5 * MINUTE_MS);

  expect(screen.getByText("Couldn't check")).toBeVisible();
  expect(screen.queryByText('No alerts')).toBeNull();
});

it("opens an alert's instructions", async () => {
  await renderDashboard({hazards: [createHazard({severity: 'moderate'})]});

  await pressButton(/Moderate · Sample weather service.*Thunderstorms and heavy rain.*Today 06:00–14:00/);

  expect(screen.getByText('Stay away from open ground.')).toBeOnTheScreen();
});

it('keeps an alert and its instructions after a restart offline', async () => {
  await renderDashboard({hazards: [createHazard()]});
  await act(() => services.connectivity.setOnline(false));
  await advanceClock(services, HOUR_MS);

  await restartApp(services);
  expect(screen.getByText("Couldn't check")).toBeVisible();
  await pressButton(ALERT_NAME);

  expect(screen.getByText('Stay away from open ground.')).toBeOnTheScreen();
});

it('shows an alert that the background task cached when the app resumes offline', async () => {
  await updateAlertChoices(services.database, lisbon.id, {official: true});
  // The app is suspended, so only the background task receives the message.
  jest.spyOn(services.pushGateway, 'onMessage').mockReturnValue(jest.fn());
  await renderDashboard({});
  await advanceClock(services, MINUTE_MS);
  services.hazardSource.updateFeeds({hazards: [createHazard()]});
  await services.pushGateway.sendMessage(createPushMessage({locationIds: [lisbon.id]}));
  await runBackgroundTask(services);
  await act(() => services.connectivity.setOnline(false));

  await advanceClock(services, HOUR_MS);
  await resumeApp();

  expect(screen.getByRole('button', {name: ALERT_NAME})).toBeVisible();
});

it('removes an alert at its end', async () => {
  await renderDashboard({hazards: [createHazard({end: FAKE_START_TIME + MINUTE_MS})]});

  await advanceClock(services, MINUTE_MS);

  expect(screen.getByText('No alerts')).toBeVisible();
});

it('checks again when the dashboard is pulled down', async () => {
  await renderDashboard({});
  services.hazardSource.updateFeeds({hazards: [createHazard()]});

  await act(() => screen.getByTestId('dashboard').props.refreshControl.props.onRefresh());
  await waitUntilSettled();

  expect(screen.getByRole('button', {name: ALERT_NAME})).toBeVisible();
});

it('shows an alert when there is no forecast', async () => {
  jest.spyOn(services.forecastSource, 'listProviders').mockRejectedValue(new ServiceError('serverError', 'Injected failure'));

  await renderDashboard({hazards: [createHazard({severity: 'moderate'})]});

  expect(screen.getByText('Forecast unavailable')).toBeVisible();
  expect(screen.getByRole('button', {name: ALERT_NAME})).toBeVisible();
});

it.each([
  ['extreme', 1],
  ['severe', 1],
  ['moderate', 0],
])('without the card, shows a %s alert %i times', async (severity, expectedCount) => {
  await renderDashboard({hazards: [createHazard({severity})]}, 'current');

  expect(screen.queryAllByRole('button', {name: ALERT_NAME})).toHaveLength(expectedCount);
});

describe('activity windows', () => {
  it('start after a severe thunderstorm alert', async () => {
    await renderDashboard({hazards: [createHazard()]});

    await openActivity('Run');

    expect(listWindowTexts()).toContain('Today 14:00–22:00');
  });

  it('are labelled with a heat alert', async () => {
    await renderDashboard({hazards: [createHazard({eventType: 'heat', title: 'Heat warning'})]});

    await openActivity('Run');

    expect(screen.getAllByRole('button', {name: /Heat warning/}).at(-1)).toHaveTextContent(/Today 05:00–22:00/);
  });
});
