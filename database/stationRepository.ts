import {insertRow} from 'database/rows';
import {Station, stationSchema} from 'domain/stations/station';
import {SqlExecutor} from 'services/Database';

const rowsSchema = stationSchema.array();

export const listStations = async (executor: SqlExecutor): Promise<Station[]> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM station ORDER BY rowid'));

export const insertStation = (executor: SqlExecutor, station: Station): Promise<void> =>
  // An invalid row would make every later `listStations` fail.
  insertRow(executor, 'station', stationSchema.parse(station));
