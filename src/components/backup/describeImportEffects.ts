import { getTotalRowCount } from '../../domain/backup/diaryCounts';
import { formatCount } from '../../domain/text/formatCount';
import { joinParts } from '../../domain/text/joinParts';
import type { DiscardedRows } from '../../services/backup/findDiscardedRows';
import type { MissingPhotoCounts } from '../../services/backup/resolveMissingPhotos';

/** Returns null when the import deletes no row. */
export function describeDiscardedRows({ rowCounts, hasNewerRows }: DiscardedRows): string | null {
  const totalCount = getTotalRowCount(rowCounts);
  if (totalCount === 0) return null;

  const { sessions: sessionCount, catches: catchCount } = rowCounts;
  const examples = joinParts(
    [
      sessionCount > 0 && formatCount(sessionCount, 'session'),
      catchCount > 0 && formatCount(catchCount, 'catch', 'catches'),
    ],
    ' and ',
  );
  const summary = hasNewerRows
    ? 'This phone has newer entries than the backup.'
    : 'This phone has entries that are not in the backup.';
  const loss = joinParts([formatCount(totalCount, 'entry', 'entries'), examples], ', including ');
  return `${summary} Importing deletes ${loss}.`;
}

/** Returns null when the archive has every photo. */
export function describeMissingPhotos({
  retainedCount,
  lostCount,
}: MissingPhotoCounts): string | null {
  if (retainedCount + lostCount === 0) return null;
  return joinParts(
    [
      `The backup is missing ${formatCount(retainedCount + lostCount, 'photo')}.`,
      retainedCount > 0 &&
        `${formatCount(retainedCount, 'catch', 'catches')} will keep the photo on this phone.`,
      lostCount > 0 && `${formatCount(lostCount, 'catch', 'catches')} will have no photo.`,
    ],
    ' ',
  );
}
