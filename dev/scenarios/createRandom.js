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
    // The state does not repeat within a period, so neither does an id.
    nextId() {
      nextFraction();
      return `${state.toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;
    },
    nextBoolean: probability => nextFraction() < probability,
    pickItem: items => items[nextInteger(0, items.length - 1)],
  };
}
