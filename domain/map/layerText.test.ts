import {describeLayerValue, describeNearbyStrikes, formatLegendValue} from 'domain/map/layerText';
import {MINUTE_MS} from 'domain/time/instant';
import {UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';

const {metric, us} = UNITS_BY_MEASUREMENT_SYSTEM;

it.each([
  ['millimetres', metric, ['0.1', '1', '2.5', '5', '10', '25']],
  ['inches', us, ['Trace', '0.04', '0.10', '0.20', '0.39', '0.98']],
])("labels the radar's legend stops in %s", (_, units, expected) => {
  expect([0.1, 1, 2.5, 5, 10, 25].map(rainRate => formatLegendValue(rainRate, 'rain', units))).toEqual(expected);
});

it.each([
  ['-4', -20, 'temp', us],
  ['29.53', 1000, 'pressure', us],
  ['10', 3, 'height', us],
])('labels a legend stop "%s"', (expected, value, quantity, units) => {
  expect(formatLegendValue(value, quantity, units)).toBe(expected);
});

it.each([
  ['No data here', {value: null}, 'rain', metric],
  ['Dry', {value: 0}, 'rain', metric],
  ['Rain, 2.5 mm/h', {value: 2.5}, 'rain', metric],
  ['Light snow, 0.02 in/h', {value: 0.5, isSnow: true}, 'rain', us],
  ['25 mph from NW', {value: 40, windDir: 315}, 'wind', us],
  ['2.4 m', {value: 2.42}, 'height', metric],
])('describes a value as "%s"', (expected, value, quantity, units) => {
  expect(describeLayerValue({windDir: null, isSnow: false, ...value}, quantity, units)).toBe(expected);
});

describe('describeNearbyStrikes', () => {
  const describeStrike = overrides =>
    describeNearbyStrikes([{lat: 60, lon: 179.95, time: 0, strikeCount: 1, ...overrides}], {lat: 60, lon: 179.95}, 0, metric);

  it('counts every strike of a cluster', () => {
    expect(describeStrike({strikeCount: 4})).toBe('4 strikes within 10 km');
  });

  it('measures across the antimeridian', () => {
    expect(describeStrike({lon: -179.9})).toBe('1 strike within 10 km');
  });

  it.each([
    ['11 km away', {lat: 60.1}],
    ['30 minutes old', {time: -30 * MINUTE_MS}],
    ['after the selected time', {time: 1}],
  ])('ignores a strike that is %s', (_, overrides) => {
    expect(describeStrike(overrides)).toBe('None detected within 10 km');
  });
});
