import {compact, uniq} from 'es-toolkit';

import {isSunUp} from 'domain/astronomy/sunAltitude';
import {ConditionKind, getCondition} from 'domain/condition';
import {findHourAt, Forecast, listUpcomingHours} from 'domain/forecast';
import {getLocationTitle, Location} from 'domain/location';
import {findNextRain} from 'domain/summary/nextRain';
import {HOUR_MS, Instant} from 'domain/time/instant';
import {createTimeFormatter} from 'domain/time/timeFormatter';
import {formatQuantity, Units} from 'domain/units';
import {formatLocationUrl} from 'domain/widgets/locationUrl';
import {NO_LOCATION_CONTENT, WidgetContent, WidgetEntry, WidgetIcon} from 'domain/widgets/widgetContent';
import {describeWidgetOutlook} from 'domain/widgets/widgetOutlook';

// iOS renders every entry in advance, within the small memory limit of a widget extension.
const MAX_HOUR_COUNT = 72;

const DAYTIME_ICONS: Record<ConditionKind, WidgetIcon> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  fog: 'weather-fog',
  drizzle: 'weather-rainy',
  rain: 'weather-pouring',
  showers: 'weather-partly-rainy',
  freezingRain: 'weather-snowy-rainy',
  snow: 'weather-snowy',
  thunderstorm: 'weather-lightning',
};

const NIGHTTIME_ICONS: Record<ConditionKind, WidgetIcon> = {
  ...DAYTIME_ICONS,
  clear: 'weather-night',
  partlyCloudy: 'weather-night-partly-cloudy',
  showers: 'weather-rainy',
};

export interface WidgetConfiguration {
  location: Location;
  units: Units;
  uses24HourClock: boolean;
}

const createNoForecastContent = (location: Location): WidgetContent => ({
  ...NO_LOCATION_CONTENT,
  headline: 'No forecast',
  outlook: 'Tap to update',
  shortOutlook: 'Update',
  locationName: getLocationTitle(location),
  url: formatLocationUrl(location.id),
});

export const createWidgetContent = (
  {location, units, uses24HourClock}: WidgetConfiguration,
  forecast: Forecast | undefined,
  time: Instant,
): WidgetContent => {
  const hour = forecast && findHourAt(forecast, time);
  if (forecast === undefined || hour === undefined) {
    return createNoForecastContent(location);
  }
  // The content stays for the whole hour, so the middle of the hour decides between sun and moon.
  const isDaytime = isSunUp(hour.time + HOUR_MS / 2, location);
  const icons = isDaytime ? DAYTIME_ICONS : NIGHTTIME_ICONS;
  const condition = getCondition(hour.weatherCode, isDaytime);
  const temperature = formatQuantity(hour.temp, 'temp', units);
  const timeFormatter = createTimeFormatter(location.timezone, uses24HourClock);
  return {
    icon: condition === null ? 'thermometer' : icons[condition.kind],
    temperature,
    headline: compact([temperature, condition?.label]).join(' '),
    ...describeWidgetOutlook(findNextRain(forecast, time), time, location.timezone, timeFormatter),
    locationName: getLocationTitle(location),
    url: formatLocationUrl(location.id),
  };
};

/** An entry for `now` and for each later forecast hour. The last entry stays on screen indefinitely, so it has no weather. */
export const createWidgetTimeline = (
  configuration: WidgetConfiguration | null,
  forecast: Forecast | undefined,
  now: Instant,
): WidgetEntry[] => {
  if (configuration === null) {
    return [{time: now, content: NO_LOCATION_CONTENT}];
  }
  const hours = forecast === undefined ? [] : listUpcomingHours(forecast, now).slice(0, MAX_HOUR_COUNT);
  // The end of each hour is included so that a gap in the forecast gets an entry.
  const hourBounds = hours.flatMap(({time}) => [time, time + HOUR_MS]);
  const times = uniq([now, ...hourBounds.filter(time => time > now)]);
  return times.map(time => ({
    time,
    content: time === times.at(-1) ? createNoForecastContent(configuration.location) : createWidgetContent(configuration, forecast, time),
  }));
};
