import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getPatternComponents } from '../../src/domain/rigs/getPatternComponents';
import { createTestServices } from '../support/createTestServices';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { addEntry, addRigTemplate, addSession } from '../support/factories';
import { fillDisk } from '../support/fillDisk';
import { enterText, pressButton, pressControl, selectOption } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';

const RONNIE_COMPONENTS = getPatternComponents('ronnie');

let services;
let database;
let sessionId;
let template;

beforeEach(() => {
  services = createTestServices();
  database = services.database;
  sessionId = addSession(database).id;
  template = addRigTemplate(database, RONNIE_COMPONENTS);
});

function openRigForm(params = { sessionId }) {
  renderApp(services);
  act(() => router.navigate({ pathname: '/entries/rig', params }));
}

const toggleRod = (rodNo) => pressControl('checkbox', `Rod ${rodNo}`);

async function saveEntries() {
  await pressButton('Save');
  return listRows(database, 'rigEntries');
}

describe('a typed rig', () => {
  it('saves from the rod, name, hook size and hooklink', async () => {
    openRigForm();
    await enterText('Rig name', 'Simple hair');
    await enterText('Hook size', '6');
    await enterText('Hooklink', 'Braid');
    expect(await saveEntries()).toMatchObject([
      { rodNo: 1, rigName: 'Simple hair', hookSize: 6, hooklink: 'Braid', rigTemplateId: null },
    ]);
  });

  it('requires a rod', async () => {
    openRigForm();
    await enterText('Rig name', 'Simple hair');
    await toggleRod(1);
    expect(await saveEntries()).toEqual([]);
    expect(screen.getByText('Choose at least one rod')).toBeOnTheScreen();
  });

  it('creates one template for all its rods with "Save to rig box"', async () => {
    openRigForm();
    await toggleRod(2);
    await enterText('Rig name', 'Simple hair');
    await pressControl('switch', 'Save to rig box');
    const entries = await saveEntries();
    const [, ...newTemplates] = listRows(database, 'rigTemplates');
    expect(newTemplates).toMatchObject([{ name: 'Simple hair', discipline: 'carp' }]);
    expect(entries.map((entry) => entry.rigTemplateId)).toEqual([
      newTemplates[0].id,
      newTemplates[0].id,
    ]);
  });

  it('references the template that has its name', async () => {
    openRigForm();
    await enterText('Rig name', 'winter ronnie ');
    expect(await saveEntries()).toMatchObject([{ rigTemplateId: template.id }]);
  });

  it('takes earlier values from chips', async () => {
    const values = { rigName: 'Slip D', hookSize: 10, hooklink: 'Camo skin' };
    addEntry(database, 'rig', { sessionId, ...values });
    openRigForm({ sessionId, rodNo: 2 });
    for (const name of ['Slip D', 'Hook size 10', 'Camo skin']) await pressButton(name);
    expect((await saveEntries())[1]).toMatchObject({ rodNo: 2, ...values });
  });

  it('keeps the form and its values when the disk is full', async () => {
    openRigForm();
    await enterText('Rig name', 'Simple hair');
    fillDisk(database);
    await pressButton('Save');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Rig name')).toHaveDisplayValue('Simple hair');
  });
});

