import type { Timeline } from '../entries/timeline';
import type { WeatherEntry } from '../entries/weatherEntry';
import type { Hotspot } from '../hotspots/hotspot';
import { getSum } from '../numbers/getSum';
import { getSessionTotals, type SessionTotals } from '../session/getSessionTotals';
import type { Session } from '../session/session';
import { deduplicateTexts } from '../text/normalizeText';
import { getTextCategory } from './categories';
import { groupTotals, MISSING_VALUE, type CatchGroup, type Categorizer } from './groupTotals';

export interface SessionSummary {
  totals: SessionTotals;
  feedingCount: number;
  /** The sum of the quantities that were entered. */
  feedKg: number;
  feedNames: string[];
  /** Each list includes what was fished without a catch. */
  baitGroups: CatchGroup[];
  rigGroups: CatchGroup[];
  hotspotGroups: CatchGroup[];
  /** Oldest first. */
  weatherEntries: WeatherEntry[];
}

/** `caughtValues` has one value for each catch; `fishedValues` adds values with no fish. */
function groupValues(
  caughtValues: readonly (string | null)[],
  fishedValues: readonly string[],
  getCategory: Categorizer,
): CatchGroup[] {
  const caughtTotals = caughtValues.map((value) => ({
    value: value ?? MISSING_VALUE,
    fishCount: 1,
  }));
  return groupTotals([...caughtTotals, ...fishedValues.map((value) => ({ value }))], getCategory);
}

export function summarizeSession(
  session: Session,
  timeline: Timeline,
  hotspots: readonly Hotspot[],
): SessionSummary {
  const catches = timeline.filter((entry) => entry.kind === 'catch');
  const feedings = timeline.filter((entry) => entry.kind === 'feeding');
  const categoriesByHotspotId = new Map(
    hotspots.map(({ id, label }) => [id, { key: id, labels: [label] }]),
  );
  return {
    totals: getSessionTotals(session, timeline),
    feedingCount: feedings.length,
    feedKg: getSum(feedings.map(({ quantityKg }) => quantityKg ?? 0)),
    feedNames: deduplicateTexts(feedings.map(({ baitDesc }) => baitDesc)),
    baitGroups: groupValues(
      catches.map(({ bait }) => bait),
      timeline.flatMap((entry) => (entry.kind === 'bait' ? entry.bait : [])),
      getTextCategory,
    ),
    rigGroups: groupValues(
      catches.map(({ rig }) => rig),
      timeline.flatMap((entry) => (entry.kind === 'rig' ? entry.rigName : [])),
      getTextCategory,
    ),
    hotspotGroups: groupValues(
      catches.map(({ hotspotId }) => hotspotId),
      timeline.flatMap((entry) => (entry.kind === 'rod' ? (entry.hotspotId ?? []) : [])),
      (hotspotId) => categoriesByHotspotId.get(hotspotId) ?? null,
    ),
    weatherEntries: timeline.filter((entry) => entry.kind === 'weather'),
  };
}
