import {updateSettings} from 'database/settingsRepository';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {saveLocation} from 'dev/fakes/fakeServices';
import {pickBackup} from 'store/backup/pickBackup';
import {createBackupFile, restoreFixture} from 'tests/support/backups';
import {createTestServices} from 'tests/support/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
});

const previewFixture = async (edit?) => {
  services.fileTransfer.file = createBackupFile(edit);
  return (await pickBackup(services)).preview;
};

it('refuses a file over the size limit without reading it', async () => {
  services.fileTransfer.file = {sizeBytes: 2_400_000_000, readBytes: jest.fn()};

  await expect(pickBackup(services)).rejects.toThrow('The file is 2400 MB, and a backup can be 100 MB at most.');
  expect(services.fileTransfer.file.readBytes).not.toHaveBeenCalled();
});

it("deletes the app's copy of a rejected file", async () => {
  jest.spyOn(services.fileTransfer, 'deleteTemporaryFiles');

  await expect(previewFixture(json => (json.version = 2))).rejects.toThrow('version 2');

  expect(services.fileTransfer.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

it('lists as deleted only the locations whose position the backup lacks', async () => {
  await saveLocation(services, TOWNS.tromso);
  await saveLocation(services, TOWNS.auckland);

  expect((await previewFixture()).deletedLocationNames).toEqual(['Auckland']);
});

describe('notes', () => {
  it('names a station whose keys are nowhere', async () => {
    const {notes} = await previewFixture(json => delete json.stationKeys);

    expect(notes).toEqual([expect.stringContaining('The backup has no keys for Cabin roof.')]);
  });

  it('omits a station whose keys the phone has', async () => {
    await restoreFixture(services);

    expect((await previewFixture(json => delete json.stationKeys)).notes).toEqual([]);
  });

  it.each([
    ['positionSource', 'Location access is off'],
    ['notifier', 'Notifications are off'],
    ['photoLibrary', 'Photo access is off'],
  ])('explains a denied permission of %s', async (serviceName, expectedText) => {
    services[serviceName].setPermission('denied');

    expect((await previewFixture()).notes).toEqual([expect.stringContaining(expectedText)]);
  });

  it('counts the items from a newer release', async () => {
    const {notes} = await previewFixture(json => (json.cards[0].type = json.cards[1].type = 'pollen'));

    expect(notes).toEqual([expect.stringContaining('2 items need a newer Clearspell')]);
  });

  it('warns before analytics are turned back on', async () => {
    await updateSettings(services.database, {isAnalyticsEnabled: false});

    const {notes} = await previewFixture(json => (json.settings.isAnalyticsEnabled = true));

    expect(notes).toEqual(['This backup turns “Share anonymous usage” back on.']);
  });
});
