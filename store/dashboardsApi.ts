import {listCards} from 'database/cardRepository';
import {getDashboard} from 'database/dashboardRepository';
import {findLocationOrFirst} from 'database/locationRepository';
import {getSettings} from 'database/settingsRepository';
import {Card} from 'domain/card';
import {Dashboard} from 'domain/dashboard';
import {Location} from 'domain/location';
import {SqlExecutor} from 'services/Database';
import {api, createQueryFn} from 'store/api';

export interface LocationDashboard {
  location: Location;
  dashboard: Dashboard;
  cards: Card[];
}

const readSelectedDashboard = async (transaction: SqlExecutor): Promise<LocationDashboard | null> => {
  const {selectedLocationId} = await getSettings(transaction);
  const location = await findLocationOrFirst(transaction, selectedLocationId);
  if (location === null) {
    return null;
  }
  const dashboard = await getDashboard(transaction, location.id);
  return {location, dashboard, cards: await listCards(transaction, dashboard.id)};
};

export const dashboardsApi = api.injectEndpoints({
  endpoints: build => ({
    /** Null until the first location is saved. */
    getSelectedDashboard: build.query<LocationDashboard | null, void>({
      queryFn: createQueryFn(({database}) => database.runTransaction(readSelectedDashboard)),
      providesTags: ['Dashboard', 'Location', 'Settings'],
    }),
  }),
});

export const {useGetSelectedDashboardQuery} = dashboardsApi;
