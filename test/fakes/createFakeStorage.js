/** An in-memory storage. `failWrites` makes `set` and `remove` throw. */
export function createFakeStorage(initialValues = {}) {
  const values = new Map(Object.entries(initialValues));
  let shouldFailWrite = () => false;
  let writeIndex = 0;

  function checkWrite(key) {
    writeIndex += 1;
    if (shouldFailWrite(writeIndex - 1, key)) {
      throw new Error(`Injected write failure for key "${key}"`);
    }
  }

  return {
    get: key => values.get(key),
    set(key, text) {
      checkWrite(key);
      values.set(key, text);
    },
    remove(key) {
      checkWrite(key);
      values.delete(key);
    },
    getAllKeys: () => [...values.keys()],
    clearAll: () => values.clear(),

    /** Fails each later write for which `predicate(writeIndex, key)` holds. The index starts at 0. */
    failWrites(predicate = () => true) {
      shouldFailWrite = predicate;
      writeIndex = 0;
    },
    allowWrites() {
      shouldFailWrite = () => false;
    },
    dumpValues: () => Object.fromEntries(values),
  };
}
