import {difference} from 'es-toolkit';

import {USER_DATA_TABLES} from 'database/userDataRepository';
import {BACKUP_SECTIONS} from 'domain/backup/backupFormat';
import {settingsSchema} from 'domain/settings';
import {createBackup} from 'store/backup/createBackup';
import {createTestServices} from 'tests/support/testServices';

// If a test here fails, add the new data to the backup as docs/backup-format.md describes, or exclude it below with the reason.

const EXCLUDED_TABLES = {
  forecastCache: 'A cache of server data',
  hazard: 'A cache of server data',
  hazardReport: 'A cache of server data',
  notifiedStrike: 'What this phone has shown',
  provider: 'A cache of server data',
  pushRegistration: "This installation's registrations with the server",
  secretCleanup: "Refers to this phone's secure storage",
  shownNotification: 'What this phone has shown',
  stationPollState: "This phone's last polls",
};

const EXCLUDED_COLUMNS = {
  'alertSubscription.pushToken': 'Identifies this installation',
  'station.secretRef': "Refers to this phone's secure storage",
};

const EXCLUDED_SETTINGS = {};

const listNames = async sql => (await createTestServices().database.queryRows(sql)).map(({name}) => name);

it('backs up or excludes every table', async () => {
  const tableNames = await listNames("SELECT name FROM sqlite_schema WHERE type = 'table'");
  const backedUpTableNames = ['setting', ...Object.values(USER_DATA_TABLES).map(({tableName}) => tableName)];

  expect(new Set(difference(tableNames, backedUpTableNames))).toEqual(new Set(Object.keys(EXCLUDED_TABLES)));
});

it('backs up or excludes every column of those tables', async () => {
  const missingColumns = [];
  for (const [sectionName, {tableName}] of Object.entries(USER_DATA_TABLES)) {
    const columnNames = await listNames(`SELECT name FROM pragma_table_info('${tableName}')`);
    const fieldNames = Object.keys(BACKUP_SECTIONS[sectionName].schema.shape);
    missingColumns.push(...difference(columnNames, fieldNames).map(name => `${tableName}.${name}`));
  }

  expect(new Set(missingColumns)).toEqual(new Set(Object.keys(EXCLUDED_COLUMNS)));
});

it('backs up or excludes every setting', async () => {
  const {settings} = await createBackup(createTestServices(), {includesStationKeys: false});

  expect(difference(Object.keys(settingsSchema.shape), Object.keys(settings))).toEqual(Object.keys(EXCLUDED_SETTINGS));
});
