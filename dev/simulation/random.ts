/** Returns numbers from 0 (inclusive) to 1 (exclusive). */
export type Random = () => number;

/** A Weyl sequence through an integer hash, so that adjacent seeds give unrelated sequences. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x2c1b3c6d);
  return () => {
    state = (state + 0x9e3779b9) | 0;
    let hash = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    hash = Math.imul(hash ^ (hash >>> 15), 0x735a2d97);
    return ((hash ^ (hash >>> 15)) >>> 0) / 2 ** 32;
  };
}

export function drawUniform(random: Random, min: number, max: number): number {
  return min + (max - min) * random();
}

export function drawItem<Item>(random: Random, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)];
}

export function drawGaussian(random: Random): number {
  return Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
}
