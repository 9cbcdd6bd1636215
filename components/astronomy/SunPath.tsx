import {scaleLinear} from 'd3-scale';
import {line} from 'd3-shape';
import {range} from 'es-toolkit';
import {FC, useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Line, Path} from 'react-native-svg';

import {AstronomyDayProps} from 'components/astronomy/AstronomyDayProps';
import {ChartLabel} from 'components/charts/ChartLabel';
import {computeSunAltitude, SUNRISE_ALTITUDE} from 'domain/astronomy/sunAltitude';
import {AltitudeRange, DAYLIGHT_ALTITUDES, listSunPeriods, NIGHT_ALTITUDES} from 'domain/astronomy/sunEvents';
import {Location} from 'domain/location';
import {Instant, MINUTE_MS, TimeRange} from 'domain/time/instant';
import {getDayRange, getLocalDate} from 'domain/time/localDate';
import {useLayoutWidth} from 'hooks/useLayoutWidth';
import {useNow} from 'hooks/useNow';
import {useTheme} from 'hooks/useTheme';
import {SUN_FILL_COLOR} from 'theme/astronomyColors';
import {getWeatherIconColors} from 'theme/weatherColors';

const SAMPLE_INTERVAL_MS = 20 * MINUTE_MS;
const HALO_RADIUS = 11;

type Point = [x: number, y: number];

interface SunPathGeometry {
  horizonY: number;
  dayPath: string;
  dayAreaPath: string;
  nightPath: string;
  getPoint: (time: Instant) => Point;
}

const listSampleTimes = ({start, end}: TimeRange): Instant[] => [...range(start, end, SAMPLE_INTERVAL_MS), end];

const computeSunPathGeometry = (day: TimeRange, location: Location, width: number, height: number): SunPathGeometry => {
  const altitudes = [SUNRISE_ALTITUDE, ...listSampleTimes(day).map(time => computeSunAltitude(time, location))];
  const getX = scaleLinear([day.start, day.end], [0, width]);
  const getY = scaleLinear([Math.min(...altitudes), Math.max(...altitudes)], [height - HALO_RADIUS, HALO_RADIUS]);
  const getPoint = (time: Instant): Point => [getX(time), getY(computeSunAltitude(time, location))];
  const horizonY = getY(SUNRISE_ALTITUDE);
  const listCurves = (altitudeRange: AltitudeRange): {path: string; startX: number}[] =>
    listSunPeriods(altitudeRange, day, location).map(period => ({
      path: line()(listSampleTimes(period).map(getPoint)) ?? '',
      startX: getX(period.start),
    }));
  const dayCurves = listCurves(DAYLIGHT_ALTITUDES);
  const nightCurves = listCurves(NIGHT_ALTITUDES);

  return {
    horizonY,
    dayPath: dayCurves.map(({path}) => path).join(''),
    dayAreaPath: dayCurves.map(({path, startX}) => `${path}V${horizonY}H${startX}z`).join(''),
    nightPath: nightCurves.map(({path}) => path).join(''),
    getPoint,
  };
};

interface SunPathProps extends AstronomyDayProps {
  height: number;
  hasHorizonLabel?: boolean;
}

/** The Sun's altitude from midnight to midnight, with its current position. The times beside it carry the meaning. */
export const SunPath: FC<SunPathProps> = ({date, location, height, hasHorizonLabel = false}) => {
  const {colors, isDark} = useTheme();
  const {width, onLayout} = useLayoutWidth();
  const now = useNow();
  const {horizonY, dayPath, dayAreaPath, nightPath, getPoint} = useMemo(
    () => computeSunPathGeometry(getDayRange(date, location.timezone), location, width, height),
    [date, location, width, height],
  );
  const [sunX, sunY] = getPoint(now);
  const dayColor = getWeatherIconColors(isDark).sun;
  const sunColors = sunY <= horizonY ? {fill: SUN_FILL_COLOR, stroke: dayColor} : {fill: colors.outline, stroke: colors.outline};

  return (
    <View aria-hidden style={{height}} onLayout={onLayout}>
      <Svg width={width} height={height} style={{position: 'absolute'}}>
        <Path d={dayAreaPath} fill={isDark ? colors.primary : SUN_FILL_COLOR} fillOpacity={0.2} />
        <Line x1={0} x2={width} y1={horizonY} y2={horizonY} stroke={colors.outline} />
        <Path d={nightPath} fill="none" stroke={colors.outline} strokeWidth={1.5} strokeDasharray={[1, 5]} strokeLinecap="round" />
        <Path d={dayPath} fill="none" stroke={dayColor} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round" />
        {getLocalDate(now, location.timezone) === date && (
          <>
            <Circle cx={sunX} cy={sunY} r={HALO_RADIUS} fill={sunColors.fill} fillOpacity={0.25} />
            <Circle cx={sunX} cy={sunY} r={6} strokeWidth={1.5} {...sunColors} />
          </>
        )}
      </Svg>
      {hasHorizonLabel && <ChartLabel text="Horizon" background="surface" frame={{width, top: horizonY + 2}} />}
    </View>
  );
};
