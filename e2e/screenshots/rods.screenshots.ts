import { test } from '@playwright/test';

import { createDiaryBuilder } from '../../dev/demo/createDiaryBuilder';
import { systemClock } from '../../src/services/Clock';
import { startSession } from '../flows/sessionFlows';
import { captureScreen, openScreen } from '../support/captureScreen';
import { enterText, fillDisk, pressButton, selectOption } from '../support/preview';

const LONG_NAME = 'The second gravel bar behind the island';
const IMPERIAL_SETTINGS = { weightUnit: 'lb_oz', lengthUnit: 'ft' };
const FEEDER_MATCH = {
  discipline: 'feeder',
  matchDurationMinutes: 300,
  matchScoring: 'total_weight',
};
const CARP_MATCH = { matchDurationMinutes: 2880, matchScoring: 'best_fish', matchBestFishCount: 3 };

const getTimestamp = (offsetMinutes) =>
  systemClock.getTimestamp(Date.now() + offsetMinutes * 60_000);
const createCatches = (weightsKg) =>
  weightsKg.map((weightKg) => ({ kind: 'catch', species: 'mirror', rodNo: 1, weightKg }));

/** A diary whose only session, `sessions-1`, started 14 hours ago. */
function createSeed(sessionValues = {}, entries = [], settings = {}) {
  const { diary, addRow, addEntry } = createDiaryBuilder();
  const createdAt = getTimestamp(-840);
  const venueId = addRow('venues', { name: 'North Lake', createdAt }).id;
  const swimId = addRow('swims', { venueId, name: 'Peg 4', createdAt }).id;
  addRow('hotspots', { swimId, label: LONG_NAME, type: 'feature', angleDeg: -10, wraps: 17 });
  const session = addRow('sessions', {
    swimId,
    startAt: createdAt,
    status: 'active',
    ...sessionValues,
  });
  for (const { kind, ...values } of entries) {
    addEntry(kind, { sessionId: session.id, at: getTimestamp(-768), ...values });
  }
  return { diary, settings };
}

function createRodEntries(rodNo) {
  return [
    { kind: 'rig', rodNo, rigName: 'Hinged stiff rig with the long boom' },
    { kind: 'bait', rodNo, bait: 'Snowman with a washed-out pink topper' },
    { kind: 'rod', rodNo, type: 'cast', hotspotId: 'hotspots-1' },
  ];
}

test('rod cards and sheets', async ({ page }) => {
  await openScreen(page, '/session?demo');
  await captureScreen(page, 'rods-three');
  await pressButton(page, /^Rod 1: /);
  await captureScreen(page, 'rods-sheet');
  await pressButton(page, /^Change spot/);
  await captureScreen(page, 'rods-cast-target');
  await pressButton(page, 'Close');
  await pressButton(page, /^Rod 2: /);
  await pressButton(page, 'Lost fish');
  await captureScreen(page, 'rods-after-loss');
});

test('no rods', async ({ page }) => {
  await openScreen(page, '/session', createSeed());
  await captureScreen(page, 'rods-empty');
  await pressButton(page, 'Set up a rod');
  await captureScreen(page, 'rods-sheet-new');
});

test('same as last time', async ({ page }) => {
  await openScreen(page, '/session?demo=idle');
  await startSession(page, 'Peg 4, North Lake');
  await captureScreen(page, 'rods-last-time');
});

test('six rods with the longest text', async ({ page }) => {
  const entries = [
    ...[1, 2, 3, 4, 5, 6].flatMap(createRodEntries),
    { kind: 'rod', rodNo: 5, type: 'retrieve' },
    ...createCatches([12.5]),
  ];
  await openScreen(page, '/session', createSeed({}, entries));
  await captureScreen(page, 'rods-six');
});

test('put a rod here', async ({ page }) => {
  await openScreen(page, '/swims/peg-4?demo&hotspotId=silt-hole', {
    settings: { initialMapView: '2d' },
  });
  await pressButton(page, 'Put a rod here');
  await captureScreen(page, 'rods-picker');
});

test('rod entry form', async ({ page }) => {
  await openScreen(page, '/entries/rod?demo&entryId=rodEvents-1');
  await captureScreen(page, 'rod-form');
  await fillDisk(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'rod-form-failed');
});

test('feeder pad', async ({ page }) => {
  await openScreen(page, '/session?demo=feeder', { settings: { castIntervalMinutes: 45 } });
  await captureScreen(page, 'feeder-pad');
  await pressButton(page, 'More species');
  await captureScreen(page, 'feeder-species');
  await pressButton(page, /^Tally Common carp/);
  await pressButton(page, /^Recast reminder/);
  await captureScreen(page, 'feeder-reminder');
  await selectOption(page, '5 min');
  await captureScreen(page, 'feeder-overdue');
});

test('two feeder rods', async ({ page }) => {
  await openScreen(page, '/session', createSeed(FEEDER_MATCH, [1, 2].flatMap(createRodEntries)));
  await pressButton(page, /^Fishing with rod/);
  await captureScreen(page, 'feeder-rods');
});

test('feeder match before its start, left-handed', async ({ page }) => {
  const sessionValues = { ...FEEDER_MATCH, matchStartAt: getTimestamp(25) };
  await openScreen(page, '/session', createSeed(sessionValues, [], { isLeftHanded: true }));
  await captureScreen(page, 'match-pending');
});

test('best-fish match', async ({ page }) => {
  const entries = [...createRodEntries(1), ...createCatches([12.5, 9.4, 14.85, 8])];
  await openScreen(page, '/session', createSeed(CARP_MATCH, entries, IMPERIAL_SETTINGS));
  await captureScreen(page, 'match-best-fish');
  await pressButton(page, 'Edit match');
  await page.getByRole('switch', { name: 'Later start' }).click();
  await captureScreen(page, 'match-form');
  await enterText(page, 'Duration, h', '200');
  await pressButton(page, 'Save');
  await captureScreen(page, 'match-form-invalid');
});

test('weigh-in after the end', async ({ page }) => {
  const sessionValues = { ...FEEDER_MATCH, status: 'ended', endAt: getTimestamp(-520) };
  const seed = createSeed(sessionValues, createCatches([2.1, null, null]), IMPERIAL_SETTINGS);
  await openScreen(page, '/sessions/sessions-1', seed);
  await pressButton(page, /^Weigh in/);
  await pressButton(page, 'Save');
  await captureScreen(page, 'weigh-in-invalid');
  await enterText(page, 'Keepnet weight, lb', '140');
  await enterText(page, 'Keepnet weight, oz', '12');
  await selectOption(page, 'Yes, in the net');
  await captureScreen(page, 'weigh-in');
  await pressButton(page, 'Save');
  await captureScreen(page, 'match-ended');
});
