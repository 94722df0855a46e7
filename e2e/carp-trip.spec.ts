import { expect, test } from '@playwright/test';

import { createSwim, createVenue, logCast } from './flows/castFlows';
import { addHotspot, castToHotspot, changeBait, changeRig, getRodCard } from './flows/rodFlows';
import { endSession, getStat, openSessionMenuItem } from './flows/sessionFlows';
import {
  enterText,
  getButton,
  getVisibleText,
  openPreview,
  openTab,
  pressButton,
  selectOption,
} from './support/preview';

const RODS = [
  { rigName: 'Ronnie', bait: 'Pink pop-up', hotspotLabel: 'Gravel bar' },
  { rigName: 'Blowback', bait: 'Tiger nut', hotspotLabel: 'Gravel bar' },
  { rigName: 'Hinged stiff', bait: 'White pop-up', hotspotLabel: 'Silt hole' },
];

/** `day` is the day of June 2027. The trip runs from 12:00 on the 4th to 12:00 on the 6th. */
function setTime(page, day, clockTime) {
  return page.clock.setFixedTime(`2027-06-0${day}T${clockTime}:00+01:00`);
}

async function logCatchAndRecast(page, { rodNo, species, pounds, ounces }) {
  await getRodCard(page, rodNo).click();
  await pressButton(page, 'Catch');
  await enterText(page, 'Weight, lb', String(pounds));
  await enterText(page, 'Weight, oz', String(ounces));
  await selectOption(page, species);
  await pressButton(page, 'Save');
  await pressButton(page, `Recast rod ${rodNo}`);
}

async function expectScore(page, score, threshold) {
  await expect(getStat(page, `Best 3 fish: ${score}`)).toBeVisible();
  await expect(getVisibleText(page, `A fish over ${threshold} improves your score`)).toBeVisible();
}

test('a 48-hour, three-rod trip in feet and lb/oz, scored by the best three', async ({ page }) => {
  test.slow();
  await setTime(page, 4, '11:00');
  await openPreview(page, '/settings', { settings: { initialMapView: '2d' } });

  await test.step('choose imperial units', async () => {
    await pressButton(page, 'Weight: kg');
    await selectOption(page, /^lb and oz/);
    await pressButton(page, 'Depth and distance: m');
    await selectOption(page, /^ft/);
  });

  await test.step('plumb the swim, with a reading of exactly 8 ft', async () => {
    await openTab(page, 'Venues');
    await createVenue(page, 'North Lake');
    await createSwim(page, 'The Point');
    await pressButton(page, 'Log casts');
    await logCast(page, { direction: 0, distance: 12, depth: 8, bottom: 'Gravel' });
    await expect(getVisibleText(page, /^Last: .*12 wraps · 8 ft/)).toBeVisible();
    await logCast(page, { depth: 9.5, bottom: 'Clay' });
    await logCast(page, { direction: 15, distance: 13, depth: 12, bottom: 'Silt' });
    await pressButton(page, 'Back');
    await addHotspot(page, 'Gravel bar', 0, 12);
    await addHotspot(page, 'Silt hole', 15, 13);
  });

  await test.step('set up the match and three rods', async () => {
    await setTime(page, 4, '12:00');
    await pressButton(page, 'Start session here');
    await openSessionMenuItem(page, 'Match');
    await selectOption(page, '48 h');
    await selectOption(page, 'Best fish');
    await pressButton(page, 'Save');
    for (const { rigName, bait, hotspotLabel } of RODS) {
      await pressButton(page, /^(Set up a|Add) rod$/);
      await changeRig(page, { 'Rig name': rigName, 'Hooklink length': '8' });
      await changeBait(page, bait);
      await castToHotspot(page, hotspotLabel);
    }
    await expect(getVisibleText(page, '48:00:00')).toBeVisible();
  });

  await test.step('land a fish in the evening and one at night', async () => {
    await setTime(page, 4, '19:30');
    await logCatchAndRecast(page, { rodNo: 1, species: 'Common carp', pounds: 18, ounces: 4 });
    await setTime(page, 5, '02:40');
    await logCatchAndRecast(page, { rodNo: 3, species: 'Mirror carp', pounds: 27, ounces: 9 });
    await expect(getButton(page, /Mirror carp 02:40 · Rod 3.*27 lb 9 oz/)).toBeVisible();
    await expect(getRodCard(page, 1)).toContainText('7:10');
    await expect(getRodCard(page, 2)).toContainText('14:40');
  });

  await test.step('lose a fish and change that rig', async () => {
    await setTime(page, 5, '06:15');
    await getRodCard(page, 2).click();
    await pressButton(page, 'Lost fish');
    await setTime(page, 5, '06:25');
    await getRodCard(page, 2).click();
    await changeRig(page, { 'Hooklink length': '5' });
    await pressButton(page, 'Recast');
    await expect(getButton(page, /Hooklink 8 → 5 in/)).toBeVisible();
    // 18 lb 4 oz + 27 lb 9 oz; the lost fish adds nothing.
    await expect(getStat(page, 'Best 3 fish: 45 lb 13 oz')).toBeVisible();
  });

  await test.step('complete the best three', async () => {
    await setTime(page, 5, '15:00');
    await logCatchAndRecast(page, { rodNo: 2, species: 'Mirror carp', pounds: 21, ounces: 12 });
    await expectScore(page, '67 lb 9 oz', '18 lb 4 oz');
  });

  await test.step('keep the score after a lighter fish', async () => {
    await setTime(page, 5, '21:00');
    await logCatchAndRecast(page, { rodNo: 1, species: 'Common carp', pounds: 15, ounces: 0 });
    await expectScore(page, '67 lb 9 oz', '18 lb 4 oz');
  });

  await test.step('replace the lightest scoring fish with a heavier one', async () => {
    await setTime(page, 6, '05:10');
    await logCatchAndRecast(page, { rodNo: 2, species: 'Leather carp', pounds: 31, ounces: 14 });
    // 31 lb 14 oz + 27 lb 9 oz + 21 lb 12 oz = 79 lb 35 oz
    await expectScore(page, '81 lb 3 oz', '21 lb 12 oz');
  });

  await test.step('verify the summary', async () => {
    await setTime(page, 6, '12:00');
    await endSession(page);
    await expect(getVisibleText(page, '48 h')).toBeVisible();
    await expect(getStat(page, 'Fish: 5')).toBeVisible();
    // 81 lb 3 oz + 18 lb 4 oz + 15 lb
    await expect(getStat(page, 'Total: 114 lb 7 oz')).toBeVisible();
    await expect(getStat(page, 'Heaviest: 31 lb 14 oz')).toBeVisible();
    await expect(getStat(page, 'Best 3 fish: 81 lb 3 oz')).toBeVisible();
  });
});
