import {useEffect, useEffectEvent} from 'react';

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
    // `now` is a whole minute. The absolute value covers a clock that was set back.
    const isExpired = fetchedAt !== undefined && Math.abs(now - floorToMinute(fetchedAt)) >= intervalMs;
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
