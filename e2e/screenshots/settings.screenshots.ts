import { test, type Page } from '@playwright/test';

import {
  createBackupFiles,
  createSampleDocument,
  createTruncatedArchive,
  zipFiles,
} from '../../test/support/backupArchives';
import { createSampleSeed } from '../../test/support/createSampleSeed';
import { captureScreen, openScreen } from '../support/captureScreen';
import { pickArchive } from '../support/pickArchive';
import { enterText, fillDisk, getVisibleText, pressButton } from '../support/preview';

const DOCUMENT = { ...createSampleDocument(), settings: { appearance: 'system' } };

async function captureScreenWithText(page: Page, text: string, name: string) {
  await getVisibleText(page, text).waitFor();
  await captureScreen(page, name);
}

test('settings', async ({ page }) => {
  await openScreen(page, '/settings');
  await captureScreen(page, 'settings-empty');
  await pressButton(page, /^Map opens in/);
  await captureScreen(page, 'settings-map-view');
  await pressButton(page, 'Close');
  await pressButton(page, /^Default wrap length/);
  await enterText(page, 'Wrap length', '');
  await pressButton(page, 'Save');
  await captureScreen(page, 'settings-wrap-length-invalid');
});

test('settings with newer sessions', async ({ page }) => {
  await openScreen(page, '/settings?demo', {
    settings: { weightUnit: 'lb_oz', defaultWrapM: 3.6576, lastExportAt: '2025-09-28T18:00:00Z' },
  });
  await captureScreen(page, 'settings');
});

test('about', async ({ page }) => {
  await openScreen(page, '/about');
  await captureScreen(page, 'about');
  await pressButton(page, /^Fish care/);
  await captureScreen(page, 'about-fish-care');
  await pressButton(page, 'Back');
  await pressButton(page, /^Open-source licences/);
  await captureScreen(page, 'about-licenses');
  await pressButton(page, /^@expo-google-fonts/);
  await captureScreen(page, 'about-license-text');
});

test('export', async ({ page }) => {
  await openScreen(page, '/settings?demo=idle');
  await pressButton(page, 'Export backup');
  await captureScreen(page, 'export-start');
  await pressButton(page, 'Create backup');
  await captureScreenWithText(page, 'Your backup is ready', 'export-result');
  await pressButton(page, 'Done');
  await captureScreen(page, 'settings-exported');
  await page.evaluate(() => window.previewFaults.stallArchiver());
  await pressButton(page, 'Export backup');
  await pressButton(page, 'Create backup');
  await captureScreen(page, 'export-progress');
});

test('export with missing photos', async ({ page }) => {
  await openScreen(page, '/backup/export', { diary: createSampleSeed().diary });
  await pressButton(page, 'Create backup');
  await captureScreenWithText(page, 'Your backup is ready', 'export-omitted-photos');
});

test('export failures', async ({ page }) => {
  await openScreen(page, '/settings?demo=idle');
  // The preview shares through URL.createObjectURL, and names directories with crypto.randomUUID.
  await page.evaluate(() => (URL.createObjectURL = undefined));
  await pressButton(page, 'Export backup');
  await pressButton(page, 'Create backup');
  await captureScreenWithText(page, 'Backup could not be shared', 'export-share-failed');
  await pressButton(page, 'Back');
  await pressButton(page, 'Export backup');
  await page.evaluate(() => (crypto.randomUUID = undefined));
  await pressButton(page, 'Create backup');
  await captureScreenWithText(page, 'Backup could not be created', 'export-failed');
});

test('import', async ({ page }) => {
  await openScreen(page, '/backup/import');
  await captureScreen(page, 'import-start');
  await pickArchive(page, createTruncatedArchive());
  await captureScreenWithText(page, 'Backup could not be read', 'import-unreadable');
  await pickArchive(page, zipFiles(createBackupFiles(DOCUMENT)));
  await captureScreenWithText(page, 'Replace your diary?', 'import-confirmation');
  await pressButton(page, 'Replace diary');
  await captureScreenWithText(page, 'Backup imported', 'import-result');
});

test('import over a newer diary', async ({ page }) => {
  await openScreen(page, '/backup/import?demo');
  await pickArchive(page, zipFiles({ 'backup.json': JSON.stringify(DOCUMENT) }));
  await captureScreenWithText(page, 'Replace your diary?', 'import-warnings');
  await fillDisk(page);
  await pressButton(page, 'Replace diary');
  await captureScreenWithText(page, 'Backup could not be imported', 'import-failed');
  await page.evaluate(() => window.previewFaults.stallArchiver());
  await pickArchive(page, zipFiles());
  await captureScreenWithText(page, 'Checking the backup', 'import-progress');
});
