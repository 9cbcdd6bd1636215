import {HazardKind, Severity} from 'domain/hazards/hazard';

export const SEVERITY_FILL_COLORS: Record<Severity, string> = {
  minor: '#A9DBF8',
  moderate: '#F7C65E',
  severe: '#FFA45C',
  extreme: '#FF949E',
};

/** For a glyph or text on any of the fills. */
export const ON_SEVERITY_COLOR = '#2A1D00';

const LIGHT_ACCENT_COLORS: Record<Severity, string> = {minor: '#0B6199', moderate: '#8F5A00', severe: '#AE4B06', extreme: '#B8283C'};

/** For text and outlines on a surface or on the map. */
export const getSeverityAccentColor = (severity: Severity, isDark: boolean): string =>
  (isDark ? SEVERITY_FILL_COLORS : LIGHT_ACCENT_COLORS)[severity];

/** The side of the square in which the shapes are drawn. */
export const HAZARD_SHAPE_SIZE = 40;
export const HAZARD_GLYPH_SIZE = 19;

/** Each kind has its own outline, so that markers differ without their colour. */
export const HAZARD_SHAPES: Record<HazardKind, {path: string; glyphCenterY: number}> = {
  storm: {path: 'M20 4a16 16 0 1 0 0 32a16 16 0 1 0 0-32z', glyphCenterY: 20},
  alert: {path: 'M17.4 3.5a3 3 0 0 1 5.2 0l15.6 27a3 3 0 0 1-2.6 4.5H4.4a3 3 0 0 1-2.6-4.5z', glyphCenterY: 22.5},
  fire: {path: 'M17.9 2.4a3 3 0 0 1 4.2 0l15.5 15.5a3 3 0 0 1 0 4.2L22.1 37.6a3 3 0 0 1-4.2 0L2.4 22.1a3 3 0 0 1 0-4.2z', glyphCenterY: 20},
  flood: {path: 'M9 5.5h22A3.5 3.5 0 0 1 34.5 9v22a3.5 3.5 0 0 1-3.5 3.5H9A3.5 3.5 0 0 1 5.5 31V9A3.5 3.5 0 0 1 9 5.5z', glyphCenterY: 20},
  earthquake: {path: 'M11 4.5h18L38 20l-9 15.5H11L2 20z', glyphCenterY: 20},
};
