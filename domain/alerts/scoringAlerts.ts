import {ScoringAlert} from 'domain/activities/scoringInputs';
import {Hazard, isOfficialAlert, isSevereOrWorse} from 'domain/hazards/hazard';
import {CoverageStatus} from 'domain/hazards/hazardReport';
import {HOUR_MS} from 'domain/time/instant';

/** Alerts of these types last for days, so they would remove every window. */
const LONG_LASTING_EVENT_TYPES = ['marine', 'fire_weather', 'heat'];
/** Canada rates a warning of an imminent thunderstorm as moderate. Only its duration distinguishes it from an outlook. */
const MAX_THUNDERSTORM_WARNING_MS = 3 * HOUR_MS;

const isThunderstormWarning = ({eventType, severity, start, end}: Hazard): boolean =>
  eventType === 'thunderstorm' && severity === 'moderate' && end !== null && end - start <= MAX_THUNDERSTORM_WARNING_MS;

const convertToScoringAlert = (alert: Hazard): ScoringAlert => ({
  start: alert.start,
  end: alert.end,
  title: alert.title,
  capsScore: isThunderstormWarning(alert) || (isSevereOrWorse(alert.severity) && !LONG_LASTING_EVENT_TYPES.includes(alert.eventType)),
});

/** `hazards` are those that cover the location. Null if there is no alert among them and `coverageStatus` cannot rule one out. */
export const listScoringAlerts = (hazards: Hazard[], coverageStatus: CoverageStatus | undefined): ScoringAlert[] | null => {
  const alerts = hazards.filter(isOfficialAlert).map(convertToScoringAlert);
  return alerts.length > 0 || coverageStatus === 'current' ? alerts : null;
};
