const LIGHT_MAP_COLORS = {
  sea: '#D5E1EC',
  land: '#F8F7F2',
  urbanArea: '#ECE8DB',
  road: '#E0DBCB',
  // Outlines are drawn above the weather, so they are translucent instead of pale.
  coastline: 'rgba(52, 82, 122, 0.7)',
  countryBorder: 'rgba(52, 66, 96, 0.65)',
  regionBorder: 'rgba(52, 66, 96, 0.25)',
  townLabel: '#3A4C6B',
  locationHalo: 'rgba(9, 109, 217, 0.25)',
};

export type MapColors = typeof LIGHT_MAP_COLORS;

const DARK_MAP_COLORS: MapColors = {
  sea: '#08111F',
  land: '#1B2943',
  urbanArea: '#233352',
  road: '#2E4063',
  coastline: 'rgba(150, 176, 224, 0.62)',
  countryBorder: 'rgba(190, 205, 235, 0.55)',
  regionBorder: 'rgba(190, 205, 235, 0.22)',
  townLabel: '#C9D5EA',
  locationHalo: 'rgba(122, 184, 255, 0.3)',
};

export const getMapColors = (isDark: boolean): MapColors => (isDark ? DARK_MAP_COLORS : LIGHT_MAP_COLORS);

export const FLOATING_SHADOW = '0 2px 10px rgba(10, 20, 38, 0.24)';

/** A bolt of 20 points around the origin. */
export const STRIKE_PATH = 'M2.5-9L-5.5 1.5h4.5L-2.5 9L5.5-1.5H1z';
export const STRIKE_OUTLINE_COLOR = '#2A1D00';

/** One for each age band, newest first. */
export const STRIKE_STYLES = [
  {color: '#FFE14A', scale: 1},
  {color: '#FF9A3D', scale: 0.75},
  {color: '#C98BD9', scale: 0.55},
];

/** Matches the lines with which the server's tiles mark snow. */
export const SNOW_HATCH_COLOR = 'rgba(75, 53, 133, 0.6)';
