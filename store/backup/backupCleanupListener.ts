import {reportAppOpened} from 'store/appEvents';
import {deleteUnusedPhotosAndKeys} from 'store/backup/restoreBackup';
import {StartListening} from 'store/StartListening';

/** Deletes the copy of the last export, and what an interrupted import left behind. */
export const registerBackupCleanupListener = (startListening: StartListening): void => {
  startListening({
    actionCreator: reportAppOpened,
    effect: async (_, {extra: services}) => {
      await deleteUnusedPhotosAndKeys(services);
      services.fileTransfer.deleteTemporaryFiles();
    },
  });
};
