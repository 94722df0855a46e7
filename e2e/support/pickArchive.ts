import type { Page } from '@playwright/test';

import { pressButton } from './preview';

/** Picks `archiveBytes` in the file chooser of the import screen. */
export async function pickArchive(page: Page, archiveBytes: Uint8Array, name = 'backup.zip') {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose /);
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/zip', buffer: Buffer.from(archiveBytes) });
}
