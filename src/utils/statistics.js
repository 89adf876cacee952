export function calculateSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the arithmetic mean, or null when `values` is empty. */
export function calculateMean(values) {
  return values.length === 0 ? null : calculateSum(values) / values.length;
}

/** Returns `count / total` as a whole percentage, or null when `total` is 0. */
export function calculatePercentage(count, total) {
  return total === 0 ? null : Math.round((100 * count) / total);
}
