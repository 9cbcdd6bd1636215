/** Each weight is its own family, because Android ignores `fontWeight` for a font that is loaded at run time. */
export const FONT_FAMILIES = {regular: 'Lato_400Regular', bold: 'Lato_700Bold', black: 'Lato_900Black'} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

export const MAX_FONT_SCALE = 2;

export const TEXT_VARIANTS = {
  hero: {fontSize: 88, lineHeight: 92, weight: 'regular'},
  reading: {fontSize: 56, lineHeight: 64, weight: 'regular'},
  display: {fontSize: 32, lineHeight: 38, weight: 'black'},
  headline: {fontSize: 28, lineHeight: 34, weight: 'black'},
  title: {fontSize: 20, lineHeight: 26, weight: 'black'},
  body: {fontSize: 16, lineHeight: 22, weight: 'regular'},
  label: {fontSize: 14, lineHeight: 20, weight: 'regular'},
  footnote: {fontSize: 13, lineHeight: 18, weight: 'regular'},
  caption: {fontSize: 12, lineHeight: 16, weight: 'regular'},
} as const satisfies Record<string, {fontSize: number; lineHeight: number; weight: FontWeight}>;
export type TextVariant = keyof typeof TEXT_VARIANTS;
