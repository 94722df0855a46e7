import { screen, within } from '@testing-library/react-native';

import { saveSettings } from '../../src/services/database/settingsRepository';
import { createSessionFixture } from '../support/createSessionFixture';
import { TEST_NOW } from '../support/createTestServices';
import { addHotspot, addRigTemplate } from '../support/factories';
import {
  enterText,
  pickDateTime,
  pressButton,
  pressControl,
  selectOption,
} from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderEntryForm } from '../support/renderEntryForm';

/** Rod 1 fishes a Ronnie from 09:00 and a chod from 12:00. Rod 2 fishes a zig from 09:00. */
function createRodFixture(sessionValues = {}) {
  const fixture = createSessionFixture(sessionValues);
  const { database, swimId, addSessionEntry } = fixture;
  addHotspot(database, { swimId, id: 'bar', label: 'Gravel bar' });
  addHotspot(database, { swimId, id: 'hole', label: 'Silt hole' });
  addRigTemplate(database, { id: 'ronnie', name: 'Ronnie' });
  addRigTemplate(database, { id: 'chod', name: 'Chod' });
  addSessionEntry('rig', { rodNo: 1, rigName: 'Ronnie', rigTemplateId: 'ronnie' });
  addSessionEntry('bait', { rodNo: 1, bait: 'Boilie' });
  addSessionEntry('rod', { rodNo: 1, hotspotId: 'bar' });
  addSessionEntry('rig', { rodNo: 2, rigName: 'Zig' });
  addSessionEntry('bait', { rodNo: 2, bait: 'Foam' });
  addSessionEntry('rod', { rodNo: 2, hotspotId: 'hole' });
  addSessionEntry('rig', {
    rodNo: 1,
    rigName: 'Chod',
    rigTemplateId: 'chod',
    at: '2027-06-01T12:00:00+02:00',
  });
  return fixture;
}

async function openNewCatch({ services, sessionId } = createRodFixture()) {
  await renderEntryForm(services, 'catch', { sessionId, rodNo: 1 });
  return services.database;
}

async function saveMirrorCarp(database) {
  await selectOption('Mirror carp');
  await pressButton('Save');
  return listRows(database, 'catches').at(-1);
}

describe('Catch form', () => {
  it('focuses the weight on opening', async () => {
    await openNewCatch();
    expect(screen.getByLabelText('Weight')).toHaveProp('autoFocus', true);
  });

  it('shows a fish-care reminder', async () => {
    await openNewCatch();
    expect(screen.getByText(/Keep it wet and low over the mat/)).toBeOnTheScreen();
  });

  it('stores an empty weight as null', async () => {
    expect(await saveMirrorCarp(await openNewCatch())).toMatchObject({ weightKg: null });
  });

  it('stores released as false when the switch is turned off', async () => {
    const database = await openNewCatch();
    await pressControl('switch', 'Released');
    expect(await saveMirrorCarp(database)).toMatchObject({ released: false });
  });

  it('stores a weight typed in pounds as kilograms', async () => {
    const fixture = createRodFixture();
    saveSettings(fixture.database, { weightUnit: 'lb' });
    await openNewCatch(fixture);
    await enterText('Weight', '22,0462');
    expect((await saveMirrorCarp(fixture.database)).weightKg).toBeCloseTo(10, 9);
  });

  it('stores a clamped weight only after confirmation', async () => {
    const database = await openNewCatch();
    await enterText('Weight', '125');
    expect(await saveMirrorCarp(database)).toBeUndefined();
    await pressButton('Use 60 kg');
    expect(await saveMirrorCarp(database)).toMatchObject({ weightKg: 60 });
  });

  it.each([
    ['carp', 'Common carp'],
    ['feeder', 'Bream'],
  ])('starts the species of a %s session with %s', async (discipline, expectedLabel) => {
    await openNewCatch(createRodFixture({ discipline }));
    const [firstOption] = within(screen.getByLabelText('Species')).getAllByRole('radio');
    expect(firstOption).toHaveAccessibleName(expectedLabel);
  });

  it('offers the remaining species under More', async () => {
    const database = await openNewCatch();
    await pressButton('More species');
    await selectOption('Barbel');
    await pressButton('Save');
    expect(listRows(database, 'catches')).toMatchObject([{ species: 'barbel' }]);
  });

  it('shows the species of an edited catch when it is under More', async () => {
    const { services, addSessionEntry } = createSessionFixture();
    await renderEntryForm(services, 'catch', {
      entryId: addSessionEntry('catch', { species: 'ide' }).id,
    });
    expect(screen.getByRole('radio', { name: 'Ide' })).toBeChecked();
  });

  it('announces a personal best', async () => {
    const database = await openNewCatch();
    await enterText('Weight', '12.5');
    await saveMirrorCarp(database);
    expect(screen.getByText('Mirror carp: your heaviest yet!')).toBeOnTheScreen();
  });
});

