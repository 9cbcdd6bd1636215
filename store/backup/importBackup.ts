import {Backup} from 'domain/backup/backupFormat';
import {api} from 'store/api';
import {reportBackupImported} from 'store/appEvents';
import {restoreBackup} from 'store/backup/restoreBackup';
import {AppThunk} from 'store/createStore';

/** A plain thunk, because RTK Query would keep `backup`, and so its keys, in actions. Listeners match `reportBackupImported`. */
export const importBackup =
  (backup: Backup): AppThunk<void> =>
  async (dispatch, _, services) => {
    await restoreBackup(services, backup);
    dispatch(api.util.invalidateTags(['Dashboard', 'Forecast', 'Location', 'Settings']));
    dispatch(reportBackupImported());
  };
