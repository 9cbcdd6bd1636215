import {z} from 'zod';

import {Location} from 'domain/location';
import {StationReading, stationReadingSchema} from 'domain/stations/reading';
import {Station} from 'domain/stations/station';
import {STATION_FAILURES} from 'domain/stations/StationError';

const FAILING_MISSED_POLL_COUNT = 3;

export const pollStateSchema = z.object({
  /** When the last poll started. Null makes a poll due. */
  polledAt: z.number().nullable(),
  missedPollCount: z.int(),
  /** Why the last poll failed. */
  failure: z.enum([...STATION_FAILURES, 'missing keys']).nullable(),
  /** The newest reading, which remains after a failed poll. */
  reading: stationReadingSchema.nullable(),
  /** The MAC address or station ID that the stored observations came from. */
  deviceRef: z.string().nullable(),
  historyRequestedAt: z.number().nullable(),
  /** The stored observations have no gap before this time that the station's history could fill. */
  completeUntil: z.number().nullable(),
});
export type PollState = z.infer<typeof pollStateSchema>;

export const INITIAL_POLL_STATE: PollState = {
  polledAt: null,
  missedPollCount: 0,
  failure: null,
  reading: null,
  deviceRef: null,
  historyRequestedAt: null,
  completeUntil: null,
};

export interface StationOverview {
  station: Station;
  pollState: PollState;
  /** The linked location. */
  location: Location | null;
}

/** An outdated reading comes with the failure "no data". */
export interface PollResult {
  reading: StationReading | null;
  failure: PollState['failure'];
}

const getDeviceRef = ({mac, stationRef}: Station): string | null => mac ?? stationRef;

/** Whether the user has pointed the station at another device since its last reading. */
export const hasDeviceChanged = ({station, pollState: {deviceRef}}: StationOverview): boolean =>
  deviceRef !== null && deviceRef !== getDeviceRef(station);

const getStatus = ({status}: Station, missedPollCount: number): Station['status'] => {
  if (missedPollCount === 0) {
    return 'ok';
  }
  return missedPollCount >= FAILING_MISSED_POLL_COUNT ? 'failing' : status;
};

export const applyPollResult = (overview: StationOverview, {reading, failure}: PollResult): StationOverview => {
  const {station, pollState, location} = overview;
  const missedPollCount = failure === null ? 0 : pollState.missedPollCount + 1;
  return {
    location,
    station: {...station, status: getStatus(station, missedPollCount), lastSeen: reading?.observation.time ?? station.lastSeen},
    pollState: {
      ...pollState,
      missedPollCount,
      failure,
      ...(reading && {reading, deviceRef: getDeviceRef(station)}),
      ...(reading && hasDeviceChanged(overview) && {historyRequestedAt: null, completeUntil: null}),
    },
  };
};
