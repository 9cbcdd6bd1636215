import {NO_LOCATION_CONTENT, WidgetEntry} from '../domain/widgets/widgetContent';
import {Button, Column, Image, Row, Spacer, Text} from '@expo/ui/jetpack-compose';
import {background, cornerRadius, fillMaxSize, fillMaxWidth, padding, size, width} from '@expo/ui/jetpack-compose/modifiers';
import {createWidget} from 'expo-widgets';
import {ReactElement} from 'react';

import {WidgetWriter} from 'services/WidgetWriter';

declare module '@expo/ui/jetpack-compose' {
  interface ButtonProps {
    /** Identifies a widget's button. With patches/expo-widgets, a tap opens it if it is a URL. */
    target?: string;
  }
}

interface HomeScreenWidgetProps {
  isSmall: boolean;
  entries: WidgetEntry[];
}

/** The directive turns the function into a string for the widget runtime, so it can use only its parameters and @expo/ui. */
const HomeScreenWidget = ({isSmall, entries}: HomeScreenWidgetProps): ReactElement => {
  'widget';
  // Android has no timeline API, so each periodic update selects the entry. None has started if the clock was set back.
  // eslint-disable-next-line no-restricted-properties, react-hooks/purity -- The widget runtime has no services.
  const now = Date.now();
  const {content} = entries.reduce((current, entry) => (entry.time <= now ? entry : current));

  const foregroundColor = '#FFFFFF';
  const renderLine = (text: string, fontSize: number, fontWeight: 'normal' | 'bold'): ReactElement => (
    <Text color={foregroundColor} maxLines={1} style={{fontSize, fontWeight}}>
      {text}
    </Text>
  );
  // plugins/withAndroidWidgetResources.js generates the drawables.
  const renderIcon = (name: string, sizeDp: number, description?: string): ReactElement => (
    <Image
      source={{uri: `mdi_${name.replaceAll('-', '_')}`}}
      tint={foregroundColor}
      contentDescription={description}
      modifiers={[size(sizeDp, sizeDp)]}
    />
  );

  return (
    <Button target={content.url} modifiers={[fillMaxSize(), background('#0A4BA6'), cornerRadius(20)]}>
      {isSmall ? (
        <Column horizontalAlignment="center">
          {renderIcon(content.icon, 20, [content.locationName, content.headline, content.outlook].join(', '))}
          {renderLine(content.temperature, 20, 'bold')}
          <Row verticalAlignment="center">
            {content.hasRainIcon && renderIcon('water', 12)}
            {renderLine(content.shortOutlook, 12, 'normal')}
          </Row>
        </Column>
      ) : (
        <Column modifiers={[fillMaxWidth(), padding(12, 0, 12, 0)]}>
          <Row verticalAlignment="center">
            {renderIcon(content.icon, 22)}
            <Spacer modifiers={[width(6)]} />
            {renderLine(content.headline, 17, 'bold')}
          </Row>
          {renderLine(content.outlook, 14, 'bold')}
          {renderLine(content.locationName, 13, 'normal')}
        </Column>
      )}
    </Button>
  );
};

const INITIAL_ENTRIES = [{time: 0, content: NO_LOCATION_CONTENT}];

const rectangularWidget = createWidget('WeatherWidget', HomeScreenWidget, {isSmall: false, entries: INITIAL_ENTRIES});
const smallWidget = createWidget('SmallWeatherWidget', HomeScreenWidget, {isSmall: true, entries: INITIAL_ENTRIES});

export const widgetWriter: WidgetWriter = {
  writeTimeline: entries => {
    rectangularWidget.updateSnapshot({isSmall: false, entries});
    smallWidget.updateSnapshot({isSmall: true, entries});
  },
};
