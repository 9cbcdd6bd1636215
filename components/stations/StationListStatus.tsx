import {FC, PropsWithChildren} from 'react';

import {Panel} from 'components/content/Panel';
import {RequestStatus} from 'components/content/RequestStatus';
import {Failure} from 'services/ServiceError';
import {useListStationsQuery} from 'store/stations/stationsApi';

/** Takes the place of absent stations. `children` explains the absence once the stations have loaded. */
export const StationListStatus: FC<PropsWithChildren> = ({children}) => {
  const {data, isFetching, error, refetch} = useListStationsQuery();
  return (
    <Panel padding={0}>
      {data ? (
        children
      ) : (
        <RequestStatus
          isLoading={isFetching}
          failure={error as Failure | undefined}
          failureTitle="Stations unavailable"
          onRetry={refetch}
        />
      )}
    </Panel>
  );
};
