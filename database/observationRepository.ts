import {insertOrReplaceRows} from 'database/bulkInsert';
import {Observation, observationSchema} from 'domain/stations/observation';
import {SqlExecutor} from 'services/Database';

const rowsSchema = observationSchema.array();

export const listObservations = async (executor: SqlExecutor): Promise<Observation[]> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM observation ORDER BY stationId, time'));

/** Replaces an observation of the same station and time. */
export const insertObservations = (executor: SqlExecutor, observations: Observation[]): Promise<void> =>
  insertOrReplaceRows(executor, 'observation', Object.keys(observationSchema.shape), observations);
