import { expect, test } from '@playwright/test';

import {
  calibrateCountdown,
  createSwim,
  createVenue,
  holdCountdown,
  logCast,
} from './flows/castFlows';
import { addHotspot, castToHotspot, changeBait, changeRig, getRodCard } from './flows/rodFlows';
import { endSession, getStat, openSessionMenuItem, selectDiscipline } from './flows/sessionFlows';
import {
  enterText,
  getButton,
  getVisibleText,
  openPreview,
  pickDateTime,
  pressButton,
  selectOption,
} from './support/preview';

const MATCH_START_MS = Date.parse('2027-06-05T10:00:00+01:00');
const CAST_INTERVAL_MINUTES = 3;
/** Eight repetitions make 32 roach, 24 bream, 16 F1 and 8 chub. */
const SPECIES_SEQUENCE = 'Roach Bream Roach F1 Bream Roach Chub F1 Roach Bream'.split(' ');

function setMatchMinute(page, minute) {
  return page.clock.setFixedTime(MATCH_START_MS + minute * 60_000);
}

/** Tallies 40 fish in the two hours after `startMinute`, with a recast after each. */
async function tallyFortyFish(page, startMinute) {
  for (let index = 0; index < 40; index++) {
    await setMatchMinute(page, startMinute + (index + 1) * CAST_INTERVAL_MINUTES);
    const species = SPECIES_SEQUENCE[index % SPECIES_SEQUENCE.length];
    const isFirstChub = startMinute === 0 && index === SPECIES_SEQUENCE.indexOf('Chub');
    if (isFirstChub) await pressButton(page, 'More species');
    await pressButton(page, new RegExp(`^Tally ${species}: `));
    await pressButton(page, /^Recast: /);
  }
}

test('a five-hour feeder match in metres, with 80 tallied fish', async ({ page }) => {
  test.slow();
  await setMatchMinute(page, -90);
  await openPreview(page, '/', { settings: { initialMapView: '2d' } });
  await createVenue(page, 'Mill Pit');
  await createSwim(page, 'Peg 21', { distanceMode: 'Metres' });

  await test.step('calibrate and plumb two lines by count-down', async () => {
    await pressButton(page, 'Log casts');
    // 2 m in 2.5 s is 0.8 m/s.
    await calibrateCountdown(page, '2', 2500);
    await holdCountdown(page, 3000);
    await logCast(page, { direction: -10, distance: 25, bottom: 'Gravel' });
    await expect(getVisibleText(page, /^Last: .*25\.0 m · ≈ ?2\.4 m/)).toBeVisible();
    await holdCountdown(page, 4500);
    await logCast(page, { direction: 5, distance: 40, bottom: 'Silt' });
    await expect(getVisibleText(page, /^Last: .*40\.0 m · ≈ ?3\.6 m/)).toBeVisible();
    await pressButton(page, 'Back');
    await addHotspot(page, 'Long line', 5, 40);
    await addHotspot(page, 'Short line', -10, 25);
  });

  await test.step('set up the match and the rod', async () => {
    await setMatchMinute(page, -30);
    await pressButton(page, 'Start session here');
    await selectDiscipline(page, 'Feeder');
    await openSessionMenuItem(page, 'Match');
    await selectOption(page, '5 h');
    await page.getByRole('switch', { name: 'Later start' }).click();
    await pickDateTime(page, 'Match start', '2027-06-05T10:00');
    await pressButton(page, 'Save');
    await expect(getVisibleText(page, '00:30:00')).toBeVisible();
    await pressButton(page, 'Set up a rod');
    await changeRig(page, { 'Rig name': 'Cage', 'Hooklink length': '50' });
    await changeBait(page, 'Maggot');
  });

  await test.step('fish the long line', async () => {
    await setMatchMinute(page, 0);
    await castToHotspot(page, 'Long line');
    await tallyFortyFish(page, 0);
    await expect(getVisibleText(page, '03:00:00')).toBeVisible();
  });

  await test.step('undo a wrong tally', async () => {
    await pressButton(page, 'Tally Tench: 0');
    await expect(getStat(page, 'Fish: 41')).toBeVisible();
    await pressButton(page, 'Undo');
    await expect(getStat(page, 'Fish: 40')).toBeVisible();
  });

  await test.step('shorten the hooklink and fish the short line', async () => {
    await setMatchMinute(page, 150);
    await pressButton(page, 'Fishing with rod 1');
    await changeRig(page, { 'Hooklink length': '30' });
    await castToHotspot(page, 'Short line');
    await tallyFortyFish(page, 150);
    for (const speciesCount of ['Roach: 32', 'Bream: 24', 'F1: 16', 'Chub: 8']) {
      await expect(getButton(page, `Tally ${speciesCount}`)).toBeVisible();
    }
    // 80 recasts and the first cast to each line.
    await expect(getButton(page, 'Recast: 82 casts so far')).toBeVisible();
  });

  await test.step('weigh one carp singly', async () => {
    await setMatchMinute(page, 290);
    await getRodCard(page, 1).click();
    await pressButton(page, 'Catch');
    await enterText(page, 'Weight', '3,2');
    await pressButton(page, 'More species');
    await selectOption(page, 'Common carp');
    await pressButton(page, 'Save');
    await expect(getStat(page, 'Plus 80 to weigh in: 3.2 kg')).toBeVisible();
  });

  await test.step('weigh in after the end', async () => {
    await setMatchMinute(page, 300);
    await expect(getVisibleText(page, 'All out')).toBeVisible();
    await endSession(page);
    await pressButton(page, /^Weigh in/);
    await enterText(page, 'Keepnet weight', '21.65');
    await selectOption(page, 'No, add them');
    await pressButton(page, 'Save');
  });

  await test.step('verify the summary', async () => {
    // 21.65 kg + 3.2 kg
    await expect(getStat(page, 'Total weight: 24.85 kg')).toBeVisible();
    await expect(getStat(page, 'Total: 24.85 kg')).toBeVisible();
    await expect(getStat(page, 'Fish: 81')).toBeVisible();
    await expect(getStat(page, 'Heaviest: 3.2 kg')).toBeVisible();
    await expect(getButton(page, /Hooklink 50 → 30 cm/)).toBeVisible();
    await expect(getButton(page, /^40 fish, 40 recasts/)).toHaveCount(2);
  });
});
