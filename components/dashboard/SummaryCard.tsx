import {FC} from 'react';

import {Touchable} from 'components/core/Touchable';
import {CardProps} from 'components/dashboard/CardProps';
import {RainIntensityBar} from 'components/nowcast/RainIntensityBar';
import {Text} from 'components/text/Text';
import {describeRainOutlook, listIntensitySteps} from 'domain/nowcast/rainOutlook';
import {describeExtremes} from 'domain/summary/summaryText';
import {useNow} from 'hooks/useNow';
import {useNowcast} from 'hooks/useNowcast';
import {useOpenDetail} from 'hooks/useOpenDetail';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useUnits} from 'hooks/useUnits';

export const SummaryCard: FC<CardProps> = ({location, forecast}) => {
  const openDetail = useOpenDetail('rain');
  const now = useNow();
  const rainSources = {nowcast: useNowcast(location), forecast};
  const timeFormatter = useTimeFormatter(location.timezone);
  const extremes = describeExtremes(forecast, now, useUnits());

  return (
    // The negative margin keeps the 44 pt target from spacing out a single line.
    <Touchable onPress={openDetail} style={{marginVertical: -4, paddingVertical: 4}}>
      <Text variant="title" weight="bold">
        {describeRainOutlook(rainSources, now, timeFormatter)}
      </Text>
      <RainIntensityBar steps={listIntensitySteps(rainSources, now)} />
      {extremes !== '' && (
        <Text variant="label" color="textSecondary">
          {extremes}
        </Text>
      )}
    </Touchable>
  );
};
