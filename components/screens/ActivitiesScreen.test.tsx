import {screen} from '@testing-library/react-native';

import {FORECAST_SCENARIOS} from 'dev/fakes/fakeForecastSource';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createNowcast} from 'dev/fakes/fakeNowcastSource';
import {DAY_MS} from 'domain/time/instant';
import {listWindowTexts, openActivity, pressRepeatedly, renderAppWithScenario} from 'tests/support/activityActions';
import {pressButton, pressByRole, restartApp, user, waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const {clearAndCalm, clearMorning, gustsAllDay, moderateGusts} = FORECAST_SCENARIOS;

const renderActivity = async (activityName, ...options) => {
  const services = await renderAppWithScenario(...options);
  await openActivity(activityName);
  return services;
};

describe('the week', () => {
  it('labels every hour of seven days with its score', async () => {
    await renderActivity('Run', clearMorning);

    expect(screen.getAllByLabelText(/ at \d\d:00.*, score \d+/)).toHaveLength(168);
  });

  it('scores the cached forecast while offline', async () => {
    const services = await renderAppWithScenario(clearMorning);
    await screen.unmount();
    services.connectivity.setOnline(false);
    services.clock.advanceTime(3 * DAY_MS);

    await renderActivity('Run', clearMorning, [], services);

    expect(screen.getByText(/You're offline/)).toBeVisible();
    expect(listWindowTexts().slice(1, 4)).toEqual(['Today 07:00–10:00', 'Tomorrow 07:00–10:00', 'Sat 07:00–10:00']);
  });

  it('shows no scores without a forecast', async () => {
    const services = createTestServices();
    services.connectivity.setOnline(false);

    await renderActivity('Run', clearAndCalm, [TOWNS.lisbon], services);

    expect(screen.getByText('Forecast unavailable')).toBeVisible();
  });

  it('says what a provider that disagrees expects', async () => {
    await renderActivity('Drone', ({provider}) => (provider === 'ifs' ? {gust: 42} : {}));

    expect(screen.getAllByText('ECMWF has gusts of 42 km/h')).toHaveLength(7);
  });

  it('offers fallback windows with their limiting factor', async () => {
    await renderActivity('Drone', moderateGusts);

    expect(screen.getAllByText('Gusts 33 km/h')).toHaveLength(3);
  });

  it('switches to a provider that has a missing variable', async () => {
    await renderActivity('Drone', ({provider}) => (provider === 'gfs' ? {gust: null} : {}));

    await pressButton('Use ECMWF instead');

    expect(screen.getByRole('heading', {name: '7 windows'})).toBeVisible();
  });
});

describe('the factor sheet', () => {
  it.each([
    ['a window', 'Run', clearMorning, /Wed 07:00–10:00.*agree/, 'Temperature, 15°, Pass'],
    ['an hour', 'Run', clearMorning, /^Today at 16:00/, 'Rain chance, 90%, Fail'],
    ['a day without a window', 'Cycle', gustsAllDay, /3 Jun/, 'Wind, 32 km/h, Limit'],
  ])('lists the factors of %s', async (_, activityName, scenario, buttonName, expectedLabel) => {
    await renderActivity(activityName, scenario);

    await pressButton(buttonName);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('says when the nowcast overrides a dry forecast', async () => {
    const services = createTestServices();
    services.nowcastSource.setNowcast(createNowcast(services.clock.getTime(), leadMinutes => (leadMinutes === 60 ? 4 : 0)));
    await renderActivity('Run', clearAndCalm, [TOWNS.lisbon], services);

    await pressButton('Today at 07:00, score 20, Unsuitable');

    expect(screen.getByText(/With rain or snow in the radar nowcast/)).toBeOnTheScreen();
  });

  it('moves on to the next window', async () => {
    await renderActivity('Run', clearMorning);
    await pressButton(/^Today at 16:00/);

    await pressButton('Next window');

    expect(screen.getByRole('heading', {name: 'Tomorrow 07:00–10:00'})).toBeOnTheScreen();
  });
});

it('compares at most three days', async () => {
  await renderActivity('Run', clearMorning);
  await pressButton('Compare');

  await pressByRole('checkbox', 'Sat');

  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(3);
  expect(screen.getByRole('heading', {name: 'Tomorrow is the best of these'})).toBeVisible();
  expect(screen.getByLabelText('Sat: Gusts, 12 km/h, Pass')).toBeVisible();
});

describe('the limits screen', () => {
  const raiseGustLimit = async () => {
    const services = await renderActivity('Drone', moderateGusts);
    await pressButton('My limits');
    await pressRepeatedly(/^Increase Gusts: Too gusty at/, 7);
    return services;
  };

  it('previews a change before it is saved, and discards it only after a question', async () => {
    await raiseGustLimit();
    expect(screen.getByRole('heading', {name: '7 windows this week'})).toBeVisible();

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.getByRole('heading', {name: 'No drone window this week'})).toBeVisible();
  });

  it('resets saved limits to the defaults', async () => {
    await raiseGustLimit();
    await pressButton('Save');
    await pressButton('My limits');

    await pressButton('Reset to defaults');
    await pressButton('Save');

    expect(screen.getByText('Limit 35 km/h')).toBeVisible();
  });

  it('keeps the changes when saving fails', async () => {
    const services = await raiseGustLimit();
    jest.spyOn(services.database, 'runTransaction').mockRejectedValueOnce(new Error('database or disk is full'));

    await pressButton('Save');

    expect(screen.getByText(/Couldn't save that/)).toBeOnTheScreen();
    expect(screen.getByText('Limit 42 km/h')).toBeVisible();
  });

  it('cannot be saved while no hour is free', async () => {
    await renderActivity('Run', clearAndCalm);
    await pressButton('My limits');

    for (const dayType of [/Weekdays/, /Weekends/]) {
      await pressButton(dayType);
      await pressButton("I'm not free");
    }
    expect(screen.getByRole('alert')).toHaveTextContent(/You are never free/);
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();

    await user.press(screen.getAllByRole('button', {name: 'Add hours'})[0]);
    await waitUntilSettled();
    expect(screen.getByRole('button', {name: 'Save'})).toBeEnabled();
  });
});

describe('the Best times card', () => {
  it('shows the next window of each chosen activity', async () => {
    await renderAppWithScenario(clearMorning);
    await pressButton(/Best times/);

    for (const activityName of ['Cycle', 'Hike', 'Photo', 'Stars']) {
      await pressByRole('switch', activityName);
    }
    await pressButton('Back');

    expect(listWindowTexts()).toEqual(['Today 07:00–10:00', 'Today 07:00–10:00']);
  });

  it('opens the pressed activity', async () => {
    await renderAppWithScenario(gustsAllDay);

    await pressButton(/Drone/);

    expect(screen.getByRole('heading', {name: 'No drone window this week'})).toBeVisible();
  });

  it("opens a window's factors from the card of one activity", async () => {
    const services = await renderAppWithScenario(clearMorning);
    await services.database.runStatement(`UPDATE card SET options = '{"activityId":"cycle"}' WHERE type = 'activity'`);
    await restartApp(services);

    await pressButton(/Tomorrow 07:00–10:00.*agree/);

    expect(screen.getByText('From NW, up to 8 km/h')).toBeOnTheScreen();
  });
});

describe('locations', () => {
  it('shows the next window on each card', async () => {
    await renderAppWithScenario(clearMorning, [TOWNS.auckland, TOWNS.lisbon]);

    await pressButton(/change location/);

    expect(listWindowTexts()).toEqual(['Tomorrow 07:00–10:00', 'Today 07:00–10:00']);
  });

  it('ranks them by their best window of the day', async () => {
    await renderActivity('Hike', clearAndCalm, [TOWNS.auckland, TOWNS.tromso, TOWNS.lisbon]);

    await pressButton(/Best place/);

    const names = screen.getAllByText(/^(Auckland|Tromsø|Lisbon)$/).map(text => text.props.children);
    expect(names).toEqual(['Tromsø', 'Lisbon', 'Auckland']);
  });

  it('opens the week of a ranked location', async () => {
    await renderActivity('Hike', clearAndCalm, [TOWNS.porto, TOWNS.lisbon]);
    await pressButton(/Best place/);

    await pressButton(/Porto/);

    expect(screen.getByRole('heading', {name: 'Porto'})).toBeVisible();
    expect(screen.getByText('Best hiking window this week')).toBeVisible();
  });
});
