import { screen, within } from '@testing-library/react-native';

import { createSessionFixture } from '../support/createSessionFixture';
import { TEST_NOW } from '../support/createTestServices';
import { addHotspot } from '../support/factories';
import { enterText, pressButton, selectOption } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';
import { renderEntryForm } from '../support/renderEntryForm';

async function openNewEntry(kind, { services, sessionId } = createSessionFixture(), params = {}) {
  await renderEntryForm(services, kind, { sessionId, ...params });
  return services.database;
}

function listButtonLabels(namePattern) {
  return screen
    .getAllByRole('button', { name: namePattern })
    .map((button) => button.props.accessibilityLabel);
}

describe('Feeding form', () => {
  it('stores every field', async () => {
    const fixture = createSessionFixture();
    const hotspot = addHotspot(fixture.database, { swimId: fixture.swimId });
    const database = await openNewEntry('feeding', fixture);
    await pressButton('More methods');
    await selectOption('Bait boat');
    await enterText('Feed', 'Hemp and corn');
    await selectOption('Gravel bar');
    await enterText('How many', '3');
    await enterText('Quantity', '2,5');
    await pressButton('Save');
    expect(listRows(database, 'feedingEntries')).toMatchObject([
      {
        method: 'bait_boat',
        baitDesc: 'Hemp and corn',
        hotspotId: hotspot.id,
        feedCastCount: 3,
        quantityKg: 2.5,
      },
    ]);
  });

  it('repeats the last feeding at the current time with Same again', async () => {
    const fixture = createSessionFixture();
    const hotspotId = addHotspot(fixture.database, { swimId: fixture.swimId }).id;
    const values = {
      method: 'spod',
      baitDesc: 'Pellets',
      feedCastCount: 12,
      quantityKg: 2.5,
      hotspotId,
    };
    const firstFeeding = fixture.addSessionEntry('feeding', values);
    const database = await openNewEntry('feeding', fixture);
    await pressButton('Same again');
    await pressButton('Save');
    expect(listRows(database, 'feedingEntries')).toMatchObject([
      firstFeeding,
      { ...values, at: TEST_NOW },
    ]);
  });

  it('rejects a fractional count', async () => {
    await openNewEntry('feeding');
    await enterText('How many', '2.5');
    await pressButton('Save');
    expect(screen.getByText('Enter a whole number')).toBeOnTheScreen();
  });

  it.each([
    ['carp', 'Spomb'],
    ['feeder', 'Cage feeder'],
  ])('starts the methods of a %s session with %s', async (discipline, expectedLabel) => {
    await openNewEntry('feeding', createSessionFixture({ discipline }));
    const [firstOption] = within(screen.getByLabelText('Method')).getAllByRole('radio');
    expect(firstOption).toHaveAccessibleName(expectedLabel);
  });
});

describe('Bait form', () => {
  it('stores every field', async () => {
    const database = await openNewEntry('bait');
    await selectOption('Rod 2');
    await pressButton('Wafter');
    await pressButton('15 mm');
    await enterText('Flavour', 'Squid');
    await pressButton('Save');
    expect(listRows(database, 'baitEntries')).toMatchObject([
      { rodNo: 2, bait: 'Wafter', size: '15 mm', flavour: 'Squid' },
    ]);
  });

  it.each([
    ['carp', ['Plastic corn', 'Boilie', 'Maggot']],
    ['feeder', ['Plastic corn', 'Maggot', 'Boilie']],
  ])(
    'offers earlier baits before the common ones of a %s session',
    async (discipline, expectedLabels) => {
      const fixture = createSessionFixture({ discipline });
      fixture.addSessionEntry('bait', { bait: 'Plastic corn' });
      await openNewEntry('bait', fixture);
      expect(listButtonLabels(/^(Boilie|Maggot|Plastic corn)$/)).toEqual(expectedLabels);
    },
  );

  it('names the bait that the rod has now', async () => {
    const fixture = createSessionFixture();
    fixture.addSessionEntry('bait', { rodNo: 3, bait: 'Boilie', size: '18 mm' });
    await openNewEntry('bait', fixture, { rodNo: 3 });
    expect(screen.getByText('Replaces: Boilie, 18 mm')).toBeOnTheScreen();
  });
});

