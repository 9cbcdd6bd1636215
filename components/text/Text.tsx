import {FC} from 'react';
import {Text as NativeText, TextProps as NativeTextProps, TextStyle} from 'react-native';

import {useTheme} from 'hooks/useTheme';
import {ColorToken} from 'theme/colors';
import {FONT_FAMILIES, FontWeight, MAX_FONT_SCALE, TEXT_VARIANTS, TextVariant} from 'theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to the variant's weight. */
  weight?: FontWeight;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
}

export const Text: FC<TextProps> = ({variant = 'body', weight, color = 'text', align, style, ...textProps}) => {
  const {colors} = useTheme();
  const {fontSize, lineHeight, weight: variantWeight} = TEXT_VARIANTS[variant];
  // flexShrink makes text in a row wrap instead of overflowing.
  const textStyle: TextStyle = {
    fontSize,
    lineHeight,
    fontFamily: FONT_FAMILIES[weight ?? variantWeight],
    color: colors[color],
    textAlign: align,
    flexShrink: 1,
  };
  return <NativeText maxFontSizeMultiplier={MAX_FONT_SCALE} style={[textStyle, style]} {...textProps} />;
};
