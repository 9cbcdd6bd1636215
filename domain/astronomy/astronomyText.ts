import {findLightPeriod, LIGHT_BAND_ALTITUDES, LightPeriod, SunEvents} from 'domain/astronomy/sunEvents';
import {Location} from 'domain/location';
import {Instant, MINUTE_MS} from 'domain/time/instant';
import {addDays, getDayRange, getLocalDate, LocalDate} from 'domain/time/localDate';
import {formatWeekday, TimeFormatter} from 'domain/time/timeFormatter';

const NO_EVENT_TEXT = 'None';

/** Formats the events of one date. */
export interface EventFormatter {
  /** "07:05", "02:34 Tue" on another date, or "None". */
  formatEvent: (time: Instant | null) => string;
  /** "06:49–07:41", "From 23:10", "Until 02:55", "Throughout" or "None". */
  formatPeriod: (period: LightPeriod | null) => string;
}

export const createEventFormatter = (date: LocalDate, timezone: string, {formatTime}: TimeFormatter): EventFormatter => {
  const formatEvent = (time: Instant | null): string => {
    if (time === null) {
      return NO_EVENT_TEXT;
    }
    // Almanacs round to the nearest minute, whereas a clock truncates.
    const roundedTime = Math.round(time / MINUTE_MS) * MINUTE_MS;
    const eventDate = getLocalDate(roundedTime, timezone);
    return eventDate === date ? formatTime(roundedTime) : `${formatTime(roundedTime)} ${formatWeekday(eventDate)}`;
  };

  const formatPeriod = (period: LightPeriod | null): string => {
    if (period === null) {
      return NO_EVENT_TEXT;
    }
    const {start, end} = period;
    if (start === null) {
      return end === null ? 'Throughout' : `Until ${formatEvent(end)}`;
    }
    return end === null ? `From ${formatEvent(start)}` : `${formatEvent(start)}–${formatEvent(end)}`;
  };

  return {formatEvent, formatPeriod};
};

/** "13 h 5 min" */
export const formatDaylightDuration = (durationMs: number): string => {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  return `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
};

/** Explains why a day lacks some of its events. Null if it has them all. */
export const describeMissingSunEvents = ({sunrise, sunset, daylightMs, lightPeriods}: SunEvents): string | null => {
  if (daylightMs === 0) {
    return 'Polar night: the sun stays below the horizon.';
  }
  if (sunset === null) {
    return 'Midnight sun: the sun does not set.';
  }
  if (sunrise === null) {
    return 'The sun has been up since the day before.';
  }
  const astronomicalDusk = lightPeriods.astronomical.evening?.end ?? null;
  return astronomicalDusk === null ? 'Twilight lasts all night: it never gets fully dark.' : null;
};

/** "Until 07:41" during a golden hour; otherwise "19:35–20:27", "Tue 06:49–07:41" or, with none today or tomorrow, "None". */
export const describeNextGoldenHour = (now: Instant, location: Location, timeFormatter: TimeFormatter): string => {
  const {timezone} = location;
  const today = getLocalDate(now, timezone);
  const period = findLightPeriod(LIGHT_BAND_ALTITUDES.golden, {start: now, end: getDayRange(addDays(today, 1), timezone).end}, location);
  const date = getLocalDate(period?.start ?? now, timezone);
  const periodText = createEventFormatter(date, timezone, timeFormatter).formatPeriod(period);
  return date === today ? periodText : `${formatWeekday(date)} ${periodText}`;
};
