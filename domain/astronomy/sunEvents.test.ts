import {Body, Observer, SearchRiseSet} from 'astronomy-engine';
import * as fc from 'fast-check';

import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {computeSunEvents} from 'domain/astronomy/sunEvents';
import {addDays, getDayRange, getLocalDate} from 'domain/time/localDate';

const KIRITIMATI = {lat: 1.87, lon: -157.43, timezone: 'Pacific/Kiritimati'};

it("finds the sunrise of the local date within 15 s of astronomy-engine's search", () => {
  const townArbitrary = fc.constantFrom(TOWNS.lisbon, TOWNS.auckland, TOWNS.kathmandu, KIRITIMATI);

  fc.assert(
    fc.property(townArbitrary, fc.nat(3650), (town, dayOffset) => {
      const date = addDays('2025-01-01', dayOffset);
      const dayStart = new Date(getDayRange(date, town.timezone).start);
      const expected = SearchRiseSet(Body.Sun, new Observer(town.lat, town.lon, 0), 1, dayStart, 1).date.getTime();

      expect(Math.abs(computeSunEvents(date, town.timezone, town).sunrise - expected)).toBeLessThan(15_000);
    }),
    {seed: 1},
  );
});

it('keeps a sunset after midnight with its evening', () => {
  const {sunset} = computeSunEvents('2026-07-26', 'Europe/Oslo', TOWNS.tromso);

  expect(getLocalDate(sunset, 'Europe/Oslo')).toBe('2026-07-27');
});

it('leaves a golden hour open when it lasts through noon', () => {
  const {golden} = computeSunEvents('2026-01-25', 'Europe/Oslo', TOWNS.tromso).lightPeriods;

  expect(golden).toEqual({morning: {start: expect.any(Number), end: null}, evening: {start: null, end: expect.any(Number)}});
});
