import {StyleSheet, ViewStyle} from 'react-native';

import {Colors, DARK_COLORS, LIGHT_COLORS} from 'theme/colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Sets a card or chip off from the background. */
  raisedSurface: ViewStyle;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  raisedSurface: {backgroundColor: LIGHT_COLORS.surface, boxShadow: '0 1px 3px rgba(21, 46, 87, 0.1)'},
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  raisedSurface: {backgroundColor: DARK_COLORS.surface, borderColor: DARK_COLORS.divider, borderWidth: StyleSheet.hairlineWidth},
};
