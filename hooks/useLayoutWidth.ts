import {useCallback, useState} from 'react';
import {LayoutChangeEvent, useWindowDimensions} from 'react-native';

/** The screen's margins and a panel's padding, on both sides. */
const PANEL_INSET = 64;

/** The width of the view that gets `onLayout`. Until it is measured, that of a panel's content, so that the first frame is not empty. */
export const useLayoutWidth = (): {width: number; onLayout: (event: LayoutChangeEvent) => void} => {
  const windowWidth = useWindowDimensions().width;
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const onLayout = useCallback((event: LayoutChangeEvent) => setMeasuredWidth(event.nativeEvent.layout.width), []);
  return {width: measuredWidth || windowWidth - PANEL_INSET, onLayout};
};
