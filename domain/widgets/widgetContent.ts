import type {Instant} from 'domain/time/instant';

/** Names of Material Design Icons. */
export const WIDGET_ICONS = [
  'thermometer',
  'weather-cloudy',
  'weather-cloudy-clock',
  'weather-fog',
  'weather-lightning',
  'weather-night',
  'weather-night-partly-cloudy',
  'weather-partly-cloudy',
  'weather-partly-rainy',
  'weather-pouring',
  'weather-rainy',
  'weather-snowy',
  'weather-snowy-rainy',
  'weather-sunny',
] as const;
export type WidgetIcon = (typeof WIDGET_ICONS)[number];

/** What both widget sizes show. No field may be null or undefined: iOS stores it in a property list, which cannot hold them. */
export interface WidgetContent {
  icon: WidgetIcon;
  /** "14°" */
  temperature: string;
  /** "14° Clear" */
  headline: string;
  /** "Rain from 16:00" */
  outlook: string;
  /** "16:00", for the small widget. */
  shortOutlook: string;
  /** Whether a raindrop precedes `shortOutlook`. */
  hasRainIcon: boolean;
  locationName: string;
  /** What a tap opens. */
  url: string;
}

/** Applies from `time` until the next entry's. */
export interface WidgetEntry {
  time: Instant;
  content: WidgetContent;
}

export const NO_LOCATION_CONTENT: WidgetContent = {
  icon: 'weather-cloudy-clock',
  temperature: '–',
  headline: 'No location',
  outlook: 'Tap to add one',
  shortOutlook: 'Set up',
  hasRainIcon: false,
  locationName: 'Clearspell',
  url: 'clearspell://start',
};
