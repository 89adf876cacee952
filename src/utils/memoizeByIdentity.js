/** Caches `computeValue(source)` for as long as the immutable object `source` is alive. */
export function memoizeByIdentity(computeValue) {
  const cache = new WeakMap();
  return source => {
    if (!cache.has(source)) {
      cache.set(source, computeValue(source));
    }
    return cache.get(source);
  };
}
