import {range} from 'es-toolkit';
import * as fc from 'fast-check';

import {FORECAST_SCENARIOS} from 'dev/fakes/fakeForecastSource';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createForecastHour} from 'dev/fakes/forecastFactory';
import {ACTIVITY_IDS} from 'domain/activities/activityId';
import {findBestWindow, findEarliestWindow, findNextWindow} from 'domain/activities/plan';
import {findBestRange} from 'domain/activities/windows';
import {HOUR_MS} from 'domain/time/instant';
import {addDays} from 'domain/time/localDate';
import {createTestPlan, findPlanHour, formatDayWindows, formatRanges, RAIN} from 'tests/support/activityPlans';

const DELHI = {lat: 28.61, lon: 77.21, timezone: 'Asia/Kolkata'};
const LONDON = {lat: 51.51, lon: -0.13, timezone: 'Europe/London'};
const NAIROBI = {lat: -1.29, lon: 36.82, timezone: 'Africa/Nairobi'};

/** Rain, except in the given local hours. */
const createDryHoursScenario =
  valuesByHour =>
  ({localHour}) =>
    valuesByHour[localHour] ?? RAIN;

describe('windows', () => {
  it('limits a mild week of running to 05:00–22:00 each day', () => {
    const plan = createTestPlan('run');

    expect(formatRanges(plan, plan.windows)).toEqual(Array(7).fill('05:00–22:00'));
  });

  it('keeps the score of an hour outside the availability', () => {
    expect(findPlanHour(createTestPlan('run'), '2025-06-02T02:00Z')).toMatchObject({score: 100, isAvailable: false});
  });

  it('scores a window with the rounded mean of its hours', () => {
    const plan = createTestPlan('run', {scenario: createDryHoursScenario({7: {}, 8: {rainProb: 30}})});

    expect(plan.windows[0].score).toBe(97);
  });

  it('includes an hour that scores exactly 70', () => {
    expect(createTestPlan('drone', {scenario: () => ({gust: 29})}).windows[0].score).toBe(70);
  });

  it('does not join hours across a missing record', () => {
    const hourly = ['07', '08', '10'].map(hour => createForecastHour({time: Date.parse(`2025-06-02T${hour}:00+01:00`)}));

    expect(formatDayWindows(createTestPlan('run', {forecast: {hourly}}))).toEqual(['07:00–09:00', '10:00–11:00']);
  });

  it('keeps the best three of a day: by score, then duration, then start', () => {
    const scenario = createDryHoursScenario({6: {rainProb: 30}, 8: {}, 10: {}, 12: {}, 13: {}, 15: {}});

    expect(formatDayWindows(createTestPlan('run', {scenario}))).toEqual(['12:00–14:00', '08:00–09:00', '10:00–11:00']);
  });

  it('gives the daily positions to windows that have not ended first', () => {
    const scenario = createDryHoursScenario({6: {}, 8: {}, 10: {}, 18: {rainProb: 50}});

    expect(formatDayWindows(createTestPlan('run', {now: '2025-06-02T12:00Z', scenario}))).toEqual([
      '18:00–19:00',
      '06:00–07:00',
      '08:00–09:00',
    ]);
  });

  it('does not move the start of a window in progress', () => {
    expect(formatDayWindows(createTestPlan('run', {now: '2025-06-02T12:20Z'}))).toEqual(['05:00–22:00']);
  });

  it('still lists a window in progress that started yesterday', () => {
    const plan = createTestPlan('photo', {town: TOWNS.tromso, now: '2025-06-22T01:00+02:00'});

    expect(findNextWindow(plan)).toMatchObject({date: '2025-06-21', end: Date.parse('2025-06-22T03:00+02:00')});
  });

  it('finds all 730 golden and blue periods of a year in Nairobi', () => {
    const windows = range(53).flatMap(week => createTestPlan('photo', {town: NAIROBI, now: addDays('2025-01-01', 7 * week)}).windows);

    expect(windows.filter(({date}) => date.startsWith('2025'))).toHaveLength(730);
  });

  it('finds the clear morning on every date of a year', () => {
    const plans = range(53).map(week =>
      createTestPlan('run', {now: addDays('2025-01-01', 7 * week), scenario: FORECAST_SCENARIOS.clearMorning}),
    );

    expect(plans.flatMap(plan => formatRanges(plan, plan.windows))).toEqual(Array(371).fill('07:00–10:00'));
  });

  it('returns only disjoint windows of consecutive, available hours that score at least 70', () => {
    const rainProbs = fc.array(fc.integer({min: 0, max: 80}), {minLength: 5, maxLength: 40});

    fc.assert(
      fc.property(fc.constantFrom(...ACTIVITY_IDS), fc.constantFrom(...Object.values(TOWNS)), rainProbs, (activityId, town, values) => {
        const {windows} = createTestPlan(activityId, {town, scenario: ({time}) => ({rainProb: values[(time / HOUR_MS) % values.length]})});
        const hours = windows.flatMap(window => window.hours);
        expect(hours.filter(hour => hour.score < 70 || !hour.isAvailable)).toEqual([]);
        expect(new Set(hours).size).toBe(hours.length);
        expect(windows.filter(window => window.end - window.start !== window.hours.length * HOUR_MS)).toEqual([]);
      }),
      {seed: 1, numRuns: 40},
    );
  });
});

