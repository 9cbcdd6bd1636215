import {scaleLinear} from 'd3-scale';
import {curveMonotoneX, line} from 'd3-shape';
import {FC} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Circle, Path} from 'react-native-svg';

import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {formatQuantity} from 'domain/units';
import {useFontScale} from 'hooks/useFontScale';
import {useTheme} from 'hooks/useTheme';
import {useUnits} from 'hooks/useUnits';
import {TEXT_VARIANTS} from 'theme/typography';

const AMPLITUDE = 24;
const POINT_MARGIN = 5;
/** Keeps a change of a fraction of a degree from filling the whole amplitude. */
const MIN_TEMP_SPAN = 5;

interface HourlyTemperatureLineProps {
  temps: (number | null)[];
  columnWidth: number;
}

/** A line through one temperature per column, with each value above its point. */
export const HourlyTemperatureLine: FC<HourlyTemperatureLineProps> = ({temps, columnWidth}) => {
  const {colors} = useTheme();
  const units = useUnits();
  const lineTop = TEXT_VARIANTS.label.lineHeight * useFontScale() + POINT_MARGIN;
  const height = lineTop + AMPLITUDE + POINT_MARGIN;

  const knownTemps = temps.filter(temp => temp !== null);
  const maxTemp = Math.max(...knownTemps);
  const getOffset = scaleLinear([maxTemp, Math.min(...knownTemps, maxTemp - MIN_TEMP_SPAN)], [0, AMPLITUDE]);
  const points = temps.map((temp, index) => ({temp, x: (index + 0.5) * columnWidth, offset: temp === null ? 0 : getOffset(temp)}));
  const createPath = line<(typeof points)[number]>(
    ({x}) => x,
    ({offset}) => lineTop + offset,
  )
    .defined(({temp}) => temp !== null)
    .curve(curveMonotoneX);

  return (
    <Row align="flex-start" style={{height}}>
      <Svg width={temps.length * columnWidth} height={height} style={StyleSheet.absoluteFill}>
        <Path d={createPath(points) ?? ''} fill="none" stroke={colors.outline} strokeWidth={1.5} />
        {points.map(({temp, x, offset}, index) =>
          temp === null ? null : (
            <Circle key={x} cx={x} cy={lineTop + offset} r={index === 0 ? 4 : 2.5} fill={index === 0 ? colors.text : colors.outline} />
          ),
        )}
      </Svg>
      {points.map(({temp, x, offset}) => (
        <Text key={x} variant="label" weight="bold" align="center" style={{width: columnWidth, marginTop: offset}}>
          {formatQuantity(temp, 'temp', units)}
        </Text>
      ))}
    </Row>
  );
};
