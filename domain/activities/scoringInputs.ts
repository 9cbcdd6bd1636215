import {meanBy} from 'es-toolkit';

import {computeIceRisk, computeThunderstormRisk} from 'domain/activities/weatherHazards';
import {getHourlyAstronomyReader, HourlyAstronomy} from 'domain/astronomy/hourlyAstronomy';
import {Forecast, ForecastHour} from 'domain/forecast';
import {Location} from 'domain/location';
import {Nowcast, NOWCAST_STEP_MS, NowcastStep} from 'domain/nowcast/nowcast';
import {isWetStep} from 'domain/nowcast/rainOutlook';
import {DAY_MS, HOUR_MS, Instant, TimeRange} from 'domain/time/instant';
import {getInstantAt, getLocalDate} from 'domain/time/localDate';
import {getUtcOffsetMs} from 'domain/time/utcOffset';

export const PLAN_DAY_COUNT = 7;
/** A day can be shifted by 12 h, and a window can extend 24 h beyond its day. */
const PLAN_MARGIN_MS = 36 * HOUR_MS;
/** 1970-01-04 */
const FIRST_SUNDAY: Instant = 3 * DAY_MS;

/** An official alert that covers the location. */
export interface ScoringAlert {
  start: Instant;
  /** Null if it lasts until further notice. */
  end: Instant | null;
  title: string;
  /** An alert that does not cap the score labels the windows that it overlaps. */
  capsScore: boolean;
}

export interface ScoringSources {
  location: Location;
  forecast: Forecast;
  now: Instant;
  /** Null if it is unknown whether there are any. */
  alerts: ScoringAlert[] | null;
  nowcast: Nowcast | null;
}

/** The value of every rule variable for one hour. */
export interface HourInputs extends ForecastHour, HourlyAstronomy {
  hasIceRisk: number | null;
  hasThunderstorm: number | null;
  hasSevereAlert: number | null;
  /** True if `rainProb` and `precipitation` come from the nowcast. */
  hasNowcastRain: boolean;
  /** Hours since Sunday 00:00 local time. */
  hourOfWeek: number;
}

/** Independent of the activity, so that all activities share it. */
export interface ScoringInputs extends ScoringSources {
  hours: HourInputs[];
}

export const isAlertActiveDuring = (alert: ScoringAlert, {start, end}: TimeRange): boolean =>
  alert.start < end && (alert.end === null || alert.end > start);

const getNowcastOverrides = (steps: NowcastStep[], {start, end}: TimeRange): Partial<HourInputs> | null => {
  const hourSteps = steps.filter(({time, rainRate}) => time >= start && time < end && rainRate !== null);
  if (!hourSteps.some(isWetStep)) {
    return null;
  }
  return {hasNowcastRain: true, rainProb: 100, precipitation: meanBy(hourSteps, ({rainRate}) => rainRate ?? 0)};
};

export const createScoringInputs = (sources: ScoringSources): ScoringInputs => {
  const {location, forecast, now, alerts, nowcast} = sources;
  const nowcastSteps = nowcast?.steps.filter(({time}) => time + NOWCAST_STEP_MS > now) ?? [];
  const getAstronomy = getHourlyAstronomyReader(location);
  const todayStart = getInstantAt(getLocalDate(now, location.timezone), 0, location.timezone);

  const hours = forecast.hourly.flatMap((hour, index): HourInputs | [] => {
    if (hour.time < todayStart - PLAN_MARGIN_MS || hour.time > todayStart + PLAN_DAY_COUNT * DAY_MS + PLAN_MARGIN_MS) {
      return [];
    }
    const range = {start: hour.time, end: hour.time + HOUR_MS};
    return {
      ...hour,
      ...getAstronomy(hour.time),
      lowMidCloud: hour.lowMidCloud ?? hour.cloud,
      hasIceRisk: computeIceRisk(forecast, index),
      hasThunderstorm: computeThunderstormRisk(forecast, index),
      hasSevereAlert: alerts && Number(alerts.some(alert => alert.capsScore && isAlertActiveDuring(alert, range))),
      hasNowcastRain: false,
      hourOfWeek: ((hour.time + getUtcOffsetMs(hour.time, location.timezone) - FIRST_SUNDAY) % (7 * DAY_MS)) / HOUR_MS,
      ...getNowcastOverrides(nowcastSteps, range),
    };
  });
  return {...sources, hours};
};
