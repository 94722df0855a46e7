import { expect, type Page } from '@playwright/test';

import { CAMERA_DENIED_MESSAGE } from '../../test/support/expectedMessages';
import { createPhotoFile } from '../support/createPhotoFile';
import {
  enterText,
  getButton,
  getVisibleText,
  pressButton,
  selectOption,
} from '../support/preview';

/** A figure of the session's hero, such as "Fish: 3". */
export function getStat(page: Page, name: string) {
  return page.getByRole('group', { name, exact: true });
}

/** Starts on the Session tab with no active session. `location` reads "Peg 4, North Lake". */
export async function startSession(page: Page, location: string) {
  await pressButton(page, 'Start session');
  await pressButton(page, location);
  await expect(getButton(page, 'End session')).toBeVisible();
}

/** Starts and ends on the active session. */
export async function selectDiscipline(page: Page, label: 'Carp' | 'Feeder') {
  await pressButton(page, /^Style of fishing/);
  await selectOption(page, new RegExp(`^${label}`));
}

/** Starts on the active session and ends on its summary. */
export async function endSession(page: Page) {
  await pressButton(page, 'End session');
  await pressButton(page, 'End now');
  await expect(page.getByRole('heading', { name: 'Session summary' })).toBeVisible();
}

export async function openSessionMenuItem(page: Page, label: string) {
  await pressButton(page, 'Session menu');
  await pressButton(page, label);
}

/** Acceptance check 7. Starts and ends on an active session that has no catch yet. */
export async function logCatchWithCameraDenied(page: Page) {
  await page.evaluate(() => window.previewFaults.denyPermission('camera'));
  await pressButton(page, 'Add catch');
  await enterText(page, 'Weight', '12.5');
  await selectOption(page, 'Mirror carp');
  await pressButton(page, 'Camera');
  await expect(getVisibleText(page, CAMERA_DENIED_MESSAGE)).toBeVisible();

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Gallery');
  await (await fileChooser).setFiles(createPhotoFile());
  await expect(page.getByRole('img', { name: 'Photo of this catch' })).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Released' })).toBeChecked();
  await pressButton(page, 'Save');

  const row = getButton(page, /Mirror carp.* released.* 12\.5 kg/);
  const image = row.getByRole('img', { name: 'Photo of Mirror carp' }).locator('img');
  await expect(image).toBeVisible();
  await expect(image).not.toHaveJSProperty('naturalWidth', 0);
}
