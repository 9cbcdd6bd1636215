import {screen} from '@testing-library/react-native';

import {FORECAST_SCENARIOS} from 'dev/fakes/fakeForecastSource';
import {DAY_MS, HOUR_MS} from 'domain/time/instant';
import {listWindowTexts, openActivity, pressRepeatedly, renderAppWithScenario} from 'tests/support/activityActions';
import {advanceClock, pressButton, restartApp} from 'tests/support/renderApp';

it('check 3: with gusts of 50 km/h all day, Drone lists no window and the gust factor fails', async () => {
  await renderAppWithScenario(FORECAST_SCENARIOS.gustsAllDay);

  await openActivity('Drone');

  expect(screen.getByRole('heading', {name: 'No drone window this week'})).toBeVisible();
  expect(listWindowTexts()).toEqual([]);
  expect(screen.getByLabelText('Gusts, 50 km/h, Fail')).toBeVisible();
});

it('check 4: with a clear, calm 15 °C from 07:00 to 10:00, Run lists that window', async () => {
  await renderAppWithScenario(FORECAST_SCENARIOS.clearMorning);

  await openActivity('Run');

  expect(screen.getByRole('button', {name: /Today 07:00–10:00.*agree/})).toHaveTextContent(/^100Today 07:00–10:00/);
});

it('check 13: with Cycle available only after 17:00 on weekdays and a minimum of two hours, only such windows are listed', async () => {
  const services = await renderAppWithScenario(FORECAST_SCENARIOS.eveningShower);
  await openActivity('Cycle');
  expect(listWindowTexts()).toEqual(expect.arrayContaining(['Today 05:00–20:00', 'Today 21:00–22:00']));

  await pressButton('My limits');
  await pressButton(/Weekdays/);
  await pressRepeatedly(/^Increase Weekdays period 1 start/, 12);
  await pressButton(/Shortest window/);
  await pressButton(/^Increase Shortest window/);
  await pressButton('Save');
  await restartApp(services);
  await openActivity('Cycle');

  expect(listWindowTexts().slice(1)).toEqual([
    'Today 17:00–20:00',
    'Tomorrow 17:00–20:00',
    'Wed 17:00–20:00',
    'Thu 17:00–20:00',
    'Fri 17:00–20:00',
    'Sat 05:00–20:00',
    'Sun 05:00–20:00',
  ]);
});

it("check 14: raising Drone's gust limit to 45 km/h adds windows", async () => {
  await renderAppWithScenario(FORECAST_SCENARIOS.moderateGusts);
  await openActivity('Drone');
  expect(screen.getByRole('heading', {name: 'No drone window this week'})).toBeVisible();

  await pressButton('Edit my limits');
  await pressRepeatedly(/^Increase Gusts: Too gusty at/, 10);
  expect(screen.getByText('Limit 45 km/h')).toBeVisible();
  await pressButton('Save');

  expect(screen.getByRole('heading', {name: '7 windows'})).toBeVisible();
});

it('check 15: a subscribed window that a new forecast invalidates gives exactly one notification', async () => {
  const services = await renderAppWithScenario(FORECAST_SCENARIOS.clearMorning);
  await openActivity('Run');
  await pressButton('Follow Tomorrow 07:00–10:00');

  services.forecastSource.setScenario(FORECAST_SCENARIOS.wetMorning);
  await advanceClock(services, HOUR_MS);
  await restartApp(services);
  await advanceClock(services, HOUR_MS);
  await advanceClock(services, DAY_MS);

  expect(services.notifier.shownNotifications).toMatchObject([
    {
      title: 'Run window is off: rain too likely',
      body: 'Lisbon, Tue 2 Jun 07:00–10:00. Expect a rain chance of 90%. Your limit is 70%. Nearest good window: Tue 2 Jun 12:00–22:00.',
    },
  ]);
});
