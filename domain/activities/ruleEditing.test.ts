import * as fc from 'fast-check';

import {DEFAULT_RULES} from 'domain/activities/defaultRules';
import {formatBound} from 'domain/activities/factorText';
import {BOUND_NAMES, isRuleEditable, ruleSchema} from 'domain/activities/rule';
import {stepRuleBound} from 'domain/activities/ruleEditing';
import {METRIC_UNITS, UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';

const US_UNITS = UNITS_BY_MEASUREMENT_SYSTEM.us;
const [TEMP_RULE, , , UV_RULE] = DEFAULT_RULES.run;
const [GUST_RULE] = DEFAULT_RULES.drone;
const EDITABLE_RULES = Object.values(DEFAULT_RULES).flat().filter(isRuleEditable);
const UNIT_CHOICES = [METRIC_UNITS, US_UNITS, {...METRIC_UNITS, wind: 'ms'}, {...METRIC_UNITS, wind: 'kn'}];

const applySteps = (defaultRule, boundName, directions, units = METRIC_UNITS, startRule = defaultRule) =>
  directions.reduce((rule, direction) => stepRuleBound(rule, {boundName, direction, defaultRule, units}), startRule);

it("steps in the user's unit and stores the metric value", () => {
  expect(applySteps(GUST_RULE, 'limitMax', [1, 1, 1], US_UNITS).limitMax).toBeCloseTo(40.2336);
});

it('moves the ideal range along with a limit that passes it', () => {
  expect(applySteps(TEMP_RULE, 'limitMax', Array(16).fill(-1))).toMatchObject({idealMin: 8, idealMax: 16, limitMax: 16});
});

it('stops at the end of the scale', () => {
  expect(applySteps(GUST_RULE, 'idealMax', Array(30).fill(-1)).idealMax).toBe(0);
});

it('steps from no limit to the highest reachable value', () => {
  expect(formatBound('uv', applySteps(UV_RULE, 'limitMax', [-1]).limitMax, METRIC_UNITS)).toBe('15');
});

it.each(UNIT_CHOICES)('returns exactly to every default after a step down and up in %j', units => {
  for (const rule of EDITABLE_RULES) {
    for (const boundName of BOUND_NAMES.filter(name => rule[name] !== null)) {
      expect([rule.variable, applySteps(rule, boundName, [-1, 1], units)[boundName]]).toEqual([rule.variable, rule[boundName]]);
    }
  }
});

it('never makes a rule contradictory', () => {
  const edits = fc.array(fc.tuple(fc.constantFrom(...BOUND_NAMES), fc.constantFrom(-1, 1), fc.nat(60)), {maxLength: 6});

  fc.assert(
    fc.property(fc.constantFrom(...EDITABLE_RULES), fc.constantFrom(...UNIT_CHOICES), edits, (defaultRule, units, steps) => {
      const editedRule = steps
        .filter(([boundName]) => defaultRule[boundName] !== null)
        .reduce(
          (rule, [boundName, direction, count]) => applySteps(defaultRule, boundName, Array(count).fill(direction), units, rule),
          defaultRule,
        );
      expect(ruleSchema.parse(editedRule)).toEqual(editedRule);
    }),
    {seed: 1},
  );
});
