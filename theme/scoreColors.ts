import {getScoreBand, ScoreBand} from 'domain/activities/scoreBand';
import {Theme} from 'theme/themes';

interface ScoreColors {
  fill: string;
  label: string;
}

const LIGHT_SCORE_COLORS: Record<ScoreBand, ScoreColors> = {
  unsuitable: {fill: '#EDF0F5', label: '#52637F'},
  poor: {fill: '#F6E9D3', label: '#5E4A22'},
  fair: {fill: '#F5DA9F', label: '#553D08'},
  good: {fill: '#76CBCD', label: '#06343D'},
  great: {fill: '#086E80', label: '#FFFFFF'},
};

const DARK_SCORE_COLORS: Record<ScoreBand, ScoreColors> = {
  unsuitable: {fill: '#2A3A59', label: '#B4C2DA'},
  poor: {fill: '#4C4B49', label: '#F0E8D5'},
  fair: {fill: '#77663A', label: '#FFF6DC'},
  good: {fill: '#38AAB3', label: '#04262D'},
  great: {fill: '#94EDE8', label: '#04262D'},
};

export const getScoreColors = (score: number, {isDark}: Pick<Theme, 'isDark'>): ScoreColors =>
  (isDark ? DARK_SCORE_COLORS : LIGHT_SCORE_COLORS)[getScoreBand(score)];

/** For the fill of an hour that has ended or is outside the activity's availability. */
export const DIMMED_FILL_OPACITY = 0.16;

/** Between a rule's ideal range and its limit. */
export const TOLERATED_RANGE_COLOR = '#BF8A0A';

/** Behind white text. */
export const BEST_WINDOW_GRADIENT = ['#152E57', '#086E80'] as const;
