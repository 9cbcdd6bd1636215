import {completeFirstRun, selectDeveloperOption} from 'e2e/support/actions';
import {expect, test} from 'e2e/support/test';

test("labels the dev server's weather as sample weather", async ({page}) => {
  await page.goto('/');

  await expect(page.getByText('Sample weather', {exact: true})).toBeVisible();
});

test("keeps a scenario's cached forecast through an offline launch", async ({page}) => {
  await completeFirstRun(page);
  await selectDeveloperOption(page, 'Forecast', 'Clear and calm');
  await expect(page.getByText('15°').first()).toBeVisible();

  await selectDeveloperOption(page, 'Network', 'Offline');
  await page.reload();

  await expect(page.getByText(/You.re offline/)).toBeVisible();
  await expect(page.getByText('15°').first()).toBeVisible();
});
