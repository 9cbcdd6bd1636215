import {LinearGradient} from 'expo-linear-gradient';
import {FC} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';

import {Column} from 'components/core/Stack';
import {AnimatedLayer} from 'components/scenes/AnimatedLayer';
import {createPulseAnimation} from 'components/scenes/animations';
import {createLitMoonPath} from 'domain/astronomy/moonShape';
import {Scene} from 'domain/scene';
import {SCENE_COLORS, ScenePalette} from 'theme/sceneColors';

const HALO_ANIMATION = createPulseAnimation(4000);
const DISC_TO_HALO_RATIO = 0.6;

const CLOUD_PATH = 'M15 52a15 15 0 0 1-1-30a17 17 0 0 1 5 0a25 25 0 0 1 48-6a16 16 0 0 1 20 10a13 13 0 0 1 0 26z';
const MOUNTAINS_PATH = 'M0 30L42 13q6-2 12 0l56 21l62-13l42 7l82-26q6-2 12 0l42 18l16-5l24 9V72H0z';
const HILLS_PATH = 'M0 44q50-13 120-2t150-1t120 1V72H0z';
const GROUND_PATH = 'M0 60q70-10 170 0t220-4V72H0z';
const TREE_PATH = 'M0-22l5 9h-2l5 10h-6.5v4h-3v-4H-8l5-10h-2z';
const TREE_TRANSFORMS = [
  'translate(34 49) scale(0.9)',
  'translate(47 50) scale(0.65)',
  'translate(323 45) scale(0.75)',
  'translate(338 43) scale(1.15)',
  'translate(355 46) scale(0.95)',
];

interface CelestialBodyProps {
  /** Draws this Moon instead of the Sun. */
  moon?: Scene['moon'];
  /** Including the halo. */
  size: number;
}

export const CelestialBody: FC<CelestialBodyProps> = ({moon, size}) => {
  const discSize = size * DISC_TO_HALO_RATIO;
  return (
    <Column align="center" justify="center" style={{width: size, height: size}}>
      <AnimatedLayer animation={HALO_ANIMATION} style={{top: 0, left: 0}}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          {[50, 40].map(radius => (
            <Circle key={radius} cx={50} cy={50} r={radius} fill={SCENE_COLORS.highlight} opacity={moon ? 0.04 : 0.1} />
          ))}
        </Svg>
      </AnimatedLayer>
      {moon === undefined ? (
        <LinearGradient
          colors={[SCENE_COLORS.sunTop, SCENE_COLORS.sunBottom]}
          style={{width: discSize, height: discSize, borderRadius: discSize / 2}}
        />
      ) : (
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={30} fill={SCENE_COLORS.shade} />
          <Path d={createLitMoonPath(moon.phaseAngle, moon.lat, 30)} fill={SCENE_COLORS.moon} />
        </Svg>
      )}
    </Column>
  );
};

interface CloudProps {
  width: number;
  color: string;
  opacity?: number;
}

export const Cloud: FC<CloudProps> = ({width, color, opacity}) => (
  <Svg width={width} height={width * 0.54} viewBox="-2 -3 104 56">
    <Path d={CLOUD_PATH} fill={color} opacity={opacity} />
  </Svg>
);

interface LandscapeProps {
  palette: ScenePalette;
  height: number;
}

/** Its bottom edge has the colour `palette.ground`. */
export const Landscape: FC<LandscapeProps> = ({palette, height}) => (
  <Column>
    <Svg width="100%" height={height} viewBox="0 0 390 72" preserveAspectRatio="none">
      <Path d={MOUNTAINS_PATH} fill={palette.mountains} />
      <Path d={HILLS_PATH} fill={palette.hills} />
      <Path d={GROUND_PATH} fill={palette.ground} />
      {TREE_TRANSFORMS.map(transform => (
        <Path key={transform} d={TREE_PATH} transform={transform} fill={palette.ground} />
      ))}
    </Svg>
  </Column>
);
