import {compact, uniq} from 'es-toolkit';

import {isDaylightOptional} from 'domain/activities/activity';
import {Factor} from 'domain/activities/factors';
import {ScoredHour} from 'domain/activities/hourScore';
import {ActivityPlan} from 'domain/activities/plan';
import {VARIABLE_DEFINITIONS} from 'domain/activities/ruleVariables';
import {MIN_WINDOW_SCORE} from 'domain/activities/scoreBand';
import {isAlertActiveDuring} from 'domain/activities/scoringInputs';
import {computeMeanScore, findBestRange, getHoursRange} from 'domain/activities/windows';
import {LIGHT_BAND_ALTITUDES} from 'domain/astronomy/sunEvents';
import {TimeRange} from 'domain/time/instant';

const MARGINAL_FACTOR_SCORE = 0.25;

export interface WindowLabel {
  text: string;
  kind: 'current' | 'warning' | 'note';
}

const isFactorMarginal = ({rule, score}: Factor): boolean =>
  VARIABLE_DEFINITIONS[rule.variable].kind === 'weather' && score !== null && score < MARGINAL_FACTOR_SCORE;

const isHourDark = ({inputs}: ScoredHour): boolean => inputs.sunAltitudeMin < LIGHT_BAND_ALTITUDES.civil.min;

/** Most long windows include a dark hour, so darkness counts only within `recommendedRange`. */
const describeDarkness = (hours: ScoredHour[], recommendedRange: TimeRange): 'Dark' | 'Partly dark' | null => {
  if (hours.every(isHourDark)) {
    return 'Dark';
  }
  return hours.some(hour => hour.start >= recommendedRange.start && hour.end <= recommendedRange.end && isHourDark(hour))
    ? 'Partly dark'
    : null;
};

/** The labels of a window or of a single hour. */
export const listWindowLabels = (
  {hours, factors}: {hours: ScoredHour[]; factors: Factor[]},
  {activity, inputs: {now, alerts}}: ActivityPlan,
): WindowLabel[] => {
  const range = getHoursRange(hours);
  if (range.end <= now) {
    return [{text: 'Ended', kind: 'note'}];
  }
  const darknessText =
    isDaylightOptional(activity.id) && describeDarkness(hours, findBestRange({activityId: activity.id, hours}, now) ?? range);
  const isMarginal = computeMeanScore(hours) >= MIN_WINDOW_SCORE && factors.some(isFactorMarginal);
  const lacksVisibility = factors.some(({rule, status}) => rule.variable === 'visibility' && status === 'unavailable');
  const alertTitles = uniq((alerts ?? []).filter(alert => isAlertActiveDuring(alert, range)).map(({title}) => title));

  return compact<WindowLabel | false | null>([
    range.start <= now && {text: 'Now', kind: 'current'},
    isMarginal && {text: 'Marginal', kind: 'warning'},
    ...alertTitles.map((text): WindowLabel => ({text, kind: 'warning'})),
    darknessText && {text: darknessText, kind: 'note'},
    lacksVisibility && {text: 'Fog not checked', kind: 'note'},
  ]);
};
