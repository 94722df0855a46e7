/** Returns a key that is equal for texts that differ only in letter case or white space. */
export function normalizeText(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, '').toLowerCase();
}

/** Keeps the first spelling of each text, in input order. */
export function deduplicateTexts(texts: readonly string[]): string[] {
  const textsByKey = new Map<string, string>();
  for (const text of texts) {
    const key = normalizeText(text);
    if (!textsByKey.has(key)) textsByKey.set(key, text);
  }
  return [...textsByKey.values()];
}

export function containsText(text: string, searchText: string): boolean {
  return normalizeText(text).includes(normalizeText(searchText));
}
