import { groupBy } from '../collections/groupBy';
import type { Diary } from '../diary/diary';
import { MAX_READINGS_PER_SWIM } from '../readings/reading';
import { BackupError } from './BackupError';

/** Throws BackupError for a second active session, or a swim above MAX_READINGS_PER_SWIM. */
export function assertDiaryLimits({ sessions, swims, readings }: Diary): void {
  if (sessions.filter(({ status }) => status === 'active').length > 1) {
    throw new BackupError({ type: 'multipleActiveSessions' });
  }

  const readingsBySwimId = groupBy(readings, ({ swimId }) => swimId);
  for (const swim of swims) {
    const readingCount = readingsBySwimId.get(swim.id)?.length ?? 0;
    if (readingCount > MAX_READINGS_PER_SWIM) {
      throw new BackupError({ type: 'tooManyReadings', swimName: swim.name, readingCount });
    }
  }
}
