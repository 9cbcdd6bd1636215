import {Backup} from 'domain/backup/backupFormat';
import {logger} from 'logging/logger';
import {api, SHARED_TAG_TYPES} from 'store/api';
import {reportBackupImported} from 'store/appEvents';
import {requestMissingPermissions} from 'store/backup/backupPermissions';
import {restoreBackup} from 'store/backup/restoreBackup';
import {AppThunk} from 'store/createStore';
import {currentLocationApi} from 'store/currentLocationApi';
import {dashboardsApi} from 'store/dashboardsApi';

/**
 * Rejects only if nothing was changed. It is a plain thunk because RTK Query would put `backup`, with its keys, into actions; listeners
 * match `reportBackupImported`.
 */
export const importBackup =
  (backup: Backup): AppThunk<void> =>
  async (dispatch, _, services) => {
    await restoreBackup(services, backup);
    await requestMissingPermissions(services, backup).catch((error: unknown) =>
      logger.warn(`Cannot request permissions: ${String(error)}`),
    );
    dispatch(api.util.invalidateTags([...SHARED_TAG_TYPES]));
    dispatch(reportBackupImported());
    // The backup's current location is where the exporting phone was.
    void dispatch(currentLocationApi.endpoints.updateCurrentLocation.initiate(undefined, {track: false}));
    await dispatch(dashboardsApi.util.getRunningQueryThunk('getSelectedDashboard', undefined));
  };
