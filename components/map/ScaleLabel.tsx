import {FC} from 'react';

import {Text, TextProps} from 'components/text/Text';

/** A tick label of the timeline or a legend. It has a fixed share of the width, so it grows only a little with the font size. */
export const ScaleLabel: FC<TextProps> = props => (
  <Text variant="caption" color="textSecondary" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2} {...props} />
);
