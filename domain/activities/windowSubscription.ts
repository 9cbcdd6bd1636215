import {z} from 'zod';

import {ACTIVITY_IDS} from 'domain/activities/activityId';
import {ActivityWindow, isLongWindow} from 'domain/activities/windows';
import {DAY_MS, Instant, MINUTE_MS} from 'domain/time/instant';
import {instantSchema} from 'domain/time/instantSchema';
import {addDays, getInstantAt, getLocalDate, getMinuteOfDay} from 'domain/time/localDate';

/** The longest window is a 25-hour day. */
const MAX_DURATION_MS = 2 * DAY_MS;
const REMINDER_LEAD_MS = 30 * MINUTE_MS;
const MORNING_START_MINUTE = 7 * 60;
const EVENING_REMINDER_MINUTE = 20 * 60;

/** A window that the user follows. It keeps the hours that it had then, whatever later forecasts say. */
export const windowSubscriptionSchema = z
  .object({
    id: z.uuid(),
    locationId: z.uuid(),
    activityId: z.enum(ACTIVITY_IDS),
    start: instantSchema.int(),
    end: instantSchema.int(),
    /** Null if the window was followed too late for a reminder. */
    reminderAt: instantSchema.int().nullable(),
  })
  .refine(({start, end}) => end > start && end - start <= MAX_DURATION_MS, {
    path: ['end'],
    error: 'A window must end within two days after its start.',
  });
export type WindowSubscription = z.infer<typeof windowSubscriptionSchema>;

export type NewWindowSubscription = Omit<WindowSubscription, 'id'>;

/** The first hour of a long window is no reason to wake the user, so one that starts before 07:00 has its reminder on the previous evening. */
const getReminderTime = ({start, hours}: ActivityWindow, timezone: string, now: Instant): Instant | null => {
  const previousEvening = getInstantAt(addDays(getLocalDate(start, timezone), -1), EVENING_REMINDER_MINUTE, timezone);
  if (isLongWindow(hours) && getMinuteOfDay(start, timezone) < MORNING_START_MINUTE && previousEvening > now) {
    return previousEvening;
  }
  return start - REMINDER_LEAD_MS > now ? start - REMINDER_LEAD_MS : null;
};

export const createWindowSubscription = (window: ActivityWindow, timezone: string, now: Instant): NewWindowSubscription => {
  const {locationId, activityId, start, end} = window;
  return {locationId, activityId, start, end, reminderAt: getReminderTime(window, timezone, now)};
};
