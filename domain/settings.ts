import {z} from 'zod';

import {unitsSchema} from 'domain/units';

/** Every setting has a default, so adding one needs no migration. */
export const settingsSchema = z.object({
  /** Null, or the id of a deleted location, selects the first location. */
  selectedLocationId: z.string().nullable().default(null),
  /** Null follows the phone's region. */
  units: unitsSchema.nullable().default(null),
  /** Disabled rather than enabled ids, so that a provider that the server adds later is used. */
  disabledProviderIds: z.array(z.string()).default([]),
  /** Null prefers the server's first provider. */
  preferredProviderId: z.string().nullable().default(null),
  isAnalyticsEnabled: z.boolean().default(true),
});
export type Settings = z.infer<typeof settingsSchema>;
