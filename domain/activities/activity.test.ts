import {
  activitySchema,
  createDefaultActivity,
  getAvailabilityOverride,
  getDefaultAvailability,
  listEffectiveRules,
  mergeRuleOverride,
} from 'domain/activities/activity';
import {stepPeriod} from 'domain/activities/availability';
import {DEFAULT_RULES} from 'domain/activities/defaultRules';
import {ruleSchema} from 'domain/activities/rule';

const [GUST_RULE, ...OTHER_DRONE_RULES] = DEFAULT_RULES.drone;
const GUST_OVERRIDE = {...GUST_RULE, limitMax: 45};

const createDrone = overrides => ({...createDefaultActivity('drone'), ...overrides});

it('has only valid default rules', () => {
  expect(ruleSchema.array().safeParse(Object.values(DEFAULT_RULES).flat()).error).toBeUndefined();
});

it('takes every rule without an override from the defaults', () => {
  expect(listEffectiveRules(createDrone({rules: [GUST_OVERRIDE]}))).toEqual([GUST_OVERRIDE, ...OTHER_DRONE_RULES]);
});

it('removes the override of a rule that is set back to its default', () => {
  expect(mergeRuleOverride(createDrone({rules: [GUST_OVERRIDE]}), {...GUST_RULE})).toEqual([]);
});

it('stores no availability that equals the default', () => {
  expect(getAvailabilityOverride('run', getDefaultAvailability('run'))).toBeNull();
});

it.each([
  [{rules: [{...GUST_RULE, limitMax: 10}]}, 'The ideal range must be within the limits.'],
  [{rules: [{...GUST_RULE, limitMax: null}]}, 'Each end of the ideal range needs a limit.'],
  [{rules: [{...GUST_RULE, variable: 'hasThunderstorm'}]}, 'This rule cannot be changed.'],
  [{availability: {weekdays: [{startHour: 9, endHour: 9}], weekends: []}}, 'The start and end must differ.'],
  [{availability: {weekdays: [], weekends: []}}, 'You are never free for this long.'],
  [{availability: {weekdays: [{startHour: 9, endHour: 11}], weekends: []}, minWindowHours: 3}, 'You are never free for this long.'],
  [{availability: {weekdays: [{startHour: 9, endHour: 1e12}], weekends: []}}, 'Invalid option'],
  [{minWindowHours: 1e12}, 'Too big'],
])('rejects %j', (overrides, expectedMessage) => {
  expect(activitySchema.safeParse(createDrone(overrides)).error.issues[0].message).toContain(expectedMessage);
});

it.each([
  [{startHour: 0, endHour: 6}, 'startHour', -1, {startHour: 23, endHour: 6}],
  [{startHour: 20, endHour: 24}, 'endHour', 1, {startHour: 20, endHour: 1}],
  [{startHour: 0, endHour: 23}, 'endHour', 1, {startHour: 0, endHour: 24}],
  [{startHour: 21, endHour: 22}, 'startHour', 1, {startHour: 23, endHour: 22}],
])('steps the period %j at its %s by %d', (period, field, direction, expectedPeriod) => {
  expect(stepPeriod(period, field, direction)).toEqual(expectedPeriod);
});
