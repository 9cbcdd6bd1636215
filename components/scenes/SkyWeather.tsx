import {FC} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {AnimatedLayer} from 'components/scenes/AnimatedLayer';
import {createDriftAnimation, FLASH_ANIMATION} from 'components/scenes/animations';
import {Precipitation, PrecipitationType, Stars} from 'components/scenes/particles';
import {CelestialBody, Cloud} from 'components/scenes/shapes';
import {Scene} from 'domain/scene';
import {SCENE_COLORS, ScenePalette} from 'theme/sceneColors';

/** The sun, moon and clouds stay in a box of this height in the top right corner, clear of the text. */
export const ARTWORK_HEIGHT = 96;
const ARTWORK_WIDTH = 170;
const FULL_SCALE_WINDOW_WIDTH = 390;

const CLOUDS = [
  {width: 78, opacity: 1, style: {right: 14, top: 52}, animation: createDriftAnimation(-12, 9000)},
  {width: 42, opacity: 0.7, style: {right: 122, top: 30}, animation: createDriftAnimation(14, 12_000)},
  {width: 104, opacity: 0.6, style: {right: 40, top: 14}, animation: createDriftAnimation(10, 14_000)},
];
const FOG_ANIMATION = createDriftAnimation(-18, 7000);

interface SkyContents {
  /** Whether the sun, moon and stars show. */
  isSkyVisible?: boolean;
  cloudCount: number;
  precipitation?: PrecipitationType;
}

export const SKY_CONTENTS: Record<Scene['kind'], SkyContents> = {
  unknown: {cloudCount: 0},
  clear: {isSkyVisible: true, cloudCount: 0},
  partlyCloudy: {isSkyVisible: true, cloudCount: 2},
  overcast: {cloudCount: 3},
  fog: {cloudCount: 0},
  drizzle: {cloudCount: 3, precipitation: 'drizzle'},
  rain: {cloudCount: 3, precipitation: 'rain'},
  showers: {isSkyVisible: true, cloudCount: 2, precipitation: 'rain'},
  freezingRain: {cloudCount: 3, precipitation: 'ice'},
  snow: {cloudCount: 3, precipitation: 'snow'},
  thunderstorm: {cloudCount: 3, precipitation: 'rain'},
};

const FogBands: FC<{color: string}> = ({color}) => (
  <AnimatedLayer animation={FOG_ANIMATION} style={{right: 14, top: 20}}>
    <Svg width={130} height={72}>
      <Path
        d="M40 6h64M8 26h70m18 0h26M26 46h14m18 0h56M14 66h76"
        stroke={color}
        strokeWidth={10}
        strokeOpacity={0.65}
        strokeLinecap="round"
      />
    </Svg>
  </AnimatedLayer>
);

const LightningBolt: FC = () => (
  <AnimatedLayer animation={FLASH_ANIMATION} style={{right: 92, top: 52}}>
    <Svg width={26} height={44}>
      <Path d="M10 0h14l-8 16h10L5 44l5-21H1z" fill={SCENE_COLORS.sunBottom} />
    </Svg>
  </AnimatedLayer>
);

interface SkyWeatherProps {
  scene: Scene;
  palette: ScenePalette;
}

/** Everything in a scene's sky. It fills its parent. */
export const SkyWeather: FC<SkyWeatherProps> = ({scene: {phase, kind, moon}, palette}) => {
  const {isSkyVisible, cloudCount, precipitation} = SKY_CONTENTS[kind];
  const scale = Math.min(1, useWindowDimensions().width / FULL_SCALE_WINDOW_WIDTH);

  return (
    <View style={[StyleSheet.absoluteFill, {overflow: 'hidden'}]}>
      {isSkyVisible && phase !== 'day' && <Stars height={ARTWORK_HEIGHT} />}
      {precipitation && <Precipitation type={precipitation} />}
      <View style={{alignSelf: 'flex-end', width: ARTWORK_WIDTH, height: ARTWORK_HEIGHT, transformOrigin: 'right', transform: [{scale}]}}>
        {isSkyVisible && phase !== 'twilight' && (
          <View style={{position: 'absolute', right: 28}}>
            <CelestialBody moon={moon} size={104} />
          </View>
        )}
        {CLOUDS.slice(0, cloudCount)
          .reverse()
          .map(({width, opacity, style, animation}) => (
            <AnimatedLayer key={width} animation={animation} style={style}>
              <Cloud width={width} color={palette.cloud} opacity={opacity} />
            </AnimatedLayer>
          ))}
        {kind === 'fog' && <FogBands color={palette.cloud} />}
        {kind === 'thunderstorm' && <LightningBolt />}
      </View>
    </View>
  );
};
