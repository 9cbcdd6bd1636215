import {isAllOf, isRejectedWithValue, UnknownAction} from '@reduxjs/toolkit';

import {reportAppOpened, reportCardRenderFailure, reportScreenRenderFailure, reportScreenViewed} from 'store/appEvents';
import {dashboardsApi} from 'store/dashboardsApi';
import {forecastsApi} from 'store/forecastsApi';
import {locationsApi} from 'store/locationsApi';
import {settingsApi} from 'store/settingsApi';
import {StartListening} from 'store/StartListening';
import {AnalyticsEvent} from 'types/generated';

type ActionPredicate = (action: UnknownAction) => boolean;

const matchScreenViewed =
  (routeName: string): ActionPredicate =>
  action =>
    reportScreenViewed.match(action) && action.payload === routeName;

const EVENT_TRIGGERS: [AnalyticsEvent['name'], ActionPredicate][] = [
  ['app_opened', reportAppOpened.match],
  ['location_added', locationsApi.endpoints.addLocation.matchFulfilled],
  ['location_deleted', locationsApi.endpoints.deleteLocation.matchFulfilled],
  ['dashboard_saved', dashboardsApi.endpoints.saveDashboard.matchFulfilled],
  ['activities_viewed', matchScreenViewed('activities')],
  ['map_viewed', matchScreenViewed('map')],
  // A call that joins a request in flight is also rejected, but without a value.
  ['forecast_request_failed', isAllOf(forecastsApi.endpoints.refreshForecasts.matchRejected, isRejectedWithValue())],
  ['card_render_failed', reportCardRenderFailure.match],
  ['screen_render_failed', reportScreenRenderFailure.match],
];

/** The only caller of `Analytics.track`. Nothing of the action is passed on, and an event that cannot be sent is dropped. */
export const registerAnalyticsListener = (startListening: StartListening): void => {
  for (const [name, predicate] of EVENT_TRIGGERS) {
    startListening({
      predicate,
      effect: async (_, {dispatch, extra: {analytics}}) => {
        const settings = await dispatch(settingsApi.endpoints.getSettings.initiate(undefined, {subscribe: false})).unwrap();
        if (settings.isAnalyticsEnabled) {
          await analytics.track({name});
        }
      },
    });
  }
};
