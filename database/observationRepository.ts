import {insertOrReplaceRows} from 'database/bulkInsert';
import {Observation, observationSchema} from 'domain/stations/observation';
import {RETENTION_MS} from 'domain/stations/providerAccuracy';
import {HOUR_MS, Instant, MINUTE_MS, TimeRange} from 'domain/time/instant';
import {SqlExecutor} from 'services/Database';
import {parseValidItems} from 'utils/parseValidItems';

/** Longer than the past part of any chart. */
const FINE_RESOLUTION_DURATION_MS = 26 * HOUR_MS;
const FINE_RESOLUTION_MS = 5 * MINUTE_MS;

/** SQL for the whole hour that is nearest to an observation's time, and for its distance from that hour. */
export const NEAREST_HOUR_SQL = `(time + ${HOUR_MS / 2}) / ${HOUR_MS} * ${HOUR_MS}`;
export const HOUR_OFFSET_SQL = `abs(time - ${NEAREST_HOUR_SQL})`;

export const listObservations = async (executor: SqlExecutor): Promise<Observation[]> =>
  parseValidItems(observationSchema, await executor.queryRows('SELECT * FROM observation ORDER BY stationId, time'));

/** Replaces an observation of the same station and time. */
export const insertObservations = (executor: SqlExecutor, observations: Observation[]): Promise<void> =>
  insertOrReplaceRows(executor, 'observation', Object.keys(observationSchema.shape), observations);

export const listObservationsInRange = async (executor: SqlExecutor, stationId: string, {start, end}: TimeRange): Promise<Observation[]> =>
  parseValidItems(
    observationSchema,
    await executor.queryRows('SELECT * FROM observation WHERE stationId = ? AND time >= ? AND time < ? ORDER BY time', [
      stationId,
      start,
      end,
    ]),
  );

export const deleteObservations = (executor: SqlExecutor, stationId: string): Promise<void> =>
  executor.runStatement('DELETE FROM observation WHERE stationId = ?', [stationId]);

/**
 * Keeps the newest observation of every 5 minutes for the charts, and before that the one nearest to each hour for provider accuracy.
 * With min(), SQLite takes the other selected columns from the row that has the minimum.
 */
export const pruneObservations = (executor: SqlExecutor, stationId: string, retentionTime: Instant): Promise<void> =>
  executor.runStatement(
    `DELETE FROM observation WHERE stationId = ?1 AND time NOT IN (
       SELECT max(time) FROM observation WHERE stationId = ?1 AND time >= ?2 GROUP BY time / ${FINE_RESOLUTION_MS}
       UNION ALL
       SELECT time FROM (
         SELECT time, min(${HOUR_OFFSET_SQL}) FROM observation
         WHERE stationId = ?1 AND time < ?2 AND time >= ?3 GROUP BY ${NEAREST_HOUR_SQL}
       )
     )`,
    [stationId, retentionTime - FINE_RESOLUTION_DURATION_MS, retentionTime - RETENTION_MS],
  );
