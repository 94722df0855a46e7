import { expect, test } from '@playwright/test';

import { captureStableImage, countColoredPixels } from './support/canvasImages';
import { pinchScreen } from './support/pinchScreen';
import { getVisibleText, openPreview, pressButton, selectOption } from './support/preview';

const MAP_URL = '/swims/peg-4?demo=idle';

async function openRelief(page) {
  await openPreview(page, MAP_URL);
  const canvas = page.locator('canvas');
  await expect(page.getByTestId('depth-scale')).toBeVisible();
  await expect.poll(() => countColoredPixels(canvas)).toBeGreaterThan(10_000);
  return { canvas, initialImage: await captureStableImage(canvas) };
}

test('an idle 3D map draws no frames', async ({ page }) => {
  await openRelief(page);
  await page.evaluate(() => {
    const { clear } = WebGL2RenderingContext.prototype;
    window.frameCount = 0;
    WebGL2RenderingContext.prototype.clear = function (mask) {
      window.frameCount++;
      clear.call(this, mask);
    };
  });
  const getFrameCount = () => page.evaluate(() => window.frameCount);

  await page.waitForTimeout(2000);
  expect(await getFrameCount()).toBe(0);
  await pressButton(page, 'Zoom in');
  await expect.poll(getFrameCount).toBeGreaterThan(0);
});

test('Reset view restores the initial 3D image', async ({ page }) => {
  const { canvas, initialImage } = await openRelief(page);
  const isInitialImage = async () => (await captureStableImage(canvas)).equals(initialImage);
  await pressButton(page, 'Zoom in');
  await canvas.dragTo(canvas, { targetPosition: { x: 300, y: 100 }, steps: 8, force: true });
  await expect.poll(isInitialImage).toBe(false);

  await pressButton(page, 'Reset view');
  await expect.poll(isInitialImage).toBe(true);
});

test('a pinch enlarges the 3D relief', async ({ page }) => {
  const { canvas } = await openRelief(page);
  const initialPixelCount = await countColoredPixels(canvas);
  await pinchScreen(page, { x: 195, y: 320 }, [20, 30, 45, 60, 80, 100]);
  await expect.poll(() => countColoredPixels(canvas)).toBeGreaterThan(1.5 * initialPixelCount);
});

for (const view of ['3D', '2D']) {
  test(`a tap on a reading in ${view} opens its form`, async ({ page }) => {
    const reading = {
      id: 'reading',
      swimId: 'reed-bay',
      angleDeg: -10,
      wraps: 10,
      depthM: 2.4,
      bottom: 'gravel',
      sinkDurationSeconds: null,
      note: null,
      createdAt: '2027-01-01T12:00:00Z',
    };
    await openPreview(page, '/swims/reed-bay?demo=idle', { diary: { readings: [reading] } });
    await selectOption(page, view);
    // A reading's depth label is just to the right of its marker.
    const labelBox = await page.getByText('2.4', { exact: true }).boundingBox();
    await page.mouse.click(labelBox.x - 6, labelBox.y + labelBox.height / 2);
    await expect(page.getByRole('group', { name: '36.0 m from the swim' })).toBeVisible();
  });
}

test('the map falls back to 2D without GL', async ({ page }) => {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
  await openPreview(page, MAP_URL);
  await expect(getVisibleText(page, '3D could not start, so this is the 2D map')).toBeVisible();
  await expect(page.getByRole('img', { name: /^2D map of Peg 4/ })).toBeVisible();
});
