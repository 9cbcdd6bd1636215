import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

import {Instant, TimeRange} from 'domain/time/instant';
import {addDays, getLocalDate, getMinuteOfDay, LocalDate} from 'domain/time/localDate';
import {isTimezoneSupported} from 'domain/time/utcOffset';

/** "Mon" */
export const formatWeekday = (date: LocalDate): string => format(parseISO(date), 'EEE');

/** "Monday" */
export const formatLongWeekday = (date: LocalDate): string => format(parseISO(date), 'EEEE');

/** "12 Apr" */
export const formatDayAndMonth = (date: LocalDate): string => format(parseISO(date), 'd MMM');

/** "12 Apr 2026" */
export const formatFullDate = (date: LocalDate): string => format(parseISO(date), 'd MMM yyyy');

/** "Yesterday", "Today", "Tomorrow", "Wed" for the rest of the coming week, otherwise "Wed 21 Apr". */
export const formatRelativeDay = (date: LocalDate, today: LocalDate): string => {
  const namesByDate = {[addDays(today, -1)]: 'Yesterday', [today]: 'Today', [addDays(today, 1)]: 'Tomorrow'};
  const isInComingWeek = date > today && date < addDays(today, 7);
  return namesByDate[date] ?? (isInComingWeek ? formatWeekday(date) : `${formatWeekday(date)} ${formatDayAndMonth(date)}`);
};

/** Formats instants as wall-clock times of one time zone. */
export interface TimeFormatter {
  /** "07:00" or "7:00 AM" */
  formatTime: (time: Instant) => string;
  /** An axis label: "07" or "7am", with the minutes when they are not zero. */
  formatHour: (time: Instant) => string;
  /** "07:00" or "7am" */
  formatShortTime: (time: Instant) => string;
  /** "07:00–10:00" or "7am–10am" */
  formatTimeRange: (range: TimeRange) => string;
  /** The time, preceded by its day unless that is the day of `now`: "14:05" or "Yesterday 14:05". */
  formatRelativeTime: (time: Instant, now: Instant) => string;
}

const padToTwoDigits = (value: number): string => String(value).padStart(2, '0');

export const createTimeFormatter = (timezone: string, uses24HourClock: boolean): TimeFormatter => {
  const zoneSuffix = isTimezoneSupported(timezone) ? '' : ' UTC';

  const getClockParts = (time: Instant): {hour: string; minute: string; period: string} => {
    const minuteOfDay = getMinuteOfDay(time, timezone);
    const hour = Math.floor(minuteOfDay / 60);
    const minute = padToTwoDigits(minuteOfDay % 60);
    const period = hour < 12 ? 'AM' : 'PM';
    return uses24HourClock ? {hour: padToTwoDigits(hour), minute, period: ''} : {hour: String(hour % 12 || 12), minute, period};
  };

  const formatClockTime = (time: Instant): string => {
    const {hour, minute, period} = getClockParts(time);
    return `${hour}:${minute} ${period}`.trimEnd();
  };

  const formatHour = (time: Instant): string => {
    const {hour, minute, period} = getClockParts(time);
    return `${hour}${minute === '00' ? '' : `:${minute}`}${period.toLowerCase()}`;
  };

  const formatTime = (time: Instant): string => formatClockTime(time) + zoneSuffix;
  const formatShortClockTime = uses24HourClock ? formatClockTime : formatHour;

  return {
    formatTime,
    formatHour,
    formatShortTime: time => formatShortClockTime(time) + zoneSuffix,
    formatTimeRange: ({start, end}) => `${formatShortClockTime(start)}–${formatShortClockTime(end)}${zoneSuffix}`,
    formatRelativeTime: (time, now) => {
      const date = getLocalDate(time, timezone);
      const today = getLocalDate(now, timezone);
      return date === today ? formatTime(time) : `${formatRelativeDay(date, today)} ${formatTime(time)}`;
    },
  };
};
