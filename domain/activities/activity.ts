import {isEqual, sortBy} from 'es-toolkit';
import {z} from 'zod';

import {ACTIVITY_IDS, ActivityId} from 'domain/activities/activityId';
import {Availability, availabilitySchema, hasConsecutiveHours} from 'domain/activities/availability';
import {DEFAULT_RULES} from 'domain/activities/defaultRules';
import {isRuleEditable, Rule, ruleSchema} from 'domain/activities/rule';

export const MIN_WINDOW_HOURS_RANGE = {min: 1, max: 12} as const;

/** These activities have no rule for the Sun's altitude, so availability and a label keep them from recommending the night. */
export const isDaylightOptional = (activityId: ActivityId): boolean => activityId === 'run' || activityId === 'cycle';

export const getDefaultAvailability = (activityId: ActivityId): Availability => {
  const periods = [isDaylightOptional(activityId) ? {startHour: 5, endHour: 22} : {startHour: 0, endHour: 24}];
  return {weekdays: periods, weekends: periods};
};

/** Holds only what the user changed, so that everything else follows the defaults of later releases. */
export const activitySchema = z
  .object({
    id: z.enum(ACTIVITY_IDS),
    /** Whether the Best times card and the location cards include it. */
    isEnabled: z.boolean(),
    /** Each overrides the default rule of its variable. */
    rules: z.array(ruleSchema.refine(isRuleEditable, 'This rule cannot be changed.')),
    /** Null follows the default. */
    availability: availabilitySchema.nullable(),
    minWindowHours: z.int().min(MIN_WINDOW_HOURS_RANGE.min).max(MIN_WINDOW_HOURS_RANGE.max, {abort: true}),
  })
  .refine(({id, availability, minWindowHours}) => hasConsecutiveHours(availability ?? getDefaultAvailability(id), minWindowHours), {
    path: ['minWindowHours'],
    error: 'You are never free for this long. Add free hours or shorten the window.',
  });
export type Activity = z.infer<typeof activitySchema>;

export const createDefaultActivity = (id: ActivityId): Activity => ({
  id,
  isEnabled: true,
  rules: [],
  availability: null,
  minWindowHours: 1,
});

export const getActivity = (savedActivities: Activity[], activityId: ActivityId): Activity =>
  savedActivities.find(({id}) => id === activityId) ?? createDefaultActivity(activityId);

export const getEffectiveRule = ({rules}: Activity, defaultRule: Rule): Rule =>
  rules.find(({variable}) => variable === defaultRule.variable) ?? defaultRule;

export const listEffectiveRules = (activity: Activity): Rule[] =>
  DEFAULT_RULES[activity.id].map(defaultRule => getEffectiveRule(activity, defaultRule));

export const getEffectiveAvailability = ({id, availability}: Activity): Availability => availability ?? getDefaultAvailability(id);

/** The activity's overrides after `rule` is applied. A rule that equals its default is not an override. */
export const mergeRuleOverride = ({id, rules}: Activity, rule: Rule): Rule[] => {
  const otherRules = rules.filter(({variable}) => variable !== rule.variable);
  return DEFAULT_RULES[id].some(defaultRule => isEqual(defaultRule, rule)) ? otherRules : sortBy([...otherRules, rule], ['variable']);
};

export const getAvailabilityOverride = (activityId: ActivityId, availability: Availability): Availability | null =>
  isEqual(availability, getDefaultAvailability(activityId)) ? null : availability;

export const listEnabledActivities = (savedActivities: Activity[]): Activity[] =>
  ACTIVITY_IDS.map(activityId => getActivity(savedActivities, activityId)).filter(({isEnabled}) => isEnabled);
