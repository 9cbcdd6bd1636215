import {capitalize} from 'es-toolkit';

import {formatNumber, getDisplayUnit, Units} from 'domain/units';

// Rates are in mm/h of water.

/** The lowest rate that the map draws. */
export const MIN_RAIN_RATE = 0.1;
const MAX_LIGHT_RAIN_RATE = 1;
export const MIN_HEAVY_RAIN_RATE = 10;

/** "Light rain", "Snow" or "Heavy rain". */
export const describeIntensity = (rainRate: number, isSnow: boolean): string => {
  const noun = isSnow ? 'snow' : 'rain';
  if (rainRate < MAX_LIGHT_RAIN_RATE) {
    return `Light ${noun}`;
  }
  return rainRate < MIN_HEAVY_RAIN_RATE ? capitalize(noun) : `Heavy ${noun}`;
};

/** "mm/h" */
export const getRainRateUnitLabel = (units: Units): string => `${getDisplayUnit('rain', units).label}/h`;

/** Adds a decimal where light rain would be rounded to 0.00 inches. */
const formatRainRateNumber = (rainRate: number, units: Units): string => {
  const text = formatNumber(rainRate, 'rain', units);
  return Number(text) > 0 ? text : formatNumber(rainRate, 'rain', units, getDisplayUnit('rain', units).decimalCount + 1);
};

/** "2.5 mm/h" */
export const formatRainRate = (rainRate: number, units: Units): string =>
  `${formatRainRateNumber(rainRate, units)} ${getRainRateUnitLabel(units)}`;
