import {FC, useEffect} from 'react';

import {Forecast} from 'domain/forecast';
import {HOUR_MS} from 'domain/time/instant';
import {createWidgetTimeline, WidgetConfiguration} from 'domain/widgets/widgetTimeline';
import {useForecast} from 'hooks/useForecast';
import {useNow} from 'hooks/useNow';
import {useServices} from 'hooks/useServices';
import {logger} from 'logging/logger';
import {useGetWidgetConfigurationQuery} from 'store/widgetsApi';

interface TimelineSyncProps {
  configuration: WidgetConfiguration | null;
  forecast?: Forecast;
}

const TimelineSync: FC<TimelineSyncProps> = ({configuration, forecast}) => {
  const {clock, widgetWriter} = useServices();
  const hourIndex = Math.floor(useNow() / HOUR_MS);

  // `hourIndex` is a dependency so that the timeline is extended from the cache while the phone is offline.
  useEffect(() => {
    try {
      widgetWriter.writeTimeline(createWidgetTimeline(configuration, forecast, clock.getTime()));
    } catch (error) {
      logger.warn(`Cannot write the widget timeline: ${String(error)}`);
    }
  }, [clock, widgetWriter, configuration, forecast, hourIndex]);

  return null;
};

interface ForecastSyncProps {
  configuration: WidgetConfiguration;
}

const ForecastSync: FC<ForecastSyncProps> = ({configuration}) => {
  const {forecast, isLoading} = useForecast(configuration.location);
  return isLoading ? null : <TimelineSync configuration={configuration} forecast={forecast} />;
};

/** While the app is open, keeps the forecast of the widgets' location fresh, and rewrites the widgets when their input changes. */
export const WidgetSync: FC = () => {
  const {data: configuration} = useGetWidgetConfigurationQuery();
  if (configuration === undefined) {
    return null;
  }
  return configuration === null ? <TimelineSync configuration={null} /> : <ForecastSync configuration={configuration} />;
};
