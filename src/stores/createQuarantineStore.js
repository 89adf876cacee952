import { QUARANTINE_PREFIX } from '../constants/storageKeys';
import { createId } from '../utils/ids';
import { createMemoryStore } from './createMemoryStore';

/** Returns a new key under which to keep unreadable text that was stored at `sourceKey`. */
export function createQuarantineKey(sourceKey) {
  return `${QUARANTINE_PREFIX}${createId()}/${sourceKey}`;
}

/** Keeps unreadable stored text. State: `{ values: [{ key, text }] }`. */
export function createQuarantineStore(readTracker, database) {
  let unsavedValues = [];

  function loadValues() {
    const savedValues = database.listKeys(QUARANTINE_PREFIX).map(suffix => ({
      key: suffix.slice(suffix.indexOf('/') + 1),
      text: database.readText(QUARANTINE_PREFIX + suffix),
    }));
    return [...savedValues, ...unsavedValues];
  }

  const store = createMemoryStore(readTracker, { values: loadValues() });

  /** Copies the values found since the last call. It runs before every other write. */
  function savePendingValues() {
    while (unsavedValues.length > 0) {
      const { key, text } = unsavedValues[0];
      database.writeText(createQuarantineKey(key), text);
      unsavedValues.shift();
    }
  }

  function addValue(key, text) {
    if (loadValues().some(value => value.key === key && value.text === text)) {
      return;
    }
    unsavedValues.push({ key, text });
    // Reads happen during render, where subscribers must not be notified.
    Promise.resolve().then(() => store.setState({ values: loadValues() }));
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
      addValue(key, text);
      return null;
    }
  }

  function reloadState() {
    unsavedValues = [];
    store.setState({ values: loadValues() });
  }

  return { ...store, readJson, savePendingValues, reloadState };
}
