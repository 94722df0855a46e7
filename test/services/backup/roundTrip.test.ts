import fc from 'fast-check';

import { createLargeDiary } from '../../../dev/demo/createDemoSeed';
import { DEFAULT_SETTINGS, settingsSchema } from '../../../src/domain/settings/settings';
import { createFakeClock } from '../../fakes/createFakeClock';
import {
  createBackupContext,
  exportArchive,
  getDiarySnapshot,
  importArchive,
} from '../../support/backupOperations';
import { PHOTO_DIRECTORY_URI } from '../../support/catchPhotos';
import { TEST_NOW } from '../../support/createTestServices';
import { createValuesArbitrary, diaryArbitrary } from '../../support/diaryArbitrary';

async function expectRoundTrip(source) {
  const expectedSnapshot = getDiarySnapshot(source);
  expectedSnapshot.settings.lastExportAt = TEST_NOW;
  const destination = await createBackupContext();

  await importArchive(destination, await exportArchive(source));

  expect(getDiarySnapshot(destination)).toEqual(expectedSnapshot);
}

/** The catch at each index gets the bytes at that index of `photos`, if there are any. */
async function createContextWithPhotos(diary, settings, photos) {
  const catches = diary.catches.map((fishCatch, index) => ({
    ...fishCatch,
    photoPath: photos[index] ? `${index}.jpg` : null,
  }));
  const context = await createBackupContext({ diary: { ...diary, catches }, settings });
  catches.forEach(({ photoPath }, index) => {
    if (photoPath) context.fileStore.writeBytes(PHOTO_DIRECTORY_URI + photoPath, photos[index]);
  });
  return context;
}

describe('export then import', () => {
  it('returns the same rows, settings and photo bytes for generated diaries', async () => {
    const property = fc.asyncProperty(
      diaryArbitrary,
      createValuesArbitrary(settingsSchema, DEFAULT_SETTINGS),
      fc.array(fc.option(fc.uint8Array())),
      async (diary, settings, photos) =>
        expectRoundTrip(await createContextWithPhotos(diary, settings, photos)),
    );
    await fc.assert(property, { seed: 2027, numRuns: 40 });
  });

  it('returns an empty diary', async () => {
    await expectRoundTrip(await createBackupContext({}));
  });

  it('keeps the insertion order of tables that span several pages', async () => {
    const diary = createLargeDiary(createFakeClock(TEST_NOW), 3000);
    await expectRoundTrip(await createBackupContext({ diary }));
  });
});
