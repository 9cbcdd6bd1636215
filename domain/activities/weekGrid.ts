import {sortBy} from 'es-toolkit';

import {ScoredHour} from 'domain/activities/hourScore';
import {ActivityPlan, getDayStartMinute, PlanDay} from 'domain/activities/plan';
import {Instant} from 'domain/time/instant';
import {getMinuteOfDay} from 'domain/time/localDate';

const MINUTES_PER_DAY = 24 * 60;

export interface WeekGridRow {
  day: PlanDay;
  /** One entry per column; null where the day has no such hour. */
  hours: (ScoredHour | null)[];
}

export interface WeekGrid {
  /** For each column, an instant that has its wall-clock time. */
  columnTimes: Instant[];
  rows: WeekGridRow[];
}

/** Aligns the days by wall-clock time: a 23-hour day leaves a column empty, and a 25-hour day adds one. */
export const createWeekGrid = ({activity, days, inputs}: ActivityPlan): WeekGrid => {
  const timesByColumnKey = new Map<number, Instant>();
  const keyedDays = days.map(day => {
    const hoursByColumnKey = new Map<number, ScoredHour>();
    for (const hour of day.hours) {
      const minute =
        (getMinuteOfDay(hour.start, inputs.location.timezone) - getDayStartMinute(activity.id) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
      // A repeated wall-clock time sorts directly after its first occurrence.
      const columnKey = hoursByColumnKey.has(minute) ? minute + 1 : minute;
      hoursByColumnKey.set(columnKey, hour);
      timesByColumnKey.set(columnKey, hour.start);
    }
    return {day, hoursByColumnKey};
  });
  const columns = sortBy([...timesByColumnKey], [([columnKey]) => columnKey]);

  return {
    columnTimes: columns.map(([, time]) => time),
    rows: keyedDays.map(({day, hoursByColumnKey}) => ({day, hours: columns.map(([columnKey]) => hoursByColumnKey.get(columnKey) ?? null)})),
  };
};

/** -1 if no hour of the grid contains `time`. */
export const findColumnIndex = ({rows}: WeekGrid, time: Instant): number =>
  Math.max(...rows.map(({hours}) => hours.findIndex(hour => hour !== null && hour.start <= time && time < hour.end)));
