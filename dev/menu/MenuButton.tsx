import {FC} from 'react';
import {StyleSheet, Text} from 'react-native';

import {Touchable} from 'components/core/Touchable';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

const BUTTON_LENGTH = 120;
// The width of the screens' margin, where they have no controls.
const BUTTON_THICKNESS = 16;

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: '55%',
    left: (BUTTON_THICKNESS - BUTTON_LENGTH) / 2,
    width: BUTTON_LENGTH,
    minHeight: BUTTON_THICKNESS,
    borderBottomLeftRadius: RADII.badge,
    borderBottomRightRadius: RADII.badge,
    transform: [{rotate: '-90deg'}],
  },
  label: {fontSize: 11, fontWeight: 'bold', textAlign: 'center'},
});

interface MenuButtonProps {
  isSampleWeather: boolean;
  onPress: () => void;
}

/** A tab on the left edge. It uses the system font, because it appears before the app has loaded its own. */
export const MenuButton: FC<MenuButtonProps> = ({isSampleWeather, onPress}) => {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={isSampleWeather ? 'Sample weather, developer menu' : 'Developer menu'}
      onPress={onPress}
      style={[styles.button, {backgroundColor: colors.warningContainer}]}>
      <Text allowFontScaling={false} style={[styles.label, {color: colors.onWarningContainer}]}>
        {isSampleWeather ? 'Sample weather' : 'Developer menu'}
      </Text>
    </Touchable>
  );
};
