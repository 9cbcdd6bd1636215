import {clamp, invariant, round} from 'es-toolkit';

import {formatVariableNumber} from 'domain/activities/factorText';
import {BOUND_NAMES, BoundName, Rule} from 'domain/activities/rule';
import {VARIABLE_DEFINITIONS} from 'domain/activities/ruleVariables';
import {getDisplayUnit, Units} from 'domain/units';

export type StepDirection = -1 | 1;

/** In the displayed unit; every other unit steps by 1. */
const STEP_SIZES_BY_UNIT_LABEL: Record<string, number> = {'%': 5, 'm/s': 0.5, km: 0.5, mi: 0.5, mm: 0.05, in: 0.002};

/** The stored value that is displayed as the next multiple of the step size, or `defaultValue` if the step reaches or passes it. */
const computeNextValue = (rule: Rule, value: number, defaultValue: number, direction: StepDirection, units: Units): number => {
  const {scale} = VARIABLE_DEFINITIONS[rule.variable];
  invariant(scale, `rule.variable must have a scale, got ${rule.variable}`);
  const unit = getDisplayUnit(scale.quantity, units);
  const stepSize = STEP_SIZES_BY_UNIT_LABEL[unit.label] ?? 1;
  const getDisplayedValue = (storedValue: number): number => Number(formatVariableNumber(rule.variable, storedValue, units));

  const stepCount = round(getDisplayedValue(value) / stepSize, 6);
  const nextStepCount = direction > 0 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  const nextValue = round((nextStepCount * stepSize - unit.offset) / unit.scale, 6);
  const isDefaultAhead = direction * (defaultValue - value) > 0;
  const reachesDefault = direction * (getDisplayedValue(nextValue) - getDisplayedValue(defaultValue)) >= 0 || nextValue > scale.max;
  return isDefaultAhead && reachesDefault ? defaultValue : clamp(nextValue, scale.min, scale.max);
};

interface BoundStep {
  boundName: BoundName;
  direction: StepDirection;
  defaultRule: Rule;
  units: Units;
}

/** Moves one bound by a step in the user's units. Any bound that it passes moves with it, so the result is never contradictory. */
export const stepRuleBound = (rule: Rule, {boundName, direction, defaultRule, units}: BoundStep): Rule => {
  const value = rule[boundName];
  invariant(value !== null, `rule.${boundName} must not be null`);
  const nextValue = computeNextValue(rule, value, defaultRule[boundName] ?? value, direction, units);

  const nextRule = {...rule, [boundName]: nextValue};
  BOUND_NAMES.forEach((name, index) => {
    const bound = nextRule[name];
    if (bound !== null) {
      nextRule[name] = index < BOUND_NAMES.indexOf(boundName) ? Math.min(bound, nextValue) : Math.max(bound, nextValue);
    }
  });
  return nextRule;
};
