import {getCalendars, getLocales} from 'expo-localization';

import {UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';
import {RegionSettings} from 'services/RegionSettings';

const TEMPERATURE_UNITS = {celsius: 'C', fahrenheit: 'F'} as const;

export const readRegionSettings = (): RegionSettings => {
  const [{languageTag, regionCode, measurementSystem, temperatureUnit}] = getLocales();
  const [{timeZone, uses24hourClock}] = getCalendars();
  const units = UNITS_BY_MEASUREMENT_SYSTEM[measurementSystem ?? (regionCode === 'US' ? 'us' : 'metric')];
  return {
    languageTag,
    timezone: timeZone ?? 'UTC',
    units: temperatureUnit ? {...units, temp: TEMPERATURE_UNITS[temperatureUnit]} : units,
    uses24HourClock: uses24hourClock ?? true,
  };
};
