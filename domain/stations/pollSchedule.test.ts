import {range} from 'es-toolkit';

import {listDueStations} from 'domain/stations/pollSchedule';
import {DAY_MS, MINUTE_MS} from 'domain/time/instant';
import {createOverview} from 'tests/support/stations';

const NOW = Date.parse('2026-06-01T12:00:02Z');

/** Returns the ids of the stations that are polled in each minute of a day. */
const simulateDay = (kind, stationCount) => {
  const overviews = range(stationCount).map(index => createOverview(kind, {}, String(index)));
  return range(NOW, NOW + DAY_MS, MINUTE_MS).map(now =>
    listDueStations(overviews, now).map(({station, pollState}) => {
      pollState.polledAt = now;
      return station.id;
    }),
  );
};

it.each([
  ['local', 1440],
  ['cloud', 288],
  ['network', 288],
])('polls a %s station %i times a day', (kind, pollCount) => {
  expect(simulateDay(kind, 1).flat()).toHaveLength(pollCount);
});

it('polls again in the next minute although the previous poll started late', () => {
  expect(listDueStations([createOverview('local', {polledAt: NOW - 57_000})], NOW)).toHaveLength(1);
});

it('polls after the clock was set back', () => {
  expect(listDueStations([createOverview('cloud', {polledAt: NOW + DAY_MS})], NOW)).toHaveLength(1);
});

it.each([4, 5, 6, 20])("leaves 300 of a key's 1,500 daily requests unused when it polls %i network stations", stationCount => {
  expect(simulateDay('network', stationCount).flat().length).toBeLessThan(1200);
});

it('starts at most 8 polls of a kind in a minute, and starves no station', () => {
  const minutes = simulateDay('local', 20);

  expect(Math.max(...minutes.map(ids => ids.length))).toBe(8);
  expect(new Set(minutes.slice(-3).flat()).size).toBe(20);
});
