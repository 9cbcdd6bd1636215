import {createTimeFormatter, formatRelativeDay} from 'domain/time/timeFormatter';

const MIDNIGHT_UTC = Date.parse('2026-01-10T00:00Z');

describe('createTimeFormatter', () => {
  it.each([
    ['Europe/Lisbon', '00'],
    ['Asia/Kolkata', '05:30'],
    ['Asia/Kathmandu', '05:45'],
  ])('labels a UTC hour in %s as %s', (timezone, expected) => {
    expect(createTimeFormatter(timezone, true).formatHour(MIDNIGHT_UTC)).toBe(expected);
  });

  it('shows midnight as 12:00 AM on a 12-hour clock', () => {
    expect(createTimeFormatter('Europe/Lisbon', false).formatTime(MIDNIGHT_UTC)).toBe('12:00 AM');
  });

  it('labels times as UTC when the phone does not know the zone', () => {
    expect(createTimeFormatter('Europe/Unknown', true).formatTime(MIDNIGHT_UTC)).toBe('00:00 UTC');
  });

  it('adds the date to a time that is not today', () => {
    const formatter = createTimeFormatter('Europe/Lisbon', true);

    expect(formatter.formatRelativeTime(Date.parse('2026-01-07T14:05Z'), MIDNIGHT_UTC)).toBe('Wed 7 Jan 14:05');
  });
});

describe('formatRelativeDay', () => {
  it.each([
    ['2026-01-11', 'Tomorrow'],
    ['2026-01-16', 'Fri'],
    ['2026-01-17', 'Sat 17 Jan'],
  ])('formats %s as %s on 2026-01-10', (date, expected) => {
    expect(formatRelativeDay(date, '2026-01-10')).toBe(expected);
  });
});
