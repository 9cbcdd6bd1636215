import {useNavigation} from '@react-navigation/native';
import {FC, useCallback} from 'react';

import {NotificationsOffBanner} from 'components/activities/subscriptions/NotificationsOffBanner';
import {SubscriptionRow} from 'components/activities/subscriptions/SubscriptionRow';
import {Disclaimer} from 'components/content/Disclaimer';
import {ListGroup} from 'components/content/ListGroup';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {StatusMessage} from 'components/content/StatusMessage';
import {Column} from 'components/core/Stack';
import {PlanSelection} from 'domain/activities/planSelection';
import {getSubscriptionStatus, UNCONFIRMED_STATUS} from 'domain/activities/subscriptionStatus';
import {WindowSubscription} from 'domain/activities/windowSubscription';
import {Location} from 'domain/location';
import {useActivity} from 'hooks/useActivities';
import {useActivityPlan} from 'hooks/useActivityPlan';
import {useForecast} from 'hooks/useForecast';
import {useWindowSubscriptions} from 'hooks/useWindowSubscriptions';
import {RootNavigation, RootScreenProps} from 'routes';
import {useListLocationsQuery} from 'store/locationsApi';
import {useUpdateSettingsMutation} from 'store/settingsApi';

const DELIVERY_NOTE = 'While Clearspell is closed, your phone decides when it checks the forecast, so news of a change can come late.';

const SubscriptionItem: FC<{subscription: WindowSubscription; location: Location}> = ({subscription, location}) => {
  const {activityId} = subscription;
  const navigation = useNavigation<RootNavigation>();
  const [updateSettings] = useUpdateSettingsMutation();
  const {forecast, isLoading} = useForecast(location);
  const plan = useActivityPlan(useActivity(activityId), location, forecast);
  const status = forecast || isLoading ? plan && getSubscriptionStatus(subscription, plan) : UNCONFIRMED_STATUS;

  const handleSelect = useCallback(
    async (selection: PlanSelection) => {
      await updateSettings({selectedLocationId: location.id});
      navigation.popTo('tabs', {screen: 'activities', params: {activityId, selection}});
    },
    [updateSettings, navigation, location.id, activityId],
  );

  return (
    <Column paddingHorizontal={16} paddingVertical={4}>
      <SubscriptionRow subscription={subscription} location={location} status={status} onSelect={handleSelect} />
    </Column>
  );
};

export const WindowSubscriptionsScreen: FC<RootScreenProps<'windowSubscriptions'>> = ({navigation}) => {
  const {data: locations} = useListLocationsQuery();
  const items = useWindowSubscriptions().flatMap(subscription => {
    const location = locations?.find(({id}) => id === subscription.locationId);
    return location ? {subscription, location} : [];
  });
  const handleFindWindow = useCallback(() => navigation.popTo('tabs', {screen: 'activities'}), [navigation]);

  return (
    <Screen>
      <ScreenHeader title="Followed windows" />
      <ScreenScrollView>
        <NotificationsOffBanner />
        {items.length > 0 ? (
          <>
            <ListGroup footer={DELIVERY_NOTE}>
              {items.map(item => (
                <SubscriptionItem key={item.subscription.id} {...item} />
              ))}
            </ListGroup>
            <Disclaimer />
          </>
        ) : (
          <StatusMessage
            icon="bell-outline"
            title="No followed windows"
            description="Tap the bell beside a window. We'll remind you before it starts, and tell you if the forecast turns."
            actionLabel="Find a window"
            onAction={handleFindWindow}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
};
