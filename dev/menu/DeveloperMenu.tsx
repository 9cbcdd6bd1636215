import {FC, useCallback, useMemo, useState} from 'react';
import {Keyboard, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {listSampleLabels} from 'dev/environment/serviceSwitches';
import {MenuButton} from 'dev/menu/MenuButton';
import {MenuSheet, MenuSheetProps} from 'dev/menu/MenuSheet';
import {ThemeContext} from 'hooks/useTheme';
import {createPaperTheme} from 'theme/libraryThemes';
import {DARK_THEME, LIGHT_THEME} from 'theme/themes';

/** Has its own providers, because it is drawn over `App` and stays open while that restarts. */
export const DeveloperMenu: FC<Omit<MenuSheetProps, 'onClose'>> = props => {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const [isOpen, setIsOpen] = useState(false);

  const handleOpen = useCallback(() => {
    Keyboard.dismiss();
    setIsOpen(true);
  }, []);
  const handleClose = useCallback(() => setIsOpen(false), []);

  return (
    <ThemeContext value={theme}>
      <MenuButton sampleLabels={listSampleLabels(props.state)} onPress={handleOpen} />
      {isOpen && (
        <GestureHandlerRootView style={StyleSheet.absoluteFill}>
          <SafeAreaProvider>
            <PaperProvider theme={paperTheme}>
              <MenuSheet {...props} onClose={handleClose} />
            </PaperProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      )}
    </ThemeContext>
  );
};
