import {createListenerMiddleware, Middleware} from '@reduxjs/toolkit';

import {logger} from 'logging/logger';
import {Services} from 'services';
import {registerAlertSyncListener} from 'store/alerts/syncAlerts';
import {registerAnalyticsListener} from 'store/analyticsListener';
import {registerBackupCleanupListener} from 'store/backup/backupCleanupListener';
import {StartListening} from 'store/StartListening';
import {registerWindowNotificationListener} from 'store/windowNotifications';

/** A feature that reacts to other features' actions adds its function here. */
const LISTENER_REGISTRATIONS: ((startListening: StartListening) => void)[] = [
  registerAlertSyncListener,
  registerAnalyticsListener,
  registerBackupCleanupListener,
  registerWindowNotificationListener,
];

export const createListeners = (services: Services): Middleware => {
  const {middleware, startListening} = createListenerMiddleware({
    extra: services,
    onError: error => logger.warn(`A store listener failed: ${String(error)}`),
  });
  for (const registerListener of LISTENER_REGISTRATIONS) {
    registerListener(startListening as StartListening);
  }
  return middleware;
};
