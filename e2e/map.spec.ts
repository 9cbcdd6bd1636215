import {Page} from '@playwright/test';

import {completeFirstRun, selectDeveloperOption} from 'e2e/support/actions';
import {expect, test} from 'e2e/support/test';

const TILE_URL_PATTERN = '**/tiles/**';
/** Over the sea west of Lisbon, clear of the controls. */
const SEA_POINT = {position: {x: 40, y: 130}};

const getMap = (page: Page) => page.frameLocator('iframe[title="Map"]').locator('#map');
const getShownTiles = (page: Page) => getMap(page).locator('.leaflet-layer[style*="opacity: 1"] img');
const openMap = (page: Page) => page.getByRole('tab', {name: 'Map'}).click();

test.beforeEach(async ({page}) => {
  await completeFirstRun(page, 'Lisbon');
  await selectDeveloperOption(page, 'Hazards and lightning', 'Fake, near Lisbon');
});

test("tapping an earthquake's marker opens its sheet", async ({page}) => {
  await openMap(page);
  await page.getByRole('button', {name: 'Layers'}).click();
  await page.getByRole('switch', {name: 'Earthquakes'}).click();
  await page.getByRole('button', {name: 'Close'}).click();

  await getMap(page).getByRole('button', {name: 'Sample: M 5.4'}).click();

  await expect(page.getByRole('heading', {name: 'Sample: M 5.4, 58 km W of Sines'})).toBeVisible();
  await expect(page.getByText('2 of 4')).toBeVisible();
});

test('a tap shows the value of the layer', async ({page}) => {
  await openMap(page);
  await page.getByRole('button', {name: 'Layers'}).click();
  await page.getByRole('radio', {name: 'Pressure'}).click();

  await getMap(page).click(SEA_POINT);

  await expect(getMap(page).getByRole('button', {name: /^\d+ hPa$/})).toBeVisible();
});

test('a long press saves a location, whose name stays text in the page', async ({page}) => {
  await openMap(page);
  await getMap(page).getByText('Setúbal').waitFor();

  await getMap(page).click({...SEA_POINT, button: 'right'});
  await page.getByLabel('Name').fill('<b>Buoy</b>');
  await page.getByRole('button', {name: 'Save'}).click();

  await expect(getMap(page).getByText('<b>Buoy</b>')).toBeVisible();
});

test('the second loop of the animation makes no request', async ({page}) => {
  const timeline = page.getByRole('slider', {name: 'Timeline'});
  const waitForNextLoop = async () => {
    await expect(timeline).toHaveAttribute('aria-valuetext', /Nowcast/, {timeout: 60_000});
    await expect(timeline).toHaveAttribute('aria-valuetext', /Radar/, {timeout: 60_000});
  };
  await openMap(page);
  await timeline.click({position: {x: 1, y: 30}});
  await page.getByRole('button', {name: 'Play'}).click();
  await waitForNextLoop();
  const requestUrls: string[] = [];
  page.on('request', request => requestUrls.push(request.url()));

  await waitForNextLoop();

  expect(requestUrls.filter(url => url.includes('/tiles/'))).toEqual([]);
  await expect(getShownTiles(page).first()).toHaveAttribute('src', /\/tiles\//);
});

test('failed tiles show a placeholder until they are retried', async ({page}) => {
  await page.route(TILE_URL_PATTERN, route => route.abort());
  await openMap(page);
  await expect(getShownTiles(page).first()).toHaveAttribute('src', /Not%20loaded/);
  await page.unroute(TILE_URL_PATTERN);

  await page.getByRole('button', {name: 'Retry'}).click();

  await expect(getShownTiles(page).first()).toHaveAttribute('src', /\/tiles\//);
  await expect(page.getByText('Partly loaded')).toBeHidden();
});
