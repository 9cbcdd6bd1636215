import {stepLightningKm} from 'domain/alerts/alertSubscription';

it.each([
  [1, -1, 1],
  [9, 1, 10],
  [10, 1, 15],
  [10, -1, 9],
  [12, 1, 15],
  [12, -1, 10],
  [50, 1, 50],
])('steps from %i km in direction %i to %i km', (lightningKm, direction, expectedKm) => {
  expect(stepLightningKm(lightningKm, direction)).toBe(expectedKm);
});
