import {readFileSync} from 'node:fs';

import {sortBy} from 'es-toolkit';

import {getSettings} from 'database/settingsRepository';
import {USER_DATA_TABLES} from 'database/userDataRepository';
import {createPickedFile} from 'dev/fakes/fakeFileTransfer';
import {parseBackup} from 'domain/backup/parseBackup';
import {restoreBackup} from 'store/backup/restoreBackup';

/** A file as the first release writes it. Every later release must import it, so never edit it. */
export const FIXTURE_TEXT = readFileSync('tests/fixtures/backup-version-1.json', 'utf8');

/** The fixture's JSON, after `edit` has changed it in place. */
export const createBackupJson = (edit?) => {
  const json = JSON.parse(FIXTURE_TEXT);
  edit?.(json);
  return json;
};

export const createBackupFile = (edit?) => createPickedFile('renamed.txt', Buffer.from(JSON.stringify(createBackupJson(edit))));

export const restoreFixture = (services, edit?) => restoreBackup(services, parseBackup(createBackupJson(edit)).backup);

/** The user's data as plain SQL reads it, with each photo and key in place of its reference. */
export const dumpUserData = async ({database, photoStorage, secureStorage}) => {
  const dump = {settings: await getSettings(database)};
  for (const {tableName} of Object.values(USER_DATA_TABLES)) {
    const rows = (await database.queryRows(`SELECT * FROM ${tableName}`)).map(({photoUri, secretRef, ...columns}) => ({
      ...columns,
      photo: photoStorage.files.get(photoUri),
      keys: secureStorage.secrets.get(`station.${secretRef}`),
    }));
    dump[tableName] = sortBy(rows, [row => JSON.stringify(row)]);
  }
  return dump;
};
