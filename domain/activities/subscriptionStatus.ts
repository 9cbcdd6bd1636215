import {maxBy, sortBy, sumBy} from 'es-toolkit';

import {Factor, findLimitingFactor, listFactors} from 'domain/activities/factors';
import {ActivityPlan, hasMinDurationLeft, listRemainingWindows} from 'domain/activities/plan';
import {isForecastRule, isHazardRule} from 'domain/activities/rule';
import {MIN_WINDOW_SCORE} from 'domain/activities/scoreBand';
import {ActivityWindow} from 'domain/activities/windows';
import {WindowSubscription} from 'domain/activities/windowSubscription';
import {Forecast, isModelRunOutdated} from 'domain/forecast';
import {HOUR_MS, Instant, TimeRange} from 'domain/time/instant';

/** The margin keeps a score that moves around the window threshold from causing a notification. */
const MIN_USABLE_SCORE = MIN_WINDOW_SCORE - 5;
const MAX_UNUSABLE_FRACTION = 1 / 3;
/** A single hour between unusable ones is not what the user subscribed to. */
const MIN_USABLE_SEQUENCE_LENGTH = 2;

export interface Invalidation {
  kind: 'invalidated';
  cause: Factor;
  alternative: ActivityWindow | undefined;
}

/** "unconfirmed" has no window in the plan, because data is missing or the scores are just below the threshold. */
export type SubscriptionStatus = {kind: 'valid'; window: ActivityWindow} | {kind: 'unconfirmed'} | Invalidation;

export const UNCONFIRMED_STATUS: SubscriptionStatus = {kind: 'unconfirmed'};

/** Whether `forecast` stands in for a recent failed request to the preferred provider, which is first in `forecasts`. */
export const isTemporaryFallback = (forecast: Forecast, [preferredForecast = forecast]: Forecast[], now: Instant): boolean =>
  preferredForecast !== forecast && !isModelRunOutdated(preferredForecast, now);

/** The subscribed window, or the alternative to an invalidated one. */
export const getSuggestedWindow = (status: SubscriptionStatus): ActivityWindow | undefined => {
  if (status.kind === 'unconfirmed') {
    return undefined;
  }
  return status.kind === 'valid' ? status.window : status.alternative;
};

/** Negative for the gap between ranges that do not overlap. */
const computeOverlapMs = (first: TimeRange, second: TimeRange): number =>
  Math.min(first.end, second.end) - Math.max(first.start, second.start);

/** An unavailable factor counts as a pass, so that missing data invalidates nothing. */
const areFactorsUsable = (factors: Factor[]): boolean => {
  const weightedSum = sumBy(factors, ({rule, score}) => rule.weight * (score ?? 1));
  const totalWeight = sumBy(factors, ({rule}) => rule.weight);
  return factors.every(({status}) => status !== 'fail') && 100 * weightedSum >= MIN_USABLE_SCORE * totalWeight;
};

/** Whether the hours of `range` that remain without `unusableTimes` are too few or too fragmented. */
const isRemainderTooShort = ({start, end}: TimeRange, unusableTimes: Instant[], minWindowHours: number): boolean => {
  const hourCount = (end - start) / HOUR_MS;
  const sequenceStarts = [start, ...unusableTimes.map(time => time + HOUR_MS)];
  const sequenceLengths = sequenceStarts.map((sequenceStart, index) => ((unusableTimes[index] ?? end) - sequenceStart) / HOUR_MS);
  return (
    unusableTimes.length / hourCount > MAX_UNUSABLE_FRACTION ||
    Math.max(...sequenceLengths) < Math.max(minWindowHours, MIN_USABLE_SEQUENCE_LENGTH)
  );
};

const findInvalidationCause = (range: TimeRange, {activity, inputs: {hours, now}, rules}: ActivityPlan): Factor | undefined => {
  const unusableHours = hours
    .filter(({time}) => time >= range.start && time < range.end && time + HOUR_MS > now)
    .map(inputs => ({inputs}))
    .filter(hour => !areFactorsUsable(listFactors([hour], rules)));
  const factors = listFactors(unusableHours, rules);
  const hazard = factors.find(({rule, status}) => isHazardRule(rule) && status === 'fail');
  const unusableTimes = unusableHours.map(({inputs}) => inputs.time);
  if (hazard || !isRemainderTooShort(range, unusableTimes, activity.minWindowHours)) {
    return hazard;
  }
  return findLimitingFactor(factors.filter(({rule}) => isForecastRule(rule)));
};

/** The closest in time of the windows that have at least the minimum duration left. */
const findAlternative = (range: TimeRange, plan: ActivityPlan): ActivityWindow | undefined =>
  sortBy(
    plan.windows.filter(window => hasMinDurationLeft(window, plan)),
    [window => -computeOverlapMs(window, range), ({score}) => -score],
  )[0];

/** What `plan`, of the same location and activity, says about the hours of a subscription. */
export const getSubscriptionStatus = (range: TimeRange, plan: ActivityPlan): SubscriptionStatus => {
  const cause = findInvalidationCause(range, plan);
  if (cause) {
    return {kind: 'invalidated', cause, alternative: findAlternative(range, plan)};
  }
  const window = maxBy(listRemainingWindows(plan), candidate => computeOverlapMs(candidate, range));
  return window && computeOverlapMs(window, range) > 0 ? {kind: 'valid', window} : UNCONFIRMED_STATUS;
};

interface PlanSubscription {
  subscription: WindowSubscription;
  status: SubscriptionStatus;
}

/** The subscriptions of the plan's location and activity. */
export const listPlanSubscriptions = (subscriptions: WindowSubscription[], plan: ActivityPlan): PlanSubscription[] =>
  subscriptions
    .filter(({locationId, activityId}) => locationId === plan.inputs.location.id && activityId === plan.activity.id)
    .map(subscription => ({subscription, status: getSubscriptionStatus(subscription, plan)}));

/** A window stays followed when a new forecast shifts its start or end. */
export const findWindowSubscription = (
  window: ActivityWindow,
  subscriptions: WindowSubscription[],
  plan: ActivityPlan,
): WindowSubscription | undefined =>
  listPlanSubscriptions(subscriptions, plan).find(({status}) => status.kind === 'valid' && status.window.start === window.start)
    ?.subscription;
