import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { listCatchDrafts } from '../../src/services/database/catchDraftRepository';
import { deleteRow } from '../../src/services/database/rows';
import { readPhotoByte } from '../support/catchPhotos';
import { createSessionFixture } from '../support/createSessionFixture';
import { TEST_NOW } from '../support/createTestServices';
import { addHotspot, addRigTemplate } from '../support/factories';
import { advanceTimers, enterText, pressButton, selectOption } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderApp } from '../support/renderApp';
import { renderEntryForm } from '../support/renderEntryForm';

async function enterCatch(services, params) {
  await renderEntryForm(services, 'catch', params);
  await enterText('Weight', '12.5');
  await selectOption('Common carp');
}

/** Opens a camera that never returns a result to this process. */
async function openCamera({ photoPicker }) {
  jest.spyOn(photoPicker, 'pickPhoto').mockReturnValueOnce(new Promise(() => {}));
  await pressButton('Camera');
}

/** Unmounts the tree, as Android does when it destroys the activity, and starts the app again. */
async function restartApp(services) {
  screen.unmount();
  renderApp(services);
  // Long enough for the photo cleanup at start-up.
  await advanceTimers(5000);
}

describe('a catch draft after a restart', () => {
  it('restores the values and the original time', async () => {
    const { services, database, sessionId } = createSessionFixture();
    await enterCatch(services, { sessionId });
    await openCamera(services);
    services.clock.setTimestamp('2027-06-01T15:20:00+02:00');
    await restartApp(services);
    await pressButton('Save');
    expect(listRows(database, 'catches')).toMatchObject([
      { species: 'common', weightKg: 12.5, at: TEST_NOW },
    ]);
  });

  it('receives the pending photo', async () => {
    const { services, database, sessionId } = createSessionFixture();
    await enterCatch(services, { sessionId });
    await openCamera(services);
    services.fileStore.writeBytes('file:///cache/pending.jpg', Uint8Array.of(7));
    services.photoPicker.getPendingPhotoUri = async () => 'file:///cache/pending.jpg';
    await restartApp(services);
    await pressButton('Save');
    expect(readPhotoByte(services.fileStore, listRows(database, 'catches')[0].photoPath)).toBe(7);
  });

  it('keeps its photo through the photo cleanup', async () => {
    const { services, database, sessionId } = createSessionFixture();
    await enterCatch(services, { sessionId });
    await pressButton('Gallery');
    await restartApp(services);
    await pressButton('Save');
    expect(readPhotoByte(services.fileStore, listRows(database, 'catches')[0].photoPath)).toBe(1);
  });

  it('has the values from when the app moved to the background', async () => {
    const { services, sessionId } = createSessionFixture();
    AppState.addEventListener.mockClear();
    await enterCatch(services, { sessionId });
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
    );
    await restartApp(services);
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('12.5');
  });

  it('is deleted after a confirmed discard', async () => {
    const { services, database, sessionId } = createSessionFixture();
    await enterCatch(services, { sessionId });
    await openCamera(services);
    await restartApp(services);
    await pressButton('Back');
    await pressButton('Discard');
    expect(listCatchDrafts(database)).toEqual([]);
  });

  it('updates the catch that was being edited', async () => {
    const { services, database, addSessionEntry } = createSessionFixture();
    const fishCatch = addSessionEntry('catch');
    await enterCatch(services, { entryId: fishCatch.id });
    await openCamera(services);
    await restartApp(services);
    await pressButton('Save');
    expect(listRows(database, 'catches')).toEqual([
      { ...fishCatch, species: 'common', weightKg: 12.5 },
    ]);
  });

  it('is dropped with its photo when the edited catch has been deleted', async () => {
    const { services, database, addSessionEntry } = createSessionFixture();
    const { id } = addSessionEntry('catch');
    await enterCatch(services, { entryId: id });
    await pressButton('Gallery');
    deleteRow(database, 'catches', id);
    await restartApp(services);
    expect(screen).toHavePathname('/');
    expect(services.fileStore.listFileUris('file:///')).toEqual([]);
  });

  it('saves without a hotspot and a rig template that have been deleted', async () => {
    const { services, database, sessionId, swimId } = createSessionFixture();
    const hotspot = addHotspot(database, { swimId });
    const rigTemplate = addRigTemplate(database);
    await enterCatch(services, { sessionId });
    await selectOption(hotspot.label);
    await enterText('Rig', rigTemplate.name);
    await openCamera(services);
    deleteRow(database, 'hotspots', hotspot.id);
    deleteRow(database, 'rigTemplates', rigTemplate.id);
    await restartApp(services);
    await pressButton('Save');
    expect(listRows(database, 'catches')).toMatchObject([
      { hotspotId: null, rigTemplateId: null, rig: rigTemplate.name },
    ]);
  });

  it('does not return once the catch is saved', async () => {
    const { services, sessionId } = createSessionFixture();
    await enterCatch(services, { sessionId });
    await pressButton('Gallery');
    await pressButton('Save');
    await restartApp(services);
    expect(screen).toHavePathname('/');
  });
});
