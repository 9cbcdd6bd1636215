import * as fc from 'fast-check';

import {HOUR_MS} from 'domain/time/instant';
import {getDayRange, getLocalDate} from 'domain/time/localDate';

describe('getDayRange', () => {
  it.each([
    ['2026-03-29', 23],
    ['2026-10-25', 25],
  ])('gives %s in Lisbon %i hours', (date, expectedHourCount) => {
    const {start, end} = getDayRange(date, 'Europe/Lisbon');

    expect((end - start) / HOUR_MS).toBe(expectedHourCount);
  });

  it('starts at 01:00 when daylight saving skips midnight', () => {
    expect(getDayRange('2026-09-06', 'America/Santiago').start).toBe(Date.parse('2026-09-06T01:00-03:00'));
  });

  it('contains every instant that has its local date', () => {
    const times = fc.integer({min: Date.parse('2025-01-01'), max: Date.parse('2029-01-01')});
    const timezones = fc.constantFrom(
      'Atlantic/Azores',
      'Africa/Cairo',
      'Asia/Kathmandu',
      'Australia/Lord_Howe',
      'Pacific/Kiritimati',
      'America/Havana',
    );

    fc.assert(
      fc.property(times, timezones, (time, timezone) => {
        const {start, end} = getDayRange(getLocalDate(time, timezone), timezone);
        expect(start).toBeLessThanOrEqual(time);
        expect(end).toBeGreaterThan(time);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});

describe('getLocalDate', () => {
  it('gives the date in Auckland while Los Angeles is a day behind', () => {
    expect(getLocalDate(Date.parse('2026-01-10T18:00-08:00'), 'Pacific/Auckland')).toBe('2026-01-11');
  });
});
