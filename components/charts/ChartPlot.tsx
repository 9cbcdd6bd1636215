import {FC} from 'react';
import Svg, {Line, Path, Rect} from 'react-native-svg';

import {ChartLabel, useChartFontScale} from 'components/charts/ChartLabel';
import {SeriesMarks} from 'components/charts/SeriesMarks';
import {ChartGeometry} from 'domain/charts/chartGeometry';
import {DAY_MS, Instant} from 'domain/time/instant';
import {formatWeekday} from 'domain/time/timeFormatter';
import {useTheme} from 'hooks/useTheme';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {SERIES_STYLES} from 'theme/seriesStyles';

const TICK_FRAME_SIZE = 56;
const THREE_LETTER_LABEL_WIDTH = 28;
/** Room for a label that is wider than its estimate. */
const LABEL_OVERFLOW = 12;
/** Points down, where a wind from 0° blows to. */
const ARROW_PATH = 'M0 -5V5M-3.5 1.5L0 5L3.5 1.5';

interface ChartPlotProps {
  geometry: ChartGeometry;
  timezone: string;
  now: Instant;
}

const PlotLabels: FC<ChartPlotProps> = ({
  geometry: {plot, timeScale, timeTicks, timeLabelY, leftTicks, rightTicks, series},
  timezone,
  now,
}) => {
  const {formatHour} = useTimeFormatter(timezone);
  const dayWidth = timeScale(DAY_MS) - timeScale(0);
  const weekdayLength = dayWidth < THREE_LETTER_LABEL_WIDTH * useChartFontScale() ? 2 : 3;
  const centerAtTime = (time: Instant): {left: number; width: number} => ({
    left: timeScale(time) - TICK_FRAME_SIZE / 2,
    width: TICK_FRAME_SIZE,
  });
  const centerAtY = (y: number): {top: number; height: number} => ({top: y - TICK_FRAME_SIZE / 2, height: TICK_FRAME_SIZE});

  return (
    <>
      {leftTicks.map(({y, label}) => (
        <ChartLabel key={label} text={label} frame={{...centerAtY(y), left: 0}} />
      ))}
      {rightTicks.map(({y, label}) => (
        <ChartLabel key={label} text={label} frame={{...centerAtY(y), right: 0}} />
      ))}
      {timeTicks.map(({time, date}) => (
        <ChartLabel
          key={time}
          text={date ? formatWeekday(date).slice(0, weekdayLength) : formatHour(time)}
          color={date ? 'text' : 'textSecondary'}
          weight={date ? 'bold' : 'regular'}
          frame={{...centerAtTime(time), top: timeLabelY}}
        />
      ))}
      <ChartLabel text="Now" color="text" weight="bold" frame={{...centerAtTime(now), top: 0, height: plot.y}} />
      {series.map(
        ({label, appearance, labelBox}) =>
          labelBox && (
            <ChartLabel
              key={label}
              text={label}
              color={SERIES_STYLES[appearance].color}
              weight="bold"
              background="surface"
              frame={{left: labelBox.x - LABEL_OVERFLOW, top: labelBox.y, width: labelBox.width + 2 * LABEL_OVERFLOW}}
            />
          ),
      )}
    </>
  );
};

/** Everything in a chart that does not depend on the cursor. */
export const ChartPlot: FC<ChartPlotProps> = ({geometry, timezone, now}) => {
  const {colors} = useTheme();
  const {width, height, plot, timeScale, leftTicks, nights, series, arrows} = geometry;

  return (
    <>
      <Svg width={width} height={height}>
        {nights.map(({start, end}) => (
          <Rect
            key={start}
            x={timeScale(start)}
            y={plot.y}
            width={timeScale(end) - timeScale(start)}
            height={plot.height}
            fill={colors.chartNightFill}
          />
        ))}
        <Path d={leftTicks.map(({y}) => `M${plot.x} ${y}h${plot.width}`).join('')} stroke={colors.divider} />
        <Line x1={timeScale(now)} x2={timeScale(now)} y1={plot.y} y2={plot.y + plot.height} stroke={colors.outline} />
        {series.map(item => (
          <SeriesMarks key={item.label} series={item} geometry={geometry} />
        ))}
        {arrows.map(({x, y, direction}) => (
          <Path
            key={x}
            d={ARROW_PATH}
            transform={`translate(${x} ${y}) rotate(${direction})`}
            fill="none"
            stroke={colors.textSecondary}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        ))}
      </Svg>
      <PlotLabels geometry={geometry} timezone={timezone} now={now} />
    </>
  );
};
