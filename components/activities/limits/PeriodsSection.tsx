import {isEqual} from 'es-toolkit';
import {FC, useCallback} from 'react';

import {LimitsSection} from 'components/activities/limits/LimitsSection';
import {Button} from 'components/content/Button';
import {IconName} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Stepper} from 'components/form/Stepper';
import {Text} from 'components/text/Text';
import {Availability, MAX_PERIOD_COUNT, Period, stepPeriod} from 'domain/activities/availability';
import {StepDirection} from 'domain/activities/ruleEditing';
import {HOUR_MS} from 'domain/time/instant';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

const NEW_PERIOD: Period = {startHour: 17, endHour: 21};

const DAY_TYPES: Record<keyof Availability, {title: string; icon: IconName}> = {
  weekdays: {title: 'Weekdays', icon: 'briefcase-outline'},
  weekends: {title: 'Weekends', icon: 'calendar-weekend-outline'},
};

const isWholeDay = ({startHour, endHour}: Period): boolean => endHour - startHour === 24;

interface PeriodSteppersProps {
  /** Names the period for screen readers. */
  name: string;
  period: Period;
  index: number;
  onChange: (index: number, period: Period) => void;
}

const PeriodSteppers: FC<PeriodSteppersProps> = ({name, period, index, onChange}) => {
  const {formatTime} = useTimeFormatter('UTC');
  const handleStartStep = useCallback(
    (direction: StepDirection) => onChange(index, stepPeriod(period, 'startHour', direction)),
    [onChange, index, period],
  );
  const handleEndStep = useCallback(
    (direction: StepDirection) => onChange(index, stepPeriod(period, 'endHour', direction)),
    [onChange, index, period],
  );

  return (
    <Row gap={12} align="flex-end" wrap>
      <Stepper
        label="Free from"
        accessibilityLabel={`${name} start`}
        valueText={formatTime(period.startHour * HOUR_MS)}
        onStep={handleStartStep}
      />
      <Stepper
        label={period.endHour < period.startHour ? 'Until (next day)' : 'Until'}
        accessibilityLabel={`${name} end`}
        valueText={period.endHour === 24 ? 'Midnight' : formatTime(period.endHour * HOUR_MS)}
        onStep={handleEndStep}
      />
    </Row>
  );
};

interface PeriodsSectionProps {
  dayType: keyof Availability;
  availability: Availability;
  defaultAvailability: Availability;
  onChange: (availability: Availability) => void;
}

/** Edits the periods in which the user is free on weekdays or on weekends. */
export const PeriodsSection: FC<PeriodsSectionProps> = ({dayType, availability, defaultAvailability, onChange}) => {
  const {formatTimeRange} = useTimeFormatter('UTC');
  const {title, icon} = DAY_TYPES[dayType];
  const periods = availability[dayType];
  const formatPeriod = (period: Period): string =>
    isWholeDay(period) ? 'Any time' : formatTimeRange({start: period.startHour * HOUR_MS, end: period.endHour * HOUR_MS});

  const setPeriods = useCallback(
    (newPeriods: Period[]) => onChange({...availability, [dayType]: newPeriods}),
    [onChange, availability, dayType],
  );
  const handlePeriodChange = useCallback(
    (changedIndex: number, newPeriod: Period) => setPeriods(periods.map((period, index) => (index === changedIndex ? newPeriod : period))),
    [setPeriods, periods],
  );
  const handleAdd = useCallback(() => setPeriods([...periods, NEW_PERIOD]), [setPeriods, periods]);
  const handleRemove = useCallback(() => setPeriods(periods.slice(0, -1)), [setPeriods, periods]);

  return (
    <LimitsSection
      title={title}
      summary={periods.map(formatPeriod).join(', ') || 'Not free'}
      icon={icon}
      isChanged={!isEqual(periods, defaultAvailability[dayType])}>
      {periods.map((period, index) => (
        <PeriodSteppers key={index} name={`${title} period ${index + 1}`} period={period} index={index} onChange={handlePeriodChange} />
      ))}
      {periods.length === 0 && <Text variant="label" color="textSecondary">{`You won't get windows on ${dayType}.`}</Text>}
      <Row justify="space-between" wrap style={{margin: -8}}>
        {periods.length < MAX_PERIOD_COUNT && !periods.some(isWholeDay) && (
          <Button variant="text" icon="plus" label="Add hours" onPress={handleAdd} />
        )}
        {periods.length > 0 && (
          <Button variant="text" label={periods.length === 1 ? "I'm not free" : 'Remove last'} onPress={handleRemove} />
        )}
      </Row>
    </LimitsSection>
  );
};
