import {ReactElement} from 'react';

import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {RadioTarget, SingleSelectProps} from 'components/form/RadioTarget';
import {Text} from 'components/text/Text';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

export const SegmentedControl = <Value,>({label, options, value, onChange}: SingleSelectProps<Value>): ReactElement => {
  const {colors} = useTheme();

  return (
    <Row role="radiogroup" aria-label={label} background="surfaceVariant" radius="control" wrap>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'text' : 'textSecondary';
        const selectionStyle = isSelected ? {backgroundColor: colors.surface, borderColor: colors.outline} : {borderColor: 'transparent'};
        return (
          <RadioTarget
            key={option.label}
            option={option}
            isSelected={isSelected}
            onSelect={onChange}
            style={[{flexGrow: 1, borderRadius: RADII.control, borderWidth: 1}, selectionStyle]}>
            <Row gap={4} justify="center" paddingHorizontal={8}>
              {option.icon && <Icon name={option.icon} size={18} color={color} />}
              <Text variant="label" weight="bold" color={color}>
                {option.label}
              </Text>
            </Row>
          </RadioTarget>
        );
      })}
    </Row>
  );
};
