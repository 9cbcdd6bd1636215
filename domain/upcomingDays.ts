import {isNotNil, sum} from 'es-toolkit';

import {Forecast, ForecastDay, ForecastHour, listUpcomingHours} from 'domain/forecast';
import {HOUR_MS, Instant} from 'domain/time/instant';
import {getDayRange, getLocalDate, LocalDate} from 'domain/time/localDate';
import {formatWeekday} from 'domain/time/timeFormatter';

export interface UpcomingDay extends ForecastDay {
  /** True if its extremes and its sum cover only the hours from now on. */
  isPartial: boolean;
}

const findMinimum = (values: number[]): number => Math.min(...values);
const findMaximum = (values: number[]): number => Math.max(...values);

const summarizeHours = (hours: ForecastHour[]): Partial<ForecastDay> => {
  const aggregateValues = (field: keyof ForecastHour, reduceValues: (values: number[]) => number): number | null => {
    const values = hours.map(hour => hour[field]);
    return values.length > 0 && values.every(isNotNil) ? reduceValues(values) : null;
  };
  return {
    tempMin: aggregateValues('temp', findMinimum),
    tempMax: aggregateValues('temp', findMaximum),
    rainProb: aggregateValues('rainProb', findMaximum),
    precipitation: aggregateValues('precipitation', sum),
    windMax: aggregateValues('wind', findMaximum),
    gustMax: aggregateValues('gust', findMaximum),
    uvMax: aggregateValues('uv', findMaximum),
  };
};

/** Today and the later days. A new server lacks today's first hours and so its extremes; those of the remaining hours take their place. */
export const listUpcomingDays = (forecast: Forecast, now: Instant, timezone: string): UpcomingDay[] => {
  const today = getLocalDate(now, timezone);
  const {start, end} = getDayRange(today, timezone);
  const lacksFirstHour = forecast.hourly.every(({time}) => time >= start + HOUR_MS);
  return forecast.daily
    .filter(({date}) => date >= today)
    .map(day =>
      day.date === today && lacksFirstHour
        ? {...day, ...summarizeHours(listUpcomingHours(forecast, now).filter(({time}) => time < end)), isPartial: true}
        : {...day, isPartial: false},
    );
};

/** "Today", "Rest of today" or "Wed 3". */
export const formatDayLabel = ({date, isPartial}: UpcomingDay, today: LocalDate): string => {
  if (date === today) {
    return isPartial ? 'Rest of today' : 'Today';
  }
  return `${formatWeekday(date)} ${Number(date.slice(-2))}`;
};
