import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Vibration } from 'react-native';

import { createTestServices, TEST_NOW } from '../support/createTestServices';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { addEntry, addHotspot, addRigTemplate, addSession } from '../support/factories';
import { fillDisk } from '../support/fillDisk';
import { advanceTimers, pressButton, selectOption } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';
import { getTestTimestamp } from '../support/testTimes';

jest.mock('expo-keep-awake');

let services;
let database;
let sessionId;
let hotspotId;
let rigTemplateId;

// Rod 1 was cast at 14:58, two minutes before TEST_NOW. Rod 2 only has a bait.
beforeEach(() => {
  services = createTestServices();
  database = services.database;
  const session = addSession(database, { discipline: 'feeder' });
  sessionId = session.id;
  hotspotId = addHotspot(database, { swimId: session.swimId }).id;
  rigTemplateId = addRigTemplate(database).id;
  addEntry(database, 'rig', { sessionId, rigName: 'Cage', rigTemplateId });
  addEntry(database, 'bait', { sessionId, rodNo: 1, bait: 'Maggot' });
  addEntry(database, 'bait', { sessionId, rodNo: 2, bait: 'Worm' });
  addEntry(database, 'rod', { sessionId, hotspotId, at: getTestTimestamp('14:58') });
});

describe('tally pad', () => {
  beforeEach(() => {
    renderApp(services, '/session');
  });

  it('logs an unweighed, released catch with the set-up of the rod in one tap', async () => {
    await pressButton('Tally Bream: 0');
    expect(listRows(database, 'catches')).toMatchObject([
      {
        species: 'bream',
        weightKg: null,
        released: true,
        isTallied: true,
        at: TEST_NOW,
        rodNo: 1,
        rig: 'Cage',
        rigTemplateId,
        bait: 'Maggot',
        hotspotId,
      },
    ]);
  });

  it('uses the selected rod', async () => {
    await pressButton('Fishing with rod 1');
    await selectOption(/^Rod 2/);
    await pressButton('Tally Roach: 0');
    expect(listRows(database, 'catches')).toMatchObject([{ rodNo: 2, bait: 'Worm', rig: null }]);
  });

  it('selects a rod that is cast from its card', async () => {
    await pressButton(/^Rod 2: /);
    await pressButton('Cast');
    expect(screen.getByLabelText('Fishing with rod 2')).toBeOnTheScreen();
  });

  it('gives a species from the sheet a button on the pad', async () => {
    await pressButton('More species');
    await pressButton('Tally Barbel: 0');
    await pressButton('Tally Barbel: 1');
    expect(screen.getByLabelText('Tally Barbel: 2')).toBeOnTheScreen();
  });

  it('deletes the latest catch on Undo', async () => {
    await pressButton('Tally Bream: 0');
    await pressButton('Tally Roach: 0');
    await pressButton('Undo');
    expect(listRows(database, 'catches')).toMatchObject([{ species: 'bream' }]);
  });

  it('reports a failed save', async () => {
    fillDisk(database);
    await pressButton('Tally Bream: 0');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
  });
});

describe('cast clock', () => {
  beforeEach(async () => {
    renderApp(services, '/session');
    await pressButton('Recast: 1 cast so far');
  });

  it('logs a cast to the same hotspot', () => {
    const expectedEvent = { type: 'cast', rodNo: 1, hotspotId, at: TEST_NOW };
    expect(listRows(database, 'rodEvents').at(-1)).toMatchObject(expectedEvent);
  });

  it('restarts and counts the cast', () => {
    expect(screen.getByLabelText('Recast: 2 casts so far')).toHaveTextContent(/0:00/);
  });

  it('logs one cast for a double tap', async () => {
    await pressButton('Recast: 2 casts so far');
    expect(listRows(database, 'rodEvents')).toHaveLength(2);
  });

  it('returns to the previous cast on Undo', async () => {
    await pressButton('Undo');
    expect(screen.getByLabelText('Recast: 1 cast so far')).toHaveTextContent(/2:00/);
  });
});

describe('cast reminder', () => {
  let vibrate;

  // The vibration is due one minute after TEST_NOW.
  beforeEach(async () => {
    vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation().mockClear();
    activateKeepAwakeAsync.mockClear().mockResolvedValue();
    deactivateKeepAwake.mockClear().mockResolvedValue();
    renderApp(services, '/session');
    await pressButton('Recast reminder: Off');
    await selectOption('3 min');
  });

  async function advanceSeconds(seconds) {
    const { clock } = services;
    clock.setTimestamp(clock.getTimestamp(clock.getTimeMs() + seconds * 1000));
    await advanceTimers(seconds * 1000);
  }

  it('vibrates when the interval has elapsed', async () => {
    await advanceSeconds(59);
    expect(vibrate).not.toHaveBeenCalled();
    await advanceSeconds(1);
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('vibrates only once per cast', async () => {
    await advanceSeconds(60);
    await pressButton('Tally Bream: 0');
    await advanceSeconds(200);
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('restarts the interval on a recast', async () => {
    await pressButton('Recast: 1 cast so far');
    await advanceSeconds(179);
    expect(vibrate).not.toHaveBeenCalled();
    await advanceSeconds(1);
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('vibrates while another screen is open', async () => {
    await pressButton('Weather');
    await advanceSeconds(60);
    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  it('holds one wake lock until the vibration', async () => {
    await pressButton('Tally Bream: 0');
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await advanceSeconds(60);
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });

  it('does not vibrate once it is turned off', async () => {
    await pressButton('Recast reminder: 3 min');
    await selectOption('Off');
    await advanceSeconds(60);
    expect(vibrate).not.toHaveBeenCalled();
  });
});
