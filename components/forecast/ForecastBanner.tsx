import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {FC} from 'react';

import {Banner} from 'components/content/Banner';
import {isForecastStale, isModelRunOutdated} from 'domain/forecast';
import {Location} from 'domain/location';
import {useForecast} from 'hooks/useForecast';
import {useIsOnline} from 'hooks/useIsOnline';
import {useNow} from 'hooks/useNow';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

interface ForecastBannerProps {
  location: Location;
}

/** Says why the forecast on screen is not the current one of the preferred provider. Renders nothing when it is. */
export const ForecastBanner: FC<ForecastBannerProps> = ({location}) => {
  const {forecast, providers, failure, refresh} = useForecast(location);
  const {formatRelativeTime} = useTimeFormatter(location.timezone);
  const isOnline = useIsOnline();
  const now = useNow();

  if (forecast === undefined) {
    return null;
  }
  const updatedTitle = `Updated ${formatRelativeTime(forecast.fetchedAt, now)}`;
  if (!isOnline || failure) {
    return (
      <Banner
        icon="cloud-off-outline"
        title={updatedTitle}
        description={isOnline ? "Couldn't refresh" : "You're offline"}
        actionLabel="Retry"
        onAction={refresh}
      />
    );
  }
  if (isForecastStale(forecast, now)) {
    return <Banner icon="refresh" title={updatedTitle} description="Refreshing…" />;
  }
  if (isModelRunOutdated(forecast, now)) {
    const age = formatDistanceStrict(forecast.modelRunAt, now, {unit: 'hour', roundingMethod: 'floor'});
    return <Banner icon="clock-alert-outline" title={`Forecast is ${age} old`} description="The server has no newer model run" />;
  }
  const [preferredProvider] = providers;
  const provider = providers.find(({id}) => id === forecast.provider);
  if (provider && preferredProvider && provider !== preferredProvider) {
    return (
      <Banner
        icon="swap-horizontal"
        title={`Showing ${provider.name}`}
        description={`${preferredProvider.name} is unavailable`}
        actionLabel="Retry"
        onAction={refresh}
      />
    );
  }
  return null;
};
