import {completeFirstRun} from 'e2e/support/actions';
import {expect, test} from 'e2e/support/test';

test('opens the alert of a tapped test notification', async ({page}) => {
  await completeFirstRun(page);
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: 'Official warnings and nearby lightning'}).click();
  await page.getByRole('switch', {name: 'Official alerts'}).click();
  await expect(page.getByRole('switch', {name: 'Official alerts'})).toBeChecked();
  await page.getByRole('button', {name: 'Developer menu'}).click();
  await page.getByRole('button', {name: 'Send a test alert'}).click();

  await page.getByRole('region', {name: 'System notifications'}).getByRole('button', {name: 'Lisbon: Thunderstorms'}).click();

  await expect(page.getByRole('heading', {name: 'Thunderstorms and heavy rain (test)'})).toBeVisible();
});
