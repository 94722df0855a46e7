import type { Locator, Page } from '@playwright/test';

import type { DiarySeed } from '../../dev/demo/DiarySeed';

export const PHONE_VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];

/** Opens `url` on an in-memory diary. `seed` is loaded on top of any `?demo` in the URL. */
export async function openPreview(page: Page, url = '/', seed: DiarySeed = {}) {
  await page.addInitScript((previewSeed) => (window.previewSeed = previewSeed), seed);
  await page.goto(url);
  await page.getByRole('heading', { name: /./ }).first().waitFor({ timeout: 60_000 });
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** Ignores the screens that stay mounted beneath the current one. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page
    .getByText(text, { exact: true })
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true });
}

export async function pressButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function selectOption(page: Page, name: string | RegExp) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function enterText(page: Page, label: string, text: string) {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function pickDateTime(page: Page, label: string, wallClockTime: string) {
  const rowName = new RegExp(`^${label}: `);
  await pressButton(page, rowName);
  await page.getByLabel(`${label} picker`).fill(wallClockTime);
  await pressButton(page, rowName);
}

export async function scrollToTop(locator: Locator) {
  await locator.evaluate((element) => element.scrollIntoView());
}

export async function fillDisk(page: Page) {
  await page.evaluate(() => window.previewFaults.setDiskFull(true));
}

/** React schedules a transition through a MessageChannel, so without messages it stays pending. */
export async function blockTransitions(page: Page) {
  await page.evaluate(() => {
    MessagePort.prototype.postMessage = () => {};
  });
}

/** A deferred computation starts in an animation frame, so without frames it stays pending. */
export async function blockDeferredComputations(page: Page) {
  await page.evaluate(() => {
    window.requestAnimationFrame = () => 0;
  });
}
