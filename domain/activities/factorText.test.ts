import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createNowcast} from 'dev/fakes/fakeNowcastSource';
import {DEFAULT_RULES} from 'domain/activities/defaultRules';
import {listFactors} from 'domain/activities/factors';
import {explainFactors, explainNoWindowCause, formatBound, formatValueRange} from 'domain/activities/factorText';
import {findNoWindowCause} from 'domain/activities/noWindowCause';
import {listPlanHours} from 'domain/activities/plan';
import {METRIC_UNITS, UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';
import {createTestPlan, findPlanHour, RAIN} from 'tests/support/activityPlans';

const NOON = '2025-06-02T12:00Z';

const joinExplanation = ({title, description}) => `${title}. ${description}`;

describe('explainFactors', () => {
  const explainDroneHour = (values, options, units = METRIC_UNITS) => {
    const plan = createTestPlan('drone', {scenario: () => values, ...options});
    return joinExplanation(explainFactors(listFactors([findPlanHour(plan, NOON)], plan.rules), units));
  };

  it.each([
    [{}, 'No drawbacks. Everything we could check is in your ideal range.'],
    [{gust: 50}, 'Too gusty. With gusts of 50 km/h, the score is 20 at most. Your limit is 35 km/h.'],
    [{temp: -0.4, gust: 34}, 'Too cold. With a temperature of 0°, the score is 20 at most. Your limit is 0°.'],
    [{temp: 1, gust: 26}, 'Within your limits. The main drawback is gusts of 26 km/h. Your ideal is up to 20 km/h.'],
    [{weatherCode: 95}, 'Lightning risk. With thunderstorms, the score is 20 at most.'],
    [{gust: null}, "This forecast has no gust data. Hours can't be scored without it. The weather may still be fine."],
  ])('explains %j', (values, expectedText) => {
    expect(explainDroneHour(values)).toBe(expectedText);
  });

  it("quotes the user's own limit in their units", () => {
    const activity = {rules: [{...DEFAULT_RULES.drone[0], limitMax: 45}]};

    expect(explainDroneHour({gust: 50}, {activity}, UNITS_BY_MEASUREMENT_SYSTEM.us)).toMatch(/gusts of 31 mph.*Your limit is 28 mph/);
  });

  it('says when the rain comes from the nowcast', () => {
    expect(explainDroneHour({}, {nowcast: createNowcast(Date.parse(NOON), () => 2)})).toContain('With rain or snow in the radar nowcast');
  });
});

describe('explainNoWindowCause', () => {
  it.each([
    [
      'drone',
      {scenario: ({localHour}) => ({gust: localHour === 2 ? 5 : 40 + localHour})},
      'Too gusty. Every hour is ruled out by gusts of 46–60 km/h. Your limit is 35 km/h.',
    ],
    ['drone', {scenario: () => ({gust: 33})}, 'Too gusty. The main obstacle is gusts of 33 km/h. Your ideal is up to 20 km/h.'],
    ['stars', {scenario: () => ({cloud: 90})}, 'Too cloudy. Every hour is ruled out by 90% cloud. Your limit is 50%.'],
    ['stars', {town: TOWNS.tromso}, 'Not dark enough. Every hour is ruled out by a sun height of 2–43°.'],
    ['stars', {scenario: () => ({cloud: null})}, 'This forecast has no cloud data.'],
    [
      'run',
      {scenario: ({localHour}) => (localHour === 9 ? {} : RAIN), activity: {minWindowHours: 2}},
      'None lasts your minimum of 2 hours.',
    ],
    ['run', {activity: {availability: {weekdays: [], weekends: []}}}, 'No free hours.'],
    ['run', {forecast: {hourly: []}}, 'No forecast.'],
  ])('explains a week without a %s window: case %#', (activityId, options, expectedText) => {
    const plan = createTestPlan(activityId, options);

    expect(joinExplanation(explainNoWindowCause(findNoWindowCause(listPlanHours(plan), plan), METRIC_UNITS))).toContain(expectedText);
  });
});

it.each([
  ['uv', 25, 'No limit'],
  ['visibleMoonIllumination', 101, 'No limit'],
  ['precipitation', 0.05, '0.05 mm'],
  ['visibility', 8000, '8 km'],
])('formats the %s bound %d as %s', (variable, bound, expectedText) => {
  expect(formatBound(variable, bound, METRIC_UNITS)).toBe(expectedText);
});

it('spells out a range that starts below zero', () => {
  expect(formatValueRange('temp', {min: -10, max: -2}, METRIC_UNITS)).toBe('-10 to -2°');
});
