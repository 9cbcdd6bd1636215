export type ConditionKind =
  'clear' | 'partlyCloudy' | 'overcast' | 'fog' | 'drizzle' | 'rain' | 'showers' | 'freezingRain' | 'snow' | 'thunderstorm';

export interface Condition {
  kind: ConditionKind;
  label: string;
}

const CONDITIONS_BY_WMO_CODE: Record<number, Condition & {daytimeLabel?: string}> = {
  0: {kind: 'clear', label: 'Clear', daytimeLabel: 'Sunny'},
  1: {kind: 'partlyCloudy', label: 'Mostly clear', daytimeLabel: 'Mostly sunny'},
  2: {kind: 'partlyCloudy', label: 'Partly cloudy'},
  3: {kind: 'overcast', label: 'Overcast'},
  45: {kind: 'fog', label: 'Fog'},
  48: {kind: 'fog', label: 'Freezing fog'},
  51: {kind: 'drizzle', label: 'Light drizzle'},
  53: {kind: 'drizzle', label: 'Drizzle'},
  55: {kind: 'drizzle', label: 'Heavy drizzle'},
  56: {kind: 'freezingRain', label: 'Freezing drizzle'},
  57: {kind: 'freezingRain', label: 'Heavy freezing drizzle'},
  61: {kind: 'rain', label: 'Light rain'},
  63: {kind: 'rain', label: 'Rain'},
  65: {kind: 'rain', label: 'Heavy rain'},
  66: {kind: 'freezingRain', label: 'Freezing rain'},
  67: {kind: 'freezingRain', label: 'Heavy freezing rain'},
  71: {kind: 'snow', label: 'Light snow'},
  73: {kind: 'snow', label: 'Snow'},
  75: {kind: 'snow', label: 'Heavy snow'},
  77: {kind: 'snow', label: 'Snow grains'},
  80: {kind: 'showers', label: 'Light showers'},
  81: {kind: 'showers', label: 'Showers'},
  82: {kind: 'showers', label: 'Heavy showers'},
  85: {kind: 'snow', label: 'Snow showers'},
  86: {kind: 'snow', label: 'Heavy snow showers'},
  95: {kind: 'thunderstorm', label: 'Thunderstorm'},
  96: {kind: 'thunderstorm', label: 'Thunderstorm with hail'},
  99: {kind: 'thunderstorm', label: 'Thunderstorm with hail'},
};

/** Null for a missing or unknown code. */
export const getCondition = (weatherCode: number | null, isDaytime: boolean): Condition | null => {
  const condition = weatherCode === null ? undefined : CONDITIONS_BY_WMO_CODE[weatherCode];
  if (condition === undefined) {
    return null;
  }
  return {kind: condition.kind, label: isDaytime ? (condition.daytimeLabel ?? condition.label) : condition.label};
};

const DRY_KINDS: ConditionKind[] = ['clear', 'partlyCloudy', 'overcast', 'fog'];

export const isPrecipitation = (condition: Condition | null): boolean => condition !== null && !DRY_KINDS.includes(condition.kind);
