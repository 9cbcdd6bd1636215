import {useCallback, useState} from 'react';

import {BackupError} from 'domain/backup/BackupError';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {logger} from 'logging/logger';
import {reportBackupImportFailure} from 'store/appEvents';
import {importBackup} from 'store/backup/importBackup';
import {pickBackup, PickedBackup} from 'store/backup/pickBackup';
import {showToast} from 'store/toastSlice';

type ImportState = {status: 'idle' | 'reading' | 'importing'} | ({status: 'previewing'} & PickedBackup) | {status: 'failed'; cause: string};

interface BackupImport {
  state: ImportState;
  pickFile: () => Promise<void>;
  confirmImport: () => Promise<void>;
  cancelImport: () => void;
}

/** Keeps the picked backup in component state, because its keys must stay out of the store. */
export const useBackupImport = (onImported?: () => void): BackupImport => {
  const dispatch = useAppDispatch();
  const services = useServices();
  const [state, setState] = useState<ImportState>({status: 'idle'});

  const reportFailure = useCallback(
    (error: unknown, unexpectedCause: string) => {
      logger.warn(`Cannot import the backup: ${String(error)}`);
      dispatch(reportBackupImportFailure());
      setState({status: 'failed', cause: error instanceof BackupError ? error.message : unexpectedCause});
    },
    [dispatch],
  );

  const pickFile = useCallback(async () => {
    setState({status: 'reading'});
    try {
      const pickedBackup = await pickBackup(services);
      setState(pickedBackup ? {status: 'previewing', ...pickedBackup} : {status: 'idle'});
    } catch (error) {
      reportFailure(error, "The file couldn't be opened. If it is in cloud storage, download it first.");
    }
  }, [reportFailure, services]);

  const confirmImport = useCallback(async () => {
    if (state.status !== 'previewing') {
      return;
    }
    setState({status: 'importing'});
    try {
      await dispatch(importBackup(state.backup));
    } catch (error) {
      reportFailure(error, "The backup couldn't be saved. Check your phone's free storage and try again.");
      return;
    }
    setState({status: 'idle'});
    dispatch(showToast('Backup restored'));
    onImported?.();
  }, [dispatch, onImported, reportFailure, state]);

  const cancelImport = useCallback(() => setState({status: 'idle'}), []);

  return {state, pickFile, confirmImport, cancelImport};
};
