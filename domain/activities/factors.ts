import {sortBy} from 'es-toolkit';

import {computeFactorScore, Rule} from 'domain/activities/rule';
import {HourInputs} from 'domain/activities/scoringInputs';

/** From worst to best, then the factors without data. */
const FACTOR_STATUSES = ['fail', 'limit', 'pass', 'unavailable'] as const;
export type FactorStatus = (typeof FACTOR_STATUSES)[number];

/** A rule applied to the worst value of one or more hours. `value` and `score` are null if it is unavailable. */
export interface Factor {
  rule: Rule;
  status: FactorStatus;
  value: number | null;
  score: number | null;
  isFromNowcast: boolean;
}

type Hours = {inputs: HourInputs}[];

/** Negative inside the ideal range. */
const computeDistanceFromIdeal = (value: number, {idealMin, idealMax}: Rule): number =>
  Math.max((idealMin ?? -Infinity) - value, value - (idealMax ?? Infinity));

const getStatus = (factorScore: number): FactorStatus => {
  if (factorScore === 0) {
    return 'fail';
  }
  return factorScore === 1 ? 'pass' : 'limit';
};

export const computeFactor = (hours: Hours, rule: Rule): Factor => {
  let worst: {value: number; score: number; inputs: HourInputs} | undefined;
  let hasMissingValue = false;
  for (const {inputs} of hours) {
    const value = inputs[rule.variable];
    if (value === null) {
      hasMissingValue = true;
      continue;
    }
    const score = computeFactorScore(value, rule);
    if (
      !worst ||
      score < worst.score ||
      (score === worst.score && computeDistanceFromIdeal(value, rule) > computeDistanceFromIdeal(worst.value, rule))
    ) {
      worst = {value, score, inputs};
    }
  }
  // A factor passes only if it is known for every hour.
  if (!worst || (hasMissingValue && worst.score === 1)) {
    return {rule, status: 'unavailable', value: null, score: null, isFromNowcast: false};
  }
  const isFromNowcast = worst.inputs.hasNowcastRain && (rule.variable === 'rainProb' || rule.variable === 'precipitation');
  return {rule, status: getStatus(worst.score), value: worst.value, score: worst.score, isFromNowcast};
};

/** The worst factor comes first: by status, then by the points that it costs. */
export const sortFactors = (factors: Factor[]): Factor[] =>
  sortBy(factors, [({status}) => FACTOR_STATUSES.indexOf(status), ({rule, score}) => rule.weight * ((score ?? 1) - 1)]);

/** In the order of `rules`. */
export const listFactors = (hours: Hours, rules: Rule[]): Factor[] => rules.map(rule => computeFactor(hours, rule));

export const isFactorLimiting = ({status}: Factor): boolean => status === 'fail' || status === 'limit';

export const findLimitingFactor = (factors: Factor[]): Factor | undefined => sortFactors(factors).find(isFactorLimiting);
