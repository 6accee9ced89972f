import { expect } from '@playwright/test';

import { createFakeClock } from '@/dev/fakes/fakeClock';
import { createFakeServices } from '@/dev/fakes/fakeServices';

const TAPPABLE_ROLES = ['button', 'tab', 'radio', 'switch', 'checkbox'];

/** Creates fakes whose clock agrees with the browser's. */
export function createCurrentServices() {
  return createFakeServices(createFakeClock(() => new Date(), -new Date().getTimezoneOffset()));
}

/** Opens the app at `path` with `storageEntries` as its saved data. A reload keeps later changes. */
export async function openApp(page, storageEntries = [], path = '/') {
  await page.addInitScript((entries) => {
    if (localStorage.length === 0)
      entries.forEach(([key, value]) => localStorage.setItem(key, value));
  }, storageEntries);
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible({ timeout: 30_000 });
}

/** Runs `configure` in the page as soon as the dev entry has created its services. */
export async function configureServicesAtLaunch(page, configure) {
  await page.addInitScript(`globalThis.configureDevServices = ${configure}`);
}

export function findControl(page, name) {
  return TAPPABLE_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((controls, locator) => controls.or(locator))
    .last();
}

export async function tapControls(page, ...names) {
  for (const name of names) await findControl(page, name).click();
}

export async function typeAnswer(page, answer) {
  await page.getByLabel('Your answer').pressSequentially(answer);
  await tapControls(page, 'Check');
}

export async function passParentalGate(page) {
  const [left, right] = (
    await page
      .getByText(/\d+ × \d+/)
      .last()
      .textContent()
  ).match(/\d+/g);
  await tapControls(page, ...String(left * right), 'Unlock');
}
