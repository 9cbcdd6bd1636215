import {LinearGradient} from 'expo-linear-gradient';
import {FC} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from 'components/core/Icon';
import {Column, Row} from 'components/core/Stack';
import {SkyTheme} from 'components/scenes/SkyTheme';
import {Text, TextProps} from 'components/text/Text';
import {WidgetContent} from 'domain/widgets/widgetContent';
import {RADII} from 'theme/layout';
import {CLEAR_PALETTES, SCENE_COLORS} from 'theme/sceneColors';

const {night, twilight} = CLEAR_PALETTES;

/** A widget has a fixed size, so its text neither wraps nor scales. */
const WidgetLine: FC<TextProps> = props => (
  <Text weight="bold" numberOfLines={1} adjustsFontSizeToFit minimumFontScale={0.7} allowFontScaling={false} {...props} />
);

interface WidgetPreviewProps {
  content: WidgetContent;
}

const RectangularPreview: FC<WidgetPreviewProps> = ({content: {icon, headline, outlook, locationName}}) => (
  <Column
    accessible
    role="img"
    aria-label={`Rectangular widget: ${headline}, ${outlook}, ${locationName}`}
    justify="center"
    paddingHorizontal={8}
    radius="control"
    style={[styles.widget, styles.rectangular]}>
    <Row gap={4}>
      <Icon name={icon} size={18} />
      <WidgetLine>{headline}</WidgetLine>
    </Row>
    <WidgetLine variant="footnote">{outlook}</WidgetLine>
    <WidgetLine variant="footnote" weight="regular">
      {locationName}
    </WidgetLine>
  </Column>
);

const SmallPreview: FC<WidgetPreviewProps> = ({content: {icon, temperature, shortOutlook, hasRainIcon}}) => (
  <Column
    accessible
    role="img"
    aria-label={`Small widget: ${temperature}, ${hasRainIcon ? 'rain ' : ''}${shortOutlook}`}
    align="center"
    justify="center"
    radius="pill"
    style={[styles.widget, styles.small]}>
    <Icon name={icon} size={16} />
    <WidgetLine variant="title">{temperature}</WidgetLine>
    <Row>
      {hasRainIcon && <Icon name="water" size={11} />}
      <WidgetLine variant="caption">{shortOutlook}</WidgetLine>
    </Row>
  </Column>
);

/** Imitates the layouts in widgets/, which only the system can render. */
export const WidgetPreview: FC<WidgetPreviewProps> = ({content}) => (
  <SkyTheme>
    <LinearGradient colors={[night.skyTop, twilight.skyTop, twilight.skyBottom]} style={styles.wallpaper}>
      <Row gap={12} justify="center">
        <RectangularPreview content={content} />
        <SmallPreview content={content} />
      </Row>
    </LinearGradient>
  </SkyTheme>
);

const styles = StyleSheet.create({
  wallpaper: {borderRadius: RADII.card, paddingHorizontal: 12, paddingVertical: 44},
  widget: {height: 76, backgroundColor: SCENE_COLORS.widgetBackground},
  rectangular: {width: 172, flexShrink: 1},
  small: {width: 76},
});
