import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { addStoredPhoto, PHOTO_DIRECTORY_URI } from '../support/catchPhotos';
import { createTestServices } from '../support/createTestServices';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { addEntry, addHotspot, addReading, addSession, addSwim } from '../support/factories';
import { fillDisk } from '../support/fillDisk';
import {
  enterText,
  openTab,
  pickDateTime,
  pressButton,
  selectOption,
} from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';

let services;
let database;
let session;

beforeEach(() => {
  services = createTestServices();
  database = services.database;
  session = addSession(database, { endAt: '2027-06-01T15:00:00+02:00' });
});

function addSessionEntry(kind, values = {}) {
  return addEntry(database, kind, { sessionId: session.id, ...values });
}

async function addPhotographedCatch(weightKg) {
  const photoPath = await addStoredPhoto(services.fileStore, `${weightKg}.jpg`);
  return addSessionEntry('catch', { weightKg, photoPath });
}

const listPhotoUris = () => services.fileStore.listFileUris(PHOTO_DIRECTORY_URI);
const listSessions = () => listRows(database, 'sessions');
const renderDetail = () => renderApp(services, `/sessions/${session.id}`);

describe('the summary', () => {
  it('adds the keepnet to the total, but not to the heaviest fish', () => {
    addSession(database, { ...session, keepnetWeightKg: 30 });
    addSessionEntry('catch', { weightKg: 4.5 });
    renderDetail();
    expect(screen.getByLabelText('Total: 34.5 kg')).toBeOnTheScreen();
    expect(screen.getByLabelText('Heaviest: 4.5 kg')).toBeOnTheScreen();
  });

  it('shows the feed per hotspot', () => {
    const hotspotId = addHotspot(database, { swimId: session.swimId }).id;
    addSessionEntry('feeding', { hotspotId, quantityKg: 2.5 });
    addSessionEntry('feeding', { hotspotId, quantityKg: 1 });
    renderDetail();
    expect(screen.getByTestId('timeline')).toHaveTextContent(/Gravel bar.*2 feedings.*3.5 kg/);
  });

  it('shows a 15:00 catch in France at 15:00 in Britain', () => {
    addSessionEntry('catch', { at: '2027-06-01T15:00:00+02:00' });
    services.clock.setTimestamp('2027-06-08T10:00:00+01:00');
    renderDetail();
    expect(screen.getByText('15:00 · released')).toBeOnTheScreen();
  });

  it.each(['', '/edit', '/photos'])('shows Not found at /sessions/unknown%s', (suffix) => {
    renderApp(services, `/sessions/unknown${suffix}`);
    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });
});

describe('entries of an ended session', () => {
  it('adds a forgotten entry', async () => {
    renderDetail();
    await pressButton('Add an entry');
    await pressButton('Catch');
    await pickDateTime('Time', '2027-06-01T10:15');
    await selectOption('Mirror carp');
    await pressButton('Save');
    expect(screen.getByText('10:15 · released')).toBeOnTheScreen();
  });

  it('edits an entry', async () => {
    addSessionEntry('catch', { weightKg: 12.5 });
    renderDetail();
    await pressButton('Mirror carp');
    await pressButton('Edit entry');
    await enterText('Weight', '13');
    await pressButton('Save');
    expect(screen.getByLabelText('Heaviest: 13 kg')).toBeOnTheScreen();
  });

  it('deletes a catch and its photo', async () => {
    await addPhotographedCatch(12.5);
    renderDetail();
    await pressButton('Mirror carp');
    await pressButton('Delete entry');
    await pressButton('Delete');
    expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
    expect(listPhotoUris()).toEqual([]);
  });
});

describe('the photo viewer', () => {
  async function openLighterPhoto() {
    await addPhotographedCatch(8);
    await addPhotographedCatch(12.5);
    renderDetail();
    await pressButton('View photo: Mirror carp, 8 kg');
    const layout = { width: 390, height: 600 };
    fireEvent(screen.getByTestId('photo-frame'), 'layout', { nativeEvent: { layout } });
  }

  it('opens on the pressed photo', async () => {
    await openLighterPhoto();
    expect(screen.getByRole('img', { name: 'Mirror carp, 8 kg' })).toBeOnTheScreen();
  });

  it('moves to the adjacent photo', async () => {
    await openLighterPhoto();
    await pressButton('Previous photo');
    expect(screen.getByRole('img', { name: 'Mirror carp, 12.5 kg' })).toBeOnTheScreen();
  });
});

