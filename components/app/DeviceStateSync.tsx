import {FC, useEffect} from 'react';
import {AppState} from 'react-native';

import {MINUTE_MS} from 'domain/time/instant';
import {useIsOnline} from 'hooks/useIsOnline';
import {useNow} from 'hooks/useNow';
import {useAppDispatch} from 'hooks/useStore';
import {api} from 'store/api';
import {useUpdateCurrentLocationMutation} from 'store/currentLocationApi';

const POSITION_INTERVAL_MS = 5 * MINUTE_MS;

/** Follows the phone's position, and the permissions that the user can change while the app is in the background. */
export const DeviceStateSync: FC = () => {
  const dispatch = useAppDispatch();
  const [updateCurrentLocation] = useUpdateCurrentLocationMutation();
  const intervalIndex = Math.floor(useNow() / POSITION_INTERVAL_MS);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) {
      void updateCurrentLocation();
    }
  }, [updateCurrentLocation, intervalIndex, isOnline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        dispatch(api.util.invalidateTags(['Dashboard', 'Location', 'Permission']));
        void updateCurrentLocation();
      }
    });
    return () => subscription.remove();
  }, [dispatch, updateCurrentLocation]);

  return null;
};
