import { expect, test } from '@playwright/test';

import { createChildStore, exportStorageEntries } from '@/dev/scenarios/simulation';
import { createCurrentServices, openApp, tapControls, typeAnswer } from '@/test/helpers/browser';

function openNewInstall(page, path) {
  return openApp(page, exportStorageEntries(createChildStore(createCurrentServices())), path);
}

test('keeps a pasted list and its results after a reload', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page);
  await page.evaluate(() => navigator.clipboard.writeText('Spelling List 12\n1. friend'));

  await tapControls(
    page,
    'Hi, Otto!',
    'Next',
    /^8,/,
    'Next',
    "Paste this week's list",
    'Paste',
    'Practice this list',
  );
  await typeAnswer(page, 'frend');
  await tapControls(page, 'Hide it and try again', ...'friend', 'Check', 'Finish');
  await expect(page.getByLabel('After retry: 1')).toBeVisible();
  await tapControls(page, 'Done', 'Lists');
  await page.reload();

  await expect(page.getByText('1 word · 0%')).toBeVisible();
  await tapControls(page, 'Home');
  await expect(page.getByLabel('5 honey')).toBeVisible();
});

test('plays a bundled clip to its end with the API unreachable', async ({ page }) => {
  await page.route(/\/(voice|define)\b/, (route) => route.abort());
  await page.addInitScript(() => {
    globalThis.finishedClipUrls = [];
    const playMedia = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('pause', () => this.ended && finishedClipUrls.push(this.src), {
        capture: true,
      });
      this.addEventListener('timeupdate', () => this.ended && finishedClipUrls.push(this.src), {
        capture: true,
      });
      return playMedia.call(this);
    };
  });
  await openNewInstall(page, '/practice');

  await tapControls(page, /^Level 1,/);

  await expect
    .poll(() => page.evaluate(() => finishedClipUrls), { timeout: 30_000 })
    .toContainEqual(expect.stringContaining('/audio/word/'));
});

test('suggests a definition from the real server', async ({ page }) => {
  await openNewInstall(page, '/list/new');
  await page.getByLabel('Or type the words').fill('timid, knives');

  await tapControls(page, 'Suggest definition for timid');

  await expect(page.getByLabel('Definition 1')).toHaveValue(/shy/, { timeout: 15_000 });
});
