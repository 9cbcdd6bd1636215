import {isEqual} from 'es-toolkit';
import {z} from 'zod';

import {jsonColumnSchema} from 'database/rows';
import {listWeatherSources, SERVER_KINDS} from 'dev/environment/serviceSwitches';
import {clearWeatherCache} from 'dev/environment/weatherCache';
import {Database} from 'services/Database';
import {createEmitter} from 'utils/emitter';
import {parseValidItems} from 'utils/parseValidItems';

const devStateSchema = z.object({
  // A cache of unknown origin counts as sample weather.
  serverKind: z.enum(SERVER_KINDS).default('sample'),
  /** The server's time minus the device's. */
  serverClockOffsetMs: z.number().default(0),
  /** The app's time minus the server's. */
  menuClockOffsetMs: z.number().default(0),
  networkMode: z.enum(['online', 'slow', 'timeout', 'offline']).default('online'),
  selections: z.record(z.string(), z.string()).default({}),
});
export type DevState = z.infer<typeof devStateSchema>;

const DEFAULT_STATE = devStateSchema.parse({});
const rowSchema = z.object({state: jsonColumnSchema.pipe(devStateSchema)});

export interface DevStore {
  getState: () => DevState;
  subscribe: (listener: () => void) => () => void;
  updateState: (changes: Partial<DevState>) => Promise<void>;
}

const readState = async (database: Database): Promise<DevState> => {
  await database.executeScript('CREATE TABLE IF NOT EXISTS devState (id INTEGER PRIMARY KEY, state TEXT NOT NULL) STRICT');
  const [row] = parseValidItems(rowSchema, await database.queryRows('SELECT state FROM devState'));
  return row?.state ?? DEFAULT_STATE;
};

/** The state shares the app's database, so that one transaction records a new weather source and deletes the previous one's cache. */
export const openDevStore = async (database: Database): Promise<DevStore> => {
  const updates = createEmitter();
  // The app has its own screen for a database that does not open.
  let state = await readState(database).catch(() => DEFAULT_STATE);

  return {
    getState: () => state,
    subscribe: updates.subscribe,
    updateState: async changes => {
      await database.runTransaction(async transaction => {
        const newState = {...state, ...changes};
        // An equal state keeps its identity, because the services are memoized on it.
        if (isEqual(newState, state)) {
          return;
        }
        if (!isEqual(listWeatherSources(newState), listWeatherSources(state))) {
          await clearWeatherCache(transaction);
        }
        await transaction.runStatement('INSERT OR REPLACE INTO devState (id, state) VALUES (1, ?)', [JSON.stringify(newState)]);
        state = newState;
      });
      updates.emit();
    },
  };
};
