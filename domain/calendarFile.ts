import ICAL from 'ical.js';

import {Instant, TimeRange} from 'domain/time/instant';

// RFC 5545 allows 75 octets per line, and ical.js does not count the space that starts a continuation line.
ICAL.foldLength = 74;

export interface CalendarEvent extends TimeRange {
  /** A calendar that imports the same `uid` again replaces its event. */
  uid: string;
  createdAt: Instant;
  summary: string;
  location: string;
  description: string;
}

const convertToUtcTime = (time: Instant): ICAL.Time => ICAL.Time.fromJSDate(new Date(time), true);

/** A TEXT value cannot contain them, and ical.js passes them through. */
const replaceControlCharacters = (text: string): string => text.replaceAll(/\p{Cc}+/gu, ' ');

/** The text of an RFC 5545 file with one event. */
export const formatCalendarFile = ({uid, createdAt, start, end, summary, location, description}: CalendarEvent): string => {
  const event = new ICAL.Component('vevent');
  for (const [name, time] of Object.entries({dtstamp: createdAt, dtstart: start, dtend: end})) {
    event.addPropertyWithValue(name, convertToUtcTime(time));
  }
  for (const [name, text] of Object.entries({uid, summary, location, description})) {
    event.addPropertyWithValue(name, replaceControlCharacters(text));
  }
  const calendar = new ICAL.Component('vcalendar');
  calendar.addPropertyWithValue('version', '2.0');
  calendar.addPropertyWithValue('prodid', '-//Clearspell//Clearspell//EN');
  calendar.addSubcomponent(event);
  return `${calendar.toString()}\r\n`;
};
