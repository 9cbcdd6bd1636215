import {isLightningNotificationDue} from 'domain/alerts/nearbyStrike';
import {MINUTE_MS} from 'domain/time/instant';

const createStrike = (source, minutes, distanceKm) => ({locationId: 'location', source, time: minutes * MINUTE_MS, distanceKm});

it.each([
  ['the first strike', null, createStrike('station', 0, 12)],
  ['a strike after 30 minutes', createStrike('server', 0, 12), createStrike('station', 30, 12)],
  ['a strike at half the distance', createStrike('server', 0, 12), createStrike('station', 1, 6)],
  ['every strike that the server sends after its own', createStrike('server', 0, 12), createStrike('server', 20, 12)],
  ['a strike after one that a wrong clock dated in the future', createStrike('station', 600, 12), createStrike('server', 0, 12)],
])('notifies of %s', (_, notifiedStrike, strike) => {
  expect(isLightningNotificationDue(strike, notifiedStrike)).toBe(true);
});

it.each([
  ["a station's strike just after the server's", createStrike('server', 0, 12), createStrike('station', 29, 7)],
  ["the server's late report of a station's strike", createStrike('station', 5, 12), createStrike('server', 4, 11)],
  ["a station's second strike", createStrike('station', 0, 12), createStrike('station', 1, 12)],
  ['half the distance if it is under 3 km nearer', createStrike('server', 0, 4), createStrike('station', 1, 2)],
])('does not notify of %s', (_, notifiedStrike, strike) => {
  expect(isLightningNotificationDue(strike, notifiedStrike)).toBe(false);
});
