import {z} from 'zod';

import {cardSchema} from 'domain/card';
import {unitsSchema} from 'domain/units';

export const photoFileNameSchema = z.string().regex(/^[\w-]+\.jpg$/);

export const dashboardSchema = z.object({
  id: z.uuid(),
  locationId: z.uuid(),
  themeMode: z.enum(['light', 'dark', 'system']),
  background: z.enum(['scene', 'photo', 'plain']),
  /** Relative to the photo storage. Null unless `background` is "photo". */
  photoUri: photoFileNameSchema.nullable(),
  /** Null follows the default units in the settings. */
  units: unitsSchema.nullable(),
});
export type Dashboard = z.infer<typeof dashboardSchema>;

export const createDefaultDashboard = (id: string, locationId: string): Dashboard => ({
  id,
  locationId,
  themeMode: 'system',
  background: 'scene',
  photoUri: null,
  units: null,
});

/** The Card Editor's form. The position in `cards` is a card's order. */
export const dashboardDraftSchema = dashboardSchema.pick({themeMode: true, background: true, units: true}).extend({
  cards: z.array(cardSchema.pick({id: true, type: true, options: true})),
  /** A picked photo stays in memory until Save, so a cancelled edit leaves no file. */
  newPhotoBase64: z.string().nullable(),
});
export type DashboardDraft = z.infer<typeof dashboardDraftSchema>;
export type CardDraft = DashboardDraft['cards'][number];

export const createJpegDataUri = (jpegBase64: string): string => `data:image/jpeg;base64,${jpegBase64}`;
