import {useMemo} from 'react';

import {WindowSubscription} from 'domain/activities/windowSubscription';
import {useNow} from 'hooks/useNow';
import {useListWindowSubscriptionsQuery} from 'store/windowSubscriptionsApi';

/** Those that have not ended, earliest first. */
export const useWindowSubscriptions = (): WindowSubscription[] => {
  const {data: subscriptions} = useListWindowSubscriptionsQuery();
  const now = useNow();
  return useMemo(() => subscriptions?.filter(({end}) => end > now) ?? [], [subscriptions, now]);
};
