import { expect, test, type Page } from '@playwright/test';

import { createDenseSurvey } from '../../dev/demo/createDenseSurvey';
import { createDiaryBuilder } from '../../dev/demo/createDiaryBuilder';
import { HOTSPOT_TYPES } from '../../src/domain/hotspots/hotspot';
import { captureScreen, openScreen } from '../support/captureScreen';
import {
  blockDeferredComputations,
  enterText,
  fillDisk,
  getVisibleText,
  pressButton,
  scrollToTop,
  selectOption,
} from '../support/preview';

const CREATED_AT = '2026-06-01T09:00:00+01:00';
/** The demo's empty swim. */
const SWIM_ID = 'reed-bay';

/** 300 readings and twenty hotspots, of which `longest` has the longest texts and no depth. */
function createCrowdedDiary() {
  const { diary, addRow } = createDiaryBuilder();
  for (const reading of createDenseSurvey(300))
    addRow('readings', { ...reading, swimId: SWIM_ID, createdAt: CREATED_AT });
  addRow('hotspots', {
    id: 'longest',
    swimId: SWIM_ID,
    label: 'The second gravel hump behind the island',
    type: 'feeding',
    angleDeg: 15,
    wraps: 42.75,
    landmark: 'The left edge of the tallest poplar; the farmhouse kitchen window after dark',
    rodClipWraps: 43.25,
    spodClipWraps: 42.75,
    note: 'Only room for one rod. The lead should go down with a crack. '.repeat(6).trim(),
  });
  for (let index = 1; index < 20; index++) {
    addRow('hotspots', {
      swimId: SWIM_ID,
      id: `spot-${index}`,
      label: `Spot ${index}`,
      type: HOTSPOT_TYPES[index % HOTSPOT_TYPES.length],
      angleDeg: 15 * (index % 7) - 45,
      wraps: 5 + index,
    });
  }
  return diary;
}

function createFlatDiary(readingCount: number) {
  const { diary, addRow } = createDiaryBuilder();
  for (let index = 0; index < readingCount; index++) {
    addRow('readings', {
      swimId: SWIM_ID,
      angleDeg: 0,
      wraps: 10 + index,
      depthM: 2.4,
      bottom: 'silt',
      createdAt: CREATED_AT,
    });
  }
  return diary;
}

async function captureRelief(page: Page, name: string) {
  await page.getByTestId('depth-scale').waitFor();
  await captureScreen(page, name);
}

test('swim map and hotspot card', async ({ page }) => {
  await openScreen(page, '/swims/peg-4?demo');
  await captureRelief(page, 'swim-map-3d');
  await selectOption(page, '2D');
  await page.getByTestId('hotspot-row-Gravel bar').click();
  await captureRelief(page, 'hotspot-card');
  await pressButton(page, 'Show all details');
  await captureScreen(page, 'hotspot-card-expanded');
  await pressButton(page, 'Delete hotspot');
  await captureScreen(page, 'hotspot-delete');
});

test('profile and sheets', async ({ page }) => {
  await openScreen(page, '/swims/peg-4?demo=idle', { settings: { initialMapView: 'profile' } });
  await pressButton(page, 'Next line to the left');
  await captureScreen(page, 'profile');
  await pressButton(page, 'Map options');
  await captureScreen(page, 'map-options');
  await pressButton(page, 'Close');
  await pressButton(page, 'Swim menu');
  await captureScreen(page, 'swim-menu');
  await pressButton(page, 'Close');
  await pressButton(page, /^Cast line: /);
  await captureScreen(page, 'profile-lines');
});

test('swim without readings', async ({ page }) => {
  await openScreen(page, `/swims/${SWIM_ID}?demo=idle`);
  await captureScreen(page, 'swim-map-empty');
  await selectOption(page, 'Profile');
  await captureScreen(page, 'profile-empty');
  await pressButton(page, 'Swim menu');
  await pressButton(page, 'Find features');
  await getVisibleText(page, 'Plumb the swim first').waitFor();
  await captureScreen(page, 'features-no-readings');
});

test('crowded swim in feet', async ({ page }) => {
  await openScreen(page, `/swims/${SWIM_ID}?demo=idle`, {
    diary: createCrowdedDiary(),
    settings: { initialMapView: '2d', lengthUnit: 'ft', interpolationMethod: 'kriging' },
  });
  await captureRelief(page, 'swim-map-crowded');
  await selectOption(page, 'Profile');
  await page.getByTestId(/^hotspot-row-The second/).click();
  await captureScreen(page, 'profile-crowded');
  await pressButton(page, 'Show all details');
  await captureScreen(page, 'hotspot-card-longest');
});

test('new hotspot form', async ({ page }) => {
  await openScreen(page, '/hotspots/new?swimId=peg-4&angleDeg=2&wraps=17.25&demo=idle');
  await captureScreen(page, 'hotspot-form-new');
  await fillDisk(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'hotspot-form-failed');
});

test('invalid hotspot form', async ({ page }) => {
  await openScreen(page, '/hotspots/new?swimId=dam-wall&angleDeg=120&wraps=70&demo=idle');
  await captureScreen(page, 'hotspot-form-clamped');
  await enterText(page, 'Label', '');
  await pressButton(page, 'Save');
  await captureScreen(page, 'hotspot-form-invalid');
});

test('hotspot form details', async ({ page }) => {
  await openScreen(page, '/hotspots/gravel-bar?demo=idle');
  await selectOption(page, 'Rod clip: + depth ÷ 3');
  await scrollToTop(getVisibleText(page, 'Rod clip'));
  await captureScreen(page, 'hotspot-form-details');
});

test('features', async ({ page }) => {
  await openScreen(page, '/swims/peg-4/features?demo=idle');
  await captureRelief(page, 'features-marked');
});

test('features of a large survey', async ({ page }) => {
  await openScreen(page, `/swims/${SWIM_ID}/features?demo=idle`, {
    diary: { readings: createCrowdedDiary().readings },
  });
  await captureRelief(page, 'features-many');
});

test('features of a flat bed', async ({ page }) => {
  await openScreen(page, `/swims/${SWIM_ID}/features?demo=idle`, { diary: createFlatDiary(8) });
  await getVisibleText(page, 'No features found').waitFor();
  await captureScreen(page, 'features-none');
});

test('loading relief', async ({ page }) => {
  await openScreen(page, '/venues/north-lake?demo');
  await blockDeferredComputations(page);
  await pressButton(page, /^Peg 4/);
  await captureScreen(page, 'map-loading');

  await expect(getVisibleText(page, 'Building the relief…')).toBeVisible();
});
