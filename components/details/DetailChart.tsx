import {compact} from 'es-toolkit';
import {FC, useMemo} from 'react';

import {TimeSeriesChart, TimeSeriesChartProps} from 'components/charts/TimeSeriesChart';
import {ChartSeries} from 'domain/charts/chartSeries';
import {DETAIL_DEFINITIONS} from 'domain/details/detailDefinitions';
import {createForecastSeries, getDetailRange} from 'domain/details/detailSeries';
import {DetailVariable} from 'domain/detailVariable';
import {Forecast} from 'domain/forecast';
import {Location} from 'domain/location';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useUnits';

interface DetailChartProps extends Pick<TimeSeriesChartProps, 'isCompact' | 'onPress'> {
  variable: DetailVariable;
  location: Location;
  forecast: Forecast;
  /** A station's readings, with the `observed` appearance. */
  observations?: ChartSeries;
}

export const DetailChart: FC<DetailChartProps> = ({variable, location, forecast, observations, ...chartProps}) => {
  const units = useUnits();
  const definition = DETAIL_DEFINITIONS[variable];
  const {start, end} = getDetailRange(useNow(), location.timezone);
  const range = useMemo(() => ({start, end}), [start, end]);
  const series = useMemo(
    () => compact([...definition.series.map(item => createForecastSeries(item, forecast)), observations]),
    [definition, forecast, observations],
  );

  return (
    <TimeSeriesChart
      title={definition.title}
      emptyDescription="This provider has no values for it. You can prefer another one in Settings."
      series={series}
      range={range}
      location={location}
      units={units}
      {...chartProps}
    />
  );
};
