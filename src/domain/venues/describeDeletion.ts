import { formatCount } from '../text/formatCount';
import { joinParts } from '../text/joinParts';

/** The rows that the delete of a venue or swim cascades to. */
export interface DependentCounts {
  swimCount: number;
  readingCount: number;
  hotspotCount: number;
  sessionCount: number;
  activeSessionCount: number;
  catchCount: number;
  photoCount: number;
}

/** "a", "a and b" or "a, b and c". */
function formatList(items: readonly string[]): string {
  return joinParts([items.slice(0, -1).join(', '), items.at(-1)], ' and ');
}

/** The confirmation text for deleting the venue or swim called `name`. */
export function describeDeletion(name: string, counts: DependentCounts): string {
  const { swimCount, readingCount, hotspotCount, sessionCount, catchCount, photoCount } = counts;
  const dependents = [
    swimCount > 0 && formatCount(swimCount, 'swim'),
    readingCount > 0 && formatCount(readingCount, 'reading'),
    hotspotCount > 0 && formatCount(hotspotCount, 'hotspot'),
    sessionCount > 0 && formatCount(sessionCount, 'session'),
    catchCount > 0 && formatCount(catchCount, 'catch', 'catches'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ].filter((text) => text !== false);

  return joinParts(
    [
      dependents.length === 0
        ? `Nothing has been logged at ${name}.`
        : `${name} will be deleted with its ${formatList(dependents)}.`,
      counts.activeSessionCount > 0 && 'That includes the session you are fishing now.',
      'This cannot be undone.',
    ],
    ' ',
  );
}
