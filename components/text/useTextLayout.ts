import {useWindowDimensions} from 'react-native';

import {useFontScale} from 'hooks/useFontScale';

/** Below this scaled window width, a long word does not fit between a row's leading and trailing elements. */
const MIN_REGULAR_LAYOUT_WIDTH = 250;

/** The scaled window width at which "Tomorrow 07:00–10:00" fits on one line beside a score badge and a button. */
const MIN_SINGLE_LINE_RANGE_WIDTHS = {body: 320, title: 370};

/** The window's width divided by the font scale: the width that holds the same text at the default font size. */
export const useScaledWindowWidth = (): number => useWindowDimensions().width / useFontScale();

/** Whether text is so large for the window that it needs a row's whole width. */
export const useIsLargeTextLayout = (): boolean => useScaledWindowWidth() < MIN_REGULAR_LAYOUT_WIDTH;

/** Moves the time range that ends `text` to its own line in a narrow window, where the line would otherwise break after the dash. */
export const useRangeLineBreak = (text: string, variant: keyof typeof MIN_SINGLE_LINE_RANGE_WIDTHS): string =>
  useScaledWindowWidth() < MIN_SINGLE_LINE_RANGE_WIDTHS[variant] ? text.replace(/ (?=\S+–)/, '\n') : text;
