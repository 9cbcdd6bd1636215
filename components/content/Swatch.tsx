import {FC} from 'react';
import {View} from 'react-native';

import {useTheme} from 'hooks/useTheme';

const SWATCH_STYLE = {width: 12, height: 12, borderRadius: 3, borderWidth: 1};

interface SwatchProps {
  color: string;
}

/** A colour sample in a legend. The outline keeps it visible when `color` is close to the surface's. */
export const Swatch: FC<SwatchProps> = ({color}) => {
  const {colors} = useTheme();
  return <View style={[SWATCH_STYLE, {backgroundColor: color, borderColor: colors.outline}]} />;
};
