import {z} from 'zod';

import {jsonColumnSchema} from 'database/rows';
import {Settings, settingsSchema} from 'domain/settings';
import {SqlExecutor} from 'services/Database';

const rowsSchema = z.object({name: z.string(), value: jsonColumnSchema}).array();

export const getSettings = async (executor: SqlExecutor): Promise<Settings> => {
  const rows = rowsSchema.parse(await executor.queryRows('SELECT name, value FROM setting'));
  return settingsSchema.parse(Object.fromEntries(rows.map(({name, value}) => [name, value])));
};

export const updateSettings = async (transaction: SqlExecutor, changes: Partial<Settings>): Promise<void> => {
  for (const [name, value] of Object.entries(changes)) {
    await transaction.runStatement('INSERT OR REPLACE INTO setting (name, value) VALUES (?, ?)', [name, JSON.stringify(value)]);
  }
};
