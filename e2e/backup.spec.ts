import {readFileSync} from 'node:fs';

import {completeFirstRun} from 'e2e/support/actions';
import {expect, test} from 'e2e/support/test';

// Without its keys, the fixture's station is never polled.
const BACKUP_JSON = {...JSON.parse(readFileSync('tests/fixtures/backup-version-1.json', 'utf8')), stationKeys: []};
const BACKUP_FILE = {name: 'renamed.txt', mimeType: 'text/plain', buffer: Buffer.from(JSON.stringify(BACKUP_JSON))};

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

const openBackupScreen = async page => {
  await page.getByLabel('More', {exact: true}).click();
  await page.getByRole('button', {name: /^Backup/}).click();
};

const pickBackup = async (page, file) => {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Restore a backup').click();
  await (await fileChooser).setFiles(file);
};

const replaceData = async (page, file) => {
  await pickBackup(page, file);
  await getButton(page, 'Replace my data').click();
  await getButton(page, 'Export a backup').waitFor({state: 'detached'});
};

test('an exported file brings its place back, also on the next launch', async ({page}) => {
  await completeFirstRun(page);
  await openBackupScreen(page);
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, 'Export a backup').click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^clearspell-backup-\d{4}-\d\d-\d\d\.json$/);
  await replaceData(page, BACKUP_FILE);
  await expect(page.getByRole('heading', {name: 'Tromsø'})).toBeVisible();
  await expect(page.getByText('Feels like')).toBeVisible();

  await openBackupScreen(page);
  await replaceData(page, await download.path());
  await page.reload();

  await expect(page.getByRole('heading', {name: 'Lisbon'})).toBeVisible();
});

test('a new phone restores a dashboard with its photo from First run', async ({page}) => {
  await page.goto('/');

  await pickBackup(page, BACKUP_FILE);
  await getButton(page, 'Restore').click();

  await expect(page.getByRole('heading', {name: 'Tromsø'})).toBeVisible();
  await expect(page.locator('img[src^="data:image/jpeg"]')).toBeVisible();
});

test('a truncated file is refused with its cause', async ({page}) => {
  await page.goto('/');

  await pickBackup(page, {...BACKUP_FILE, buffer: BACKUP_FILE.buffer.subarray(0, 1000)});

  await expect(page.getByText('This file is cut short.')).toBeVisible();
});
