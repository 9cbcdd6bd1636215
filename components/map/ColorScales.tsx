import {FC} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Path, Pattern, Rect, Stop} from 'react-native-svg';

import {Column, Row} from 'components/core/Stack';
import {ScaleLabel} from 'components/map/ScaleLabel';
import {SNOW_HATCH_COLOR} from 'theme/mapColors';

export const SWATCH_STYLE = {height: 10, borderRadius: 3};
const SWATCH_RECT_PROPS = {width: '100%', height: SWATCH_STYLE.height, rx: SWATCH_STYLE.borderRadius};
/** Above it, seven pressures in inHg touch each other on a 320 pt screen. */
const MAX_GRADIENT_FONT_SCALE = 1.1;

interface ScaleProps {
  stops: {color: string; label: string}[];
}

const Hatching: FC = () => (
  <Svg width="100%" height={SWATCH_STYLE.height}>
    <Defs>
      <Pattern id="snowHatch" width={6} height={SWATCH_STYLE.height} patternUnits="userSpaceOnUse">
        <Path d={`M0 ${SWATCH_STYLE.height}L6 0`} stroke={SNOW_HATCH_COLOR} />
      </Pattern>
    </Defs>
    <Rect {...SWATCH_RECT_PROPS} fill="url(#snowHatch)" />
  </Svg>
);

/** One swatch per stop, labelled with the value at which it starts. */
export const BandedScale: FC<ScaleProps & {isHatched?: boolean}> = ({stops, isHatched = false}) => (
  <Row gap={2}>
    {stops.map(({color, label}) => (
      <Column key={color} gap={2} style={{flexGrow: 1}}>
        <Column style={[SWATCH_STYLE, {backgroundColor: color}]}>
          {isHatched && (
            <Column style={StyleSheet.absoluteFill}>
              <Hatching />
            </Column>
          )}
        </Column>
        <ScaleLabel style={{minWidth: 18, paddingRight: 3}}>{label}</ScaleLabel>
      </Column>
    ))}
  </Row>
);

/** The stops are evenly spaced, and each label is centred below its colour. */
export const GradientScale: FC<ScaleProps> = ({stops}) => (
  <Column gap={2}>
    <Svg width="100%" height={SWATCH_STYLE.height}>
      <Defs>
        <LinearGradient id="legendGradient">
          {stops.map(({color}, index) => (
            <Stop key={color} offset={(index + 0.5) / stops.length} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...SWATCH_RECT_PROPS} fill="url(#legendGradient)" />
    </Svg>
    <Row>
      {stops.map(({color, label}) => (
        <ScaleLabel key={color} align="center" maxFontSizeMultiplier={MAX_GRADIENT_FONT_SCALE} style={{flex: 1}}>
          {label}
        </ScaleLabel>
      ))}
    </Row>
  </Column>
);
