import {createLitMoonPath} from 'domain/astronomy/moonShape';

it.each([
  ['a waxing crescent on the right', 60, 'M0 -10A10 10 0 0 1 0 10A5 10 0 0 0 0 -10z'],
  ['a waxing gibbous Moon on the right', 120, 'M0 -10A10 10 0 0 1 0 10A5 10 0 0 1 0 -10z'],
  ['a waning crescent on the left', 300, 'M0 -10A10 10 0 0 0 0 10A5 10 0 0 1 0 -10z'],
])('lights %s in the northern hemisphere', (_, phaseAngle, expected) => {
  expect(createLitMoonPath(phaseAngle, 38, 10)).toBe(expected);
});

it('mirrors the Moon in the southern hemisphere', () => {
  expect(createLitMoonPath(60, -37, 10)).toBe(createLitMoonPath(300, 38, 10));
});
