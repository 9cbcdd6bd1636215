import {act, screen} from '@testing-library/react-native';

import {findCurrentLocation} from 'database/locationRepository';
import {scheduleSecretCleanup} from 'database/secretCleanupRepository';
import {createPickedFile} from 'dev/fakes/fakeFileTransfer';
import {TOWNS} from 'dev/fakes/fakeGeocoder';
import {logger} from 'logging/logger';
import {createBackupFile, dumpUserData, FIXTURE_TEXT, restoreFixture} from 'tests/support/backups';
import {renderAppWithTowns} from 'tests/support/dashboardActions';
import {openMoreRow} from 'tests/support/moreTab';
import {pressButton, pressByRole, renderApp} from 'tests/support/renderApp';
import {createTestServices} from 'tests/support/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
  services.fileTransfer.file = createBackupFile();
});

const pickFileOverLisbon = async () => {
  await renderAppWithTowns([TOWNS.lisbon], services);
  await openMoreRow(/Backup/);
  await pressButton('Restore a backup');
};

const restoreOnFirstRun = async () => {
  await renderApp(services);
  await pressButton('Restore a backup');
  await pressButton('Restore');
};

describe('export', () => {
  const readSharedText = async () => Buffer.from(await services.fileTransfer.file.readBytes()).toString();

  beforeEach(async () => {
    await restoreFixture(services);
    await renderApp(services);
    await openMoreRow(/Backup/);
  });

  it('names the file after the day', async () => {
    await pressButton('Export a backup');

    expect(services.fileTransfer.file.name).toBe('clearspell-backup-2026-06-01.json');
  });

  it('leaves station keys out by default', async () => {
    await pressButton('Export a backup');

    expect(await readSharedText()).not.toContain('example-api-key');
  });

  it('includes station keys after the opt-in', async () => {
    await pressByRole('switch', 'Include station keys');
    await pressButton('Export a backup');

    expect(await readSharedText()).toContain('"apiKey":"example-api-key"');
  });
});

describe('import over existing data', () => {
  it('previews what will be replaced', async () => {
    await pickFileOverLisbon();

    expect(screen.getByText('Made 1 Jun 2026, 06:20')).toBeOnTheScreen();
    expect(screen.getByText('Current location · Tromsø · São Jorge')).toBeOnTheScreen();
    expect(screen.getByLabelText('Places: 1 now, 3 after restoring')).toBeOnTheScreen();
    expect(screen.getByText(/Deletes Lisbon\./)).toBeOnTheScreen();
  });

  it('changes nothing on Cancel', async () => {
    await pickFileOverLisbon();

    await pressButton('Cancel');

    expect(screen.queryByText('Restore this backup?')).toBeNull();
    expect((await dumpUserData(services)).location).toMatchObject([{name: 'Lisbon'}]);
  });

  it("opens the backup's selected dashboard in its units", async () => {
    await pickFileOverLisbon();

    await pressButton('Replace my data');

    expect(screen.getByRole('heading', {name: 'Tromsø'})).toBeVisible();
    expect(screen.getByText(/High 59°/)).toBeVisible();
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it("does not show the previous position's weather under a restored location's id", async () => {
    await restoreFixture(services, json => Object.assign(json.locations[1], {name: 'Auckland', lat: -36.85, lon: 174.76}));
    await renderApp(services);
    expect(screen.getByText(/High 59°/)).toBeVisible();
    await act(() => services.connectivity.setOnline(false));
    await openMoreRow(/Backup/);
    await pressButton('Restore a backup');

    await pressButton('Replace my data');

    expect(screen.getByRole('heading', {name: 'Tromsø'})).toBeVisible();
    expect(screen.queryByText(/High 59°/)).toBeNull();
  });

  it('returns to First run when the only restored location is hidden by its permission', async () => {
    services.positionSource.setPermission('denied');
    services.fileTransfer.file = createBackupFile(json => {
      json.locations.length = json.dashboards.length = json.cards.length = 1;
      json.windowSubscriptions = json.alertSubscriptions = json.dayAheadForecasts = [];
    });
    await pickFileOverLisbon();

    await pressButton('Replace my data');

    expect(screen.getByRole('button', {name: 'Use my location'})).toBeVisible();
  });

  it('shows nothing when the picker is cancelled', async () => {
    services.fileTransfer.file = null;

    await pickFileOverLisbon();

    expect(screen.queryByText(/Nothing was changed/)).toBeNull();
    expect(screen.getByRole('button', {name: 'Restore a backup'})).toBeEnabled();
  });

  it('names the cause of a rejected file', async () => {
    services.fileTransfer.file = createBackupFile(json => (json.version = 2));

    await pickFileOverLisbon();

    expect(screen.getByText(/^This backup is version 2.* Nothing was changed\.$/)).toBeOnTheScreen();
    expect(services.analytics.trackedEvents).toContainEqual({name: 'backup_import_failed'});
  });

  it('logs no content of a malformed file', async () => {
    services.fileTransfer.file = createPickedFile('backup.json', Buffer.from(FIXTURE_TEXT.replace('"example-api-key"', 'example-api-key')));

    await pickFileOverLisbon();

    expect(logger.warn).toHaveBeenCalledWith(expect.stringContaining("isn't valid JSON"));
    expect(logger.warn).not.toHaveBeenCalledWith(expect.stringContaining('example'));
  });

  it('reports a failed write', async () => {
    jest.spyOn(services.photoStorage, 'writePhoto').mockRejectedValue(new Error('injected failure'));
    await pickFileOverLisbon();

    await pressButton('Replace my data');

    expect(screen.getByText(/^The backup couldn't be saved.* Nothing was changed\.$/)).toBeOnTheScreen();
  });
});

describe('import on a new phone', () => {
  it('leads from First run to the dashboard', async () => {
    await restoreOnFirstRun();

    expect(screen.getByRole('heading', {name: 'Tromsø'})).toBeVisible();
  });

  it.each(['positionSource', 'notifier'])('requests the undetermined permission of %s', async serviceName => {
    services[serviceName].setPermission('undetermined');
    jest.spyOn(services[serviceName], 'requestPermission');

    await restoreOnFirstRun();

    expect(services[serviceName].requestPermission).toHaveBeenCalledTimes(1);
  });

  it('moves the current location to where this phone is', async () => {
    await restoreOnFirstRun();

    expect(await findCurrentLocation(services.database)).toMatchObject({nearestTown: 'Lisbon'});
  });

  it('tracks no event once the backup has turned analytics off', async () => {
    await restoreOnFirstRun();

    expect(services.analytics.trackedEvents).toEqual([{name: 'app_opened'}]);
  });
});

it('deletes at launch what an interrupted import staged', async () => {
  services.photoStorage.files.set('staged.jpg', '/9j/2Q==');
  services.secureStorage.secrets.set('station.staged', '{"apiKey":"example-api-key"}');
  await scheduleSecretCleanup(services.database, ['staged']);

  await renderApp(services);

  expect([services.photoStorage.files.size, services.secureStorage.secrets.size]).toEqual([0, 0]);
});