describe('Weather form', () => {
  function openAfterPressureReading() {
    const fixture = createSessionFixture();
    fixture.addSessionEntry('weather', { pressureHpa: 1008, airTempC: 11 });
    fixture.addSessionEntry('weather', { airTempC: 14, at: '2027-06-01T12:30:00+02:00' });
    return openNewEntry('weather', fixture);
  }

  it('stores every field', async () => {
    const database = await openNewEntry('weather');
    await selectOption('Cloudy');
    await selectOption('South-west');
    await selectOption('Moderate');
    await enterText('Pressure', '1008');
    await enterText('Air temperature', '11');
    await enterText('Water temperature', '9,5');
    await enterText('Note', 'Front coming in');
    await pressButton('Save');
    expect(listRows(database, 'weatherEntries')).toMatchObject([
      {
        sky: 'cloudy',
        windDir: 'SW',
        windStrength: 'moderate',
        pressureHpa: 1008,
        airTempC: 11,
        waterTempC: 9.5,
        note: 'Front coming in',
      },
    ]);
  });

  it('takes a temperature below zero from the sign button', async () => {
    const database = await openNewEntry('weather');
    await enterText('Air temperature', '3,5');
    await pressButton('Change sign of air temperature');
    await pressButton('Save');
    expect(listRows(database, 'weatherEntries')).toMatchObject([{ airTempC: -3.5 }]);
  });

  it('shows the latest earlier value of each field', async () => {
    await openAfterPressureReading();
    expect(screen.getByText('Was 1008 hPa at 09:00')).toBeOnTheScreen();
    expect(screen.getByText('Was 14 °C at 12:30')).toBeOnTheScreen();
  });

  it('does not store the earlier pressure by default', async () => {
    const database = await openAfterPressureReading();
    await selectOption('Rain');
    await pressButton('Save');
    expect(listRows(database, 'weatherEntries')[2]).toMatchObject({ pressureHpa: null });
  });

  it('stores the earlier pressure once it is confirmed', async () => {
    const database = await openAfterPressureReading();
    await pressButton('Still 1008 hPa');
    await pressButton('Save');
    expect(listRows(database, 'weatherEntries')[2]).toMatchObject({ pressureHpa: 1008 });
  });

  it('rejects an empty entry until any field has a value', async () => {
    await openNewEntry('weather');
    await pressButton('Save');
    expect(screen.getByText('Note at least one thing about the weather')).toBeOnTheScreen();
    await selectOption('North');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('Ideas', () => {
  it('stores an idea in the session that opened the form', async () => {
    const fixture = createSessionFixture();
    const database = await openNewEntry('idea', fixture);
    await enterText('Idea', 'Try a zig');
    await pressButton('Save');
    expect(listRows(database, 'ideaEntries')).toMatchObject([
      { sessionId: fixture.sessionId, text: 'Try a zig' },
    ]);
  });

  it('stores an idea written from the list without a session', async () => {
    const { services, database } = createSessionFixture();
    renderApp(services, '/ideas');
    await pressButton('New idea');
    await enterText('Idea', 'Tie more chods');
    await pressButton('Save');
    expect(listRows(database, 'ideaEntries')).toMatchObject([{ sessionId: null, at: TEST_NOW }]);
  });

  it('shows an edit in the list', async () => {
    const { services, addSessionEntry } = createSessionFixture();
    addSessionEntry('idea', { text: 'Try the margin' });
    renderApp(services, '/ideas');
    await pressButton(/Try the margin/);
    await enterText('Idea', 'Try the far margin');
    await pressButton('Save');
    expect(screen.getByText('Try the far margin')).toBeOnTheScreen();
  });

  it('filters the list by the search text', async () => {
    const { services, addSessionEntry } = createSessionFixture();
    addSessionEntry('idea', { text: 'Try the margin' });
    addSessionEntry('idea', { text: 'Buy hemp', sessionId: null });
    renderApp(services, '/ideas');
    await enterText('Search ideas', 'HEMP');
    expect(screen.getByText('Buy hemp')).toBeOnTheScreen();
    expect(screen.queryByText('Try the margin')).toBeNull();
  });
});
