import {ReactElement} from 'react';

import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {RadioTarget, SingleSelectProps} from 'components/form/RadioTarget';
import {Text} from 'components/text/Text';
import {useFontScale} from 'hooks/useFontScale';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

interface ChipRowProps<Value> extends SingleSelectProps<Value> {
  /** Makes a grid of chips that are equally wide, and at least this wide at the default font size. */
  minChipWidth?: number;
}

/** Chips with an icon above the label. They share one row, and wrap when the text is large. */
export const ChipRow = <Value,>({label, options, value, minChipWidth, onChange}: ChipRowProps<Value>): ReactElement => {
  const {colors, raisedSurface} = useTheme();
  const fontScale = useFontScale();
  const chipStyle = {flexGrow: 1, flexBasis: minChipWidth && minChipWidth * fontScale, borderRadius: RADII.control};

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
            style={[raisedSurface, chipStyle, isSelected && {backgroundColor: colors.primary}]}>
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
