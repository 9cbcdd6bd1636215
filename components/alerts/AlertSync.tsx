import {FC, useEffect, useReducer} from 'react';
import {AppState} from 'react-native';

import {useAlertSync} from 'hooks/useAlertSync';
import {useIsOnline} from 'hooks/useIsOnline';
import {useNow} from 'hooks/useNow';
import {useServices} from 'hooks/useServices';
import {useAppDispatch} from 'hooks/useStore';
import {receivePushMessage} from 'store/alerts/receivePushMessage';

/** Receives alerts while the app is open. */
export const AlertSync: FC = () => {
  const services = useServices();
  const dispatch = useAppDispatch();
  const {startSync} = useAlertSync();
  const now = useNow();
  const isOnline = useIsOnline();
  const [resumeCount, incrementResumeCount] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => state === 'active' && incrementResumeCount());
    return () => subscription.remove();
  }, []);

  // A suspension or a change of network can break a connection without closing it.
  useEffect(
    () => services.pushGateway.onMessage(message => receivePushMessage(services, dispatch, message)),
    [services, dispatch, isOnline, resumeCount],
  );

  // Syncing every minute retries failed changes, and delivers alerts where a proxy blocks WebSockets.
  useEffect(() => startSync(), [startSync, isOnline, resumeCount, now]);

  return null;
};
