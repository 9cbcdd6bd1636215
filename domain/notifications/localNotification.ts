import {z} from 'zod';

import {ACTIVITY_IDS} from 'domain/activities/activityId';

/** What a tap opens. The system stores it with the notification, so a later release must still accept it. */
export const notificationTargetSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('location'), locationId: z.string()}),
  z.object({type: z.literal('hazard'), locationId: z.string(), hazardId: z.string()}),
  z.object({type: z.literal('lightning'), locationId: z.string()}),
  z.object({type: z.literal('activity'), locationId: z.string(), activityId: z.enum(ACTIVITY_IDS), windowStart: z.number().optional()}),
  z.object({type: z.literal('station'), locationId: z.string(), stationId: z.string()}),
]);
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

/** Android lets the user silence or block each channel. */
export type NotificationChannel = 'alerts' | 'lightning' | 'reminders';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. Start it with the feature's name. */
  id: string;
  channel: NotificationChannel;
  title: string;
  body: string;
  target: NotificationTarget;
  /** iOS delivers it at once, also during a Focus. */
  isTimeSensitive?: boolean;
}
