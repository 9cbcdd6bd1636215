import {useSyncExternalStore} from 'react';

import {useServices} from 'hooks/useServices';

export const useIsOnline = (): boolean => {
  const {connectivity} = useServices();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
};
