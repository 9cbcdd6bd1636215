import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {createEventFormatter, describeMissingSunEvents, describeNextGoldenHour} from 'domain/astronomy/astronomyText';
import {computeSunEvents} from 'domain/astronomy/sunEvents';
import {createTimeFormatter} from 'domain/time/timeFormatter';

const {formatEvent, formatPeriod} = createEventFormatter('2026-06-01', 'UTC', createTimeFormatter('UTC', true));
const EVENING = Date.parse('2026-06-01T23:10Z');

it.each([
  ['2026-06-01T07:04:40Z', '07:05'],
  ['2026-06-01T23:59:45Z', '00:00 Tue'],
  ['2026-06-02T02:34:00Z', '02:34 Tue'],
])('formats an event at %s as %s', (time, expected) => {
  expect(formatEvent(Date.parse(time))).toBe(expected);
});

it.each([
  [null, 'None'],
  [{start: null, end: null}, 'Throughout'],
  [{start: EVENING, end: null}, 'From 23:10'],
  [{start: null, end: EVENING}, 'Until 23:10'],
  [{start: EVENING, end: Date.parse('2026-06-02T00:20Z')}, '23:10–00:20 Tue'],
])('formats the period %j as %s', (period, expected) => {
  expect(formatPeriod(period)).toBe(expected);
});

it.each([
  ['2026-06-21', 'Midnight sun: the sun does not set.'],
  ['2026-12-21', 'Polar night: the sun stays below the horizon.'],
  ['2026-04-20', 'Twilight lasts all night: it never gets fully dark.'],
  ['2026-02-20', null],
])('explains the missing events in Tromsø on %s', (date, expected) => {
  expect(describeMissingSunEvents(computeSunEvents(date, 'Europe/Oslo', TOWNS.tromso))).toBe(expected);
});

it.each([
  ['2027-04-12T12:00Z', '19:35–20:27'],
  ['2027-04-12T19:00Z', 'Until 20:27'],
  ['2027-04-11T22:00Z', 'Mon 06:49–07:41'],
])('describes the next golden hour in Lisbon at %s', (now, expected) => {
  expect(describeNextGoldenHour(Date.parse(now), TOWNS.lisbon, createTimeFormatter('Europe/Lisbon', true))).toBe(expected);
});
