import {AnalyticsEvent} from 'types/generated';

/** Features do not call this service: they add a row to the table in `store/analyticsListener.ts`, which honours the setting. */
export interface Analytics {
  track: (event: AnalyticsEvent) => Promise<void>;
}
