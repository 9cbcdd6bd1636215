import axios, {AxiosInstance, isAxiosError} from 'axios';

import {STATION_KIND_DEFINITIONS} from 'domain/stations/kinds';
import {GetJson, StationConnection} from 'domain/stations/kinds/StationKindDefinition';
import {StationError, StationFailure} from 'domain/stations/StationError';
import {StationClient} from 'services/StationClient';

const FAILURES_BY_STATUS: Record<number, StationFailure> = {401: 'unauthorised', 403: 'unauthorised', 429: 'unreachable'};

// An HTTP cache would write the URL, and with it the keys, to disk.
const HEADERS = {'Cache-Control': 'no-store'};

const createGetJson =
  (httpClient: AxiosInstance, station: StationConnection): GetJson =>
  async (path, params, responseSchema) => {
    const {getOrigin, timeoutMs} = STATION_KIND_DEFINITIONS[station.kind];
    const {status, data} = await httpClient
      .get<unknown>(path, {baseURL: getOrigin(station), params, headers: HEADERS, timeout: timeoutMs, validateStatus: () => true})
      .catch((error: unknown) => {
        // The error refers to the URL, which contains the keys, so only its code is kept.
        throw new StationError('unreachable', `Request to ${path} failed with code ${isAxiosError(error) ? error.code : 'unknown'}`);
      });
    if (status >= 300) {
      const failure = FAILURES_BY_STATUS[status] ?? (status >= 500 ? 'unreachable' : 'no data');
      throw new StationError(failure, `Request to ${path} failed with status ${status}`);
    }
    const result = responseSchema.safeParse(data);
    if (!result.success) {
      throw new StationError('no data', `Response of ${path} does not match its schema`);
    }
    return result.data;
  };

/** Runs the protocol of each station's kind over HTTP. */
export const createHttpStationClient = (httpClient: AxiosInstance = axios.create()): StationClient => ({
  read: (station, now) => STATION_KIND_DEFINITIONS[station.kind].readCurrent(createGetJson(httpClient, station), station, now),
  readHistory: async (station, range) =>
    (await STATION_KIND_DEFINITIONS[station.kind].readHistory?.(createGetJson(httpClient, station), station, range)) ?? [],
});
