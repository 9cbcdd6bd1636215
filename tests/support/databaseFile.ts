import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {createDatabase} from 'database/createDatabase';
import {openNodeSqliteDriver} from 'tests/support/nodeSqliteDriver';

let directory;
let driver;

afterEach(() => {
  driver?.close();
  if (directory) {
    rmSync(directory, {recursive: true});
  }
  directory = driver = undefined;
});

/** Returns `services` with a new connection to this test's SQLite file. Using it closes the previous connection, as a restart does. */
export const connectToDatabaseFile = services => ({
  ...services,
  database: createDatabase(async () => {
    driver?.close();
    directory ??= mkdtempSync(join(tmpdir(), 'clearspell-'));
    driver = openNodeSqliteDriver(join(directory, 'clearspell.db'));
    return driver;
  }),
});
