import {act, screen} from '@testing-library/react-native';

import {CARD_DEFINITIONS} from 'components/dashboard/cardDefinitions';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {DAY_MS} from 'domain/time/instant';
import {renderAppWithTowns} from 'tests/support/dashboardActions';
import {advanceClock, pressButton, restartApp, waitUntilSettled} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const renderDashboard = ({town = TOWNS.lisbon, time = '2026-06-01T07:20:00Z', scenario = () => ({})} = {}) => {
  const services = createTestServices({now: Date.parse(time)});
  services.forecastSource.setScenario(scenario);
  return renderAppWithTowns([town], services);
};

const listLabelPrefixes = pattern => screen.getAllByLabelText(pattern).map(element => element.props['aria-label'].split(': ')[0]);
const listHourLabels = () => listLabelPrefixes(/^(Now|[\d:]+): .*rain chance/);
const listDayLabels = () => listLabelPrefixes(/low .*high .*rain chance/);

describe('local time', () => {
  it.each([
    ['skips 01:00 on a 23-hour day', TOWNS.lisbon, '2026-03-28T23:10:00Z', ['Now', '00', '02', '03']],
    ['shows 01:00 twice on a 25-hour day', TOWNS.lisbon, '2026-10-24T23:10:00Z', ['Now', '01', '01', '02']],
    ['shows the minutes of a 45-minute zone', TOWNS.kathmandu, '2026-06-01T07:20:00Z', ['Now', '13:45', '14:45', '15:45']],
    [
      'shows the minutes of a half-hour zone',
      {...TOWNS.kathmandu, timezone: 'Asia/Kolkata'},
      '2026-06-01T07:20:00Z',
      ['Now', '13:30', '14:30', '15:30'],
    ],
  ])('%s', async (_, town, time, expectedLabels) => {
    await renderDashboard({town, time});

    expect(listHourLabels().slice(0, 4)).toEqual(expectedLabels);
  });

  it("starts Auckland's days on Tuesday while it is Monday in Los Angeles", async () => {
    await renderDashboard({town: TOWNS.auckland, time: '2026-06-01T13:00:00-07:00'});

    expect(listDayLabels().slice(0, 2)).toEqual(['Today', 'Wed 3']);
  });

  it.each([
    ['Sunny', 'day', '2026-06-21T22:00:00Z'],
    ['Clear', 'night', '2026-12-21T11:00:00Z'],
  ])('calls every cloudless hour "%s" in the polar %s', async (expectedLabel, _, time) => {
    await renderDashboard({town: TOWNS.tromso, time});

    expect(screen.getAllByLabelText(new RegExp(`^(Now|\\d+): ${expectedLabel},`))).toHaveLength(25);
  });

  it('shows rain from 14:00 to 15:00 at 14:00', async () => {
    await renderDashboard({scenario: ({localHour}) => (localHour === 14 ? {rainProb: 90, precipitation: 2, weatherCode: 63} : {})});

    expect(screen.getByLabelText('14: Rain, 15°, rain chance 90%')).toBeVisible();
    expect(screen.getByLabelText('15: Sunny, 15°, rain chance 0%')).toBeVisible();
    expect(screen.getByText('Dry until 14:00, then rain')).toBeVisible();
  });
});

describe('an old cache', () => {
  const renderOfflineAfter = async dayCount => {
    const services = await renderDashboard({scenario: ({time}) => ({temp: time === Date.parse('2026-06-04T07:00:00Z') ? 21 : 15})});
    await act(() => services.connectivity.setOnline(false));
    await advanceClock(services, dayCount * DAY_MS);
  };

  it('shows the present hour as now after three days, under a banner with the date', async () => {
    await renderOfflineAfter(3);

    expect(screen.getByLabelText('Now: Sunny, 21°, rain chance 0%')).toBeVisible();
    expect(listDayLabels().slice(0, 2)).toEqual(['Today', 'Fri 5']);
    expect(screen.getByText("Updated Mon 1 Jun 08:20 · You're offline")).toBeVisible();
  });

  it('is not shown after its last hour', async () => {
    await renderOfflineAfter(20);

    expect(screen.getByText('Forecast unavailable')).toBeVisible();
    expect(screen.queryByText('15°')).toBeNull();
  });
});

