import {Provider} from 'domain/provider';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {forecastsApi, getForecastKey} from 'store/forecastsApi';

const NO_PROVIDERS: Provider[] = [];

/** All of the server's providers as of the last refresh, including the disabled ones. */
export const useProviders = (): Provider[] =>
  forecastsApi.endpoints.getCachedForecasts.useQuery(getForecastKey(useSelectedLocation())).data?.providers ?? NO_PROVIDERS;
