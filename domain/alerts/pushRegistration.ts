import {isEqual, keyBy, union} from 'es-toolkit';
import {z} from 'zod';

import {alertChoicesSchema, AlertSubscription, hasEnabledAlerts} from 'domain/alerts/alertSubscription';
import {Location} from 'domain/location';
import {positionSchema, roundPosition} from 'domain/position';

export const pushPreferencesSchema = positionSchema.extend({...alertChoicesSchema.shape, language: z.string()});
export type PushPreferences = z.infer<typeof pushPreferencesSchema>;

/** What the server holds for a location. */
export interface PushRegistration {
  locationId: string;
  /** Null if unknown: a request was sent and not confirmed. */
  preferences: PushPreferences | null;
}

export interface RegistrationChange {
  locationId: string;
  /** Null removes the registration. */
  preferences: PushPreferences | null;
}

interface RegistrationState {
  /** Without a hidden current location. */
  locations: Location[];
  subscriptions: AlertSubscription[];
  registrations: PushRegistration[];
  language: string;
  pushToken: string | null;
}

/** The requests that make the server's registrations match the subscriptions. */
export const listRegistrationChanges = (state: RegistrationState): RegistrationChange[] => {
  const locationsById = keyBy(state.locations, ({id}) => id);
  const subscriptionsById = keyBy(state.subscriptions, ({locationId}) => locationId);
  const registrationsById = keyBy(state.registrations, ({locationId}) => locationId);

  return union(Object.keys(subscriptionsById), Object.keys(registrationsById)).flatMap((locationId): RegistrationChange | [] => {
    const location = locationsById[locationId];
    const subscription = subscriptionsById[locationId];
    const registration = registrationsById[locationId];
    if (location === undefined || subscription === undefined || !hasEnabledAlerts(subscription)) {
      return registration ? {locationId, preferences: null} : [];
    }
    const {official, lightningKm, pushToken} = subscription;
    const preferences = {...roundPosition(location), official, lightningKm, language: state.language};
    const isRegistered = pushToken !== null && pushToken === state.pushToken && isEqual(registration?.preferences, preferences);
    return isRegistered ? [] : {locationId, preferences};
  });
};
