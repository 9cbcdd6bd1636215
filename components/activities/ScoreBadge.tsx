import {FC} from 'react';

import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {describeScore, getScoreBand, SCORE_BAND_LABELS} from 'domain/activities/scoreBand';
import {useTheme} from 'hooks/useTheme';
import {getScoreColors} from 'theme/scoreColors';

const SCORE_TEXT_VARIANTS = {small: 'body', medium: 'title', large: 'headline'} as const;

interface ScoreBadgeProps {
  score: number;
  /** The medium and large badges also name the score's band. */
  size?: keyof typeof SCORE_TEXT_VARIANTS;
}

export const ScoreBadge: FC<ScoreBadgeProps> = ({score, size = 'small'}) => {
  const {fill, label} = getScoreColors(score, useTheme());
  const isSmall = size === 'small';

  return (
    <Column
      accessible
      role="img"
      aria-label={describeScore(score)}
      align="center"
      radius={isSmall ? 'badge' : 'control'}
      style={{backgroundColor: fill, minWidth: isSmall ? 42 : 68, paddingHorizontal: 6, paddingVertical: 5}}>
      <Text variant={SCORE_TEXT_VARIANTS[size]} weight="black" maxFontSizeMultiplier={1.4} style={{color: label}}>
        {score}
      </Text>
      {!isSmall && (
        <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.2} style={{color: label}}>
          {SCORE_BAND_LABELS[getScoreBand(score)]}
        </Text>
      )}
    </Column>
  );
};