describe('nights', () => {
  it('keeps a night in one window', () => {
    const plan = createTestPlan('stars', {now: '2025-01-29T12:00Z'});

    expect([formatDayWindows(plan), plan.windows[0].score]).toEqual([['19:00–06:00'], 99]);
  });

  it('counts the repeated hour of the night in which daylight saving time ends', () => {
    const plan = createTestPlan('stars', {now: '2025-10-25T12:00Z'});

    expect([formatDayWindows(plan), plan.windows[0].hours.length]).toEqual([['20:00–05:00'], 10]);
  });

  it('finds the darkest hours of a London midsummer night', () => {
    expect(formatDayWindows(createTestPlan('stars', {town: LONDON, now: '2025-06-25T12:00Z'}))).toEqual(['00:00–02:00']);
  });

  it.each([
    ['2025-01-30T02:00Z', '2025-01-29'],
    ['2025-01-30T08:00Z', '2025-01-30'],
  ])('at %s starts the week with the night of %s', (now, expectedDate) => {
    expect(createTestPlan('stars', {now}).days[0].date).toBe(expectedDate);
  });
});

describe('time zones', () => {
  it.each([
    ['2026-03-29', 23],
    ['2026-10-25', 25],
  ])('gives %s in Lisbon %d hours and the usual window', (date, expectedHourCount) => {
    const plan = createTestPlan('run', {now: `${date}T03:00Z`});

    expect([plan.days[0].hours.length, formatDayWindows(plan)]).toEqual([expectedHourCount, ['05:00–22:00']]);
  });

  it.each([
    [DELHI, '05:30–21:30'],
    [TOWNS.kathmandu, '05:45–21:45'],
  ])('keeps the minutes of records on UTC hours at %j', (town, expectedRange) => {
    expect(formatDayWindows(createTestPlan('run', {town}))).toEqual([expectedRange]);
  });

  it("starts on the location's date", () => {
    expect(createTestPlan('run', {town: TOWNS.auckland, now: '2025-06-02T09:00-07:00'}).days[0].date).toBe('2025-06-03');
  });
});

describe('Tromsø', () => {
  it.each([
    ['2025-06-21', 'hike', ['00:00–00:00']],
    ['2025-06-21', 'photo', ['22:00–03:00']],
    ['2025-06-21', 'stars', []],
    ['2025-12-21', 'hike', []],
    ['2025-12-21', 'stars', ['16:00–07:00']],
  ])('on %s has the %s windows %j', (date, activityId, expectedRanges) => {
    expect(formatDayWindows(createTestPlan(activityId, {town: TOWNS.tromso, now: `${date}T11:00Z`}))).toEqual(expectedRanges);
  });
});

