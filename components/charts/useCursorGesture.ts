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
// Gesture Handler 3.3 discards the detector's `touchAction` prop when it applies a gesture's configuration.
const SHARED_CONFIG = {runOnJS: true, touchAction: 'pan-y'};

/** A hold or a horizontal drag calls `onTouch`. A vertical drag fails all three gestures, which leaves it to the scroll view. */
export const useCursorGesture = (onTouch: (event: {x: number}) => void, onTap = onTouch): ComposedGesture => {
  // A new configuration object would be sent to the native handler on every cursor move.
  const tapConfig = useMemo(() => ({...SHARED_CONFIG, maxDistance: TOUCH_SLOP, onActivate: onTap}), [onTap]);
  const longPressConfig = useMemo(() => ({...SHARED_CONFIG, maxDistance: TOUCH_SLOP, onActivate: onTouch}), [onTouch]);
  const panConfig = useMemo<PanGestureConfig>(
    () => ({
      testID: 'chart-pan',
      ...SHARED_CONFIG,
      activeOffsetX: [-TOUCH_SLOP, TOUCH_SLOP],
      failOffsetY: [-TOUCH_SLOP, TOUCH_SLOP],
      onUpdate: onTouch,
    }),
    [onTouch],
  );
  return useSimultaneousGestures(useTapGesture(tapConfig), useLongPressGesture(longPressConfig), usePanGesture(panConfig));
};
