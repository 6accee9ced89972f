import { expect, test } from '@playwright/test';

import { openApp, tapControls } from '@/test/helpers/browser';

test('loads the school week from the developer panel', async ({ page }) => {
  await openApp(page);

  await tapControls(page, 'Developer panel', 'replace data with a school week');

  await expect(page.getByText('6-day streak')).toBeVisible();
});
