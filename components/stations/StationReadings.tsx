import {FC} from 'react';
import {Divider} from 'react-native-paper';

import {Column, Row} from 'components/core/Stack';
import {ReadingGrid} from 'components/stations/ReadingGrid';
import {StationProps} from 'components/stations/StationProps';
import {StationStatusLabel} from 'components/stations/StationStatusLabel';
import {Text} from 'components/text/Text';
import {formatObservation} from 'domain/stations/readingText';
import {formatAge} from 'domain/stations/stationStatus';
import {formatQuantity} from 'domain/units';
import {useNow} from 'hooks/useNow';
import {useUnits} from 'hooks/useUnits';

interface StationReadingsProps extends StationProps {
  isCompact?: boolean;
}

export const StationReadings: FC<StationReadingsProps> = ({overview, isCompact = false}) => {
  const units = useUnits();
  const now = useNow();
  const observation = overview.pollState.reading?.observation;
  const {lastSeen} = overview.station;
  const tempText = formatQuantity(observation?.temp ?? null, 'temp', units, 1);

  return (
    <Column gap={12}>
      <Row justify="space-between" gap={8} wrap>
        <Text
          aria-label={`Temperature ${tempText}`}
          variant={isCompact ? 'display' : 'reading'}
          weight="regular"
          maxFontSizeMultiplier={1.5}>
          {tempText}
        </Text>
        <Column align="flex-end" gap={2}>
          <StationStatusLabel overview={overview} />
          <Text variant="footnote" color="textSecondary">
            {lastSeen === null ? 'No reading yet' : `Read ${formatAge(lastSeen, now)}`}
          </Text>
        </Column>
      </Row>
      {observation && !isCompact && <Divider />}
      {observation && <ReadingGrid readings={formatObservation(observation, units)} />}
    </Column>
  );
};
