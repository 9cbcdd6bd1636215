import {formatCompassDirection} from 'domain/compass';
import {countStrikesNear, Strike} from 'domain/map/lightning';
import {LayerValue} from 'domain/map/mapLayer';
import {describeIntensity, formatRainRate, getRainRateUnitLabel, MIN_RAIN_RATE} from 'domain/nowcast/rainRate';
import {Position} from 'domain/position';
import {Instant} from 'domain/time/instant';
import {formatNumber, formatQuantity, getDisplayUnit, Quantity, Units} from 'domain/units';

const NEARBY_STRIKE_RADIUS_METERS = 10_000;

// On the map, the quantity "rain" is a rate.

export const getLegendUnitLabel = (quantity: Quantity, units: Units): string =>
  quantity === 'rain' ? getRainRateUnitLabel(units) : getDisplayUnit(quantity, units).label;

/** "1", "2.5" or "0.10", without the unit. Rain that rounds to zero is "Trace", because 0 would mean dry. */
export const formatLegendValue = (value: number, quantity: Quantity, units: Units): string => {
  const text = formatNumber(value, quantity, units);
  return quantity === 'rain' && value > 0 && Number(text) === 0 ? 'Trace' : text.replace(/\.0$/, '');
};

/** "Rain, 2.5 mm/h", "24 km/h from NW" or "1018 hPa". */
export const describeLayerValue = ({value, windDir, isSnow}: LayerValue, quantity: Quantity, units: Units): string => {
  if (value === null) {
    return 'No data here';
  }
  if (quantity === 'rain') {
    return value < MIN_RAIN_RATE ? 'Dry' : `${describeIntensity(value, isSnow)}, ${formatRainRate(value, units)}`;
  }
  return formatQuantity(value, quantity, units) + (windDir === null ? '' : ` from ${formatCompassDirection(windDir)}`);
};

/** "3 strikes within 10 km" */
export const describeNearbyStrikes = (strikes: Strike[], position: Position, time: Instant, units: Units): string => {
  const strikeCount = countStrikesNear(strikes, position, NEARBY_STRIKE_RADIUS_METERS, time);
  const countText = ['None detected', '1 strike'][strikeCount] ?? `${strikeCount} strikes`;
  return `${countText} within ${formatQuantity(NEARBY_STRIKE_RADIUS_METERS, 'distance', units, 0)}`;
};
