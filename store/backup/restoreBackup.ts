import {omit} from 'es-toolkit';

import {scheduleSecretCleanup} from 'database/secretCleanupRepository';
import {updateSettings} from 'database/settingsRepository';
import {listStations} from 'database/stationRepository';
import {replaceUserData} from 'database/userDataRepository';
import {Backup} from 'domain/backup/backupFormat';
import {Dashboard} from 'domain/dashboard';
import {Station} from 'domain/stations/station';
import {Services} from 'services';
import {deleteUnusedPhotos} from 'store/photosApi';
import {deleteUnusedStationKeys, writeStationKeys} from 'store/stations/stationKeys';

/** Writes the photos under new names. Returns the dashboards that refer to them. */
const stagePhotos = async ({createUuid, photoStorage}: Services, {dashboards, photos}: Backup): Promise<Dashboard[]> => {
  const stagedFileNames = new Map<string | null, string>();
  for (const {fileName, jpegBase64} of photos) {
    const stagedFileName = `${createUuid()}.jpg`;
    await photoStorage.writePhoto(stagedFileName, jpegBase64);
    stagedFileNames.set(fileName, stagedFileName);
  }
  return dashboards.map(dashboard => ({...dashboard, photoUri: stagedFileNames.get(dashboard.photoUri) ?? null}));
};

/** The same station on this phone, whose keys stay in use when the backup has none. */
export const findSavedStation = (savedStations: Station[], {id, kind}: Pick<Station, 'id' | 'kind'>): Station | undefined =>
  savedStations.find(station => station.id === id && station.kind === kind);

/** Writes the keys under new references. Returns the stations that refer to them. */
const stageStationKeys = async ({createUuid, database, secureStorage}: Services, backup: Backup): Promise<Station[]> => {
  const savedStations = await listStations(database);
  await scheduleSecretCleanup(
    database,
    savedStations.map(({secretRef}) => secretRef),
  );
  const stations: Station[] = [];
  for (const station of backup.stations) {
    const keys = backup.stationKeys.find(({stationId}) => stationId === station.id);
    const savedStation = findSavedStation(savedStations, station);
    const secretRef = savedStation && !keys ? savedStation.secretRef : createUuid();
    if (keys) {
      await scheduleSecretCleanup(database, [secretRef]);
      await writeStationKeys(secureStorage, secretRef, omit(keys, ['stationId']));
    }
    stations.push({...station, secretRef});
  }
  return stations;
};

/** Deletes what an import replaced, or what it staged and did not commit. A failure is only logged: the next call deletes what is left. */
export const deleteUnusedPhotosAndKeys = async (services: Services): Promise<void> => {
  await deleteUnusedPhotos(services);
  await deleteUnusedStationKeys(services);
};

/**
 * Replaces the user's data atomically. No photo or key is overwritten, and only the database refers to them, so its commit switches all
 * three stores at once. If the process ends before the cleanup, the next launch runs it.
 */
export const restoreBackup = async (services: Services, backup: Backup): Promise<void> => {
  try {
    const dashboards = await stagePhotos(services, backup);
    const stations = await stageStationKeys(services, backup);
    const alertSubscriptions = backup.alertSubscriptions.map(subscription => ({...subscription, pushToken: null}));
    await services.database.runTransaction(async transaction => {
      await replaceUserData(transaction, {...backup, dashboards, stations, alertSubscriptions});
      await updateSettings(transaction, backup.settings);
    });
  } finally {
    await deleteUnusedPhotosAndKeys(services);
  }
};
