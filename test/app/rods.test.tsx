import { screen, within } from '@testing-library/react-native';

import { createTestServices, TEST_NOW } from '../support/createTestServices';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { addEntry, addHotspot, addSession, addSwim } from '../support/factories';
import { fillDisk } from '../support/fillDisk';
import { enterText, pickDateTime, pressButton, selectOption } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';
import { getTestTimestamp } from '../support/testTimes';

let services;
let database;
let swimId;
let hotspotId;

beforeEach(() => {
  services = createTestServices();
  database = services.database;
  swimId = addSwim(database).id;
  hotspotId = addHotspot(database, { swimId }).id;
});

const getLatestRodEvent = () => listRows(database, 'rodEvents').at(-1);

/** Rod 1 has a rig and a bait, and was cast to the gravel bar at 09:00. */
function addSessionWithRod(sessionValues = {}) {
  const sessionId = addSession(database, { swimId, ...sessionValues }).id;
  addEntry(database, 'rig', { sessionId, rigName: 'Ronnie' });
  addEntry(database, 'bait', { sessionId, rodNo: 1, bait: 'Boilie' });
  addEntry(database, 'rod', { sessionId, hotspotId });
  return sessionId;
}

describe('rod card', () => {
  async function openRodSheet() {
    addSessionWithRod();
    renderApp(services, '/session');
    await pressButton(/^Rod 1: /);
  }

  it('shows the set-up and the time in the water', () => {
    addSessionWithRod();
    renderApp(services, '/session');
    const card = screen.getByRole('button', { name: 'Rod 1: Gravel bar, Ronnie, Boilie' });
    expect(within(card).getByText('6 h')).toBeOnTheScreen();
  });

  it.each([
    ['Recast', 'cast'],
    ['Reel in', 'retrieve'],
    ['Lost fish', 'lost_fish'],
  ])('logs %s as a %s event at the current time', async (label, type) => {
    await openRodSheet();
    await pressButton(label);
    expect(getLatestRodEvent()).toMatchObject({ type, rodNo: 1, hotspotId, at: TEST_NOW });
  });

  it('deletes the event on Undo', async () => {
    await openRodSheet();
    const expectedEvents = listRows(database, 'rodEvents');
    await pressButton('Reel in');
    await pressButton('Undo: Rod 1 reeled in');
    expect(listRows(database, 'rodEvents')).toEqual(expectedEvents);
  });

  it('reports a failed save', async () => {
    await openRodSheet();
    fillDisk(database);
    await pressButton('Recast');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
  });

  it.each([
    ['Recast rod 1', 'cast'],
    ['Reel in rod 1', 'retrieve'],
  ])('offers %s after a lost fish', async (label, type) => {
    await openRodSheet();
    await pressButton('Lost fish');
    await pressButton(label);
    expect(getLatestRodEvent()).toMatchObject({ type, hotspotId });
  });

  it('shows a take for a rod that has a catch but no logged cast', () => {
    addEntry(database, 'catch', { sessionId: addSession(database, { swimId }).id, rodNo: 1 });
    renderApp(services, '/session');
    expect(screen.getByLabelText('Rod 1: Had a take, No rig, No bait')).toBeOnTheScreen();
  });

  it('logs a cast when the hotspot changes', async () => {
    const siltHole = addHotspot(database, { swimId, label: 'Silt hole' });
    await openRodSheet();
    await pressButton('Change spot: Gravel bar');
    await pressButton('Silt hole');
    expect(getLatestRodEvent()).toMatchObject({ type: 'cast', hotspotId: siltHole.id });
  });

  it.each([
    ['Catch', '/entries/catch'],
    ['Change rig: Ronnie', '/entries/rig'],
    ['Change bait: Boilie', '/entries/bait'],
  ])('opens the form for %s', async (label, expectedPathname) => {
    await openRodSheet();
    await pressButton(label);
    expect(screen).toHavePathname(expectedPathname);
    expect(screen).toHaveSearchParams(expect.objectContaining({ rodNo: '1' }));
  });

  it('adds a card for the next unused rod', async () => {
    addSessionWithRod();
    renderApp(services, '/session');
    await pressButton('Add rod');
    await pressButton('Cast');
    expect(screen.getByRole('button', { name: /^Rod 2: Fishing/ })).toBeOnTheScreen();
  });
});

