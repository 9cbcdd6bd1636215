import {FC} from 'react';

import {Swatch} from 'components/content/Swatch';
import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {BAND_MIN_SCORES, getScoreBand, MIN_WINDOW_SCORE, SCORE_BAND_LABELS} from 'domain/activities/scoreBand';
import {useTheme} from 'hooks/useTheme';
import {getScoreColors} from 'theme/scoreColors';

export const ScoreLegend: FC = () => {
  const theme = useTheme();

  return (
    <Row justify="space-between" paddingHorizontal={12} wrap style={{columnGap: 6}}>
      {BAND_MIN_SCORES.map(score => (
        <Row key={score} gap={4}>
          <Swatch color={getScoreColors(score, theme).fill} />
          <Text variant="caption" color="textSecondary">
            {SCORE_BAND_LABELS[getScoreBand(score)] + (score >= MIN_WINDOW_SCORE ? ` ${score}+` : '')}
          </Text>
        </Row>
      ))}
    </Row>
  );
};
