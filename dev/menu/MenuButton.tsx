import {FC} from 'react';
import {StyleSheet, Text} from 'react-native';

import {Touchable} from 'components/core/Touchable';
import {useTheme} from 'hooks/useTheme';
import {RADII} from 'theme/layout';

const MENU_LABEL = 'Developer menu';
const LABEL_LENGTH = 112;
// The width of the screens' margin, where they have no controls.
const BUTTON_THICKNESS = 16;

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: BUTTON_THICKNESS,
    borderBottomLeftRadius: RADII.badge,
    borderBottomRightRadius: RADII.badge,
    transform: [{rotate: '-90deg'}],
  },
  label: {width: LABEL_LENGTH, fontSize: 11, fontWeight: 'bold', textAlign: 'center'},
});

interface MenuButtonProps {
  sampleLabels: string[];
  onPress: () => void;
}

/** A tab on the left edge. It uses the system font, because it appears before the app has loaded its own. */
export const MenuButton: FC<MenuButtonProps> = ({sampleLabels, onPress}) => {
  const {colors} = useTheme();
  const labels = sampleLabels.length > 0 ? sampleLabels : [MENU_LABEL];
  const width = labels.length * LABEL_LENGTH;
  return (
    <Touchable
      aria-label={[...sampleLabels, MENU_LABEL].join(', ')}
      onPress={onPress}
      style={[styles.button, {width, left: (BUTTON_THICKNESS - width) / 2, backgroundColor: colors.warningContainer}]}>
      {labels.map(label => (
        <Text key={label} allowFontScaling={false} style={[styles.label, {color: colors.onWarningContainer}]}>
          {label}
        </Text>
      ))}
    </Touchable>
  );
};
