import {z} from 'zod';

import {SqlExecutor} from 'services/Database';

// Secure storage cannot be listed, so this table remembers the secrets that an interrupted import could leave behind.

const rowsSchema = z.object({secretRef: z.string()}).array();

export const scheduleSecretCleanup = (executor: SqlExecutor, secretRefs: string[]): Promise<void> =>
  executor.runStatement('INSERT OR IGNORE INTO secretCleanup (secretRef) SELECT value FROM json_each(?)', [JSON.stringify(secretRefs)]);

/** The scheduled references that no station uses. */
export const listUnusedSecretRefs = async (executor: SqlExecutor): Promise<string[]> =>
  rowsSchema
    .parse(await executor.queryRows('SELECT secretRef FROM secretCleanup EXCEPT SELECT secretRef FROM station'))
    .map(({secretRef}) => secretRef);

export const completeSecretCleanup = (executor: SqlExecutor, secretRef: string): Promise<void> =>
  executor.runStatement('DELETE FROM secretCleanup WHERE secretRef = ?', [secretRef]);
