import {capitalize, compact} from 'es-toolkit';

import {ConditionKind} from 'domain/condition';
import {Forecast, listUpcomingHours} from 'domain/forecast';
import {NextRain, OUTLOOK_HOUR_COUNT} from 'domain/summary/nextRain';
import {DAY_MS, HOUR_MS, Instant} from 'domain/time/instant';
import {TimeFormatter} from 'domain/time/timeFormatter';
import {formatQuantity, Units} from 'domain/units';

/** Further ahead than this, a time without its day could be mistaken for one that has passed. */
export const MAX_BARE_TIME_LEAD_MS = 12 * HOUR_MS;
const STRONG_GUST_KMH = 45;
const VERY_HIGH_UV_INDEX = 8;

const PRECIPITATION_NOUNS: Partial<Record<ConditionKind, string>> = {
  drizzle: 'drizzle',
  rain: 'rain',
  showers: 'showers',
  freezingRain: 'freezing rain',
  snow: 'snow',
  thunderstorm: 'storms',
};

/** "snow" or "showers likely" */
export const describePrecipitation = ({kind, isProbabilityOnly}: Extract<NextRain, {status: 'expected'}>): string => {
  const noun = (kind && PRECIPITATION_NOUNS[kind]) ?? 'showers';
  return isProbabilityOnly ? `${noun} likely` : noun;
};

/** "Dry until 16:00, then showers" */
export const describeNextRain = (nextRain: NextRain, now: Instant, {formatTime, formatRelativeTime}: TimeFormatter): string => {
  const formatBound = (time: Instant): string =>
    time - now > MAX_BARE_TIME_LEAD_MS ? formatRelativeTime(time, now).replace('Tomorrow', 'tomorrow') : formatTime(time);

  if (nextRain.status === 'unknown') {
    return 'No rain forecast available';
  }
  if (nextRain.status === 'dry') {
    return nextRain.until - now >= DAY_MS ? 'Dry for the next 24 hours' : `Dry until at least ${formatBound(nextRain.until)}`;
  }
  const {start, end} = nextRain;
  const phrase = describePrecipitation(nextRain);
  if (start > now) {
    return `Dry until ${formatBound(start)}, then ${phrase}`;
  }
  return `${capitalize(phrase)} ${end === null ? 'now' : `until ${formatBound(end)}`}`;
};

/** "Gusts up to 50 km/h · UV up to 9". Empty if nothing in the next 24 hours stands out. */
export const describeExtremes = (forecast: Forecast, now: Instant, units: Units): string => {
  const hours = listUpcomingHours(forecast, now).slice(0, OUTLOOK_HOUR_COUNT);
  const maxGust = Math.max(...hours.flatMap(hour => hour.gust ?? []));
  const maxUv = Math.max(...hours.flatMap(hour => hour.uv ?? []));
  const minTemp = Math.min(...hours.flatMap(hour => hour.temp ?? []));
  return compact([
    maxGust >= STRONG_GUST_KMH && `Gusts up to ${formatQuantity(maxGust, 'wind', units)}`,
    maxUv >= VERY_HIGH_UV_INDEX && `UV up to ${formatQuantity(maxUv, 'index', units)}`,
    minTemp < 0 && `Frost, down to ${formatQuantity(minTemp, 'temp', units)}`,
  ]).join(' · ');
};
