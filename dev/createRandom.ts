const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const WARM_UP_COUNT = 10;

/** A seeded generator (Park-Miller), for data and scenarios that repeat. */
export function createRandom(seed: number) {
  let state = (seed % (MODULUS - 1)) + 1;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Both bounds are inclusive. */
  function getInteger(min: number, max: number): number {
    return min + Math.floor(getFraction() * (max - min + 1));
  }

  // Neighboring seeds give similar first values.
  Array.from({ length: WARM_UP_COUNT }, getFraction);

  return {
    getFraction,
    getInteger,
    getBoolean: (probability: number) => getFraction() < probability,
    pickItem: <Item>(items: readonly Item[]) =>
      items[getInteger(0, items.length - 1)]!,
  };
}

export type Random = ReturnType<typeof createRandom>;
