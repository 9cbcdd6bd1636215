import {FC, useCallback} from 'react';

import {IconButton} from 'components/content/IconButton';
import {Screen, ScreenScrollView} from 'components/content/Screen';
import {ScreenHeader} from 'components/content/ScreenHeader';
import {RadioList} from 'components/form/RadioList';
import {useSelectedLocation} from 'hooks/useSelectedDashboard';
import {RootScreenProps} from 'routes';
import {useListLocationsQuery} from 'store/locationsApi';
import {useUpdateSettingsMutation} from 'store/settingsApi';

export const LocationListScreen: FC<RootScreenProps<'locationList'>> = ({navigation}) => {
  const {data: locations = []} = useListLocationsQuery();
  const selectedLocation = useSelectedLocation();
  const [updateSettings] = useUpdateSettingsMutation();

  const handleAdd = useCallback(() => navigation.navigate('locationSearch'), [navigation]);
  const handleSelect = useCallback(
    async (selectedLocationId: string) => {
      await updateSettings({selectedLocationId});
      navigation.goBack();
    },
    [navigation, updateSettings],
  );

  return (
    <Screen>
      <ScreenHeader
        title="Locations"
        trailing={<IconButton icon="plus" label="Add a place" color="onPrimary" background="primary" onPress={handleAdd} />}
      />
      <ScreenScrollView>
        <RadioList
          label="Saved places"
          options={locations.map(({id, name}) => ({value: id, label: name}))}
          value={selectedLocation.id}
          onChange={handleSelect}
        />
      </ScreenScrollView>
    </Screen>
  );
};
