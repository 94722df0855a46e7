import { expect, type Locator } from '@playwright/test';

const CANVAS_ONLY_STYLE = '* { visibility: hidden } canvas { visibility: visible }';
/** Above the channel spread of the backgrounds and lines, and below that of the depth ramp. */
const MIN_CHANNEL_SPREAD = 50;

/** A PNG of what GL has drawn, without the labels above the canvas. */
export function captureCanvas(canvas: Locator) {
  return canvas.screenshot({ style: CANVAS_ONLY_STYLE });
}

/** Captures `canvas` until two consecutive images are equal. */
export async function captureStableImage(canvas: Locator) {
  let image = await captureCanvas(canvas);
  await expect(async () => {
    const previousImage = image;
    image = await captureCanvas(canvas);
    expect(image.equals(previousImage)).toBe(true);
  }).toPass();
  return image;
}

export async function countColoredPixels(canvas: Locator) {
  const pngBytes = [...(await captureCanvas(canvas))];
  return canvas.page().evaluate(
    async ({ bytes, minSpread }) => {
      const bitmap = await createImageBitmap(new Blob([new Uint8Array(bytes)]));
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
      if (!context) throw new Error('OffscreenCanvas has no 2d context');
      context.drawImage(bitmap, 0, 0);
      const { data } = context.getImageData(0, 0, bitmap.width, bitmap.height);
      let pixelCount = 0;
      for (let offset = 0; offset < data.length; offset += 4) {
        const channels = data.subarray(offset, offset + 3);
        if (Math.max(...channels) - Math.min(...channels) >= minSpread) pixelCount++;
      }
      return pixelCount;
    },
    { bytes: pngBytes, minSpread: MIN_CHANNEL_SPREAD },
  );
}
