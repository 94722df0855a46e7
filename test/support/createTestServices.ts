import { randomUUID } from 'node:crypto';

import { createFakeClock } from '../fakes/createFakeClock';
import { createFakePhotoPicker } from '../fakes/createFakePhotoPicker';
import { createMemoryArchiver } from '../fakes/createMemoryArchiver';
import { createMemoryFileStore } from '../fakes/createMemoryFileStore';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import { createTestDatabase } from './createTestDatabase';

export const TEST_NOW = '2027-06-01T15:00:00+02:00';

/** A migrated empty database, empty files, and a clock stopped at TEST_NOW. */
export function createTestServices() {
  const fileStore = createMemoryFileStore();
  return {
    database: createTestDatabase(),
    fileStore,
    archiver: createMemoryArchiver(fileStore),
    photoPicker: createFakePhotoPicker(fileStore),
    documentPicker: { pickDocument: jest.fn().mockResolvedValue(null) },
    shareSheet: { shareArchive: jest.fn().mockResolvedValue(undefined) },
    DateTimePicker: FakeDateTimePicker,
    clock: createFakeClock(TEST_NOW),
    createId: () => randomUUID(),
  };
}
