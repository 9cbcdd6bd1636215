import {z} from 'zod';

import {ACTIVITY_IDS} from 'domain/activities/activityId';
import {DAY_MS} from 'domain/time/instant';

/** The longest window is a 25-hour day. */
const MAX_DURATION_MS = 2 * DAY_MS;

const instantSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** A window that the user follows. It keeps the hours that it had then, whatever later forecasts say. */
export const windowSubscriptionSchema = z
  .object({
    id: z.uuid(),
    locationId: z.uuid(),
    activityId: z.enum(ACTIVITY_IDS),
    start: instantSchema,
    end: instantSchema,
    /** Null if the window was followed too late for a reminder. */
    reminderAt: instantSchema.nullable(),
  })
  .refine(({start, end}) => end > start && end - start <= MAX_DURATION_MS, {
    path: ['end'],
    error: 'A window must end within two days after its start.',
  });
export type WindowSubscription = z.infer<typeof windowSubscriptionSchema>;
