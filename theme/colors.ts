export const LIGHT_COLORS = {
  background: '#F1F5FA',
  surface: '#FFFFFF',
  surfaceVariant: '#EDF1F7',
  divider: '#E0E6EF',
  outline: '#77869F',
  text: '#152E57',
  textSecondary: '#52637F',
  primary: '#096DD9',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3F0FE',
  onPrimaryContainer: '#0756AD',
  warningContainer: '#FFF0CF',
  onWarningContainer: '#5E3D00',
  statusPass: '#086E80',
  statusLimit: '#8F5A00',
  statusFail: '#B8283C',
  chartSecondary: '#AE4B06',
  chartNightFill: '#EBF0F8',
  /** Text and icons over a sky or a darkened photo. */
  onSky: '#FFFFFF',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorToken, string>;

export const DARK_COLORS: Colors = {
  background: '#0A1426',
  surface: '#15233D',
  surfaceVariant: '#213252',
  divider: '#283A5B',
  outline: '#7385A5',
  text: '#F1F5FC',
  textSecondary: '#A7B7D2',
  primary: '#7AB8FF',
  onPrimary: '#08203F',
  primaryContainer: '#1A3A68',
  onPrimaryContainer: '#B5D7FF',
  warningContainer: '#3D2F12',
  onWarningContainer: '#FFE2A3',
  statusPass: '#72DFDC',
  statusLimit: '#F7C65E',
  statusFail: '#FF949E',
  chartSecondary: '#FFB070',
  chartNightFill: '#0E1A30',
  onSky: '#FFFFFF',
};
