import {FC} from 'react';

import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {ColorToken} from 'theme/colors';

export type TagTone = 'primary' | 'warning' | 'neutral';

const TONE_COLORS: Record<TagTone, {background: ColorToken; foreground: ColorToken}> = {
  primary: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  warning: {background: 'warningContainer', foreground: 'onWarningContainer'},
  neutral: {background: 'surfaceVariant', foreground: 'textSecondary'},
};

interface TagProps {
  label: string;
  tone?: TagTone;
}

export const Tag: FC<TagProps> = ({label, tone = 'primary'}) => (
  <Column background={TONE_COLORS[tone].background} radius="pill" paddingHorizontal={8} paddingVertical={2}>
    <Text variant="caption" weight="bold" color={TONE_COLORS[tone].foreground}>
      {label}
    </Text>
  </Column>
);
