import {union} from 'es-toolkit';

import {ScoredHour} from 'domain/activities/hourScore';
import {listCandidateHours} from 'domain/activities/noWindowCause';
import {ActivityPlan} from 'domain/activities/plan';
import {ActivityWindow} from 'domain/activities/windows';
import {Instant} from 'domain/time/instant';
import {LocalDate} from 'domain/time/localDate';

/** Identifies a part of a plan by its start, so that it stays valid when the plan is computed again. */
export interface PlanSelection {
  kind: 'hour' | 'window' | 'day';
  start: Instant;
}

export type ResolvedSelection = {
  /** The hours whose factors explain it. */
  hours: ScoredHour[];
  /** Its day, extended by the rest of a window that continues into the next. */
  surroundingHours: ScoredHour[];
  score: number | null;
} & ({kind: 'hour'} | {kind: 'window'; window: ActivityWindow} | {kind: 'dayWithoutWindow'; date: LocalDate});

/** A day resolves to its best window if it has one; a window that a new forecast has removed resolves to its first hour. */
export const resolveSelection = ({kind, start}: PlanSelection, plan: ActivityPlan): ResolvedSelection | undefined => {
  const day = plan.days.find(candidate => start >= candidate.start && start < candidate.end);
  const window = kind === 'day' ? day?.windows[0] : plan.windows.find(candidate => candidate.start === start);
  if (kind !== 'hour' && window) {
    return {kind: 'window', window, hours: window.hours, surroundingHours: union(day?.hours ?? [], window.hours), score: window.score};
  }
  if (kind === 'day' && day) {
    return {kind: 'dayWithoutWindow', date: day.date, hours: listCandidateHours(day.hours, plan), surroundingHours: day.hours, score: null};
  }
  const hour = day?.hours.find(candidate => candidate.start === start);
  return day && hour && {kind: 'hour', hours: [hour], surroundingHours: day.hours, score: hour.score};
};

/** Where a strip of `hours` opens: the first remaining hour of a window, or else the first hour that could have been one. */
export const findFirstRelevantHour = (hours: ScoredHour[], plan: ActivityPlan): ScoredHour | undefined =>
  hours.find(hour => hour.end > plan.inputs.now && plan.windows.some(window => window.hours.includes(hour))) ??
  listCandidateHours(hours, plan)[0];
