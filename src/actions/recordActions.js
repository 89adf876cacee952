// An action is `(runtime, ...parameters)`. It throws when its write fails, and
// returns `{ undo }` when it can be reversed.

export function insertWithUndo(collection, values) {
  const record = collection.saveRecord(values);
  return { undo: () => collection.removeRecord(record) };
}

/** Applies `changes` to `record`. Undo restores those fields and keeps later edits to others. */
export function updateWithUndo(collection, record, changes) {
  collection.saveRecord({ ...record, ...changes });
  const previousValues = Object.fromEntries(
    Object.keys(changes).map(key => [key, record[key]]),
  );
  return {
    undo() {
      const currentRecord = collection.findLoadedById(record.id);
      if (currentRecord) {
        collection.saveRecord({ ...currentRecord, ...previousValues });
      }
    },
  };
}

export function removeWithUndo(collection, record) {
  collection.removeRecord(record);
  return { undo: () => collection.saveRecord(record) };
}

/**
 * Runs `writeRecords`, which returns a list of `{ undo }`, as one transaction.
 * Falsy entries are skipped. The returned `undo` reverses all of them.
 */
export function transactWithUndo({ runTransaction }, writeRecords) {
  const results = runTransaction(writeRecords).filter(Boolean);
  return {
    undo: () => runTransaction(() => results.forEach(result => result.undo())),
  };
}
