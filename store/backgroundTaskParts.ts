import {Services} from 'services';
import {syncAlerts} from 'store/alerts/syncAlerts';
import {AppDispatch} from 'store/createStore';
import {refreshStaleForecasts} from 'store/forecastCache';
import {pollStations} from 'store/stations/stationPolling';
import {rewriteWidgets} from 'store/widgetsApi';
import {syncWindowNotifications} from 'store/windowNotifications';
import {chainSteps} from 'utils/chainSteps';

export interface BackgroundTaskPart {
  /** For the log. */
  name: string;
  /** Runs with no screen mounted, and possibly with the phone locked. It reports a failure by throwing. */
  runPart: (services: Services, dispatch: AppDispatch) => Promise<unknown>;
}

/** The steps after the refresh read the cache, so they are still useful when it fails. */
const FORECAST_STEPS = [refreshStaleForecasts, rewriteWidgets, syncWindowNotifications];

/** The parts run concurrently, so steps that depend on each other belong in one part. */
export const BACKGROUND_TASK_PARTS: BackgroundTaskPart[] = [
  {name: 'alerts', runPart: syncAlerts},
  {name: 'stations', runPart: (_, dispatch) => dispatch(pollStations())},
  {name: 'forecasts', runPart: chainSteps(FORECAST_STEPS)},
];