describe('a rig from the box', () => {
  it('saves a snapshot for each selected rod', async () => {
    openRigForm();
    await selectOption('Winter Ronnie');
    await toggleRod(3);
    const snapshot = { ...RONNIE_COMPONENTS, rigName: 'Winter Ronnie', rigTemplateId: template.id };
    expect(await saveEntries()).toMatchObject([
      { ...snapshot, rodNo: 1 },
      { ...snapshot, rodNo: 3 },
    ]);
  });

  it('applies a change to the entry and not to the template', async () => {
    openRigForm();
    await selectOption('Winter Ronnie');
    await enterText('Hooklink length', '12');
    expect(await saveEntries()).toMatchObject([
      { hooklinkLengthCm: 12, rigTemplateId: template.id },
    ]);
    expect(listRows(database, 'rigTemplates')).toEqual([template]);
  });

  it('loses its template reference under another name', async () => {
    openRigForm();
    await selectOption('Winter Ronnie');
    await enterText('Rig name', 'Short Ronnie');
    expect(await saveEntries()).toMatchObject([{ rigTemplateId: null, pattern: 'ronnie' }]);
  });

  it('is cleared by a second press', async () => {
    openRigForm();
    await selectOption('Winter Ronnie');
    await selectOption('Winter Ronnie');
    expect(screen.getByLabelText('Rig name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Hook size')).toHaveDisplayValue('');
  });

  it('counts as an unsaved change', async () => {
    openRigForm();
    await selectOption('Winter Ronnie');
    await pressButton('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('returns from its page to the open form, which keeps its rods', async () => {
    openRigForm();
    await toggleRod(2);
    for (const name of ['Open rig box', /Winter Ronnie/, 'Put on a rod']) await pressButton(name);
    expect(await saveEntries()).toMatchObject([
      { rodNo: 1, rigTemplateId: template.id },
      { rodNo: 2, rigTemplateId: template.id },
    ]);
    expect(screen).toHavePathname('/');
  });

  it('can be built while the form is open', async () => {
    openRigForm();
    for (const name of ['Open rig box', 'New rig', /Hair rig/, 'Save', 'Put on a rod'])
      await pressButton(name);
    expect(await saveEntries()).toMatchObject([{ rigName: 'Hair rig' }]);
  });

  it('saves as a typed rig when its template is deleted while the form is open', async () => {
    openRigForm();
    await selectOption('Winter Ronnie');
    for (const name of [
      'Open rig box',
      /Winter Ronnie/,
      'Edit rig',
      'Delete rig',
      'Delete',
      'Back',
    ])
      await pressButton(name);
    expect(await saveEntries()).toMatchObject([{ ...RONNIE_COMPONENTS, rigTemplateId: null }]);
  });

  it('is listed after the rigs of the session’s discipline', () => {
    addRigTemplate(database, { name: 'Winter cage', discipline: 'feeder' });
    const session = addSession(database, {
      discipline: 'feeder',
      endAt: '2027-06-01T12:00:00+02:00',
    });
    openRigForm({ sessionId: session.id });
    const [firstOption] = screen.getAllByRole('radio', { name: /^Winter/ });
    expect(firstOption).toHaveAccessibleName('Winter cage');
  });
});

describe('a rod that has a rig', () => {
  let entry;

  beforeEach(() => {
    entry = addEntry(database, 'rig', {
      ...RONNIE_COMPONENTS,
      sessionId,
      rodNo: 2,
      rigTemplateId: template.id,
    });
  });

  it('starts a new entry from that rig', async () => {
    openRigForm({ sessionId, rodNo: 2 });
    await enterText('Hooklink length', '12');
    expect(await saveEntries()).toMatchObject([
      entry,
      { ...RONNIE_COMPONENTS, hooklinkLengthCm: 12, rodNo: 2, rigTemplateId: template.id },
    ]);
  });

  it('keeps no component of that rig when another template is selected', async () => {
    addRigTemplate(database, { name: 'Margin rig' });
    openRigForm({ sessionId, rodNo: 2 });
    await selectOption('Margin rig');
    await pressButton('More details');
    expect((await saveEntries())[1]).toMatchObject({
      rigName: 'Margin rig',
      hookSize: null,
      pattern: null,
    });
  });

  it('clears the copied components and keeps the typed name', async () => {
    openRigForm({ sessionId, rodNo: 2 });
    await enterText('Rig name', 'Zig');
    await pressButton('Clear the copied parts');
    expect((await saveEntries())[1]).toMatchObject({
      rigName: 'Zig',
      hookSize: null,
      pattern: null,
    });
  });

  it('updates the entry when it is edited', async () => {
    openRigForm({ entryId: entry.id });
    await selectOption('Rod 3');
    expect(await saveEntries()).toEqual([{ ...entry, rodNo: 3 }]);
  });

  it('deletes the entry after confirmation', async () => {
    openRigForm({ entryId: entry.id });
    await pressButton('Delete rig entry');
    await pressButton('Delete');
    expect(listRows(database, 'rigEntries')).toEqual([]);
  });
});
