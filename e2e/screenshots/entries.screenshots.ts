import { expect, test, type Page } from '@playwright/test';

import { createDiaryBuilder } from '../../dev/demo/createDiaryBuilder';
import { captureScreen, openScreen } from '../support/captureScreen';
import { createPhotoFile } from '../support/createPhotoFile';
import {
  blockTransitions,
  enterText,
  fillDisk,
  getButton,
  pressButton,
  scrollToTop,
  selectOption,
} from '../support/preview';

const ACTIVE_SESSION_QUERY = 'demo&sessionId=sessions-14';

/** An ended session with the longest texts that the schemas allow, and a missing photo. */
function createLongTextDiary() {
  const { diary, addRow, addEntry } = createDiaryBuilder();
  const at = '2025-06-01T09:00:00+01:00';
  const createText = (length: number) =>
    'Washed-out pineapple pop-up over a wide scattering of hemp. '.repeat(40).slice(0, length);
  const venue = addRow('venues', { name: createText(60), createdAt: at });
  const swim = addRow('swims', { venueId: venue.id, name: createText(40), createdAt: at });
  const hotspotId = addRow('hotspots', {
    swimId: swim.id,
    label: createText(40),
    type: 'feeding',
    angleDeg: 0,
    wraps: 10,
  }).id;
  const sessionId = addRow('sessions', {
    swimId: swim.id,
    startAt: at,
    endAt: '2025-06-01T18:00:00+01:00',
    status: 'ended',
  }).id;
  addEntry('catch', {
    sessionId,
    at,
    hotspotId,
    species: 'barbel',
    weightKg: 5.4,
    bait: createText(80),
    photoPath: 'missing.jpg',
  });
  addEntry('feeding', {
    sessionId,
    at,
    hotspotId,
    method: 'method_feeder',
    feedCastCount: 500,
    quantityKg: 99,
    baitDesc: createText(200),
  });
  addEntry('idea', { sessionId, at, text: createText(2000) });
  return diary;
}

async function captureFormEnd(page: Page, name: string) {
  await scrollToTop(page.getByText('Time', { exact: true }));
  await captureScreen(page, name);
}

test('loading form', async ({ page }) => {
  await captureScreen(page, 'catch-loading', async () => {
    await openScreen(page, '/session?demo');
    await blockTransitions(page);
    await pressButton(page, 'Add catch');
  });

  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('new catch', async ({ page }) => {
  await openScreen(page, `/entries/catch?${ACTIVE_SESSION_QUERY}&rodNo=1`);
  await captureScreen(page, 'catch-new');
  await enterText(page, 'Weight', '12,5');
  await selectOption(page, 'Mirror carp');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Gallery'),
  ]);
  await captureScreen(page, 'catch-picking');
  await fileChooser.setFiles(createPhotoFile());
  await getButton(page, 'Remove photo').waitFor();
  await captureScreen(page, 'catch-photo');
  await captureFormEnd(page, 'catch-setup');
});

test('catch errors', async ({ page }) => {
  await openScreen(page, `/entries/catch?${ACTIVE_SESSION_QUERY}`);
  await enterText(page, 'Weight', '125');
  await pressButton(page, 'Save');
  await captureScreen(page, 'catch-invalid');
  await enterText(page, 'Weight', '12.5');
  await selectOption(page, 'Common carp');
  await page.evaluate(() => window.previewFaults.denyPermission('camera'));
  await pressButton(page, 'Camera');
  await fillDisk(page);
  await pressButton(page, 'Save');
  await scrollToTop(page.getByText('Rod', { exact: true }));
  await captureScreen(page, 'catch-camera-denied-and-save-failed');
});

test('edited catch in pounds and ounces, with a missing photo', async ({ page }) => {
  await openScreen(page, '/entries/catch?entryId=catches-1', {
    diary: createLongTextDiary(),
    settings: { weightUnit: 'lb_oz' },
  });
  await captureScreen(page, 'catch-edit');
  await scrollToTop(page.getByText('Photo', { exact: true }));
  await captureScreen(page, 'catch-photo-missing');
  await captureFormEnd(page, 'catch-longest');
});

test('feeding', async ({ page }) => {
  await openScreen(page, `/entries/feeding?${ACTIVE_SESSION_QUERY}`);
  await pressButton(page, 'Same again');
  await captureScreen(page, 'feeding-repeated');
  await captureFormEnd(page, 'feeding-amounts');
});

test('invalid feeding in an ended session', async ({ page }) => {
  await openScreen(page, '/entries/feeding?sessionId=sessions-1', {
    diary: createLongTextDiary(),
    settings: { weightUnit: 'lb_oz' },
  });
  await pressButton(page, 'Save');
  await scrollToTop(page.getByText('Time', { exact: true }));
  await captureScreen(page, 'feeding-invalid');
});

test('bait', async ({ page }) => {
  await openScreen(page, `/entries/bait?${ACTIVE_SESSION_QUERY}&rodNo=2`);
  await captureScreen(page, 'bait-new');
  await pressButton(page, 'Boilie');
  await pressButton(page, '15 mm');
  await fillDisk(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'bait-save-failed');
});

test('weather', async ({ page }) => {
  await openScreen(page, `/entries/weather?${ACTIVE_SESSION_QUERY}`);
  await captureScreen(page, 'weather-new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'weather-empty');
  for (const label of ['Cloudy', 'South-west', 'Moderate']) await selectOption(page, label);
  await pressButton(page, /^Still /);
  await captureScreen(page, 'weather-filled');
  await enterText(page, 'Water temperature', '95');
  await enterText(page, 'Air temperature', '-12.5');
  await captureFormEnd(page, 'weather-invalid');
});

test('first idea', async ({ page }) => {
  await openScreen(page, '/ideas');
  await captureScreen(page, 'ideas-empty');
  await pressButton(page, 'New idea');
  await captureScreen(page, 'idea-new');
});

test('longest idea', async ({ page }) => {
  await openScreen(page, '/ideas', { diary: createLongTextDiary() });
  await captureScreen(page, 'ideas-longest');
  await pressButton(page, /pineapple/);
  await captureScreen(page, 'idea-longest');
});

test('many ideas', async ({ page }) => {
  await openScreen(page, '/ideas?demo');
  await captureScreen(page, 'ideas-many');
  await enterText(page, 'Search ideas', 'catfish');
  await captureScreen(page, 'ideas-no-match');
});
