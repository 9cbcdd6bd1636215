import {useEffect, useEffectEvent} from 'react';

import {getAgeMs} from 'domain/time/age';
import {floorToMinute, Instant} from 'domain/time/instant';
import {useIsOnline} from 'hooks/useIsOnline';
import {useNow} from 'hooks/useNow';

interface RefreshableQuery {
  currentData?: {fetchedAt: Instant};
  error?: unknown;
  refetch: () => unknown;
}

/** Refetches `query` when its data is `intervalMs` old. After a failure, it tries every minute and on reconnection. */
export const usePeriodicRefresh = (
  {currentData, error, refetch}: RefreshableQuery,
  intervalMs: number,
  isEnabled: boolean = true,
): void => {
  const now = useNow();
  const isOnline = useIsOnline();
  const fetchedAt = currentData?.fetchedAt;

  const refetchIfDue = useEffectEvent(() => {
    // `now` is a whole minute.
    const isExpired = fetchedAt !== undefined && getAgeMs(floorToMinute(fetchedAt), now) >= intervalMs;
    if (isExpired || error !== undefined) {
      refetch();
    }
  });

  useEffect(() => {
    if (isEnabled) {
      refetchIfDue();
    }
  }, [isEnabled, fetchedAt, now, isOnline]);
};
