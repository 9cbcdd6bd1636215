import {scaleLinear} from 'd3-scale';
import {LinearGradient} from 'expo-linear-gradient';
import {FC} from 'react';
import {StyleSheet} from 'react-native';

import {Column} from 'components/core/Stack';
import {ForecastDay} from 'domain/forecast';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';
import {getTemperatureColor} from 'theme/weatherColors';

const BAR_HEIGHT = 6;
const MARKER_SIZE = 12;

type TemperatureRange = Pick<ForecastDay, 'tempMin' | 'tempMax'>;

interface TemperatureRangeBarProps {
  day: TemperatureRange;
  /** Every listed day: their extremes are the ends of the track. */
  days: TemperatureRange[];
  /** Marked with a dot. */
  currentTemp?: number | null;
}

/** Fills the free width of a row. The row must show the minimum and maximum as text. */
export const TemperatureRangeBar: FC<TemperatureRangeBarProps> = ({day: {tempMin, tempMax}, days, currentTemp = null}) => {
  const {colors} = useTheme();
  const temps = days.flatMap(day => [day.tempMin, day.tempMax]).filter(temp => temp !== null);
  const getPercent = scaleLinear([Math.min(...temps), Math.max(...temps)], [0, 100]).clamp(true);
  const hasRange = tempMin !== null && tempMax !== null;

  return (
    <Column aria-hidden flex={1} justify="center" background="surfaceVariant" radius="pill" style={{height: BAR_HEIGHT}}>
      {hasRange && (
        <LinearGradient
          colors={[getTemperatureColor(tempMin), getTemperatureColor((tempMin + tempMax) / 2), getTemperatureColor(tempMax)]}
          start={[0, 0]}
          end={[1, 0]}
          style={[styles.range, {left: `${getPercent(tempMin)}%`, right: `${100 - getPercent(tempMax)}%`}]}
        />
      )}
      {hasRange && currentTemp !== null && (
        <Column
          background="text"
          radius="pill"
          style={[styles.marker, {left: `${getPercent(currentTemp)}%`, borderColor: colors.surface}]}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  range: {position: 'absolute', height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: RADII.pill},
  marker: {position: 'absolute', width: MARKER_SIZE, height: MARKER_SIZE, marginLeft: -MARKER_SIZE / 2, borderWidth: 2},
});
