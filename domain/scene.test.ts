import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {selectScene} from 'domain/scene';

it.each([
  ['day', 'noon in Lisbon', TOWNS.lisbon, '2026-06-01T12:00:00Z'],
  ['twilight', 'sunset in Lisbon', TOWNS.lisbon, '2026-06-01T19:55:00Z'],
  ['night', 'midnight in Lisbon', TOWNS.lisbon, '2026-06-01T23:00:00Z'],
  ['day', 'midnight of the polar day', {lat: 78.22, lon: 15.63}, '2026-06-21T23:00:00Z'],
  ['night', 'noon of the polar night', {lat: 78.22, lon: 15.63}, '2026-12-21T11:00:00Z'],
])('selects the %s scene at %s', (expectedPhase, _, position, time) => {
  expect(selectScene(0, Date.parse(time), position)).toMatchObject({kind: 'clear', phase: expectedPhase});
});

it('does not select the clear scene for a missing condition', () => {
  expect(selectScene(null, 0, TOWNS.lisbon).kind).toBe('unknown');
});

it('has a full Moon during the lunar eclipse of 2025-03-14', () => {
  expect(selectScene(0, Date.parse('2025-03-14T06:55:00Z'), {lat: 40.71, lon: -74.01}).moon.phaseAngle).toBeCloseTo(180, 1);
});

it('has no Moon by day', () => {
  expect(selectScene(0, Date.parse('2026-06-01T12:00:00Z'), TOWNS.lisbon).moon).toBeUndefined();
});
