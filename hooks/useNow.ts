import {useSyncExternalStore} from 'react';

import {Instant, MINUTE_MS} from 'domain/time/instant';
import {useServices} from 'hooks/useServices';

/** The start of the current minute. */
export const useNow = (): Instant => {
  const {clock} = useServices();
  return useSyncExternalStore(clock.subscribe, () => Math.floor(clock.getTime() / MINUTE_MS) * MINUTE_MS);
};
