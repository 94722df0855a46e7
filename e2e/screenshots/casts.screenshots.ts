import { test } from '@playwright/test';

import { createDiaryBuilder } from '../../dev/demo/createDiaryBuilder';
import { MAX_READINGS_PER_SWIM } from '../../src/domain/readings/reading';
import { holdCountdown, logCast, setStepper } from '../flows/castFlows';
import { captureScreen, openScreen } from '../support/captureScreen';
import { enterText, fillDisk, getButton, pressButton } from '../support/preview';

const CREATED_AT = '2025-10-12T06:00:00+01:00';

/** The swim `swims-1` has the maximum number of readings and the longest name. */
function createFullSwimDiary() {
  const { diary, addRow } = createDiaryBuilder();
  const venueId = addRow('venues', { name: 'North Lake', createdAt: CREATED_AT }).id;
  const name = 'The double swim below the sailing club 2';
  const swimId = addRow('swims', { venueId, name, createdAt: CREATED_AT }).id;
  for (let index = 0; index < MAX_READINGS_PER_SWIM; index++) {
    const angleDeg = 5 * Math.floor(index / 25) - 45;
    const wraps = 5.5 + (index % 25);
    const depthM = 2 + wraps / 10 + Math.sin(wraps / 3 + angleDeg / 20);
    addRow('readings', {
      swimId,
      angleDeg,
      wraps,
      depthM,
      bottom: depthM > 3 ? 'silt' : 'gravel',
      sinkDurationSeconds: depthM,
      note:
        index % 3 === 0
          ? 'Firm drop, then a smooth pull for a rod length before it locks up'
          : null,
      createdAt: CREATED_AT,
    });
  }
  return diary;
}

test('cast entry', async ({ page }) => {
  await openScreen(page, '/swims/peg-4/casts?demo');
  await setStepper(page, 'Distance', 22);
  await captureScreen(page, 'casts');
  await pressButton(page, 'Undo');
  await captureScreen(page, 'casts-undone');
  await pressButton(page, 'Cast options');
  await captureScreen(page, 'casts-options');
});

test('first cast', async ({ page }) => {
  await openScreen(page, '/swims/reed-bay/casts?demo');
  await captureScreen(page, 'casts-empty');
  await logCast(page, { depth: 2.4, bottom: 'Gravel' });
  await captureScreen(page, 'casts-saved');
  await setStepper(page, 'Direction', 90);
  await pressButton(page, 'Increase direction');
  await fillDisk(page);
  await logCast(page);
  await captureScreen(page, 'casts-failed');
});

test('full swim, left-handed, in feet', async ({ page }) => {
  await openScreen(page, '/swims/swims-1/casts', {
    diary: createFullSwimDiary(),
    settings: { lengthUnit: 'ft', isLeftHanded: true },
  });
  await logCast(page);
  await captureScreen(page, 'casts-full');
});

test('count-down', async ({ page }) => {
  await openScreen(page, '/swims/dam-wall/casts?demo', {
    settings: { depthEntryMode: 'countdown' },
  });
  await captureScreen(page, 'countdown-uncalibrated');
  await pressButton(page, 'Calibrate the count-down');
  await pressButton(page, 'Save');
  await captureScreen(page, 'calibration-invalid');
  await enterText(page, 'Known depth', '3');
  await holdCountdown(page, 2400);
  await captureScreen(page, 'calibration');
});

test('calibrated count-down', async ({ page }) => {
  await openScreen(page, '/swims/dam-wall/casts?demo', {
    settings: { depthEntryMode: 'countdown', sinkRateMPerSecond: 1.25 },
  });
  await getButton(page, 'Hold from splash to landing').hover();
  await page.mouse.down();
  await captureScreen(page, 'countdown-held');
  await page.mouse.up();
  await holdCountdown(page, 2700);
  await captureScreen(page, 'countdown');
  await pressButton(page, 'Cast options');
  await captureScreen(page, 'countdown-options');
});

test('readings', async ({ page }) => {
  await openScreen(page, '/swims/peg-4/readings?demo');
  await captureScreen(page, 'readings');
  await pressButton(page, /^30° left · 15 wraps/);
  await captureScreen(page, 'reading-form');
});

test('count-down readings in feet', async ({ page }) => {
  await openScreen(page, '/swims/swims-1/readings', {
    diary: createFullSwimDiary(),
    settings: { lengthUnit: 'ft' },
  });
  await captureScreen(page, 'readings-long');
  await pressButton(page, /^45° left · 8.5 wraps/);
  await page.getByRole('textbox', { name: 'Note' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'reading-form-countdown');
});

test('no readings', async ({ page }) => {
  await openScreen(page, '/swims/reed-bay/readings?demo');
  await captureScreen(page, 'readings-empty');
});
