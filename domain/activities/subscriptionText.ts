import {appendUserBound, describeFactorValue} from 'domain/activities/factorText';
import {SubscriptionStatus} from 'domain/activities/subscriptionStatus';
import {formatDatedRange, summarizeWindow, WindowTextContext} from 'domain/activities/windowText';
import {Instant} from 'domain/time/instant';
import {TimeFormatter} from 'domain/time/timeFormatter';

const UNCONFIRMED_TEXT = "We can't confirm this window now, so check before you go.";

/** "Dry, light wind, 15°.", or the cause of an invalidation and its alternative. */
export const describeSubscriptionStatus = (status: SubscriptionStatus, context: WindowTextContext): string => {
  const {units} = context;
  if (status.kind !== 'invalidated') {
    return status.kind === 'valid' ? summarizeWindow(status.window, units) : UNCONFIRMED_TEXT;
  }
  const {cause, alternative} = status;
  const alternativeText = alternative ? `Nearest good window: ${formatDatedRange(alternative, context)}.` : 'No other window this week.';
  return `${appendUserBound(`Expect ${describeFactorValue(cause, units)}.`, cause, units)} ${alternativeText}`;
};

/** "Reminder: Tomorrow 06:30." Empty if none is to come. */
export const describeReminderTime = (reminderAt: Instant | null, now: Instant, {formatRelativeTime}: TimeFormatter): string =>
  reminderAt !== null && reminderAt > now ? `Reminder: ${formatRelativeTime(reminderAt, now)}.` : '';
