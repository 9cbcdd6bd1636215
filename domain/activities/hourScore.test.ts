import * as fc from 'fast-check';

import {ACTIVITY_IDS} from 'domain/activities/activityId';
import {DEFAULT_RULES} from 'domain/activities/defaultRules';
import {listFactors} from 'domain/activities/factors';
import {scoreHour} from 'domain/activities/hourScore';
import {createTestInputs} from 'tests/support/activityPlans';

// The optional fields are null, as in the smallest record that the server may send.
const MINIMAL_RECORD = {apparentTemp: null, precipitation: null, lowMidCloud: null, weatherCode: null};

const createHourInputs = (time, overrides) =>
  createTestInputs({now: time, scenario: () => ({...MINIMAL_RECORD, ...overrides})}).hours.find(hour => hour.time === Date.parse(time));

it.each([
  ['run', '2025-06-01T07:00Z', {}, 100],
  ['run', '2025-06-01T02:00Z', {}, 100],
  ['run', '2025-06-01T07:00Z', {rainProb: 20, precipitation: 1.1}, 20],
  ['run', '2025-06-01T07:00Z', {rainProb: 65}, 69],
  ['run', '2025-06-01T07:00Z', {temp: 20, rainProb: 25, gust: 28}, 90],
  ['run', '2025-06-01T07:00Z', {temp: 40, rainProb: 90, gust: 70}, 10],
  ['run', '2025-06-01T07:00Z', {temp: 25, uv: null}, 78],
  ['run', '2025-06-01T07:00Z', {weatherCode: 95, rainProb: 35}, 20],
  ['run', '2025-06-01T07:00Z', {temp: 0, rainProb: 40}, 20],
  ['cycle', '2025-06-01T07:00Z', {wind: 30, gust: 40}, 73],
  ['cycle', '2025-06-01T07:00Z', {wind: 40, gust: 45}, 20],
  ['hike', '2025-12-21T16:00Z', {}, 100],
  ['hike', '2025-12-21T17:00Z', {}, 20],
  ['hike', '2025-06-01T07:00Z', {gust: 49}, 81],
  ['drone', '2025-06-01T07:00Z', {gust: 29}, 70],
  ['drone', '2025-06-01T07:00Z', {gust: 30}, 67],
  ['drone', '2025-06-01T07:00Z', {gust: 34}, 53],
  ['drone', '2025-06-01T07:00Z', {gust: null}, null],
  ['photo', '2025-06-01T12:00Z', {}, 57],
  ['photo', '2025-06-01T19:00Z', {}, 100],
  ['stars', '2025-01-13T23:00Z', {}, 61],
  ['stars', '2025-01-16T19:00Z', {}, 96],
  ['stars', '2025-01-17T20:00Z', {}, 100],
])('scores %s in Lisbon at %s with %j as %p', (activityId, time, overrides, expectedScore) => {
  expect(scoreHour(createHourInputs(time, overrides), DEFAULT_RULES[activityId])).toBe(expectedScore);
});

it('gives a whole score from 0 to 100, and at most 20 when a factor fails', () => {
  const baseInputs = createHourInputs('2025-06-01T07:00Z');
  const createValues = (min, max) => fc.double({min, max, noNaN: true});
  const overrides = fc.record({
    temp: createValues(-50, 55),
    rainProb: createValues(0, 100),
    gust: createValues(0, 150),
    uv: fc.option(createValues(0, 15)),
  });

  fc.assert(
    fc.property(fc.constantFrom(...ACTIVITY_IDS), overrides, (activityId, values) => {
      const inputs = {...baseInputs, ...values};
      const score = scoreHour(inputs, DEFAULT_RULES[activityId]);
      const hasFailure = listFactors([{inputs}], DEFAULT_RULES[activityId]).some(({status}) => status === 'fail');
      expect(Number.isInteger(score) && score >= 0).toBe(true);
      expect(score).toBeLessThanOrEqual(hasFailure ? 20 : 100);
    }),
    {seed: 1},
  );
});
