import { act, fireEvent, screen } from '@testing-library/react-native';

import { getPatternComponents } from '../../src/domain/rigs/getPatternComponents';
import { saveSettings } from '../../src/services/database/settingsRepository';
import { createTestServices } from '../support/createTestServices';
import { SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { addEntry, addRigTemplate, addSession } from '../support/factories';
import { fillDisk } from '../support/fillDisk';
import { enterText, pressButton, selectOption } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';

let services;
let database;

beforeEach(() => {
  services = createTestServices();
  database = services.database;
});

function addRonnie() {
  return addRigTemplate(database, { ...getPatternComponents('ronnie'), note: 'Putty mid-boom' });
}

async function openNewRigForm(buttonName) {
  renderApp(services, '/rigs');
  await pressButton('Add your first rig');
  await pressButton(buttonName);
}

async function openRonniePage() {
  renderApp(services, '/rigs');
  await pressButton(/Winter Ronnie/);
}

describe('a new rig', () => {
  it('starts from the typical components of a pattern', async () => {
    await openNewRigForm('Ronnie');
    await pressButton('Save');
    expect(listRows(database, 'rigTemplates')).toMatchObject([
      { name: 'Ronnie', pattern: 'ronnie', leadSystem: 'lead_clip', presentation: 'pop_up' },
    ]);
  });

  it('saves with only a name', async () => {
    await openNewRigForm('Start from scratch');
    await enterText('Name', ' Margin rig ');
    await pressButton('Save');
    expect(listRows(database, 'rigTemplates')).toMatchObject([
      { name: 'Margin rig', pattern: null, hookSize: null },
    ]);
  });

  it('requires a name', async () => {
    await openNewRigForm('Start from scratch');
    await pressButton('Save');
    expect(screen.getByText('Give the rig a name')).toBeOnTheScreen();
  });

  it('opens on its own page, from which Back returns to the rig box', async () => {
    await openNewRigForm('Ronnie');
    await enterText('Name', 'Spring Ronnie');
    await pressButton('Save');
    expect(screen).toHavePathname(`/rigs/${listRows(database, 'rigTemplates')[0].id}`);
    await pressButton('Back');
    expect(screen.getByRole('button', { name: /Spring Ronnie/ })).toBeOnTheScreen();
  });

  it('converts inches and ounces to centimetres and grams', async () => {
    saveSettings(database, { lengthUnit: 'ft', weightUnit: 'lb_oz' });
    await openNewRigForm('Ronnie');
    await enterText('Hooklink length', '7,5');
    await enterText('Lead or feeder weight', '3.5');
    await pressButton('Save');
    expect(listRows(database, 'rigTemplates')).toMatchObject([
      { hooklinkLengthCm: expect.closeTo(19.05), leadWeightG: expect.closeTo(99.223) },
    ]);
  });

  it('updates the diagram while it is edited', async () => {
    await openNewRigForm('Ronnie');
    await selectOption('Helicopter');
    expect(screen.getByRole('img', { name: /Helicopter, 85 g pear/ })).toBeOnTheScreen();
  });

  it('omits text that is not a number from the diagram', async () => {
    await openNewRigForm('Ronnie');
    await enterText('Hook size', 'x');
    expect(screen.getByRole('img', { name: /; Curve shank; / })).toBeOnTheScreen();
  });

  it('keeps the form and its values when the disk is full', async () => {
    await openNewRigForm('Ronnie');
    fillDisk(database);
    await pressButton('Save');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ronnie');
  });
});

describe('the rig box', () => {
  beforeEach(() => {
    addRonnie();
    addRigTemplate(database, { name: 'Bream cage', discipline: 'feeder' });
    renderApp(services, '/rigs');
  });

  it.each([' RONNIE  winter', 'popup', 'putty', 'size 4'])('finds a rig by "%s"', async (text) => {
    await enterText('Search rigs', text);
    expect(screen.getByText('Winter Ronnie')).toBeOnTheScreen();
    expect(screen.queryByText('Bream cage')).toBeNull();
  });

  it('filters by discipline', async () => {
    await selectOption('Feeder');
    expect(screen.getByText('Bream cage')).toBeOnTheScreen();
    expect(screen.queryByText('Winter Ronnie')).toBeNull();
  });

  it('clears a filter that matches nothing', async () => {
    await enterText('Search rigs', 'zig');
    await pressButton('Show all rigs');
    expect(screen.getByText('Bream cage')).toBeOnTheScreen();
  });
});

describe('the rig page', () => {
  it('duplicates the rig under a new name', async () => {
    const original = addRonnie();
    await openRonniePage();
    await pressButton('Duplicate');
    await pressButton('Save');
    expect(listRows(database, 'rigTemplates')).toMatchObject([
      original,
      { name: 'Winter Ronnie 2', hooklink: 'Stiff boom', note: 'Putty mid-boom' },
    ]);
  });

  it('keeps the record when the rig is renamed', async () => {
    const values = { sessionId: addSession(database).id, rigTemplateId: addRonnie().id };
    addEntry(database, 'rig', values);
    addEntry(database, 'catch', { ...values, rig: 'Winter Ronnie', weightKg: 14.2 });
    addEntry(database, 'catch', { ...values, rig: 'Winter Ronnie', weightKg: 9 });
    addEntry(database, 'rod', { sessionId: values.sessionId, type: 'lost_fish' });
    await openRonniePage();
    await pressButton('Edit rig');
    await enterText('Name', 'Spring Ronnie');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Spring Ronnie' })).toBeOnTheScreen();
    for (const label of ['Landed: 2', 'Lost: 1', 'Heaviest: 14.2 kg'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('leaves the entries of a deleted template whole', async () => {
    const entry = addEntry(database, 'rig', {
      ...getPatternComponents('ronnie'),
      rigTemplateId: addRonnie().id,
    });
    await openRonniePage();
    await pressButton('Edit rig');
    await pressButton('Delete rig');
    await pressButton('Delete');
    expect(screen.getByText('Your rig box is empty')).toBeOnTheScreen();
    expect(listRows(database, 'rigEntries')).toEqual([{ ...entry, rigTemplateId: null }]);
  });

  it('leaves the entries of an edited template unchanged', async () => {
    const entry = addEntry(database, 'rig', { hookSize: 4, rigTemplateId: addRonnie().id });
    await openRonniePage();
    await pressButton('Edit rig');
    await enterText('Hook size', '8');
    await pressButton('Save');
    expect(screen.getByText('Curve shank, size 8')).toBeOnTheScreen();
    expect(listRows(database, 'rigEntries')).toEqual([entry]);
  });

  it('loads the next page of catches at the end of the list', async () => {
    const values = { sessionId: addSession(database).id, rigTemplateId: addRonnie().id };
    for (let index = 0; index < 60; index++) addEntry(database, 'catch', values);
    await openRonniePage();
    expect(screen.getByTestId('rig-catches').props.data).toHaveLength(50);
    await act(async () => fireEvent(screen.getByTestId('rig-catches'), 'endReached'));
    expect(screen.getByTestId('rig-catches').props.data).toHaveLength(60);
  });

  it('omits "Put on a rod" when no session is active', async () => {
    addRonnie();
    await openRonniePage();
    expect(screen.queryByRole('button', { name: 'Put on a rod' })).toBeNull();
  });

  it('puts the rig on a rod and returns to the session', async () => {
    const values = { sessionId: addSession(database).id, rigTemplateId: addRonnie().id };
    await openRonniePage();
    await pressButton('Put on a rod');
    await pressButton('Save');
    expect(listRows(database, 'rigEntries')).toMatchObject([{ ...values, rodNo: 1, hookSize: 4 }]);
    expect(screen).toHavePathname('/session');
  });
});
