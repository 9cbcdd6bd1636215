import {area, curveMonotoneX, line} from 'd3-shape';
import {FC, useId} from 'react';
import Svg, {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';

import {ChartGeometry, SeriesGeometry} from 'domain/charts/chartGeometry';
import {SeriesAppearance} from 'domain/charts/chartSeries';
import {Coordinate} from 'domain/charts/labelPlacement';
import {HOUR_MS} from 'domain/time/instant';
import {useTheme} from 'hooks/useTheme';
import {SERIES_STYLES} from 'theme/seriesStyles';

const BAR_WIDTH_FRACTION = 0.8;

const createLinePath = line<Coordinate>(
  ({x}) => x,
  ({y}) => y,
).curve(curveMonotoneX);

interface SeriesPathProps {
  appearance: SeriesAppearance;
  path: string;
  testID?: string;
}

const SeriesPath: FC<SeriesPathProps> = ({appearance, path, testID}) => {
  const {color, dashArray} = SERIES_STYLES[appearance];
  const {colors} = useTheme();
  if (appearance === 'bars') {
    return <Path testID={testID} d={path} fill={colors[color]} />;
  }
  return (
    <Path
      testID={testID}
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={2.25}
      strokeDasharray={dashArray}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
};

/** A sample of a series' line or bars, for a legend. */
export const SeriesSwatch: FC<Pick<SeriesPathProps, 'appearance'>> = ({appearance}) => (
  <Svg width={22} height={10}>
    <SeriesPath appearance={appearance} path={appearance === 'bars' ? 'M3 5h4V10H3zM9 0h4V10H9zM15 3h4V10H15z' : 'M2 5H20.5'} />
  </Svg>
);

interface SeriesMarksProps {
  series: SeriesGeometry;
  geometry: ChartGeometry;
}

const AreaFill: FC<SeriesMarksProps> = ({series, geometry: {plot}}) => {
  const color = useTheme().colors[SERIES_STYLES[series.appearance].color];
  const gradientId = useId();
  const createAreaPath = area<Coordinate>(
    ({x}) => x,
    plot.y + plot.height,
    ({y}) => y,
  ).curve(curveMonotoneX);

  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset={0} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={series.segments.map(createAreaPath).join('')} fill={`url(#${gradientId})`} />
    </>
  );
};

const createBarsPath = (points: Coordinate[], {plot, timeScale}: ChartGeometry): string => {
  const barWidth = BAR_WIDTH_FRACTION * (timeScale(HOUR_MS) - timeScale(0));
  return points
    .filter(({x}) => x + barWidth <= plot.x + plot.width)
    .map(({x, y}) => `M${x} ${y}h${barWidth}V${plot.y + plot.height}H${x}z`)
    .join('');
};

export const SeriesMarks: FC<SeriesMarksProps> = ({series, geometry}) => {
  const {colors} = useTheme();
  const {label, appearance, segments} = series;
  const testID = `chart-series-${label}`;

  if (appearance === 'bars') {
    return <SeriesPath testID={testID} appearance={appearance} path={createBarsPath(segments.flat(), geometry)} />;
  }
  // A segment of one point has no line, so it would be invisible without a marker.
  const markers = segments.filter(segment => appearance === 'observed' || segment.length === 1).flatMap(segment => segment.slice(-1));
  return (
    <>
      {appearance === 'area' && <AreaFill series={series} geometry={geometry} />}
      <SeriesPath testID={testID} appearance={appearance} path={segments.map(createLinePath).join('')} />
      {markers.map(({x, y}) => (
        <Circle
          key={x}
          testID={`chart-point-${label}`}
          cx={x}
          cy={y}
          r={4.5}
          fill={colors[SERIES_STYLES[appearance].color]}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
};
