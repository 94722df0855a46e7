import { expect, test, type Locator } from '@playwright/test';

import {
  checkOneHandedLogging,
  checkPointPosition,
  checkReliefRotation,
  checkUndo,
  checkVenueAndSwimCreation,
} from './flows/castAcceptanceChecks';
import {
  calibrateCountdown,
  createSwim,
  createVenue,
  getStepper,
  getStepperValue,
  holdCountdown,
  logCast,
} from './flows/castFlows';
import {
  getButton,
  getVisibleText,
  openPreview,
  PHONE_VIEWPORTS,
  pressButton,
} from './support/preview';

const EMPTY_SWIM_URL = '/swims/reed-bay/casts?demo';

function getBounds(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON());
}

test('acceptance checks 1–6', async ({ page }) => {
  await openPreview(page);
  await test.step('acceptance check 1', () =>
    expect(getButton(page, 'Add your first venue')).toBeVisible());
  await test.step('acceptance check 2', () => checkVenueAndSwimCreation(page));
  await test.step('acceptance check 3', () => checkOneHandedLogging(page));
  await test.step('acceptance check 4', () => checkPointPosition(page));
  await test.step('acceptance check 5', () => checkReliefRotation(page));
  await test.step('acceptance check 6', () => checkUndo(page));
});

test('the preview keeps its diary across a reload', async ({ page }) => {
  await page.goto('/');
  await createVenue(page, 'North Lake');
  await createSwim(page, 'Peg 4');
  await pressButton(page, 'Log casts');
  await logCast(page);
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Log casts')).toBeVisible();
  await page.reload();
  await expect(getVisibleText(page, 'North Lake · 1 reading')).toBeVisible();
});

test('holding a stepper button repeats to the end of the range', async ({ page }) => {
  await openPreview(page, EMPTY_SWIM_URL);
  await getButton(page, 'Increase direction').hover();
  await page.mouse.down();
  await expect(getVisibleText(page, 'Maximum direction')).toBeVisible();
  expect(await getStepperValue(page, 'Direction')).toBe(90);
});

test('dragging across a value scrubs it to the end of the range', async ({ page }) => {
  await openPreview(page, EMPTY_SWIM_URL);
  await getStepper(page, 'Distance').dragTo(getButton(page, 'Increase distance'), {
    sourcePosition: { x: 10, y: 28 },
    steps: 20,
  });
  await expect.poll(() => getStepperValue(page, 'Distance')).toBe(60);
});

test('a calibrated count-down gives an approximate depth', async ({ page }) => {
  await openPreview(page, EMPTY_SWIM_URL);
  await calibrateCountdown(page, '3', 2000);
  await holdCountdown(page, 2800);
  await logCast(page);
  await expect(getVisibleText(page, 'Last: 0° ahead · 10 wraps · ≈ 4.2 m · silt')).toBeVisible();
});

test('the left-handed layout puts the step and save buttons on the left', async ({ page }) => {
  await openPreview(page, EMPTY_SWIM_URL, { settings: { isLeftHanded: true } });
  const controlPairs = [
    [getButton(page, 'Increase depth'), getStepper(page, 'Depth')],
    [getButton(page, 'Save & next'), getButton(page, 'Undo')],
  ];
  for (const [leftControl, rightControl] of controlPairs) {
    expect((await getBounds(leftControl)).right).toBeLessThan((await getBounds(rightControl)).left);
  }
});

for (const viewport of PHONE_VIEWPORTS) {
  test(`the controls fit the lower half at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openPreview(page, EMPTY_SWIM_URL);
    const { top } = await getBounds(getStepper(page, 'Direction'));
    const { bottom } = await getBounds(getButton(page, 'Save & next'));
    expect(top).toBeGreaterThanOrEqual(viewport.height / 2);
    expect(bottom).toBeLessThanOrEqual(viewport.height);
  });

  test(`a bottom chip is at least 56 dp wide at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openPreview(page, EMPTY_SWIM_URL);
    const { left, right } = await getBounds(page.getByRole('radio', { name: 'Gravel' }));
    expect(right - left).toBeGreaterThanOrEqual(56);
  });

  test(`the save toast stays above the top view at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openPreview(page, EMPTY_SWIM_URL);
    await pressButton(page, 'Increase depth');
    await pressButton(page, 'Save & next');
    const { bottom } = await getBounds(getButton(page, 'Undo: Reading saved'));
    const { top } = await getBounds(page.getByTestId('top-view-preview'));
    expect(bottom).toBeLessThanOrEqual(top);
  });
}
