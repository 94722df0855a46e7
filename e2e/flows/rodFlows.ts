import { expect, type Page } from '@playwright/test';

import { enterText, getButton, pressButton } from '../support/preview';
import { setStepper } from './castFlows';

/** Starts and ends on the swim map. `direction` and `distance` are in the displayed units. */
export async function addHotspot(page: Page, label: string, direction: number, distance: number) {
  await pressButton(page, 'Add hotspot');
  await setStepper(page, 'Direction', direction);
  await setStepper(page, 'Distance', distance);
  await enterText(page, 'Label', label);
  await pressButton(page, 'Save');
  await expect(getButton(page, 'Add hotspot')).toBeVisible();
}

export function getRodCard(page: Page, rodNo: number) {
  return getButton(page, new RegExp(`^Rod ${rodNo}: `));
}

/** Starts and ends on a rod's sheet. */
export async function changeRig(page: Page, textsByLabel: Record<string, string>) {
  await pressButton(page, /^Change rig/);
  for (const [label, text] of Object.entries(textsByLabel)) await enterText(page, label, text);
  await pressButton(page, 'Save');
}

/** Starts and ends on a rod's sheet. */
export async function changeBait(page: Page, bait: string) {
  await pressButton(page, /^Change bait/);
  await enterText(page, 'Bait', bait);
  await pressButton(page, 'Save');
}

/** Starts on a rod's sheet and ends on the active session. */
export async function castToHotspot(page: Page, hotspotLabel: string) {
  await pressButton(page, /^Change spot/);
  await pressButton(page, hotspotLabel);
}
