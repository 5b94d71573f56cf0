export interface Random {
  /** Uniform in [min, max). */
  getUniform(min?: number, max?: number): number;
  /** Uniform integer in [min, max]. */
  getInteger(min: number, max: number): number;
  /** Normal with mean 0 and standard deviation 1. */
  getGaussian(): number;
  pickItem<Item>(items: readonly Item[]): Item;
}

/** A seeded generator (SplitMix32) for simulations, sample data and training. */
export function createRandom(seed: number): Random {
  let state = seed;
  function getUniform(min = 0, max = 1): number {
    state = (state + 0x9e3779b9) | 0;
    let bits = Math.imul(state ^ (state >>> 16), 0x21f0aaad);
    bits = Math.imul(bits ^ (bits >>> 15), 0x735a2d97);
    return min + (((bits ^ (bits >>> 15)) >>> 0) / 2 ** 32) * (max - min);
  }
  return {
    getUniform,
    getInteger: (min, max) => Math.floor(getUniform(min, max + 1)),
    getGaussian: () =>
      Math.sqrt(-2 * Math.log(1 - getUniform())) * Math.cos(2 * Math.PI * getUniform()),
    pickItem: items => items[Math.floor(getUniform(0, items.length))],
  };
}
