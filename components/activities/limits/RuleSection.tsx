import {isEqual, isNotNil, lowerFirst} from 'es-toolkit';
import {FC, useCallback} from 'react';

import {VARIABLE_ICONS} from 'components/activities/activityIcons';
import {LimitsSection} from 'components/activities/limits/LimitsSection';
import {RuleBar} from 'components/activities/RuleBar';
import {Row} from 'components/core/Stack';
import {Stepper} from 'components/form/Stepper';
import {formatBound, formatIdealRange, formatLimit} from 'domain/activities/factorText';
import {BoundName, Rule} from 'domain/activities/rule';
import {StepDirection, stepRuleBound} from 'domain/activities/ruleEditing';
import {VARIABLE_DEFINITIONS} from 'domain/activities/ruleVariables';
import {useUnits} from 'hooks/useUnits';

const DISPLAYED_BOUND_NAMES: BoundName[] = ['idealMin', 'idealMax', 'limitMin', 'limitMax'];

interface RuleEditorProps {
  rule: Rule;
  defaultRule: Rule;
  onChange: (rule: Rule) => void;
}

const BoundStepper: FC<RuleEditorProps & {boundName: BoundName}> = ({rule, defaultRule, boundName, onChange}) => {
  const units = useUnits();
  const handleStep = useCallback(
    (direction: StepDirection) => onChange(stepRuleBound(rule, {boundName, direction, defaultRule, units})),
    [onChange, rule, boundName, defaultRule, units],
  );
  const value = rule[boundName];
  if (value === null) {
    return null;
  }
  const {label, tooLowLabel, tooHighLabel} = VARIABLE_DEFINITIONS[rule.variable];
  const boundLabel = {idealMin: 'Ideal from', idealMax: 'Ideal up to', limitMin: `${tooLowLabel} at`, limitMax: `${tooHighLabel} at`}[
    boundName
  ];
  return (
    <Stepper
      label={boundLabel}
      accessibilityLabel={`${label}: ${boundLabel}`}
      valueText={formatBound(rule.variable, value, units)}
      onStep={handleStep}
    />
  );
};

interface RuleSectionProps extends RuleEditorProps {
  isInitiallyExpanded: boolean;
}

export const RuleSection: FC<RuleSectionProps> = ({isInitiallyExpanded, ...editorProps}) => {
  const units = useUnits();
  const {rule, defaultRule} = editorProps;
  const limitTexts = [rule.limitMin, rule.limitMax].filter(isNotNil).map(limit => lowerFirst(formatLimit(rule.variable, limit, units)));

  return (
    <LimitsSection
      title={VARIABLE_DEFINITIONS[rule.variable].label}
      summary={`Ideal ${formatIdealRange(rule, units)} · ${limitTexts.join(', ')}`}
      icon={VARIABLE_ICONS[rule.variable]}
      isChanged={!isEqual(rule, defaultRule)}
      isInitiallyExpanded={isInitiallyExpanded}>
      <RuleBar rule={rule} />
      <Row gap={12} align="flex-end" wrap>
        {DISPLAYED_BOUND_NAMES.map(boundName => (
          <BoundStepper key={boundName} {...editorProps} boundName={boundName} />
        ))}
      </Row>
    </LimitsSection>
  );
};