it('shows the high and low of the remaining hours when the forecast starts during today', async () => {
  const services = createTestServices();
  const {getForecast} = services.forecastSource;
  services.forecastSource.setScenario(({localHour}) => ({temp: localHour}));
  services.forecastSource.getForecast = async request => {
    const forecast = await getForecast(request);
    return {...forecast, hourly: forecast.hourly.filter(({time}) => time >= Date.parse('2026-06-01T03:00Z'))};
  };

  await renderAppWithTowns([TOWNS.lisbon], services);

  expect(screen.getByText(/Rest of today: high 23° · low 6°/)).toBeVisible();
  expect(screen.getByLabelText(/^Rest of today: .*low 6°, high 23°/)).toBeVisible();
});

it("mentions the phone's date when it is after the end of a fresh forecast", async () => {
  const {forecastSource} = createTestServices({now: Date.parse('2026-06-01T07:20:00Z')});

  await renderAppWithTowns([TOWNS.lisbon], {...createTestServices({now: Date.parse('2027-06-01T07:20:00Z')}), forecastSource});

  expect(screen.getByText(/Check your phone's date and time/)).toBeVisible();
});

it('shows -0.4 °C as 0°', async () => {
  await renderDashboard({scenario: () => ({temp: -0.4, apparentTemp: -0.4})});

  expect(screen.getByText('Sunny · High 0° · Low 0°')).toBeVisible();
  expect(screen.queryByText(/-0°/, {includeHiddenElements: true})).toBeNull();
});

it('shows missing values as dashes', async () => {
  await renderDashboard({scenario: () => ({temp: null, uv: null, rainProb: null, precipitation: null, weatherCode: null})});

  expect(screen.getByLabelText('Now: –, rain chance –')).toBeVisible();
  expect(screen.getByLabelText('Today: low –, high –, rain chance –')).toBeVisible();
  expect(screen.getByLabelText('UV –')).toBeVisible();
});

it('lists 14 days', async () => {
  await renderDashboard();

  expect(listDayLabels()).toHaveLength(14);
});

it('refreshes a fresh forecast when it is pulled down', async () => {
  const services = await renderDashboard();
  services.forecastSource.setScenario(() => ({temp: 22}));

  await act(() => screen.getByTestId('dashboard').props.refreshControl.props.onRefresh());
  await waitUntilSettled();

  expect(screen.getByText('Sunny · High 22° · Low 22°')).toBeVisible();
});

it('opens the detail screen of a pressed measurement', async () => {
  await renderDashboard();

  await pressButton('Pressure 1018 hPa');

  expect(screen.getByRole('radio', {name: 'Pressure'})).toBeChecked();
});

it('keeps the other cards and counts the failure when one throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const hourlyCard = jest.spyOn(CARD_DEFINITIONS.hourly, 'Component').mockImplementation(() => {
    throw new Error('injected failure');
  });

  const services = await renderDashboard();
  hourlyCard.mockRestore();
  consoleError.mockRestore();

  expect(screen.getByText("Hourly · Couldn't show this card")).toBeVisible();
  expect(screen.getByRole('heading', {name: 'Daily'})).toBeVisible();
  expect(services.analytics.trackedEvents).toContainEqual({name: 'card_render_failed'});
});

it("reads only the forecasts of the selected location and the widgets' location on a warm start", async () => {
  const services = await renderAppWithTowns([TOWNS.porto, TOWNS.auckland, TOWNS.lisbon]);
  const queryRows = jest.spyOn(services.database, 'queryRows');

  await restartApp(services);

  expect(queryRows.mock.calls.filter(([sql]) => sql.includes('SELECT * FROM forecastCache'))).toHaveLength(2);
});
