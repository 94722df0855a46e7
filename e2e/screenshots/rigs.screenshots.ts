import { test, type Page } from '@playwright/test';

import { createDiaryBuilder } from '../../dev/demo/createDiaryBuilder';
import { RIG_PATTERN_GUIDES } from '../../src/data/rigPatterns';
import { getPatternComponents } from '../../src/domain/rigs/getPatternComponents';
import { RIG_PATTERNS } from '../../src/domain/rigs/rigComponents';
import type { RigTemplate } from '../../src/domain/rigs/rigTemplate';
import { captureScreen, openScreen } from '../support/captureScreen';
import {
  enterText,
  fillDisk,
  getVisibleText,
  pressButton,
  scrollToTop,
  selectOption,
} from '../support/preview';

const LONG_TEXT =
  'Hand-sharpened extra strong wide gape with a beaked point and a matt grey finish';
const LONGEST_TEMPLATE: Partial<RigTemplate> = {
  ...getPatternComponents('paternoster'),
  name: 'Long-range paternoster for the dam wall when the wind is in my face all day long',
  discipline: 'feeder',
  hookPattern: LONG_TEXT,
  hookBarb: 'micro_barbed',
  hooklink: LONG_TEXT,
  hooklinkLengthCm: 1000,
  hooklinkDiameterMm: 0.125,
  leadType: 'maggot_feeder',
  leadWeightG: 500,
  leader: LONG_TEXT,
  note: `${LONG_TEXT}. ${LONG_TEXT}.`,
};

function createDiary(templates: Partial<RigTemplate>[]) {
  const { diary, addRow } = createDiaryBuilder();
  for (const template of templates)
    addRow('rigTemplates', { ...template, createdAt: '2026-06-01T09:00:00+01:00' });
  return diary;
}

async function scrollToText(page: Page, text: string) {
  await scrollToTop(getVisibleText(page, text).last());
}

test('empty rig box, patterns and a new rig', async ({ page }) => {
  await openScreen(page, '/rigs');
  await captureScreen(page, 'rig-box-empty');
  await pressButton(page, 'Add your first rig');
  await captureScreen(page, 'rig-patterns-carp');
  await selectOption(page, 'Feeder');
  await captureScreen(page, 'rig-patterns-feeder');
  await pressButton(page, 'Method feeder');
  await captureScreen(page, 'rig-new');
  await pressButton(page, 'Save');
  await getVisibleText(page, 'Rig box · feeder').waitFor();
  await pressButton(page, 'Back');
  await captureScreen(page, 'rig-box-one');
});

test('rig box and rig page', async ({ page }) => {
  await openScreen(page, '/rigs?demo');
  await captureScreen(page, 'rig-box');
  await enterText(page, 'Search rigs', 'zig');
  await captureScreen(page, 'rig-box-no-match');
  await pressButton(page, 'Show all rigs');
  await pressButton(page, /Winter Ronnie/);
  await captureScreen(page, 'rig-page');
  await scrollToText(page, 'Note');
  await captureScreen(page, 'rig-page-catches');
});

test('rig editor errors and delete', async ({ page }) => {
  await openScreen(page, '/rigs/winter-ronnie/edit?demo');
  await enterText(page, 'Hook size', '40');
  await pressButton(page, 'Save');
  // The pinned diagram covers the top of this form.
  await getVisibleText(page, 'Hook size').evaluate((label) => {
    label.style.scrollMarginTop = '256px';
    label.scrollIntoView();
  });
  await captureScreen(page, 'rig-edit-invalid');
  await pressButton(page, 'Use 26');
  await fillDisk(page);
  await pressButton(page, 'Save');
  await scrollToText(page, 'Lead system');
  await captureScreen(page, 'rig-edit-failed-save');
  await pressButton(page, 'Delete rig');
  await captureScreen(page, 'rig-delete');
});

test('longest and shortest rig', async ({ page }) => {
  await openScreen(page, '/rigs', {
    diary: createDiary([LONGEST_TEMPLATE, { name: 'Margin rig' }]),
    settings: { lengthUnit: 'ft', weightUnit: 'lb_oz' },
  });
  await captureScreen(page, 'rig-box-longest');
  await pressButton(page, /Long-range/);
  await captureScreen(page, 'rig-page-longest');
  await pressButton(page, 'Back');
  await pressButton(page, /Margin rig/);
  await captureScreen(page, 'rig-page-name-only');
});

test('the diagram of every pattern', async ({ page }) => {
  const templates = RIG_PATTERNS.map((pattern) => ({
    ...getPatternComponents(pattern),
    name: RIG_PATTERN_GUIDES[pattern].label,
  }));
  await page.setViewportSize({ width: 360, height: 640 });
  await openScreen(page, '/rigs', {
    diary: createDiary(templates),
    settings: { appearance: 'dark' },
  });
  for (const { name, pattern } of templates) {
    await pressButton(page, new RegExp(`^${name}`));
    await page
      .getByRole('img', { name: /^Rig diagram/ })
      .screenshot({ path: `screenshots/rig-diagram-${pattern}.png` });
    await pressButton(page, 'Back');
  }
});

test('Rig form', async ({ page }) => {
  await openScreen(page, '/entries/rig?demo&sessionId=sessions-14');
  await captureScreen(page, 'rig-entry-new');
  await pressButton(page, 'Save');
  await captureScreen(page, 'rig-entry-invalid');
  await page.getByRole('checkbox', { name: 'Rod 1' }).click();
  await page.getByRole('checkbox', { name: 'Rod 2' }).click();
  await selectOption(page, 'Blowback');
  await captureScreen(page, 'rig-entry-selected');
  await enterText(page, 'Rig name', 'Short blowback');
  await captureScreen(page, 'rig-entry-renamed');
  await pressButton(page, 'More details');
  await fillDisk(page);
  await pressButton(page, 'Save');
  await scrollToText(page, 'Hook size');
  await captureScreen(page, 'rig-entry-failed-save');
});

test('Rig form of a saved entry, with an empty rig box', async ({ page }) => {
  const { diary, addRow, addEntry } = createDiaryBuilder();
  const at = '2026-06-01T09:00:00+01:00';
  const venue = addRow('venues', { name: 'North Lake', createdAt: at });
  const swim = addRow('swims', { venueId: venue.id, name: 'Peg 4', createdAt: at });
  const session = addRow('sessions', { swimId: swim.id, startAt: at, status: 'active' });
  const entry = addEntry('rig', {
    sessionId: session.id,
    at,
    rodNo: 2,
    rigName: 'Simple hair',
    hookSize: 6,
    hooklink: 'Braid',
  });
  await openScreen(page, `/entries/rig?entryId=${entry.id}`, { diary });
  await captureScreen(page, 'rig-entry-edit');
});
