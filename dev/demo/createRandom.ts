/** A deterministic linear congruential generator. */
export function createRandom(seed: number) {
  let state = seed;

  function getNumber(min: number, max: number): number {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  }

  return {
    getNumber,
    getInteger: (min: number, max: number) => Math.floor(getNumber(min, max + 1)),
    pickItem: <Item>(items: readonly Item[]) => items[Math.floor(getNumber(0, items.length))],
  };
}

export type Random = ReturnType<typeof createRandom>;
