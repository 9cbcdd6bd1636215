import {z} from 'zod';

import {jsonColumnSchema} from 'database/rows';
import {PollState, pollStateSchema} from 'domain/stations/pollState';
import {SqlExecutor} from 'services/Database';
import {parseValidItems} from 'utils/parseValidItems';

const rowSchema = z.object({stationId: z.string(), state: jsonColumnSchema.pipe(pollStateSchema)});

export const getPollStatesByStationId = async (executor: SqlExecutor): Promise<Map<string, PollState>> => {
  const rows = parseValidItems(rowSchema, await executor.queryRows('SELECT * FROM stationPollState'));
  return new Map(rows.map(({stationId, state}) => [stationId, state]));
};

export const savePollState = (executor: SqlExecutor, stationId: string, state: PollState): Promise<void> =>
  executor.runStatement('INSERT OR REPLACE INTO stationPollState (stationId, state) VALUES (?, ?)', [stationId, JSON.stringify(state)]);
