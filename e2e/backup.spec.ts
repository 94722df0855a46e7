import { expect, test } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { createTruncatedArchive } from '../test/support/backupArchives';
import { createSampleSeed } from '../test/support/createSampleSeed';
import { pickArchive } from './support/pickArchive';
import {
  getButton,
  getVisibleText,
  openPreview,
  openTab,
  pressButton,
  selectOption,
} from './support/preview';

test('acceptance check 8: a 12.5 kg catch displays as 27.6 lb', async ({ page }) => {
  const { diary } = createSampleSeed();
  const [, activeSession] = diary.sessions;
  Object.assign(diary.catches[0], { sessionId: activeSession.id, at: activeSession.startAt });
  await openPreview(page, '/session', { diary });
  await expect(getButton(page, /Mirror carp/)).toContainText('12.5 kg');

  await openTab(page, 'Settings');
  await pressButton(page, 'Weight: kg');
  await selectOption(page, /Pounds, as in/);
  await openTab(page, 'Session');

  await expect(getButton(page, /Mirror carp/)).toContainText('27.6 lb');
});

test('acceptance check 12: a truncated backup shows the error and changes nothing', async ({
  page,
}) => {
  await openPreview(page, '/settings?demo=idle');
  await pressButton(page, 'Import backup');

  await pickArchive(page, createTruncatedArchive());

  await expect(getVisibleText(page, 'Backup could not be read')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getVisibleText(page, '13 sessions are only on this phone')).toBeVisible();
  await openTab(page, 'Venues');
  await expect(getVisibleText(page, 'North Lake')).toBeVisible();
});

test('a downloaded and renamed backup restores the diary in a fresh install', async ({
  page,
  context,
}) => {
  await openPreview(page, '/settings?demo=idle', { settings: { weightUnit: 'lb' } });
  await pressButton(page, 'Export backup');
  const downloadEvent = page.waitForEvent('download');
  await pressButton(page, 'Create backup');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^markerline-backup-\d{4}-\d\d-\d\d\.zip$/);
  const expectedPhotoLabel = await page
    .getByRole('group', { name: /^Photos: [1-9]/ })
    .getAttribute('aria-label');

  // Without a seed the preview stores its diary in IndexedDB, so that it survives a reload.
  const freshPage = await context.newPage();
  await freshPage.goto('/settings');
  await pressButton(freshPage, 'Import backup');
  await pickArchive(freshPage, readFileSync(await download.path()), 'My diary (1)');
  await pressButton(freshPage, 'Replace diary');
  await expect(
    freshPage.getByRole('group', { name: expectedPhotoLabel, exact: true }),
  ).toBeVisible();
  await pressButton(freshPage, 'Open diary');
  await expect(getVisibleText(freshPage, 'North Lake')).toBeVisible();

  await freshPage.goto('/settings');
  await expect(getButton(freshPage, 'Weight: lb')).toBeVisible();
});
