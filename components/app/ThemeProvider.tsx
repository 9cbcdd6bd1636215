import {FC, PropsWithChildren, useMemo} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';

import {ThemeContext} from 'hooks/useTheme';
import {useGetSelectedDashboardQuery} from 'store/dashboardsApi';
import {createPaperTheme} from 'theme/libraryThemes';
import {DARK_THEME, LIGHT_THEME} from 'theme/themes';

/** Applies the selected location's theme to the whole app. */
export const ThemeProvider: FC<PropsWithChildren> = ({children}) => {
  const systemScheme = useColorScheme();
  const themeMode = useGetSelectedDashboardQuery().data?.dashboard.themeMode ?? 'system';
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  const theme = scheme === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperProvider theme={paperTheme}>{children}</PaperProvider>
    </ThemeContext>
  );
};
