import {z} from 'zod';

import {MINUTE_MS} from 'domain/time/instant';

// The server applies the same two values to its own strikes.
const COOLDOWN_MS = 30 * MINUTE_MS;
const MIN_APPROACH_KM = 3;

export const nearbyStrikeSchema = z.object({
  locationId: z.string(),
  source: z.enum(['server', 'station']),
  time: z.number(),
  distanceKm: z.number(),
});
export type NearbyStrike = z.infer<typeof nearbyStrikeSchema>;

/** Within the cooldown after `notifiedStrike`, only lightning that is much closer notifies. */
export const isLightningNotificationDue = (strike: NearbyStrike, notifiedStrike: NearbyStrike | null): boolean =>
  notifiedStrike === null ||
  // The server has applied its cooldown, which also knows whether the location has moved.
  (strike.source === 'server' && notifiedStrike.source === 'server') ||
  Math.abs(strike.time - notifiedStrike.time) >= COOLDOWN_MS ||
  strike.distanceKm <= Math.min(notifiedStrike.distanceKm / 2, notifiedStrike.distanceKm - MIN_APPROACH_KM);
