import { screen } from '@testing-library/react-native';
import fc from 'fast-check';

import { ENTRY_TABLE_NAMES } from '../../src/domain/entries/timeline';
import { LENGTH_UNITS, WEIGHT_UNITS } from '../../src/domain/units/units';
import { saveSettings } from '../../src/services/database/settingsRepository';
import { createSessionFixture } from '../support/createSessionFixture';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { fillDisk } from '../support/fillDisk';
import { enterText, pressButton } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderEntryForm } from '../support/renderEntryForm';

describe.each([
  { kind: 'catch', label: 'Note', fieldName: 'note' },
  { kind: 'feeding', label: 'Feed', fieldName: 'baitDesc' },
  { kind: 'bait', label: 'Bait', fieldName: 'bait' },
  { kind: 'weather', label: 'Note', fieldName: 'note' },
  { kind: 'idea', label: 'Idea', fieldName: 'text' },
])('the form of an existing $kind entry', ({ kind, label, fieldName }) => {
  async function openEntry() {
    const { services, database, addSessionEntry } = createSessionFixture();
    const entry = addSessionEntry(kind);
    await renderEntryForm(services, kind, { entryId: entry.id });
    return { database, entry };
  }

  it('updates only the changed field', async () => {
    const { database, entry } = await openEntry();
    await enterText(label, 'Changed');
    await pressButton('Save');
    expect(listRows(database, ENTRY_TABLE_NAMES[kind])).toEqual([
      { ...entry, [fieldName]: 'Changed' },
    ]);
  });

  it('deletes the entry after confirmation', async () => {
    const { database } = await openEntry();
    await pressButton(/^Delete /);
    await pressButton('Delete');
    expect(listRows(database, ENTRY_TABLE_NAMES[kind])).toEqual([]);
  });

  it('stays open with its values and the save error on a full disk', async () => {
    const { database } = await openEntry();
    await enterText(label, 'Changed');
    fillDisk(database);
    await pressButton('Save');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue('Changed');
  });
});

describe('saving an unchanged form after each switch of units', () => {
  /** Uniform values with more digits than any unit displays, or null. */
  function createMeasurementArbitrary(min, max) {
    const stepsPerUnit = 9_999_991;
    const stepCounts = fc.integer({ min: min * stepsPerUnit, max: max * stepsPerUnit });
    return fc.option(fc.noBias(stepCounts).map((stepCount) => stepCount / stepsPerUnit));
  }

  it.each([
    ['catch', { weightKg: createMeasurementArbitrary(0, 60) }],
    [
      'feeding',
      {
        quantityKg: createMeasurementArbitrary(0, 100),
        feedCastCount: fc.option(fc.integer({ min: 1, max: 500 })),
      },
    ],
    [
      'weather',
      {
        sky: fc.constant('fog'),
        airTempC: createMeasurementArbitrary(-40, 55),
        waterTempC: createMeasurementArbitrary(-2, 40),
        pressureHpa: createMeasurementArbitrary(900, 1100),
      },
    ],
  ])('alters no stored value of a %s entry', async (kind, arbitraries) => {
    const property = fc.asyncProperty(
      fc.record(arbitraries),
      fc.constantFrom(...LENGTH_UNITS),
      async (values, lengthUnit) => {
        const { services, database, addSessionEntry } = createSessionFixture();
        const entry = addSessionEntry(kind, { ...values, at: '2027-06-01T08:15:37+01:00' });
        for (const weightUnit of WEIGHT_UNITS) {
          saveSettings(database, { weightUnit, lengthUnit });
          await renderEntryForm(services, kind, { entryId: entry.id });
          await pressButton('Save');
          expect(screen).toHavePathname('/');
          screen.unmount();
        }
        expect(listRows(database, ENTRY_TABLE_NAMES[kind])).toEqual([entry]);
      },
    );
    await fc.assert(property, { seed: 2027, numRuns: 6 });
  });
});
