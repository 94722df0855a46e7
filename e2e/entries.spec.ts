import { expect, test } from '@playwright/test';

import { getButton, openPreview } from './support/preview';

const STATUS_BAR_HEIGHT = 24;
const NUMERIC_KEYBOARD_HEIGHT = 260;

test.use({ viewport: { width: 360, height: 640 - STATUS_BAR_HEIGHT - NUMERIC_KEYBOARD_HEIGHT } });

for (const discipline of ['carp', 'feeder']) {
  test(`the weight and the likely ${discipline} species fit above the keyboard at 360×640`, async ({
    page,
  }) => {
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
