import {FC, useCallback} from 'react';
import {ScrollView} from 'react-native';

import {Icon} from 'components/core/Icon';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

const MAX_FONT_SCALE = 1.4;
const CHIP_STYLE = {flexGrow: 1, alignItems: 'center', paddingHorizontal: 2, borderRadius: RADII.control, borderWidth: 1} as const;

interface DayOption {
  label: string;
  /** A second line, in place of the check mark. */
  detail?: string;
}

interface DayChipProps extends DayOption {
  role: 'checkbox' | 'radio';
  dayIndex: number;
  isSelected: boolean;
  onPress: (dayIndex: number) => void;
}

const DayChip: FC<DayChipProps> = ({role, label, detail, dayIndex, isSelected, onPress}) => {
  const {colors} = useTheme();
  const handlePress = useCallback(() => onPress(dayIndex), [onPress, dayIndex]);
  const selectionStyle = isSelected
    ? {backgroundColor: colors.primaryContainer, borderColor: colors.primary}
    : {backgroundColor: colors.surface, borderColor: colors.outline};

  return (
    <Touchable
      role={role}
      aria-label={detail === undefined ? label : `${label}, ${detail}`}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[CHIP_STYLE, selectionStyle]}>
      <Text
        variant="caption"
        weight="bold"
        color={isSelected ? 'onPrimaryContainer' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      {detail === undefined ? (
        isSelected && <Icon name="check" size={14} color="onPrimaryContainer" />
      ) : (
        <Text variant="footnote" weight="black" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
};

interface DayChipsProps extends Pick<DayChipProps, 'role' | 'onPress'> {
  days: DayOption[];
  selectedIndexes: number[];
}

/** A week of chips in one row, which scrolls where seven targets do not fit. */
export const DayChips: FC<DayChipsProps> = ({days, selectedIndexes, ...chipProps}) => (
  <ScrollView
    horizontal
    alwaysBounceHorizontal={false}
    showsHorizontalScrollIndicator={false}
    style={{flexGrow: 0}}
    contentContainerStyle={{flexGrow: 1, gap: 3}}>
    {days.map((day, index) => (
      <DayChip key={day.label} {...chipProps} {...day} dayIndex={index} isSelected={selectedIndexes.includes(index)} />
    ))}
  </ScrollView>
);
