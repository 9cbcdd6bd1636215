import {z} from 'zod';

export const unitsSchema = z.object({
  temp: z.enum(['C', 'F']),
  wind: z.enum(['kmh', 'mph', 'ms', 'kn']),
  rain: z.enum(['mm', 'in']),
  pressure: z.enum(['hPa', 'inHg']),
});
export type Units = z.infer<typeof unitsSchema>;

/** Values are stored in °C, km/h, mm, hPa, metres, percent or as a plain index, and converted only for display. */
export type Quantity = keyof Units | 'distance' | 'height' | 'percent' | 'index';

type UnitId = Units[keyof Units] | 'km' | 'mi' | 'm' | 'ft' | 'percent' | 'index';

/** A displayed value is the stored value × scale + offset. */
export interface DisplayUnit {
  /** "°C" or "km/h": names the unit in a heading or picker. */
  label: string;
  /** "°" or " km/h": follows a number. */
  suffix: string;
  scale: number;
  offset: number;
  decimalCount: number;
}

const defineUnit = (label: string, overrides: Partial<DisplayUnit> = {}): DisplayUnit => ({
  label,
  suffix: ` ${label}`,
  scale: 1,
  offset: 0,
  decimalCount: 0,
  ...overrides,
});

export const DISPLAY_UNITS: Record<UnitId, DisplayUnit> = {
  C: defineUnit('°C', {suffix: '°'}),
  F: defineUnit('°F', {suffix: '°', scale: 1.8, offset: 32}),
  kmh: defineUnit('km/h'),
  mph: defineUnit('mph', {scale: 1 / 1.609344}),
  ms: defineUnit('m/s', {scale: 1 / 3.6, decimalCount: 1}),
  kn: defineUnit('kn', {scale: 1 / 1.852}),
  mm: defineUnit('mm', {decimalCount: 1}),
  in: defineUnit('in', {scale: 1 / 25.4, decimalCount: 2}),
  hPa: defineUnit('hPa'),
  inHg: defineUnit('inHg', {scale: 1 / 33.8639, decimalCount: 2}),
  km: defineUnit('km', {scale: 1 / 1000, decimalCount: 1}),
  mi: defineUnit('mi', {scale: 1 / 1609.344, decimalCount: 1}),
  m: defineUnit('m', {decimalCount: 1}),
  ft: defineUnit('ft', {scale: 1 / 0.3048}),
  percent: defineUnit('%', {suffix: '%'}),
  index: defineUnit('', {suffix: ''}),
};

export const MISSING_VALUE_TEXT = '–';

export const METRIC_UNITS: Units = {temp: 'C', wind: 'kmh', rain: 'mm', pressure: 'hPa'};

export const UNITS_BY_MEASUREMENT_SYSTEM: Record<'metric' | 'uk' | 'us', Units> = {
  metric: METRIC_UNITS,
  uk: {...METRIC_UNITS, wind: 'mph'},
  us: {temp: 'F', wind: 'mph', rain: 'in', pressure: 'inHg'},
};

export const getDisplayUnit = (quantity: Quantity, units: Units): DisplayUnit => {
  switch (quantity) {
    case 'distance':
      return units.wind === 'mph' ? DISPLAY_UNITS.mi : DISPLAY_UNITS.km;
    case 'height':
      return units.rain === 'in' ? DISPLAY_UNITS.ft : DISPLAY_UNITS.m;
    case 'percent':
    case 'index':
      return DISPLAY_UNITS[quantity];
    default:
      return DISPLAY_UNITS[units[quantity]];
  }
};

export const convertToDisplayUnit = (storedValue: number, quantity: Quantity, units: Units): number => {
  const {scale, offset} = getDisplayUnit(quantity, units);
  return storedValue * scale + offset;
};

/** The converted number without its unit: "38". */
export const formatNumber = (
  storedValue: number | null,
  quantity: Quantity,
  units: Units,
  decimalCount: number = getDisplayUnit(quantity, units).decimalCount,
): string => {
  if (storedValue === null) {
    return MISSING_VALUE_TEXT;
  }
  // toFixed keeps the sign of a negative value that rounds to zero; the second pass removes it.
  return Number(convertToDisplayUnit(storedValue, quantity, units).toFixed(decimalCount)).toFixed(decimalCount);
};

/** The converted number with its unit: "38 km/h" or "16°". */
export const formatQuantity = (storedValue: number | null, quantity: Quantity, units: Units, decimalCount?: number): string =>
  storedValue === null
    ? MISSING_VALUE_TEXT
    : formatNumber(storedValue, quantity, units, decimalCount) + getDisplayUnit(quantity, units).suffix;

/** The size of a difference between two stored values, without its sign: "1.8°" for -1 °C in Fahrenheit. */
export const formatDifference = (storedDifference: number, quantity: Quantity, units: Units, decimalCount?: number): string => {
  const unit = getDisplayUnit(quantity, units);
  return Math.abs(storedDifference * unit.scale).toFixed(decimalCount ?? unit.decimalCount) + unit.suffix;
};

/** A distance in whole kilometres or miles: "8 km". */
export const formatDistanceKm = (distanceKm: number, units: Units): string => formatQuantity(distanceKm * 1000, 'distance', units, 0);
