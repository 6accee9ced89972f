import { expect, test } from '@playwright/test';

import { BUILT_IN_WORDS } from '@/data/builtInWords';
import { simulateSchoolWeek } from '@/dev/scenarios/schoolWeek';
import { createChildStore, exportStorageEntries } from '@/dev/scenarios/simulation';
import {
  configureServicesAtLaunch,
  createCurrentServices,
  openApp,
  tapControls,
} from '@/test/helpers/browser';

export const LONG_WORD = 'pseudopseudohypoparathyroidism';
export const LONG_LIST_NAME = 'Regional Championship Words, Winter Term';
export const TWO_HUNDRED_WORDS = [
  LONG_WORD,
  ...BUILT_IN_WORDS.slice(-199).map((word) => word.text),
];

const SAFE_AREA_BY_WIDTH = {
  320: { top: 20 },
  390: { top: 47, bottom: 34 },
  820: { top: 24, bottom: 20 },
};
const INSTALLS = { none: () => undefined, new: createChildStore, week: simulateSchoolWeek };
const SETTLE_TIME_MS = 500;

/** Returns a step that scrolls the element with `text` to the top of its scroll view. */
export function scrollToText(text) {
  return (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView());
}

/** Returns a step that runs `script` in the page, where `devServices` is defined. */
export function runInPage(script) {
  return (page) => page.evaluate(script);
}

/**
 * Declares one screenshot. `prepare` changes the saved data of `install` before launch. Each of
 * `steps` is the name of a control to tap, or a function of the page.
 */
export function captureScreen(name, { install = 'week', prepare, path = '/', steps = [] } = {}) {
  test(name, async ({ page, context, viewport }) => {
    const services = createCurrentServices();
    const store = INSTALLS[install](services);
    prepare?.(store, services);
    if (store?.getState().device.entitlement.premium) {
      // The page's fake store owns no plan, so a verification would end premium.
      await configureServicesAtLaunch(page, ({ billing }) => billing.setStoreState('unavailable'));
    }
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: SAFE_AREA_BY_WIDTH[viewport.width],
    });

    await openApp(page, store && exportStorageEntries(store), path);
    for (const step of steps)
      await (typeof step === 'function' ? step(page) : tapControls(page, step));
    await page.waitForTimeout(SETTLE_TIME_MS);

    await page.screenshot({
      path: `screenshots/${viewport.width}x${viewport.height}/${name}.png`,
      style: '[aria-label="Developer panel"] { display: none }',
    });
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(viewport.width);
  });
}
