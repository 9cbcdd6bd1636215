import {parseBackup} from 'domain/backup/parseBackup';
import {createBackup} from 'store/backup/createBackup';
import {createBackupJson, restoreFixture} from 'tests/support/backups';
import {createTestServices} from 'tests/support/testServices';

let services;

beforeEach(async () => {
  services = createTestServices();
  await restoreFixture(services);
});

it('exports everything that the version 1 fixture restored', async () => {
  const [fileName] = await services.photoStorage.listFileNames();
  const expectedJson = createBackupJson(json => (json.photos[0].fileName = json.dashboards[1].photoUri = fileName));

  expect(await createBackup(services, {includesStationKeys: true})).toMatchObject(expectedJson);
});

it('contains no station keys without the opt-in', async () => {
  expect(JSON.stringify(await createBackup(services, {includesStationKeys: false}))).not.toMatch(/example-\w+-key/);
});

it('contains no push token or reference to secure storage', async () => {
  expect(JSON.stringify(await createBackup(services, {includesStationKeys: true}))).not.toMatch(/pushToken|secretRef/);
});

it('stays importable when a photo file is missing', async () => {
  services.photoStorage.files.clear();

  const {backup} = parseBackup(await createBackup(services, {includesStationKeys: false}));

  expect(backup.dashboards[1]).toMatchObject({background: 'photo', photoUri: null});
});

it('stays importable when a photo file is corrupt', async () => {
  const [fileName] = await services.photoStorage.listFileNames();
  await services.photoStorage.writePhoto(fileName, 'AAAA');

  const {backup} = parseBackup(await createBackup(services, {includesStationKeys: false}));

  expect(backup.photos).toEqual([]);
});
