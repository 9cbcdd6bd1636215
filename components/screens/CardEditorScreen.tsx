import {FC} from 'react';

import {DashboardForm} from 'components/cardEditor/DashboardForm';
import {RequestStatus} from 'components/content/RequestStatus';
import {Screen} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {RootScreenProps} from 'routes';
import {Failure} from 'services/ServiceError';
import {useGetDashboardQuery} from 'store/dashboardsApi';

export const CardEditorScreen: FC<RootScreenProps<'cardEditor'>> = ({route}) => {
  const {data, error, isFetching, refetch} = useGetDashboardQuery(route.params.locationId);

  return (
    <Screen>
      {data ? (
        <DashboardForm {...data} />
      ) : (
        <>
          <ScreenHeader title="Edit dashboard" backLabel="Cancel" />
          <RequestStatus
            isLoading={isFetching}
            failure={error as Failure | undefined}
            failureTitle="Couldn't open this dashboard"
            onRetry={refetch}
          />
        </>
      )}
    </Screen>
  );
};
