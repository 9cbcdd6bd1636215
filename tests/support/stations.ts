import {createMeasurements} from 'dev/fakes/fakeStationClient';
import {INITIAL_POLL_STATE} from 'domain/stations/pollState';
import {createReading} from 'domain/stations/reading';
import {createStation, getDraftKeys} from 'domain/stations/stationForm';

export const STATION_ID = '00000000-0000-4000-8000-000000000001';

export const STATION_DRAFTS = {
  local: {kind: 'local', name: 'Garden', locationId: null, host: '192.0.2.50'},
  cloud: {kind: 'cloud', name: 'Garden', locationId: null, mac: 'A1B2C3D4E5F6', applicationKey: 'SECRET-APPLICATION', apiKey: 'SECRET-API'},
  network: {kind: 'network', name: 'Garden', locationId: null, stationRef: 'ILISBO1', apiKey: 'SECRET-API'},
};

export const createTestStation = (kind = 'local', id = STATION_ID) => createStation(STATION_DRAFTS[kind], undefined, () => id);

export const createConnection = (kind, timezone = 'Europe/Lisbon') => ({
  ...createTestStation(kind),
  keys: getDraftKeys(STATION_DRAFTS[kind]),
  timezone,
});

export const createOverview = (kind = 'local', pollState = {}, id = STATION_ID) => ({
  station: createTestStation(kind, id),
  pollState: {...INITIAL_POLL_STATE, ...pollState},
  location: null,
});

export const createTestReading = (time, lightning = null) => createReading(createMeasurements(STATION_ID, time), lightning);
