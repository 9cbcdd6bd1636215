import {readFileSync} from 'node:fs';

import {Platform} from 'react-native';

import {HOUR_MS} from 'domain/time/instant';
import {buildWidgetResources, renderWidget} from 'tests/release/widgetRuntime';
import {widgetWriter} from 'widgets/widgetWriter';

// Takes the place of the native module, and stores what that would store.
jest.mock('expo-widgets/build/ExpoWidgets', () => {
  const storedWidgets = {};
  class Widget {
    constructor(name, layout) {
      this.layout = layout;
      storedWidgets[name] = this;
    }
    updateTimeline(timeline) {
      this.timeline = timeline;
    }
    updateSnapshot(props) {
      this.timeline = [{timestamp: 0, props}];
    }
  }
  return {Widget, storedWidgets};
});

const RENDERER_PATHS = {
  ios: 'ios/Widgets/ViewRenderer.swift',
  android: 'android/src/main/java/expo/modules/widgets/ExpoWidgetEmittableTree.kt',
};
const WIDGETS_BY_SIZE = {
  ios: {
    rectangular: {name: 'WeatherWidget', environment: {widgetFamily: 'accessoryRectangular'}},
    small: {name: 'WeatherWidget', environment: {widgetFamily: 'accessoryCircular'}},
  },
  android: {rectangular: {name: 'WeatherWidget', environment: {}}, small: {name: 'SmallWeatherWidget', environment: {}}},
}[Platform.OS];

const START_TIME = Date.parse('2027-04-12T05:00Z');
const CONTENT = {
  icon: 'weather-night',
  temperature: '14°',
  headline: '14° Clear',
  outlook: 'Rain from 16:00',
  shortOutlook: '16:00',
  hasRainIcon: true,
  locationName: 'Lisbon',
  url: 'clearspell://location/lisbon-id',
};

let resources;

beforeAll(() => {
  resources = buildWidgetResources(Platform.OS);
  widgetWriter.writeTimeline([
    {time: START_TIME, content: CONTENT},
    {time: START_TIME + HOUR_MS, content: {...CONTENT, temperature: '15°', shortOutlook: 'Dry', hasRainIcon: false}},
  ]);
}, 600_000);

const renderWrittenWidget = (size, now = START_TIME) => {
  const {name, environment} = WIDGETS_BY_SIZE[size];
  const {layout, timeline} = jest.requireMock('expo-widgets/build/ExpoWidgets').storedWidgets[name];
  const {props} = timeline.findLast(({timestamp}) => timestamp <= now);
  return renderWidget(resources.runtimeSource, {layout, props, environment, now});
};

const listTexts = views => views.flatMap(({props}) => props.text ?? []);

describe.each([
  ['rectangular', ['14° Clear', 'Rain from 16:00', 'Lisbon']],
  ['small', ['14°', '16:00']],
])('the %s widget', (size, expectedTexts) => {
  it('shows the written content', () => {
    expect(listTexts(renderWrittenWidget(size))).toEqual(expectedTexts);
  });

  it('opens the URL of its content', () => {
    const [{props}] = renderWrittenWidget(size);

    expect(props.target ?? props.modifiers.find(({$type}) => $type === 'widgetURL').url).toBe('clearspell://location/lisbon-id');
  });

  it('uses only views that the native renderer supports', () => {
    const rendererSource = readFileSync(`node_modules/expo-widgets/${RENDERER_PATHS[Platform.OS]}`, 'utf8');

    expect(renderWrittenWidget(size).filter(({type}) => !rendererSource.includes(`"${type}"`))).toEqual([]);
  });
});

it.each([
  ['rectangular', ['No location', 'Tap to add one', 'Clearspell']],
  ['small', ['–', 'Set up']],
])('renders the %s widget as %j before the app has run', (size, expectedTexts) => {
  const {name, environment} = WIDGETS_BY_SIZE[size];
  const {layout, initialProps} = resources.embeddedWidgets[name];

  const views = renderWidget(resources.runtimeSource, {layout, props: initialProps, environment, now: START_TIME});

  expect(listTexts(views)).toEqual(expectedTexts);
});

it('shows the icons of the condition and the rain', () => {
  const iconNames = renderWrittenWidget('small').flatMap(({props}) => props.systemName ?? props.source?.uri ?? []);

  expect(iconNames).toEqual(Platform.select({ios: ['moon.fill', 'drop.fill'], android: ['mdi_weather_night', 'mdi_water']}));
});

it('advances to the next entry without another write', () => {
  expect(listTexts(renderWrittenWidget('small', START_TIME + HOUR_MS))).toEqual(['15°', 'Dry']);
});
