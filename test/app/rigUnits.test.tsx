import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import fc from 'fast-check';

import { saveSettings } from '../../src/services/database/settingsRepository';
import { createTestServices } from '../support/createTestServices';
import { addEntry, addRigTemplate } from '../support/factories';
import { pressButton } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';
import { rigComponentsArbitrary } from '../support/rigComponentsArbitrary';

const UNIT_SETTINGS = [
  { lengthUnit: 'ft', weightUnit: 'lb_oz' },
  { lengthUnit: 'm', weightUnit: 'kg' },
];

async function saveUnchangedForm(services, url) {
  renderApp(services);
  act(() => router.navigate(url));
  await pressButton('Save');
  // The form closes only after a successful save.
  expect(screen).toHavePathname('/');
  screen.unmount();
}

it.each([
  { tableName: 'rigTemplates', addRow: addRigTemplate, createUrl: (id) => `/rigs/${id}/edit` },
  {
    tableName: 'rigEntries',
    addRow: (database, values) => addEntry(database, 'rig', values),
    createUrl: (id) => `/entries/rig?entryId=${id}`,
  },
])(
  'alters no value in $tableName when an unchanged form is saved in each unit system',
  async ({ tableName, addRow, createUrl }) => {
    const property = fc.asyncProperty(rigComponentsArbitrary, async (components) => {
      const services = createTestServices();
      const row = addRow(services.database, components);
      for (const unitSettings of UNIT_SETTINGS) {
        saveSettings(services.database, unitSettings);
        await saveUnchangedForm(services, createUrl(row.id));
      }
      expect(listRows(services.database, tableName)).toEqual([row]);
    });
    await fc.assert(property, { seed: 2027, numRuns: 6 });
  },
);
