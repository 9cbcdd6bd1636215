import {jsonColumnSchema} from 'database/rows';
import {completeSecretCleanup, listUnusedSecretRefs} from 'database/secretCleanupRepository';
import {StationKeys, stationKeysSchema} from 'domain/stations/station';
import {logger} from 'logging/logger';
import {Services} from 'services';
import {SecureStorage} from 'services/SecureStorage';

// RTK Query keeps the argument and the result of an endpoint in actions and in the state, so keys must never be part of either.

/** The prefix keeps a `secretRef` from a backup file from naming any other secret. */
const getStorageKey = (secretRef: string): string => `station.${secretRef}`;

/** Null if no keys are stored, as after the import of a backup without them. */
export const readStationKeys = async (secureStorage: SecureStorage, secretRef: string): Promise<StationKeys | null> =>
  jsonColumnSchema.pipe(stationKeysSchema).safeParse(await secureStorage.getSecret(getStorageKey(secretRef))).data ?? null;

export const writeStationKeys = (secureStorage: SecureStorage, secretRef: string, keys: StationKeys): Promise<void> =>
  secureStorage.setSecret(getStorageKey(secretRef), JSON.stringify(keys));

/** Deletes the keys that are scheduled for cleanup and belong to no station. A failure is only logged: the next call deletes what is left. */
export const deleteUnusedStationKeys = async ({database, secureStorage}: Services): Promise<void> => {
  try {
    for (const secretRef of await listUnusedSecretRefs(database)) {
      await secureStorage.deleteSecret(getStorageKey(secretRef));
      await completeSecretCleanup(database, secretRef);
    }
  } catch (error) {
    logger.warn(`Cannot delete unused station keys: ${String(error)}`);
  }
};
