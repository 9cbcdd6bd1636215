import {range, round} from 'es-toolkit';

import {STATION_KIND_DEFINITIONS} from 'domain/stations/kinds';
import {createObservation, createReading, Measurements, StationLightning} from 'domain/stations/reading';
import {StationError, StationFailure} from 'domain/stations/StationError';
import {DAY_MS, Instant, MINUTE_MS} from 'domain/time/instant';
import {Connectivity} from 'services/Connectivity';
import {StationClient} from 'services/StationClient';

const HISTORY_STEP_MS = 5 * MINUTE_MS;

export interface StationScenario {
  failure?: StationFailure;
  lightning?: StationLightning;
}

export interface FakeStationClient extends StationClient {
  setScenario: (scenario: StationScenario) => void;
}

/** 18 °C at `now`, on a daily cycle. */
export const createMeasurements = (stationId: string, time: Instant, now: Instant = time): Measurements => {
  const cycle = Math.sin((2 * Math.PI * (time - now)) / DAY_MS);
  return {
    stationId,
    time,
    temp: round(18 + 3 * cycle, 1),
    humidity: round(64 - 12 * cycle),
    pressure: round(1016 - cycle, 1),
    windSpeed: round(11 + 5 * cycle, 1),
    windGust: round(19 + 8 * cycle, 1),
    windDir: 225,
    rainRate: 0,
    uv: 3,
  };
};

export const createFakeStationClient = (connectivity: Connectivity, initialScenario: StationScenario = {}): FakeStationClient => {
  let scenario = initialScenario;

  const sendResponse = <Response>(response: Response): Promise<Response> => {
    const failure = connectivity.isOnline() ? scenario.failure : 'unreachable';
    return failure ? Promise.reject(new StationError(failure, `The fake station fails with "${failure}"`)) : Promise.resolve(response);
  };

  return {
    read: ({id, kind}, now) => {
      const {lightning = {count: 0, km: null, lastStrike: null}} = scenario;
      return sendResponse(createReading(createMeasurements(id, Math.floor(now)), kind === 'network' ? null : lightning));
    },
    readHistory: ({id, kind}, {start, end}) => {
      const times = STATION_KIND_DEFINITIONS[kind].readHistory ? range(Math.floor(start), end, HISTORY_STEP_MS) : [];
      return sendResponse(times.map(time => createObservation(createMeasurements(id, time, end), null)));
    },
    setScenario: newScenario => {
      scenario = newScenario;
    },
  };
};
