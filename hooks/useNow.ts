import {useSyncExternalStore} from 'react';

import {floorToMinute, Instant} from 'domain/time/instant';
import {useServices} from 'hooks/useServices';

/** The start of the current minute. */
export const useNow = (): Instant => {
  const {clock} = useServices();
  return useSyncExternalStore(clock.subscribe, () => floorToMinute(clock.getTime()));
};
