import {listCards, replaceCards} from 'database/cardRepository';
import {getDashboard, updateDashboard} from 'database/dashboardRepository';
import {findLocation, findLocationOrFirst} from 'database/locationRepository';
import {getSettings, updateSettings} from 'database/settingsRepository';
import {Card} from 'domain/card';
import {Dashboard, DashboardDraft} from 'domain/dashboard';
import {Location} from 'domain/location';
import {Services} from 'services';
import {SqlExecutor} from 'services/Database';
import {api, createQueryFn} from 'store/api';
import {isLocationHidden} from 'store/locationsApi';
import {deleteUnusedPhotos} from 'store/photosApi';

export interface LocationDashboard {
  location: Location;
  dashboard: Dashboard;
  cards: Card[];
}

interface DashboardUpdate {
  dashboard: Dashboard;
  draft: DashboardDraft;
}

const readDashboard = async (transaction: SqlExecutor, location: Location | null): Promise<LocationDashboard | null> => {
  if (location === null) {
    return null;
  }
  const dashboard = await getDashboard(transaction, location.id);
  return {location, dashboard, cards: await listCards(transaction, dashboard.id)};
};

const findSelectedLocation = async (transaction: SqlExecutor, services: Services): Promise<Location | null> => {
  const {selectedLocationId} = await getSettings(transaction);
  const location = await findLocationOrFirst(transaction, selectedLocationId);
  const isHidden = location !== null && (await isLocationHidden(location, services));
  return isHidden ? findLocationOrFirst(transaction, null, {includesCurrent: false}) : location;
};

/** Writes a newly picked photo. Returns the file name that the dashboard must refer to. */
const savePhoto = async ({createUuid, photoStorage}: Services, {dashboard, draft}: DashboardUpdate): Promise<string | null> => {
  if (draft.background !== 'photo') {
    return null;
  }
  if (draft.newPhotoBase64 === null) {
    return dashboard.photoUri;
  }
  const fileName = `${createUuid()}.jpg`;
  await photoStorage.writePhoto(fileName, draft.newPhotoBase64);
  return fileName;
};

const saveDashboard = async (services: Services, {dashboard, draft}: DashboardUpdate): Promise<null> => {
  try {
    const photoUri = await savePhoto(services, {dashboard, draft});
    await services.database.runTransaction(async transaction => {
      await updateDashboard(transaction, {...draft, id: dashboard.id, photoUri});
      await replaceCards(transaction, dashboard.id, draft.cards);
      await updateSettings(transaction, {selectedLocationId: dashboard.locationId});
    });
    return null;
  } finally {
    // This deletes the replaced photo after a commit, and the new one after a rollback.
    await deleteUnusedPhotos(services);
  }
};

export const dashboardsApi = api.injectEndpoints({
  endpoints: build => ({
    /** Null while there is no location to show. */
    getSelectedDashboard: build.query<LocationDashboard | null, void>({
      queryFn: createQueryFn(services =>
        services.database.runTransaction(async transaction =>
          readDashboard(transaction, await findSelectedLocation(transaction, services)),
        ),
      ),
      providesTags: ['Dashboard', 'Location', 'Settings'],
    }),
    getDashboard: build.query<LocationDashboard | null, string>({
      queryFn: createQueryFn(({database}, locationId) =>
        database.runTransaction(async transaction => readDashboard(transaction, await findLocation(transaction, locationId))),
      ),
      providesTags: ['Dashboard', 'Location'],
    }),
    /** Also selects the dashboard's location. */
    saveDashboard: build.mutation<null, DashboardUpdate>({
      queryFn: createQueryFn(saveDashboard),
      invalidatesTags: ['Dashboard', 'Settings'],
    }),
  }),
});

export const {useGetSelectedDashboardQuery, useGetDashboardQuery, useSaveDashboardMutation} = dashboardsApi;
