import { expect, type Page } from '@playwright/test';

import { captureCanvas, captureStableImage, countColoredPixels } from '../support/canvasImages';
import { getButton, getVisibleText, pressButton } from '../support/preview';
import { createSwim, createVenue, getStepperValue, logCast } from './castFlows';

// Acceptance checks 2–6. Each one ends on the map of Peg 4, where the next one starts.

/** The markers of three readings cover far fewer pixels than this. */
const MIN_MESH_PIXEL_COUNT = 1000;

/** Starts on the Venues tab of an empty diary. */
export async function checkVenueAndSwimCreation(page: Page) {
  await createVenue(page, 'North Lake');
  await createSwim(page, 'Peg 4', { wrapLength: '3.6' });
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'North Lake' })).toBeVisible();
  await pressButton(page, 'Peg 4, 0 readings, no sessions yet');
  await expect(getVisibleText(page, 'Add at least 3 readings to build the relief')).toBeVisible();
}

export async function checkOneHandedLogging(page: Page) {
  await pressButton(page, 'Log casts');
  await logCast(page, { direction: 0, distance: 10, depth: 2.4, bottom: 'Gravel' });
  await expect(getVisibleText(page, 'Reading saved')).toBeVisible();
  await expect(getVisibleText(page, 'Last: 0° ahead · 10 wraps · 2.4 m · gravel')).toBeVisible();
  expect(await getStepperValue(page, 'Distance')).toBe(11);
  await pressButton(page, 'Back');
}

export async function checkPointPosition(page: Page) {
  await pressButton(page, 'Swim menu');
  await pressButton(page, 'Readings');
  await pressButton(page, '0° ahead · 10 wraps · 2.4 m · gravel');
  await expect(getVisibleText(page, '36.0 m').first()).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByRole('heading', { name: 'Readings' })).toBeVisible();
  await pressButton(page, 'Back');
}

export async function checkReliefRotation(page: Page) {
  await pressButton(page, 'Log casts');
  await logCast(page, { depth: 2.7 });
  await logCast(page, { depth: 3 });
  await pressButton(page, 'Back');

  const canvas = page.locator('canvas');
  await expect(page.getByTestId('depth-scale')).toBeVisible();
  await expect.poll(() => countColoredPixels(canvas)).toBeGreaterThan(MIN_MESH_PIXEL_COUNT);
  const initialImage = await captureStableImage(canvas);
  await canvas.dragTo(canvas, {
    sourcePosition: { x: 80, y: 150 },
    targetPosition: { x: 240, y: 150 },
    steps: 10,
    // The gesture handler above the canvas receives its pointer events.
    force: true,
  });
  await expect.poll(async () => (await captureCanvas(canvas)).equals(initialImage)).toBe(false);
}

export async function checkUndo(page: Page) {
  await pressButton(page, 'Log casts');
  await logCast(page);
  await expect(getVisibleText(page, 'Peg 4 · 4 readings')).toBeVisible();
  await pressButton(page, 'Undo');
  await expect(getVisibleText(page, 'Peg 4 · 3 readings')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getButton(page, 'Log casts')).toBeVisible();
}
