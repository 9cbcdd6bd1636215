import {FC} from 'react';

import {Panel} from 'components/content/Panel';
import {StackProps} from 'components/core/Stack';
import {FLOATING_SHADOW} from 'theme/mapColors';

/** A panel over the map, where a card's faint shadow would not set it off. */
export const FloatingPanel: FC<Omit<StackProps, 'style'>> = props => (
  <Panel padding={0} style={{flexShrink: 1, boxShadow: FLOATING_SHADOW}} {...props} />
);
