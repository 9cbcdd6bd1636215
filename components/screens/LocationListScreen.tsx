import {FC, useCallback} from 'react';

import {Disclaimer} from 'components/content/Disclaimer';
import {IconButton} from 'components/content/IconButton';
import {ReorderableList, ReorderControls} from 'components/content/ReorderableList';
import {RequestStatus} from 'components/content/RequestStatus';
import {Screen} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {Column} from 'components/core/Stack';
import {LocationCard} from 'components/locations/LocationCard';
import {Text} from 'components/text/Text';
import {Location} from 'domain/location';
import {RootScreenProps} from 'routes';
import {Failure} from 'services/ServiceError';
import {useListLocationsQuery, useReorderLocationsMutation} from 'store/locationsApi';
import {useUpdateSettingsMutation} from 'store/settingsApi';

export const LocationListScreen: FC<RootScreenProps<'locationList'>> = ({navigation}) => {
  const {data: locations, error, isFetching, refetch} = useListLocationsQuery();
  const [reorderLocations] = useReorderLocationsMutation();
  const [updateSettings] = useUpdateSettingsMutation();

  const handleAdd = useCallback(() => navigation.navigate('locationSearch'), [navigation]);
  const handleSelect = useCallback(
    (selectedLocationId: string) => {
      void updateSettings({selectedLocationId});
      navigation.goBack();
    },
    [navigation, updateSettings],
  );
  const renderLocation = useCallback(
    (location: Location, controls: ReorderControls) => <LocationCard location={location} controls={controls} onSelect={handleSelect} />,
    [handleSelect],
  );

  return (
    <Screen>
      <ScreenHeader
        title="Locations"
        trailing={<IconButton icon="plus" label="Add a place" color="onPrimary" background="primary" onPress={handleAdd} />}
      />
      {locations ? (
        <ReorderableList
          items={locations}
          renderItem={renderLocation}
          onReorder={reorderLocations}
          footer={
            <Column gap={4} paddingVertical={8}>
              <Text variant="caption" color="textSecondary" align="center">
                {locations.length > 1 ? 'Hold and drag a card to reorder.' : 'Tap + to add another place.'}
              </Text>
              <Disclaimer />
            </Column>
          }
        />
      ) : (
        <RequestStatus
          isLoading={isFetching}
          failure={error as Failure | undefined}
          failureTitle="Couldn't open your places"
          onRetry={refetch}
        />
      )}
    </Screen>
  );
};