describe('editing a session', () => {
  async function openEditForm() {
    renderApp(services, '/session');
    await pressButton(/^Today, Peg 4/);
    await pressButton('Session menu');
    await pressButton('Edit session');
  }

  it('saves new times, and the summary shows them', async () => {
    await openEditForm();
    await pickDateTime('Start', '2027-06-01T05:00');
    await pickDateTime('End', '2027-06-01T11:30');
    await pressButton('Save');
    expect(screen.getByText('05:00 – 11:30')).toBeOnTheScreen();
  });

  it('keeps the recorded UTC offset on a device in another time zone', async () => {
    services.clock.setTimestamp('2027-06-01T22:00:00+01:00');
    await openEditForm();
    await pickDateTime('End', '2027-06-01T14:00');
    await pressButton('Save');
    expect(listSessions()).toEqual([{ ...session, endAt: '2027-06-01T14:00:00+02:00' }]);
  });

  it('refuses an end that excludes an entry', async () => {
    addSessionEntry('idea');
    await openEditForm();
    await pickDateTime('End', '2027-06-01T08:00');
    await pressButton('Save');
    expect(screen.getByText('End no earlier than your last entry, 1 Jun 09:00')).toBeOnTheScreen();
    expect(listSessions()).toEqual([session]);
  });

  it('stays open on a full disk', async () => {
    await openEditForm();
    await selectOption('Feeder');
    fillDisk(database);
    await pressButton('Save');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Feeder' })).toBeChecked();
  });

  it('names what a delete removes', async () => {
    await addPhotographedCatch(12.5);
    addSessionEntry('idea');
    await openEditForm();
    await pressButton('Delete session');
    expect(screen.getByText(/^Its 2 entries and 1 photo will be deleted/)).toBeOnTheScreen();
  });

  it('deletes the session and its photos', async () => {
    await addPhotographedCatch(12.5);
    await openEditForm();
    await pressButton('Delete session');
    await pressButton('Delete');
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
    expect(listPhotoUris()).toEqual([]);
  });
});

describe('adding a past trip', () => {
  async function enterPastTrip() {
    addSwim(database, { id: 'the-point', name: 'The Point' });
    renderApp(services, '/session');
    await pressButton('Add a past trip');
    await pressButton('Swim: Peg 4');
    await pressButton('The Point, North Lake');
    await pickDateTime('Start', '2019-08-02T18:00');
    await pickDateTime('End', '2019-08-04T10:00');
  }

  it('saves an ended session and opens its summary', async () => {
    await enterPastTrip();
    await pressButton('Save');
    const [, pastTrip] = listSessions();
    expect(pastTrip).toMatchObject({
      swimId: 'the-point',
      status: 'ended',
      startAt: '2019-08-02T18:00:00+02:00',
      endAt: '2019-08-04T10:00:00+02:00',
    });
    expect(screen).toHavePathname(`/sessions/${pastTrip.id}`);
  });

  it('returns to the trip after adding a swim for it', async () => {
    renderApp(services, '/sessions/new');
    await pressButton('Swim: Peg 4');
    await pressButton('New swim');
    await pressButton('New swim at North Lake');
    await enterText('Name', 'Reed bay');
    await pressButton('Save');
    expect(screen).toHavePathname('/sessions/new');
  });

  it('keeps the input on a full disk', async () => {
    await enterPastTrip();
    fillDisk(database);
    await pressButton('Save');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('40 h on the bank')).toBeOnTheScreen();
  });
});

it('removes the sessions and photos of a deleted swim (acceptance check 11)', async () => {
  addReading(database, { swimId: session.swimId });
  await addPhotographedCatch(12.5);
  renderApp(services, '/session');
  await act(async () => router.navigate(`/swims/${session.swimId}/edit`));
  await pressButton('Delete swim');
  await pressButton('Delete');
  await openTab('Session');
  expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  expect(listPhotoUris()).toEqual([]);
});
