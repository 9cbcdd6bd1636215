import {createNowcast} from 'dev/fakes/fakeNowcastSource';
import {HOUR_MS, MINUTE_MS} from 'domain/time/instant';
import {createTestInputs} from 'tests/support/activityPlans';

const EVENT_TIME = Date.parse('2025-06-02T10:00Z');

const createEventScenario =
  (eventValues, otherValues) =>
  ({time}) => ({...otherValues, ...(time === EVENT_TIME && eventValues)});

/** The hours in which `variable` is set, counted from `EVENT_TIME`. */
const listHourOffsets = (variable, options) =>
  createTestInputs(options)
    .hours.filter(hour => hour[variable])
    .map(hour => (hour.time - EVENT_TIME) / HOUR_MS);

describe('hasIceRisk', () => {
  it.each([
    ['freezing rain at any temperature', {weatherCode: 66}, 4, [0]],
    ['12 hours of frost after rain', {weatherCode: 61}, -8, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]],
    ['3 hours near freezing after possible rain', {rainProb: 30}, 1, [0, 1, 2, 3]],
    ['no hour of possible precipitation in hard frost', {rainProb: 60}, -4, []],
    ['no hour of snow', {weatherCode: 71}, -8, []],
    ['no hour of rain above 1 °C', {weatherCode: 61}, 1.1, []],
  ])('covers %s', (_, eventValues, temp, expectedOffsets) => {
    expect(listHourOffsets('hasIceRisk', {scenario: createEventScenario(eventValues, {temp})})).toEqual(expectedOffsets);
  });
});

describe('hasThunderstorm', () => {
  it('covers the adjacent hours', () => {
    expect(listHourOffsets('hasThunderstorm', {scenario: createEventScenario({weatherCode: 96})})).toEqual([-1, 0, 1]);
  });

  it('is unknown when the model cannot report thunderstorms', () => {
    expect(createTestInputs({forecast: {hasThunderstormData: false}}).hours[0].hasThunderstorm).toBeNull();
  });

  it('is unknown for an unknown weather code', () => {
    expect(createTestInputs({scenario: () => ({weatherCode: 97})}).hours[0].hasThunderstorm).toBeNull();
  });
});

describe('hasSevereAlert', () => {
  const alert = {start: EVENT_TIME + 30 * MINUTE_MS, end: EVENT_TIME + 2 * HOUR_MS, title: 'Storm', capsScore: true};

  it('covers every hour that the alert overlaps', () => {
    expect(listHourOffsets('hasSevereAlert', {alerts: [alert]})).toEqual([0, 1]);
  });

  it('lasts to the end of the week for an alert without an end', () => {
    expect(createTestInputs({alerts: [{...alert, end: null}]}).hours.at(-1).hasSevereAlert).toBe(1);
  });

  it('ignores an alert that does not cap the score', () => {
    expect(listHourOffsets('hasSevereAlert', {alerts: [{...alert, capsScore: false}]})).toEqual([]);
  });

  it('is unknown when the alerts are', () => {
    expect(createTestInputs({alerts: null}).hours[0].hasSevereAlert).toBeNull();
  });
});

describe('the nowcast', () => {
  const findEventHour = (rainRates, options) => {
    const nowcast = createNowcast(EVENT_TIME, leadMinutes => rainRates[leadMinutes / 5] ?? null);
    return createTestInputs({now: '2025-06-02T10:00Z', nowcast, ...options}).hours.find(hour => hour.time === EVENT_TIME);
  };

  it('ignores rain that has passed', () => {
    expect(findEventHour([3, 0, 0], {now: '2025-06-02T10:05Z'}).hasNowcastRain).toBe(false);
  });

  it('replaces the rain of an hour in which it shows rain', () => {
    expect(findEventHour([0, 3, null])).toMatchObject({hasNowcastRain: true, rainProb: 100, precipitation: 1.5});
  });

  it('leaves the forecast of an hour in which it is dry', () => {
    expect(findEventHour([0, 0], {scenario: () => ({rainProb: 60})})).toMatchObject({hasNowcastRain: false, rainProb: 60});
  });
});

it('uses total cloud where the provider has no layers', () => {
  expect(createTestInputs({scenario: () => ({cloud: 80, lowMidCloud: null})}).hours[0].lowMidCloud).toBe(80);
});
