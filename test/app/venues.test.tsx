import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TABLE_NAMES } from '../../src/domain/diary/diary';
import { saveSettings } from '../../src/services/database/settingsRepository';
import { addStoredPhoto, PHOTO_DIRECTORY_URI } from '../support/catchPhotos';
import { createTestServices } from '../support/createTestServices';
import {
  addEntry,
  addHotspot,
  addReading,
  addSession,
  addSwim,
  addVenue,
} from '../support/factories';
import { enterText, pressButton, selectOption } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';

let services;
let database;

beforeEach(() => {
  services = createTestServices();
  database = services.database;
});

describe('Venues tab', () => {
  it('shows the empty state on an empty diary (acceptance check 1)', () => {
    renderApp(services);
    expect(screen.getByRole('button', { name: 'Add your first venue' })).toBeOnTheScreen();
    expect(TABLE_NAMES.flatMap((tableName) => listRows(database, tableName))).toEqual([]);
  });

  it('creates a venue and a swim (acceptance check 2)', async () => {
    renderApp(services);
    await pressButton('Add your first venue');
    await enterText('Name', 'North Lake');
    await pressButton('Save');
    await pressButton('North Lake, 0 swims, no sessions yet');
    await pressButton('New swim');
    await enterText('Name', 'Peg 4');
    await enterText('Wrap length', '3.6');
    await pressButton('Save');
    expect(screen.getByText('Add at least 3 readings to build the relief')).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByLabelText('Peg 4, 0 readings, no sessions yet')).toBeOnTheScreen();
  });

  it('shows the swim count and the date of the last session', () => {
    addSession(database, {
      startAt: '2026-10-12T06:00:00+02:00',
      endAt: '2026-10-12T18:00:00+02:00',
    });
    renderApp(services);
    expect(screen.getByText('1 swim · last session 12 Oct 2026')).toBeOnTheScreen();
  });

  it('marks the venue of the active session', () => {
    addSession(database);
    renderApp(services);
    expect(screen.getByText('1 swim · fishing now')).toBeOnTheScreen();
  });

  it('shows the heaviest fish in the weight unit', () => {
    addEntry(database, 'catch', { weightKg: 12.5 });
    saveSettings(database, { weightUnit: 'lb_oz' });
    renderApp(services);
    expect(screen.getByText('27 lb 9 oz')).toBeOnTheScreen();
  });
});

describe('Venue form', () => {
  it('requires a name', async () => {
    renderApp(services, '/venues/new');
    await enterText('Name', '  ');
    await pressButton('Save');
    expect(screen.getByText('Give the venue a name')).toBeOnTheScreen();
  });

  it('renames a venue', async () => {
    renderApp(services, `/venues/${addVenue(database).id}`);
    await pressButton('Edit venue');
    await enterText('Name', 'Mill Pit');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Mill Pit' })).toBeOnTheScreen();
  });
});

describe('New swim', () => {
  async function openSwimForm() {
    renderApp(services, `/swims/new?venueId=${addVenue(database).id}`);
    await enterText('Name', 'Peg 4');
  }

  it('takes the wrap length from the settings', async () => {
    saveSettings(database, { defaultWrapM: 2.5 });
    await openSwimForm();
    expect(screen.getByLabelText('Wrap length')).toHaveDisplayValue('2.5');
  });

  it('stores the 12 ft preset as 3.6576 m', async () => {
    await openSwimForm();
    await selectOption('12 ft sticks');
    await pressButton('Save');
    expect(listRows(database, 'swims')).toMatchObject([{ wrapLengthM: 3.6576 }]);
  });

  it('shows the not-found screen for an unknown venueId', () => {
    renderApp(services, '/swims/new?venueId=missing');
    expect(screen.getByRole('heading', { name: 'Not found' })).toBeOnTheScreen();
  });
});

describe('deletes', () => {
  let swim;

  beforeEach(async () => {
    swim = addSwim(database);
    addReading(database, { swimId: swim.id });
    addReading(database, { swimId: swim.id });
    addHotspot(database, { swimId: swim.id });
    const sessionId = addSession(database, { swimId: swim.id }).id;
    addEntry(database, 'catch', { sessionId });
    addEntry(database, 'catch', { sessionId, photoPath: 'fish.jpg' });
    await addStoredPhoto(services.fileStore, 'fish.jpg');
    renderApp(services);
  });

  async function openRoutes(...urls) {
    for (const url of urls) await act(async () => router.navigate(url));
  }

  async function requestVenueDelete() {
    await openRoutes(`/venues/${swim.venueId}`, `/venues/${swim.venueId}/edit`);
    await pressButton('Delete venue');
  }

  async function requestSwimDelete(originUrl = `/venues/${swim.venueId}`) {
    await openRoutes(originUrl, `/swims/${swim.id}`, `/swims/${swim.id}/edit`);
    await pressButton('Delete swim');
  }

  it('confirms a venue delete with the counts', async () => {
    await requestVenueDelete();
    expect(
      screen.getByText(
        /North Lake will be deleted with its 1 swim, 2 readings, 1 hotspot, 1 session, 2 catches and 1 photo\./,
      ),
    ).toBeOnTheScreen();
  });

  it('confirms a swim delete with the counts', async () => {
    await requestSwimDelete();
    expect(
      screen.getByText(/Peg 4 will be deleted with its 2 readings, 1 hotspot, 1 session,/),
    ).toBeOnTheScreen();
  });

  it('warns when the active session is included', async () => {
    await requestSwimDelete();
    expect(screen.getByText(/the session you are fishing now/)).toBeOnTheScreen();
  });

  it('keeps the swim when the confirmation is cancelled', async () => {
    await requestSwimDelete();
    await pressButton('Cancel');
    expect(listRows(database, 'swims')).toEqual([swim]);
  });

  it.each([
    ['venue', requestVenueDelete],
    ['swim', requestSwimDelete],
  ])('leaves no photo file after a %s delete', async (_noun, requestDelete) => {
    await requestDelete();
    expect(services.fileStore.listFileUris(PHOTO_DIRECTORY_URI)).toHaveLength(1);
    await pressButton('Delete');
    expect(services.fileStore.listFileUris(PHOTO_DIRECTORY_URI)).toEqual([]);
  });

  it('returns to the Venues tab after a venue delete', async () => {
    await requestVenueDelete();
    await pressButton('Delete');
    expect(screen.getByText('No venues yet')).toBeOnTheScreen();
    expect(router.canDismiss()).toBe(false);
  });

  it('returns to the venue after a swim delete', async () => {
    await requestSwimDelete();
    await pressButton('Delete');
    expect(screen.getByText('No swims yet')).toBeOnTheScreen();
  });

  it('empties the stack after deleting a swim that was opened from the Session tab', async () => {
    await requestSwimDelete('/session');
    await pressButton('Delete');
    expect(screen).toHavePathname('/');
    expect(router.canDismiss()).toBe(false);
  });
});
