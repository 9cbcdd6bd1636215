import {addListener} from '@reduxjs/toolkit';

import {parseBackup} from 'domain/backup/parseBackup';
import {backupApi} from 'store/backup/backupApi';
import {importBackup} from 'store/backup/importBackup';
import {createStore} from 'store/createStore';
import {createBackupJson} from 'tests/support/backups';
import {createTestServices} from 'tests/support/testServices';

jest.useFakeTimers();

it('keeps station keys out of every action and the state during an import and an export', async () => {
  const store = createStore(createTestServices());
  const actions = [];
  store.dispatch(addListener({predicate: () => true, effect: action => void actions.push(action)}));

  await store.dispatch(importBackup(parseBackup(createBackupJson()).backup));
  await store.dispatch(backupApi.endpoints.exportBackup.initiate({includesStationKeys: true})).unwrap();

  expect(actions).toContainEqual({type: 'backup/imported'});
  expect(JSON.stringify([actions, store.getState()])).not.toMatch(/example-\w+-key/);
});
