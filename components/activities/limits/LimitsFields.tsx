import {clamp} from 'es-toolkit';
import {FC, useCallback} from 'react';
import {Control, useController} from 'react-hook-form';

import {LimitsSection} from 'components/activities/limits/LimitsSection';
import {PeriodsSection} from 'components/activities/limits/PeriodsSection';
import {RuleSection} from 'components/activities/limits/RuleSection';
import {ListGroup} from 'components/content/ListGroup';
import {Row} from 'components/core/Stack';
import {Stepper} from 'components/form/Stepper';
import {
  Activity,
  getAvailabilityOverride,
  getDefaultAvailability,
  getEffectiveAvailability,
  getEffectiveRule,
  mergeRuleOverride,
  MIN_WINDOW_HOURS_RANGE,
} from 'domain/activities/activity';
import {Availability} from 'domain/activities/availability';
import {DEFAULT_RULES} from 'domain/activities/defaultRules';
import {isRuleEditable, Rule} from 'domain/activities/rule';
import {StepDirection} from 'domain/activities/ruleEditing';
import {CAPPED_SCORE} from 'domain/activities/scoreBand';

interface LimitsFieldsProps {
  control: Control<Activity>;
  /** The form's current values. */
  draft: Activity;
}

export const RuleFields: FC<LimitsFieldsProps> = ({control, draft}) => {
  const {onChange} = useController({control, name: 'rules'}).field;
  const handleChange = useCallback((rule: Rule) => onChange(mergeRuleOverride(draft, rule)), [onChange, draft]);

  return (
    <ListGroup title="Weather" footer={`An hour at or past a limit scores ${CAPPED_SCORE} at most.`}>
      {DEFAULT_RULES[draft.id].filter(isRuleEditable).map((defaultRule, index) => (
        <RuleSection
          key={defaultRule.variable}
          rule={getEffectiveRule(draft, defaultRule)}
          defaultRule={defaultRule}
          isInitiallyExpanded={index === 0}
          onChange={handleChange}
        />
      ))}
    </ListGroup>
  );
};

export const AvailabilityFields: FC<LimitsFieldsProps> = ({control, draft}) => {
  const {id, minWindowHours} = draft;
  const {onChange: setAvailability} = useController({control, name: 'availability', rules: {deps: 'minWindowHours'}}).field;
  const {onChange: setMinWindowHours} = useController({control, name: 'minWindowHours'}).field;

  const handleAvailabilityChange = useCallback(
    (availability: Availability) => setAvailability(getAvailabilityOverride(id, availability)),
    [setAvailability, id],
  );
  const handleMinWindowStep = useCallback(
    (direction: StepDirection) =>
      setMinWindowHours(clamp(minWindowHours + direction, MIN_WINDOW_HOURS_RANGE.min, MIN_WINDOW_HOURS_RANGE.max)),
    [setMinWindowHours, minWindowHours],
  );

  const periodsProps = {
    availability: getEffectiveAvailability(draft),
    defaultAvailability: getDefaultAvailability(id),
    onChange: handleAvailabilityChange,
  };
  const minWindowText = minWindowHours === 1 ? '1 hour' : `${minWindowHours} hours`;
  return (
    <ListGroup title="When I'm free">
      <PeriodsSection dayType="weekdays" {...periodsProps} />
      <PeriodsSection dayType="weekends" {...periodsProps} />
      <LimitsSection
        title="Shortest window"
        summary={minWindowText}
        icon="timer-outline"
        isChanged={minWindowHours > MIN_WINDOW_HOURS_RANGE.min}>
        <Row>
          <Stepper label="I need at least" accessibilityLabel="Shortest window" valueText={minWindowText} onStep={handleMinWindowStep} />
        </Row>
      </LimitsSection>
    </ListGroup>
  );
};
