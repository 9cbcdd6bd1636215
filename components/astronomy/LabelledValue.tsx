import {FC} from 'react';

import {Column} from 'components/core/Stack';
import {Text, TextProps} from 'components/text/Text';

interface LabelledValueProps extends Pick<TextProps, 'variant' | 'weight' | 'align'> {
  label: string;
  value: string;
}

export const LabelledValue: FC<LabelledValueProps> = ({label, value, variant, weight = 'bold', align}) => (
  <Column accessible aria-label={`${label}: ${value}`} style={{flexShrink: 1}}>
    <Text variant="footnote" color="textSecondary" align={align}>
      {label}
    </Text>
    <Text variant={variant} weight={weight} align={align}>
      {value}
    </Text>
  </Column>
);
