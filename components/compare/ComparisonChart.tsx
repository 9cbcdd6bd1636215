import {FC, useMemo} from 'react';

import {TimeSeriesChart, TimeSeriesChartProps} from 'components/charts/TimeSeriesChart';
import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {createForecastSeries} from 'domain/details/detailSeries';
import {ComparedForecast, ComparedVariable, COMPARISON_DAY_COUNT, summarizeComparison} from 'domain/details/providerComparison';
import {Location} from 'domain/location';
import {addDays, getInstantAt, getLocalDate} from 'domain/time/localDate';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useUnits';

interface ComparisonChartProps extends Pick<TimeSeriesChartProps, 'isCompact' | 'onPress'> {
  forecasts: ComparedForecast[];
  variable: ComparedVariable;
  location: Location;
}

/** The providers' lines for the coming week, below a sentence about their agreement. */
export const ComparisonChart: FC<ComparisonChartProps> = ({forecasts, variable, location, isCompact = false, onPress}) => {
  const {timezone} = location;
  const units = useUnits();
  const today = getLocalDate(useNow(), timezone);
  const {headline, explanation} = summarizeComparison(forecasts, variable, today, units);
  const range = useMemo(
    () => ({start: getInstantAt(today, 0, timezone), end: getInstantAt(addDays(today, COMPARISON_DAY_COUNT), 0, timezone)}),
    [today, timezone],
  );
  const series = useMemo(
    () =>
      forecasts.map(({name, appearance, forecast}) =>
        createForecastSeries({label: name, appearance, field: variable.hourField, quantity: variable.quantity}, forecast),
      ),
    [forecasts, variable],
  );

  return (
    <>
      <Column>
        <Text variant={isCompact ? 'label' : 'body'} weight={isCompact ? 'bold' : 'black'}>
          {headline}
        </Text>
        <Text variant="footnote" color="textSecondary">
          {explanation}
        </Text>
      </Column>
      <TimeSeriesChart
        title={`${variable.title} comparison`}
        emptyDescription="None of your providers has values for it. You can turn on others in Settings."
        series={series}
        range={range}
        location={location}
        units={units}
        isCompact={isCompact}
        onPress={onPress}
      />
    </>
  );
};
