import { SPECIES_LABELS } from '../../data/species';
import { formatCount } from '../../domain/text/formatCount';
import { joinParts } from '../../domain/text/joinParts';
import { formatDate } from '../../domain/time/formatTime';
import { useDiaryQuery } from '../../hooks/useDiaryQuery';
import type { Database } from '../../services/database/Database';
import { findRow } from '../../services/database/rows';
import { Notice } from '../ui/Notice';

const MAX_NAMED_CATCH_COUNT = 3;

function findCatches(database: Database, catchIds: readonly string[]) {
  return catchIds.flatMap((catchId) => findRow(database, 'catches', catchId) ?? []);
}

export function OmittedPhotosNotice({ catchIds }: { catchIds: readonly string[] }) {
  const namedCatches = useDiaryQuery(findCatches, catchIds.slice(0, MAX_NAMED_CATCH_COUNT));
  const names = namedCatches.map(
    ({ species, at }) => `${SPECIES_LABELS[species]} (${formatDate(at)})`,
  );
  const unnamedCount = catchIds.length - names.length;
  const nameList = joinParts(
    [names.join(', '), unnamedCount > 0 && `${unnamedCount} more`],
    ' and ',
  );
  return (
    <Notice
      accent="highlight"
      icon="image-off-outline"
      message={`Left out ${formatCount(catchIds.length, 'photo')} that could not be read: ${nameList}. Everything else is in the backup.`}
    />
  );
}
