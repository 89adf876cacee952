// Bulk writes that bypass the stores. Call `reloadStores` on a running runtime afterwards.
import { groupBy } from '../utils/arrays';

/**
 * Returns `[{ key, records }]`, one item per storage key. `collections` maps
 * collection names to validated records.
 */
export function splitIntoPartitions(collections, collectionDefinitions) {
  return Object.entries(collections).flatMap(([name, allRecords]) => {
    const { getPartitionKey } = collectionDefinitions[name];
    return [...groupBy(allRecords, getPartitionKey)].map(
      ([partitionKey, records]) => ({
        key: `${name}/${partitionKey}`,
        records,
      }),
    );
  });
}

/** `target` is a database or its next generation. */
export function writePartition(target, { key, records }) {
  target.writeText(key, JSON.stringify(records));
}
