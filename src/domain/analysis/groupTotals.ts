import { groupBy } from '../collections/groupBy';
import { getSum } from '../numbers/getSum';
import { normalizeText } from '../text/normalizeText';

/** The value of a dimension that a catch or a rod has no record of. */
export const MISSING_VALUE = '';

/** The figures of one stored value of a dimension, such as one spelling of a bait. */
export interface ValueTotal {
  value: string;
  fishCount?: number;
  lostCount?: number;
  durationMs?: number;
}

export interface Category {
  /** Values with the same key form one group. */
  key: string;
  /** From the shortest to the most specific. A group takes the first that no other group has. */
  labels: string[];
}

/** Returns null for a value that belongs to no category. */
export type Categorizer = (value: string) => Category | null;

export interface CatchGroup {
  /** Null for the group of the values that belong to no category. */
  key: string | null;
  label: string;
  values: string[];
  fishCount: number;
  lostCount: number;
  durationMs: number;
}

const MISSING_CATEGORY = { key: null, labels: ['Not recorded'] };

function sumFigure(
  totals: readonly ValueTotal[],
  name: Exclude<keyof ValueTotal, 'value'>,
): number {
  return getSum(totals.map((total) => total[name] ?? 0));
}

/** Returns one label for each list of `labelLists`. */
function selectDistinctLabels(labelLists: readonly string[][]): string[] {
  const labelsByKey = groupBy(labelLists.flat(), normalizeText);
  const isUnique = (label: string) => labelsByKey.get(normalizeText(label))?.length === 1;
  return labelLists.map((labels) => labels.find(isUnique) ?? labels[labels.length - 1]);
}

/** Orders `groups` by descending score, with the "Not recorded" group last. */
export function rankGroups(
  groups: readonly CatchGroup[],
  getScore: (group: CatchGroup) => number,
): CatchGroup[] {
  return [...groups].sort(
    (a, b) => Number(a.key === null) - Number(b.key === null) || getScore(b) - getScore(a),
  );
}

/** Merges `totals` by category, most fish first. The value with the most fish labels its group. */
export function groupTotals(totals: readonly ValueTotal[], getCategory: Categorizer): CatchGroup[] {
  const bucketsByKey = new Map<string | null, { labels: string[]; members: ValueTotal[] }>();
  for (const total of [...totals].sort((a, b) => (b.fishCount ?? 0) - (a.fishCount ?? 0))) {
    const { key, labels } = getCategory(total.value) ?? MISSING_CATEGORY;
    const bucket = bucketsByKey.get(key) ?? { labels, members: [] };
    bucket.members.push(total);
    bucketsByKey.set(key, bucket);
  }

  const labels = selectDistinctLabels([...bucketsByKey.values()].map((bucket) => bucket.labels));
  const groups = [...bucketsByKey].map(([key, { members }], index) => ({
    key,
    label: labels[index],
    values: [...new Set(members.map(({ value }) => value))],
    fishCount: sumFigure(members, 'fishCount'),
    lostCount: sumFigure(members, 'lostCount'),
    durationMs: sumFigure(members, 'durationMs'),
  }));
  return rankGroups(groups, ({ fishCount }) => fishCount);
}

/** The groups that tie for the most fish. "Not recorded" is never one of them. */
export function listBestGroups(groups: readonly CatchGroup[]): CatchGroup[] {
  const candidates = groups.filter(({ key }) => key !== null);
  const maxFishCount = Math.max(...candidates.map(({ fishCount }) => fishCount));
  return candidates.filter(({ fishCount }) => fishCount === maxFishCount);
}

export function hasRecordedGroup(groups: readonly CatchGroup[]): boolean {
  return groups.some(({ key }) => key !== null);
}
