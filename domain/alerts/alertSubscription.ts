import {range} from 'es-toolkit';
import {z} from 'zod';

const MIN_LIGHTNING_KM = 1;
const MAX_LIGHTNING_KM = 50;
/** About the distance from which thunder is audible. */
export const DEFAULT_LIGHTNING_KM = 15;

const LIGHTNING_STEPS_KM = [...range(MIN_LIGHTNING_KM, 10), ...range(10, MAX_LIGHTNING_KM + 1, 5)];

export const alertChoicesSchema = z.object({
  official: z.boolean(),
  /** Null turns lightning notifications off. */
  lightningKm: z.int().min(MIN_LIGHTNING_KM).max(MAX_LIGHTNING_KM).nullable(),
});
export type AlertChoices = z.infer<typeof alertChoicesSchema>;

export const DEFAULT_ALERT_CHOICES: AlertChoices = {official: false, lightningKm: null};

export const alertSubscriptionSchema = z.object({
  locationId: z.uuid(),
  ...alertChoicesSchema.shape,
  /** Identifies the installation that last registered the subscription; null before that. It is no credential, so a backup may contain it. */
  pushToken: z.string().nullable().default(null),
});
export type AlertSubscription = z.infer<typeof alertSubscriptionSchema>;

export const hasEnabledAlerts = ({official, lightningKm}: AlertChoices): boolean => official || lightningKm !== null;

export const stepLightningKm = (lightningKm: number, direction: -1 | 1): number =>
  (direction > 0 ? LIGHTNING_STEPS_KM.find(km => km > lightningKm) : LIGHTNING_STEPS_KM.findLast(km => km < lightningKm)) ?? lightningKm;
