import {completeFirstRun} from 'e2e/support/actions';
import {expect, test} from 'e2e/support/test';

test('a search on the first run opens the dashboard of that town', async ({page}) => {
  await completeFirstRun(page, 'Lisbon');

  await expect(page.getByText('Lisbon', {exact: true})).toBeVisible();
  await expect(page.getByText(/^-?\d+°$/).first()).toBeVisible();
  await expect(page.getByText('Hourly', {exact: true})).toBeVisible();
  await expect(page.getByText('Daily', {exact: true})).toBeVisible();
});

test('the next launch opens the saved town', async ({page}) => {
  await completeFirstRun(page, 'Porto');

  await page.reload();

  await expect(page.getByText('Porto', {exact: true})).toBeVisible();
});
