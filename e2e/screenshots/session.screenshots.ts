import { test, type Page } from '@playwright/test';

import { createDiaryBuilder } from '../../dev/demo/createDiaryBuilder';
import type { DiarySeed } from '../../dev/demo/DiarySeed';
import {
  endSession,
  openSessionMenuItem,
  selectDiscipline,
  startSession,
} from '../flows/sessionFlows';
import { captureScreen, openScreen } from '../support/captureScreen';
import { fillDisk, getButton, pickDateTime, pressButton } from '../support/preview';

const LONG_TRIP_NOW = '2027-06-08T15:00:00+01:00';
const LONG_NOTE = 'Fish kept showing behind the bar until the wind swung round. '.repeat(30);

/** A week-long active trip with the longest names and notes, in pounds and ounces. */
function createLongTripSeed(): DiarySeed {
  const { diary, addRow, addEntry } = createDiaryBuilder();
  const createdAt = '2027-06-01T06:00:00+01:00';
  const venueName = 'The Old Gravel Workings Syndicate Lake at Kingsmead Meadows';
  const venueId = addRow('venues', { name: venueName, createdAt }).id;
  const swimName = 'The Double Boards by the fallen willows';
  const swimId = addRow('swims', { venueId, name: swimName, createdAt }).id;
  const label = 'Back of the second gravel bar, left end';
  const hotspotId = addRow('hotspots', {
    swimId,
    label,
    type: 'feeding',
    angleDeg: 0,
    wraps: 9,
  }).id;
  const session = addRow('sessions', { swimId, startAt: createdAt, status: 'active' });
  const entry = { sessionId: session.id, at: '2027-06-08T05:50:00+01:00', hotspotId, rodNo: 1 };
  addEntry('idea', { ...entry, text: LONG_NOTE });
  addEntry('feeding', { ...entry, method: 'throwing_stick', baitDesc: LONG_NOTE.slice(0, 200) });
  addEntry('catch', { ...entry, species: 'common', weightKg: 24.4, photoPath: 'missing.jpg' });
  addEntry('catch', { ...entry, species: 'leather', weightKg: 31.7, note: LONG_NOTE });
  return { diary, settings: { weightUnit: 'lb_oz', lengthUnit: 'ft' } };
}

async function scrollList(page: Page, distance: number) {
  await page.mouse.move(195, 300);
  await page.mouse.wheel(0, distance);
}

test('Session tab in an empty diary', async ({ page }) => {
  await openScreen(page, '/session');
  await captureScreen(page, 'session-list-empty');
  await pressButton(page, 'Start session');
  await captureScreen(page, 'session-picker-empty');
});

test('Session tab without an active session', async ({ page }) => {
  await openScreen(page, '/session?demo=idle');
  await captureScreen(page, 'session-list');
  await scrollList(page, 700);
  await captureScreen(page, 'session-list-older');
  await pressButton(page, 'Start session');
  await captureScreen(page, 'session-picker');
  await pressButton(page, 'New swim');
  await captureScreen(page, 'session-picker-venues');
});

test('a session without entries', async ({ page }) => {
  await openScreen(page, '/session?demo=idle');
  await startSession(page, 'Peg 4, North Lake');
  await captureScreen(page, 'session-started');
  await selectDiscipline(page, 'Feeder');
  await captureScreen(page, 'session-started-feeder');
  await endSession(page);
  await captureScreen(page, 'session-summary-empty');
  await pressButton(page, 'Back');
  await captureScreen(page, 'session-list-resumable');
});

test('an active carp session', async ({ page }) => {
  await openScreen(page, '/session?demo');
  await captureScreen(page, 'session-active');
  await scrollList(page, 450);
  await captureScreen(page, 'session-timeline');
  await pressButton(page, 'Session menu');
  await captureScreen(page, 'session-menu');
  await pressButton(page, 'Close');
  await pressButton(page, 'End session');
  await captureScreen(page, 'session-end');
});

test('an active feeder match', async ({ page }) => {
  await openScreen(page, '/session?demo=feeder');
  await captureScreen(page, 'session-feeder');
  await getButton(page, /^\d+ fish, /)
    .first()
    .click();
  await scrollList(page, 150);
  await captureScreen(page, 'session-feeder-run');
});

test('the summary and its photos', async ({ page }) => {
  await openScreen(page, '/sessions/sessions-11?demo=idle');
  await captureScreen(page, 'session-summary');
  await scrollList(page, 450);
  await captureScreen(page, 'session-summary-timeline');
  await pressButton(page, 'Add an entry');
  await captureScreen(page, 'session-add-entry');
  await pressButton(page, 'Close');
  await getButton(page, /^Photo of /)
    .first()
    .click();
  await captureScreen(page, 'session-entry');
  await pressButton(page, 'View photo');
  await captureScreen(page, 'session-photo');
});

test('the longest text', async ({ page }) => {
  await page.clock.setSystemTime(LONG_TRIP_NOW);
  await openScreen(page, '/session', createLongTripSeed());
  await captureScreen(page, 'session-active-long');
  await openSessionMenuItem(page, 'Past sessions');
  await captureScreen(page, 'session-past-empty');
  await pressButton(page, 'Back');
  await endSession(page);
  await captureScreen(page, 'session-summary-long');
  await scrollList(page, 600);
  await captureScreen(page, 'session-timeline-long');
  await pressButton(page, /^Leather carp/);
  await captureScreen(page, 'session-entry-long');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureScreen(page, 'session-list-long');
});

test('editing a session', async ({ page }) => {
  await openScreen(page, '/sessions/sessions-11/edit?demo=idle');
  await captureScreen(page, 'session-edit');
  await pickDateTime(page, 'End', '2019-08-04T10:00');
  await pressButton(page, 'Save');
  await captureScreen(page, 'session-edit-invalid');
});

test('adding a past trip', async ({ page }) => {
  await openScreen(page, '/sessions/new?demo=idle');
  await captureScreen(page, 'session-past-trip');
  await pickDateTime(page, 'Start', '2019-08-02T18:00');
  await pickDateTime(page, 'End', '2019-08-04T10:00');
  await fillDisk(page);
  await pressButton(page, 'Save');
  await captureScreen(page, 'session-past-trip-failed');
});
