import {compact} from 'es-toolkit';
import {FC, useMemo, useState} from 'react';

import {TimeSeriesChart} from 'components/charts/TimeSeriesChart';
import {Panel, PanelHeader} from 'components/content/Panel';
import {DETAIL_OPTIONS} from 'components/details/detailOptions';
import {ChipRow} from 'components/form/ChipRow';
import {StationProps} from 'components/stations/StationProps';
import {DETAIL_DEFINITIONS} from 'domain/details/detailDefinitions';
import {formatTitleWithUnit} from 'domain/details/detailSeries';
import {Forecast} from 'domain/forecast';
import {
  createComparedForecastSeries,
  describeForecastDeviation,
  getStationChartRange,
  isObservedVariable,
  ObservedVariable,
} from 'domain/stations/observedSeries';
import {isObservationOutdated} from 'domain/stations/reading';
import {useNow} from 'hooks/useNow';
import {useObservedSeries, useStationTimezone} from 'hooks/useStations';
import {useUnits} from 'hooks/useUnits';

const MIN_CHIP_WIDTH = 51;
const VARIABLE_OPTIONS = DETAIL_OPTIONS.flatMap(({value, ...option}) => (isObservedVariable(value) ? {value, ...option} : []));

interface StationChartProps extends StationProps {
  forecast?: Forecast;
}

export const StationChart: FC<StationChartProps> = ({overview, forecast}) => {
  const [variable, setVariable] = useState<ObservedVariable>('temperature');
  const {title, quantity} = DETAIL_DEFINITIONS[variable];
  const units = useUnits();
  const now = useNow();
  const timezone = useStationTimezone(overview);
  const location = useMemo(() => overview.location ?? {timezone}, [overview.location, timezone]);
  const {start, end} = getStationChartRange(now);
  const range = useMemo(() => ({start, end}), [start, end]);
  const observation = overview.pollState.reading?.observation;
  const observedSeries = useObservedSeries(overview.station.id, variable);
  const series = useMemo(
    () => compact([observedSeries, forecast && createComparedForecastSeries(variable, forecast, observation)]),
    [observedSeries, forecast, variable, observation],
  );

  const isComparable = forecast && observation && !isObservationOutdated(observation, now);
  const deviationText = isComparable ? describeForecastDeviation(variable, observation, forecast, units) : null;
  return (
    <>
      <ChipRow label="Chart" options={VARIABLE_OPTIONS} value={variable} minChipWidth={MIN_CHIP_WIDTH} onChange={setVariable} />
      <Panel>
        <PanelHeader title={deviationText ?? title} detail={formatTitleWithUnit('24 hours', quantity, units)} />
        <TimeSeriesChart
          title={`Station ${title.toLowerCase()}`}
          emptyDescription="The chart fills as your station reports this value."
          series={series}
          range={range}
          location={location}
          units={units}
        />
      </Panel>
    </>
  );
};
