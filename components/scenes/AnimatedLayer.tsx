import {createContext, FC, PropsWithChildren, useContext} from 'react';
import {ViewStyle} from 'react-native';
import Animated, {CSSAnimationProperties} from 'react-native-reanimated';

/** Whether the layers below it move. */
export const SceneMotionContext = createContext(false);

interface AnimatedLayerProps extends PropsWithChildren {
  animation: CSSAnimationProperties;
  style: Pick<ViewStyle, 'top' | 'right' | 'bottom' | 'left'>;
}

/** An absolutely positioned layer that repeats `animation` on the UI thread. */
export const AnimatedLayer: FC<AnimatedLayerProps> = ({animation, style, children}) => {
  const animationPlayState = useContext(SceneMotionContext) ? 'running' : 'paused';
  return (
    <Animated.View style={{position: 'absolute', ...style, ...animation, animationIterationCount: 'infinite', animationPlayState}}>
      {children}
    </Animated.View>
  );
};
