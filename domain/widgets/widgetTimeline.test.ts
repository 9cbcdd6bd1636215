import * as fc from 'fast-check';

import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createForecast} from 'dev/fakes/forecastFactory';
import {findHourAt} from 'domain/forecast';
import {DAY_MS, HOUR_MS} from 'domain/time/instant';
import {METRIC_UNITS, UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';
import {createWidgetTimeline} from 'domain/widgets/widgetTimeline';

const LISBON = {...TOWNS.lisbon, id: 'lisbon-id', nearestTown: null};
const RAIN = {rainProb: 90, precipitation: 2, weatherCode: 63};
const MONDAY_MORNING = '2027-04-12T06:30+01:00';

const createRainScenario =
  (...isoTimes) =>
  ({time}) =>
    isoTimes.map(Date.parse).includes(time) ? RAIN : {};

const createTimeline = ({
  isoNow = MONDAY_MORNING,
  timezone = LISBON.timezone,
  scenario = undefined,
  isHourIncluded = _hour => true,
  ...overrides
} = {}) => {
  const now = Date.parse(isoNow);
  const forecast = createForecast({now, timezone, scenario});
  const configuration = {location: {...LISBON, timezone}, units: METRIC_UNITS, uses24HourClock: true, ...overrides};
  return createWidgetTimeline(configuration, {...forecast, hourly: forecast.hourly.filter(isHourIncluded)}, now);
};

const getContentAt = (timeline, isoTime) => timeline.findLast(({time}) => time <= Date.parse(isoTime)).content;

it('starts with the temperature, the condition and the next rain', () => {
  const [entry] = createTimeline({scenario: createRainScenario('2027-04-12T16:00+01:00')});

  expect(entry).toEqual({
    time: Date.parse(MONDAY_MORNING),
    content: {
      icon: 'weather-night',
      temperature: '15°',
      headline: '15° Clear',
      outlook: 'Rain from 16:00',
      shortOutlook: '16:00',
      hasRainIcon: true,
      locationName: 'Lisbon',
      url: 'clearspell://location/lisbon-id',
    },
  });
});

it('uses the units and the 12-hour clock', () => {
  const [{content}] = createTimeline({
    scenario: createRainScenario('2027-04-12T16:00+01:00'),
    units: UNITS_BY_MEASUREMENT_SYSTEM.us,
    uses24HourClock: false,
  });

  expect(content).toMatchObject({temperature: '59°', outlook: 'Rain from 4pm', shortOutlook: '4pm'});
});

it('replaces the moon with the sun in the hour of sunrise', () => {
  expect(getContentAt(createTimeline(), '2027-04-12T07:30+01:00')).toMatchObject({icon: 'weather-sunny', headline: '15° Sunny'});
});

it.each([
  ['2027-04-12T15:59+01:00', 'Dry for 24 hours', 'Dry'],
  ['2027-04-12T16:00+01:00', 'Rain Tue 16:00', 'Tue'],
  ['2027-04-12T23:59+01:00', 'Rain Tue 16:00', 'Tue'],
  ['2027-04-13T00:00+01:00', 'Rain from 16:00', '16:00'],
  ['2027-04-13T16:00+01:00', 'Rain until 17:00', 'Now'],
  ['2027-04-13T17:00+01:00', 'Dry for 24 hours', 'Dry'],
])('at %s, describes rain on Tuesday at 16:00 as "%s" and "%s"', (isoTime, outlook, shortOutlook) => {
  const timeline = createTimeline({scenario: createRainScenario('2027-04-13T16:00+01:00')});

  expect(getContentAt(timeline, isoTime)).toMatchObject({outlook, shortOutlook});
});

it.each([
  [{precipitation: 1, weatherCode: 73}, 'Snow now'],
  [{rainProb: 60}, 'Showers likely now'],
])('describes continuous %j as "%s"', (values, expectedOutlook) => {
  expect(createTimeline({scenario: () => values})[0].content.outlook).toBe(expectedOutlook);
});

describe('across a daylight-saving change', () => {
  it.each([
    ['2027-03-28T00:00Z', ['0°', '2°', '3°', '4°']],
    ['2027-10-31T00:00+01:00', ['0°', '1°', '1°', '2°']],
  ])('from %s, has one entry for each elapsed hour', (isoNow, expectedTemperatures) => {
    const timeline = createTimeline({isoNow, scenario: ({localHour}) => ({temp: localHour})});

    expect(timeline.slice(0, 4).map(({content}) => content.temperature)).toEqual(expectedTemperatures);
  });

  it('gives the time of rain in the offset that applies then', () => {
    const [{content}] = createTimeline({isoNow: '2027-03-27T22:00Z', scenario: createRainScenario('2027-03-28T05:00Z')});

    expect(content.outlook).toBe('Rain from 06:00');
  });
});

describe('in a half-hour time zone', () => {
  it.each([
    ['2027-04-13T00:10+05:30', 'Rain Tue 16:30'],
    ['2027-04-13T16:29+05:30', 'Rain from 16:30'],
    ['2027-04-13T16:30+05:30', 'Rain until 17:30'],
  ])('at %s, shows "%s"', (isoTime, expectedOutlook) => {
    const timeline = createTimeline({timezone: 'Asia/Kolkata', scenario: createRainScenario('2027-04-13T16:30+05:30')});

    expect(getContentAt(timeline, isoTime).outlook).toBe(expectedOutlook);
  });
});

describe('with missing data', () => {
  const noon = Date.parse('2027-04-12T12:00+01:00');

  it.each([
    ['2027-04-12T11:59+01:00', {temperature: '15°', outlook: 'Dry to at least 12:00'}],
    ['2027-04-12T12:00+01:00', {temperature: '–', headline: 'No forecast', outlook: 'Tap to update', shortOutlook: 'Update'}],
  ])('at %s, shows %j for a forecast that ends at noon', (isoTime, expectedContent) => {
    const timeline = createTimeline({isHourIncluded: ({time}) => time < noon});

    expect(getContentAt(timeline, isoTime)).toMatchObject(expectedContent);
  });

  it('shows no weather during a gap, and resumes after it', () => {
    const timeline = createTimeline({isHourIncluded: ({time}) => time !== noon});

    expect(getContentAt(timeline, '2027-04-12T12:30+01:00').headline).toBe('No forecast');
    expect(getContentAt(timeline, '2027-04-12T13:00+01:00').headline).toBe('15° Sunny');
  });

  it('has one entry without weather for a forecast that has ended', () => {
    const timeline = createTimeline({isHourIncluded: ({time}) => time < noon - DAY_MS});

    expect(timeline).toMatchObject([{time: Date.parse(MONDAY_MORNING), content: {headline: 'No forecast', locationName: 'Lisbon'}}]);
  });

  it('shows unknown values as neither 0 nor dry', () => {
    const [{content}] = createTimeline({scenario: () => ({temp: null, weatherCode: null, rainProb: null, precipitation: null})});

    expect(content).toMatchObject({icon: 'thermometer', headline: '–', outlook: 'Rain unknown', shortOutlook: '–'});
  });

  it('asks for a location when none is saved', () => {
    expect(createWidgetTimeline(null, undefined, noon)).toMatchObject([{time: noon, content: {headline: 'No location'}}]);
  });
});

it('ends after 72 hours of a longer forecast with an entry without weather', () => {
  expect(createTimeline().at(-1)).toMatchObject({time: Date.parse('2027-04-15T06:00+01:00'), content: {headline: 'No forecast'}});
});

it('never shows the temperature of another hour', () => {
  const start = Date.parse(MONDAY_MORNING);
  const fullForecast = createForecast({now: start, scenario: ({time}) => ({temp: (time / HOUR_MS) % 500})});
  const configuration = {location: LISBON, units: METRIC_UNITS, uses24HourClock: true};
  const durationMs = fc.nat(4 * DAY_MS);

  fc.assert(
    fc.property(fc.subarray(fullForecast.hourly), durationMs, durationMs, (hourly, writeDelayMs, readDelayMs) => {
      const readTime = start + writeDelayMs + readDelayMs;
      const timeline = createWidgetTimeline(configuration, {...fullForecast, hourly}, start + writeDelayMs);

      const {temperature} = getContentAt(timeline, new Date(readTime).toISOString());
      expect(['–', `${findHourAt(fullForecast, readTime).temp}°`]).toContain(temperature);
    }),
    {seed: 9},
  );
});
