import {findCurrentLocation, moveCurrentLocation} from 'database/locationRepository';
import {CURRENT_LOCATION_NAME, hasMoved, NewLocation} from 'domain/location';
import {roundPosition} from 'domain/position';
import {Services} from 'services';
import {ServiceError} from 'services/ServiceError';
import {api, createQueryFn} from 'store/api';
import {addLocation} from 'store/locationsApi';

const readDeviceLocation = async ({positionSource}: Services): Promise<NewLocation> => {
  const position = await positionSource.getPosition();
  return {...roundPosition(position), name: CURRENT_LOCATION_NAME, timezone: position.timezone, elevation: null, isCurrent: true};
};

const geocodeLocation = async (location: NewLocation, {geocoder}: Services): Promise<NewLocation> => {
  const {name, timezone, elevation} = await geocoder.reverse(location);
  return {...location, nearestTown: name, timezone, elevation};
};

/** Returns whether the location is new. */
const addCurrentLocation = async (services: Services): Promise<boolean> => {
  const permission = await services.positionSource.requestPermission();
  if (permission !== 'granted') {
    throw new ServiceError('unauthorized', `The location permission is ${permission}`);
  }
  const deviceLocation = await readDeviceLocation(services);
  // If the server is unreachable, updateCurrentLocation geocodes the location later.
  const location = await geocodeLocation(deviceLocation, services).catch(() => deviceLocation);
  return services.database.runTransaction(async transaction => {
    const savedLocation = await findCurrentLocation(transaction);
    if (savedLocation && hasMoved(savedLocation, location)) {
      await moveCurrentLocation(transaction, location);
    }
    return addLocation(transaction, location, services);
  });
};

/** Returns whether the location changed. Offline, geocoding fails first, so walking out of signal does not delete the cached forecast. */
const updateCurrentLocation = async (services: Services): Promise<boolean> => {
  const savedLocation = await findCurrentLocation(services.database);
  if (savedLocation === null || (await services.positionSource.getPermission()) !== 'granted') {
    return false;
  }
  const deviceLocation = await readDeviceLocation(services);
  if (savedLocation.nearestTown !== null && !hasMoved(savedLocation, deviceLocation)) {
    return false;
  }
  const location = await geocodeLocation(deviceLocation, services);
  await services.database.runTransaction(transaction => moveCurrentLocation(transaction, location));
  return true;
};

export const currentLocationApi = api.injectEndpoints({
  endpoints: build => ({
    /** Requests the permission, then saves and selects the current location. */
    addCurrentLocation: build.mutation<boolean, void>({
      queryFn: createQueryFn(addCurrentLocation),
      invalidatesTags: ['Location', 'Settings'],
    }),
    updateCurrentLocation: build.mutation<boolean, void>({
      queryFn: createQueryFn(updateCurrentLocation),
      invalidatesTags: hasChanged => (hasChanged ? ['Location'] : []),
    }),
  }),
});

export const {useAddCurrentLocationMutation, useUpdateCurrentLocationMutation} = currentLocationApi;
