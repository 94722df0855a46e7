import { expect, test, type Locator, type Page } from '@playwright/test';

import {
  enterText,
  getVisibleText,
  openPreview,
  PHONE_VIEWPORTS,
  pressButton,
  selectOption,
} from './support/preview';

/** A press snaps to 1° and a quarter of a wrap: at most 0.8 m, or 8 px at the zoom used here. */
const MAX_SNAP_DISTANCE_PX = 8;

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return box;
}

async function getPinTip(page: Page, label: string) {
  const { x, y, width, height } = await getBox(page.getByTestId(`hotspot-pin-${label}`));
  return { x: x + width / 2, y: y + height };
}

/** Pins pass touches through to the map, so Locator.click would reject them. */
async function tapPin(page: Page, label: string) {
  const { x, y, width, height } = await getBox(page.getByTestId(`hotspot-pin-${label}`));
  await page.mouse.click(x + width / 2, y + height / 2);
}

async function openTopView(page: Page) {
  await openPreview(page, '/swims/peg-4?demo=idle', { settings: { initialMapView: '2d' } });
  await page.getByTestId('depth-scale').waitFor();
}

/** Marks a hotspot with a long press and one tap, and returns its suggested label. */
async function markHotspot(page: Page, { x, y }: { x: number; y: number }) {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await getVisibleText(page, 'New hotspot').waitFor();
  await page.mouse.up();
  const label = await page.getByRole('textbox', { name: 'Label' }).inputValue();
  await pressButton(page, 'Save');
  await page.getByTestId(`hotspot-pin-${label}`).waitFor();
  return label;
}

test('puts the pin under a long press on a zoomed and panned map', async ({ page }) => {
  await openTopView(page);
  const initialTip = await getPinTip(page, 'Gravel bar');
  await pressButton(page, 'Zoom in');
  await pressButton(page, 'Zoom in');
  await page.mouse.move(100, 200);
  await page.mouse.down();
  await page.mouse.move(280, 300, { steps: 12 });
  await page.mouse.up();
  await expect
    .poll(async () => (await getPinTip(page, 'Gravel bar')).x)
    .toBeGreaterThan(initialTip.x + 40);

  const press = { x: 110, y: 380 };
  const tip = await getPinTip(page, await markHotspot(page, press));

  expect(Math.hypot(tip.x - press.x, tip.y - press.y)).toBeLessThan(MAX_SNAP_DISTANCE_PX);
});

test('edits and deletes a hotspot from its pin', async ({ page }) => {
  await openTopView(page);
  await tapPin(page, await markHotspot(page, { x: 270, y: 260 }));
  await pressButton(page, 'Edit');
  await enterText(page, 'Label', 'Old fence');
  await selectOption(page, 'Snag');
  await pressButton(page, 'Save');
  await expect(page.getByTestId('hotspot-card')).toContainText(/Old fence.*Snag/);

  await pressButton(page, 'Delete hotspot');
  await pressButton(page, 'Delete');
  await expect(page.getByTestId('hotspot-pin-Old fence')).toHaveCount(0);
  await expect(page.getByTestId('hotspot-card')).toHaveCount(0);
});

for (const viewport of PHONE_VIEWPORTS) {
  test(`opens a card without resizing or covering the map at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openTopView(page);
    const map = page.getByRole('img', { name: /^2D map/ });
    const mapBox = await getBox(map);

    await tapPin(page, 'Gravel bar');

    expect((await getBox(page.getByTestId('hotspot-card'))).y).toBeGreaterThanOrEqual(
      mapBox.y + mapBox.height,
    );
    expect(await getBox(map)).toEqual(mapBox);
  });

  test(`shows the landmark on a collapsed card at ${viewport.width}×${viewport.height}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openPreview(page, '/swims/peg-4?hotspotId=gravel-bar&demo=idle');
    await expect(page.getByText(/^Aim at: The pylon/)).toBeInViewport({ ratio: 1 });
  });
}

test('opens a card from a pin on the profile', async ({ page }) => {
  await openPreview(page, '/swims/peg-4?demo=idle', { settings: { initialMapView: 'profile' } });
  await pressButton(page, 'Next line to the left');
  await tapPin(page, 'Gravel bar');
  await expect(page.getByTestId('hotspot-card')).toContainText('17 wraps');
});
