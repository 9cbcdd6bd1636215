import {isNotNil, maxBy, sortBy} from 'es-toolkit';

import {ActivityId} from 'domain/activities/activityId';
import {ScoredHour} from 'domain/activities/hourScore';
import {getHoursRange} from 'domain/activities/windows';
import {createEventFormatter, EventFormatter, formatDaylightDuration} from 'domain/astronomy/astronomyText';
import {computeMoonEvents} from 'domain/astronomy/moonEvents';
import {DAYLIGHT_ALTITUDES, LIGHT_BAND_ALTITUDES, listSunPeriods} from 'domain/astronomy/sunEvents';
import {formatCompassDirection} from 'domain/compass';
import {Location} from 'domain/location';
import {DAY_MS, HOUR_MS, Instant} from 'domain/time/instant';
import {addDays, getLocalDate} from 'domain/time/localDate';
import {TimeFormatter} from 'domain/time/timeFormatter';
import {formatQuantity, MISSING_VALUE_TEXT, Units} from 'domain/units';

/** The gap between temperature and dew point, in °C, up to which each level applies. */
const DEW_RISK_LEVELS = [
  {maxSpread: 2, label: 'High'},
  {maxSpread: 4, label: 'Moderate'},
  {maxSpread: Infinity, label: 'Low'},
];

interface ActivityDetail {
  label: string;
  value: string;
}

interface DetailContext {
  /** A window or a single hour. */
  hours: ScoredHour[];
  location: Location;
  now: Instant;
  units: Units;
  timeFormatter: TimeFormatter;
}

const getEventFormatter = ({hours, location: {timezone}, timeFormatter}: DetailContext): EventFormatter =>
  createEventFormatter(getLocalDate(getHoursRange(hours).start, timezone), timezone, timeFormatter);

const findMinimum = (values: (number | null)[]): number | null => (values.every(isNotNil) ? Math.min(...values) : null);

const listWindDetails = ({hours, units}: DetailContext): ActivityDetail[] => {
  const {wind = null, windDir = null} = maxBy(hours, ({inputs}) => inputs.wind ?? -1)?.inputs ?? {};
  if (wind === null || windDir === null) {
    return [{label: 'Wind direction', value: MISSING_VALUE_TEXT}];
  }
  const direction = formatCompassDirection(windDir);
  return [
    {label: 'Wind direction', value: `From ${direction}, up to ${formatQuantity(wind, 'wind', units)}`},
    {label: 'For a tailwind home', value: `Ride out ${direction}`},
  ];
};

const listDaylightDetails = (context: DetailContext): ActivityDetail[] => {
  const {hours, location, now} = context;
  const {formatEvent} = getEventFormatter(context);
  const range = getHoursRange(hours);
  const start = now < range.end ? Math.max(range.start, now) : range.start;
  const [daylight] = listSunPeriods(DAYLIGHT_ALTITUDES, {start, end: start + DAY_MS}, location);
  if (daylight === undefined || daylight.start >= range.end) {
    return [{label: 'Daylight left', value: 'None'}];
  }
  if (daylight.end === start + DAY_MS) {
    return [{label: 'Daylight left', value: "The sun doesn't set"}];
  }
  return [
    {label: `Daylight left at ${formatEvent(daylight.start)}`, value: formatDaylightDuration(daylight.end - daylight.start)},
    {label: 'Sunset', value: formatEvent(daylight.end)},
  ];
};

const listLightDetails = (context: DetailContext): ActivityDetail[] => {
  const {hours, location} = context;
  const {start, end} = getHoursRange(hours);
  const searchRange = {start: start - DAY_MS / 2, end: end + DAY_MS / 2};
  const periods = [
    ...listSunPeriods(LIGHT_BAND_ALTITUDES.golden, searchRange, location).map(period => ({...period, label: 'Golden hour'})),
    ...listSunPeriods(LIGHT_BAND_ALTITUDES.blue, searchRange, location).map(period => ({...period, label: 'Blue hour'})),
  ];
  return sortBy(periods, ['start'])
    .filter(period => period.start < end + HOUR_MS && period.end > start - HOUR_MS)
    .map(period => ({
      label: period.label,
      value: period.end - period.start >= DAY_MS ? 'All day' : getEventFormatter(context).formatPeriod(period),
    }));
};

const listMoonDetails = (context: DetailContext): ActivityDetail[] => {
  const {hours, location} = context;
  const {start, end} = getHoursRange(hours);
  const date = getLocalDate(start, location.timezone);
  const events = [-1, 0, 1].map(dayOffset => computeMoonEvents(addDays(date, dayOffset), location.timezone, location));
  const findNextEvent = (name: 'moonrise' | 'moonset'): Instant =>
    Math.min(...events.flatMap(event => event[name] ?? []).filter(time => time > start));
  const moonrise = findNextEvent('moonrise');
  const moonset = findNextEvent('moonset');

  const isUpDuringHours = moonset < moonrise || moonrise < end;
  if (!isUpDuringHours) {
    return [{label: 'Moon', value: hours.some(({inputs}) => inputs.visibleMoonIllumination > 0) ? 'Up all night' : 'Below the horizon'}];
  }
  const relevantEvents = [{label: 'Moonset', time: moonset}, ...(moonrise < end ? [{label: 'Moonrise', time: moonrise}] : [])];
  return sortBy(relevantEvents, ['time'])
    .filter(({time}) => Number.isFinite(time))
    .map(({label, time}) => ({label, value: getEventFormatter(context).formatEvent(time)}));
};

const listNightDetails = (context: DetailContext): ActivityDetail[] => {
  const {hours, units} = context;
  const minSpread = findMinimum(hours.map(({inputs: {temp, dewPoint}}) => (temp === null || dewPoint === null ? null : temp - dewPoint)));
  return [
    {
      label: 'Dew risk',
      value: DEW_RISK_LEVELS.find(({maxSpread}) => minSpread !== null && minSpread <= maxSpread)?.label ?? MISSING_VALUE_TEXT,
    },
    {label: 'Coldest', value: formatQuantity(findMinimum(hours.map(({inputs}) => inputs.temp)), 'temp', units)},
    ...listMoonDetails(context),
  ];
};

const DETAIL_BUILDERS: Partial<Record<ActivityId, (context: DetailContext) => ActivityDetail[]>> = {
  cycle: listWindDetails,
  hike: listDaylightDetails,
  drone: () => [{label: 'Before you fly', value: 'Check airspace restrictions'}],
  photo: listLightDetails,
  stars: listNightDetails,
};

/** Facts that help with the activity but do not affect its score. */
export const listActivityDetails = (activityId: ActivityId, context: DetailContext): ActivityDetail[] =>
  DETAIL_BUILDERS[activityId]?.(context) ?? [];
