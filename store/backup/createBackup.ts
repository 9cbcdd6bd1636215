import {compact, flatMapAsync, omit, uniq} from 'es-toolkit';

import {getSettings} from 'database/settingsRepository';
import {readUserData} from 'database/userDataRepository';
import {Backup, BACKUP_VERSION, JPEG_BASE64_PREFIX} from 'domain/backup/backupFormat';
import {Dashboard} from 'domain/dashboard';
import {Station} from 'domain/stations/station';
import {Services} from 'services';
import {readStationKeys} from 'store/stations/stationKeys';

export interface BackupOptions {
  includesStationKeys: boolean;
}

const readPhotos = ({photoStorage}: Services, dashboards: Dashboard[]): Promise<Backup['photos']> =>
  flatMapAsync(uniq(compact(dashboards.map(({photoUri}) => photoUri))), async fileName => {
    const jpegBase64 = await photoStorage.readPhoto(fileName);
    return jpegBase64?.startsWith(JPEG_BASE64_PREFIX) ? [{fileName, jpegBase64}] : [];
  });

const readAllStationKeys = ({secureStorage}: Services, stations: Station[]): Promise<Backup['stationKeys']> =>
  flatMapAsync(stations, async ({id, secretRef}) => {
    const keys = await readStationKeys(secureStorage, secretRef);
    return keys ? [{stationId: id, ...keys}] : [];
  });

export const createBackup = async (services: Services, {includesStationKeys}: BackupOptions): Promise<Backup> => {
  const data = await services.database.runTransaction(async transaction => ({
    settings: await getSettings(transaction),
    ...(await readUserData(transaction)),
  }));
  const photos = await readPhotos(services, data.dashboards);
  const fileNames = new Set<string | null>(photos.map(({fileName}) => fileName));
  return {
    version: BACKUP_VERSION,
    exportedAt: new Date(services.clock.getTime()).toISOString(),
    ...data,
    // A reference to a missing or corrupt photo would make the import reject the file.
    dashboards: data.dashboards.map(dashboard => (fileNames.has(dashboard.photoUri) ? dashboard : {...dashboard, photoUri: null})),
    alertSubscriptions: data.alertSubscriptions.map(subscription => omit(subscription, ['pushToken'])),
    stations: data.stations.map(station => omit(station, ['secretRef'])),
    stationKeys: includesStationKeys ? await readAllStationKeys(services, data.stations) : [],
    photos,
  };
};
