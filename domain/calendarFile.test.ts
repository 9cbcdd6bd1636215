import * as fc from 'fast-check';

import {formatCalendarFile} from 'domain/calendarFile';

const EVENT = {
  uid: 'run-1',
  createdAt: Date.parse('2026-06-01T05:20Z'),
  start: Date.parse('2026-06-02T07:00+01:00'),
  end: Date.parse('2026-06-02T10:00+01:00'),
  summary: 'Run',
  location: 'Lisbon',
  description: 'Dry',
};

it('writes one event in UTC, with CRLF after every line', () => {
  expect(formatCalendarFile(EVENT).split('\r\n')).toEqual([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Clearspell//Clearspell//EN',
    'BEGIN:VEVENT',
    'DTSTAMP:20260601T052000Z',
    'DTSTART:20260602T060000Z',
    'DTEND:20260602T090000Z',
    'UID:run-1',
    'SUMMARY:Run',
    'LOCATION:Lisbon',
    'DESCRIPTION:Dry',
    'END:VEVENT',
    'END:VCALENDAR',
    '',
  ]);
});

it('keeps separators and line breaks in a value from ending it', () => {
  const location = 'Hut; north, C:\\trail\r\nEND:VEVENT';

  expect(formatCalendarFile({...EVENT, location})).toContain('\r\nLOCATION:Hut\\; north\\, C:\\\\trail END:VEVENT\r\n');
});

it('folds any text into lines of at most 75 octets without splitting a character', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom('a', ',', 'ø', '東', '🏃'), minLength: 80, maxLength: 300}), description =>
      formatCalendarFile({...EVENT, description})
        .split('\r\n')
        .every(line => Buffer.byteLength(line) <= 75 && line.isWellFormed()),
    ),
    {seed: 5545},
  );
});
