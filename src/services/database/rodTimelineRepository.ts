import type { SetupDimension } from '../../domain/analysis/catchSelection';
import type { RodTimeline } from '../../domain/analysis/getRodTotals';
import { groupBy } from '../../domain/collections/groupBy';
import {
  ENTRY_TABLE_NAMES,
  sortChronologically,
  type EntryKind,
  type TimelineEntry,
} from '../../domain/entries/timeline';
import { getRodNumber, listRodNumbersInUse } from '../../domain/rods/getRodState';
import type { SessionInterval } from './analysisRepository';
import type { Database } from './Database';
import { queryRows } from './rows';

const ENTRY_KINDS_BY_DIMENSION: Record<SetupDimension, EntryKind[]> = {
  bait: ['rod', 'catch', 'bait'],
  rig: ['rod', 'catch', 'rig'],
  hotspot: ['rod', 'catch'],
};

/** Every rod of `sessions`, with the entries that affect its totals for `dimension`. */
export function listRodTimelines(
  database: Database,
  sessions: readonly SessionInterval[],
  dimension: SetupDimension,
): RodTimeline[] {
  const sessionIdsJson = JSON.stringify(sessions.map(({ id }) => id));
  const entries = ENTRY_KINDS_BY_DIMENSION[dimension].flatMap((kind): TimelineEntry[] => {
    const tableName = ENTRY_TABLE_NAMES[kind];
    return queryRows<typeof tableName, TimelineEntry>(
      database,
      tableName,
      `SELECT *, ? AS kind FROM ${tableName}
       WHERE rodNo IS NOT NULL AND sessionId IN (SELECT value FROM json_each(?))`,
      [kind, sessionIdsJson],
    );
  });
  const entriesBySessionId = groupBy(entries, ({ sessionId }) => sessionId);
  return sessions.flatMap((session) => {
    const timeline = sortChronologically(entriesBySessionId.get(session.id) ?? []);
    return listRodNumbersInUse(timeline).map((rodNo) => ({
      session,
      rodNo,
      entries: timeline.filter((entry) => getRodNumber(entry) === rodNo),
    }));
  });
}
