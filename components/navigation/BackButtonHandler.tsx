import {FC, useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

interface BackButtonHandlerProps {
  onPress: () => void;
}

/** While it is mounted, Android's back button calls `onPress` instead of leaving the screen. */
export const BackButtonHandler: FC<BackButtonHandlerProps> = ({onPress}) => {
  const handlePress = useEffectEvent(onPress);

  // The newest listener runs first, so subscribing again for each `onPress` would take precedence over a dialog that opened later.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return null;
};
