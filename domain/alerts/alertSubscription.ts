import {z} from 'zod';

export const MIN_LIGHTNING_KM = 1;
export const MAX_LIGHTNING_KM = 50;

export const alertSubscriptionSchema = z.object({
  locationId: z.uuid(),
  official: z.boolean(),
  /** Null turns lightning notifications off. */
  lightningKm: z.int().min(MIN_LIGHTNING_KM).max(MAX_LIGHTNING_KM).nullable(),
  /** Identifies the installation that last registered the subscription; null before that. It is no credential, so a backup may contain it. */
  pushToken: z.string().nullable().default(null),
});
export type AlertSubscription = z.infer<typeof alertSubscriptionSchema>;
