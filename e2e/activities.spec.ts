import {Page} from '@playwright/test';

import {completeFirstRun, selectDeveloperOption} from 'e2e/support/actions';
import {expect, test} from 'e2e/support/test';

const openActivity = async (page: Page, scenarioLabel: string, activityName: string) => {
  await completeFirstRun(page);
  // A server response that arrives after the switch would be cached in place of the scenario.
  await page.getByText('Feels like').waitFor();
  await selectDeveloperOption(page, 'Forecast', scenarioLabel);
  await page.getByRole('tab', {name: 'Activities'}).click();
  await page.getByRole('radio', {name: activityName}).click();
};

const clickButton = async (page: Page, name: string, clickCount = 1) => {
  for (let count = 0; count < clickCount; count++) {
    await page.getByRole('button', {name}).click();
  }
};

test('check 13: Cycle lists only windows of two hours or more after 17:00 on weekdays', async ({page}) => {
  const windowRows = page.getByRole('button', {name: 'Both forecasts agree'});
  await openActivity(page, 'Evening shower', 'Cycle');
  await expect(windowRows).toHaveCount(14);

  await clickButton(page, 'My limits');
  await clickButton(page, 'Weekdays');
  await clickButton(page, 'Increase Weekdays period 1 start', 12);
  await clickButton(page, 'Shortest window');
  await clickButton(page, 'Increase Shortest window');
  await clickButton(page, 'Save');

  await expect(windowRows).toHaveCount(7);
  await expect(windowRows.filter({hasText: '17:00–20:00'})).toHaveCount(5);
  await expect(windowRows.filter({hasText: '05:00–20:00'})).toHaveCount(2);
});

test("check 14: raising Drone's gust limit to 45 km/h adds windows", async ({page}) => {
  await openActivity(page, 'Moderate gusts', 'Drone');
  await expect(page.getByRole('heading', {name: 'No drone window this week'})).toBeVisible();

  await clickButton(page, 'Edit my limits');
  await clickButton(page, 'Increase Gusts: Too gusty at', 10);
  await expect(page.getByText('Limit 45 km/h')).toBeVisible();
  await clickButton(page, 'Save');

  await expect(page.getByRole('button', {name: 'Both forecasts agree'})).toHaveCount(7);
});

test('check 15: a followed window that a new forecast invalidates gives exactly one notification', async ({page}) => {
  const notifications = page.getByRole('region', {name: 'System notifications'}).getByRole('article');
  await openActivity(page, 'Clear morning', 'Run');
  await page
    .getByRole('button', {name: /^Follow \w+ 07:00–10:00/})
    .last()
    .click();
  await expect(page.getByRole('button', {name: /^Unfollow/})).toBeVisible();

  await selectDeveloperOption(page, 'Forecast', 'Wet morning');

  await expect(notifications).toHaveText([/Run window is off: rain too likely.*Nearest good window: .* 12:00–22:00/]);
  await clickButton(page, 'Run window is off');
  await expect(page.getByRole('heading', {name: '12:00–22:00'})).toBeVisible();

  await page.reload();
  await page.getByRole('tab', {name: 'Activities'}).click();
  await expect(page.getByRole('heading', {name: 'Changed since you followed'})).toBeVisible();
  await expect(notifications).toHaveCount(0);
});
