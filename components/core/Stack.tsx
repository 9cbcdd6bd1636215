import {FC} from 'react';
import {View, ViewProps, ViewStyle} from 'react-native';

import {useTheme} from 'hooks/useTheme';
import {ColorToken} from 'theme/colors';
import {RADII, Spacing} from 'theme/layout';

export interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  paddingHorizontal?: Spacing;
  paddingVertical?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
  background?: ColorToken;
  radius?: keyof typeof RADII;
}

export const Column: FC<StackProps> = ({
  gap,
  padding,
  paddingHorizontal,
  paddingVertical,
  align,
  justify,
  flex,
  background,
  radius,
  style,
  ...viewProps
}) => {
  const {colors} = useTheme();
  const layoutStyle: ViewStyle = {
    gap,
    padding,
    paddingHorizontal,
    paddingVertical,
    flex,
    alignItems: align,
    justifyContent: justify,
    backgroundColor: background && colors[background],
    borderRadius: radius && RADII[radius],
  };
  return <View style={[layoutStyle, style]} {...viewProps} />;
};

interface RowProps extends StackProps {
  wrap?: boolean;
}

export const Row: FC<RowProps> = ({align = 'center', wrap = false, style, ...stackProps}) => (
  <Column align={align} style={[{flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap'}, style]} {...stackProps} />
);
