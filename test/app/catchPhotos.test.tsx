import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

import {
  addStoredPhoto,
  PHOTO_DIRECTORY_URI,
  readPhotoByte,
  STORED_PHOTO,
} from '../support/catchPhotos';
import { createSessionFixture } from '../support/createSessionFixture';
import { CAMERA_DENIED_MESSAGE, SAVE_ERROR_MESSAGE } from '../support/expectedMessages';
import { fillDisk } from '../support/fillDisk';
import { enterText, pressButton, selectOption } from '../support/interactions';
import { listRows } from '../support/listRows';
import { renderEntryForm } from '../support/renderEntryForm';

async function openNewCatch() {
  const { services, sessionId } = createSessionFixture();
  await renderEntryForm(services, 'catch', { sessionId });
  await selectOption('Mirror carp');
  return services;
}

async function openCatchWithPhoto() {
  const { services, addSessionEntry } = createSessionFixture();
  const { id } = addSessionEntry('catch', { photoPath: await addStoredPhoto(services.fileStore) });
  await renderEntryForm(services, 'catch', { entryId: id });
  return services;
}

/** Checks that the catch's photo has `expectedByte`, and is the only file in any directory. */
function expectOnlyPhoto({ database, fileStore }, expectedByte) {
  const [{ photoPath }] = listRows(database, 'catches');
  expect(fileStore.listFileUris('file:///')).toEqual([PHOTO_DIRECTORY_URI + photoPath]);
  expect(readPhotoByte(fileStore, photoPath)).toBe(expectedByte);
}

function expectNoFiles({ fileStore }) {
  expect(fileStore.listFileUris('file:///')).toEqual([]);
}

describe('picking a photo', () => {
  it.each(['Camera', 'Gallery'])('moves the %s photo into the photo directory', async (label) => {
    const services = await openNewCatch();
    await pressButton(label);
    await pressButton('Save');
    expectOnlyPhoto(services, 1);
  });

  it('explains a denied camera permission and keeps the gallery available', async () => {
    const { photoPicker } = await openNewCatch();
    photoPicker.statusBySource.camera = 'denied';
    await pressButton('Camera');
    expect(screen.getByText(CAMERA_DENIED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled();
  });

  it('links to the system settings after a denied camera permission', async () => {
    const { photoPicker } = await openNewCatch();
    photoPicker.statusBySource.camera = 'denied';
    await pressButton('Camera');
    await pressButton('Open system settings');
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('omits the photo without a message when the library permission is denied', async () => {
    const { photoPicker, database } = await openNewCatch();
    photoPicker.statusBySource.gallery = 'denied';
    await pressButton('Gallery');
    expect(screen.queryByRole('alert')).toBeNull();
    await pressButton('Save');
    expect(listRows(database, 'catches')).toMatchObject([{ photoPath: null }]);
  });

  it('reports a picker that fails', async () => {
    const { photoPicker } = await openNewCatch();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(photoPicker, 'pickPhoto').mockRejectedValue(new Error('Camera not available'));
    await pressButton('Camera');
    expect(screen.getByText('Could not get the photo — please try again')).toBeOnTheScreen();
  });

  it('saves a photo that the picker delivers after Save is pressed', async () => {
    const services = await openNewCatch();
    const pickResult = await services.photoPicker.pickPhoto('gallery');
    let resolvePick;
    services.photoPicker.pickPhoto = () => new Promise((resolve) => (resolvePick = resolve));
    await pressButton('Gallery');
    await pressButton('Save');
    await act(async () => resolvePick(pickResult));
    expectOnlyPhoto(services, 1);
  });

  it('keeps the form open when the photo that Save waits for fails', async () => {
    const { photoPicker, database } = await openNewCatch();
    jest.spyOn(console, 'warn').mockImplementation();
    let rejectPick;
    photoPicker.pickPhoto = () => new Promise((_resolve, reject) => (rejectPick = reject));
    await pressButton('Gallery');
    await pressButton('Save');
    await act(async () => rejectPick(new Error('Download failed')));
    expect(screen).toHavePathname('/entries/catch');
    expect(listRows(database, 'catches')).toEqual([]);
  });
});

describe('photo files', () => {
  it('shows a placeholder when the file cannot be loaded', async () => {
    await openCatchWithPhoto();
    fireEvent(screen.UNSAFE_getByType(Image), 'error', { error: 'No such file' });
    expect(screen.getByRole('img', { name: 'Photo missing' })).toBeOnTheScreen();
  });

  it('keeps the photo when another field is edited', async () => {
    const services = await openCatchWithPhoto();
    await enterText('Weight', '9');
    await pressButton('Save');
    expectOnlyPhoto(services, STORED_PHOTO.byte);
  });

  it('keeps only the last of several replacements', async () => {
    const services = await openCatchWithPhoto();
    await pressButton('Camera');
    await pressButton('Gallery');
    await pressButton('Save');
    expectOnlyPhoto(services, 2);
  });

  it('keeps the original when a replacement is discarded', async () => {
    const services = await openCatchWithPhoto();
    await pressButton('Camera');
    await pressButton('Back');
    await pressButton('Discard');
    expectOnlyPhoto(services, STORED_PHOTO.byte);
  });

  it('keeps a new photo when the discard is cancelled', async () => {
    const services = await openNewCatch();
    await pressButton('Camera');
    await pressButton('Back');
    await pressButton('Keep editing');
    await pressButton('Save');
    expectOnlyPhoto(services, 1);
  });

  it('deletes a removed photo', async () => {
    const services = await openCatchWithPhoto();
    await pressButton('Remove photo');
    await pressButton('Save');
    expectNoFiles(services);
  });

  it('deletes a photo that was picked and removed in an otherwise unchanged form', async () => {
    const { services, sessionId } = createSessionFixture();
    await renderEntryForm(services, 'catch', { sessionId });
    await pressButton('Camera');
    await pressButton('Remove photo');
    await pressButton('Back');
    expectNoFiles(services);
  });

  it('deletes the original and an unsaved replacement with the catch', async () => {
    const services = await openCatchWithPhoto();
    await pressButton('Camera');
    await pressButton('Delete catch');
    await pressButton('Delete');
    expectNoFiles(services);
  });
});

describe('a full disk', () => {
  it('keeps the photo for a second attempt to save', async () => {
    const services = await openNewCatch();
    await pressButton('Camera');
    fillDisk(services.database);
    await pressButton('Save');
    services.database.isDiskFull = false;
    await pressButton('Save');
    expectOnlyPhoto(services, 1);
  });

  it('is reported before the camera opens', async () => {
    const services = await openNewCatch();
    const pickPhoto = jest.spyOn(services.photoPicker, 'pickPhoto');
    fillDisk(services.database);
    await pressButton('Camera');
    expect(screen.getByText(SAVE_ERROR_MESSAGE)).toBeOnTheScreen();
    expect(pickPhoto).not.toHaveBeenCalled();
  });
});
