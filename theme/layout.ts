/** The spacing scale, in points. */
export type Spacing = 0 | 2 | 4 | 8 | 12 | 16 | 24;

export const RADII = {cell: 6, badge: 8, control: 12, card: 16, sheet: 24, pill: 999} as const;

export const MIN_TARGET_SIZE = 44;