describe('Catch form set-up', () => {
  it('stores the set-up of the rod with only the weight and species entered', async () => {
    const database = await openNewCatch();
    await enterText('Weight', '12,5');
    expect(await saveMirrorCarp(database)).toMatchObject({
      at: TEST_NOW,
      species: 'mirror',
      weightKg: 12.5,
      rodNo: 1,
      hotspotId: 'bar',
      bait: 'Boilie',
      rig: 'Chod',
      rigTemplateId: 'chod',
      released: true,
    });
  });

  it('follows a change of rod', async () => {
    const database = await openNewCatch();
    await selectOption('Rod 2');
    expect(await saveMirrorCarp(database)).toMatchObject({
      hotspotId: 'hole',
      bait: 'Foam',
      rig: 'Zig',
      rigTemplateId: null,
    });
  });

  it('gives a catch backdated to before a rig change the earlier rig', async () => {
    const database = await openNewCatch();
    await pickDateTime('Time', '2027-06-01T11:59');
    expect(await saveMirrorCarp(database)).toMatchObject({
      rig: 'Ronnie',
      rigTemplateId: 'ronnie',
    });
  });

  it('fills the set-up in an ended session once the time is chosen', async () => {
    const database = await openNewCatch(createRodFixture({ endAt: '2027-06-01T14:00:00+02:00' }));
    await pickDateTime('Time', '2027-06-01T10:00');
    expect(await saveMirrorCarp(database)).toMatchObject({ bait: 'Boilie', rig: 'Ronnie' });
  });

  it('keeps a typed bait when the rod changes', async () => {
    const database = await openNewCatch();
    await enterText('Bait', 'Worm');
    await selectOption('Rod 2');
    expect(await saveMirrorCarp(database)).toMatchObject({ bait: 'Worm', rig: 'Zig' });
  });

  it('keeps a chosen hotspot when the time changes', async () => {
    const database = await openNewCatch();
    await selectOption('Silt hole');
    await pickDateTime('Time', '2027-06-01T10:00');
    expect(await saveMirrorCarp(database)).toMatchObject({ hotspotId: 'hole' });
  });

  it.each([
    ['Hair rig', null],
    [' chod', 'chod'],
    ['Ronnie', 'ronnie'],
  ])('stores the typed rig %j with rigTemplateId %j', async (rig, expectedRigTemplateId) => {
    const database = await openNewCatch();
    await enterText('Rig', rig);
    expect(await saveMirrorCarp(database)).toMatchObject({ rigTemplateId: expectedRigTemplateId });
  });

  it('fills nothing into an existing catch on opening', async () => {
    const { services, database, addSessionEntry } = createRodFixture();
    const fishCatch = addSessionEntry('catch', { rodNo: 1, at: TEST_NOW });
    await renderEntryForm(services, 'catch', { entryId: fishCatch.id });
    expect(await saveMirrorCarp(database)).toEqual(fishCatch);
  });

  it('changes only the fields that came from the rod when an existing catch changes rod', async () => {
    const { services, database, addSessionEntry } = createRodFixture();
    const { id } = addSessionEntry('catch', { rodNo: 1, at: TEST_NOW, bait: 'Worm', rig: 'Chod' });
    await renderEntryForm(services, 'catch', { entryId: id });
    await selectOption('Rod 2');
    expect(await saveMirrorCarp(database)).toMatchObject({ bait: 'Worm', rig: 'Zig' });
  });
});
