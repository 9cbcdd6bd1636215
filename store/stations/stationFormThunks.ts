import {compact, delay} from 'es-toolkit';

import {scheduleSecretCleanup} from 'database/secretCleanupRepository';
import {STATION_KIND_DEFINITIONS} from 'domain/stations/kinds';
import {PollResult} from 'domain/stations/pollState';
import {Station, StationKeys} from 'domain/stations/station';
import {createStation, getDraftKeys, StationDraft} from 'domain/stations/stationForm';
import {AppThunk} from 'store/createStore';
import {readStation} from 'store/stations/readStation';
import {deleteUnusedStationKeys, readStationKeys, writeStationKeys} from 'store/stations/stationKeys';
import {stationsApi} from 'store/stations/stationsApi';
import {showToast} from 'store/toastSlice';

// These are plain thunks, whose arguments and results, and therefore the keys, are part of no action.

const TEST_RETRY_DELAY_MS = 2500;

/** Keys that cannot be read count as missing, so that the user can enter them again. */
export const loadStationKeys =
  (secretRef: string): AppThunk<StationKeys | null> =>
  (_dispatch, _getState, {secureStorage}) =>
    readStationKeys(secureStorage, secretRef).catch(() => null);

export const testStation =
  (draft: StationDraft): AppThunk<PollResult> =>
  async (_dispatch, _getState, services) => {
    const {createUuid, regionSettings} = services;
    const connection = {...createStation(draft, undefined, createUuid), keys: getDraftKeys(draft), timezone: regionSettings.timezone};
    const {testRetryCount} = STATION_KIND_DEFINITIONS[draft.kind];

    let result = await readStation(services, connection);
    for (let retryIndex = 0; retryIndex < testRetryCount && result.failure === 'unreachable'; retryIndex++) {
      await delay(TEST_RETRY_DELAY_MS);
      result = await readStation(services, connection);
    }
    return result;
  };

/** Returns whether it succeeded. The keys are written under a new `secretRef`, so a failure leaves `savedStation` and its keys intact. */
export const saveStation =
  (draft: StationDraft, savedStation?: Station): AppThunk<boolean> =>
  async (dispatch, _getState, services) => {
    const {addStation, updateStation} = stationsApi.endpoints;
    const station = createStation(draft, savedStation, services.createUuid);
    const keys = getDraftKeys(draft);
    try {
      await scheduleSecretCleanup(services.database, compact([station.secretRef, savedStation?.secretRef]));
      if (keys !== null) {
        await writeStationKeys(services.secureStorage, station.secretRef, keys);
      }
      await dispatch(
        (savedStation ? updateStation : addStation).initiate({station, locationId: draft.locationId}, {track: false}),
      ).unwrap();
      return true;
    } catch {
      dispatch(showToast("Couldn't save the station. Check your phone's free storage and try again."));
      return false;
    } finally {
      await deleteUnusedStationKeys(services);
    }
  };
