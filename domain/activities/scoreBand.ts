/** The highest score of an hour in which a factor fails. */
export const CAPPED_SCORE = 20;
/** The lowest score of an hour in a window. */
export const MIN_WINDOW_SCORE = 70;
const MIN_GREAT_SCORE = 85;
const MIN_FAIR_SCORE = 50;

export const BAND_MIN_SCORES = [0, CAPPED_SCORE + 1, MIN_FAIR_SCORE, MIN_WINDOW_SCORE, MIN_GREAT_SCORE];

export type ScoreBand = 'unsuitable' | 'poor' | 'fair' | 'good' | 'great';

export const SCORE_BAND_LABELS: Record<ScoreBand, string> = {
  unsuitable: 'Unsuitable',
  poor: 'Poor',
  fair: 'Fair',
  good: 'Good',
  great: 'Great',
};

export const getScoreBand = (score: number): ScoreBand => {
  if (score >= MIN_WINDOW_SCORE) {
    return score >= MIN_GREAT_SCORE ? 'great' : 'good';
  }
  if (score > CAPPED_SCORE) {
    return score >= MIN_FAIR_SCORE ? 'fair' : 'poor';
  }
  return 'unsuitable';
};

/** The text equivalent of a score's colour, for example "score 95, Great". */
export const describeScore = (score: number | null): string =>
  score === null ? 'no score' : `score ${score}, ${SCORE_BAND_LABELS[getScoreBand(score)]}`;
