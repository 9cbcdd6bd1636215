import {takeWhile} from 'es-toolkit';

import {ConditionKind, getCondition, isPrecipitation} from 'domain/condition';
import {Forecast, ForecastHour, listUpcomingHours} from 'domain/forecast';
import {HOUR_MS, Instant} from 'domain/time/instant';

const MIN_PRECIPITATION_MM = 0.1;
const MIN_RAIN_PROBABILITY = 50;

/** The current hour and the 24 after it. */
export const OUTLOOK_HOUR_COUNT = 25;

interface RainPeriod {
  status: 'expected';
  /** Not after `now` if it is raining already. */
  start: Instant;
  /** Null unless a dry hour is known to follow. */
  end: Instant | null;
  /** What falls first. Null if no hour's condition says. */
  kind: ConditionKind | null;
  /** True if the first hour has only a high probability, and no forecast amount. */
  isProbabilityOnly: boolean;
}

/** `until` is the end of the last hour that is known to be dry. */
export type NextRain = RainPeriod | {status: 'dry'; until: Instant} | {status: 'unknown'};

const hasPrecipitation = ({precipitation, weatherCode}: ForecastHour): boolean =>
  (precipitation ?? 0) >= MIN_PRECIPITATION_MM || isPrecipitation(getCondition(weatherCode, true));

const isWetHour = (hour: ForecastHour): boolean => hasPrecipitation(hour) || (hour.rainProb ?? 0) >= MIN_RAIN_PROBABILITY;

const isDryHour = (hour: ForecastHour): boolean => !isWetHour(hour) && (hour.precipitation !== null || hour.rainProb !== null);

const createRainPeriod = (firstHour: ForecastHour, laterHours: ForecastHour[]): RainPeriod => {
  const conditions = [firstHour, ...takeWhile(laterHours, isWetHour)].map(hour => getCondition(hour.weatherCode, true));
  const nextHour = laterHours.find(hour => !isWetHour(hour));
  return {
    status: 'expected',
    start: firstHour.time,
    end: nextHour && isDryHour(nextHour) ? nextHour.time : null,
    kind: conditions.find(isPrecipitation)?.kind ?? null,
    isProbabilityOnly: !hasPrecipitation(firstHour),
  };
};

/** The first period of rain or snow that starts within `hourCount` hours, counting the current one. An hour without data is not dry. */
export const findNextRain = (forecast: Forecast, now: Instant, hourCount: number = OUTLOOK_HOUR_COUNT): NextRain => {
  const hours = listUpcomingHours(forecast, now);
  let dryUntil = now;
  for (const [index, hour] of hours.slice(0, hourCount).entries()) {
    const isAfterGap = hour.time > dryUntil;
    if (!isAfterGap && isWetHour(hour)) {
      return createRainPeriod(hour, hours.slice(index + 1));
    }
    if (isAfterGap || !isDryHour(hour)) {
      break;
    }
    dryUntil = hour.time + HOUR_MS;
  }
  return dryUntil > now ? {status: 'dry', until: dryUntil} : {status: 'unknown'};
};
