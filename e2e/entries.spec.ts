import { expect, test, type Page } from '@playwright/test';

import { createSwim, createVenue } from './flows/castFlows';
import {
  enterText,
  getButton,
  openPreview,
  openTab,
  pressButton,
  selectOption,
} from './support/preview';

const STATUS_BAR_HEIGHT = 24;
const NUMERIC_KEYBOARD_HEIGHT = 260;

/** An IndexedDB read completes only after the writes that were started before it. */
async function waitForPersistedDiary(page: Page) {
  await page.evaluate(async () => {
    const request = indexedDB.open('keyval-store');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const countRequest = request.result.transaction('keyval').objectStore('keyval').count();
    await new Promise((resolve) => (countRequest.onsuccess = resolve));
  });
}

for (const discipline of ['carp', 'feeder']) {
  test(`the weight and the likely ${discipline} species fit above the keyboard at 360×640`, async ({
    page,
  }) => {
    await page.setViewportSize({
      width: 360,
      height: 640 - STATUS_BAR_HEIGHT - NUMERIC_KEYBOARD_HEIGHT,
    });
    await openPreview(page, `/entries/catch?demo=${discipline}&sessionId=sessions-14&rodNo=1`);
    const weightInput = page.getByRole('textbox', { name: 'Weight' });
    await expect(weightInput).toBeFocused();
    for (const control of [
      weightInput,
      page.getByRole('radiogroup', { name: 'Species' }),
      getButton(page, 'Save'),
    ]) {
      await expect(control).toBeInViewport({ ratio: 1 });
    }
  });
}

test('a catch draft is restored after a restart with the camera open', async ({ page }) => {
  // Without a seed the preview persists its diary, and a page load acts as a restart.
  await page.goto('/');
  await createVenue(page, 'North Lake');
  await createSwim(page, 'Peg 4');
  await pressButton(page, 'Start session here');
  await pressButton(page, 'Add catch');
  await enterText(page, 'Weight', '12,5');
  await selectOption(page, 'Mirror carp');
  await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Camera')]);
  await waitForPersistedDiary(page);

  await page.goto('/');

  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('12.5');
  await pressButton(page, 'Save');
  await openTab(page, 'Session');
  await expect(getButton(page, /Mirror carp.*12\.5 kg.*Personal best/)).toBeVisible();
});
