import {unionBy} from 'es-toolkit';

import {recordDayAheadForecast} from 'database/dayAheadForecastRepository';
import {listCachedForecasts, saveCachedForecast} from 'database/forecastCacheRepository';
import {listProviders, replaceProviders} from 'database/providerRepository';
import {getSettings} from 'database/settingsRepository';
import {Forecast, MAX_FRESH_AGE_MS} from 'domain/forecast';
import {Location} from 'domain/location';
import {listEnabledProviders, Provider} from 'domain/provider';
import {logger} from 'logging/logger';
import {Services} from 'services';
import {Database} from 'services/Database';
import {ServiceError} from 'services/ServiceError';
import {api, createQueryFn} from 'store/api';

/** The fields of a location that determine its forecast, and therefore the cache key. */
export type ForecastKey = Pick<Location, 'id' | 'lat' | 'lon' | 'elevation'>;

export const getForecastKey = ({id, lat, lon, elevation}: Location): ForecastKey => ({id, lat, lon, elevation});

export interface ProviderForecasts {
  providers: Provider[];
  forecasts: Forecast[];
}

/** Requests every enabled provider, and fails only if none of them answers. */
const fetchForecasts = async (
  {clock, database, forecastSource}: Services,
  {lat, lon, elevation}: ForecastKey,
): Promise<ProviderForecasts> => {
  const providers = await forecastSource.listProviders();
  const enabledProviders = listEnabledProviders(providers, await getSettings(database));
  const results = await Promise.allSettled(enabledProviders.map(({id}) => forecastSource.getForecast({lat, lon, elevation, provider: id})));

  // Staleness is measured on the phone's clock, which can differ from the server's.
  const fetchedAt = clock.getTime();
  const forecasts = results.flatMap(result => (result.status === 'fulfilled' ? [{...result.value, fetchedAt}] : []));
  if (forecasts.length === 0) {
    throw (
      results.find(result => result.status === 'rejected')?.reason ?? new ServiceError('forecastPending', 'The server has no providers')
    );
  }
  return {providers, forecasts};
};

const saveForecasts = (database: Database, key: ForecastKey, {providers, forecasts}: ProviderForecasts): Promise<void> =>
  database.runTransaction(async transaction => {
    await replaceProviders(transaction, providers);
    for (const forecast of forecasts) {
      await saveCachedForecast(transaction, key, forecast);
      await recordDayAheadForecast(transaction, key.id, forecast);
    }
  });

const forecastCacheApi = api.injectEndpoints({
  endpoints: build => ({
    getCachedForecasts: build.query<ProviderForecasts, ForecastKey>({
      queryFn: createQueryFn(async ({database}, {id}) => ({
        providers: await listProviders(database),
        forecasts: await listCachedForecasts(database, id),
      })),
      providesTags: ['Forecast'],
    }),
  }),
});

export const forecastsApi = forecastCacheApi.injectEndpoints({
  endpoints: build => ({
    /** A query rather than a mutation, so that concurrent callers share one request and its status. */
    refreshForecasts: build.query<null, ForecastKey>({
      queryFn: createQueryFn(async (services, key, {dispatch}) => {
        const fetched = await fetchForecasts(services, key);
        // A full disk must not hide a forecast that has arrived.
        await saveForecasts(services.database, key, fetched).catch((error: unknown) =>
          logger.warn(`Cannot cache forecasts: ${String(error)}`),
        );
        dispatch(
          forecastCacheApi.util.updateQueryData('getCachedForecasts', key, cached => ({
            providers: fetched.providers,
            forecasts: unionBy(fetched.forecasts, cached.forecasts, forecast => forecast.provider),
          })),
        );
        return null;
      }),
      forceRefetch: () => true,
      // The outcome is kept as long as a forecast is fresh, so that a failing provider is not requested again sooner.
      keepUnusedDataFor: MAX_FRESH_AGE_MS / 1000,
    }),
  }),
});
