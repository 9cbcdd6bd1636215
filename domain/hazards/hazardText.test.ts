import {createHazard} from 'dev/fakes/fakeHazardSource';
import {formatHazardPeriod} from 'domain/hazards/hazardText';
import {createTimeFormatter} from 'domain/time/timeFormatter';

const TIMEZONE = 'Europe/Lisbon';
const parseTime = dayAndTime => dayAndTime && Date.parse(`2026-${dayAndTime}+01:00`);

it.each([
  ['alert', '06-02T03:00', '06-02T14:00', 'Tomorrow 03:00–14:00'],
  ['alert', '06-01T22:00', '06-03T06:00', 'Today 22:00 to Wed 06:00'],
  ['alert', '06-03T09:00', null, 'From Wed 09:00'],
  ['flood', '05-20T01:00', null, 'Since Wed 20 May 01:00'],
  ['earthquake', '06-01T05:12', null, 'Today 05:12'],
])('formats a hazard of kind %s from %s to %s as "%s"', (kind, start, end, expected) => {
  const hazard = createHazard({kind, start: parseTime(start), end: parseTime(end)});

  expect(formatHazardPeriod(hazard, parseTime('06-01T06:20'), TIMEZONE, createTimeFormatter(TIMEZONE, true))).toBe(expected);
});
