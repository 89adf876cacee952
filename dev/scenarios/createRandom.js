const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** A seeded Lehmer generator, so that a scenario is the same on every run. */
export function createRandom(seed) {
  let state = seed;

  function nextFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  /** Returns an integer from `min` through `max`. */
  function nextInteger(min, max) {
    return min + Math.floor(nextFraction() * (max - min + 1));
  }

  return {
    nextInteger,
    nextBoolean: probability => nextFraction() < probability,
    pickItem: items => items[nextInteger(0, items.length - 1)],
  };
}
