import {useNavigation} from '@react-navigation/native';
import {FC, useCallback} from 'react';

import {ListRow} from 'components/content/ListRow';
import {Column} from 'components/core/Stack';
import {StationProps} from 'components/stations/StationProps';
import {StationStatusLabel} from 'components/stations/StationStatusLabel';
import {Text} from 'components/text/Text';
import {isObservationOutdated} from 'domain/stations/reading';
import {describeStation} from 'domain/stations/stationStatus';
import {formatQuantity} from 'domain/units';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useUnits';
import {RootNavigation} from 'routes';

export const StationRow: FC<StationProps> = ({overview}) => {
  const {station, pollState} = overview;
  const navigation = useNavigation<RootNavigation>();
  const units = useUnits();
  const now = useNow();
  const handlePress = useCallback(() => navigation.navigate('station', {stationId: station.id}), [navigation, station.id]);
  const observation = pollState.reading?.observation;

  const summary = (
    <Column align="flex-end" style={{flexShrink: 1}}>
      {observation && !isObservationOutdated(observation, now) && (
        <Text variant="title">{formatQuantity(observation.temp, 'temp', units, 1)}</Text>
      )}
      <StationStatusLabel overview={overview} />
    </Column>
  );
  return <ListRow title={station.name} description={describeStation(overview)} trailing={summary} onPress={handlePress} />;
};
