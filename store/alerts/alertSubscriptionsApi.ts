import {listAlertSubscriptions, updateAlertChoices} from 'database/alertSubscriptionRepository';
import {AlertChoices, DEFAULT_ALERT_CHOICES} from 'domain/alerts/alertSubscription';
import {CoverageStatus} from 'domain/hazards/hazardReport';
import {Location} from 'domain/location';
import {createPointBox} from 'domain/map/boundingBox';
import {Position} from 'domain/position';
import {Services} from 'services';
import {api, createQueryFn, createTransactionFn} from 'store/api';
import {listVisibleLocations} from 'store/locationsApi';

export interface AlertSettings {
  location: Location;
  choices: AlertChoices;
}

const listAlertSettings = async (services: Services): Promise<AlertSettings[]> => {
  const subscriptions = await listAlertSubscriptions(services.database);
  return (await listVisibleLocations(services)).map(location => ({
    location,
    choices: subscriptions.find(({locationId}) => locationId === location.id) ?? DEFAULT_ALERT_CHOICES,
  }));
};

export const alertSubscriptionsApi = api.enhanceEndpoints({addTagTypes: ['AlertSubscription']}).injectEndpoints({
  endpoints: build => ({
    listAlertSettings: build.query<AlertSettings[], void>({
      queryFn: createQueryFn(listAlertSettings),
      providesTags: ['AlertSubscription', 'Location'],
    }),
    updateAlertChoices: build.mutation<null, {locationId: string; changes: Partial<AlertChoices>}>({
      queryFn: createTransactionFn((transaction, {locationId, changes}) => updateAlertChoices(transaction, locationId, changes)),
      invalidatesTags: ['AlertSubscription'],
    }),
    getLightningCoverage: build.query<CoverageStatus, Position>({
      queryFn: createQueryFn(async ({hazardSource}, position) => (await hazardSource.listStrikes(createPointBox(position))).coverage),
    }),
  }),
});

export const {useListAlertSettingsQuery, useUpdateAlertChoicesMutation, useGetLightningCoverageQuery} = alertSubscriptionsApi;
