import {FC, PropsWithChildren} from 'react';

import {ThemeContext, useTheme} from 'hooks/useTheme';
import {SCENE_COLORS} from 'theme/sceneColors';
import {DARK_THEME, Theme} from 'theme/themes';

const {onSky} = DARK_THEME.colors;
const SKY_THEME: Theme = {
  ...DARK_THEME,
  colors: {...DARK_THEME.colors, text: onSky, textSecondary: onSky, primary: onSky},
  raisedSurface: {backgroundColor: SCENE_COLORS.shade, borderColor: SCENE_COLORS.outline, borderWidth: 1},
};

interface SkyThemeProps extends PropsWithChildren {
  isEnabled?: boolean;
}

/** Makes the text and icons of its children white, for use over a sky or a darkened photo. */
export const SkyTheme: FC<SkyThemeProps> = ({isEnabled = true, children}) => {
  const theme = useTheme();
  return <ThemeContext value={isEnabled ? SKY_THEME : theme}>{children}</ThemeContext>;
};
