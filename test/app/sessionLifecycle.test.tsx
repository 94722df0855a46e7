import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createTestServices, TEST_NOW } from '../support/createTestServices';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { addEntry, addSession, addSwim, addVenue } from '../support/factories';
import { fillDisk } from '../support/fillDisk';
import { advanceTimers, enterText, openTab, pressButton } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';

const END_AT = '2027-06-01T12:00:00+02:00';

let services;
let database;

beforeEach(() => {
  services = createTestServices();
  database = services.database;
});

const listSessions = () => listRows(database, 'sessions');

describe('starting from the Session tab', () => {
  async function openSwimPicker() {
    renderApp(services, '/session');
    await pressButton('Start session');
  }

  it('takes two taps', async () => {
    const swim = addSwim(database);
    await openSwimPicker();
    await pressButton('Peg 4, North Lake');
    expect(listSessions()).toMatchObject([
      { swimId: swim.id, status: 'active', startAt: TEST_NOW },
    ]);
    expect(screen.getByRole('timer')).toHaveTextContent('00:00:00');
  });

  it('starts one session on a double tap', async () => {
    addSwim(database);
    await openSwimPicker();
    const swimRow = screen.getByRole('button', { name: 'Peg 4, North Lake' });
    await act(async () => {
      fireEvent.press(swimRow);
      fireEvent.press(swimRow);
    });
    expect(listSessions()).toHaveLength(1);
  });

  it('leads through the venue form to the swim form in an empty diary', async () => {
    await openSwimPicker();
    await pressButton('New venue');
    await enterText('Name', 'Mill Pit');
    await pressButton('Save');
    await pressButton('New swim at Mill Pit');
    expect(screen).toHavePathname('/swims/new');
  });

  it('reaches a swim beyond the first page of the picker', async () => {
    const venueId = addVenue(database).id;
    for (let pegNo = 1; pegNo <= 13; pegNo++) addSwim(database, { venueId, name: `Peg ${pegNo}` });
    await openSwimPicker();
    await pressButton('Show more swims');
    expect(screen.getByText('Peg 1')).toBeOnTheScreen();
  });

  it('shows the save error on a full disk', async () => {
    addSwim(database);
    await openSwimPicker();
    fillDisk(database);
    await pressButton('Peg 4, North Lake');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(listSessions()).toEqual([]);
  });
});

describe('starting from the map while a session is active', () => {
  async function startInAnotherSwim() {
    addSession(database);
    const swim = addSwim(database, { name: 'The Point' });
    renderApp(services);
    await act(async () => router.navigate(`/swims/${swim.id}`));
    await pressButton('Start session here');
  }

  it('ends the active session after confirmation', async () => {
    await startInAnotherSwim();
    await pressButton('End and start');
    expect(listSessions()).toMatchObject([{ endAt: TEST_NOW }, { status: 'active' }]);
    expect(screen).toHavePathname('/session');
  });

  it('changes nothing on Cancel', async () => {
    await startInAnotherSwim();
    await pressButton('Cancel');
    expect(listSessions()).toMatchObject([{ status: 'active' }]);
  });
});

describe('the banner', () => {
  it('leads from another tab to the active session', async () => {
    addSession(database);
    renderApp(services, '/session');
    await openTab('Venues');
    await pressButton(/Back to the session/);
    expect(screen).toHavePathname('/session');
  });
});

describe('ending', () => {
  async function requestEnd() {
    const { sessionId } = addEntry(database, 'catch', { weightKg: 12.5 });
    renderApp(services, '/session');
    await pressButton('End session');
    return sessionId;
  }

  it('sets endAt and opens the summary', async () => {
    const sessionId = await requestEnd();
    await pressButton('End now');
    expect(listSessions()).toMatchObject([{ status: 'ended', endAt: TEST_NOW }]);
    expect(screen).toHavePathname(`/sessions/${sessionId}`);
  });

  it('keeps the session active when the confirmation is cancelled', async () => {
    await requestEnd();
    await pressButton('Keep fishing');
    expect(listSessions()).toMatchObject([{ status: 'active' }]);
  });

  it('stays on the active session on a full disk', async () => {
    await requestEnd();
    fillDisk(database);
    await pressButton('End now');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

describe('resuming', () => {
  const queryResumeButton = () => screen.queryByRole('button', { name: 'Resume session' });

  it('returns from the summary to the running timer', async () => {
    addSession(database, { endAt: END_AT });
    renderApp(services, '/session');
    await pressButton(/^Today, Peg 4/);
    await pressButton('Resume session');
    expect(screen).toHavePathname('/session');
    expect(screen.getByRole('timer')).toHaveTextContent('09:00:00');
  });

  it('shows a fishing rod as reeled in at the old end time', async () => {
    addEntry(database, 'rod', { sessionId: addSession(database, { endAt: END_AT }).id });
    renderApp(services, '/session');
    await pressButton('Resume session');
    expect(screen.getByRole('button', { name: '12:00 · Rod 1' })).toHaveTextContent(/Reeled in/);
  });

  it('withdraws the offer when 12 hours have passed', async () => {
    addSession(database, { endAt: END_AT });
    renderApp(services, '/session');
    services.clock.setTimestamp('2027-06-02T00:01:00+02:00');
    await advanceTimers(60_000);
    expect(queryResumeButton()).toBeNull();
  });

  it('is not offered by the summary of an earlier session', () => {
    const { id } = addSession(database, { endAt: END_AT });
    addSession(database, { startAt: END_AT, endAt: TEST_NOW });
    renderApp(services, `/sessions/${id}`);
    expect(queryResumeButton()).toBeNull();
  });
});

describe('the list of ended sessions', () => {
  it('shows the empty state in a new diary', () => {
    renderApp(services, '/session');
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  it('shows date, swim, duration, fish and the weight with the keepnet', () => {
    const session = addSession(database, { endAt: END_AT, keepnetWeightKg: 20 });
    addEntry(database, 'catch', { sessionId: session.id, weightKg: 4.5 });
    renderApp(services, '/session');
    expect(
      screen.getByLabelText('Today, Peg 4, North Lake, 6 h, 1 fish, 24.5 kg'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Rig box', '/rigs'],
    ['Ideas', '/ideas'],
  ])('leads to "%s"', async (label, expectedPathname) => {
    renderApp(services, '/session');
    await pressButton(label);
    expect(screen).toHavePathname(expectedPathname);
  });

  it('reads the next page at the end of the list', async () => {
    const swimId = addSwim(database).id;
    for (let index = 0; index < 35; index++) addSession(database, { swimId, endAt: END_AT });
    renderApp(services, '/session');
    expect(screen.getByTestId('session-list').props.data).toHaveLength(30);
    await act(async () => fireEvent(screen.getByTestId('session-list'), 'endReached'));
    expect(screen.getByTestId('session-list').props.data).toHaveLength(35);
  });
});
