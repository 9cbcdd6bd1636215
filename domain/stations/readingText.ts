import {formatCompassDirection} from 'domain/compass';
import {Observation} from 'domain/stations/observation';
import {StationLightning} from 'domain/stations/reading';
import {Instant} from 'domain/time/instant';
import {formatNumber, getDisplayUnit, MISSING_VALUE_TEXT, Quantity, Units} from 'domain/units';

export interface ReadingText {
  label: string;
  valueText: string;
  /** " km/h", or empty for a missing value. */
  unitText: string;
}

const formatReading = (label: string, value: number | null, quantity: Quantity, units: Units, decimalCount?: number): ReadingText => ({
  label,
  valueText: formatNumber(value, quantity, units, decimalCount),
  unitText: value === null ? '' : `${getDisplayUnit(quantity, units).suffix}${quantity === 'rain' ? '/h' : ''}`,
});

export const formatObservation = (
  {humidity, windSpeed, windDir, windGust, pressure, rainRate, uv}: Observation,
  units: Units,
): ReadingText[] => [
  formatReading('Humidity', humidity, 'percent', units),
  // In a calm, the vane keeps its last direction.
  formatReading(windDir === null || windSpeed === 0 ? 'Wind' : `Wind ${formatCompassDirection(windDir)}`, windSpeed, 'wind', units),
  formatReading('Gusts', windGust, 'wind', units),
  formatReading('Pressure', pressure, 'pressure', units),
  formatReading('Rain', rainRate, 'rain', units),
  formatReading('UV index', uv, 'index', units),
];

interface LightningFormat {
  units: Units;
  /** The count of an earlier day's reading says nothing about today. */
  isReadingFromToday: boolean;
  formatTime: (time: Instant) => string;
}

export const formatLightning = (
  {count, km, lastStrike}: StationLightning,
  {units, isReadingFromToday, formatTime}: LightningFormat,
): ReadingText[] => [
  formatReading('Strikes today', isReadingFromToday ? count : null, 'index', units),
  formatReading('Distance', km === null ? null : km * 1000, 'distance', units, 0),
  {label: 'Last strike', valueText: lastStrike === null ? MISSING_VALUE_TEXT : formatTime(lastStrike), unitText: ''},
];
