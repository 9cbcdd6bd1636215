import {formatCompassDirection} from 'domain/compass';

it.each([
  [0, 'N'],
  [22, 'N'],
  [23, 'NE'],
  [225, 'SW'],
  [350, 'N'],
  [360, 'N'],
  [-90, 'W'],
  [null, '–'],
])('formats a bearing of %s as %s', (degrees, expected) => {
  expect(formatCompassDirection(degrees)).toBe(expected);
});
