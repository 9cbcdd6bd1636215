import {FC} from 'react';

import {CELL_WIDTH} from 'components/activities/ScoreStrip';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {Instant} from 'domain/time/instant';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

interface HourAxisProps {
  times: Instant[];
  timezone: string;
  /** The column of the current hour, or -1. */
  nowIndex: number;
}

/** Labels the columns of score strips. Hidden from screen readers, because each cell names its own hour. */
export const HourAxis: FC<HourAxisProps> = ({times, timezone, nowIndex}) => {
  const {formatHour} = useTimeFormatter(timezone);

  return (
    <Row aria-hidden>
      {times.map((time, index) => {
        const isNow = index === nowIndex;
        return (
          <Column key={time} background={isNow ? 'primary' : undefined} radius="pill" paddingVertical={2} style={{width: CELL_WIDTH}}>
            <Text variant="caption" weight="bold" color={isNow ? 'onPrimary' : 'textSecondary'} align="center" maxFontSizeMultiplier={1.1}>
              {/* "10:30am" is wider than a cell. */}
              {isNow ? 'Now' : formatHour(time).replace(/(:\d\d)([ap]m)/, '$1\n$2')}
            </Text>
          </Column>
        );
      })}
    </Row>
  );
};
