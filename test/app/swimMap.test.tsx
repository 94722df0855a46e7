import { act, screen, within } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { saveSettings } from '../../src/services/database/settingsRepository';
import { createTestServices } from '../support/createTestServices';
import { addEntry, addHotspot, addReading, addSession, addSwim } from '../support/factories';
import { advanceTimers, pressButton, pressControl, selectOption } from '../support/interactions';
import { layOutView, VIEW_SIZE } from '../support/layOutView';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';

let services;
let database;
let swimId;

beforeEach(() => {
  services = createTestServices();
  database = services.database;
  swimId = addSwim(database).id;
});

const openMap = (query = '') => renderApp(services, `/swims/${swimId}${query}`);
const getCard = () => within(screen.getByTestId('hotspot-card'));

/** One reading per wrap, from 15 wraps outwards. */
function addCastLine(angleDeg, depthsM) {
  depthsM.forEach((depthM, index) =>
    addReading(database, { swimId, angleDeg, wraps: 15 + index, depthM }),
  );
}

describe('Swim map', () => {
  it.each([
    [[2, 2], 1],
    [[2, 2, 2], 0],
  ])('with the depths %j shows %d requests for more readings', (depthsM, expectedCount) => {
    addCastLine(0, depthsM);
    openMap();
    expect(screen.queryAllByText('Add at least 3 readings to build the relief')).toHaveLength(
      expectedCount,
    );
  });

  it('opens on initialMapView', () => {
    saveSettings(database, { initialMapView: '2d' });
    openMap();
    expect(screen.getByTestId('top-view')).toBeOnTheScreen();
  });

  it('opens the Hotspot form from a long press on the 2D view', async () => {
    openMap();
    await selectOption('2D');
    await layOutView('top-view');
    await act(async () =>
      fireGestureHandler(getByGestureTestId('map-long-press'), [
        { state: State.ACTIVE, x: VIEW_SIZE.width / 2, y: 200 },
      ]),
    );
    expect(screen.getByLabelText('Direction')).toHaveAccessibilityValue({ text: '0° ahead' });
  });

  it('keeps the map options after a restart', async () => {
    openMap();
    await pressButton('Map options');
    await pressControl('switch', 'Contours');
    await selectOption('×6');
    screen.unmount();

    openMap();
    await pressButton('Map options');
    expect(screen.getByRole('switch', { name: 'Contours' })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: '×6' })).toBeChecked();
  });

  it('takes the depth of a hotspot from the selected surface', async () => {
    addCastLine(0, [1, 5]);
    addHotspot(database, { swimId, angleDeg: 0, wraps: 15.25 });
    openMap();
    expect(screen.getByText('0° ahead · 15.25 wraps · ≈ 1.4 m')).toBeOnTheScreen();
    await pressButton('Map options');
    await selectOption('Smooth');
    await pressButton('Close');
    // Kriging is close to linear here: 2 m.
    expect(screen.getByText(/15.25 wraps · ≈ 2\.[01] m/)).toBeOnTheScreen();
  });

  it('starts a session in the swim', async () => {
    openMap();
    await pressButton('Start session here');
    expect(listRows(database, 'sessions')).toMatchObject([{ swimId, status: 'active' }]);
  });

  it.each([
    ['Readings', 'readings'],
    ['Find features', 'features'],
    ['Edit swim', 'edit'],
  ])('opens "%s" from the menu', async (label, expectedSegment) => {
    openMap();
    await pressButton('Swim menu');
    await pressButton(label);
    expect(screen).toHavePathname(`/swims/${swimId}/${expectedSegment}`);
  });
});

