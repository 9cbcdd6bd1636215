import {completeFirstRun} from 'e2e/support/actions';
import {expect, test} from 'e2e/support/test';

test('a cloud station is tested, saved and still live after a reload', async ({page}) => {
  const openStationList = async () => {
    await page.getByLabel('More', {exact: true}).click();
    await page.getByRole('button', {name: /^Stations/}).click();
  };
  await completeFirstRun(page);
  await openStationList();

  await page.getByRole('button', {name: 'Add station'}).click();
  await page.getByRole('radio', {name: 'Ecowitt cloud'}).click();
  await page.getByLabel('Application key').fill('test-application-key');
  await page.getByLabel('API key').fill('test-api-key');
  await page.getByLabel('MAC address').fill('a1-b2-c3-d4-e5-f6');
  await page.getByRole('button', {name: 'Test', exact: true}).click();
  await expect(page.getByText('Connected. Your station reads')).toBeVisible();
  await page.getByRole('button', {name: 'Save'}).click();
  await page.getByRole('button', {name: /My station.*Live/}).click();
  await expect(page.getByLabel(/^Station temperature chart\. Observed: lowest .* Forecast: /)).toBeVisible();

  await page.reload();
  await openStationList();

  await expect(page.getByRole('button', {name: /My station.*Live/})).toBeVisible();
});
