import {createForecast} from 'dev/fakes/forecastFactory';
import {listDailyRows} from 'domain/details/dailyRows';
import {DETAIL_DEFINITIONS} from 'domain/details/detailDefinitions';
import {METRIC_UNITS, UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';

const LOCAL_MIDNIGHT = Date.parse('2026-05-31T23:00Z');

const listRows = (variable, scenario, units = METRIC_UNITS) =>
  listDailyRows(DETAIL_DEFINITIONS[variable], createForecast({now: LOCAL_MIDNIGHT, scenario}), {
    now: LOCAL_MIDNIGHT,
    timezone: 'Europe/Lisbon',
    units,
  });

it('lists 14 days from today', () => {
  const labels = listRows('temperature').map(({label}) => label);

  expect([labels.length, labels[0], labels.at(-1)]).toEqual([14, 'Today', 'Sun 14']);
});

it.each([
  ['temperature', {}, 'Today: rain chance 0%, low 15°, high 15°'],
  ['rain', {rainProb: 80, precipitation: 0.5}, 'Today: chance 80%, total 12.0 mm'],
  ['rain', {rainProb: null, precipitation: null}, 'Today: chance –, total –'],
  ['wind', {}, 'Today: direction NW, wind 8, gusts 12 km/h'],
  ['uv', {uv: 2.6}, 'Today: level Moderate, peak 3'],
  ['uv', {uv: null}, 'Today: level –, peak –'],
  ['pressure', {}, 'Today: trend Steady, average 1018 hPa'],
  ['cloud', {}, 'Today: average 5%'],
])('describes %s with %j', (variable, values, expected) => {
  expect(listRows(variable, () => values)[0].description).toBe(expected);
});

it('compares the pressure with the previous day', () => {
  const [today] = listRows('pressure', ({time}) => ({pressure: time < LOCAL_MIDNIGHT ? 1018 : 1010}), UNITS_BY_MEASUREMENT_SYSTEM.us);

  expect(today.description).toBe('Today: trend Falling, average 29.83 inHg');
});

it('draws no bar for a missing value', () => {
  expect(listRows('rain', () => ({precipitation: null}))[0].barPercent).toBeNull();
});
