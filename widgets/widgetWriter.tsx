import {NO_LOCATION_CONTENT, WidgetContent, WidgetIcon} from '../domain/widgets/widgetContent';
import {AccessoryWidgetBackground, HStack, Image, ImageProps, Text, VStack, ZStack} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  clipShape,
  containerBackground,
  font,
  lineLimit,
  minimumScaleFactor,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import {createWidget, WidgetEnvironment} from 'expo-widgets';
import {ReactElement} from 'react';

import {WidgetWriter} from 'services/WidgetWriter';

/** The directive turns the function into a string for the widget extension, so it can use only its parameters and @expo/ui. */
const LockScreenWidget = (content: WidgetContent, environment: WidgetEnvironment): ReactElement => {
  'widget';
  const symbols: Record<WidgetIcon, ImageProps['systemName']> = {
    thermometer: 'thermometer.medium',
    'weather-cloudy': 'cloud.fill',
    'weather-cloudy-clock': 'arrow.clockwise',
    'weather-fog': 'cloud.fog.fill',
    'weather-lightning': 'cloud.bolt.fill',
    'weather-night': 'moon.fill',
    'weather-night-partly-cloudy': 'cloud.moon.fill',
    'weather-partly-cloudy': 'cloud.sun.fill',
    'weather-partly-rainy': 'cloud.sun.rain.fill',
    'weather-pouring': 'cloud.rain.fill',
    'weather-rainy': 'cloud.drizzle.fill',
    'weather-snowy': 'cloud.snow.fill',
    'weather-snowy-rainy': 'cloud.sleet.fill',
    'weather-sunny': 'sun.max.fill',
  };
  const rootModifiers = [
    // From iOS 17, a widget without a container background shows an error instead of its content.
    containerBackground('#00000000', 'widget'),
    widgetURL(content.url),
    accessibilityElement('ignore'),
    accessibilityLabel([content.locationName, content.headline, content.outlook].join(', ')),
  ];
  const renderLine = (text: string, size: number, weight: 'regular' | 'semibold'): ReactElement => (
    <Text modifiers={[font({size, weight}), lineLimit(1), minimumScaleFactor(0.7)]}>{text}</Text>
  );

  if (environment.widgetFamily === 'accessoryCircular') {
    return (
      <ZStack modifiers={rootModifiers}>
        <AccessoryWidgetBackground />
        <VStack spacing={0} modifiers={[padding({horizontal: 8, vertical: 4})]}>
          <Image systemName={symbols[content.icon]} size={12} />
          {renderLine(content.temperature, 19, 'semibold')}
          <HStack spacing={2}>
            {content.hasRainIcon && <Image systemName="drop.fill" size={8} />}
            {renderLine(content.shortOutlook, 11, 'semibold')}
          </HStack>
        </VStack>
      </ZStack>
    );
  }
  return (
    <ZStack alignment="leading" modifiers={rootModifiers}>
      <AccessoryWidgetBackground modifiers={[clipShape('roundedRectangle', 12)]} />
      <VStack alignment="leading" spacing={0} modifiers={[padding({horizontal: 8, vertical: 2})]}>
        <HStack spacing={4}>
          <Image systemName={symbols[content.icon]} size={14} />
          {renderLine(content.headline, 17, 'semibold')}
        </HStack>
        {renderLine(content.outlook, 14, 'semibold')}
        {renderLine(content.locationName, 13, 'regular')}
      </VStack>
    </ZStack>
  );
};

const widget = createWidget('WeatherWidget', LockScreenWidget, NO_LOCATION_CONTENT);

/** For iOS. Android bundles widgetWriter.android.tsx instead. */
export const widgetWriter: WidgetWriter = {
  writeTimeline: entries => widget.updateTimeline(entries.map(({time, content}) => ({date: new Date(time), props: content}))),
};
