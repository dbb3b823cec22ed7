const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a Park-Miller generator of numbers in (0, 1). `seed` is a positive integer. */
export function createRandom(seed: number): () => number {
  let state = seed;
  const getRandom = (): number => (state = (state * MULTIPLIER) % MODULUS) / MODULUS;
  // The first outputs of a small seed are near 0.
  for (let index = 0; index < 3; index++) getRandom();
  return getRandom;
}
