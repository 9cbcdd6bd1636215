import {isNotNil, maxBy, orderBy, sumBy} from 'es-toolkit';

import {computeFactor, Factor, findLimitingFactor, listFactors} from 'domain/activities/factors';
import {isRuleRequired, ScoredHour} from 'domain/activities/hourScore';
import {ActivityPlan} from 'domain/activities/plan';
import {computeFactorScore, Rule} from 'domain/activities/rule';
import {RuleVariable, VARIABLE_DEFINITIONS} from 'domain/activities/ruleVariables';
import {CAPPED_SCORE, MIN_WINDOW_SCORE} from 'domain/activities/scoreBand';
import {TimeRange} from 'domain/time/instant';

const MAX_FALLBACK_WINDOW_COUNT = 3;

export interface ValueRange {
  min: number;
  max: number;
}

export type NoWindowCause =
  | {kind: 'noForecast'}
  | {kind: 'noAvailability'}
  | {kind: 'missingVariable'; variable: RuleVariable}
  | {kind: 'tooShort'; minWindowHours: number}
  | {kind: 'limitingFactor'; factor: Factor; valueRange: ValueRange; failsEveryHour: boolean};

interface FallbackWindow extends TimeRange {
  score: number;
  limitingFactor: Factor | undefined;
}

const listValues = (hours: ScoredHour[], {variable}: Rule): number[] => hours.map(({inputs}) => inputs[variable]).filter(isNotNil);

const failsRule = ({inputs}: ScoredHour, rule: Rule): boolean => {
  const value = inputs[rule.variable];
  return value !== null && computeFactorScore(value, rule) === 0;
};

/**
 * The hours in which the user could go if the weather allowed it: available, with suitable light and not ended. A condition that no
 * hour meets is skipped, so that a polar day or a finished day can still be explained.
 */
export const listCandidateHours = (hours: ScoredHour[], {rules, inputs}: ActivityPlan): ScoredHour[] => {
  const sunRules = rules.filter(({variable}) => VARIABLE_DEFINITIONS[variable].kind === 'sun');
  const conditions: ((hour: ScoredHour) => boolean)[] = [
    hour => hour.isAvailable,
    hour => !sunRules.some(rule => failsRule(hour, rule)),
    hour => hour.end > inputs.now,
  ];
  return conditions.reduce((remaining, condition) => (remaining.some(condition) ? remaining.filter(condition) : remaining), hours);
};

const sumLostPoints = (hours: ScoredHour[], rule: Rule): number =>
  sumBy(listValues(hours, rule), value => {
    const factorScore = computeFactorScore(value, rule);
    return factorScore === 0 ? 100 - CAPPED_SCORE : rule.weight * (1 - factorScore);
  });

/** Why `hours`, a day or the whole week of `plan`, contain no window. */
export const findNoWindowCause = (hours: ScoredHour[], plan: ActivityPlan): NoWindowCause => {
  const {minWindowHours} = plan.activity;
  const candidates = listCandidateHours(hours, plan);
  const limitingRule = maxBy(plan.rules, rule => sumLostPoints(candidates, rule));
  if (candidates.length === 0 || limitingRule === undefined) {
    return {kind: 'noForecast'};
  }
  if (!candidates.some(hour => hour.isAvailable)) {
    return {kind: 'noAvailability'};
  }
  const unscoredHours = candidates.filter(({score}) => score === null);
  const missingRule = plan.rules.find(rule => isRuleRequired(rule) && unscoredHours.some(({inputs}) => inputs[rule.variable] === null));
  if (missingRule && unscoredHours.length > candidates.length / 2) {
    return {kind: 'missingVariable', variable: missingRule.variable};
  }
  if (minWindowHours > 1 && candidates.some(({score}) => score !== null && score >= MIN_WINDOW_SCORE)) {
    return {kind: 'tooShort', minWindowHours};
  }
  const values = listValues(candidates, limitingRule);
  return {
    kind: 'limitingFactor',
    factor: computeFactor(candidates, limitingRule),
    valueRange: {min: Math.min(...values), max: Math.max(...values)},
    failsEveryHour: candidates.every(hour => failsRule(hour, limitingRule)),
  };
};

/** The highest-scoring available hours that have not ended. A score above the cap means that no factor fails. */
export const listFallbackWindows = (hours: ScoredHour[], {inputs: {now}, rules}: ActivityPlan): FallbackWindow[] => {
  const candidates = hours.flatMap(({score, ...hour}) =>
    hour.isAvailable && hour.end > now && score !== null && score > CAPPED_SCORE ? {...hour, score} : [],
  );
  return orderBy(candidates, ['score'], ['desc'])
    .slice(0, MAX_FALLBACK_WINDOW_COUNT)
    .map(({start, end, score, inputs}) => ({start, end, score, limitingFactor: findLimitingFactor(listFactors([{inputs}], rules))}));
};
