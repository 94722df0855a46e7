import { expect, test, type Page } from '@playwright/test';

import { captureScreen, openScreen } from '../support/captureScreen';
import { createAnalysisSeed } from '../support/createAnalysisSeed';
import {
  blockDeferredComputations,
  getVisibleText,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../support/preview';

const LONG_VENUE_NAME = 'Lac de la Forêt d’Orient, Mesnil-Saint-Père, secteur de nuit';
const LONG_BAIT_NAME =
  'Monster tiger nut and squid 18 mm hardened hookbait tipped with plastic corn';

/** Scrolls the card titled `heading` to the top, and captures the screen once it has loaded. */
async function captureAt(page: Page, heading: string, name: string) {
  const title = page.getByRole('heading', { name: heading, exact: true });
  await title.waitFor();
  await getVisibleText(page, 'Reading your diary…').waitFor({ state: 'hidden' });
  await title.evaluate((element) => {
    element.style.scrollMarginTop = '32px';
    element.scrollIntoView();
  });
  await captureScreen(page, `analysis-${name}`);
}

test('overview', async ({ page }) => {
  await openScreen(page, '/analysis?demo=idle');
  await captureAt(page, 'Analysis', 'overview');
  await captureAt(page, 'By bait', 'counts');
  await selectOption(page, 'Per 10 rod-hours by bait');
  await captureAt(page, 'By bait', 'rates');
  await captureAt(page, 'By pressure trend', 'pressure');
});

test('patterns and records', async ({ page }) => {
  await openScreen(page, '/analysis?demo', { settings: { weightUnit: 'lb_oz', lengthUnit: 'ft' } });
  await selectOption(page, 'Patterns');
  await captureAt(page, 'Bite times', 'patterns');
  await captureAt(page, 'By depth', 'depths');
  await selectOption(page, 'Records');
  await captureAt(page, 'Personal bests', 'records');
  await pressButton(page, /^Mirror carp: /);
  await captureAt(page, 'Mirror carp', 'catch-list');
});

test('comparison', async ({ page }) => {
  await openScreen(page, '/analysis?demo', { settings: { weightUnit: 'lb_oz' } });
  await pressButton(page, 'Compare sessions');
  await captureAt(page, 'Compare sessions', 'compare');
  await captureAt(page, 'Weather', 'compare-details');
  await page
    .getByRole('button', { name: /^Change session/ })
    .first()
    .click();
  await captureAt(page, 'Choose a session', 'choose-session');
});

test('filters', async ({ page }) => {
  await openScreen(page, '/analysis?demo=idle');
  await pressButton(page, 'Period: All time');
  await captureScreen(page, 'analysis-periods');
  await selectOption(page, 'Today');
  await captureScreen(page, 'analysis-empty-period');
  await pressButton(page, 'Period: Today');
  await selectOption(page, 'Choose dates…');
  await pickDateTime(page, 'Last day', '2025-05-03');
  await captureScreen(page, 'analysis-invalid-dates');
});

test('loading', async ({ page }) => {
  await openScreen(page, '/session?demo=idle');
  await blockDeferredComputations(page);
  await openTab(page, 'Analysis');
  await captureScreen(page, 'analysis-loading');
  await expect(getVisibleText(page, 'Reading your diary…')).toBeVisible();
});

test('fresh install', async ({ page }) => {
  await openScreen(page, '/analysis');
  await captureScreen(page, 'analysis-empty');
});

test('one unweighed fish', async ({ page }) => {
  await openScreen(page, '/analysis', createAnalysisSeed([[{ species: 'roach' }]]));
  await captureAt(page, 'Analysis', 'one-fish');
  await captureAt(page, 'By bait', 'hints');
  await selectOption(page, 'Records');
  await captureScreen(page, 'analysis-no-records');
});

test('30 baits and the longest names', async ({ page }) => {
  const baits = [LONG_BAIT_NAME, ...Array.from({ length: 29 }, (_, index) => `Bait ${index + 1}`)];
  const catches = baits.map((bait) => ({ bait, weightKg: 59.85 }));
  await openScreen(page, '/analysis', {
    ...createAnalysisSeed([catches, catches.slice(0, 2)], LONG_VENUE_NAME),
    settings: { weightUnit: 'lb_oz' },
  });
  await pressButton(page, 'Venue: All venues');
  await selectOption(page, LONG_VENUE_NAME);
  await captureAt(page, 'Analysis', 'long-names');
  await captureAt(page, 'By bait', 'many-baits');
  await selectOption(page, 'Records');
  await captureAt(page, 'Bests in this selection', 'record-without-photo');
});

test('200 sessions', async ({ page }) => {
  await openScreen(page, '/analysis?demo=10000');
  await captureAt(page, 'Catches per session', 'many-sessions');
  await captureAt(page, 'By pressure trend', 'many-dots');
  await selectOption(page, 'Patterns');
  await captureAt(page, 'Bite times', 'many-bites');
});
