import { expect, test } from '@playwright/test';

import {
  blockTransitions,
  getButton,
  getVisibleText,
  openPreview,
  pressButton,
  selectOption,
} from './support/preview';

// The timeline is read again in a transition; the pad must not wait for it.
test.beforeEach(async ({ page }) => {
  await openPreview(page, '/session?demo');
  await pressButton(page, /^Style of fishing/);
  await selectOption(page, /^Feeder/);
  await blockTransitions(page);
});

test('counts each tally before the timeline is read again', async ({ page }) => {
  await pressButton(page, 'Tally Bream: 0');
  await pressButton(page, 'Tally Bream: 1');
  await expect(getButton(page, 'Tally Bream: 2')).toBeVisible();
});

test('undoes the latest tally before the timeline is read again', async ({ page }) => {
  await pressButton(page, 'Tally Bream: 0');
  await pressButton(page, 'Tally Roach: 0');
  await pressButton(page, 'Undo');
  await expect(getVisibleText(page, 'Roach removed')).toBeVisible();
});
