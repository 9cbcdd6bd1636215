import {range} from 'es-toolkit';

import {insertObservations, listObservations, pruneObservations} from 'database/observationRepository';
import {insertStation} from 'database/stationRepository';
import {DAY_MS, MINUTE_MS} from 'domain/time/instant';
import {createTestReading, createTestStation, STATION_ID} from 'tests/support/stations';
import {createTestServices} from 'tests/support/testServices';

const NOW = Date.parse('2026-06-01T12:00:00Z');

const listTimesAfterPruning = async times => {
  const {database} = createTestServices();
  await insertStation(database, createTestStation());
  await insertObservations(
    database,
    times.map(time => createTestReading(time).observation),
  );
  await pruneObservations(database, STATION_ID, NOW);
  return (await listObservations(database)).map(({time}) => new Date(time).toISOString().slice(5, 16));
};

it('keeps the newest recent observation of every 5 minutes', async () => {
  expect(await listTimesAfterPruning(range(NOW - 7 * MINUTE_MS, NOW - MINUTE_MS, MINUTE_MS))).toEqual(['06-01T11:54', '06-01T11:58']);
});

it('keeps the older observation that is nearest to each hour', async () => {
  const times = ['09:40', '09:58', '10:05', '10:40'].map(time => Date.parse(`2026-05-20T${time}Z`));

  expect(await listTimesAfterPruning(times)).toEqual(['05-20T09:58', '05-20T10:40']);
});

it('keeps about 1,000 rows of 40 days of polls, none older than 30 days', async () => {
  const times = await listTimesAfterPruning(range(NOW - 40 * DAY_MS, NOW, 5 * MINUTE_MS));

  expect(times).toHaveLength(1007);
  expect(times[0]).toBe('05-02T12:00');
});
