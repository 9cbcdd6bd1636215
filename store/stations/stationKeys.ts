import {jsonColumnSchema} from 'database/rows';
import {StationKeys, stationKeysSchema} from 'domain/stations/station';
import {SecureStorage} from 'services/SecureStorage';

// RTK Query keeps the argument and the result of an endpoint in actions and in the state, so keys must never be part of either.

/** The prefix keeps a `secretRef` from a backup file from naming any other secret. */
const getStorageKey = (secretRef: string): string => `station.${secretRef}`;

/** Null if no keys are stored, as after the import of a backup without them. */
export const readStationKeys = async (secureStorage: SecureStorage, secretRef: string): Promise<StationKeys | null> =>
  jsonColumnSchema.pipe(stationKeysSchema).safeParse(await secureStorage.getSecret(getStorageKey(secretRef))).data ?? null;

export const writeStationKeys = (secureStorage: SecureStorage, secretRef: string, keys: StationKeys): Promise<void> =>
  secureStorage.setSecret(getStorageKey(secretRef), JSON.stringify(keys));

export const deleteStationKeys = (secureStorage: SecureStorage, secretRef: string): Promise<void> =>
  secureStorage.deleteSecret(getStorageKey(secretRef));
