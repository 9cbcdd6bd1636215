import {isNotNil} from 'es-toolkit';
import {FC} from 'react';
import Svg, {Line, Rect} from 'react-native-svg';

import {Column, Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {PlanDay} from 'domain/activities/plan';
import {MIN_WINDOW_SCORE} from 'domain/activities/scoreBand';
import {ScoringInputs} from 'domain/activities/scoringInputs';
import {HOUR_MS} from 'domain/time/instant';
import {MISSING_VALUE_TEXT} from 'domain/units';
import {useTheme} from 'hooks/useTheme';
import {useTimeFormatter} from 'hooks/useTimeFormatter';
import {getScoreColors} from 'theme/scoreColors';

const CHART_HEIGHT = 40;
const BAR_PITCH = 3;
const TICK_HOUR_OFFSETS = [6, 18];

const getBarTop = (score: number): number => CHART_HEIGHT * (1 - score / 100);

interface ScoreBarsProps {
  day: PlanDay;
  inputs: ScoringInputs;
}

/** A day's scores as a small bar chart, with a dashed line at the lowest score of a window. */
export const ScoreBars: FC<ScoreBarsProps> = ({day, inputs: {location, now}}) => {
  const theme = useTheme();
  const {formatHour} = useTimeFormatter(location.timezone);
  const {hours} = day;
  const scores = hours.map(({score}) => score).filter(isNotNil);
  if (scores.length === 0) {
    return <Text color="textSecondary">{MISSING_VALUE_TEXT}</Text>;
  }
  const width = hours.length * BAR_PITCH;
  const thresholdY = getBarTop(MIN_WINDOW_SCORE);

  return (
    <Column
      accessible
      role="img"
      aria-label={`Hourly scores from ${Math.min(...scores)} to ${Math.max(...scores)}`}
      paddingHorizontal={4}
      style={{alignSelf: 'stretch'}}>
      <Svg width="100%" height={CHART_HEIGHT} viewBox={`0 0 ${width} ${CHART_HEIGHT}`} preserveAspectRatio="none">
        {hours.map(
          ({end, score, isAvailable}, index) =>
            score !== null && (
              <Rect
                key={end}
                x={index * BAR_PITCH}
                y={getBarTop(score)}
                width={0.85 * BAR_PITCH}
                height={CHART_HEIGHT - getBarTop(score)}
                fill={getScoreColors(score, theme).fill}
                stroke={theme.colors.outline}
                strokeWidth={0.3}
                opacity={isAvailable && end > now ? 1 : 0.3}
              />
            ),
        )}
        <Line x2={width} y1={thresholdY} y2={thresholdY} stroke={theme.colors.textSecondary} strokeDasharray="2 2" />
      </Svg>
      <Row justify="space-around">
        {TICK_HOUR_OFFSETS.map(hourOffset => (
          <Text key={hourOffset} variant="caption" color="textSecondary">
            {formatHour(day.start + hourOffset * HOUR_MS)}
          </Text>
        ))}
      </Row>
    </Column>
  );
};
