import {z} from 'zod';

import {DevState, DevStore} from 'dev/environment/devStore';
import {logger} from 'logging/logger';
import {ServerClient} from 'network/serverClient';
import {convertToFailure} from 'services/ServiceError';

const STATUS_TIMEOUT_MS = 2000;
// Latency varies the measured offset, which must not make the clock jitter.
const CLOCK_TOLERANCE_MS = 5000;

const statusSchema = z.object({now: z.iso.datetime({offset: true}), isSampleWeather: z.boolean()});

const fetchServerStatus = async (client: ServerClient): Promise<Pick<DevState, 'serverKind' | 'serverClockOffsetMs'>> => {
  try {
    const {now, isSampleWeather} = await client.sendRequest({url: '/dev/status', timeout: STATUS_TIMEOUT_MS}, statusSchema);
    return {serverKind: isSampleWeather ? 'sample' : 'replay', serverClockOffsetMs: Date.parse(now) - Date.now()};
  } catch (error) {
    if (convertToFailure(error).kind === 'notFound') {
      return {serverKind: 'production', serverClockOffsetMs: 0};
    }
    throw error;
  }
};

/** Records the kind and the clock of the server. While it is unreachable the last ones stay, because they describe the cache. */
export const syncServerStatus = async (client: ServerClient, devStore: DevStore): Promise<void> => {
  try {
    const status = await fetchServerStatus(client);
    const {serverKind, serverClockOffsetMs} = devStore.getState();
    if (status.serverKind !== serverKind || Math.abs(status.serverClockOffsetMs - serverClockOffsetMs) > CLOCK_TOLERANCE_MS) {
      await devStore.updateState(status);
    }
  } catch (error) {
    logger.warn(`Cannot synchronize the server status: ${String(error)}`);
  }
};
