import {useMemo} from 'react';
import {
  ComposedGesture,
  PanGestureConfig,
  useLongPressGesture,
  usePanGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

const TOUCH_SLOP = 8;

/** A tap, a hold or a horizontal drag calls `onTouch`. A vertical drag fails all three, which leaves it to the scroll view. */
export const useCursorGesture = (onTouch: (event: {x: number}) => void): ComposedGesture => {
  // A new configuration object would be sent to the native handler on every cursor move.
  const pressConfig = useMemo(() => ({runOnJS: true, maxDistance: TOUCH_SLOP, onActivate: onTouch}), [onTouch]);
  const panConfig = useMemo<PanGestureConfig>(
    () => ({
      testID: 'chart-pan',
      runOnJS: true,
      activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
      failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
      onUpdate: onTouch,
    }),
    [onTouch],
  );
  return useSimultaneousGestures(useTapGesture(pressConfig), useLongPressGesture(pressConfig), usePanGesture(panConfig));
};
