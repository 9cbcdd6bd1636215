/** The sky has the same colours in both themes. */
export const SKY_LIGHT_COLORS = {
  day: '#BBDEFB',
  golden: '#FFC14D',
  blue: '#4C8DF0',
  civil: '#8AA4DC',
  nautical: '#55679F',
  astronomical: '#33426F',
  night: '#060D22',
};

/** Too pale for a light surface by itself: outline it with the weather icons' `sun` colour. */
export const SUN_FILL_COLOR = '#FFC94D';

export const MOON_COLORS = {lit: '#F6EFD5', unlit: '#2B3A67'};
