import {LinearGradient} from 'expo-linear-gradient';
import {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Fade} from 'components/core/Fade';
import {SceneMotionContext} from 'components/scenes/AnimatedLayer';
import {CelestialBody, Landscape} from 'components/scenes/shapes';
import {SKY_CONTENTS, SkyWeather} from 'components/scenes/SkyWeather';
import {Scene} from 'domain/scene';
import {useFontScale} from 'hooks/useFontScale';
import {useIsMotionAllowed} from 'hooks/useIsMotionAllowed';
import {getScenePalette, makeTransparent, mixColors} from 'theme/sceneColors';

/** The landscape and the pale sky above it, where white text would not be legible. */
export const HORIZON_HEIGHT = 74;
const LANDSCAPE_HEIGHT = 60;
const GROUND_HEIGHT = 300;

interface HeroSceneProps {
  scene: Scene;
  /** Leaves only the sky's colour. */
  isFadedOut: boolean;
}

/** Fills its parent, with the landscape along the bottom edge. The ground extends below the parent, behind the next cards. */
export const HeroScene: FC<HeroSceneProps> = ({scene, isFadedOut}) => {
  const isMotionAllowed = useIsMotionAllowed();
  const hasLargeText = useFontScale() > 1;
  const palette = getScenePalette(scene);
  const {skyBottom, horizon, ground} = palette;

  return (
    <View testID={`scene-${scene.kind}-${scene.phase}`} aria-hidden style={[StyleSheet.absoluteFill, {pointerEvents: 'none'}]}>
      {/* Large text can reach down to the pale part of the backdrop, so it keeps this sky behind it while it scrolls. */}
      <Fade isVisible={!isFadedOut || hasLargeText} style={StyleSheet.absoluteFill}>
        <LinearGradient colors={[makeTransparent(skyBottom), skyBottom]} locations={[0, 0.5]} style={StyleSheet.absoluteFill} />
        <LinearGradient colors={[skyBottom, makeTransparent(skyBottom)]} style={styles.ground} />
      </Fade>
      <SceneMotionContext value={isMotionAllowed && !isFadedOut}>
        <Fade isVisible={!isFadedOut} style={styles.shapes}>
          <LinearGradient
            colors={[skyBottom, mixColors(skyBottom, horizon, 0.18), horizon]}
            locations={[0, 0.25, 0.7]}
            style={styles.horizon}>
            {scene.phase === 'twilight' && SKY_CONTENTS[scene.kind].isSkyVisible && <CelestialBody size={HORIZON_HEIGHT} />}
          </LinearGradient>
          <SkyWeather scene={scene} palette={palette} />
          <LinearGradient colors={[ground, makeTransparent(ground)]} style={styles.ground} />
          <Landscape palette={palette} height={LANDSCAPE_HEIGHT} />
        </Fade>
      </SceneMotionContext>
    </View>
  );
};

const styles = StyleSheet.create({
  shapes: {flex: 1, justifyContent: 'flex-end'},
  horizon: {position: 'absolute', left: 0, right: 0, bottom: 0, height: HORIZON_HEIGHT, paddingLeft: '20%', paddingTop: 4},
  // The overlap of one point prevents a seam at fractional pixel positions.
  ground: {position: 'absolute', left: 0, right: 0, bottom: 1 - GROUND_HEIGHT, height: GROUND_HEIGHT},
});
