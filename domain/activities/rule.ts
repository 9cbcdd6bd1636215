import {isNotNil} from 'es-toolkit';
import {z} from 'zod';

import {RULE_VARIABLES, RuleVariable, VARIABLE_DEFINITIONS} from 'domain/activities/ruleVariables';

/** In ascending order of their values. */
export const BOUND_NAMES = ['limitMin', 'idealMin', 'idealMax', 'limitMax'] as const;
export type BoundName = (typeof BOUND_NAMES)[number];

/** Null is an open bound. */
const boundSchema = z.number().nullable();

const areBoundsAscending = (bounds: Record<BoundName, number | null>): boolean =>
  BOUND_NAMES.map(name => bounds[name])
    .filter(isNotNil)
    .every((value, index, values) => value >= (values[index - 1] ?? value));

export const ruleSchema = z
  .object({
    variable: z.enum(RULE_VARIABLES),
    idealMin: boundSchema,
    idealMax: boundSchema,
    limitMin: boundSchema,
    limitMax: boundSchema,
    weight: z.number().min(0).max(100),
  })
  .refine(areBoundsAscending, 'The ideal range must be within the limits.')
  .refine(
    rule => (rule.idealMin === null) === (rule.limitMin === null) && (rule.idealMax === null) === (rule.limitMax === null),
    'Each end of the ideal range needs a limit.',
  );
export type Rule = z.infer<typeof ruleSchema>;

/** 1 in the ideal range, 0 at or beyond a limit, and linear in between. The ideal range wins where it touches a limit. */
export const computeFactorScore = (value: number, {idealMin, idealMax, limitMin, limitMax}: Rule): number => {
  if (idealMax !== null && limitMax !== null && value > idealMax) {
    return value >= limitMax ? 0 : (limitMax - value) / (limitMax - idealMax);
  }
  if (idealMin !== null && limitMin !== null && value < idealMin) {
    return value <= limitMin ? 0 : (value - limitMin) / (idealMin - limitMin);
  }
  return 1;
};

/** Such a limit only sets how fast the factor falls; it never caps the score. */
export const isLimitUnreachable = (variable: RuleVariable, limit: number): boolean =>
  limit > (VARIABLE_DEFINITIONS[variable].scale?.max ?? Infinity);

export const isHazardRule = ({variable}: Rule): boolean => VARIABLE_DEFINITIONS[variable].kind === 'hazard';

/** Sun and Moon are the same in every forecast, so their rules can neither confirm a window nor explain a difference. */
export const isForecastRule = ({variable}: Rule): boolean => ['weather', 'hazard'].includes(VARIABLE_DEFINITIONS[variable].kind);

export const isRuleEditable = ({variable}: Rule): boolean => VARIABLE_DEFINITIONS[variable].scale !== undefined;
