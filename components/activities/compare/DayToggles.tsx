import {FC, useCallback} from 'react';

import {Icon} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {ActivityPlan} from 'domain/activities/plan';
import {formatShortPlanDay} from 'domain/activities/windowText';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

interface DayToggleProps {
  label: string;
  dayIndex: number;
  isSelected: boolean;
  onToggle: (dayIndex: number) => void;
}

const DayToggle: FC<DayToggleProps> = ({label, dayIndex, isSelected, onToggle}) => {
  const {colors} = useTheme();
  const handlePress = useCallback(() => onToggle(dayIndex), [onToggle, dayIndex]);
  const selectionStyle = isSelected
    ? {backgroundColor: colors.primaryContainer, borderColor: colors.primary}
    : {borderColor: colors.outline};

  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[{flexGrow: 1, alignItems: 'center', borderRadius: RADII.control, borderWidth: 1}, selectionStyle]}>
      <Text variant="caption" weight="bold" color={isSelected ? 'onPrimaryContainer' : 'textSecondary'}>
        {label}
      </Text>
      {isSelected && <Icon name="check" size={14} color="onPrimaryContainer" />}
    </Touchable>
  );
};

interface DayTogglesProps extends Pick<DayToggleProps, 'onToggle'> {
  plan: ActivityPlan;
  selectedIndexes: number[];
}

export const DayToggles: FC<DayTogglesProps> = ({plan, selectedIndexes, onToggle}) => (
  <Row role="group" aria-label="Days to compare" gap={4} wrap>
    {plan.days.map(({date}, index) => (
      <DayToggle
        key={date}
        label={formatShortPlanDay(date, plan)}
        dayIndex={index}
        isSelected={selectedIndexes.includes(index)}
        onToggle={onToggle}
      />
    ))}
  </Row>
);
