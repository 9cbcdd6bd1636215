import {minBy, partition, range, sortBy} from 'es-toolkit';

import {Activity, getEffectiveAvailability, listEffectiveRules} from 'domain/activities/activity';
import {ActivityId} from 'domain/activities/activityId';
import {createAvailabilityPredicate} from 'domain/activities/availability';
import {listFactors} from 'domain/activities/factors';
import {ScoredHour, scoreHour} from 'domain/activities/hourScore';
import {Rule} from 'domain/activities/rule';
import {PLAN_DAY_COUNT, ScoringInputs} from 'domain/activities/scoringInputs';
import {ActivityWindow, compareWindows, computeMeanScore, findWindowSequences, getHoursRange} from 'domain/activities/windows';
import {computeSunAltitude} from 'domain/astronomy/sunAltitude';
import {LIGHT_BAND_ALTITUDES} from 'domain/astronomy/sunEvents';
import {Location} from 'domain/location';
import {HOUR_MS, Instant, TimeRange} from 'domain/time/instant';
import {addDays, getInstantAt, getLocalDate, LocalDate} from 'domain/time/localDate';

const MAX_DAILY_WINDOW_COUNT = 3;
const NOON_MINUTE = 12 * 60;

export interface PlanDay extends TimeRange {
  date: LocalDate;
  hours: ScoredHour[];
  /** Best first, but those that have ended last. */
  windows: ActivityWindow[];
}

export interface ActivityPlan {
  activity: Activity;
  inputs: ScoringInputs;
  /** The default rules with the activity's overrides applied. */
  rules: Rule[];
  days: PlanDay[];
  /** The windows of `days`, preceded by any from the day before that is still in progress. */
  windows: ActivityWindow[];
}

/** Such an activity's day runs from noon to noon, so that a night is not split. */
export const isNightActivity = (activityId: ActivityId): boolean => activityId === 'stars';

export const getDayStartMinute = (activityId: ActivityId): number => (isNightActivity(activityId) ? NOON_MINUTE : 0);

/** Today, or yesterday for a night activity until that night is over. */
export const getFirstPlanDate = (activityId: ActivityId, location: Location, now: Instant): LocalDate => {
  const today = getLocalDate(now, location.timezone);
  const todayStart = getInstantAt(today, getDayStartMinute(activityId), location.timezone);
  const hasNightLeft = range(now, todayStart, HOUR_MS).some(time => computeSunAltitude(time, location) < LIGHT_BAND_ALTITUDES.nautical.min);
  return hasNightLeft ? addDays(today, -1) : today;
};

const selectDailyWindows = (windows: ActivityWindow[], now: Instant): ActivityWindow[] =>
  partition([...windows].sort(compareWindows), ({end}) => end > now)
    .flat()
    .slice(0, MAX_DAILY_WINDOW_COUNT);

/** Scores a week of one activity at one location and finds its windows. */
export const planActivity = (activity: Activity, inputs: ScoringInputs): ActivityPlan => {
  const {location, now} = inputs;
  const rules = listEffectiveRules(activity);
  const isAvailable = createAvailabilityPredicate(getEffectiveAvailability(activity));
  const scoredHours = inputs.hours.map((hour): ScoredHour => ({
    start: hour.time,
    end: hour.time + HOUR_MS,
    score: scoreHour(hour, rules),
    isAvailable: isAvailable(hour.hourOfWeek),
    inputs: hour,
  }));

  const firstDate = getFirstPlanDate(activity.id, location, now);
  const getDayStart = (date: LocalDate): Instant => getInstantAt(date, getDayStartMinute(activity.id), location.timezone);
  const dayRanges = range(-1, PLAN_DAY_COUNT)
    .map(dayOffset => addDays(firstDate, dayOffset))
    .map(date => ({date, start: getDayStart(date), end: getDayStart(addDays(date, 1))}));
  const sequences = findWindowSequences(
    scoredHours,
    dayRanges.map(({end}) => end),
  ).filter(hours => hours.length >= activity.minWindowHours);

  const [previousDay, ...days] = dayRanges.map(({date, start, end}): PlanDay => {
    const startsOnDay = (timeRange: TimeRange): boolean => timeRange.start >= start && timeRange.start < end;
    const windows = sequences
      .filter(hours => startsOnDay(getHoursRange(hours)))
      .map(hours => ({
        activityId: activity.id,
        locationId: location.id,
        date,
        score: computeMeanScore(hours),
        factors: listFactors(hours, rules),
        hours,
        ...getHoursRange(hours),
      }));
    return {date, start, end, hours: scoredHours.filter(startsOnDay), windows: selectDailyWindows(windows, now)};
  });
  const continuingWindows = previousDay?.windows.filter(({end}) => end > now) ?? [];
  return {activity, inputs, rules, days, windows: [...continuingWindows, ...days.flatMap(day => day.windows)]};
};

export const listPlanHours = ({days}: ActivityPlan): ScoredHour[] => days.flatMap(({hours}) => hours);

/** The windows that have not ended. */
export const listRemainingWindows = ({windows, inputs}: ActivityPlan): ActivityWindow[] => windows.filter(({end}) => end > inputs.now);

export const hasMinDurationLeft = ({end}: ActivityWindow, {activity, inputs}: ActivityPlan): boolean =>
  end - inputs.now >= activity.minWindowHours * HOUR_MS;

/** The best remaining window of `date`, or of the whole week. One that is about to end counts only if there is no other. */
export const findBestWindow = (plan: ActivityPlan, date?: LocalDate): ActivityWindow | undefined => {
  const windows = listRemainingWindows(plan)
    .filter(window => date === undefined || window.date === date)
    .sort(compareWindows);
  return windows.find(window => hasMinDurationLeft(window, plan)) ?? windows[0];
};

/** The first remaining window that starts after `time`. By default, that can be one in progress. */
export const findNextWindow = (plan: ActivityPlan, time: Instant = -Infinity): ActivityWindow | undefined =>
  minBy(
    listRemainingWindows(plan).filter(({start}) => start > time),
    ({start}) => start,
  );

/** The next window of any of `plans`. Of those in progress or starting together, the highest score wins. */
export const findEarliestWindow = (plans: ActivityPlan[]): {plan: ActivityPlan; window: ActivityWindow} | undefined => {
  const candidates = plans.flatMap(plan => listRemainingWindows(plan).map(window => ({plan, window})));
  return sortBy(candidates, [({plan, window}) => Math.max(window.start, plan.inputs.now), ({window}) => -window.score])[0];
};
