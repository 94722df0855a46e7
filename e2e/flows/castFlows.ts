import { expect, type Page } from '@playwright/test';

import { enterText, getButton, pressButton, selectOption } from '../support/preview';

/** Longer than the interval in which Cast entry treats a save as part of a double tap. */
const SAVE_DELAY_MS = 350;

type StepperLabel = 'Direction' | 'Distance' | 'Depth';

interface SwimOptions {
  wrapLength?: string;
  distanceMode?: 'Metres' | 'Feet';
}

/** The numbers are in the displayed units. An omitted value stays as the screen offers it. */
interface CastOptions {
  direction?: number;
  distance?: number;
  depth?: number;
  bottom?: string;
}

/** Starts on the Venues tab and ends on the new venue. */
export async function createVenue(page: Page, name: string) {
  await pressButton(page, 'Add venue');
  await enterText(page, 'Name', name);
  await pressButton(page, 'Save');
  await pressButton(page, `${name}, 0 swims, no sessions yet`);
}

/** Starts on a venue and ends on the map of the new swim. */
export async function createSwim(page: Page, name: string, options: SwimOptions = {}) {
  await pressButton(page, 'New swim');
  await enterText(page, 'Name', name);
  if (options.wrapLength) await enterText(page, 'Wrap length', options.wrapLength);
  if (options.distanceMode) await selectOption(page, options.distanceMode);
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

export function getStepper(page: Page, label: StepperLabel) {
  return page.getByRole('slider', { name: label, exact: true });
}

/** The displayed number; a direction to the left is negative. */
export async function getStepperValue(page: Page, label: StepperLabel) {
  const text = (await getStepper(page, label).getAttribute('aria-valuetext')) ?? '';
  const magnitude = parseFloat(text.replace('≈', ''));
  return text.includes('left') ? -magnitude : magnitude;
}

export async function setStepper(page: Page, label: StepperLabel, targetValue: number) {
  const getSign = async () => Math.sign(targetValue - (await getStepperValue(page, label)));
  const initialSign = await getSign();
  const buttonName = `${initialSign > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`;
  while (initialSign !== 0 && (await getSign()) === initialSign)
    await pressButton(page, buttonName);
  expect(await getStepperValue(page, label)).toBe(targetValue);
}

/** Starts and ends on Cast entry. */
export async function logCast(
  page: Page,
  { direction, distance, depth, bottom }: CastOptions = {},
) {
  if (direction !== undefined) await setStepper(page, 'Direction', direction);
  if (distance !== undefined) await setStepper(page, 'Distance', distance);
  if (depth !== undefined) await setStepper(page, 'Depth', depth);
  if (bottom !== undefined) await selectOption(page, bottom);
  await getButton(page, 'Save & next').click({ delay: SAVE_DELAY_MS });
}

/** The page's clock is fixed during the press, so that it measures exactly `durationMs`. */
export async function holdCountdown(page: Page, durationMs: number) {
  const button = getButton(page, 'Hold from splash to landing');
  const startMs = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(startMs);
  await button.hover();
  await page.mouse.down();
  await expect(button).toContainText('Let go');
  await page.clock.setFixedTime(startMs + durationMs);
  await page.mouse.up();
  await expect(button).not.toContainText('Let go');
  await page.clock.setSystemTime(startMs + durationMs);
}

/** Starts on Cast entry without a sink rate, and ends there in count-down mode. */
export async function calibrateCountdown(page: Page, knownDepth: string, durationMs: number) {
  await pressButton(page, 'Cast options');
  await selectOption(page, 'Count-down');
  await enterText(page, 'Known depth', knownDepth);
  await holdCountdown(page, durationMs);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Save & next')).toBeVisible();
}
