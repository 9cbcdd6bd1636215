import {FC, useCallback} from 'react';
import {ActivityIndicator} from 'react-native-paper';

import {Icon, IconName} from 'components/core/Icon';
import {Row} from 'components/core/Stack';
import {Touchable} from 'components/core/Touchable';
import {Text} from 'components/text/Text';
import {useTheme} from 'hooks/useTheme';
import {ColorToken} from 'theme/colors';
import {RADII} from 'theme/layout';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive';

const VARIANT_COLORS: Record<ButtonVariant, {background?: ColorToken; foreground: ColorToken}> = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  secondary: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  text: {foreground: 'primary'},
  destructive: {foreground: 'statusFail'},
};

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  variant?: ButtonVariant;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** Paper's button truncates its label to one line, which clips large text. */
export const Button: FC<ButtonProps> = ({label, onPress, variant = 'primary', icon, isBusy = false, isDisabled = false}) => {
  const {colors} = useTheme();
  const {background, foreground} = VARIANT_COLORS[variant];
  const handlePress = useCallback(() => void onPress(), [onPress]);

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={handlePress}
      style={{backgroundColor: background && colors[background], borderRadius: RADII.control}}>
      <Row gap={8} justify="center" paddingHorizontal={background ? 16 : 8} paddingVertical={12}>
        {isBusy ? <ActivityIndicator size={18} color={colors[foreground]} /> : icon && <Icon name={icon} size={20} color={foreground} />}
        <Text weight="bold" color={foreground} align="center">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
};
