import {Mutex} from 'es-toolkit';
import {z} from 'zod';

import {MIGRATIONS} from 'database/migrations';
import {Database, SqlExecutor} from 'services/Database';

type Operation<Result> = (executor: SqlExecutor) => Promise<Result>;

const runInTransaction = async <Result>(driver: SqlExecutor, operation: Operation<Result>): Promise<Result> => {
  await driver.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(driver);
    await driver.executeScript('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails too.
    await driver.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
};

const applyMigrations = async (driver: SqlExecutor, migrations: string[]): Promise<void> => {
  const [{user_version: version}] = z.tuple([z.object({user_version: z.int()})]).parse(await driver.queryRows('PRAGMA user_version'));
  if (version > migrations.length) {
    throw new Error(`Database version ${version} is newer than the supported version ${migrations.length}`);
  }
  for (const [index, script] of migrations.slice(version).entries()) {
    await runInTransaction(driver, transaction => transaction.executeScript(`${script}; PRAGMA user_version = ${version + index + 1}`));
  }
};

/**
 * Opens and migrates the database on first use. All calls share one connection and run one at a time: otherwise a write that
 * starts during another caller's transaction would be rolled back with it.
 */
export const createDatabase = (openDriver: () => Promise<SqlExecutor>, migrations: string[] = MIGRATIONS): Database => {
  const mutex = new Mutex();
  let driver: SqlExecutor | undefined;
  let isMigrated = false;

  const runExclusively = async <Result>(operation: Operation<Result>): Promise<Result> => {
    await mutex.acquire();
    try {
      driver ??= await openDriver();
      if (!isMigrated) {
        await driver.executeScript('PRAGMA foreign_keys = ON');
        await applyMigrations(driver, migrations);
        isMigrated = true;
      }
      return await operation(driver);
    } finally {
      mutex.release();
    }
  };

  return {
    executeScript: sql => runExclusively(executor => executor.executeScript(sql)),
    runStatement: (sql, parameters) => runExclusively(executor => executor.runStatement(sql, parameters)),
    queryRows: (sql, parameters) => runExclusively(executor => executor.queryRows(sql, parameters)),
    runTransaction: operation => runExclusively(executor => runInTransaction(executor, operation)),
  };
};