describe('hotspot card', () => {
  function openFishedHotspot() {
    const hotspotId = addHotspot(database, { swimId }).id;
    const sessionId = addSession(database, { swimId }).id;
    addEntry(database, 'catch', { sessionId, hotspotId, weightKg: 12.5 });
    addEntry(database, 'feeding', { sessionId, hotspotId, quantityKg: 2.5 });
    addEntry(database, 'rod', { sessionId, hotspotId });
    openMap(`?hotspotId=${hotspotId}`);
  }

  it('shows what is needed to cast to the spot', async () => {
    addCastLine(-10, [3, 3, 1.6]);
    addHotspot(database, {
      swimId,
      landmark: 'Pylon',
      rodClipWraps: 17.25,
      spodClipWraps: 17,
      note: 'Two rods',
    });
    openMap();
    await pressButton(/Gravel bar/);
    const expectedTexts = [
      '17 wraps',
      '61.2 m',
      '10° left',
      '1.6 m',
      'gravel',
      /Pylon/,
      /Rod clip 17.25/,
      /Spod clip 17/,
      'Two rods',
      /^Rigs for gravel/,
    ];
    for (const text of expectedTexts) expect(getCard().getByText(text)).toBeOnTheScreen();
  });

  it('reads "Not plumbed" without a reading in range', () => {
    openMap(`?hotspotId=${addHotspot(database, { swimId }).id}`);
    expect(getCard().getByText('Not plumbed')).toBeOnTheScreen();
  });

  it('shows the record of the spot', () => {
    openFishedHotspot();
    expect(getCard().getByText('1 fish')).toBeOnTheScreen();
    expect(
      getCard().getByText('Heaviest 12.5 kg · 2.5 kg fed · Last fished 1 Jun'),
    ).toBeOnTheScreen();
  });

  it('counts the referring entries before a delete', async () => {
    openFishedHotspot();
    await pressButton('Delete hotspot');
    expect(screen.getByText(/^3 diary entries refer to it/)).toBeOnTheScreen();
  });

  it('sets hotspotId to null when the hotspot is deleted', async () => {
    openFishedHotspot();
    await pressButton('Delete hotspot');
    await pressButton('Delete');
    for (const tableName of ['catches', 'feedingEntries', 'rodEvents']) {
      expect(listRows(database, tableName)).toMatchObject([{ hotspotId: null }]);
    }
  });
});

describe('Profile view', () => {
  async function openProfile() {
    addCastLine(0, [2, 3, 4]);
    addCastLine(10, [1, 2]);
    addHotspot(database, { swimId, angleDeg: -7 });
    openMap();
    await selectOption('Profile');
    await layOutView('profile-view');
  }

  it('opens on the line with the most readings', async () => {
    await openProfile();
    expect(
      screen.getByLabelText(/^Profile 0° ahead: 3 readings from 2.0 m to 4.0 m deep/),
    ).toBeOnTheScreen();
  });

  it('steps to the adjacent line', async () => {
    await openProfile();
    await pressButton('Next line to the right');
    await advanceTimers(100);
    expect(screen.getByLabelText(/^Profile 10° right: 2 readings/)).toBeOnTheScreen();
  });

  it('passes through the selected hotspot', async () => {
    await openProfile();
    await pressButton(/Gravel bar/);
    await advanceTimers(100);
    expect(screen.getByLabelText('Profile 7° left: no readings, 1 hotspot')).toBeOnTheScreen();
  });
});

describe('Find features', () => {
  async function openFeatures(depthsM) {
    addCastLine(-10, depthsM);
    renderApp(services, `/swims/${swimId}/features`);
    await advanceTimers(100);
  }

  it('says so when the bed is an even slope', async () => {
    await openFeatures([2, 2.2, 2.4, 2.6, 2.8]);
    expect(screen.getByText('No features found')).toBeOnTheScreen();
  });

  it('asks for readings when there are fewer than 3', async () => {
    await openFeatures([2, 4]);
    expect(screen.getByText('Plumb the swim first')).toBeOnTheScreen();
  });

  it('fills the Hotspot form from a suggestion', async () => {
    await openFeatures([3, 3, 2.1, 3, 3]);
    await pressButton(/Gravel, 0.9 m shallower than around it/);
    await pressButton('Save');
    expect(listRows(database, 'hotspots')).toMatchObject([
      {
        label: 'Bar',
        type: 'feature',
        angleDeg: -10,
        wraps: 17,
        note: 'Gravel, 0.9 m shallower than around it',
      },
    ]);
  });

  it('names the hotspot that is already at a suggestion', async () => {
    addHotspot(database, { swimId });
    await openFeatures([3, 3, 2.1, 3, 3]);
    expect(screen.getByText('Marked: Gravel bar')).toBeOnTheScreen();
  });

  it('opens the existing hotspot from a marked suggestion', async () => {
    const { id } = addHotspot(database, { swimId });
    await openFeatures([3, 3, 2.1, 3, 3]);
    await pressButton(/Marked: Gravel bar/);
    expect(screen).toHavePathname(`/hotspots/${id}`);
  });
});
