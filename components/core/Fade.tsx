import {FC, PropsWithChildren} from 'react';
import {StyleProp, ViewStyle} from 'react-native';
import Animated from 'react-native-reanimated';

const FADE_DURATION_MS = 250;

interface FadeProps extends PropsWithChildren {
  isVisible: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fades its children in and out. They keep their space in the layout. */
export const Fade: FC<FadeProps> = ({isVisible, style, children}) => (
  <Animated.View
    aria-hidden={!isVisible}
    style={[style, {opacity: isVisible ? 1 : 0, transitionProperty: 'opacity', transitionDuration: FADE_DURATION_MS}]}>
    {children}
  </Animated.View>
);
