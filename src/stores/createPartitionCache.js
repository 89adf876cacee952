import { ZodEffects } from 'zod/v3';

function listFieldNames(schema) {
  return schema instanceof ZodEffects
    ? listFieldNames(schema.innerType())
    : Object.keys(schema.shape);
}

/** Parses the partitions of the collection `name` on first use and indexes them by id. */
export function createPartitionCache({ name, schema, quarantine }) {
  const fieldNames = listFieldNames(schema);
  const partitions = new Map();
  const partitionKeysById = new Map();

  // Records were validated when written, so a read only checks that no field is missing.
  function checkRecords(records) {
    records.forEach((record, index) => {
      if (!fieldNames.every(fieldName => record[fieldName] !== undefined)) {
        throw new Error(`Record ${index} of ${name} lacks a schema field`);
      }
    });
    return records;
  }

  /** Returns the records of `partitionKey` without adding them to the cache. */
  function peekPartition(partitionKey) {
    return (
      partitions.get(partitionKey) ??
      quarantine.readJson(`${name}/${partitionKey}`, checkRecords) ??
      []
    );
  }

  function loadPartition(partitionKey) {
    if (!partitions.has(partitionKey)) {
      const records = peekPartition(partitionKey);
      partitions.set(partitionKey, records);
      records.forEach(record => partitionKeysById.set(record.id, partitionKey));
    }
    return partitions.get(partitionKey);
  }

  /** Replaces `changedPartitions` and indexes the records that `changes` wrote. */
  function updatePartitions(changedPartitions, changes) {
    changedPartitions.forEach((records, key) => partitions.set(key, records));
    for (const { id, partitionKey, record } of changes) {
      if (record) {
        partitionKeysById.set(id, partitionKey);
      } else {
        partitionKeysById.delete(id);
      }
    }
  }

  return {
    peekPartition,
    loadPartition,
    updatePartitions,
    findPartitionKey: id => partitionKeysById.get(id),
  };
}
