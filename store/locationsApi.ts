import {filterAsync} from 'es-toolkit';

import {insertCards} from 'database/cardRepository';
import {insertDashboard} from 'database/dashboardRepository';
import {deleteLocation, insertLocation, listLocations, renameLocation, reorderLocations} from 'database/locationRepository';
import {updateSettings} from 'database/settingsRepository';
import {createDefaultCards} from 'domain/card';
import {createDefaultDashboard} from 'domain/dashboard';
import {isSameLocation, Location, locationSchema, NewLocation} from 'domain/location';
import {Services} from 'services';
import {SqlExecutor} from 'services/Database';
import {api, createQueryFn, createTransactionFn} from 'store/api';
import {deleteUnusedPhotos} from 'store/photosApi';

/** Saves the location with a default dashboard, unless it is saved already, and selects it. Returns whether it is new. */
export const addLocation = async (transaction: SqlExecutor, newLocation: NewLocation, {clock, createUuid}: Services): Promise<boolean> => {
  const locations = await listLocations(transaction);
  let location = locations.find(savedLocation => isSameLocation(savedLocation, newLocation));
  const isNew = location === undefined;
  if (location === undefined) {
    const order = (locations.at(-1)?.order ?? -1) + 1;
    location = locationSchema.parse({...newLocation, id: createUuid(), order, stationId: null, createdAt: clock.getTime()});
    const dashboard = createDefaultDashboard(createUuid(), location.id);
    await insertLocation(transaction, location);
    await insertDashboard(transaction, dashboard);
    await insertCards(transaction, createDefaultCards(dashboard.id, createUuid));
  }
  await updateSettings(transaction, {selectedLocationId: location.id});
  return isNew;
};

/** Revoking the permission hides the current location instead of deleting it, so its dashboard returns with the permission. */
export const isLocationHidden = async ({isCurrent}: Location, {positionSource}: Services): Promise<boolean> =>
  isCurrent && (await positionSource.getPermission()) === 'denied';

export const listVisibleLocations = async (services: Services): Promise<Location[]> =>
  filterAsync(await listLocations(services.database), async location => !(await isLocationHidden(location, services)));

export const locationsApi = api.injectEndpoints({
  endpoints: build => ({
    listLocations: build.query<Location[], void>({
      queryFn: createQueryFn(listVisibleLocations),
      providesTags: ['Location'],
    }),
    addLocation: build.mutation<boolean, NewLocation>({
      queryFn: createQueryFn((services, location) =>
        services.database.runTransaction(transaction => addLocation(transaction, location, services)),
      ),
      invalidatesTags: ['Location', 'Settings'],
    }),
    renameLocation: build.mutation<null, Pick<Location, 'id' | 'name'>>({
      queryFn: createTransactionFn(renameLocation),
      invalidatesTags: ['Location'],
    }),
    reorderLocations: build.mutation<null, Location[]>({
      queryFn: createTransactionFn(reorderLocations),
      // Without the optimistic update, a dropped card would jump back until the list is read again.
      onQueryStarted: (locations, {dispatch}): void => {
        dispatch(locationsApi.util.updateQueryData('listLocations', undefined, () => locations));
      },
      invalidatesTags: ['Location'],
    }),
    deleteLocation: build.mutation<null, string>({
      queryFn: createQueryFn(async (services, id) => {
        await deleteLocation(services.database, id);
        await deleteUnusedPhotos(services);
        return null;
      }),
      invalidatesTags: ['Location'],
    }),
  }),
});

export const {
  useListLocationsQuery,
  useAddLocationMutation,
  useRenameLocationMutation,
  useReorderLocationsMutation,
  useDeleteLocationMutation,
} = locationsApi;
