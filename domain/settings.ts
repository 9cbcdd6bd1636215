import {z} from 'zod';

import {HAZARD_KINDS} from 'domain/hazards/hazard';
import {DEFAULT_ZOOM, MAX_ZOOM, MIN_ZOOM} from 'domain/map/camera';
import {MAP_LAYER_IDS} from 'domain/map/mapLayer';
import {unitsSchema} from 'domain/units';

/** Every setting has a default, so adding one needs no migration. */
export const settingsSchema = z.object({
  /** Null, or the id of a deleted location, selects the first location. */
  selectedLocationId: z.string().nullable().default(null),
  /** Falls back to the first location in the same way. */
  widgetLocationId: z.string().nullable().default(null),
  /** Null follows the phone's region. */
  units: unitsSchema.nullable().default(null),
  /** Disabled rather than enabled ids, so that a provider that the server adds later is used. */
  disabledProviderIds: z.array(z.string()).default([]),
  /** Null prefers the server's first provider. */
  preferredProviderId: z.string().nullable().default(null),
  isAnalyticsEnabled: z.boolean().default(true),
  mapLayerId: z.enum(MAP_LAYER_IDS).default('radar'),
  mapHazardKinds: z.array(z.enum(HAZARD_KINDS)).default(['storm', 'alert']),
  mapZoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM).default(DEFAULT_ZOOM),
});
export type Settings = z.infer<typeof settingsSchema>;
