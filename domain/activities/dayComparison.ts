import {isNotNil} from 'es-toolkit';

import {Factor, isFactorLimiting, listFactors} from 'domain/activities/factors';
import {listCandidateHours} from 'domain/activities/noWindowCause';
import {ActivityPlan, findBestWindow, PlanDay} from 'domain/activities/plan';
import {Rule} from 'domain/activities/rule';
import {ActivityWindow, compareWindows} from 'domain/activities/windows';

export const MAX_COMPARED_DAY_COUNT = 3;

export interface ComparedDay {
  day: PlanDay;
  window: ActivityWindow | undefined;
  /** Of the window, or of the day's candidate hours if it has none. */
  factors: Factor[];
}

export interface DayComparison {
  comparedDays: ComparedDay[];
  /** The weighted rules, and any other that limits one of the days. */
  rules: Rule[];
  best: {window: ActivityWindow; reason: string} | undefined;
}

const explainBestWindow = (best: ActivityWindow, secondBest: ActivityWindow | undefined): string => {
  if (secondBest === undefined) {
    return 'It is the only one with a window.';
  }
  if (best.score > secondBest.score) {
    return `Its window scores ${best.score}; the next best scores ${secondBest.score}.`;
  }
  return best.hours.length > secondBest.hours.length
    ? 'Its window scores as well as any, and lasts longer.'
    : 'Its window is as good as any, and comes first.';
};

export const compareDays = (days: PlanDay[], plan: ActivityPlan): DayComparison => {
  const comparedDays = days.map((day): ComparedDay => {
    const window = findBestWindow(plan, day.date);
    return {day, window, factors: window?.factors ?? listFactors(listCandidateHours(day.hours, plan), plan.rules)};
  });
  const limitingRules = comparedDays.flatMap(({factors}) => factors.filter(isFactorLimiting).map(({rule}) => rule));
  const [bestWindow, secondBestWindow] = comparedDays
    .map(({window}) => window)
    .filter(isNotNil)
    .sort(compareWindows);
  return {
    comparedDays,
    rules: plan.rules.filter(rule => rule.weight > 0 || limitingRules.includes(rule)),
    best: bestWindow && {window: bestWindow, reason: explainBestWindow(bestWindow, secondBestWindow)},
  };
};
