import * as fc from 'fast-check';

import {FORECAST_SCENARIOS} from 'dev/fakes/fakeForecastSource';
import {ACTIVITY_IDS} from 'domain/activities/activityId';
import {listRemainingWindows} from 'domain/activities/plan';
import {findWindowSubscription, getSubscriptionStatus} from 'domain/activities/subscriptionStatus';
import {createTestPlan, RAIN} from 'tests/support/activityPlans';

const createTuesdayRange = (startHour, endHour) => ({
  start: Date.parse(`2025-06-03T${startHour}:00+01:00`),
  end: Date.parse(`2025-06-03T${endHour}:00+01:00`),
});
const MORNING = createTuesdayRange('07', '10');
const WHOLE_DAY = createTuesdayRange('05', '22');

/** Every day has a window from 07:00 to 10:00, before `overrides` are applied to `range`. */
const createMorningPlan = (range, overrides, options = {}) =>
  createTestPlan('run', {
    scenario: hour => (hour.time >= range.start && hour.time < range.end ? overrides : FORECAST_SCENARIOS.clearMorning(hour)),
    ...options,
  });

const createDayPlan = (localHours, overrides, options = {}) =>
  createTestPlan('run', {scenario: ({localHour}) => (localHours.includes(localHour) ? overrides : {}), ...options});

describe('getSubscriptionStatus', () => {
  it('names the failing factor and its worst value', () => {
    const plan = createMorningPlan(MORNING, {gust: 65, rainProb: 30});

    expect(getSubscriptionStatus(MORNING, plan).cause).toMatchObject({rule: {variable: 'gust'}, value: 65});
  });

  it.each([
    ['loses its last hour', createTuesdayRange('09', '10'), RAIN, 'valid'],
    ['gains an hour', createTuesdayRange('06', '07'), {}, 'valid'],
    ['drops to a score of 79', MORNING, {rainProb: 50}, 'valid'],
    ['drops to a score of 69', MORNING, {rainProb: 65}, 'unconfirmed'],
    ['lacks a required variable', MORNING, {rainProb: null}, 'unconfirmed'],
    ['drops to 58 only because two passing variables are missing', MORNING, {rainProb: 65, gust: null, uv: null}, 'unconfirmed'],
    ['drops to a score of 64', MORNING, {rainProb: 65, gust: 35}, 'invalidated'],
    ['loses two hours', createTuesdayRange('08', '10'), RAIN, 'invalidated'],
    ['loses its middle hour', createTuesdayRange('08', '09'), RAIN, 'invalidated'],
  ])('for a three-hour window that %s', (_, range, overrides, expectedKind) => {
    expect(getSubscriptionStatus(MORNING, createMorningPlan(range, overrides)).kind).toBe(expectedKind);
  });

  it.each([
    ['five wet hours', [10, 11, 12, 13, 14], RAIN, 'valid'],
    ['six wet hours', [10, 11, 12, 13, 14, 15], RAIN, 'invalidated'],
    ['one hour of thunder', [15], {weatherCode: 95}, 'invalidated'],
  ])('for a 17-hour window with %s', (_, localHours, overrides, expectedKind) => {
    expect(getSubscriptionStatus(WHOLE_DAY, createDayPlan(localHours, overrides)).kind).toBe(expectedKind);
  });

  it('invalidates a window that becomes shorter than minWindowHours', () => {
    const plan = createMorningPlan(createTuesdayRange('09', '10'), RAIN, {activity: {minWindowHours: 3}});

    expect(getSubscriptionStatus(MORNING, plan).kind).toBe('invalidated');
  });

  it('ignores the hours that have ended', () => {
    const plan = createMorningPlan(createTuesdayRange('07', '09'), RAIN, {now: '2025-06-03T09:10+01:00'});

    expect(getSubscriptionStatus(MORNING, plan).kind).toBe('valid');
  });

  it('does not invalidate hours that the forecast lacks', () => {
    expect(getSubscriptionStatus(MORNING, createTestPlan('run', {forecast: {hourly: []}})).kind).toBe('unconfirmed');
  });

  it('offers the window that is closest in time', () => {
    const plan = createDayPlan([5, 6, 7, 8, 9, 10], RAIN);

    expect(getSubscriptionStatus(MORNING, plan).alternative).toMatchObject(createTuesdayRange('11', '22'));
  });

  it('does not offer a window that is about to end', () => {
    const plan = createMorningPlan(MORNING, RAIN, {now: '2025-06-02T09:40+01:00'});

    expect(getSubscriptionStatus(MORNING, plan).alternative.date).toBe('2025-06-04');
  });

  it('finds every window valid in the plan that it came from', () => {
    const createValues = max => fc.option(fc.integer({min: 0, max}));
    const hourValues = fc.record({temp: createValues(30), gust: createValues(45), rainProb: createValues(50), cloud: createValues(50)});

    fc.assert(
      fc.property(fc.constantFrom(...ACTIVITY_IDS), fc.array(hourValues, {minLength: 24, maxLength: 24}), (activityId, hours) => {
        const plan = createTestPlan(activityId, {scenario: ({localHour}) => hours[localHour]});
        return listRemainingWindows(plan).every(window => getSubscriptionStatus(window, plan).window === window);
      }),
      {seed: 15, numRuns: 30},
    );
  });
});

describe('findWindowSubscription', () => {
  const subscription = {locationId: 'location', activityId: 'run', ...MORNING};
  const findForTuesday = (plan, overrides) => findWindowSubscription(plan.days[1].windows[0], [{...subscription, ...overrides}], plan);

  it('matches a window whose start has shifted', () => {
    expect(findForTuesday(createMorningPlan(createTuesdayRange('07', '08'), RAIN))).toEqual(subscription);
  });

  it('does not match the remainder of an invalidated window', () => {
    expect(findForTuesday(createMorningPlan(createTuesdayRange('08', '10'), RAIN))).toBeUndefined();
  });

  it.each([{activityId: 'hike'}, {locationId: 'other'}])('does not match a subscription with %j', overrides => {
    expect(findForTuesday(createMorningPlan(MORNING, {}), overrides)).toBeUndefined();
  });
});
