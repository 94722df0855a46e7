import { containsText } from '../text/normalizeText';
import type { IdeaEntry } from './ideaEntry';

/** The names are null for an idea without a session. */
export interface IdeaWithLocation extends IdeaEntry {
  venueName: string | null;
  swimName: string | null;
}

/** The ideas whose text, venue or swim contains each word of `searchText`, in any order. */
export function searchIdeas(
  ideas: readonly IdeaWithLocation[],
  searchText: string,
): IdeaWithLocation[] {
  const words = searchText.match(/\S+/g) ?? [];
  return ideas.filter(({ text, venueName, swimName }) =>
    words.every((word) =>
      [text, venueName, swimName].some((value) => value !== null && containsText(value, word)),
    ),
  );
}
