import {computeMoonEvents, listNextPrincipalPhases} from 'domain/astronomy/moonEvents';
import {computeSunEvents} from 'domain/astronomy/sunEvents';
import {DAY_MS} from 'domain/time/instant';
import {addDays} from 'domain/time/localDate';
import {readSampleFile} from 'tests/support/samples';

const EVENT_TOLERANCE_MS = 60_000;
const PHASE_TOLERANCE_MS = 120_000;

const PHASE_NAMES = {new_moon: 'New moon', first_quarter: 'First quarter', full_moon: 'Full moon', last_quarter: 'Last quarter'};

const TROMSO = {lat: 69.6489, lon: 18.95508};
const MCMURDO = {lat: -77.846, lon: 166.676};
const REYKJAVIK = {lat: 64.13548, lon: -21.89541};

const rows = readSampleFile('astronomy/reference_events.csv')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map(line => line.split(','));

const computeEventTimes = (date, position) => {
  const {sunrise, sunset, lightPeriods} = computeSunEvents(date, 'UTC', position);
  const twilightTimes = Object.entries(lightPeriods).flatMap(([band, {morning, evening}]) => [
    [`${band}_dawn`, morning?.start],
    [`${band}_dusk`, evening?.end],
  ]);
  return {sunrise, sunset, ...computeMoonEvents(date, 'UTC', position), ...Object.fromEntries(twilightTimes)};
};

const computeErrorMs = (time, expected) => Math.abs((time ?? Infinity) - Date.parse(expected));

it('reads all 40 published events', () => {
  expect(rows).toHaveLength(40);
});

it.each(rows.filter(([event]) => !(event in PHASE_NAMES)))('computes %s at %s, %s within a minute of %s', (event, lat, lon, expected) => {
  // An event can belong to the solar day or moonrise of an adjacent UTC date.
  const times = [-1, 0, 1].map(
    dayOffset => computeEventTimes(addDays(expected.slice(0, 10), dayOffset), {lat: Number(lat), lon: Number(lon)})[event],
  );

  expect(Math.min(...times.map(time => computeErrorMs(time, expected)))).toBeLessThanOrEqual(EVENT_TOLERANCE_MS);
});

it.each(rows.filter(([event]) => event in PHASE_NAMES).map(([event, , , expected]) => [event, expected]))(
  'computes %s within two minutes of %s',
  (event, expected) => {
    const phase = listNextPrincipalPhases(Date.parse(expected) - 10 * DAY_MS).find(({name}) => name === PHASE_NAMES[event]);

    expect(computeErrorMs(phase.time, expected)).toBeLessThanOrEqual(PHASE_TOLERANCE_MS);
  },
);

describe('days on which an event does not occur', () => {
  it.each([
    ['Tromsø', '2026-06-21', 'Europe/Oslo', TROMSO],
    ['McMurdo', '2026-12-21', 'Antarctica/McMurdo', MCMURDO],
  ])('keeps the Sun above the horizon in %s on %s', (_, date, timezone, position) => {
    expect(computeSunEvents(date, timezone, position)).toMatchObject({sunrise: null, sunset: null, daylightMs: DAY_MS});
  });

  it('has civil twilight but no sunrise in Tromsø on 2026-12-21', () => {
    const {sunrise, lightPeriods} = computeSunEvents('2026-12-21', 'Europe/Oslo', TROMSO);

    expect(sunrise).toBeNull();
    expect(computeErrorMs(lightPeriods.civil.morning.start, '2026-12-21T08:31Z')).toBeLessThanOrEqual(EVENT_TOLERANCE_MS);
    expect(computeErrorMs(lightPeriods.civil.evening.end, '2026-12-21T12:53Z')).toBeLessThanOrEqual(EVENT_TOLERANCE_MS);
  });

  it('has neither sunrise nor civil twilight in McMurdo on 2026-06-21', () => {
    expect(computeSunEvents('2026-06-21', 'Antarctica/McMurdo', MCMURDO)).toMatchObject({
      sunrise: null,
      daylightMs: 0,
      lightPeriods: {civil: {morning: null, evening: null}},
    });
  });

  it('has no civil dusk in Reykjavík on 2026-06-21', () => {
    expect(computeSunEvents('2026-06-21', 'Atlantic/Reykjavik', REYKJAVIK).lightPeriods.civil.evening.end).toBeNull();
  });

  it('assigns the sunset at 00:03 on 2026-06-21 in Reykjavík to the previous evening', () => {
    const {sunset} = computeSunEvents('2026-06-20', 'Atlantic/Reykjavik', REYKJAVIK);

    expect(computeErrorMs(sunset, '2026-06-21T00:03Z')).toBeLessThanOrEqual(EVENT_TOLERANCE_MS);
  });

  it('has no moonrise in Florida on 2019-01-26', () => {
    expect(computeMoonEvents('2019-01-26', 'America/New_York', {lat: 29, lon: -81}).moonrise).toBeNull();
  });
});
