import {useCallback, useEffect, useMemo} from 'react';

import {Forecast, isForecastStale, selectPrimaryForecast, selectProviderForecasts} from 'domain/forecast';
import {Location} from 'domain/location';
import {listEnabledProviders, Provider} from 'domain/provider';
import {useIsOnline} from 'hooks/useIsOnline';
import {useNow} from 'hooks/useNow';
import {useSettings} from 'hooks/useSettings';
import {useAppDispatch} from 'hooks/useStore';
import {Failure} from 'services/ServiceError';
import {forecastsApi, getForecastKey} from 'store/forecastsApi';

const {getCachedForecasts, refreshForecasts} = forecastsApi.endpoints;

export interface ForecastResult {
  /** The preferred provider's forecast, or the next enabled provider's if that one failed. */
  forecast: Forecast | undefined;
  /** The available forecasts of `providers`, in the same order. */
  forecasts: Forecast[];
  /** The enabled providers, the preferred one first. */
  providers: Provider[];
  /** True while there is no `forecast` and one may still arrive. */
  isLoading: boolean;
  /** Why the last refresh failed for every provider. */
  failure: Failure | undefined;
  refresh: () => Promise<void>;
}

/** Returns the cached forecasts at once, and keeps them fresh. */
export const useForecast = (location: Location): ForecastResult => {
  const dispatch = useAppDispatch();
  const settings = useSettings();
  const now = useNow();
  const isOnline = useIsOnline();

  const key = useMemo(() => getForecastKey(location), [location]);
  const {currentData: cached, error: cacheFailure} = getCachedForecasts.useQuery(key);
  const refreshState = refreshForecasts.useQueryState(key);

  const providers = useMemo(() => listEnabledProviders(cached?.providers ?? [], settings), [cached, settings]);
  const forecasts = useMemo(() => selectProviderForecasts(cached?.forecasts ?? [], providers), [cached, providers]);
  const forecast = selectPrimaryForecast(forecasts, now);

  const refresh = useCallback(async () => {
    await dispatch(refreshForecasts.initiate(key, {subscribe: false}));
  }, [dispatch, key]);

  // One provider without a fresh forecast gets a single attempt; having none at all is retried until it succeeds.
  const freshCount = forecasts.filter(candidate => !isForecastStale(candidate, now)).length;
  const needsRefresh = cached !== undefined && (freshCount === 0 || (freshCount < providers.length && refreshState.isUninitialized));

  // `now` and `isOnline` are dependencies so that the retry happens every minute and on reconnection.
  useEffect(() => {
    if (needsRefresh) {
      void refresh();
    }
  }, [needsRefresh, refresh, now, isOnline]);

  const failure = (cacheFailure ?? refreshState.error) as Failure | undefined;
  const isAwaitingFirstResult = failure === undefined && (cached === undefined || needsRefresh);
  const isLoading = forecast === undefined && (refreshState.isFetching || isAwaitingFirstResult);
  return {forecast, forecasts, providers, isLoading, failure, refresh};
};
