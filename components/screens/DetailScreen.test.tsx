import {act, fireEvent, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {insertCards} from 'database/cardRepository';
import {getDashboard} from 'database/dashboardRepository';
import {saveLocation} from 'dev/fakes/fakeServices';
import {pressButton, pressByRole, renderApp} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

const openWindDetail = async (scenario = ({localHour}) => ({wind: localHour, gust: 30})) => {
  const services = createTestServices();
  services.forecastSource.setScenario(scenario);
  const dashboard = await getDashboard(services.database, (await saveLocation(services)).id);
  await insertCards(services.database, [
    {id: services.createUuid(), dashboardId: dashboard.id, type: 'chart', order: -1, options: {variable: 'wind'}},
  ]);
  await renderApp(services);
  await pressButton(/^Wind.*48 hours/);
};

const getChart = () => screen.getByLabelText(/ chart\./);

const dragCursor = async (...positions) => {
  const gesture = createGestureController('chart-pan');
  await act(() => gesture.begin());
  await act(() => gesture.activate());
  for (const x of positions) {
    await act(() => gesture.update({x}));
  }
  await act(() => gesture.end());
};

it('reads the current wind, its direction and the gusts', async () => {
  await openWindDetail();

  expect(getChart()).toHaveAccessibilityValue({text: 'Now: Wind 6 km/h NW, Gusts 30 km/h'});
});

it.each([
  [0, '00:00: Wind 0 km/h NW, Gusts 30 km/h'],
  [2000, 'Wed 07:00: Wind 7 km/h NW, Gusts 30 km/h'],
])('spans from midnight to 48 hours after the current hour: x = %s', async (x, text) => {
  await openWindDetail();

  await dragCursor(x);

  expect(getChart()).toHaveAccessibilityValue({text});
});

it('renders only the cursor again while a finger moves', async () => {
  await openWindDetail();
  // A host element receives a new props object whenever the component that returns it renders.
  const readProps = () => ({
    cursor: getChart().props,
    line: screen.getByTestId('chart-series-Wind').props,
    axisLabel: screen.getByText('Now').props,
    dailyRow: screen.getByLabelText(/^Today: direction/).props,
    header: screen.getByText('48 hours (km/h)').props,
  });
  const propsBefore = readProps();

  await dragCursor(100, 200, 300);

  expect(Object.entries(readProps()).flatMap(([name, props]) => (props === propsBefore[name] ? [] : name))).toEqual(['cursor']);
});

it('lets a screen reader step through the hours', async () => {
  await openWindDetail();

  await fireEvent(getChart(), 'accessibilityAction', {nativeEvent: {actionName: 'increment'}});

  expect(getChart()).toHaveAccessibilityValue({text: '07:20: Wind 7 km/h NW, Gusts 30 km/h'});
});

it('switches between the six variables', async () => {
  await openWindDetail(() => ({rainProb: 70, precipitation: 1.5}));
  const readings = [];

  for (const chip of ['Temp', 'Rain', 'Wind', 'UV', 'Pressure', 'Cloud']) {
    await pressByRole('radio', chip);
    readings.push(getChart().props['aria-valuetext']);
  }

  expect(readings).toEqual([
    'Now: Forecast 15°, Feels like 14°',
    'Now: Chance 70%, Amount 1.5 mm',
    'Now: Wind 8 km/h NW, Gusts 12 km/h',
    'Now: Forecast 2',
    'Now: Forecast 1018 hPa',
    'Now: All cloud 5%, Low and mid 5%',
  ]);
});

it('says so when the provider lacks a variable', async () => {
  await openWindDetail(() => ({uv: null}));

  await pressByRole('radio', 'UV');

  expect(screen.getByText('No data for these hours')).toBeVisible();
});
