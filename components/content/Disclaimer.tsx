import {FC} from 'react';

import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {ColorToken} from 'theme/colors';

interface DisclaimerProps {
  color?: ColorToken;
}

/** The footer of every screen that shows a forecast. */
export const Disclaimer: FC<DisclaimerProps> = ({color = 'textSecondary'}) => (
  <Column padding={4}>
    <Text variant="caption" color={color} align="center">
      {'Planning aid, not safety advice.\nCheck official warnings and local conditions.'}
    </Text>
  </Column>
);
