import {insertRow} from 'database/rows';
import {Station, stationSchema} from 'domain/stations/station';
import {SqlExecutor} from 'services/Database';

const rowsSchema = stationSchema.array();

export const listStations = async (executor: SqlExecutor): Promise<Station[]> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM station ORDER BY rowid'));

export const insertStation = (executor: SqlExecutor, station: Station): Promise<void> =>
  // An invalid row would make every later `listStations` fail.
  insertRow(executor, 'station', stationSchema.parse(station));

/** The kind of a station never changes. */
export const updateStation = (executor: SqlExecutor, station: Station): Promise<void> => {
  const {id, name, host, mac, stationRef, secretRef, status, lastSeen} = stationSchema.parse(station);
  return executor.runStatement(
    'UPDATE station SET name = ?, host = ?, mac = ?, stationRef = ?, secretRef = ?, status = ?, lastSeen = ? WHERE id = ?',
    [name, host, mac, stationRef, secretRef, status, lastSeen, id],
  );
};

/** Replaces the station's previous location and the location's previous station. A null `locationId` unlinks the station. */
export const linkStation = async (transaction: SqlExecutor, stationId: string, locationId: string | null): Promise<void> => {
  await transaction.runStatement('UPDATE location SET stationId = NULL WHERE stationId = ?', [stationId]);
  await transaction.runStatement('UPDATE location SET stationId = ? WHERE id = ?', [stationId, locationId]);
};

/** Foreign keys delete its observations and unlink its location. */
export const deleteStation = (executor: SqlExecutor, id: string): Promise<void> =>
  executor.runStatement('DELETE FROM station WHERE id = ?', [id]);
