import {compact, lowerFirst} from 'es-toolkit';

import {Factor, FactorStatus, findLimitingFactor} from 'domain/activities/factors';
import {isRuleRequired} from 'domain/activities/hourScore';
import {NoWindowCause, ValueRange} from 'domain/activities/noWindowCause';
import {isLimitUnreachable, isRuleEditable, Rule} from 'domain/activities/rule';
import {RuleVariable, VARIABLE_DEFINITIONS} from 'domain/activities/ruleVariables';
import {CAPPED_SCORE} from 'domain/activities/scoreBand';
import {formatNumber, getDisplayUnit, MISSING_VALUE_TEXT, Units} from 'domain/units';

const NO_LIMIT_TEXT = 'No limit';

export const FACTOR_STATUS_LABELS: Record<FactorStatus, string> = {pass: 'Pass', limit: 'Limit', fail: 'Fail', unavailable: 'No data'};

export interface Explanation {
  title: string;
  description: string;
}

/** The converted number without its unit. */
export const formatVariableNumber = (variable: RuleVariable, value: number, units: Units): string => {
  const quantity = VARIABLE_DEFINITIONS[variable].scale?.quantity ?? 'index';
  // Rainfall bounds such as 0.05 mm need one more decimal than a forecast shows.
  const decimalCount = getDisplayUnit(quantity, units).decimalCount + (quantity === 'rain' ? 1 : 0);
  return String(Number(formatNumber(value, quantity, units, decimalCount)));
};

export const formatVariableValue = (variable: RuleVariable, value: number | null, units: Units): string => {
  const {kind, scale, suffix = ''} = VARIABLE_DEFINITIONS[variable];
  if (value === null) {
    return MISSING_VALUE_TEXT;
  }
  if (kind === 'hazard') {
    return value > 0 ? 'Yes' : 'None';
  }
  return formatVariableNumber(variable, value, units) + (scale ? getDisplayUnit(scale.quantity, units).suffix : suffix);
};

/** "8–18°", "-10 to 32°", or a single value if both ends read the same. */
export const formatValueRange = (variable: RuleVariable, {min, max}: ValueRange, units: Units): string => {
  const minText = formatVariableNumber(variable, min, units);
  const maxText = formatVariableValue(variable, max, units);
  if (VARIABLE_DEFINITIONS[variable].kind === 'hazard' || minText === formatVariableNumber(variable, max, units)) {
    return maxText;
  }
  return `${minText}${minText.startsWith('-') ? ' to ' : '–'}${maxText}`;
};

/** "8–18°", "up to 25 km/h" or "from 5 km". */
export const formatIdealRange = ({variable, idealMin, idealMax}: Rule, units: Units): string => {
  if (idealMin !== null && idealMax !== null) {
    return formatValueRange(variable, {min: idealMin, max: idealMax}, units);
  }
  return idealMin === null
    ? `up to ${formatVariableValue(variable, idealMax, units)}`
    : `from ${formatVariableValue(variable, idealMin, units)}`;
};

/** "35 km/h" or "No limit". */
export const formatBound = (variable: RuleVariable, bound: number, units: Units): string =>
  isLimitUnreachable(variable, bound) ? NO_LIMIT_TEXT : formatVariableValue(variable, bound, units);

/** "Limit 35 km/h" or "No limit". */
export const formatLimit = (variable: RuleVariable, limit: number, units: Units): string =>
  isLimitUnreachable(variable, limit) ? NO_LIMIT_TEXT : `Limit ${formatVariableValue(variable, limit, units)}`;

/** "Gusts 42 km/h" */
export const formatFactor = ({rule: {variable}, value, isFromNowcast}: Factor, units: Units): string => {
  const {kind, label} = VARIABLE_DEFINITIONS[variable];
  if (isFromNowcast) {
    return 'Rain or snow on the radar';
  }
  return kind === 'hazard' ? label : `${label} ${formatVariableValue(variable, value, units)}`;
};

