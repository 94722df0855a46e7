import { expect, test } from '@playwright/test';

import { createAnalysisSeed } from './support/createAnalysisSeed';
import {
  getButton,
  getVisibleText,
  openPreview,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from './support/preview';

const SEED = createAnalysisSeed([
  [
    { bait: 'Boilie', weightKg: 12.5 },
    { bait: 'boilie', weightKg: 9 },
    { bait: 'Tiger nut', weightKg: 7 },
  ],
  [
    { bait: 'Boilie', weightKg: 8 },
    { bait: 'Tiger nut', species: 'common', weightKg: 11 },
  ],
]);

test.beforeEach(async ({ page }) => {
  await openPreview(page, '/', SEED);
  await openTab(page, 'Analysis');
});

test('acceptance check 9: the bait chart shows both baits and the summary names the better', async ({
  page,
}) => {
  await expect(getButton(page, 'Boilie: 3 fish')).toBeVisible();
  await expect(getButton(page, 'Tiger nut: 2 fish')).toBeVisible();
  await expect(getButton(page, 'Best bait: Boilie, 3 of 5 fish')).toBeVisible();
});

test('a bait bar lists its catches, and a catch opens its session', async ({ page }) => {
  await pressButton(page, 'Tiger nut: 2 fish');
  await expect(page.getByRole('group', { name: 'Average: 9 kg' })).toBeVisible();
  await pressButton(page, /Common carp/);
  await expect(page).toHaveURL(/\/sessions\/sessions-2$/);
});

test('a tap above the shorter session bar lists the catches of that session', async ({ page }) => {
  await page
    .getByRole('img', { name: /^Catches per session/ })
    .click({ position: { x: 240, y: 24 } });
  await expect(page.getByRole('heading', { name: 'Session of 10 May 2025' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Fish: 2' })).toBeVisible();
});

test('custom dates include their last day', async ({ page }) => {
  await pressButton(page, 'Period: All time');
  await selectOption(page, 'Choose dates…');
  await pickDateTime(page, 'First day', '2025-05-01');
  await pickDateTime(page, 'Last day', '2025-05-03');
  await pressButton(page, 'Show these dates');
  await expect(getButton(page, 'Best bait: Boilie, 2 of 3 fish')).toBeVisible();
});

test('a period without catches shows the empty state', async ({ page }) => {
  await pressButton(page, 'Period: All time');
  await selectOption(page, 'Today');
  await expect(getVisibleText(page, 'No catches in this period')).toBeVisible();
});

test('Compare shows two sessions side by side', async ({ page }) => {
  await pressButton(page, 'Compare sessions');
  await expect(page.getByRole('group', { name: 'Weight: 28.5 kg against 19 kg' })).toBeVisible();
});
