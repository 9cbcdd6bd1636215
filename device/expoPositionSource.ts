import {withTimeout} from 'es-toolkit';
import {getCalendars} from 'expo-localization';
import * as ExpoLocation from 'expo-location';

import {MINUTE_MS} from 'domain/time/instant';
import {PositionSource} from 'services/PositionSource';
import {ServiceError} from 'services/ServiceError';

const MAX_POSITION_AGE_MS = 2 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 15_000;

const readPosition = async (): Promise<ExpoLocation.LocationObject> =>
  (await ExpoLocation.getLastKnownPositionAsync({maxAge: MAX_POSITION_AGE_MS})) ??
  ExpoLocation.getCurrentPositionAsync({accuracy: ExpoLocation.Accuracy.Balanced, mayShowUserSettingsDialog: false});

export const expoPositionSource: PositionSource = {
  getPermission: async () => (await ExpoLocation.getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await ExpoLocation.requestForegroundPermissionsAsync()).status,
  getPosition: async () => {
    try {
      // expo-location has no timeout of its own.
      const {coords} = await withTimeout(readPosition, POSITION_TIMEOUT_MS);
      return {lat: coords.latitude, lon: coords.longitude, timezone: getCalendars()[0].timeZone ?? 'UTC'};
    } catch (error) {
      throw new ServiceError('notFound', `Cannot read the device position: ${String(error)}`);
    }
  },
};
