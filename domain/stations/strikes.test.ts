import {findNewStrike} from 'domain/stations/strikes';
import {DAY_MS, HOUR_MS, MINUTE_MS} from 'domain/time/instant';
import {createTestReading} from 'tests/support/stations';

const NOW = Date.parse('2026-06-01T12:00:00Z');

const createStrikeReading = (time, count, lastStrike) => createTestReading(time, {count, km: 8, lastStrike});

it('finds a strike of two minutes ago in the first reading', () => {
  expect(findNewStrike(createStrikeReading(NOW, 1, NOW - 120_000), null, NOW)).toEqual({time: NOW - 120_000, distanceKm: 8});
});

it('ignores an old strike in the first reading', () => {
  expect(findNewStrike(createStrikeReading(NOW, 1, NOW - HOUR_MS), null, NOW)).toBeNull();
});

it('ignores the strike that the previous reading had', () => {
  const previousReading = createStrikeReading(NOW - MINUTE_MS, 1, NOW - 120_000);

  expect(findNewStrike(createStrikeReading(NOW, 1, NOW - 120_000), previousReading, NOW)).toBeNull();
});

it('ignores a storm that ended while the app was closed', () => {
  const previousReading = createStrikeReading(NOW - 5 * HOUR_MS, 0, NOW - 30 * DAY_MS);

  expect(findNewStrike(createStrikeReading(NOW, 40, NOW - HOUR_MS), previousReading, NOW)).toBeNull();
});

it('ignores an old strike whose time shifts with daylight saving', () => {
  const previousReading = createStrikeReading(NOW - MINUTE_MS, 0, NOW - 30 * DAY_MS);

  expect(findNewStrike(createStrikeReading(NOW, 0, NOW - 30 * DAY_MS + HOUR_MS), previousReading, NOW)).toBeNull();
});

it('finds a strike after the count was reset at midnight', () => {
  const previousReading = createStrikeReading(NOW - MINUTE_MS, 50, NOW - HOUR_MS);

  expect(findNewStrike(createStrikeReading(NOW, 1, NOW), previousReading, NOW)).toEqual({time: NOW, distanceKm: 8});
});

it("finds a strike by its count when the gateway's clock is hours behind", () => {
  const previousReading = createStrikeReading(NOW - MINUTE_MS, 0, null);

  expect(findNewStrike(createStrikeReading(NOW, 1, NOW - 2 * HOUR_MS), previousReading, NOW)).toEqual({time: NOW, distanceKm: 8});
});