describe('availability', () => {
  const createActivity = (weekdays, weekends) => ({availability: {weekdays, weekends}});

  it('differs between weekdays and weekends', () => {
    const plan = createTestPlan('cycle', {activity: createActivity([{startHour: 17, endHour: 22}], [{startHour: 8, endHour: 12}])});

    expect(formatRanges(plan, plan.windows)).toEqual([...Array(5).fill('17:00–22:00'), '08:00–12:00', '08:00–12:00']);
  });

  it('can have several periods in a day', () => {
    const activity = createActivity(
      [
        {startHour: 6, endHour: 8},
        {startHour: 18, endHour: 21},
      ],
      [],
    );

    expect(formatDayWindows(createTestPlan('run', {activity}))).toEqual(['18:00–21:00', '06:00–08:00']);
  });

  it("continues Friday's period past midnight", () => {
    expect(formatDayWindows(createTestPlan('run', {activity: createActivity([{startHour: 22, endHour: 2}], [])}), 4)).toEqual([
      '22:00–02:00',
    ]);
  });

  it('drops windows shorter than minWindowHours before choosing the best three', () => {
    const scenario = createDryHoursScenario({6: {}, 8: {}, 10: {}, 18: {rainProb: 50}, 19: {rainProb: 50}});

    expect(formatDayWindows(createTestPlan('run', {scenario, activity: {minWindowHours: 2}}))).toEqual(['18:00–20:00']);
  });
});

describe('findBestRange', () => {
  const formatBestRange = options => {
    const plan = createTestPlan('run', options);
    const bestRange = findBestRange(plan.windows[0], plan.inputs.now);
    return bestRange && formatRanges(plan, [bestRange])[0];
  };

  it('is undefined for a window of four hours', () => {
    expect(formatBestRange({scenario: createDryHoursScenario({7: {}, 8: {}, 9: {}, 10: {}})})).toBeUndefined();
  });

  it.each([
    [27, '07:00–09:00'],
    [29, '05:00–07:00'],
  ])('prefers daylight only within 5 points: with a daytime rainProb of %d it is %s', (rainProb, expectedRange) => {
    expect(formatBestRange({scenario: ({localHour}) => (localHour >= 7 ? {rainProb} : {})})).toBe(expectedRange);
  });

  it('skips hours that have ended', () => {
    expect(formatBestRange({now: '2025-06-02T14:20+01:00'})).toBe('14:00–16:00');
  });

  it('skips an hour that is more than half over', () => {
    expect(formatBestRange({now: '2025-06-02T14:40+01:00'})).toBe('15:00–17:00');
  });
});

describe('selecting a window', () => {
  it('takes one that is about to end only if there is no other', () => {
    const plan = createTestPlan('run', {now: '2025-06-02T21:45+01:00'});

    expect([findBestWindow(plan).date, findBestWindow(plan, '2025-06-02').date]).toEqual(['2025-06-03', '2025-06-02']);
  });

  const now = '2025-06-02T12:00Z';

  it('never selects one that has ended', () => {
    const plan = createTestPlan('run', {now, scenario: FORECAST_SCENARIOS.clearMorning});

    expect([findBestWindow(plan).date, findNextWindow(plan).date, findBestWindow(plan, '2025-06-02')]).toEqual([
      '2025-06-03',
      '2025-06-03',
      undefined,
    ]);
  });

  it('takes the highest score among the activities in progress', () => {
    const plans = ['run', 'cycle', 'photo'].map(activityId => createTestPlan(activityId, {now, scenario: () => ({temp: 24})}));

    expect(findEarliestWindow(plans).window.activityId).toBe('cycle');
  });
});
