import {useCallback} from 'react';

import {useServices} from 'hooks/useServices';
import {useAppDispatch, useAppSelector} from 'hooks/useStore';
import {logger} from 'logging/logger';
import {syncAlerts} from 'store/alerts/syncAlerts';

interface AlertSyncResult {
  /** Whether the last sync failed. */
  hasFailed: boolean;
  startSync: () => void;
}

export const useAlertSync = (): AlertSyncResult => {
  const services = useServices();
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state => state.alertSync.hasFailed);
  const startSync = useCallback(() => {
    syncAlerts(services, dispatch).catch((error: unknown) => logger.warn(`Cannot sync alerts: ${String(error)}`));
  }, [services, dispatch]);
  return {hasFailed, startSync};
};
