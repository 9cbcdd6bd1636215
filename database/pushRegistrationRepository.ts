import {z} from 'zod';

import {jsonColumnSchema} from 'database/rows';
import {pushPreferencesSchema, PushRegistration} from 'domain/alerts/pushRegistration';
import {SqlExecutor} from 'services/Database';

// Unreadable preferences count as unknown, so they are sent again.
const rowsSchema = z
  .object({locationId: z.string(), preferences: jsonColumnSchema.pipe(pushPreferencesSchema.nullable()).catch(null)})
  .array();

export const listPushRegistrations = async (executor: SqlExecutor): Promise<PushRegistration[]> =>
  rowsSchema.parse(await executor.queryRows('SELECT * FROM pushRegistration'));

export const savePushRegistration = (executor: SqlExecutor, {locationId, preferences}: PushRegistration): Promise<void> =>
  executor.runStatement('INSERT OR REPLACE INTO pushRegistration (locationId, preferences) VALUES (?, ?)', [
    locationId,
    JSON.stringify(preferences),
  ]);

export const deletePushRegistration = (executor: SqlExecutor, locationId: string): Promise<void> =>
  executor.runStatement('DELETE FROM pushRegistration WHERE locationId = ?', [locationId]);
