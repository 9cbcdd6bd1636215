import {deleteObservations, insertObservations, pruneObservations} from 'database/observationRepository';
import {savePollState} from 'database/pollStateRepository';
import {getRetentionTime} from 'database/retentionTime';
import {updateStation} from 'database/stationRepository';
import {requiresKeys} from 'domain/stations/kinds';
import {StationConnection} from 'domain/stations/kinds/StationKindDefinition';
import {Observation} from 'domain/stations/observation';
import {findObservationGap, isHistoryRequestAllowed, isManualPollAllowed, listDueStations} from 'domain/stations/pollSchedule';
import {applyPollResult, hasDeviceChanged, PollResult, PollState, StationOverview} from 'domain/stations/pollState';
import {Station} from 'domain/stations/station';
import {Instant, TimeRange} from 'domain/time/instant';
import {Services} from 'services';
import {SqlExecutor} from 'services/Database';
import {AppThunk} from 'store/createStore';
import {logStationError, readStation} from 'store/stations/readStation';
import {readStationKeys} from 'store/stations/stationKeys';
import {listStationOverviews} from 'store/stations/stationOverviews';
import {stationsApi} from 'store/stations/stationsApi';
import {notifyOfNewStrike} from 'store/stations/strikeNotification';

/** Skips `operation` if the station was deleted or saved during a request. Every save changes `secretRef`. */
const runIfUnchanged = <Result>(
  {database}: Services,
  {secretRef}: Station,
  operation: (transaction: SqlExecutor, overview: StationOverview) => Promise<Result>,
): Promise<Result | undefined> =>
  database.runTransaction(async transaction => {
    const overview = (await listStationOverviews(transaction)).find(({station}) => station.secretRef === secretRef);
    return overview && operation(transaction, overview);
  });

const saveObservations = async (transaction: SqlExecutor, stationId: string, observations: Observation[], now: Instant): Promise<void> => {
  if (observations.length > 0) {
    await insertObservations(transaction, observations);
    await pruneObservations(transaction, stationId, await getRetentionTime(transaction, now));
  }
};

const savePollResult = async (
  transaction: SqlExecutor,
  overview: StationOverview,
  result: PollResult,
  now: Instant,
): Promise<PollState> => {
  const {station, pollState} = applyPollResult(overview, result);
  // This waits for the other device's first reading, so that a mistyped MAC address or station ID loses nothing.
  if (result.reading && hasDeviceChanged(overview)) {
    await deleteObservations(transaction, station.id);
  }
  await saveObservations(transaction, station.id, result.reading ? [result.reading.observation] : [], now);
  await updateStation(transaction, station);
  await savePollState(transaction, station.id, pollState);
  return pollState;
};

const readHistory = ({stationClient}: Services, connection: StationConnection, range: TimeRange): Promise<Observation[] | null> =>
  stationClient.readHistory(connection, range).catch((error: unknown) => {
    logStationError(error, connection);
    return null;
  });

/** After a failure the gap remains, and a later poll requests it again. */
const fillObservationGap = async (
  services: Services,
  station: Station,
  connection: StationConnection,
  pollState: PollState,
): Promise<void> => {
  const now = services.clock.getTime();
  const gap = findObservationGap(pollState, now);
  if (gap !== null && !isHistoryRequestAllowed(pollState, now)) {
    return;
  }
  const history = gap === null ? [] : await readHistory(services, connection, gap);
  await runIfUnchanged(services, station, async (transaction, overview) => {
    await saveObservations(transaction, station.id, history ?? [], now);
    await savePollState(transaction, station.id, {
      ...overview.pollState,
      ...(gap && {historyRequestedAt: now}),
      ...(history && {completeUntil: now}),
    });
  });
};

const pollStation = async (services: Services, overview: StationOverview, onChange: () => void): Promise<void> => {
  const {clock, regionSettings, secureStorage} = services;
  const {station, location} = overview;
  const keys = await readStationKeys(secureStorage, station.secretRef);
  const connection = {...station, keys, timezone: location?.timezone ?? regionSettings.timezone};
  const result: PollResult =
    keys === null && requiresKeys(station.kind) ? {reading: null, failure: 'missing keys'} : await readStation(services, connection);

  const pollState = await runIfUnchanged(services, station, (transaction, savedOverview) =>
    savePollResult(transaction, savedOverview, result, clock.getTime()),
  );
  onChange();
  if (pollState && result.reading) {
    await notifyOfNewStrike(services, overview, result.reading);
    await fillObservationGap(services, station, connection, pollState);
    onChange();
  }
};

/** Records the start of each poll in the transaction that selects it, so that no other caller, in the app or the background task, repeats it. */
const claimPolls = async (transaction: SqlExecutor, stationId: string | undefined, now: Instant): Promise<StationOverview[]> => {
  const overviews = await listStationOverviews(transaction);
  const claimedOverviews =
    stationId === undefined
      ? listDueStations(overviews, now)
      : overviews.filter(({station, pollState}) => station.id === stationId && isManualPollAllowed(pollState, now));
  for (const {station, pollState} of claimedOverviews) {
    await savePollState(transaction, station.id, {...pollState, polledAt: now});
  }
  return claimedOverviews;
};

/** Polls the stations that are due or, given `stationId`, that station ahead of its schedule. It rejects only if storage fails. */
export const pollStations =
  (stationId?: string): AppThunk<void> =>
  async (dispatch, _getState, services) => {
    const overviews = await services.database.runTransaction(transaction => claimPolls(transaction, stationId, services.clock.getTime()));
    const invalidateStations = (): void => void dispatch(stationsApi.util.invalidateTags(['Station']));
    await Promise.all(overviews.map(overview => pollStation(services, overview, invalidateStations)));
  };
