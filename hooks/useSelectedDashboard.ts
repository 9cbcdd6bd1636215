import {invariant} from 'es-toolkit';

import {Location} from 'domain/location';
import {dashboardsApi, LocationDashboard} from 'store/dashboardsApi';

/** For the screens that `RootNavigator` registers only when a location is saved. */
export const useSelectedDashboard = (): LocationDashboard => {
  const {data} = dashboardsApi.endpoints.getSelectedDashboard.useQueryState(undefined, {selectFromResult: result => ({data: result.data})});
  invariant(data, 'useSelectedDashboard requires a saved location');
  return data;
};

export const useSelectedLocation = (): Location => useSelectedDashboard().location;
