import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {listActivityDetails} from 'domain/activities/activityDetails';
import {createTimeFormatter} from 'domain/time/timeFormatter';
import {METRIC_UNITS} from 'domain/units';
import {createTestPlan} from 'tests/support/activityPlans';

const listFirstWindowDetails = (activityId, options) => {
  const {
    inputs: {location, now},
    windows,
  } = createTestPlan(activityId, options);
  const context = {
    hours: windows[0].hours,
    location,
    now,
    units: METRIC_UNITS,
    timeFormatter: createTimeFormatter(location.timezone, true),
  };
  return listActivityDetails(activityId, context).map(({label, value}) => `${label}: ${value}`);
};

it('gives cyclists the direction of the strongest wind', () => {
  const scenario = ({localHour}) => (localHour === 15 ? {wind: 20, windDir: 225} : {});

  expect(listFirstWindowDetails('cycle', {scenario})).toEqual([
    'Wind direction: From SW, up to 20 km/h',
    'For a tailwind home: Ride out SW',
  ]);
});

it('shows a missing wind direction as unknown', () => {
  expect(listFirstWindowDetails('cycle', {scenario: () => ({windDir: null})})).toEqual(['Wind direction: –']);
});

it('gives hikers the daylight that is left now', () => {
  expect(listFirstWindowDetails('hike', {now: '2025-06-02T15:30+01:00'})).toEqual(['Daylight left at 15:30: 5 h 26 min', 'Sunset: 20:56']);
});

it('says that the Sun does not set on a polar day', () => {
  expect(listFirstWindowDetails('hike', {town: TOWNS.tromso})).toEqual(["Daylight left: The sun doesn't set"]);
});

it('gives photographers the blue and golden hour to the minute', () => {
  expect(listFirstWindowDetails('photo')).toEqual(['Golden hour: 20:17–21:15', 'Blue hour: 21:15–21:28']);
});

it('gives stargazers the dew risk, the cold and the moonset', () => {
  const options = {now: '2025-02-02T12:00Z', scenario: ({localHour}) => (localHour === 4 ? {temp: 8} : {})};

  expect(listFirstWindowDetails('stars', options)).toEqual(['Dew risk: High', 'Coldest: 8°', 'Moonset: 22:48']);
});

it('says when the Moon stays below the horizon', () => {
  expect(listFirstWindowDetails('stars', {now: '2025-01-29T12:00Z'})).toContain('Moon: Below the horizon');
});

it('does not call the dew risk low without a dew point', () => {
  expect(listFirstWindowDetails('stars', {scenario: () => ({dewPoint: null})})).toContain('Dew risk: –');
});

it('reminds drone pilots of the airspace', () => {
  expect(listFirstWindowDetails('drone')).toEqual(['Before you fly: Check airspace restrictions']);
});
