import { test } from '@playwright/test';
import initSqlJs from 'sql.js';

import { captureScreen, openScreen } from '../support/captureScreen';
import { pressButton } from '../support/preview';

test('an unknown route', async ({ page }) => {
  await openScreen(page, '/no-such-route');
  await captureScreen(page, 'not-found');
});

test('a screen that fails to render', async ({ page }) => {
  await openScreen(page, '/');
  await page.evaluate(() => {
    crypto.randomUUID = () => {
      throw new Error('randomUUID failed');
    };
  });
  await pressButton(page, 'Add venue');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'screen-error');
});

test('a database from a newer release', async ({ page }) => {
  const database = new (await initSqlJs()).Database();
  database.exec('PRAGMA user_version = 2');
  await page.goto('/');
  await page.getByText('Add your first venue').waitFor();
  await page.evaluate(
    (bytes) =>
      new Promise((resolve) => {
        const request = indexedDB.open('keyval-store');
        request.onsuccess = () => {
          const transaction = request.result.transaction('keyval', 'readwrite');
          transaction.objectStore('keyval').put(new Uint8Array(bytes), 'markerline.db');
          transaction.oncomplete = () => resolve(null);
        };
      }),
    [...database.export()],
  );
  await page.reload();
  await page.getByText('Your diary could not be opened').waitFor();
  await captureScreen(page, 'database-error');
});
