import { COMMON_BAITS } from '../data/baits';
import type { Discipline } from '../domain/session/session';
import { deduplicateTexts } from '../domain/text/normalizeText';
import { listRecentBaits } from '../services/database/suggestionRepository';
import { useDiaryQuery } from './useDiaryQuery';

/** The angler's earlier hookbaits, then the common ones for `discipline`. */
export function useBaitSuggestions(discipline: Discipline): string[] {
  const recentBaits = useDiaryQuery(listRecentBaits, discipline);
  return deduplicateTexts([...recentBaits, ...COMMON_BAITS[discipline]]);
}
