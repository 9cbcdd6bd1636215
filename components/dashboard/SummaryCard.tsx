import {FC} from 'react';

import {Column} from 'components/core/Stack';
import {CardProps} from 'components/dashboard/CardProps';
import {Text} from 'components/text/Text';
import {findNextRain} from 'domain/summary/nextRain';
import {describeExtremes, describeNextRain} from 'domain/summary/summaryText';
import {useNow} from 'hooks/useNow';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {useUnits} from 'hooks/useUnits';

export const SummaryCard: FC<CardProps> = ({location, forecast}) => {
  const now = useNow();
  const timeFormatter = useTimeFormatter(location.timezone);
  const extremes = describeExtremes(forecast, now, useUnits());

  return (
    <Column>
      <Text variant="title" weight="bold">
        {describeNextRain(findNextRain(forecast, now), now, timeFormatter)}
      </Text>
      {extremes !== '' && (
        <Text variant="label" color="textSecondary">
          {extremes}
        </Text>
      )}
    </Column>
  );
};
