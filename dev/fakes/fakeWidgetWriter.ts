import {WidgetContent, WidgetEntry} from 'domain/widgets/widgetContent';
import {Clock} from 'services/Clock';
import {WidgetWriter} from 'services/WidgetWriter';

export interface FakeWidgetWriter extends WidgetWriter {
  /** What a widget would show at the clock's time. */
  getCurrentContent: () => WidgetContent | undefined;
}

export const createFakeWidgetWriter = (clock: Clock): FakeWidgetWriter => {
  let timeline: WidgetEntry[] = [];
  return {
    writeTimeline: entries => {
      timeline = entries;
    },
    getCurrentContent: () => timeline.findLast(({time}) => time <= clock.getTime())?.content,
  };
};
