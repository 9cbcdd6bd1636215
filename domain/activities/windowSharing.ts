import {compact} from 'es-toolkit';

import {ACTIVITY_NAMES} from 'domain/activities/activityId';
import {ActivityPlan} from 'domain/activities/plan';
import {listWindowLabels} from 'domain/activities/windowLabels';
import {ActivityWindow, findBestRange} from 'domain/activities/windows';
import {formatDatedRange, summarizeWindow, WindowTextContext} from 'domain/activities/windowText';
import {CalendarEvent} from 'domain/calendarFile';
import {getLocationTitle} from 'domain/location';

const formatTitle = ({activityId}: ActivityWindow, {location}: WindowTextContext): string =>
  `${ACTIVITY_NAMES[activityId]} window in ${getLocationTitle(location)}`;

const describeConditions = (window: ActivityWindow, plan: ActivityPlan, {timeFormatter, units}: WindowTextContext): string => {
  const bestRange = findBestRange(window, plan.inputs.now);
  const labels = listWindowLabels(window, plan).filter(({kind}) => kind !== 'current');
  return compact([
    summarizeWindow(window, units),
    bestRange && `Best ${timeFormatter.formatTimeRange(bestRange)}.`,
    ...labels.map(({text}) => `${text}.`),
    `Clearspell score: ${window.score} out of 100.`,
  ]).join(' ');
};

export const formatWindowMessage = (window: ActivityWindow, plan: ActivityPlan, context: WindowTextContext): string =>
  `${formatTitle(window, context)}: ${formatDatedRange(window, context)}\n${describeConditions(window, plan, context)}`;

export const createWindowEvent = (window: ActivityWindow, plan: ActivityPlan, context: WindowTextContext): CalendarEvent => ({
  uid: `${window.activityId}-${window.start}-${window.locationId}`,
  createdAt: plan.inputs.now,
  start: window.start,
  end: window.end,
  summary: formatTitle(window, context),
  location: getLocationTitle(context.location),
  description: describeConditions(window, plan, context),
});
