import {FC} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {createLitMoonPath} from 'domain/astronomy/moonShape';
import {useTheme} from 'hooks/useTheme';
import {MOON_COLORS} from 'theme/astronomyColors';

interface MoonPhaseIconProps {
  phaseAngle: number;
  /** The observer's latitude. */
  lat: number;
  size: number;
}

export const MoonPhaseIcon: FC<MoonPhaseIconProps> = ({phaseAngle, lat, size}) => {
  const {colors} = useTheme();
  const radius = size / 2 - 1;
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <Circle r={radius} fill={MOON_COLORS.unlit} />
      <Path d={createLitMoonPath(phaseAngle, lat, radius)} fill={MOON_COLORS.lit} />
      <Circle r={radius} fill="none" stroke={colors.outline} strokeWidth={0.75} />
    </Svg>
  );
};
