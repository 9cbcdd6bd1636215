import {FC, useCallback, useMemo} from 'react';
import {View} from 'react-native';

import {ChartCursor} from 'components/charts/ChartCursor';
import {useChartFontScale} from 'components/charts/ChartLabel';
import {ChartPlot} from 'components/charts/ChartPlot';
import {StatusMessage} from 'components/content/StatusMessage';
import {ChartInput, computeChartGeometry} from 'domain/charts/chartGeometry';
import {describeSeries} from 'domain/charts/chartSeries';
import {Instant} from 'domain/time/instant';
import {useLayoutWidth} from 'hooks/useLayoutWidth';
import {useNow} from 'hooks/useNow';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

const PLOT_HEIGHT = 160;
const COMPACT_PLOT_HEIGHT = 110;

export interface TimeSeriesChartProps extends Pick<ChartInput, 'series' | 'range' | 'location' | 'units'> {
  /** Names the chart for screen readers. */
  title: string;
  /** Says what to do when no series has a value in `range`. */
  emptyDescription: string;
  isCompact?: boolean;
  /** A tap calls this instead of moving the cursor. */
  onPress?: () => void;
}

/** The app's one chart. `range` must contain the current time; memoize it and `series`. */
export const TimeSeriesChart: FC<TimeSeriesChartProps> = ({
  title,
  emptyDescription,
  series,
  range,
  location,
  units,
  isCompact = false,
  onPress,
}) => {
  const {width, onLayout} = useLayoutWidth();
  const fontScale = useChartFontScale();
  const now = useNow();
  const {formatRelativeTime} = useTimeFormatter(location.timezone);
  const formatTime = useCallback((time: Instant) => formatRelativeTime(time, now), [formatRelativeTime, now]);

  const plotHeight = isCompact ? COMPACT_PLOT_HEIGHT : PLOT_HEIGHT;
  const geometry = useMemo(
    () => computeChartGeometry({series, range, location, units, width, plotHeight, fontScale}),
    [series, range, location, units, width, plotHeight, fontScale],
  );

  if (geometry.series.every(({segments}) => segments.length === 0)) {
    return <StatusMessage icon="chart-line" title="No data for these hours" description={emptyDescription} />;
  }
  const description = [`${title} chart.`, ...geometry.series.map(item => describeSeries(item, units, formatTime))].join(' ');
  return (
    <View onLayout={onLayout}>
      <ChartCursor
        geometry={geometry}
        range={range}
        units={units}
        now={now}
        description={description}
        formatTime={formatTime}
        onPress={onPress}>
        <ChartPlot geometry={geometry} timezone={location.timezone} now={now} />
      </ChartCursor>
    </View>
  );
};
