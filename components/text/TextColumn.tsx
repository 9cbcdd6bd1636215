import {FC} from 'react';

import {Column, StackProps} from 'components/core/Stack';
import {useFontScale} from 'hooks/useFontScale';

/** Holds a long word at the default font size. */
const MIN_TEXT_WIDTH = 90;

/** Fills the free width of a row that wraps. A following element that would leave it too narrow moves to the next line. */
export const TextColumn: FC<Omit<StackProps, 'style'>> = props => (
  <Column style={{flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * useFontScale()}} {...props} />
);
