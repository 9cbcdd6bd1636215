import {isAllOf, isAnyOf, isRejectedWithValue, UnknownAction} from '@reduxjs/toolkit';

import {getSettings} from 'database/settingsRepository';
import {Services} from 'services';
import {
  reportAlertsEnabled,
  reportAppOpened,
  reportBackupImported,
  reportBackupImportFailure,
  reportCardRenderFailure,
  reportScreenRenderFailure,
  reportScreenViewed,
} from 'store/appEvents';
import {backupApi} from 'store/backup/backupApi';
import {currentLocationApi} from 'store/currentLocationApi';
import {dashboardsApi} from 'store/dashboardsApi';
import {forecastsApi} from 'store/forecastsApi';
import {locationsApi} from 'store/locationsApi';
import {mapApi} from 'store/mapApi';
import {StartListening} from 'store/StartListening';
import {stationsApi} from 'store/stations/stationsApi';
import {windowSubscriptionsApi} from 'store/windowSubscriptionsApi';
import {AnalyticsEvent} from 'types/generated';

type ActionPredicate = (action: UnknownAction) => boolean;

const matchScreenViewed =
  (routeName: string): ActionPredicate =>
  action =>
    reportScreenViewed.match(action) && action.payload === routeName;

/** The payload is false if the location was saved already. */
const matchLocationChosen = isAnyOf(
  locationsApi.endpoints.addLocation.matchFulfilled,
  currentLocationApi.endpoints.addCurrentLocation.matchFulfilled,
  mapApi.endpoints.savePoint.matchFulfilled,
);

const EVENT_TRIGGERS: [AnalyticsEvent['name'], ActionPredicate][] = [
  ['app_opened', reportAppOpened.match],
  ['location_added', action => matchLocationChosen(action) && action.payload],
  ['location_deleted', locationsApi.endpoints.deleteLocation.matchFulfilled],
  ['dashboard_saved', dashboardsApi.endpoints.saveDashboard.matchFulfilled],
  ['station_added', stationsApi.endpoints.addStation.matchFulfilled],
  ['window_followed', windowSubscriptionsApi.endpoints.addWindowSubscription.matchFulfilled],
  ['alerts_enabled', reportAlertsEnabled.match],
  ['activities_viewed', matchScreenViewed('activities')],
  ['map_viewed', matchScreenViewed('map')],
  ['backup_exported', backupApi.endpoints.exportBackup.matchFulfilled],
  ['backup_imported', reportBackupImported.match],
  ['backup_import_failed', reportBackupImportFailure.match],
  // A call that joins a request in flight is also rejected, but without a value.
  ['forecast_request_failed', isAllOf(forecastsApi.endpoints.refreshForecasts.matchRejected, isRejectedWithValue())],
  ['card_render_failed', reportCardRenderFailure.match],
  ['screen_render_failed', reportScreenRenderFailure.match],
];

/** The only caller of `Analytics.track`. */
export const trackEvent = async (name: AnalyticsEvent['name'], {analytics, database}: Services): Promise<void> => {
  if ((await getSettings(database)).isAnalyticsEnabled) {
    await analytics.track({name});
  }
};

/** Nothing of the action is passed on, and an event that cannot be sent is dropped. */
export const registerAnalyticsListener = (startListening: StartListening): void => {
  for (const [name, predicate] of EVENT_TRIGGERS) {
    startListening({predicate, effect: (_, {extra}) => trackEvent(name, extra)});
  }
};
