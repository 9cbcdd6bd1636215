import {LinearGradient} from 'expo-linear-gradient';
import {FC} from 'react';
import {View} from 'react-native';

import {AnimatedLayer, SceneMotionContext} from 'components/scenes/AnimatedLayer';
import {createDriftAnimation} from 'components/scenes/animations';
import {CelestialBody, Cloud, Landscape} from 'components/scenes/shapes';
import {useIsMotionAllowed} from 'hooks/useIsMotionAllowed';
import {CLEAR_PALETTES, SCENE_COLORS} from 'theme/sceneColors';

const PALETTE = CLEAR_PALETTES.day;
const NEAR_CLOUD_ANIMATION = createDriftAnimation(20, 9000);
const FAR_CLOUD_ANIMATION = createDriftAnimation(-14, 12_000);

/** Grows to take the screen's free height. */
export const SunriseScene: FC = () => (
  <SceneMotionContext value={useIsMotionAllowed()}>
    <LinearGradient
      colors={[PALETTE.skyBottom, PALETTE.horizon, SCENE_COLORS.sunriseGlow]}
      locations={[0, 0.58, 0.85]}
      style={{flexGrow: 1, minHeight: 138, justifyContent: 'flex-end'}}>
      <View style={{position: 'absolute', alignSelf: 'center', bottom: -26}}>
        <CelestialBody size={164} />
      </View>
      <AnimatedLayer animation={NEAR_CLOUD_ANIMATION} style={{left: 26, bottom: '48%'}}>
        <Cloud width={72} color={PALETTE.cloud} />
      </AnimatedLayer>
      <AnimatedLayer animation={FAR_CLOUD_ANIMATION} style={{right: 26, bottom: '64%'}}>
        <Cloud width={46} color={PALETTE.cloud} opacity={0.7} />
      </AnimatedLayer>
      <Landscape palette={PALETTE} height={72} />
    </LinearGradient>
  </SceneMotionContext>
);
