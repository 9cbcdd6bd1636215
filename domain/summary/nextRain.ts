import {getCondition, isPrecipitation} from 'domain/condition';
import {Forecast, ForecastHour, listUpcomingHours} from 'domain/forecast';
import {HOUR_MS, Instant} from 'domain/time/instant';

const MIN_PRECIPITATION_MM = 0.1;
const MIN_RAIN_PROBABILITY = 50;

/** The current hour and the 24 after it. */
export const OUTLOOK_HOUR_COUNT = 25;

export type NextRain =
  | {status: 'unknown'}
  /** `until` is the end of the last hour that is known to be dry. */
  | {status: 'dry'; until: Instant}
  /** `start` is not after `now` if it is raining already. `end` is null unless a dry hour is known to follow. */
  | {status: 'expected'; start: Instant; end: Instant | null; weatherCode: number | null};

const isWetHour = ({precipitation, rainProb, weatherCode}: ForecastHour): boolean =>
  (precipitation ?? 0) >= MIN_PRECIPITATION_MM ||
  (rainProb ?? 0) >= MIN_RAIN_PROBABILITY ||
  isPrecipitation(getCondition(weatherCode, true));

const isDryHour = (hour: ForecastHour): boolean => !isWetHour(hour) && (hour.precipitation !== null || hour.rainProb !== null);

/** The first period of rain or snow in the `hourCount` hours that start with the current one. An hour without data is not dry. */
export const findNextRain = (forecast: Forecast, now: Instant, hourCount: number = OUTLOOK_HOUR_COUNT): NextRain => {
  const hours = listUpcomingHours(forecast, now).slice(0, hourCount);
  let dryUntil = now;
  for (const [index, hour] of hours.entries()) {
    const isAfterGap = hour.time > dryUntil;
    if (!isAfterGap && isWetHour(hour)) {
      const nextHour = hours.slice(index).find(candidate => !isWetHour(candidate));
      return {
        status: 'expected',
        start: hour.time,
        end: nextHour && isDryHour(nextHour) ? nextHour.time : null,
        weatherCode: hour.weatherCode,
      };
    }
    if (isAfterGap || !isDryHour(hour)) {
      break;
    }
    dryUntil = hour.time + HOUR_MS;
  }
  return dryUntil > now ? {status: 'dry', until: dryUntil} : {status: 'unknown'};
};
