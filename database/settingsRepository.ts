import {mapValues} from 'es-toolkit';
import {z} from 'zod';

import {jsonColumnSchema} from 'database/rows';
import {Settings, settingsSchema} from 'domain/settings';
import {SqlExecutor} from 'services/Database';

const rowsSchema = z.object({name: z.string(), value: z.string()}).array();

/** The value of a setting whose row is corrupt. Such a row can have held an opt-out of analytics. */
const FALLBACK_SETTINGS: Settings = settingsSchema.parse({isAnalyticsEnabled: false});

export const getSettings = async (executor: SqlExecutor): Promise<Settings> => {
  const rows = rowsSchema.parse(await executor.queryRows('SELECT name, value FROM setting'));
  const values = mapValues(settingsSchema.shape, (valueSchema: z.ZodType, name) => {
    const row = rows.find(candidate => candidate.name === name);
    return row && jsonColumnSchema.pipe(valueSchema).catch(FALLBACK_SETTINGS[name]).parse(row.value);
  });
  return settingsSchema.parse(values);
};

export const updateSettings = async (transaction: SqlExecutor, changes: Partial<Settings>): Promise<void> => {
  for (const [name, value] of Object.entries(changes)) {
    await transaction.runStatement('INSERT OR REPLACE INTO setting (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]);
  }
};
