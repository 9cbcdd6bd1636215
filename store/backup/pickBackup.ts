import {filterAsync} from 'es-toolkit';

import {listLocations} from 'database/locationRepository';
import {getSettings} from 'database/settingsRepository';
import {listStations} from 'database/stationRepository';
import {countUserData} from 'database/userDataRepository';
import {decodeBackupFile, validateBackupSize} from 'domain/backup/backupFile';
import {Backup} from 'domain/backup/backupFormat';
import {BackupPreview, createBackupPreview, DeviceState} from 'domain/backup/backupPreview';
import {parseBackup} from 'domain/backup/parseBackup';
import {requiresKeys} from 'domain/stations/kinds';
import {Services} from 'services';
import {listPermissionsWithStatus} from 'store/backup/backupPermissions';
import {findSavedStation} from 'store/backup/restoreBackup';
import {readStationKeys} from 'store/stations/stationKeys';

export interface PickedBackup {
  fileName: string;
  backup: Backup;
  preview: BackupPreview;
}

const listStationsWithoutKeys = async ({database, secureStorage}: Services, backup: Backup): Promise<Backup['stations']> => {
  const savedStations = await listStations(database);
  return filterAsync(backup.stations, async station => {
    if (!requiresKeys(station.kind) || backup.stationKeys.some(({stationId}) => stationId === station.id)) {
      return false;
    }
    const savedStation = findSavedStation(savedStations, station);
    return savedStation === undefined || (await readStationKeys(secureStorage, savedStation.secretRef)) === null;
  });
};

const readDeviceState = async (services: Services, backup: Backup): Promise<DeviceState> => ({
  locations: await listLocations(services.database),
  entryCounts: {...(await countUserData(services.database)), photos: (await services.photoStorage.listFileNames()).length},
  isAnalyticsEnabled: (await getSettings(services.database)).isAnalyticsEnabled,
  deniedPermissions: await listPermissionsWithStatus(services, 'denied'),
  stationNamesWithoutKeys: (await listStationsWithoutKeys(services, backup)).map(({name}) => name),
});

/** Lets the user choose a file, and validates it without changing anything. Null if the user cancels. */
export const pickBackup = async (services: Services): Promise<PickedBackup | null> => {
  try {
    const file = await services.fileTransfer.pickFile();
    if (file === null) {
      return null;
    }
    validateBackupSize(file.sizeBytes);
    const parsedBackup = parseBackup(decodeBackupFile(await file.readBytes()));
    const {backup} = parsedBackup;
    return {fileName: file.name, backup, preview: createBackupPreview(parsedBackup, await readDeviceState(services, backup))};
  } finally {
    services.fileTransfer.deleteTemporaryFiles();
  }
};
