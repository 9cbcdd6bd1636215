import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import {FC} from 'react';

import {useTheme} from 'hooks/useTheme';
import {ColorToken} from 'theme/colors';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** Hidden from screen readers: the adjacent text or the enclosing control carries the meaning. */
export const Icon: FC<IconProps> = ({name, size = 24, color = 'text'}) => {
  const {colors} = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
};
