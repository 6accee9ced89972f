/** Renders the SVG files in `assets/images/source` to the PNG files that `app.json` names. */
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '@/scripts/chromium';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'images');
const SOURCE_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'source');

const IMAGES = [
  // The App Store rejects an icon that has an alpha channel.
  { name: 'icon', sizePx: 1024, isTransparent: false },
  { name: 'adaptive-icon-background', sizePx: 512, isTransparent: false },
  { name: 'adaptive-icon-foreground', sizePx: 512, isTransparent: true },
  { name: 'adaptive-icon-monochrome', sizePx: 512, isTransparent: true },
  { name: 'notification-icon', sizePx: 96, isTransparent: true },
  { name: 'splash-icon', sizePx: 1024, isTransparent: true },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const { name, sizePx, isTransparent } of IMAGES) {
      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.goto(pathToFileURL(path.join(SOURCE_DIRECTORY, `${name}.svg`)).href);
      await page.screenshot({ path: outputPath, omitBackground: isTransparent });
      console.log(`Wrote ${path.relative(process.cwd(), outputPath)}`);
    }
  } finally {
    await browser.close();
  }
}

generateIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
