import {FC} from 'react';

import {Column} from 'components/core/Stack';
import {Text} from 'components/text/Text';
import {describeScore, getScoreBand, SCORE_BAND_LABELS} from 'domain/activities/scoreBand';
import {MISSING_VALUE_TEXT} from 'domain/units';
import {useTheme} from 'hooks/useTheme';
import {getScoreColors} from 'theme/scoreColors';

const SCORE_TEXT_VARIANTS = {small: 'body', medium: 'title', large: 'headline'} as const;

interface ScoreBadgeProps {
  /** Null draws a dash in the neutral colours of the lowest band. */
  score: number | null;
  /** The medium and large badges also name the score's band. */
  size?: keyof typeof SCORE_TEXT_VARIANTS;
}

export const ScoreBadge: FC<ScoreBadgeProps> = ({score, size = 'small'}) => {
  const {fill, label} = getScoreColors(score ?? 0, useTheme());
  const isSmall = size === 'small';

  return (
    <Column
      accessible
      role="img"
      aria-label={describeScore(score)}
      align="center"
      radius={isSmall ? 'badge' : 'control'}
      style={{backgroundColor: fill, minWidth: isSmall ? 42 : 60, padding: 5}}>
      <Text variant={SCORE_TEXT_VARIANTS[size]} weight="black" maxFontSizeMultiplier={1.4} style={{color: label}}>
        {score ?? MISSING_VALUE_TEXT}
      </Text>
      {!isSmall && (
        <Text variant="caption" weight="bold" maxFontSizeMultiplier={1.2} style={{color: label}}>
          {score === null ? 'None' : SCORE_BAND_LABELS[getScoreBand(score)]}
        </Text>
      )}
    </Column>
  );
};
