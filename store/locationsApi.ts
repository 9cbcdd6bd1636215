import {insertCards} from 'database/cardRepository';
import {insertDashboard} from 'database/dashboardRepository';
import {insertLocation, listLocations} from 'database/locationRepository';
import {updateSettings} from 'database/settingsRepository';
import {createDefaultCards} from 'domain/card';
import {createDefaultDashboard} from 'domain/dashboard';
import {isSameLocation, Location, locationSchema, NewLocation} from 'domain/location';
import {Services} from 'services';
import {SqlExecutor} from 'services/Database';
import {api, createQueryFn, createTransactionFn} from 'store/api';

/** Saves the location with a default dashboard, unless it is saved already, and selects it. */
export const addLocation = async (transaction: SqlExecutor, newLocation: NewLocation, {clock, createUuid}: Services): Promise<void> => {
  const locations = await listLocations(transaction);
  let location = locations.find(savedLocation => isSameLocation(savedLocation, newLocation));
  if (location === undefined) {
    const order = (locations.at(-1)?.order ?? -1) + 1;
    location = locationSchema.parse({...newLocation, id: createUuid(), order, stationId: null, createdAt: clock.getTime()});
    const dashboard = createDefaultDashboard(createUuid(), location.id);
    await insertLocation(transaction, location);
    await insertDashboard(transaction, dashboard);
    await insertCards(transaction, createDefaultCards(dashboard.id, createUuid));
  }
  await updateSettings(transaction, {selectedLocationId: location.id});
};

export const locationsApi = api.injectEndpoints({
  endpoints: build => ({
    listLocations: build.query<Location[], void>({
      queryFn: createQueryFn(({database}) => listLocations(database)),
      providesTags: ['Location'],
    }),
    addLocation: build.mutation<null, NewLocation>({
      queryFn: createTransactionFn(addLocation),
      invalidatesTags: ['Location', 'Settings'],
    }),
  }),
});

export const {useListLocationsQuery, useAddLocationMutation} = locationsApi;
