import {Page} from '@playwright/test';

/** Opens a fresh install and saves the first search result for `townName`. */
export const completeFirstRun = async (page: Page, townName = 'Lisbon') => {
  const searchField = page.getByPlaceholder('Town or coordinates');
  await page.goto('/');
  await page.getByRole('button', {name: 'Search for a place'}).click();
  await searchField.fill(townName);
  await page.getByRole('button', {name: townName}).first().click();
  await searchField.waitFor({state: 'detached'});
};

export const selectDeveloperOption = async (page: Page, groupLabel: string, optionLabel: string) => {
  const group = page.getByRole('radiogroup', {name: groupLabel, exact: true});
  await page.getByRole('button', {name: 'Developer menu'}).click();
  await group.getByRole('radio', {name: optionLabel, exact: true}).click();
  await group.getByRole('radio', {name: optionLabel, exact: true, checked: true}).waitFor();
  await page.getByRole('button', {name: 'Close'}).last().click();
};