/** For screen readers: "Gusts, 42 km/h, Fail". */
export const describeFactorStatus = ({rule: {variable}, value, status}: Factor, units: Units): string =>
  compact([
    VARIABLE_DEFINITIONS[variable].label,
    value !== null && formatVariableValue(variable, value, units),
    FACTOR_STATUS_LABELS[status],
  ]).join(', ');

/** "gusts of 42 km/h" */
export const describeFactorValue = ({rule: {variable}, value, isFromNowcast}: Factor, units: Units): string =>
  isFromNowcast
    ? 'rain or snow in the radar nowcast'
    : VARIABLE_DEFINITIONS[variable].describeValue(formatVariableValue(variable, value, units));

const isAboveIdeal = ({rule, value}: Factor): boolean => value !== null && rule.idealMax !== null && value > rule.idealMax;

/** "Too gusty" */
export const getProblemLabel = (factor: Factor): string => {
  const {label, tooLowLabel, tooHighLabel} = VARIABLE_DEFINITIONS[factor.rule.variable];
  return (isAboveIdeal(factor) ? tooHighLabel : tooLowLabel) ?? label;
};

/** Appends the user's bound that `factor` misses, if its rule can be edited. */
export const appendUserBound = (sentence: string, factor: Factor, units: Units): string => {
  const {rule} = factor;
  if (!isRuleEditable(rule)) {
    return sentence;
  }
  if (factor.status === 'fail') {
    return `${sentence} Your limit is ${formatVariableValue(rule.variable, isAboveIdeal(factor) ? rule.limitMax : rule.limitMin, units)}.`;
  }
  return `${sentence} Your ideal is ${formatIdealRange(rule, units)}.`;
};

const explainMissingVariable = (variable: RuleVariable): Explanation => {
  const {label, dataName = lowerFirst(label)} = VARIABLE_DEFINITIONS[variable];
  return {title: `This forecast has no ${dataName} data`, description: "Hours can't be scored without it. The weather may still be fine."};
};

/** Explains the score of an hour or a window. */
export const explainFactors = (factors: Factor[], units: Units): Explanation => {
  const missingFactor = factors.find(({rule, status}) => status === 'unavailable' && isRuleRequired(rule));
  if (missingFactor) {
    return explainMissingVariable(missingFactor.rule.variable);
  }
  const factor = findLimitingFactor(factors);
  if (factor === undefined) {
    return {title: 'No drawbacks', description: 'Everything we could check is in your ideal range.'};
  }
  const valueText = describeFactorValue(factor, units);
  return factor.status === 'fail'
    ? {
        title: getProblemLabel(factor),
        description: appendUserBound(`With ${valueText}, the score is ${CAPPED_SCORE} at most.`, factor, units),
      }
    : {title: 'Within your limits', description: appendUserBound(`The main drawback is ${valueText}.`, factor, units)};
};

export const explainNoWindowCause = (cause: NoWindowCause, units: Units): Explanation => {
  switch (cause.kind) {
    case 'noForecast':
      return {title: 'No forecast', description: "The saved forecast doesn't reach this far. Refresh it when you're online."};
    case 'noAvailability':
      return {title: 'No free hours', description: 'Add the hours you are free to your limits.'};
    case 'missingVariable':
      return explainMissingVariable(cause.variable);
    case 'tooShort':
      return {title: 'Good spells are too short', description: `None lasts your minimum of ${cause.minWindowHours} hours.`};
    case 'limitingFactor': {
      const {factor, valueRange, failsEveryHour} = cause;
      const {variable} = factor.rule;
      const valueText = VARIABLE_DEFINITIONS[variable].describeValue(formatValueRange(variable, valueRange, units));
      const sentence = failsEveryHour ? `Every hour is ruled out by ${valueText}.` : `The main obstacle is ${valueText}.`;
      return {title: getProblemLabel(factor), description: appendUserBound(sentence, factor, units)};
    }
  }
};

/** "Gusts 50 km/h" or "No free hours" */
export const summarizeNoWindowCause = (cause: NoWindowCause, units: Units): string =>
  cause.kind === 'limitingFactor' ? formatFactor(cause.factor, units) : explainNoWindowCause(cause, units).title;
