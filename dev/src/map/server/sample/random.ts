/** Returns a number from `min` up to `max`. */
export type Random = (min?: number, max?: number) => number;

const MODULUS = 2 ** 31 - 1;

/** The Park-Miller generator, so that every run draws the same map. */
export function createRandom(seed: number): Random {
  let state = seed;
  return (min = 0, max = 1) => {
    state = (state * 48_271) % MODULUS;
    return min + ((max - min) * state) / MODULUS;
  };
}
