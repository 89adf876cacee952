function compareValues(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

/**
 * Returns a stable ascending copy of `items`. Later `keyGetters` break ties.
 * Keys are compared with `<`, which is far faster than `localeCompare` on Hermes.
 */
export function sortBy(items, ...keyGetters) {
  return [...items].sort((left, right) => {
    for (let index = 0; index < keyGetters.length; index += 1) {
      const getKey = keyGetters[index];
      const order = compareValues(getKey(left), getKey(right));
      if (order !== 0) {
        return order;
      }
    }
    return 0;
  });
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
