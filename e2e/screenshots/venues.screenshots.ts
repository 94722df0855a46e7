import { test } from '@playwright/test';

import { createDiaryBuilder } from '../../dev/demo/createDiaryBuilder';
import { captureScreen, openScreen } from '../support/captureScreen';
import { enterText, fillDisk, pressButton, selectOption } from '../support/preview';

const TIMESTAMP = '2025-10-12T06:00:00+01:00';

function createLongTextDiary() {
  const { diary, addRow, addEntry } = createDiaryBuilder();
  const venue = addRow('venues', {
    name: 'Wellingborough and District Angling Club, Old Workings No. 2',
    notes: 'Gate code 4471. No boats, no nuts, and barbless hooks only. '.repeat(8).trim(),
    createdAt: TIMESTAMP,
  });
  const swim = addRow('swims', {
    venueId: venue.id,
    name: 'The double swim below the sailing club 2',
    createdAt: TIMESTAMP,
  });
  const session = addRow('sessions', {
    swimId: swim.id,
    startAt: TIMESTAMP,
    endAt: TIMESTAMP,
    status: 'ended',
  });
  addEntry('catch', { sessionId: session.id, at: TIMESTAMP, species: 'mirror', weightKg: 27.1 });
  return diary;
}

test('first venue', async ({ page }) => {
  await openScreen(page, '/');
  await captureScreen(page, 'venues-empty');
  await pressButton(page, 'Add your first venue');
  await pressButton(page, 'Save');
  await captureScreen(page, 'venue-form-invalid');
  await enterText(page, 'Name', 'North Lake');
  await pressButton(page, 'Save');
  await captureScreen(page, 'venues-one');
  await pressButton(page, /^North Lake/);
  await captureScreen(page, 'venue-empty');
});

test('venues of a season', async ({ page }) => {
  await openScreen(page, '/?demo');
  await captureScreen(page, 'venues');
  await pressButton(page, /^North Lake/);
  await captureScreen(page, 'venue');
  await pressButton(page, 'Edit venue');
  await pressButton(page, 'Delete venue');
  await captureScreen(page, 'venue-delete');
});

test('longest texts', async ({ page }) => {
  await openScreen(page, '/', { diary: createLongTextDiary(), settings: { weightUnit: 'lb_oz' } });
  await captureScreen(page, 'venues-long');
  await pressButton(page, /^Wellingborough/);
  await captureScreen(page, 'venue-long');
});

test('swim form', async ({ page }) => {
  await openScreen(page, '/swims/new?venueId=north-lake&demo');
  await captureScreen(page, 'swim-form');
  await enterText(page, 'Wrap length', '12');
  await pressButton(page, 'Save');
  await captureScreen(page, 'swim-form-invalid');
  await enterText(page, 'Name', 'Peg 5');
  await selectOption(page, '12 ft sticks');
  await fillDisk(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'swim-form-failed');
});

test('wrap length change', async ({ page }) => {
  await openScreen(page, '/swims/peg-4/edit?demo');
  await selectOption(page, '3 m sticks');
  await pressButton(page, 'Save');
  await captureScreen(page, 'wrap-length-prompt');
  await pressButton(page, 'Close');
  await enterText(page, 'Wrap length', '1');
  await pressButton(page, 'Save');
  await captureScreen(page, 'wrap-length-refused');
});
