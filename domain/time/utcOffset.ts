import {memoize} from 'es-toolkit';

import {DAY_MS, Instant, MINUTE_MS} from 'domain/time/instant';

// Zone data comes from the operating system, which can predate these names.
const FORMER_ZONE_NAMES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const createFormatter = (timeZone: string): Intl.DateTimeFormat | null => {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    const formerName = FORMER_ZONE_NAMES[timeZone];
    return formerName === undefined ? null : createFormatter(formerName);
  }
};

const getFormatter = memoize(createFormatter);

// Parses format(), because formatToParts() splits at punctuation on iOS.
const readUtcOffsetMs = (time: Instant, formatter: Intl.DateTimeFormat): number => {
  const [month = 1, day = 1, year = 1970, hour = 0, minute = 0] = formatter.format(time).match(/\d+/g)?.map(Number) ?? [];
  return Date.UTC(year, month - 1, day, hour, minute) - Math.floor(time / MINUTE_MS) * MINUTE_MS;
};

const getMidnightOffsetReader = memoize((formatter: Intl.DateTimeFormat) =>
  memoize((utcDayIndex: number) => readUtcOffsetMs(utcDayIndex * DAY_MS, formatter)),
);

export const isTimezoneSupported = (timezone: string): boolean => getFormatter(timezone) !== null;

/** Local time minus UTC. A zone that the phone does not know counts as UTC. */
export const getUtcOffsetMs = (time: Instant, timezone: string): number => {
  const formatter = getFormatter(timezone);
  if (formatter === null) {
    return 0;
  }
  // Intl is slow on Hermes, so it is called per instant only on a day with a transition.
  const getMidnightOffsetMs = getMidnightOffsetReader(formatter);
  const utcDayIndex = Math.floor(time / DAY_MS);
  const offsetMs = getMidnightOffsetMs(utcDayIndex);
  return offsetMs === getMidnightOffsetMs(utcDayIndex + 1) ? offsetMs : readUtcOffsetMs(time, formatter);
};
