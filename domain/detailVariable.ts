/** The variables that have a detail screen and a chart card. */
export const DETAIL_VARIABLES = ['temperature', 'rain', 'wind', 'uv', 'pressure', 'cloud'] as const;
export type DetailVariable = (typeof DETAIL_VARIABLES)[number];
