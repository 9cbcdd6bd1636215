import {ConditionKind, getCondition} from 'domain/condition';
import {Forecast, ForecastHour} from 'domain/forecast';

const MAX_ICE_TEMP = 1;
const MIN_LIQUID_RAIN_TEMP = -3;
const MIN_ICE_RAIN_PROB = 30;
const WET_GROUND_HOUR_COUNT = 12;
const POSSIBLE_RAIN_HOUR_COUNT = 3;

const hasCondition = (hour: ForecastHour | undefined, ...kinds: ConditionKind[]): boolean => {
  const condition = getCondition(hour?.weatherCode ?? null, false);
  return condition !== null && kinds.includes(condition.kind);
};

/** 1 if surfaces may be icy during `hourly[index]`, 0 if not, and null if unknown. */
export const computeIceRisk = ({hourly}: Forecast, index: number): number | null => {
  if (hasCondition(hourly[index], 'freezingRain')) {
    return 1;
  }
  const temp = hourly[index]?.temp ?? null;
  if (temp === null) {
    return null;
  }
  if (temp > MAX_ICE_TEMP) {
    return 0;
  }
  const listRecentHours = (previousHourCount: number): ForecastHour[] => hourly.slice(Math.max(0, index - previousHourCount), index + 1);
  const isGroundWet = listRecentHours(WET_GROUND_HOUR_COUNT).some(hour => hasCondition(hour, 'drizzle', 'rain', 'freezingRain', 'showers'));
  const isRainPossible = listRecentHours(POSSIBLE_RAIN_HOUR_COUNT).some(({rainProb}) => rainProb !== null && rainProb >= MIN_ICE_RAIN_PROB);
  return Number(isGroundWet || (temp >= MIN_LIQUID_RAIN_TEMP && isRainPossible));
};

/** 1 for a thunderstorm in `hourly[index]` or an adjacent hour, 0 for none, and null if the forecast cannot report one. */
export const computeThunderstormRisk = ({hourly, hasThunderstormData}: Forecast, index: number): number | null => {
  if (hourly.slice(Math.max(0, index - 1), index + 2).some(hour => hasCondition(hour, 'thunderstorm'))) {
    return 1;
  }
  return hasThunderstormData && getCondition(hourly[index]?.weatherCode ?? null, false) !== null ? 0 : null;
};
