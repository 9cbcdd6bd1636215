import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {StatusBar} from 'expo-status-bar';
import {FC, PropsWithChildren, ReactNode, useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, ScrollViewProps} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Column} from 'components/core/Stack';
import {useTheme} from 'hooks/useTheme';

interface ScreenProps extends PropsWithChildren {
  /** Fills the screen behind the content, under the status bar too. */
  backdrop?: ReactNode;
  /** Makes the status bar light in both themes. */
  isBackdropDark?: boolean;
}

/** The frame of every screen: keeps its content clear of the status bar, display cutouts and the keyboard. */
export const Screen: FC<ScreenProps> = ({backdrop, isBackdropDark = false, children}) => {
  const {isDark} = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <Column flex={1} background="background">
      {isFocused && <StatusBar style={isDark || isBackdropDark ? 'light' : 'dark'} />}
      {backdrop}
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{flex: 1, paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right}}>
        {children}
      </KeyboardAvoidingView>
    </Column>
  );
};

/** A screen's scrolling content, with the standard margins. */
export const ScreenScrollView: FC<ScrollViewProps> = props => {
  const insets = useSafeAreaInsets();
  // The tab bar already covers the bottom inset.
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = 16 + (hasTabBar ? 0 : insets.bottom);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{gap: 12, paddingHorizontal: 16, paddingTop: 4, paddingBottom}}
      {...props}
    />
  );
};
