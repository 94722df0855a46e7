import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import fc from 'fast-check';

import { HOTSPOT_TYPES } from '../../src/domain/hotspots/hotspot';
import { findRow } from '../../src/services/database/rows';
import { saveSettings } from '../../src/services/database/settingsRepository';
import { createTestServices } from '../support/createTestServices';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { addHotspot, addReading, addSwim } from '../support/factories';
import { fillDisk } from '../support/fillDisk';
import { enterText, pressButton, selectOption } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';

/** The swim has 2.7 m over gravel at 17 wraps, and silt at 17.4 wraps. */
function openNewForm(query = 'angleDeg=0&wraps=17') {
  const services = createTestServices();
  const { swimId } = addReading(services.database, { wraps: 17, depthM: 2.7 });
  addReading(services.database, { swimId, wraps: 17.4, depthM: 2.7, bottom: 'silt' });
  renderApp(services, `/hotspots/new?swimId=${swimId}&${query}`);
  return services.database;
}

async function saveHotspot(database) {
  await pressButton('Save');
  return listRows(database, 'hotspots').at(0);
}

describe('new Hotspot form', () => {
  it('saves without typing, and sets no clip distance', async () => {
    expect(await saveHotspot(openNewForm())).toMatchObject({
      label: 'Gravel spot',
      type: 'feeding',
      angleDeg: 0,
      wraps: 17,
      rodClipWraps: null,
      spodClipWraps: null,
    });
  });

  it('steps by 1° and a quarter of a wrap', async () => {
    const database = openNewForm();
    await pressButton('Decrease direction');
    await pressButton('Increase distance');
    expect(await saveHotspot(database)).toMatchObject({ angleDeg: -1, wraps: 17.25 });
  });

  it('updates the depth under the pin', async () => {
    openNewForm();
    expect(screen.getByText('2.7 m')).toBeOnTheScreen();
    await pressButton('Decrease distance');
    expect(screen.getByText('≈ 2.7 m')).toBeOnTheScreen();
  });

  it('updates a suggested label when the bottom changes', async () => {
    openNewForm();
    await pressButton('Increase distance');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Silt spot');
  });

  it('keeps a typed label when the bottom changes', async () => {
    openNewForm();
    await enterText('Label', 'Dinner plate');
    await pressButton('Increase distance');
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('Dinner plate');
  });

  it.each([
    ['angleDeg=-140&wraps=5', 'Stopped at the bank', { angleDeg: -90, wraps: 5 }],
    ['angleDeg=5&wraps=71', 'Maximum distance', { angleDeg: 5, wraps: 60 }],
    ['angleDeg=5&wraps=0', 'Minimum distance', { angleDeg: 5, wraps: 0.5 }],
  ])('clamps %s with the hint "%s"', async (query, expectedHint, expectedPosition) => {
    const database = openNewForm(query);
    expect(screen.getByText(expectedHint)).toBeOnTheScreen();
    expect(await saveHotspot(database)).toMatchObject(expectedPosition);
  });

  it('adds a third of the depth to the rod clip on request', async () => {
    const database = openNewForm();
    await pressButton('More details');
    await selectOption('Rod clip: + depth ÷ 3');
    expect((await saveHotspot(database)).rodClipWraps).toBeCloseTo(17.25, 9);
  });

  it('steps the spod clip from the marker distance', async () => {
    const database = openNewForm();
    await pressButton('More details');
    await selectOption('Spod clip: As marker');
    await pressButton('Decrease spod clip');
    expect(await saveHotspot(database)).toMatchObject({ wraps: 17, spodClipWraps: 16.75 });
  });

  it('requires a label', async () => {
    const database = openNewForm();
    await enterText('Label', ' ');
    expect(await saveHotspot(database)).toBeUndefined();
    expect(screen.getByText('Give the hotspot a label')).toBeOnTheScreen();
  });

  it('stays open when the save fails', async () => {
    fillDisk(openNewForm());
    await pressButton('Save');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
  });
});

describe('stored Hotspot form', () => {
  it('clears a clip distance', async () => {
    const services = createTestServices();
    renderApp(services, `/hotspots/${addHotspot(services.database, { rodClipWraps: 18 }).id}`);
    await selectOption('Rod clip: None');
    expect((await saveHotspot(services.database)).rodClipWraps).toBeNull();
  });

  it('deletes the hotspot after confirmation', async () => {
    const services = createTestServices();
    renderApp(services, `/hotspots/${addHotspot(services.database).id}`);
    await pressButton('Delete hotspot');
    await pressButton('Delete');
    expect(listRows(services.database, 'hotspots')).toEqual([]);
  });

  it('shows the not-found screen for an unknown id', () => {
    renderApp(createTestServices(), '/hotspots/unknown');
    expect(screen.getByText('Not found')).toBeOnTheScreen();
  });

  // fc.double favours values near zero; this is uniform, with digits beyond any displayed rounding.
  const createUniformArbitrary = (min, max) =>
    fc.nat(999_983).map((index) => min + ((max - min) * index) / 999_983);
  const hotspotArbitrary = fc.record({
    type: fc.constantFrom(...HOTSPOT_TYPES),
    angleDeg: createUniformArbitrary(-90, 90),
    wraps: createUniformArbitrary(0.5, 60),
    rodClipWraps: fc.option(createUniformArbitrary(0.5, 70)),
    spodClipWraps: fc.option(createUniformArbitrary(0.5, 70)),
    landmark: fc.option(fc.lorem({ maxCount: 4 })),
    note: fc.option(fc.lorem({ mode: 'sentences' })),
  });

  it.each([
    ['m', 'wraps'],
    ['m', 'length'],
    ['ft', 'wraps'],
    ['ft', 'length'],
  ])(
    'alters no value when saved unchanged in %s with distanceMode %s',
    async (lengthUnit, distanceMode) => {
      const services = createTestServices();
      const { database } = services;
      saveSettings(database, { lengthUnit });
      renderApp(services);

      await fc.assert(
        fc.asyncProperty(
          createUniformArbitrary(1, 10),
          hotspotArbitrary,
          async (wrapLengthM, values) => {
            const swimId = addSwim(database, { wrapLengthM, distanceMode }).id;
            const hotspot = addHotspot(database, { ...values, swimId });
            await act(async () => router.navigate(`/hotspots/${hotspot.id}`));
            await pressButton('Save');
            expect(screen).toHavePathname('/');
            expect(findRow(database, 'hotspots', hotspot.id)).toEqual(hotspot);
          },
        ),
        { seed: 2027, numRuns: 8 },
      );
    },
  );
});
