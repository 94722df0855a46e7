/** Equivalent to ES2024's Map.groupBy. Keys and the items of each group keep their input order. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groupsByKey = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupsByKey.get(key);
    if (group) group.push(item);
    else groupsByKey.set(key, [item]);
  }
  return groupsByKey;
}
