import {compact, isNotNil, upperFirst} from 'es-toolkit';

import {findLimitingFactor, listFactors} from 'domain/activities/factors';
import {formatValueRange, getProblemLabel} from 'domain/activities/factorText';
import {ValueRange} from 'domain/activities/noWindowCause';
import {ActivityPlan, isNightActivity, listPlanHours} from 'domain/activities/plan';
import {RuleVariable} from 'domain/activities/ruleVariables';
import {MIN_WINDOW_SCORE} from 'domain/activities/scoreBand';
import {ActivityWindow} from 'domain/activities/windows';
import {Location} from 'domain/location';
import {TimeRange} from 'domain/time/instant';
import {getDayRange, getLocalDate, LocalDate} from 'domain/time/localDate';
import {formatDayAndMonth, formatRelativeDay, formatWeekday, TimeFormatter} from 'domain/time/timeFormatter';
import {Units} from 'domain/units';

const MAX_DRY_RAIN_PROB = 20;
const MAX_DRY_PRECIPITATION_MM = 0.1;
const WIND_LEVELS = [
  {minWindKmh: 30, phrase: 'windy'},
  {minWindKmh: 20, phrase: 'breezy'},
  {minWindKmh: 0, phrase: 'light wind'},
];

/** "Today", "Tomorrow" or "Wed"; for a night activity, "Tonight" or "Wed night". */
export const formatPlanDay = (date: LocalDate, {activity, days, inputs}: ActivityPlan): string => {
  if (isNightActivity(activity.id)) {
    return date === days[0]?.date ? 'Tonight' : `${formatWeekday(date)} night`;
  }
  return formatRelativeDay(date, getLocalDate(inputs.now, inputs.location.timezone));
};

/** For narrow labels: "Today" or "Tonight", otherwise the weekday. */
export const formatShortPlanDay = (date: LocalDate, plan: ActivityPlan): string =>
  date === plan.days[0]?.date ? formatPlanDay(date, plan) : formatWeekday(date);

const formatRangeSuffix = (range: TimeRange, day: TimeRange | undefined, {formatTimeRange}: TimeFormatter): string =>
  range.start === day?.start && range.end === day.end ? ', any time' : ` ${formatTimeRange(range)}`;

/** "Today 07:00–10:00", or "Today, any time" for a whole day. */
export const formatPlanRange = (range: TimeRange, plan: ActivityPlan, timeFormatter: TimeFormatter): string => {
  const day = plan.days.find(({start, end}) => range.start >= start && range.start < end);
  const dayText = formatPlanDay(day?.date ?? getLocalDate(range.start, plan.inputs.location.timezone), plan);
  return dayText + formatRangeSuffix(range, day, timeFormatter);
};

export interface WindowTextContext {
  location: Location;
  timeFormatter: TimeFormatter;
  units: Units;
}

/** "Wed 3 Jun 07:00–10:00". For text that can be read on a later day, when "Tomorrow" would be wrong. */
export const formatDatedRange = (range: TimeRange, {location, timeFormatter}: WindowTextContext): string => {
  const date = getLocalDate(range.start, location.timezone);
  return `${formatWeekday(date)} ${formatDayAndMonth(date)}${formatRangeSuffix(range, getDayRange(date, location.timezone), timeFormatter)}`;
};

/** "Dry, light wind, 14–19°." A variable that is missing for any hour is left out. */
export const summarizeWindow = ({hours}: ActivityWindow, units: Units): string => {
  const getValueRange = (variable: RuleVariable): ValueRange | null => {
    const values = hours.map(({inputs}) => inputs[variable]);
    return values.every(isNotNil) ? {min: Math.min(...values), max: Math.max(...values)} : null;
  };
  const [rainProb, precipitation, wind, temp] = (['rainProb', 'precipitation', 'wind', 'temp'] as const).map(getValueRange);
  const hasRainfall = precipitation && precipitation.max >= MAX_DRY_PRECIPITATION_MM;
  const phrases = compact([
    rainProb && (rainProb.max <= MAX_DRY_RAIN_PROB && !hasRainfall ? 'dry' : `${Math.round(rainProb.max)}% rain chance`),
    wind && WIND_LEVELS.find(({minWindKmh}) => wind.max >= minWindKmh)?.phrase,
    temp && formatValueRange('temp', temp, units),
  ]);
  return phrases.length > 0 ? `${upperFirst(phrases.join(', '))}.` : '';
};

/** "Too gusty from 10:00." Empty if the window does not end because of a factor. */
export const describeWindowEnd = (window: ActivityWindow, plan: ActivityPlan, {formatTime}: TimeFormatter): string => {
  const nextHour = listPlanHours(plan).find(({start}) => start === window.end);
  if (typeof nextHour?.score !== 'number' || nextHour.score >= MIN_WINDOW_SCORE) {
    return '';
  }
  const factor = findLimitingFactor(listFactors([nextHour], plan.rules));
  return factor ? `${getProblemLabel(factor)} from ${formatTime(window.end)}.` : '';
};

/** "9 windows" */
export const formatWindowCount = (count: number): string => `${count || 'No'} ${count === 1 ? 'window' : 'windows'}`;

/** Takes the place of the next window. Missing data is not bad weather, so it reads differently. */
export const describeMissingWindow = (plans: ActivityPlan[]): string =>
  plans.flatMap(listPlanHours).some(({score}) => score !== null) ? 'No window this week' : 'Not enough forecast data';