describe('Same as last time', () => {
  async function copyPreviousSetup() {
    addSessionWithRod({ endAt: getTestTimestamp('10:00') });
    addSession(database, { swimId, startAt: getTestTimestamp('14:00') });
    renderApp(services, '/session');
    await pressButton('Same as last time');
  }

  it('restores the rig, bait and hotspot', async () => {
    await copyPreviousSetup();
    expect(screen.getByLabelText('Rod 1: Gravel bar, Ronnie, Boilie')).toBeOnTheScreen();
  });

  it('deletes only the copies on Undo', async () => {
    await copyPreviousSetup();
    await pressButton(/^Undo: /);
    for (const tableName of ['rigEntries', 'baitEntries', 'rodEvents']) {
      expect(listRows(database, tableName)).toMatchObject([{ at: getTestTimestamp('09:00') }]);
    }
  });

  it('is absent from the invitation in a new swim', () => {
    addSession(database, { swimId });
    renderApp(services, '/session');
    expect(screen.getByRole('button', { name: 'Set up a rod' })).toBeOnTheScreen();
    expect(screen.queryByText('Same as last time')).toBeNull();
  });
});

describe('rod event form', () => {
  it('gives a forgotten event the hotspot that the rod had at its time', async () => {
    const sessionId = addSessionWithRod();
    const siltHole = addHotspot(database, { swimId, label: 'Silt hole' });
    addEntry(database, 'rod', { sessionId, at: getTestTimestamp('12:00'), hotspotId: siltHole.id });
    renderApp(services, `/entries/rod?sessionId=${sessionId}&rodNo=1`);
    await selectOption('Lost fish');
    await pickDateTime('Time', '2027-06-01T11:00');
    await pressButton('Save');
    expect(getLatestRodEvent()).toMatchObject({ type: 'lost_fish', hotspotId });
  });

  it('keeps a chosen hotspot when the rod changes', async () => {
    const siltHole = addHotspot(database, { swimId, label: 'Silt hole' });
    renderApp(services, `/entries/rod?sessionId=${addSessionWithRod()}&rodNo=2`);
    await selectOption('Silt hole');
    await selectOption('Rod 1');
    await pressButton('Save');
    expect(getLatestRodEvent()).toMatchObject({ rodNo: 1, hotspotId: siltHole.id });
  });

  it('changes only the edited field', async () => {
    addSessionWithRod();
    const event = getLatestRodEvent();
    renderApp(services, `/entries/rod?entryId=${event.id}`);
    await enterText('Note', 'Hit the clip');
    await pressButton('Save');
    expect(listRows(database, 'rodEvents')).toEqual([{ ...event, note: 'Hit the clip' }]);
  });

  it('deletes an event after confirmation', async () => {
    addSessionWithRod();
    renderApp(services, `/entries/rod?entryId=${getLatestRodEvent().id}`);
    await pressButton('Delete rod entry');
    await pressButton('Delete');
    expect(listRows(database, 'rodEvents')).toEqual([]);
  });
});

describe('Put a rod here', () => {
  async function pressPutRodHere() {
    renderApp(services, `/swims/${swimId}?hotspotId=${hotspotId}`);
    await pressButton('Put a rod here');
  }

  function getActiveSessionId() {
    const sessions = listRows(database, 'sessions');
    return sessions.find((session) => session.swimId === swimId && session.status === 'active').id;
  }

  it('casts the chosen rod to the hotspot', async () => {
    addSessionWithRod();
    await pressPutRodHere();
    await selectOption(/^Rod 2/);
    expect(getLatestRodEvent()).toMatchObject({ type: 'cast', rodNo: 2, hotspotId });
  });

  it('starts a session when none is active', async () => {
    await pressPutRodHere();
    await pressButton('Start and cast');
    expect(getLatestRodEvent()).toMatchObject({ sessionId: getActiveSessionId(), hotspotId });
  });

  it('replaces a session that is active in another swim', async () => {
    addSession(database);
    await pressPutRodHere();
    await pressButton('End and start');
    expect(getLatestRodEvent()).toMatchObject({ sessionId: getActiveSessionId(), hotspotId });
  });
});
