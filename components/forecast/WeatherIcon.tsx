import {FC, ReactElement} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';

import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {ConditionKind, getCondition} from 'domain/condition';
import {MISSING_VALUE_TEXT} from 'domain/units';
import {useTheme} from 'hooks/useTheme';
import {SUN_FILL_COLOR} from 'theme/astronomyColors';
import {getWeatherIconColors, WeatherIconColors} from 'theme/weatherColors';

// The paths are drawn in a 24 × 24 box.
const CLOUD_PATH = 'M6.5 19a4.5 4.5 0 0 1-.4-8.98a6.2 6.2 0 0 1 12.05 1.03A4 4 0 0 1 18 19z';
const SUN_RAYS_PATH = 'M12 2v2M12 20v2M2 12h2M20 12h2M4.9 4.9l1.4 1.4M17.7 17.7l1.4 1.4M4.9 19.1l1.4-1.4M17.7 6.3l1.4-1.4';
const MOON_PATH = 'M10.5 3.5a8.7 8.7 0 1 0 10 10.5a7.2 7.2 0 0 1-10-10.5z';
const BOLT_PATH = 'M11.5 12h4l-2.3 4h2.6l-5.8 7.5l1.2-5.2H8.8z';
const RAIN_PATH = 'M8 18l-1.2 4M12.5 18l-1.2 4M17 18l-1.2 4';

interface IconLayout {
  hasSunOrMoon?: boolean;
  cloudColor?: keyof WeatherIconColors;
  /** Drawn below the cloud. It is filled unless it has a `strokeWidth`. */
  mark?: {path: string; color: keyof WeatherIconColors; strokeWidth?: number};
}

const ICON_LAYOUTS: Record<ConditionKind, IconLayout> = {
  clear: {hasSunOrMoon: true},
  partlyCloudy: {hasSunOrMoon: true, cloudColor: 'cloud'},
  overcast: {cloudColor: 'cloud'},
  fog: {cloudColor: 'cloud', mark: {path: 'M4 18.5h13M7 22h13', color: 'cloud', strokeWidth: 1.8}},
  drizzle: {cloudColor: 'cloud', mark: {path: 'M8 18l-.3 1M12.2 20.5l-.3 1M16.5 18l-.3 1', color: 'water', strokeWidth: 2}},
  rain: {cloudColor: 'cloud', mark: {path: RAIN_PATH, color: 'water', strokeWidth: 2}},
  showers: {hasSunOrMoon: true, cloudColor: 'cloud', mark: {path: 'M8 18.5l-1 3.5M13 18.5l-1 3.5', color: 'water', strokeWidth: 2}},
  freezingRain: {
    cloudColor: 'cloud',
    mark: {path: 'M7 18l-1.2 4M10.5 18l-1.2 4M16 17.2v5.6M13.6 18.6l4.8 2.8M13.6 21.4l4.8-2.8', color: 'water', strokeWidth: 1.4},
  },
  snow: {
    cloudColor: 'cloud',
    mark: {
      path: 'M8 17.2v5.6M5.6 18.6l4.8 2.8M5.6 21.4l4.8-2.8M16 17.2v5.6M13.6 18.6l4.8 2.8M13.6 21.4l4.8-2.8',
      color: 'water',
      strokeWidth: 1.2,
    },
  },
  thunderstorm: {cloudColor: 'stormCloud', mark: {path: BOLT_PATH, color: 'sun'}},
};

const renderSunOrMoon = (isDaytime: boolean, colors: WeatherIconColors): ReactElement =>
  isDaytime ? (
    <>
      <Circle cx={12} cy={12} r={5} fill={SUN_FILL_COLOR} stroke={colors.sun} strokeWidth={1.2} />
      <Path d={SUN_RAYS_PATH} stroke={colors.sun} strokeWidth={1.8} strokeLinecap="round" />
    </>
  ) : (
    <Path d={MOON_PATH} fill={colors.moon} />
  );

interface WeatherIconProps {
  weatherCode: number | null;
  /** Defaults to true, which suits a whole day's condition. */
  isDaytime?: boolean;
  size?: number;
}

/** The condition's picture, labelled with its name. An unknown condition is a dash. */
export const WeatherIcon: FC<WeatherIconProps> = ({weatherCode, isDaytime = true, size = 26}) => {
  const colors = getWeatherIconColors(useTheme().isDark);
  const condition = getCondition(weatherCode, isDaytime);

  if (condition === null) {
    return (
      <Column align="center" justify="center" style={{width: size, height: size}}>
        <Text color="textSecondary" allowFontScaling={false}>
          {MISSING_VALUE_TEXT}
        </Text>
      </Column>
    );
  }
  const {hasSunOrMoon, cloudColor, mark} = ICON_LAYOUTS[condition.kind];
  return (
    <Column accessible role="img" aria-label={condition.label}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        {hasSunOrMoon && <G transform={cloudColor && 'translate(7.5 0) scale(0.7)'}>{renderSunOrMoon(isDaytime, colors)}</G>}
        {cloudColor && (
          <G transform={mark && 'translate(0 -4)'}>
            <Path d={CLOUD_PATH} fill={colors[cloudColor]} transform={hasSunOrMoon ? 'translate(-0.5 4) scale(0.85)' : undefined} />
          </G>
        )}
        {mark && (
          <Path
            d={mark.path}
            fill={colors[mark.color]}
            stroke={colors[mark.color]}
            strokeWidth={mark.strokeWidth ?? 0}
            strokeLinecap="round"
          />
        )}
      </Svg>
    </Column>
  );
};
