import { expect, type Page } from '@playwright/test';

import type { DiarySeed } from '../../dev/demo/DiarySeed';
import { findLabelAndContrastViolations, findSmallTouchTargets } from './auditScreen';
import { openPreview } from './preview';

const SMALL_PHONE = { size: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } };
const LARGE_PHONE = { size: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const VARIANTS = [
  { ...SMALL_PHONE, colorScheme: 'dark' },
  { ...SMALL_PHONE, colorScheme: 'light' },
  { ...LARGE_PHONE, colorScheme: 'light' },
  { ...LARGE_PHONE, colorScheme: 'dark' },
] as const;
const LAYOUT_DELAY_MS = 250;

/** `openPreview` with the system appearance, so that `captureScreen` can switch themes. */
export async function openScreen(page: Page, url: string, seed: DiarySeed = {}) {
  await openPreview(page, url, { ...seed, settings: { appearance: 'system', ...seed.settings } });
}

/**
 * Saves the current state to screenshots/ in both themes and sizes, and audits accessibility.
 * `enterState` runs for each variant, for a state that cannot follow a change of variant.
 */
export async function captureScreen(page: Page, name: string, enterState?: () => Promise<void>) {
  const devTools = await page.context().newCDPSession(page);
  for (const { size, insets, colorScheme } of VARIANTS) {
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await enterState?.();
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    const fileName = `${name}.${size.width}x${size.height}.${colorScheme}.png`;
    await page.screenshot({ path: `screenshots/${fileName}` });
    const findViolations =
      size === SMALL_PHONE.size ? findSmallTouchTargets : findLabelAndContrastViolations;
    expect.soft(await findViolations(page), fileName).toEqual([]);
  }
}
