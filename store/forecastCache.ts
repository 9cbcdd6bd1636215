import {withTimeout} from 'es-toolkit';

import {listCachedForecasts} from 'database/forecastCacheRepository';
import {listProviders} from 'database/providerRepository';
import {getSettings} from 'database/settingsRepository';
import {Forecast, isForecastStale, selectPrimaryForecast, selectProviderForecasts} from 'domain/forecast';
import {Location} from 'domain/location';
import {listEnabledProviders} from 'domain/provider';
import {Services} from 'services';
import {SqlExecutor} from 'services/Database';
import {AppDispatch} from 'store/createStore';
import {forecastsApi, getForecastKey} from 'store/forecastsApi';
import {listVisibleLocations} from 'store/locationsApi';

// Less than the timeout of a background task part, so that the steps after the refresh still run.
const REFRESH_TIMEOUT_MS = 18_000;

/** The enabled providers' forecasts, the preferred one first: `forecasts` of `useForecast`, for code without a screen. */
export const readEnabledForecasts = async (executor: SqlExecutor, locationId: string): Promise<Forecast[]> => {
  const providers = listEnabledProviders(await listProviders(executor), await getSettings(executor));
  return selectProviderForecasts(await listCachedForecasts(executor, locationId), providers);
};

/** Returns whether `location` has a fresh forecast afterwards. */
const refreshIfStale = async (location: Location, {clock, database}: Services, dispatch: AppDispatch): Promise<boolean> => {
  const now = clock.getTime();
  const forecast = selectPrimaryForecast(await readEnabledForecasts(database, location.id), now);
  if (forecast !== undefined && !isForecastStale(forecast, now)) {
    return true;
  }
  const {isSuccess} = await dispatch(forecastsApi.endpoints.refreshForecasts.initiate(getForecastKey(location), {subscribe: false}));
  return isSuccess;
};

/** Attempts every visible location before it rejects for those that failed. */
export const refreshStaleForecasts = async (services: Services, dispatch: AppDispatch): Promise<void> => {
  const locations = await listVisibleLocations(services);
  const results = await withTimeout(
    () => Promise.all(locations.map(location => refreshIfStale(location, services, dispatch))),
    REFRESH_TIMEOUT_MS,
  );
  const failureCount = results.filter(isFresh => !isFresh).length;
  if (failureCount > 0) {
    throw new Error(`Cannot refresh the forecasts of ${failureCount} of ${locations.length} locations`);
  }
};
