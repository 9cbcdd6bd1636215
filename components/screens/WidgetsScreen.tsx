import {FC} from 'react';

import {RequestStatus} from 'components/content/RequestStatus';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {WidgetInstructions} from 'components/widgets/WidgetInstructions';
import {WidgetSettings} from 'components/widgets/WidgetSettings';
import {Failure} from 'services/ServiceError';
import {useGetWidgetConfigurationQuery} from 'store/widgetsApi';

export const WidgetsScreen: FC = () => {
  const {data: configuration, error, isFetching, refetch} = useGetWidgetConfigurationQuery();

  return (
    <Screen>
      <ScreenHeader title="Widgets" />
      <ScreenScrollView>
        {configuration ? (
          <WidgetSettings configuration={configuration} />
        ) : (
          <RequestStatus
            isLoading={isFetching}
            failure={error as Failure | undefined}
            failureTitle="Widgets unavailable"
            onRetry={refetch}
          />
        )}
        <WidgetInstructions />
      </ScreenScrollView>
    </Screen>
  );
};
