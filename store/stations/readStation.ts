import {StationConnection} from 'domain/stations/kinds/StationKindDefinition';
import {PollResult} from 'domain/stations/pollState';
import {isObservationOutdated} from 'domain/stations/reading';
import {StationError} from 'domain/stations/StationError';
import {logger} from 'logging/logger';
import {Services} from 'services';

/** Only the message of a `StationError` is known to contain no key. */
export const logStationError = (error: unknown, {kind}: StationConnection): void => {
  logger.warn(`Cannot read a ${kind} station: ${error instanceof StationError ? error.message : 'unexpected error'}`);
};

/** Never rejects. */
export const readStation = async ({clock, stationClient}: Services, connection: StationConnection): Promise<PollResult> => {
  try {
    const reading = await stationClient.read(connection, clock.getTime());
    return {reading, failure: isObservationOutdated(reading.observation, clock.getTime()) ? 'no data' : null};
  } catch (error) {
    logStationError(error, connection);
    return {reading: null, failure: error instanceof StationError ? error.failure : 'no data'};
  }
};
