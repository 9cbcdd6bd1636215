import * as fc from 'fast-check';

import {parseSensorValue} from 'domain/stations/sensorUnits';

it.each([
  ['-14.2 C', 'temp', -14.2],
  ['50 ℉', 'temp', 10],
  ['50 ºF', 'temp', 10],
  ['10 MPH', 'speed', 16.09],
  ['10 knots', 'speed', 18.52],
  ['10 ft/s', 'speed', 10.97],
  ['1000 fpm', 'speed', 18.29],
  ['4 BFT', 'speed', 24.08],
  ['29.92 inHg', 'pressure', 1013.21],
  ['760 mmHg', 'pressure', 1013.25],
  ['0.5 in/Hr', 'rainRate', 12.7],
  ['5 nmi', 'distance', 9.26],
  ['71%', 'dimensionless', 71],
])('converts %s', (text, quantity, expected) => {
  expect(parseSensorValue(text, quantity)).toBeCloseTo(expected);
});

it.each(['--', '--.- km/h', 'None', 'N/A', '', '-', '3 furlongs', '3', '3,5 km/h', '3 constructor', '-1 BFT', undefined])(
  'gives null for the speed %p',
  text => {
    expect(parseSensorValue(text, 'speed')).toBeNull();
  },
);

it('gives a finite number or null for any text', () => {
  fc.assert(
    fc.property(fc.double(), fc.constantFrom(' mph', ' BFT', ' km/h', 'e', ''), (number, unit) => {
      const value = parseSensorValue(`${number}${unit}`, 'speed');
      return value === null || Number.isFinite(value);
    }),
    {seed: 1},
  );
});
