import {Quantity} from 'domain/units';

export const RULE_VARIABLES = [
  'temp',
  'apparentTemp',
  'rainProb',
  'precipitation',
  'wind',
  'gust',
  'uv',
  'visibility',
  'cloud',
  'lowMidCloud',
  'sunAltitudeMin',
  'sunAltitudeMax',
  'goldenBlueMinutes',
  'visibleMoonIllumination',
  'hasIceRisk',
  'hasThunderstorm',
  'hasSevereAlert',
] as const;
export type RuleVariable = (typeof RULE_VARIABLES)[number];

/** The values that a user can give a rule's bounds, in stored units. A limit outside them counts as no limit. */
export interface VariableScale {
  quantity: Quantity;
  min: number;
  max: number;
}

interface VariableDefinition {
  label: string;
  /** Completes "no … data" where the label in lower case does not. */
  dataName?: string;
  /** A hazard's value is 0 or 1. */
  kind: 'weather' | 'sun' | 'moon' | 'hazard';
  /** Only rules of a variable with a scale can be edited. */
  scale?: VariableScale;
  /** Follows the value of a variable that has no scale. */
  suffix?: string;
  tooLowLabel?: string;
  tooHighLabel?: string;
  /** A noun phrase that completes "ECMWF has …". */
  describeValue: (valueText: string) => string;
}

const TEMPERATURE_SCALE: VariableScale = {quantity: 'temp', min: -40, max: 50};
const WIND_SCALE: VariableScale = {quantity: 'wind', min: 0, max: 120};
const PERCENT_SCALE: VariableScale = {quantity: 'percent', min: 0, max: 100};

const SUN_ALTITUDE: VariableDefinition = {
  label: 'Sun height',
  kind: 'sun',
  suffix: '°',
  tooLowLabel: 'Too dark',
  tooHighLabel: 'Not dark enough',
  describeValue: text => `a sun height of ${text}`,
};

export const VARIABLE_DEFINITIONS: Record<RuleVariable, VariableDefinition> = {
  temp: {
    label: 'Temperature',
    kind: 'weather',
    scale: TEMPERATURE_SCALE,
    tooLowLabel: 'Too cold',
    tooHighLabel: 'Too warm',
    describeValue: text => `a temperature of ${text}`,
  },
  apparentTemp: {
    label: 'Feels like',
    kind: 'weather',
    scale: TEMPERATURE_SCALE,
    tooLowLabel: 'Feels too cold',
    tooHighLabel: 'Feels too hot',
    describeValue: text => `air that feels like ${text}`,
  },
  rainProb: {
    label: 'Rain chance',
    kind: 'weather',
    scale: PERCENT_SCALE,
    tooHighLabel: 'Rain too likely',
    describeValue: text => `a rain chance of ${text}`,
  },
  precipitation: {
    label: 'Rainfall',
    kind: 'weather',
    scale: {quantity: 'rain', min: 0, max: 10},
    tooHighLabel: 'Too wet',
    describeValue: text => `${text} of rain or snow in an hour`,
  },
  wind: {label: 'Wind', kind: 'weather', scale: WIND_SCALE, tooHighLabel: 'Too windy', describeValue: text => `wind of ${text}`},
  gust: {
    label: 'Gusts',
    dataName: 'gust',
    kind: 'weather',
    scale: WIND_SCALE,
    tooHighLabel: 'Too gusty',
    describeValue: text => `gusts of ${text}`,
  },
  uv: {
    label: 'UV index',
    kind: 'weather',
    scale: {quantity: 'index', min: 0, max: 15},
    tooHighLabel: 'Too much UV',
    describeValue: text => `a UV index of ${text}`,
  },
  visibility: {
    label: 'Visibility',
    kind: 'weather',
    scale: {quantity: 'distance', min: 0, max: 20_000},
    tooLowLabel: 'Too foggy',
    describeValue: text => `visibility of ${text}`,
  },
  cloud: {label: 'Cloud', kind: 'weather', scale: PERCENT_SCALE, tooHighLabel: 'Too cloudy', describeValue: text => `${text} cloud`},
  lowMidCloud: {
    label: 'Low and mid cloud',
    kind: 'weather',
    scale: PERCENT_SCALE,
    tooHighLabel: 'Too cloudy',
    describeValue: text => `${text} low or mid cloud`,
  },
  sunAltitudeMin: SUN_ALTITUDE,
  sunAltitudeMax: SUN_ALTITUDE,
  goldenBlueMinutes: {
    label: 'Golden or blue light',
    kind: 'sun',
    suffix: ' min',
    tooLowLabel: 'No golden light',
    describeValue: text => `${text} of golden or blue light`,
  },
  visibleMoonIllumination: {
    label: 'Moonlight',
    kind: 'moon',
    scale: PERCENT_SCALE,
    tooHighLabel: 'Moon too bright',
    describeValue: text => `a moon that is ${text} lit`,
  },
  hasIceRisk: {label: 'Ice risk', kind: 'hazard', tooHighLabel: 'Possibly icy', describeValue: () => 'a risk of ice'},
  hasThunderstorm: {label: 'Thunder', kind: 'hazard', tooHighLabel: 'Lightning risk', describeValue: () => 'thunderstorms'},
  hasSevereAlert: {label: 'Severe alerts', kind: 'hazard', tooHighLabel: 'Official alert', describeValue: () => 'a severe weather alert'},
};
