import { expect, test, type Page } from '@playwright/test';

import { createSwim, createVenue, logCast } from './flows/castFlows';
import {
  endSession,
  getStat,
  logCatchWithCameraDenied,
  openSessionMenuItem,
  startSession,
} from './flows/sessionFlows';
import { pinchScreen } from './support/pinchScreen';
import {
  enterText,
  getButton,
  getVisibleText,
  openPreview,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from './support/preview';

/** The persistent preview mirrors the app's private files in IndexedDB. */
function countStoredFiles(page: Page) {
  return page.evaluate(async () => {
    const getResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await getResult(indexedDB.open('markerline-files'));
    return getResult(database.transaction('files').objectStore('files').count());
  });
}

test.describe('in a new persistent diary', () => {
  test.beforeEach(async ({ page }) => {
    await page.goto('/');
    await createVenue(page, 'North Lake');
    await createSwim(page, 'Peg 4');
    await pressButton(page, 'Log casts');
    await logCast(page, { bottom: 'Gravel' });
    await pressButton(page, 'Back');
    await pressButton(page, 'Start session here');
  });

  test('logs a gallery photo with the camera denied (acceptance check 7)', async ({ page }) => {
    await logCatchWithCameraDenied(page);
    await expect(getStat(page, 'Total: 12.5 kg')).toBeVisible();
  });

  test('keeps the active session and its photo after a restart', async ({ page }) => {
    await logCatchWithCameraDenied(page);
    await page.reload();
    await expect(getButton(page, 'End session')).toBeVisible();
    await expect(page.getByRole('img', { name: 'Photo of Mirror carp' })).toBeVisible();
  });

  test('deletes a swim with its sessions and photos (acceptance check 11)', async ({ page }) => {
    await logCatchWithCameraDenied(page);
    await endSession(page);
    expect(await countStoredFiles(page)).toBe(1);

    await pressButton(page, 'Open the map of Peg 4, North Lake');
    await pressButton(page, 'Swim menu');
    await pressButton(page, 'Edit swim');
    await pressButton(page, 'Delete swim');
    await pressButton(page, 'Delete');

    await openTab(page, 'Session');
    await expect(getVisibleText(page, 'No sessions yet')).toBeVisible();
    await expect.poll(() => countStoredFiles(page)).toBe(0);
  });
});

test('starts, ends, resumes and deletes a session', async ({ page }) => {
  await openPreview(page, '/session?demo=idle');
  await startSession(page, 'The Point, North Lake');
  await endSession(page);
  await pressButton(page, 'Resume session');
  await expect(page.getByRole('timer')).toBeVisible();

  await openSessionMenuItem(page, 'Edit session');
  await pressButton(page, 'Delete session');
  await pressButton(page, 'Delete');
  await expect(getButton(page, 'Start session')).toBeVisible();
});

test('copies a trip across a clock change from a paper diary', async ({ page }) => {
  await openPreview(page, '/session?demo=idle');
  await pressButton(page, 'Add a past trip');
  // British clocks went back by one hour on the night of 26 October 2019.
  await pickDateTime(page, 'Start', '2019-10-26T18:00');
  await pickDateTime(page, 'End', '2019-10-27T10:00');
  await pressButton(page, 'Save');
  await expect(getVisibleText(page, '17 h')).toBeVisible();

  await pressButton(page, 'Add an entry');
  await pressButton(page, 'Catch');
  await pickDateTime(page, 'Time', '2019-10-27T05:40');
  await enterText(page, 'Weight', '9,5');
  await selectOption(page, 'Common carp');
  await pressButton(page, 'Save');
  await expect(getButton(page, /Common carp 05:40 .*9\.5 kg/)).toBeVisible();
});

test.describe('the photo viewer', () => {
  const getPhoto = (page: Page) => page.getByTestId('photo-frame').locator('img');
  const getPhotoWidth = async (page: Page) => (await getPhoto(page).boundingBox())?.width;

  test.beforeEach(async ({ page }) => {
    await openPreview(page, '/sessions/sessions-11?demo=idle');
    await getButton(page, /^View photo: /)
      .first()
      .click();
    await expect(getPhoto(page)).toBeVisible();
  });

  test('zooms on a double tap', async ({ page }) => {
    await page.mouse.dblclick(195, 400);
    await expect.poll(() => getPhotoWidth(page)).toBe(3 * 390);
  });

  test('zooms on a pinch', async ({ page }) => {
    await pinchScreen(page, { x: 195, y: 400 }, [20, 40, 60, 90, 120, 150]);
    await expect.poll(() => getPhotoWidth(page)).toBeGreaterThan(1.5 * 390);
  });

  test('shows the next photo on a swipe', async ({ page }) => {
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(80, 400, { steps: 8 });
    await page.mouse.up();
    await expect(getVisibleText(page, /^2 of \d+$/)).toBeVisible();
  });
});
