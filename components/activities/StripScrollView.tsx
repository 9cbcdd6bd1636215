import {ComponentRef, FC, PropsWithChildren, useCallback, useEffect, useRef} from 'react';
import {ScrollViewProps} from 'react-native';
// React Native's own ScrollView does not scroll inside a bottom sheet on Android.
import {ScrollView} from 'react-native-gesture-handler';

import {CELL_WIDTH} from 'components/activities/ScoreStrip';
import {Column} from 'components/core/Stack';

interface StripScrollViewProps extends PropsWithChildren, Pick<ScrollViewProps, 'onScroll'> {
  /** Scrolled into view initially and whenever it changes. */
  focusIndex: number;
}

/** Scrolls an hour axis and its score strips together. */
export const StripScrollView: FC<StripScrollViewProps> = ({focusIndex, children, ...scrollViewProps}) => {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollToFocus = useCallback(
    () => scrollViewRef.current?.scrollTo({x: Math.max(0, focusIndex - 1) * CELL_WIDTH, animated: false}),
    [focusIndex],
  );

  useEffect(() => {
    scrollToFocus();
  }, [scrollToFocus]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onContentSizeChange={scrollToFocus}
      {...scrollViewProps}>
      <Column paddingHorizontal={2}>{children}</Column>
    </ScrollView>
  );
};
