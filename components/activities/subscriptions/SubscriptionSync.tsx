import {FC} from 'react';

import {Location} from 'domain/location';
import {useForecast} from 'hooks/useForecast';
import {useWindowSubscriptions} from 'hooks/useWindowSubscriptions';
import {useListLocationsQuery} from 'store/locationsApi';
import {useGetNotificationPermissionQuery} from 'store/notificationPermissionApi';

const ForecastSync: FC<{location: Location}> = ({location}) => {
  useForecast(location);
  return null;
};

/** Keeps the queries that trigger `syncWindowNotifications` active, whichever screen and location are shown. */
export const SubscriptionSync: FC = () => {
  const subscriptions = useWindowSubscriptions();
  const skip = subscriptions.length === 0;
  const {data: locations = []} = useListLocationsQuery(undefined, {skip});
  useGetNotificationPermissionQuery('reminders', {skip});

  return locations
    .filter(({id}) => subscriptions.some(({locationId}) => locationId === id))
    .map(location => <ForecastSync key={location.id} location={location} />);
};
