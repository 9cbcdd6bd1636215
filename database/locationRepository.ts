import {booleanColumnSchema, insertRow} from 'database/rows';
import {Location, locationSchema} from 'domain/location';
import {SqlExecutor} from 'services/Database';

const rowsSchema = locationSchema.extend({isCurrent: booleanColumnSchema}).array();

export const listLocations = async (executor: SqlExecutor): Promise<Location[]> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM location ORDER BY "order"'));

/** Falls back to the first location when `id` matches none. Null when no location is saved. */
export const findLocationOrFirst = async (executor: SqlExecutor, id: string | null): Promise<Location | null> => {
  const rows = await executor.queryRows('SELECT * FROM location ORDER BY id IS ? DESC, "order" LIMIT 1', [id]);
  return rowsSchema.parse(rows)[0] ?? null;
};

export const insertLocation = (executor: SqlExecutor, location: Location): Promise<void> => insertRow(executor, 'location', location);
