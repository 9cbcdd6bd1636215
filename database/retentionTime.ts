import {z} from 'zod';

import {Instant} from 'domain/time/instant';
import {SqlExecutor} from 'services/Database';

const rowsSchema = z.tuple([z.object({time: z.number()})]);

/**
 * The time from which retention periods count back: the newest cached model run, at most `now`, and 0 without any. It comes from the
 * server, so a phone whose clock is ahead deletes nothing early.
 */
export const getRetentionTime = async (executor: SqlExecutor, now: Instant): Promise<Instant> => {
  const [{time}] = rowsSchema.parse(
    await executor.queryRows('SELECT min(?, coalesce(max(modelRunAt), 0)) AS time FROM forecastCache', [now]),
  );
  return time;
};
