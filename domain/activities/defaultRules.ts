import {ActivityId} from 'domain/activities/activityId';
import {Rule} from 'domain/activities/rule';
import {RuleVariable} from 'domain/activities/ruleVariables';
import {SUNRISE_ALTITUDE} from 'domain/astronomy/sunAltitude';

const defineRule = (variable: RuleVariable, fields: Partial<Rule> & Pick<Rule, 'weight'>): Rule => ({
  variable,
  idealMin: null,
  idealMax: null,
  limitMin: null,
  limitMax: null,
  ...fields,
});

const HEAVY_RAIN_RULE = defineRule('precipitation', {idealMax: 0.1, limitMax: 1, weight: 0});
const APPARENT_TEMP_RULE = defineRule('apparentTemp', {limitMin: -27, idealMin: -10, idealMax: 32, limitMax: 39, weight: 0});
const ICE_RULE = defineRule('hasIceRisk', {idealMax: 0, limitMax: 1, weight: 0});
const STORM_RULES = [
  defineRule('hasThunderstorm', {idealMax: 0, limitMax: 1, weight: 0}),
  defineRule('hasSevereAlert', {idealMax: 0, limitMax: 1, weight: 0}),
];

/** docs/scoring.md gives the basis of the bounds. A rule of weight 0 adds no points but can cap the score. */
export const DEFAULT_RULES: Record<ActivityId, Rule[]> = {
  run: [
    defineRule('temp', {limitMin: -25, idealMin: 8, idealMax: 18, limitMax: 32, weight: 40}),
    defineRule('rainProb', {idealMax: 20, limitMax: 70, weight: 35}),
    defineRule('gust', {idealMax: 25, limitMax: 60, weight: 15}),
    defineRule('uv', {idealMax: 5, limitMax: 25, weight: 10}),
    HEAVY_RAIN_RULE,
    APPARENT_TEMP_RULE,
    ICE_RULE,
    ...STORM_RULES,
  ],
  cycle: [
    defineRule('temp', {limitMin: 2, idealMin: 12, idealMax: 25, limitMax: 35, weight: 20}),
    defineRule('rainProb', {idealMax: 10, limitMax: 60, weight: 30}),
    defineRule('wind', {idealMax: 15, limitMax: 40, weight: 35}),
    defineRule('gust', {idealMax: 25, limitMax: 50, weight: 10}),
    defineRule('uv', {idealMax: 5, limitMax: 25, weight: 5}),
    defineRule('visibility', {limitMin: 200, idealMin: 1000, weight: 0}),
    defineRule('precipitation', {idealMax: 0.1, limitMax: 0.3, weight: 0}),
    APPARENT_TEMP_RULE,
    ICE_RULE,
    ...STORM_RULES,
  ],
  hike: [
    defineRule('temp', {limitMin: -15, idealMin: 8, idealMax: 22, limitMax: 33, weight: 30}),
    defineRule('rainProb', {idealMax: 20, limitMax: 70, weight: 35}),
    defineRule('gust', {idealMax: 30, limitMax: 50, weight: 20}),
    defineRule('uv', {idealMax: 5, limitMax: 25, weight: 5}),
    defineRule('visibility', {limitMin: 1000, idealMin: 5000, weight: 10}),
    defineRule('sunAltitudeMin', {limitMin: SUNRISE_ALTITUDE, idealMin: SUNRISE_ALTITUDE, weight: 0}),
    HEAVY_RAIN_RULE,
    APPARENT_TEMP_RULE,
    ICE_RULE,
    ...STORM_RULES,
  ],
  drone: [
    defineRule('gust', {idealMax: 20, limitMax: 35, weight: 50}),
    defineRule('rainProb', {idealMax: 10, limitMax: 30, weight: 35}),
    defineRule('visibility', {limitMin: 4800, idealMin: 8000, weight: 10}),
    defineRule('temp', {limitMin: 0, idealMin: 5, idealMax: 35, limitMax: 40, weight: 5}),
    defineRule('sunAltitudeMin', {limitMin: -6, idealMin: SUNRISE_ALTITUDE, weight: 0}),
    defineRule('precipitation', {idealMax: 0.05, limitMax: 0.1, weight: 0}),
    ICE_RULE,
    ...STORM_RULES,
  ],
  photo: [
    defineRule('goldenBlueMinutes', {limitMin: -5, idealMin: 30, weight: 50}),
    defineRule('lowMidCloud', {idealMax: 60, limitMax: 90, weight: 35}),
    defineRule('rainProb', {idealMax: 20, limitMax: 70, weight: 15}),
    defineRule('gust', {idealMax: 40, limitMax: 65, weight: 0}),
    defineRule('sunAltitudeMax', {limitMin: -6, idealMin: -6, weight: 0}),
    HEAVY_RAIN_RULE,
    ...STORM_RULES,
  ],
  stars: [
    defineRule('cloud', {idealMax: 20, limitMax: 50, weight: 45}),
    defineRule('visibleMoonIllumination', {idealMax: 25, limitMax: 101, weight: 40}),
    defineRule('sunAltitudeMax', {idealMax: -18, limitMax: -12, weight: 10}),
    defineRule('gust', {idealMax: 20, limitMax: 40, weight: 5}),
    defineRule('rainProb', {idealMax: 10, limitMax: 40, weight: 0}),
    defineRule('visibility', {limitMin: 3000, idealMin: 10_000, weight: 0}),
    ...STORM_RULES,
  ],
};
