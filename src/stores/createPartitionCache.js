import { ZodEffects } from 'zod/v3';

function listFieldNames(schema) {
  return schema instanceof ZodEffects
    ? listFieldNames(schema.innerType())
    : Object.keys(schema.shape);
}

function hasEveryField(value, fieldNames) {
  return fieldNames.every(fieldName => value?.[fieldName] !== undefined);
}

/** Parses the partitions of the collection `name` on first use and indexes them by id. */
export function createPartitionCache({ name, schema, quarantine }) {
  const fieldNames = listFieldNames(schema);
  const partitions = new Map();
  const partitionKeysById = new Map();

  function quarantinePartition(partitionKey, values) {
    const key = `${name}/${partitionKey}`;
    quarantine.addValue({ key, text: JSON.stringify(values) });
  }

  // Records were validated when written, so a read validates only one that lacks a field.
  function readRecords(partitionKey, values) {
    const records = values
      .map(value =>
        hasEveryField(value, fieldNames) ? value : schema.safeParse(value).data,
      )
      .filter(Boolean);
    if (records.length < values.length) {
      quarantinePartition(partitionKey, values);
    }
    return records;
  }

  /** Returns the records of `partitionKey` without adding them to the cache. */
  function peekPartition(partitionKey) {
    return (
      partitions.get(partitionKey) ??
      quarantine.readJson(`${name}/${partitionKey}`, values =>
        readRecords(partitionKey, values),
      ) ??
      []
    );
  }

  /** Returns the cached records that fail the schema, after quarantining their partitions. */
  function quarantineInvalidRecords() {
    return [...partitions].flatMap(([partitionKey, records]) => {
      const invalidRecords = records.filter(
        record => !schema.safeParse(record).success,
      );
      if (invalidRecords.length > 0) {
        quarantinePartition(partitionKey, records);
      }
      return invalidRecords;
    });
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
    quarantineInvalidRecords,
    findPartitionKey: id => partitionKeysById.get(id),
  };
}
