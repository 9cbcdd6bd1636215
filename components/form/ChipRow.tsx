import {ReactElement} from 'react';

import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {RadioTarget, SingleSelectProps} from 'components/form/RadioTarget';
import {Text} from 'components/text/Text';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

/** Chips with an icon above the label. They share one row, and wrap when the text is large. */
export const ChipRow = <Value,>({label, options, value, onChange}: SingleSelectProps<Value>): ReactElement => {
  const {colors, raisedSurface} = useTheme();

  return (
    <Row role="radiogroup" aria-label={label} gap={4} wrap>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onPrimary' : 'text';
        return (
          <RadioTarget
            key={option.label}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            style={[raisedSurface, {flexGrow: 1, borderRadius: RADII.control}, isSelected && {backgroundColor: colors.primary}]}>
            <Column align="center" gap={2} paddingVertical={8}>
              {option.icon && <Icon name={option.icon} size={20} color={color} />}
              <Text variant="caption" weight="bold" color={color}>
                {option.label}
              </Text>
            </Column>
          </RadioTarget>
        );
      })}
    </Row>
  );
};
