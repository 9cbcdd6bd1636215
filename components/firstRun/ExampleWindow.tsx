import {FC} from 'react';
import {useWindowDimensions} from 'react-native';

import {ACTIVITY_ICONS} from 'components/activities/activityIcons';
import {CELL_WIDTH, ScoreStrip} from 'components/activities/ScoreStrip';
import {Panel} from 'components/content/Panel';
import {Tag} from 'components/content/Tag';
import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {HOUR_MS} from 'domain/time/instant';
import {useTimeFormatter} from 'hooks/useTimeFormatter';

const FIRST_HOUR = 6;
const SCORES = [20, 100, 100, 85, 68, 64, 61, 58, 60];
const WINDOW_CELLS = {startIndex: 1, cellCount: 3};
/** The screen's margins and the panel's padding. */
const HORIZONTAL_INSET = 64;

const getCellTime = (index: number): number => (FIRST_HOUR + index) * HOUR_MS;

/** Shows what a window looks like before there is a forecast. */
export const ExampleWindow: FC = () => {
  const {formatHour, formatTimeRange} = useTimeFormatter('UTC');
  const cellCount = Math.floor((useWindowDimensions().width - HORIZONTAL_INSET) / CELL_WIDTH);
  const cells = SCORES.slice(0, cellCount).map((score, index) => ({score, label: formatHour(getCellTime(index))}));
  const timeRange = {start: getCellTime(WINDOW_CELLS.startIndex), end: getCellTime(WINDOW_CELLS.startIndex + WINDOW_CELLS.cellCount)};

  return (
    <Panel paddingVertical={12}>
      <Row gap={12} wrap>
        <Column background="surfaceVariant" radius="pill" padding={8}>
          <Icon name={ACTIVITY_ICONS.run} size={20} />
        </Column>
        <Column style={{flexGrow: 1}}>
          <Text variant="footnote" color="textSecondary">
            Best time to run
          </Text>
          <Text weight="bold">{formatTimeRange(timeRange)}</Text>
        </Column>
        <Tag label="Example" />
      </Row>
      <Column align="center" gap={2}>
        <Row aria-hidden>
          {cells.map(({label}) => (
            <Text
              key={label}
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={1.1}
              style={{width: CELL_WIDTH}}>
              {label}
            </Text>
          ))}
        </Row>
        <ScoreStrip cells={cells} outlines={[WINDOW_CELLS]} />
      </Column>
    </Panel>
  );
};
