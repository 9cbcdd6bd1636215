import {z} from 'zod';

import {unitsSchema} from 'domain/units';

export const dashboardSchema = z.object({
  id: z.uuid(),
  locationId: z.uuid(),
  themeMode: z.enum(['light', 'dark', 'system']),
  background: z.enum(['scene', 'photo', 'plain']),
  photoUri: z.string().nullable(),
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
