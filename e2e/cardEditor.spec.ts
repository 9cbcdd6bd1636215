import {completeFirstRun} from 'e2e/support/actions';
import {expect, test} from 'e2e/support/test';

const getButton = (page, name) => page.getByRole('button', {name, exact: true});

const saveAndReload = async page => {
  await getButton(page, 'Save').click();
  await getButton(page, 'Save').waitFor({state: 'detached'});
  await page.reload();
};

test.beforeEach(async ({page}) => {
  await completeFirstRun(page);
  await getButton(page, 'Edit').click();
});

test('a removed and a dragged card stay so on the next launch', async ({page}) => {
  const firstHandle = page.getByRole('button', {name: /^Reorder/}).first();
  await getButton(page, 'Remove Hourly').click();
  const {x, y, width} = await firstHandle.boundingBox();

  await getButton(page, 'Reorder Astronomy').hover();
  await page.mouse.down();
  await expect(page.getByText('Astronomy', {exact: true}).last()).toHaveCSS('font-family', /Bold/);
  await page.mouse.move(x + width / 2, y, {steps: 30});
  await page.mouse.up();
  await expect(firstHandle).toHaveAccessibleName('Reorder Astronomy');
  await saveAndReload(page);

  await expect(page.getByText(/^(Astronomy|Feels like|Hourly|Daily)$/)).toHaveText(['Astronomy', 'Feels like', 'Daily']);
});

test('a picked photo is the background on the next launch', async ({page}) => {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('radio', {name: 'My photo'}).click();
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(page.getByRole('radio', {name: 'My photo'})).toBeChecked();

  await saveAndReload(page);

  await expect(page.locator('img[src^="data:image/jpeg"]')).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({page}) => {
  await getButton(page, 'Remove Hourly').click();

  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('heading', {name: 'Discard changes?'})).toBeVisible();
});
