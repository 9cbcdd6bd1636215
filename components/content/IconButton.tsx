import {FC} from 'react';

import {Icon, IconName} from 'components/core/Icon';
import {Touchable} from 'components/core/Touchable';
import {useTheme} from 'hooks/useTheme';
import {ColorToken} from 'theme/colors';
import {RADII} from 'theme/layout';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  background?: ColorToken;
  isDisabled?: boolean;
}

export const IconButton: FC<IconButtonProps> = ({icon, label, onPress, color = 'primary', background, isDisabled}) => {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={{alignItems: 'center', borderRadius: RADII.pill, backgroundColor: background && colors[background]}}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
};
