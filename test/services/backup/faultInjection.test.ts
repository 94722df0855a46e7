import { deleteRow } from '../../../src/services/database/rows';
import { zipFiles } from '../../support/backupArchives';
import {
  createBackupContext,
  getDiarySnapshot,
  importArchive,
} from '../../support/backupOperations';
import { createSampleSeed } from '../../support/createSampleSeed';
import { FAULT_MODES, runWithEachFault } from '../../support/injectFault';

/** Has the ids and photo names of the sample backup, with other contents. */
function createConflictingContext() {
  const { diary } = createSampleSeed();
  diary.venues[0].name = 'Old Pit';
  diary.rodEvents = [];
  return createBackupContext({ diary, photos: { 'mirror.svg': 'old 1', 'tench.svg': 'old 2' } });
}

function getDistinctSnapshots(runs) {
  const serializedSnapshots = runs.map((services) => JSON.stringify(getDiarySnapshot(services)));
  return [...new Set(serializedSnapshots)].map((text) => JSON.parse(text));
}

describe.each(FAULT_MODES)(
  'after a fault of mode %s in each operation and a restart',
  (faultMode) => {
    it('an import leaves wholly the old diary or wholly the new one', async () => {
      const oldSnapshot = getDiarySnapshot(await createConflictingContext());
      const newSnapshot = getDiarySnapshot(await createBackupContext());

      const runs = await runWithEachFault(
        createConflictingContext,
        (services, stores) => importArchive({ ...services, ...stores }, zipFiles()),
        faultMode,
      );

      expect(getDistinctSnapshots(runs)).toEqual([oldSnapshot, newSnapshot]);
    });

    it('a cascade delete removes all of a venue or none of it', async () => {
      const oldSnapshot = getDiarySnapshot(await createBackupContext());
      const { diary, settings } = createSampleSeed();
      const unrelatedRows = { rigTemplates: diary.rigTemplates, ideaEntries: diary.ideaEntries };
      const newSnapshot = getDiarySnapshot(
        await createBackupContext({ diary: unrelatedRows, settings }),
      );

      const runs = await runWithEachFault(
        createBackupContext,
        async (_, { writeDiary, photoStore }) => {
          writeDiary((database) => deleteRow(database, 'venues', 'venues-1'));
          await photoStore.deleteUnreferencedPhotos();
        },
        faultMode,
      );

      expect(getDistinctSnapshots(runs)).toEqual([oldSnapshot, newSnapshot]);
    });
  },
);

describe('an import that reports a failure', () => {
  it('has not changed the diary', async () => {
    const oldSnapshot = getDiarySnapshot(await createConflictingContext());
    const failedRuns = [];

    await runWithEachFault(createConflictingContext, (services, stores) =>
      importArchive({ ...services, ...stores }, zipFiles()).catch(() => failedRuns.push(services)),
    );

    expect(getDistinctSnapshots(failedRuns)).toEqual([oldSnapshot]);
  });
});
