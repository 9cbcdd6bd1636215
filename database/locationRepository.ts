import {booleanColumnSchema, insertRow} from 'database/rows';
import {Location, locationSchema, NewLocation} from 'domain/location';
import {SqlExecutor} from 'services/Database';

const rowsSchema = locationSchema.extend({isCurrent: booleanColumnSchema}).array();

export const listLocations = async (executor: SqlExecutor): Promise<Location[]> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM location ORDER BY "order"'));

/** Falls back to the first location when `id` matches none. Null when no location is saved. */
export const findLocationOrFirst = async (
  executor: SqlExecutor,
  id: string | null,
  {includesCurrent = true} = {},
): Promise<Location | null> => {
  const rows = await executor.queryRows('SELECT * FROM location WHERE ? OR NOT isCurrent ORDER BY id IS ? DESC, "order" LIMIT 1', [
    includesCurrent,
    id,
  ]);
  return rowsSchema.parse(rows)[0] ?? null;
};

export const insertLocation = (executor: SqlExecutor, location: Location): Promise<void> => insertRow(executor, 'location', location);

export const findLocation = async (executor: SqlExecutor, id: string): Promise<Location | null> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM location WHERE id = ?', [id]))[0] ?? null;

export const findCurrentLocation = async (executor: SqlExecutor): Promise<Location | null> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM location WHERE isCurrent'))[0] ?? null;

/** Also deletes the cached forecasts, which describe the previous position. */
export const moveCurrentLocation = async (
  transaction: SqlExecutor,
  {lat, lon, timezone, elevation, nearestTown = null}: NewLocation,
): Promise<void> => {
  await transaction.runStatement('UPDATE location SET lat = ?, lon = ?, timezone = ?, elevation = ?, nearestTown = ? WHERE isCurrent', [
    lat,
    lon,
    timezone,
    elevation,
    nearestTown,
  ]);
  await transaction.runStatement('DELETE FROM forecastCache WHERE locationId IN (SELECT id FROM location WHERE isCurrent)');
};

/** The current location keeps its name. */
export const renameLocation = (executor: SqlExecutor, {id, name}: Pick<Location, 'id' | 'name'>): Promise<void> =>
  executor.runStatement('UPDATE location SET name = ? WHERE id = ? AND NOT isCurrent', [name, id]);

export const reorderLocations = async (transaction: SqlExecutor, locations: Location[]): Promise<void> => {
  for (const [order, {id}] of locations.entries()) {
    await transaction.runStatement('UPDATE location SET "order" = ? WHERE id = ?', [order, id]);
  }
};

/** Foreign keys delete everything that belongs to the location. The last location is never deleted. */
export const deleteLocation = (executor: SqlExecutor, id: string): Promise<void> =>
  executor.runStatement('DELETE FROM location WHERE id = ? AND (SELECT count(*) FROM location) > 1', [id]);
