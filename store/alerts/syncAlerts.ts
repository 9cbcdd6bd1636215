import {isAnyOf} from '@reduxjs/toolkit';
import {limitAsync, memoize} from 'es-toolkit';

import {Services} from 'services';
import {convertToFailure} from 'services/ServiceError';
import {alertSubscriptionsApi} from 'store/alerts/alertSubscriptionsApi';
import {recordSyncResult} from 'store/alerts/alertSyncSlice';
import {receivePushMessage} from 'store/alerts/receivePushMessage';
import {reconcileRegistrations} from 'store/alerts/reconcileRegistrations';
import {reportBackupImported} from 'store/appEvents';
import {currentLocationApi} from 'store/currentLocationApi';
import {locationsApi} from 'store/locationsApi';
import {notificationPermissionApi} from 'store/notificationPermissionApi';
import {ApiDispatch, StartListening} from 'store/StartListening';
import {chainSteps} from 'utils/chainSteps';

// The app and the background task have separate stores, but the same services.
const getExclusiveReconciler = memoize((services: Services) => limitAsync(() => reconcileRegistrations(services), 1));

const runSyncSteps = chainSteps<[Services, ApiDispatch]>([
  services => getExclusiveReconciler(services)(),
  (services, dispatch) => services.pushGateway.deliverPendingMessages(message => receivePushMessage(services, dispatch, message)),
]);

/** Brings the server's registrations up to date, then shows the alerts that are pending there. */
export const syncAlerts = async (services: Services, dispatch: ApiDispatch): Promise<void> => {
  try {
    await runSyncSteps(services, dispatch).catch((error: unknown) => {
      if (convertToFailure(error).kind !== 'unauthorized') {
        throw error;
      }
      // The installation had expired. The second pass registers every location with a new one.
      return runSyncSteps(services, dispatch);
    });
    dispatch(recordSyncResult({hasFailed: false}));
  } catch (error) {
    dispatch(recordSyncResult({hasFailed: true}));
    throw error;
  }
};

export const registerAlertSyncListener = (startListening: StartListening): void => {
  startListening({
    matcher: isAnyOf(
      alertSubscriptionsApi.endpoints.updateAlertChoices.matchFulfilled,
      currentLocationApi.endpoints.addCurrentLocation.matchFulfilled,
      currentLocationApi.endpoints.updateCurrentLocation.matchFulfilled,
      locationsApi.endpoints.deleteLocation.matchFulfilled,
      notificationPermissionApi.endpoints.requestNotificationPermission.matchFulfilled,
      reportBackupImported,
    ),
    effect: (_, {dispatch, extra}) => syncAlerts(extra, dispatch),
  });
};
