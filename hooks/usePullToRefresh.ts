import {useCallback, useState} from 'react';
import {RefreshControlProps} from 'react-native';

/** The props of a `RefreshControl` that spins only for a refresh that the user started. */
export const usePullToRefresh = (refresh: () => Promise<void>): Pick<RefreshControlProps, 'refreshing' | 'onRefresh'> => {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = useCallback(() => {
    setRefreshing(true);
    void refresh().finally(() => setRefreshing(false));
  }, [refresh]);
  return {refreshing, onRefresh};
};
