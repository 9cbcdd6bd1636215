import {FC} from 'react';
import {View} from 'react-native';

import {Row} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {BAND_MIN_SCORES, getScoreBand, MIN_WINDOW_SCORE, SCORE_BAND_LABELS} from 'domain/activities/scoreBand';
import {useTheme} from 'hooks/useTheme';
import {getScoreColors} from 'theme/scoreColors';

const SWATCH_STYLE = {width: 12, height: 12, borderRadius: 3, borderWidth: 0.5};

export const ScoreLegend: FC = () => {
  const theme = useTheme();

  return (
    <Row justify="space-between" paddingHorizontal={12} wrap style={{columnGap: 6}}>
      {BAND_MIN_SCORES.map(score => (
        <Row key={score} gap={4}>
          <View style={[SWATCH_STYLE, {backgroundColor: getScoreColors(score, theme).fill, borderColor: theme.colors.outline}]} />
          <Text variant="caption" color="textSecondary">
            {SCORE_BAND_LABELS[getScoreBand(score)] + (score >= MIN_WINDOW_SCORE ? ` ${score}+` : '')}
          </Text>
        </Row>
      ))}
    </Row>
  );
};
