import type { Page } from '@playwright/test';

/** Moves two touch points through each of `offsetsPx` to the left and right of `centre`. */
export async function pinchScreen(
  page: Page,
  centre: { x: number; y: number },
  offsetsPx: number[],
) {
  const devTools = await page.context().newCDPSession(page);
  for (const [index, offsetPx] of offsetsPx.entries()) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [centre.x - offsetPx, centre.x + offsetPx].map((x, id) => ({
        id,
        x,
        y: centre.y,
      })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
