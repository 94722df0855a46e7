import type { SetupDimension } from '../../domain/analysis/catchSelection';
import type { RodTimeline } from '../../domain/analysis/getRodTotals';
import {
  ENTRY_TABLE_NAMES,
  sortChronologically,
  type EntryKind,
  type TimelineEntry,
} from '../../domain/entries/timeline';
import { getRodNumber, listRodNumbersInUse } from '../../domain/rods/getRodState';
import type { SessionTimes } from './analysisRepository';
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
  sessions: readonly SessionTimes[],
  dimension: SetupDimension,
): RodTimeline[] {
  const sessionIdsJson = JSON.stringify(sessions.map(({ id }) => id));
  const entriesBySessionId = new Map<string | null, TimelineEntry[]>(
    sessions.map(({ id }) => [id, []]),
  );
  for (const kind of ENTRY_KINDS_BY_DIMENSION[dimension]) {
    const tableName = ENTRY_TABLE_NAMES[kind];
    const entries = queryRows<typeof tableName, TimelineEntry>(
      database,
      tableName,
      `SELECT *, ? AS kind FROM ${tableName}
       WHERE rodNo IS NOT NULL AND sessionId IN (SELECT value FROM json_each(?))`,
      [kind, sessionIdsJson],
    );
    for (const entry of entries) entriesBySessionId.get(entry.sessionId)?.push(entry);
  }
  return sessions.flatMap((session) => {
    const timeline = sortChronologically(entriesBySessionId.get(session.id) ?? []);
    return listRodNumbersInUse(timeline).map((rodNo) => ({
      session,
      rodNo,
      entries: timeline.filter((entry) => getRodNumber(entry) === rodNo),
    }));
  });
}
