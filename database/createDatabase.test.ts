import {createDatabase} from 'database/createDatabase';
import {openNodeSqliteDriver} from 'tests/support/nodeSqliteDriver';

const CREATE_TABLE = 'CREATE TABLE item (name TEXT)';

const openDatabase = (driver, migrations) => createDatabase(() => Promise.resolve(driver), migrations);

it('keeps a write that starts during a failing transaction', async () => {
  const database = openDatabase(openNodeSqliteDriver(), [CREATE_TABLE]);

  await Promise.allSettled([
    database.runTransaction(async transaction => {
      await transaction.runStatement("INSERT INTO item VALUES ('rolled back')");
      throw new Error('injected failure');
    }),
    database.runStatement("INSERT INTO item VALUES ('concurrent')"),
  ]);

  expect(await database.queryRows('SELECT name FROM item')).toEqual([{name: 'concurrent'}]);
});

it('applies only the pending migrations to existing data', async () => {
  const driver = openNodeSqliteDriver();
  await openDatabase(driver, [CREATE_TABLE]).runStatement("INSERT INTO item VALUES ('existing')");

  const database = openDatabase(driver, [CREATE_TABLE, 'ALTER TABLE item ADD COLUMN size INTEGER DEFAULT 1']);

  expect(await database.queryRows('SELECT * FROM item')).toEqual([{name: 'existing', size: 1}]);
});

it('rolls back a failing migration', async () => {
  const driver = openNodeSqliteDriver();
  const database = openDatabase(driver, [CREATE_TABLE, 'DROP TABLE item; SELECT * FROM missing']);

  await expect(database.queryRows('SELECT 1')).rejects.toThrow('no such table: missing');

  expect(await driver.queryRows('SELECT name FROM sqlite_schema')).toEqual([{name: 'item'}]);
});

it('refuses a database of a newer release', async () => {
  const driver = openNodeSqliteDriver();
  await driver.executeScript('PRAGMA user_version = 2');

  await expect(openDatabase(driver, [CREATE_TABLE]).queryRows('SELECT 1')).rejects.toThrow('Database version 2 is newer');
});
