import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Scene} from 'domain/scene';
import {Background} from 'hooks/useBackground';
import {useTheme} from 'hooks/useTheme';
import {getScenePalette, SCENE_COLORS} from 'theme/sceneColors';

interface DashboardBackdropProps {
  background: Background;
  scene: Scene;
}

/** The part of the background that does not scroll. */
export const DashboardBackdrop: FC<DashboardBackdropProps> = ({background: {type, photoUri, onPhotoError}, scene}) => {
  const {colors} = useTheme();

  switch (type) {
    case 'plain':
      return null;
    case 'photo':
      return (
        <>
          <Image
            testID="background-photo"
            source={photoUri}
            contentFit="cover"
            cachePolicy="memory"
            style={StyleSheet.absoluteFill}
            onError={onPhotoError}
          />
          <View style={[StyleSheet.absoluteFill, {backgroundColor: SCENE_COLORS.photoScrim}]} />
        </>
      );
    case 'scene': {
      const {skyTop, skyBottom} = getScenePalette(scene);
      // A dark sky would fade to the light background through grey.
      const bottomColor = scene.phase === 'day' ? colors.background : skyTop;
      return <LinearGradient colors={[skyTop, skyBottom, bottomColor]} locations={[0, 0.5, 0.9]} style={StyleSheet.absoluteFill} />;
    }
  }
};
