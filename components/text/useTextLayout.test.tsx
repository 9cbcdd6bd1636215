import {renderHook} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {useIsLargeTextLayout, useRangeLineBreak} from 'components/text/useTextLayout';

const setWindow = (width, fontScale) => Dimensions.set({window: {width, height: 640, scale: 2, fontScale}});

it.each([
  [320, 1, false],
  [390, 1.35, false],
  [320, 1.35, true],
  [430, 2, true],
])('at %d pt and font scale %d, the large text layout is %s', async (width, fontScale, expected) => {
  setWindow(width, fontScale);

  const {result} = await renderHook(useIsLargeTextLayout);

  expect(result.current).toBe(expected);
});

it.each([
  ['Tomorrow 07:00–09:00', 'body', 320, 1, 'Tomorrow 07:00–09:00'],
  ['Tomorrow 07:00–09:00', 'title', 390, 1, 'Tomorrow 07:00–09:00'],
  ['Tomorrow 07:00–09:00', 'title', 320, 1, 'Tomorrow\n07:00–09:00'],
  ['Sat 9 Jan 7am–9am', 'body', 390, 2, 'Sat 9 Jan\n7am–9am'],
  ['Today, any time', 'title', 320, 2, 'Today, any time'],
])('lays out "%s" as %s text at %d pt and font scale %d', async (...[text, variant, width, fontScale, expected]) => {
  setWindow(width, fontScale);

  const {result} = await renderHook(() => useRangeLineBreak(text, variant));

  expect(result.current).toBe(expected);
});
