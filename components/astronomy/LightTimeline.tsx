import {scaleLinear} from 'd3-scale';
import {FC} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';

import {AstronomyDayProps} from 'components/astronomy/AstronomyDayProps';
import {ChartLabel} from 'components/charts/ChartLabel';
import {LIGHT_BAND_ALTITUDES, listSunPeriods} from 'domain/astronomy/sunEvents';
import {getDayRange, getInstantAt} from 'domain/time/localDate';
import {useLayoutWidth} from 'hooks/useLayoutWidth';
import {useTheme} from 'hooks/useTheme';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {SKY_LIGHT_COLORS} from 'theme/astronomyColors';

const BAR_HEIGHT = 14;
const LABEL_SIZE = {width: 56, height: 24};
const LABELLED_HOURS = [4, 8, 12, 16, 20];

/** Each is drawn over the darker ones, wherever the Sun is above `min`. */
const LAYERS = [
  ...(['astronomical', 'nautical', 'blue', 'golden'] as const).map(band => ({
    min: LIGHT_BAND_ALTITUDES[band].min,
    color: SKY_LIGHT_COLORS[band],
  })),
  {min: LIGHT_BAND_ALTITUDES.golden.max, color: SKY_LIGHT_COLORS.day},
];

/** The light from midnight to midnight as coloured bands. `LightTable` gives their names and times. */
export const LightTimeline: FC<AstronomyDayProps> = ({date, location}) => {
  const {colors} = useTheme();
  const {width, onLayout} = useLayoutWidth();
  const {formatHour} = useTimeFormatter(location.timezone);
  const day = getDayRange(date, location.timezone);
  const getX = scaleLinear([day.start, day.end], [0, width]);

  return (
    <View aria-hidden style={{height: BAR_HEIGHT + LABEL_SIZE.height}} onLayout={onLayout}>
      <Svg width={width} height={BAR_HEIGHT}>
        <Rect width={width} height={BAR_HEIGHT} fill={SKY_LIGHT_COLORS.night} />
        {LAYERS.flatMap(({min, color}) =>
          listSunPeriods({min, max: Infinity}, day, location).map(({start, end}) => (
            <Rect key={`${min} ${start}`} x={getX(start)} width={getX(end) - getX(start)} height={BAR_HEIGHT} fill={color} />
          )),
        )}
        <Rect width={width} height={BAR_HEIGHT} fill="none" stroke={colors.outline} strokeWidth={2} />
      </Svg>
      {LABELLED_HOURS.map(hour => getInstantAt(date, hour * 60, location.timezone)).map(time => (
        <ChartLabel key={time} text={formatHour(time)} frame={{...LABEL_SIZE, left: getX(time) - LABEL_SIZE.width / 2, top: BAR_HEIGHT}} />
      ))}
    </View>
  );
};
