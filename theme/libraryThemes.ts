import {DefaultTheme, Theme as NavigationTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme, MD3Theme} from 'react-native-paper';

import {Theme} from 'theme/themes';
import {FONT_FAMILIES} from 'theme/typography';

export const createPaperTheme = ({isDark, colors}: Theme): MD3Theme => {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const overlayColor = isDark ? colors.surfaceVariant : colors.surface;
  return {
    ...baseTheme,
    fonts: configureFonts({config: {fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0}}),
    colors: {
      ...baseTheme.colors,
      ...colors,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      onBackground: colors.text,
      onSurface: colors.text,
      onSurfaceVariant: colors.textSecondary,
      outlineVariant: colors.divider,
      error: colors.statusFail,
      inverseSurface: colors.text,
      inverseOnSurface: colors.surface,
      backdrop: 'rgba(10, 20, 38, 0.6)',
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: overlayColor,
        level3: colors.surface,
        level4: overlayColor,
        level5: overlayColor,
      },
    },
  };
};

export const createNavigationTheme = ({isDark, colors}: Theme): NavigationTheme => ({
  dark: isDark,
  fonts: DefaultTheme.fonts,
  colors: {
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.divider,
    notification: colors.statusFail,
  },
});
