import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {computeMoonEvents, computeMoonPhase} from 'domain/astronomy/moonEvents';

// The dates are those of the lunar eclipse of 2025-09-07 (18:11 UTC) and the solar eclipse of 2026-08-12.
it.each([
  ['2025-09-06', 'Europe/Lisbon', 'Waxing gibbous'],
  ['2025-09-07', 'Europe/Lisbon', 'Full moon'],
  ['2025-09-08', 'Europe/Lisbon', 'Waning gibbous'],
  ['2025-09-08', 'Pacific/Auckland', 'Full moon'],
  ['2026-08-12', 'Europe/Lisbon', 'New moon'],
])('names the phase on %s in %s', (date, timezone, expected) => {
  expect(computeMoonPhase(date, timezone).name).toBe(expected);
});

it.each([
  ['2026-01-03', true],
  ['2026-06-29', false],
])('says whether a full Moon that neither rises nor sets in Tromsø on %s is up', (date, isUpAllDay) => {
  expect(computeMoonEvents(date, 'Europe/Oslo', TOWNS.tromso)).toEqual({moonrise: null, moonset: null, isUpAllDay});
});
