/** Keys are compared with `<`, which is far faster than `localeCompare` on Hermes. */
function createComparator(keyGetters) {
  return (left, right) => {
    for (let index = 0; index < keyGetters.length; index += 1) {
      const leftKey = keyGetters[index](left);
      const rightKey = keyGetters[index](right);
      if (leftKey !== rightKey) {
        return leftKey < rightKey ? -1 : 1;
      }
    }
    return 0;
  };
}

/** Returns a stable ascending copy of `items`. Later `keyGetters` break ties. */
export function sortBy(items, ...keyGetters) {
  return [...items].sort(createComparator(keyGetters));
}

/** Returns the first `count` items of `sortBy` in one pass, for a small `count`. */
export function takeSmallest(items, count, ...keyGetters) {
  const compareItems = createComparator(keyGetters);
  return items.reduce(
    (smallest, item) =>
      smallest.length < count || compareItems(item, smallest[count - 1]) < 0
        ? [...smallest, item].sort(compareItems).slice(0, count)
        : smallest,
    [],
  );
}

/** Returns a descending copy of `items`. Of two equal items, the later comes first. */
export function sortByDescending(items, ...keyGetters) {
  return sortBy(items, ...keyGetters).reverse();
}

/** Returns a Map from `getKey(item)` to the items with that key, in input order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns `items` without `item` if it is present, otherwise with `item` appended. */
export function toggleItem(items, item) {
  return items.includes(item)
    ? items.filter(candidate => candidate !== item)
    : [...items, item];
}
