export type Random = ReturnType<typeof createRandom>;

/** A repeatable sequence (Park and Miller's generator). */
export function createRandom(seed: number) {
  const MODULUS = 2 ** 31 - 1;
  let state = (Math.abs(Math.imul(seed, 0x9e3779b1)) % (MODULUS - 1)) + 1;
  const next = () => (state = (state * 48271) % MODULUS) / MODULUS;
  return {
    chance: (share: number) => next() < share,
    between: (low: number, high: number) => low + next() * (high - low),
    pick<Item>(items: readonly Item[]): Item {
      const item = items[Math.floor(next() * items.length)];
      if (item === undefined) throw new Error('There is nothing to pick from');
      return item;
    },
  };
}
