import {getCalendars, getLocales} from 'expo-localization';

import {UNITS_BY_MEASUREMENT_SYSTEM} from 'domain/units';
import {RegionSettings} from 'services/RegionSettings';

const TEMPERATURE_UNITS = {celsius: 'C', fahrenheit: 'F'} as const;

export const readRegionSettings = (): RegionSettings => {
  const [{languageTag, regionCode, measurementSystem, temperatureUnit}] = getLocales();
  const units = UNITS_BY_MEASUREMENT_SYSTEM[measurementSystem ?? (regionCode === 'US' ? 'us' : 'metric')];
  return {
    languageTag,
    units: temperatureUnit ? {...units, temp: TEMPERATURE_UNITS[temperatureUnit]} : units,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
};
