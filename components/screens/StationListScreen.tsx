import {FC, useCallback} from 'react';

import {IconButton} from 'components/content/IconButton';
import {ListGroup} from 'components/content/ListGroup';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {StatusMessage} from 'components/content/StatusMessage';
import {StationListStatus} from 'components/stations/StationListStatus';
import {StationRow} from 'components/stations/StationRow';
import {RootScreenProps} from 'routes';
import {useListStationsQuery} from 'store/stations/stationsApi';

export const StationListScreen: FC<RootScreenProps<'stationList'>> = ({navigation}) => {
  const overviews = useListStationsQuery().data ?? [];
  const handleAdd = useCallback(() => navigation.navigate('stationForm'), [navigation]);

  return (
    <Screen>
      <ScreenHeader title="Stations" trailing={<IconButton icon="plus" label="Add station" onPress={handleAdd} />} />
      <ScreenScrollView>
        {overviews.length > 0 ? (
          <ListGroup footer="To see a linked station on a dashboard, edit the dashboard and add the Weather station card.">
            {overviews.map(overview => (
              <StationRow key={overview.station.id} overview={overview} />
            ))}
          </ListGroup>
        ) : (
          <StationListStatus>
            <StatusMessage
              icon="access-point"
              title="No stations yet"
              description="Connect an Ecowitt or Weather Underground station to see its readings beside the forecast."
              actionLabel="Connect a station"
              onAction={handleAdd}
            />
          </StationListStatus>
        )}
      </ScreenScrollView>
    </Screen>
  );
};
