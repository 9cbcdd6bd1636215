import {FC} from 'react';
import {View, ViewStyle} from 'react-native';

import {Text, TextProps} from 'components/text/Text';
import {useFontScale} from 'hooks/useFontScale';
import {useTheme} from 'hooks/useTheme';
import {ColorToken} from 'theme/colors';
import {RADII} from 'theme/layout';

/** Larger labels would cover the plot. The readout above it scales fully. */
const MAX_CHART_FONT_SCALE = 1.3;

export const useChartFontScale = (): number => Math.min(useFontScale(), MAX_CHART_FONT_SCALE);

interface ChartLabelProps extends Pick<TextProps, 'color' | 'weight'> {
  text: string;
  /** The box within the chart in which the text is centred. */
  frame: Pick<ViewStyle, 'left' | 'right' | 'top' | 'width' | 'height'>;
  background?: ColorToken;
}

export const ChartLabel: FC<ChartLabelProps> = ({text, frame, background, color = 'textSecondary', weight}) => {
  const {colors} = useTheme();
  return (
    <View style={[{position: 'absolute', alignItems: 'center', justifyContent: 'center'}, frame]}>
      <Text
        variant="caption"
        color={color}
        weight={weight}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        style={background && {backgroundColor: colors[background], borderRadius: RADII.cell, overflow: 'hidden', paddingHorizontal: 4}}>
        {text}
      </Text>
    </View>
  );
};
