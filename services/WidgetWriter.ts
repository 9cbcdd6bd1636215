import {WidgetEntry} from 'domain/widgets/widgetContent';

/** Writes to the widgets on the iOS lock screen or the Android home screen. */
export interface WidgetWriter {
  /** Replaces the timeline of every widget. `entries` are in time order, and the first is not in the future. */
  writeTimeline: (entries: WidgetEntry[]) => void;
}
