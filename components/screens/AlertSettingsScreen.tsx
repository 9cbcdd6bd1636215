import {FC} from 'react';

import {AlertPermissionBanner} from 'components/alerts/AlertPermissionBanner';
import {LocationAlertSettings} from 'components/alerts/LocationAlertSettings';
import {Banner} from 'components/content/Banner';
import {ListGroup} from 'components/content/ListGroup';
import {ListRow} from 'components/content/ListRow';
import {RequestStatus} from 'components/content/RequestStatus';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {hasEnabledAlerts} from 'domain/alerts/alertSubscription';
import {useAlertSync} from 'hooks/useAlertSync';
import {Failure} from 'services/ServiceError';
import {useListAlertSettingsQuery} from 'store/alerts/alertSubscriptionsApi';

export const AlertSettingsScreen: FC = () => {
  const {data: settings, error, isFetching, refetch} = useListAlertSettingsQuery();
  const {hasFailed, startSync} = useAlertSync();

  return (
    <Screen>
      <ScreenHeader title="Alerts" />
      <ScreenScrollView>
        <AlertPermissionBanner isAnyAlertEnabled={settings?.some(({choices}) => hasEnabledAlerts(choices)) ?? false} />
        {hasFailed && (
          <Banner
            icon="cloud-off-outline"
            title="Couldn't update your alerts"
            description="They may not arrive until the server answers. Your choices are saved, and Clearspell keeps trying."
            actionLabel="Retry"
            onAction={startSync}
          />
        )}
        <ListGroup>
          <ListRow
            icon="clock-alert-outline"
            title="Alerts can be late while Clearspell is closed"
            description="Your phone decides when it may check: every 15 minutes at best, sometimes not for hours, and maybe never after you swipe it away. Keep your phone's emergency alerts on too."
          />
        </ListGroup>
        {settings?.map(({location, choices}) => <LocationAlertSettings key={location.id} location={location} choices={choices} />) ?? (
          <RequestStatus
            isLoading={isFetching}
            failure={error as Failure | undefined}
            failureTitle="Settings unavailable"
            onRetry={refetch}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
};
