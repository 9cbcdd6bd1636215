import {listLocations} from 'database/locationRepository';
import {getPollStatesByStationId} from 'database/pollStateRepository';
import {listStations} from 'database/stationRepository';
import {INITIAL_POLL_STATE, StationOverview} from 'domain/stations/pollState';
import {SqlExecutor} from 'services/Database';

export const listStationOverviews = async (transaction: SqlExecutor): Promise<StationOverview[]> => {
  const pollStates = await getPollStatesByStationId(transaction);
  const locations = await listLocations(transaction);
  return (await listStations(transaction)).map(station => ({
    station,
    pollState: pollStates.get(station.id) ?? INITIAL_POLL_STATE,
    location: locations.find(({stationId}) => stationId === station.id) ?? null,
  }));
};
