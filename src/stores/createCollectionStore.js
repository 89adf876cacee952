import { createStore } from 'zustand/vanilla';
import { toggleItem } from '../utils/arrays';
import { createPartitionCache } from './createPartitionCache';

/** Returns `records` with `record` upserted, or with `id` removed when `record` is null. */
function applyChange(records, { id, record }) {
  if (!record) {
    return records.filter(candidate => candidate.id !== id);
  }
  const index = records.findIndex(candidate => candidate.id === id);
  const nextRecords = records.slice();
  nextRecords[index === -1 ? records.length : index] = record;
  return nextRecords;
}

/** A write-through store of records, kept as one JSON array per partition. */
export function createCollectionStore(
  { name, schema, getPartitionKey },
  { database, quarantine, transactionManager, readTracker },
) {
  function loadState() {
    return {
      cache: createPartitionCache({ name, schema, quarantine }),
      partitionKeys: database.listKeys(name),
    };
  }

  const store = createStore(loadState);

  function getCache() {
    return store.getState().cache;
  }

  /** Returns the keys of the stored partitions in ascending order. */
  function getPartitionKeys() {
    return readTracker.trackRead(() => store.getState().partitionKeys);
  }

  function getPartition(partitionKey) {
    return readTracker.trackRead(() => getCache().loadPartition(partitionKey));
  }

  /** Returns the record with `id`, parsing `partitionKeys` in order until it is found. */
  function findById(id, partitionKeys = [...getPartitionKeys()].reverse()) {
    const loadedKey = readTracker.trackRead(() =>
      getCache().findPartitionKey(id),
    );
    for (const partitionKey of loadedKey ? [loadedKey] : partitionKeys) {
      const match = getPartition(partitionKey).find(record => record.id === id);
      if (match) {
        return match;
      }
    }
    return undefined;
  }

  function submitChange(partitionKey, id, record) {
    transactionManager.submitChange(name, { partitionKey, id, record });
  }

  /**
   * Validates `values`, then inserts or replaces the record and returns it. A record can
   * change partition only from a loaded one, so never save the result of `peekPartition`.
   */
  function saveRecord(values) {
    const record = schema.parse(values);
    const partitionKey = getPartitionKey(record);
    const previousKey = getCache().findPartitionKey(record.id);
    transactionManager.runTransaction(() => {
      if (previousKey && previousKey !== partitionKey) {
        submitChange(previousKey, record.id, null);
      }
      submitChange(partitionKey, record.id, record);
    });
    return record;
  }

  function removeRecord(record) {
    const partitionKey =
      getCache().findPartitionKey(record.id) ?? getPartitionKey(record);
    submitChange(partitionKey, record.id, null);
  }

  function updateState(changedPartitions, changes) {
    let { partitionKeys } = store.getState();
    changedPartitions.forEach((records, key) => {
      const isStored = records.length > 0;
      if (isStored !== partitionKeys.includes(key)) {
        partitionKeys = toggleItem(partitionKeys, key).sort();
      }
    });
    getCache().updatePartitions(changedPartitions, changes);
    store.setState({ partitionKeys });
  }

  transactionManager.registerParticipant(name, changes => {
    const changedPartitions = new Map();
    for (const change of changes) {
      const records =
        changedPartitions.get(change.partitionKey) ??
        getCache().loadPartition(change.partitionKey);
      changedPartitions.set(change.partitionKey, applyChange(records, change));
    }
    return {
      entries: [...changedPartitions].map(([partitionKey, records]) => [
        `${name}/${partitionKey}`,
        records.length > 0 ? JSON.stringify(records) : null,
      ]),
      updateState: () => updateState(changedPartitions, changes),
    };
  });

  return {
    subscribe: store.subscribe,
    getPartitionKeys,
    getPartition,
    peekPartition: partitionKey => getCache().peekPartition(partitionKey),
    getAll: () => getPartitionKeys().flatMap(key => getPartition(key)),
    findById,
    findLoadedById: id => findById(id, []),
    saveRecord,
    removeRecord,
    removeInvalidRecords: () =>
      getCache().quarantineInvalidRecords().forEach(removeRecord),
    reloadState: () => store.setState(loadState()),
  };
}
