import {DAY_MS, Instant, MINUTE_MS, TimeRange} from 'domain/time/instant';
import {getUtcOffsetMs} from 'domain/time/utcOffset';

/** A calendar date as YYYY-MM-DD. Such strings sort in date order. */
export type LocalDate = string;

const formatUtcDate = (time: Instant): LocalDate => new Date(time).toISOString().slice(0, 10);

export const getLocalDate = (time: Instant, timezone: string): LocalDate => formatUtcDate(time + getUtcOffsetMs(time, timezone));

/** The wall-clock time as minutes after 00:00. */
export const getMinuteOfDay = (time: Instant, timezone: string): number =>
  Math.floor(((time + getUtcOffsetMs(time, timezone)) % DAY_MS) / MINUTE_MS);

/** 0 for Sunday to 6 for Saturday. */
export const getWeekdayIndex = (date: LocalDate): number => new Date(date).getUTCDay();

export const addDays = (date: LocalDate, dayCount: number): LocalDate => formatUtcDate(Date.parse(date) + dayCount * DAY_MS);

/** A wall-clock time that occurs twice gives its first occurrence; a skipped one is shifted forward by the gap. */
export const getInstantAt = (date: LocalDate, minuteOfDay: number, timezone: string): Instant => {
  const wallClockTime = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const candidates = [-DAY_MS, DAY_MS].map(shiftMs => wallClockTime - getUtcOffsetMs(wallClockTime + shiftMs, timezone));
  const exactMatches = candidates.filter(candidate => candidate + getUtcOffsetMs(candidate, timezone) === wallClockTime);
  return exactMatches.length > 0 ? Math.min(...exactMatches) : Math.max(...candidates);
};

export const getDayRange = (date: LocalDate, timezone: string): TimeRange => ({
  start: getInstantAt(date, 0, timezone),
  end: getInstantAt(addDays(date, 1), 0, timezone),
});
