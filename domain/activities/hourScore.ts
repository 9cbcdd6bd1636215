import {computeFactorScore, Rule} from 'domain/activities/rule';
import {CAPPED_SCORE} from 'domain/activities/scoreBand';
import {HourInputs} from 'domain/activities/scoringInputs';
import {TimeRange} from 'domain/time/instant';

const MIN_REQUIRED_WEIGHT = 30;
/** Floating-point error can put an exact half just below it. */
const ROUNDING_TOLERANCE = 1e-9;

export interface ScoredHour extends TimeRange {
  /** Null if a required variable is missing. */
  score: number | null;
  /** Whether the hour is within the activity's availability. */
  isAvailable: boolean;
  inputs: HourInputs;
}

export const roundScore = (score: number): number => Math.round(score + ROUNDING_TOLERANCE);

/** An hour has no score without the variable of such a rule. */
export const isRuleRequired = ({weight}: Rule): boolean => weight >= MIN_REQUIRED_WEIGHT;

export const scoreHour = (inputs: HourInputs, rules: Rule[]): number | null => {
  let weightedSum = 0;
  let totalWeight = 0;
  let maxScore = 100;
  for (const rule of rules) {
    const value = inputs[rule.variable];
    if (value !== null) {
      const factorScore = computeFactorScore(value, rule);
      weightedSum += rule.weight * factorScore;
      totalWeight += rule.weight;
      maxScore = factorScore === 0 ? CAPPED_SCORE : maxScore;
    } else if (isRuleRequired(rule)) {
      return null;
    }
  }
  return totalWeight === 0 ? null : Math.min(roundScore((100 * weightedSum) / totalWeight), maxScore);
};
