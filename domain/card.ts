import {z} from 'zod';

import {ACTIVITY_IDS} from 'domain/activities/activityId';
import {DETAIL_VARIABLES} from 'domain/detailVariable';

/** In the order of the Card Editor's catalogue. */
export const CARD_TYPES = [
  'current',
  'summary',
  'alerts',
  'activity',
  'hourly',
  'daily',
  'chart',
  'map',
  'astronomy',
  'station',
  'providerComparison',
] as const;
export type CardType = (typeof CARD_TYPES)[number];

export const MAX_CARD_COUNT = 50;

const DEFAULT_CARD_TYPES: CardType[] = ['current', 'summary', 'alerts', 'activity', 'hourly', 'daily', 'astronomy'];

export const cardSchema = z.object({
  id: z.uuid(),
  dashboardId: z.uuid(),
  type: z.enum(CARD_TYPES),
  order: z.int(),
  options: z.object({
    variable: z.enum(DETAIL_VARIABLES).optional(),
    activityId: z.enum(ACTIVITY_IDS).optional(),
    provider: z.string().optional(),
  }),
});
export type Card = z.infer<typeof cardSchema>;

export const createDefaultCards = (dashboardId: string, createId: () => string): Card[] =>
  DEFAULT_CARD_TYPES.map((type, order) => ({id: createId(), dashboardId, type, order, options: {}}));
