import {Analytics} from 'services/Analytics';
import {AnalyticsEvent} from 'types/generated';

export interface FakeAnalytics extends Analytics {
  trackedEvents: AnalyticsEvent[];
}

export const createFakeAnalytics = (): FakeAnalytics => {
  const trackedEvents: AnalyticsEvent[] = [];
  return {
    trackedEvents,
    track: event => {
      trackedEvents.push(event);
      return Promise.resolve();
    },
  };
};

export const consoleAnalytics: Analytics = {
  track: ({name}) => {
    console.info(`Analytics event: ${name}`);
    return Promise.resolve();
  },
};
