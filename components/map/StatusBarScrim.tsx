import Color from 'color';
import {LinearGradient} from 'expo-linear-gradient';
import {FC} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from 'hooks/useTheme';

/** Keeps the status bar legible over the map's colours and labels. */
export const StatusBarScrim: FC = () => {
  const background = Color(useTheme().colors.background);
  const {top} = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[background.alpha(0.9).string(), background.alpha(0.6).string(), background.alpha(0).string()]}
      style={{position: 'absolute', width: '100%', height: 1.4 * top, pointerEvents: 'none'}}
    />
  );
};
