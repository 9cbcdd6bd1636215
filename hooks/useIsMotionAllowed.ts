import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

/** False under Reduce Motion, and while another screen is in front. */
export const useIsMotionAllowed = (): boolean => {
  const isFocused = useIsFocused();
  // Reanimated reads the setting only at launch.
  const [isMotionReduced, setIsMotionReduced] = useState(useReducedMotion());

  useEffect(() => {
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsMotionReduced);
    return () => subscription.remove();
  }, []);

  return isFocused && !isMotionReduced;
};
