import { expect, test } from '@playwright/test';

import { castToHotspot, changeBait, getRodCard } from './flows/rodFlows';
import { getStat, openSessionMenuItem, startSession } from './flows/sessionFlows';
import { enterText, getButton, openPreview, pressButton, selectOption } from './support/preview';

test('a rig from the box goes on two rods, and a catch takes four taps', async ({ page }) => {
  await openPreview(page, '/session?demo=idle', { settings: { initialMapView: '2d' } });
  await startSession(page, 'Peg 4, North Lake');

  await test.step('build a rig', async () => {
    await openSessionMenuItem(page, 'Rig box');
    await pressButton(page, 'New rig');
    await pressButton(page, 'German');
    await enterText(page, 'Name', 'Short German');
    await enterText(page, 'Hooklink length', '12');
    await pressButton(page, 'Save');
  });

  await test.step('put it on two rods', async () => {
    await pressButton(page, 'Put on a rod');
    await page.getByRole('checkbox', { name: 'Rod 1' }).check();
    await page.getByRole('checkbox', { name: 'Rod 2' }).check();
    await pressButton(page, 'Save');
  });

  await test.step('cast rod 1 from the hotspot card', async () => {
    await pressButton(page, /^Open the map/);
    await page.getByTestId('hotspot-row-Gravel bar').click();
    await pressButton(page, 'Put a rod here');
    await selectOption(page, /^Rod 1/);
    await pressButton(page, 'Back');
    await expect(getButton(page, 'Rod 1: Gravel bar, Short German, No bait')).toBeVisible();
  });

  await test.step('bait and cast rod 2 from its card', async () => {
    await getRodCard(page, 2).click();
    await changeBait(page, 'Tiger nut');
    await castToHotspot(page, 'Gravel bar');
    await expect(getButton(page, 'Rod 2: Gravel bar, Short German, Tiger nut')).toBeVisible();
  });

  await test.step('log a catch with four taps and the digits of its weight', async () => {
    await getRodCard(page, 2).click();
    await pressButton(page, 'Catch');
    await expect(page.getByRole('textbox', { name: 'Weight' })).toBeFocused();
    await page.keyboard.type('12.5');
    await selectOption(page, 'Mirror carp');
    await pressButton(page, 'Save');
    await expect(getButton(page, 'Recast rod 2')).toBeVisible();
  });

  await test.step('verify the stored catch', async () => {
    await pressButton(page, /Mirror carp.*12\.5 kg/);
    for (const name of ['Mirror carp', 'Rod 2', 'Gravel bar']) {
      await expect(page.getByRole('radio', { name })).toBeChecked();
    }
    await expect(page.getByRole('textbox', { name: 'Bait' })).toHaveValue('Tiger nut');
    await expect(page.getByRole('textbox', { name: 'Rig' })).toHaveValue('Short German');
    await pressButton(page, 'Back');
  });

  await test.step('verify the record of the rig', async () => {
    await openSessionMenuItem(page, 'Rig box');
    await pressButton(page, /^Short German/);
    await expect(getStat(page, 'Landed: 1')).toBeVisible();
    await expect(getStat(page, 'Heaviest: 12.5 kg')).toBeVisible();
  });
});
