import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getSettings } from '../../src/services/database/settingsRepository';
import {
  createBackupFiles,
  createSampleDocument,
  createTruncatedArchive,
  readDocument,
  zipFiles,
} from '../support/backupArchives';
import {
  createBackupContext,
  getDiarySnapshot,
  writePickedFile,
} from '../support/backupOperations';
import { PHOTO_DIRECTORY_URI } from '../support/catchPhotos';
import { addEntry, addVenue } from '../support/factories';
import { fillDisk } from '../support/fillDisk';
import { advanceTimers, pressButton } from '../support/interactions';
import { renderApp } from '../support/renderApp';

/** Covers the zero-delay timers with which an export or import yields. */
const OPERATION_DURATION_MS = 500;

let services;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  services = await createBackupContext();
});

/** `pressButton` would await the operation, which cannot finish until the fake timers advance. */
async function runOperation(buttonName) {
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await advanceTimers(OPERATION_DURATION_MS);
}

async function runExport() {
  renderApp(services, '/settings');
  await pressButton('Export backup');
  await runOperation('Create backup');
}

async function pickArchive(archiveBytes) {
  services.documentPicker.pickDocument.mockResolvedValue(writePickedFile(services, archiveBytes));
  renderApp(services, '/settings');
  await pressButton('Import backup');
  await runOperation('Choose backup file');
}

function stallArchiver(operationName) {
  jest
    .spyOn(services.archiver, operationName)
    .mockImplementation((_source, _destination, onProgress) => new Promise(() => onProgress(0.25)));
}

describe('export', () => {
  it('hands the archive to the share sheet', async () => {
    await runExport();
    const [[archiveUri]] = services.shareSheet.shareArchive.mock.calls;
    expect(readDocument(services.fileStore.readBytes(archiveUri)).tables.catches).toHaveLength(2);
  });

  it('updates the date of the last export in Settings', async () => {
    await runExport();
    await pressButton('Done');
    expect(screen.getByText('1 Jun 2027')).toBeOnTheScreen();
  });

  it('names the catch whose photo was left out', async () => {
    await services.fileStore.deleteFile(`${PHOTO_DIRECTORY_URI}tench.svg`);
    await runExport();
    expect(screen.getByText(/Left out 1 photo .*: Tench \(1 May 2026\)\./)).toBeOnTheScreen();
  });

  it('records no export when the share sheet fails', async () => {
    services.shareSheet.shareArchive.mockRejectedValue(new Error('No activity'));
    await runExport();
    expect(screen.getByText('Backup could not be shared')).toBeOnTheScreen();
    expect(getSettings(services.database).lastExportAt).toBeNull();
  });

  it('can be retried after a failure', async () => {
    jest.spyOn(services.archiver, 'zipDirectory').mockRejectedValueOnce(new Error('ENOSPC'));
    await runExport();
    await runOperation('Try again');
    expect(screen.getByText('Your backup is ready')).toBeOnTheScreen();
  });
});

describe('the progress screen', () => {
  it('shows the progress of the archiver as part of the whole export', async () => {
    stallArchiver('zipDirectory');
    await runExport();
    expect(screen.getByRole('progressbar', { name: 'Creating your backup' })).toHaveTextContent(
      '75%',
    );
  });

  it('ignores back navigation', async () => {
    stallArchiver('unzipArchive');
    await pickArchive(zipFiles());
    await act(async () => router.back());
    expect(screen.getByRole('heading', { name: 'Checking the backup' })).toBeOnTheScreen();
  });

  it('disables the back swipe', async () => {
    stallArchiver('zipDirectory');
    await runExport();
    expect(
      screen.UNSAFE_queryAllByProps({ gestureEnabled: false, preventNativeDismiss: true }),
    ).not.toHaveLength(0);
  });
});

describe('the import confirmation', () => {
  it("shows the backup's date and its counts beside the phone's", async () => {
    addVenue(services.database);
    await pickArchive(zipFiles());
    expect(screen.getByText('1 Jun 2026, 15:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Venues: 1 in the backup, 2 on this phone')).toBeOnTheScreen();
  });

  it('warns when the phone has newer entries', async () => {
    addEntry(services.database, 'catch', { sessionId: 'sessions-2' });
    addEntry(services.database, 'idea', { sessionId: 'sessions-2' });
    await pickArchive(zipFiles());
    expect(
      screen.getByText(
        'This phone has newer entries than the backup. Importing deletes 2 entries, including 1 catch.',
      ),
    ).toBeOnTheScreen();
  });

  it('has no warning when the backup holds every entry of the phone', async () => {
    await pickArchive(zipFiles());
    expect(screen.getByText('Replace your diary?')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('warns when the backup lacks photos', async () => {
    await services.fileStore.deleteFile(`${PHOTO_DIRECTORY_URI}tench.svg`);
    await pickArchive(zipFiles({ 'backup.json': createBackupFiles()['backup.json'] }));
    expect(
      screen.getByText(
        'The backup is missing 2 photos. 1 catch will keep the photo on this phone. 1 catch will have no photo.',
      ),
    ).toBeOnTheScreen();
  });

  it('leaves the diary and the files as they were when cancelled', async () => {
    addVenue(services.database);
    const expectedSnapshot = getDiarySnapshot(services);
    await pickArchive(zipFiles());
    await pressButton('Cancel');
    expect(getDiarySnapshot(services)).toEqual(expectedSnapshot);
    expect(services.fileStore.listFileUris(services.fileStore.cacheDirectoryUri)).toEqual([]);
  });
});

describe('import', () => {
  it('resets navigation to the Venues tab of the imported diary', async () => {
    services = await createBackupContext({});
    await pickArchive(zipFiles());
    await runOperation('Replace diary');
    await pressButton('Open diary');
    expect(screen.getByText('Étang "Озеро" 🎣')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  it('shows the error and changes nothing for a truncated file (acceptance check 12)', async () => {
    const expectedSnapshot = getDiarySnapshot(services);
    await pickArchive(createTruncatedArchive());
    expect(screen.getByText('Backup could not be read')).toBeOnTheScreen();
    expect(getDiarySnapshot(services)).toEqual(expectedSnapshot);
  });

  it('names the damaged entry', async () => {
    const document = createSampleDocument();
    document.tables.catches[1].sessionId = 'missing-id';
    await pickArchive(zipFiles(createBackupFiles(document)));
    expect(
      screen.getByText('Its catch number 2 refers to a session that is missing.'),
    ).toBeOnTheScreen();
  });

  it('asks for an app update when the backup has a newer version', async () => {
    await pickArchive(zipFiles(createBackupFiles({ schemaVersion: 99 })));
    expect(screen.getByText(/Update the app/)).toBeOnTheScreen();
  });

  it('shows a storage error when the commit fails', async () => {
    await pickArchive(zipFiles());
    fillDisk(services.database);
    await runOperation('Replace diary');
    expect(screen.getByText('Backup could not be imported')).toBeOnTheScreen();
  });

  it('returns to its start when the picker is cancelled', async () => {
    renderApp(services, '/backup/import');
    await runOperation('Choose backup file');
    expect(screen.getByRole('button', { name: 'Choose backup file' })).toBeEnabled();
  });
});
