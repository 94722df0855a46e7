import { strToU8 } from 'fflate';

import {
  createBackupFiles,
  createSampleDocument,
  createTruncatedArchive,
  zipFiles,
} from '../../support/backupArchives';
import { createBackupContext, stageArchive } from '../../support/backupOperations';

let context;
let document;

beforeEach(async () => {
  context = await createBackupContext({});
  document = createSampleDocument();
});

/** Returns null when the backup is accepted. */
function getFailure(archiveBytes = zipFiles(createBackupFiles(document))) {
  return stageArchive(context, archiveBytes).then(
    () => null,
    (error) => error.failure ?? error,
  );
}

function declareEntrySizes(byteCountsByPath) {
  const entries = Object.entries(byteCountsByPath).map(([path, uncompressedByteCount]) => ({
    path,
    uncompressedByteCount,
    isDirectory: false,
  }));
  jest.spyOn(context.archiver, 'listEntries').mockResolvedValue(entries);
  jest.spyOn(context.archiver, 'unzipArchive');
}

function setReadingCount(readingCount) {
  const [reading] = document.tables.readings;
  document.tables.readings = Array.from({ length: readingCount }, (_, index) => ({
    ...reading,
    id: `reading-${index}`,
  }));
}

describe('archive validation', () => {
  it.each([
    ['a truncated archive', createTruncatedArchive(), 'unreadableArchive'],
    ['an empty file', new Uint8Array(), 'unreadableArchive'],
    ['a bare backup.json', strToU8(createBackupFiles()['backup.json']), 'unreadableArchive'],
    ['an archive of other files', zipFiles({ 'notes.txt': 'x' }), 'missingDocument'],
    [
      'an archive of two backups',
      zipFiles({ 'a/backup.json': '{}', 'b/backup.json': '{}' }),
      'multipleDocuments',
    ],
  ])('rejects %s', async (_, archiveBytes, expectedType) => {
    expect(await getFailure(archiveBytes)).toEqual({ type: expectedType });
  });

  it('rejects a backup.json over 100 MB before unpacking', async () => {
    declareEntrySizes({ 'backup.json': 100_000_001 });
    expect(await getFailure()).toEqual({ type: 'documentTooLarge', byteCount: 100_000_001 });
    expect(context.archiver.unzipArchive).not.toHaveBeenCalled();
  });

  it('rejects an archive larger than the free space before unpacking', async () => {
    declareEntrySizes({ 'backup.json': 1000, 'photos/a.jpg': 50_000 });
    jest.spyOn(context.fileStore, 'getFreeByteCount').mockReturnValue(52_000);
    expect(await getFailure()).toEqual({
      type: 'insufficientSpace',
      requiredByteCount: 54_000,
      freeByteCount: 52_000,
    });
    expect(context.archiver.unzipArchive).not.toHaveBeenCalled();
  });

  it('deletes the files of a rejected backup', async () => {
    document.tables.venues = [];
    await getFailure();
    expect(context.fileStore.listFileUris('file:///')).toEqual([]);
  });
});

describe('document validation', () => {
  it.each(['', '{"schemaVersion":1,', 'null', '[]', '{}'])('rejects the text %j', async (text) => {
    expect(await getFailure(zipFiles({ 'backup.json': text }))).toEqual({
      type: 'invalidDocument',
    });
  });

  it.each([0, 1.5, '1', null])('rejects schemaVersion %j', async (schemaVersion) => {
    document.schemaVersion = schemaVersion;
    expect(await getFailure()).toEqual({ type: 'invalidDocument' });
  });

  it('reports a newer version whatever its structure', async () => {
    document = { schemaVersion: 99 };
    expect(await getFailure()).toEqual({ type: 'newerVersion', schemaVersion: 99 });
  });

  it('rejects a missing table', async () => {
    delete document.tables.ideaEntries;
    expect(await getFailure()).toEqual({ type: 'missingTable', tableName: 'ideaEntries' });
  });

  it('rejects an unknown table', async () => {
    document.tables.boats = [];
    expect(await getFailure()).toEqual({ type: 'unknownTable', tableName: 'boats' });
  });

  it('rejects an invalid setting', async () => {
    document.settings = { defaultWrapM: 11 };
    expect(await getFailure()).toEqual({ type: 'invalidSettings' });
  });
});

describe('row validation', () => {
  it.each([
    ['weightKg', 60.01],
    ['weightKg', '12.5'],
    ['weightKg', undefined],
    ['rodNo', 1.5],
    ['released', 1],
    ['species', 'pike'],
    ['species', null],
    ['at', '2026-02-30T09:00:00+02:00'],
    ['note', ''],
    ['note', ['text']],
    ['photoPath', '../SQLite/markerline.db'],
    ['photoPath', 'photos/tench.svg'],
    ['unknownColumn', 1],
  ])('rejects a catch whose %s is %j', async (columnName, value) => {
    document.tables.catches[1][columnName] = value;
    expect(await getFailure()).toEqual({
      type: 'invalidRow',
      tableName: 'catches',
      rowIndex: 1,
      columnName,
    });
  });

  it('rejects a row that is not an object', async () => {
    document.tables.catches.push(null);
    expect(await getFailure()).toMatchObject({ type: 'invalidRow', rowIndex: 2 });
  });

  it('rejects an endAt before startAt that is valid in another session', async () => {
    const [endedSession, laterSession] = document.tables.sessions;
    Object.assign(laterSession, { status: 'ended', endAt: endedSession.endAt });
    expect(await getFailure()).toMatchObject({
      tableName: 'sessions',
      rowIndex: 1,
      columnName: 'endAt',
    });
  });

  it('rejects a duplicate id', async () => {
    document.tables.catches[1].id = document.tables.catches[0].id;
    expect(await getFailure()).toEqual({ type: 'duplicateId', tableName: 'catches', rowIndex: 1 });
  });

  it.each([
    ['swims', 'venueId', 'venues'],
    ['readings', 'swimId', 'swims'],
    ['ideaEntries', 'sessionId', 'sessions'],
    ['catches', 'hotspotId', 'hotspots'],
    ['rigEntries', 'rigTemplateId', 'rigTemplates'],
  ])('rejects a dangling %s.%s', async (tableName, columnName, parentTableName) => {
    document.tables[tableName][0][columnName] = 'missing-id';
    expect(await getFailure()).toEqual({
      type: 'danglingReference',
      tableName,
      rowIndex: 0,
      parentTableName,
    });
  });

  it('rejects a second active session', async () => {
    Object.assign(document.tables.sessions[0], { status: 'active', endAt: null });
    expect(await getFailure()).toEqual({ type: 'multipleActiveSessions' });
  });

  it('accepts 500 readings in a swim', async () => {
    setReadingCount(500);
    expect(await getFailure()).toBeNull();
  });

  it('rejects 501 readings in a swim', async () => {
    setReadingCount(501);
    expect(await getFailure()).toEqual({
      type: 'tooManyReadings',
      swimName: 'Peg 4',
      readingCount: 501,
    });
  });

  it('accepts an entry outside its session, which a clock change can cause', async () => {
    document.tables.catches[0].at = '2020-01-01T00:00:00Z';
    expect(await getFailure()).toBeNull();
  });
});
