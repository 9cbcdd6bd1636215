import {test} from '@playwright/test';

// Metro builds on the first request, which can take longer than a test's timeout.
test('builds the bundle', async ({page}) => {
  await page.goto('/');
  await page.getByRole('heading').first().waitFor();
});
