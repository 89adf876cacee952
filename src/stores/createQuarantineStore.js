import { QUARANTINE_DIRECTORY } from '../constants/storageKeys';
import { createId } from '../utils/ids';
import { createMemoryStore } from './createMemoryStore';

/** Returns a new key under which to keep unreadable text that was stored at `sourceKey`. */
export function createQuarantineKey(sourceKey) {
  return `${QUARANTINE_DIRECTORY}/${createId()}/${sourceKey}`;
}

function getValueId({ key, text }) {
  return `${key}\n${text}`;
}

/** Keeps unreadable stored text. State: `{ values: [{ key, text }] }`. */
export function createQuarantineStore(readTracker, database) {
  function loadValues() {
    return database.listKeys(QUARANTINE_DIRECTORY).map(suffix => ({
      key: suffix.slice(suffix.indexOf('/') + 1),
      text: database.readText(`${QUARANTINE_DIRECTORY}/${suffix}`),
    }));
  }

  let values = loadValues();
  let valueIds = new Set(values.map(getValueId));
  let unsavedValues = [];
  const store = createMemoryStore(readTracker, { values: [...values] });

  /** Copies the values found since the last call. It runs before every other write. */
  function savePendingValues() {
    while (unsavedValues.length > 0) {
      const { key, text } = unsavedValues[0];
      database.writeText(createQuarantineKey(key), text);
      unsavedValues.shift();
    }
  }

  function publishValues() {
    store.setState({ values: [...values] });
  }

  function addValue(value) {
    if (valueIds.has(getValueId(value))) {
      return;
    }
    valueIds.add(getValueId(value));
    values.push(value);
    unsavedValues.push(value);
    // Reads happen during render, where subscribers must not be notified.
    Promise.resolve().then(() => {
      if (store.getState().values.length !== values.length) {
        publishValues();
      }
    });
  }

  /**
   * Returns `parseValue` of the JSON at `key`, or undefined when the key is absent.
   * Text that is not JSON, or that `parseValue` throws on, is quarantined and gives null.
   */
  function readJson(key, parseValue) {
    const text = database.readText(key);
    if (text === undefined) {
      return undefined;
    }
    try {
      return parseValue(JSON.parse(text));
    } catch {
      addValue({ key, text });
      return null;
    }
  }

  function reloadState() {
    values = loadValues();
    valueIds = new Set(values.map(getValueId));
    unsavedValues = [];
    publishValues();
  }

  return {
    ...store,
    readJson,
    addValue,
    /** Unlike the state, this includes values found in the current task. */
    listValues: () => values,
    savePendingValues,
    reloadState,
  };
}
