import {completeFirstRun} from 'e2e/support/actions';
import {expect, test} from 'e2e/support/test';

const listPlayStates = page =>
  page.getByTestId(/^scene-/).evaluate(scene => [...new Set(scene.getAnimations({subtree: true}).map(({playState}) => playState))]);

test('the scene is still under Reduce Motion', async ({page}) => {
  await completeFirstRun(page);

  await expect.poll(() => listPlayStates(page)).toEqual(['paused']);
});

test('the scene moves only while the dashboard is focused', async ({page}) => {
  await page.emulateMedia({reducedMotion: 'no-preference'});
  await completeFirstRun(page);
  await expect.poll(() => listPlayStates(page)).toEqual(['running']);

  await page.getByRole('tab', {name: 'More'}).click();

  await expect.poll(() => listPlayStates(page)).not.toContain('running');
});
