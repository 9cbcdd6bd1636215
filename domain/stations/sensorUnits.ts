import {isNotNil} from 'es-toolkit';

type Converter = (value: number) => number;

const multiplyBy =
  (factor: number): Converter =>
  value =>
    value * factor;

const keepValue = multiplyBy(1);
const convertFahrenheit: Converter = value => (value - 32) / 1.8;
const convertBeaufort: Converter = force => 3.01 * force ** 1.5;
const convertMiles = multiplyBy(1.609344);
const convertNauticalMiles = multiplyBy(1.852);

/** Converters to the stored unit, by the lower-case spelling of the unit without any degree sign. */
const CONVERTERS = {
  temp: {c: keepValue, '℃': keepValue, f: convertFahrenheit, '℉': convertFahrenheit},
  speed: {
    'km/h': keepValue,
    'm/s': multiplyBy(3.6),
    mph: convertMiles,
    knots: convertNauticalMiles,
    'ft/s': multiplyBy(1.09728),
    fpm: multiplyBy(0.018288),
    bft: convertBeaufort,
  },
  pressure: {hpa: keepValue, inhg: multiplyBy(33.86389), mmhg: multiplyBy(1.333224)},
  rainRate: {'mm/hr': keepValue, 'in/hr': multiplyBy(25.4)},
  distance: {km: keepValue, mi: convertMiles, nmi: convertNauticalMiles},
  dimensionless: {'': keepValue, '%': keepValue},
} satisfies Record<string, Record<string, Converter>>;

export type SensorQuantity = keyof typeof CONVERTERS;

/** Null for a missing value or an unknown unit. */
export const convertSensorValue = (value: number | null, unit: string, quantity: SensorQuantity): number | null => {
  const converters: Record<string, Converter> = CONVERTERS[quantity];
  // Ecowitt's cloud writes the ordinal indicator, U+00BA, for the degree sign.
  const unitKey = unit.replace(/[\s°º]/g, '').toLowerCase();
  const convertValue = Object.hasOwn(converters, unitKey) ? converters[unitKey] : undefined;
  const storedValue = value === null || convertValue === undefined ? null : convertValue(value);
  return Number.isFinite(storedValue) ? storedValue : null;
};

/** Parses a number that is followed by its unit, such as "0.4 m/s" or "71%". Null for a placeholder such as "--.-". */
export const parseSensorValue = (text: string | undefined, quantity: SensorQuantity): number | null => {
  const [, digits, unit = ''] = /^\s*(-?\d{1,9}(?:\.\d+)?)(.*)$/.exec(text ?? '') ?? [];
  return digits === undefined ? null : convertSensorValue(Number(digits), unit, quantity);
};

export const parseStrikeCount = (text: string | undefined): number => Math.max(0, Math.round(parseSensorValue(text, 'dimensionless') ?? 0));

/** A station can have two rain gauges, of which the unused one reports a constant 0. */
export const selectRainRate = (gaugeRates: (number | null)[]): number | null => {
  const knownRates = gaugeRates.filter(isNotNil);
  return knownRates.length === 0 ? null : Math.max(...knownRates);
};
