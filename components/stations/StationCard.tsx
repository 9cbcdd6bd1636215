import {useNavigation} from '@react-navigation/native';
import {FC, useCallback} from 'react';

import {Panel, PanelHeader} from 'components/content/Panel';
import {Touchable} from 'components/core/Touchable';
import {BaseCardProps} from 'components/dashboard/CardProps';
import {StationReadings} from 'components/stations/StationReadings';
import {Text} from 'components/text/Text';
import {useStation} from 'hooks/useStations';
import {RootNavigation} from 'routes';

export const StationCard: FC<BaseCardProps> = ({location: {stationId}}) => {
  const navigation = useNavigation<RootNavigation>();
  const overview = useStation(stationId);
  const handlePress = useCallback(
    () => (stationId === null ? navigation.navigate('stationList') : navigation.navigate('station', {stationId})),
    [navigation, stationId],
  );

  return (
    <Panel gap={12}>
      <PanelHeader title={overview?.station.name ?? 'Weather station'} onPress={handlePress} />
      <Touchable onPress={handlePress}>
        {overview && <StationReadings overview={overview} isCompact />}
        {stationId === null && <Text color="textSecondary">No station is linked to this place. Tap to add or link one.</Text>}
      </Touchable>
    </Panel>
  );
};
