import {BackupError} from 'domain/backup/BackupError';
import {encodeBackupFile} from 'domain/backup/backupFile';
import {getLocalDate} from 'domain/time/localDate';
import {Services} from 'services';
import {ServiceError} from 'services/ServiceError';
import {api, createQueryFn} from 'store/api';
import {BackupOptions, createBackup} from 'store/backup/createBackup';

const exportBackup = async (services: Services, options: BackupOptions): Promise<null> => {
  const {clock, fileTransfer, regionSettings} = services;
  const fileName = `clearspell-backup-${getLocalDate(clock.getTime(), regionSettings.timezone)}.json`;
  try {
    await fileTransfer.shareJsonFile(fileName, encodeBackupFile(await createBackup(services, options)));
    return null;
  } catch (error) {
    throw error instanceof BackupError ? new ServiceError('invalidRequest', error.message) : error;
  }
};

export const backupApi = api.injectEndpoints({
  endpoints: build => ({
    /** Fails with "invalidRequest" if the file would exceed the size limit. */
    exportBackup: build.mutation<null, BackupOptions>({queryFn: createQueryFn(exportBackup)}),
  }),
});

export const {useExportBackupMutation} = backupApi;
