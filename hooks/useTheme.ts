import {createContext, useContext} from 'react';

import {LIGHT_THEME, Theme} from 'theme/themes';

export const ThemeContext = createContext<Theme>(LIGHT_THEME);

export const useTheme = (): Theme => useContext(ThemeContext);
