import {lowerFirst} from 'es-toolkit';

import {ACTIVITY_NAMES} from 'domain/activities/activityId';
import {getProblemLabel} from 'domain/activities/factorText';
import {getSuggestedWindow, Invalidation, SubscriptionStatus} from 'domain/activities/subscriptionStatus';
import {describeSubscriptionStatus} from 'domain/activities/subscriptionText';
import {WindowSubscription} from 'domain/activities/windowSubscription';
import {formatDatedRange, WindowTextContext} from 'domain/activities/windowText';
import {getLocationTitle} from 'domain/location';
import {LocalNotification} from 'domain/notifications/localNotification';
import {Instant} from 'domain/time/instant';
import {getLocalDate} from 'domain/time/localDate';

export const REMINDER_ID_PREFIX = 'windowReminder:';

export const getInvalidationId = ({id}: WindowSubscription): string => `windowInvalidation:${id}`;

export interface WindowNotification {
  notification: LocalNotification;
  /** Null shows it at once. */
  time: Instant | null;
}

type NotificationContent = Pick<LocalNotification, 'id' | 'title' | 'body'>;

const createInvalidationContent = (
  subscription: WindowSubscription,
  invalidation: Invalidation,
  context: WindowTextContext,
): NotificationContent => ({
  id: getInvalidationId(subscription),
  title: `${ACTIVITY_NAMES[subscription.activityId]} window is off: ${lowerFirst(getProblemLabel(invalidation.cause))}`,
  body: `${getLocationTitle(context.location)}, ${formatDatedRange(subscription, context)}. ${describeSubscriptionStatus(invalidation, context)}`,
});

/** Describes the window as the latest forecast has it, so it includes the changes that were too small for a notification. */
const createReminderContent = (
  subscription: WindowSubscription & {reminderAt: Instant},
  status: SubscriptionStatus,
  context: WindowTextContext,
): NotificationContent => {
  const {location, timeFormatter} = context;
  const window = getSuggestedWindow(status);
  const range = window ? {start: Math.max(window.start, subscription.start), end: window.end} : subscription;
  const isSameDay = getLocalDate(range.start, location.timezone) === getLocalDate(subscription.reminderAt, location.timezone);
  const scoreText = window ? ` · score ${window.score}` : '';
  return {
    id: REMINDER_ID_PREFIX + subscription.id,
    title: `${ACTIVITY_NAMES[subscription.activityId]} window ${isSameDay ? 'at' : 'tomorrow from'} ${timeFormatter.formatTime(range.start)}`,
    body: `${getLocationTitle(location)}, ${timeFormatter.formatTimeRange(range)}${scoreText}. ${describeSubscriptionStatus(status, context)}`,
  };
};

/** The one notification that a subscription has in `status`: an invalidation takes the place of the reminder. */
export const createWindowNotification = (
  subscription: WindowSubscription,
  status: SubscriptionStatus,
  context: WindowTextContext,
): WindowNotification | null => {
  const {locationId, activityId, reminderAt} = subscription;
  const createNotification = (content: NotificationContent): LocalNotification => ({
    ...content,
    channel: 'reminders',
    target: {type: 'activity', locationId, activityId, windowStart: getSuggestedWindow(status)?.start},
  });
  if (status.kind === 'invalidated') {
    return {notification: createNotification(createInvalidationContent(subscription, status, context)), time: null};
  }
  if (reminderAt === null) {
    return null;
  }
  return {notification: createNotification(createReminderContent({...subscription, reminderAt}, status, context)), time: reminderAt};
};
