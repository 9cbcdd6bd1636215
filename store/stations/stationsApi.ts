import {listProviderAccuracies} from 'database/dayAheadForecastRepository';
import {listObservationsInRange} from 'database/observationRepository';
import {getPollStatesByStationId, savePollState} from 'database/pollStateRepository';
import {scheduleSecretCleanup} from 'database/secretCleanupRepository';
import {deleteStation, insertStation, linkStation, updateStation} from 'database/stationRepository';
import {Observation} from 'domain/stations/observation';
import {getStationChartRange} from 'domain/stations/observedSeries';
import {INITIAL_POLL_STATE, StationOverview} from 'domain/stations/pollState';
import {ProviderAccuracy} from 'domain/stations/providerAccuracy';
import {Station} from 'domain/stations/station';
import {DAY_MS} from 'domain/time/instant';
import {api, createQueryFn, createTransactionFn} from 'store/api';
import {deleteUnusedStationKeys} from 'store/stations/stationKeys';
import {listStationOverviews} from 'store/stations/stationOverviews';

interface StationUpdate {
  station: Station;
  locationId: string | null;
}

export const stationsApi = api.enhanceEndpoints({addTagTypes: ['Station']}).injectEndpoints({
  endpoints: build => ({
    listStations: build.query<StationOverview[], void>({
      queryFn: createQueryFn(({database}) => database.runTransaction(listStationOverviews)),
      providesTags: ['Location', 'Station'],
    }),
    /** The observations that a chart can show. */
    listObservations: build.query<Observation[], string>({
      queryFn: createQueryFn(({clock, database}, stationId) =>
        listObservationsInRange(database, stationId, getStationChartRange(clock.getTime())),
      ),
      providesTags: ['Location', 'Station'],
    }),
    listProviderAccuracies: build.query<ProviderAccuracy[], {locationId: string; dayCount: number}>({
      queryFn: createQueryFn(({clock, database}, {locationId, dayCount}) =>
        listProviderAccuracies(database, locationId, clock.getTime() - dayCount * DAY_MS),
      ),
      providesTags: ['Location', 'Station'],
    }),
    /** `saveStation` calls this and `updateStation` once it has stored the keys. */
    addStation: build.mutation<null, StationUpdate>({
      queryFn: createTransactionFn(async (transaction, {station, locationId}) => {
        await insertStation(transaction, station);
        await linkStation(transaction, station.id, locationId);
      }),
      invalidatesTags: ['Location', 'Station'],
    }),
    updateStation: build.mutation<null, StationUpdate>({
      queryFn: createTransactionFn(async (transaction, {station, locationId}) => {
        const pollState = (await getPollStatesByStationId(transaction)).get(station.id) ?? INITIAL_POLL_STATE;
        await updateStation(transaction, station);
        await savePollState(transaction, station.id, {...pollState, polledAt: null, missedPollCount: 0, failure: null});
        await linkStation(transaction, station.id, locationId);
      }),
      invalidatesTags: ['Location', 'Station'],
    }),
    deleteStation: build.mutation<null, Station>({
      queryFn: createQueryFn(async (services, {id, secretRef}) => {
        await scheduleSecretCleanup(services.database, [secretRef]);
        await deleteStation(services.database, id);
        await deleteUnusedStationKeys(services);
        return null;
      }),
      invalidatesTags: ['Location', 'Station'],
    }),
  }),
});

export const {
  useListStationsQuery,

  useListObservationsQuery,
  useListProviderAccuraciesQuery,
  useDeleteStationMutation,
} = stationsApi;
