import {
  ACTIVE_GENERATION_KEY,
  SCHEMA_VERSION,
  SCHEMA_VERSION_KEY,
} from '../constants/storageKeys';
import { StorageWriteError } from './StorageWriteError';

const GENERATION_PATTERN = /^g(\d+)\//;

function getKeyPrefix(generation) {
  return `g${generation}/`;
}

/** Returns a Map from `<generation>/<directory>` to the rest of each of its `keys`. */
function indexKeys(keys) {
  const suffixesByPrefix = new Map();
  for (const key of keys) {
    const slashIndex = key.indexOf('/', key.indexOf('/') + 1);
    const prefix = key.slice(0, slashIndex);
    if (!suffixesByPrefix.has(prefix)) {
      suffixesByPrefix.set(prefix, []);
    }
    suffixesByPrefix.get(prefix).push(key.slice(slashIndex + 1));
  }
  return suffixesByPrefix;
}

function readActiveGeneration(storage) {
  const pointer = storage.get(ACTIVE_GENERATION_KEY);
  if (/^\d+$/.test(pointer)) {
    return Number(pointer);
  }
  // Without a readable pointer, any higher generation may be an interrupted restore.
  const generations = storage
    .getAllKeys()
    .flatMap(key => GENERATION_PATTERN.exec(key)?.[1] ?? []);
  return generations.length > 0 ? Math.min(...new Set(generations)) : 1;
}

/**
 * Scopes `storage` to the active generation: a key prefix that one pointer key selects.
 * Data with a newer schema version reads as empty and cannot be written.
 */
export function createDatabase(storage) {
  const storedVersion = Number(storage.get(SCHEMA_VERSION_KEY));
  const hasNewerSchema = storedVersion > SCHEMA_VERSION;
  let generation = readActiveGeneration(storage);
  let hasMetadata = storedVersion === SCHEMA_VERSION;
  let cleanupCount = 0;
  // All stores share one pass over the keys. Any change to the active keys discards it.
  let suffixesByPrefix = null;

  function prepareWrite() {
    if (hasNewerSchema) {
      throw new Error(
        `Stored schemaVersion ${storedVersion} exceeds supported version ${SCHEMA_VERSION}`,
      );
    }
    if (!hasMetadata) {
      storage.set(ACTIVE_GENERATION_KEY, String(generation));
      storage.set(SCHEMA_VERSION_KEY, String(SCHEMA_VERSION));
      hasMetadata = true;
    }
  }

  function readText(key) {
    return hasNewerSchema
      ? undefined
      : storage.get(getKeyPrefix(generation) + key);
  }

  /** Stores `text` under `key`, or removes the key when `text` is null. */
  function writeText(key, text) {
    suffixesByPrefix = null;
    try {
      prepareWrite();
      if (text === null) {
        storage.remove(getKeyPrefix(generation) + key);
      } else {
        storage.set(getKeyPrefix(generation) + key, text);
      }
    } catch (error) {
      throw new StorageWriteError(key, error);
    }
  }

  /** Returns the sorted suffixes of the keys `<directory>/<suffix>`. */
  function listKeys(directory) {
    suffixesByPrefix ??= indexKeys(hasNewerSchema ? [] : storage.getAllKeys());
    const prefix = getKeyPrefix(generation) + directory;
    return suffixesByPrefix.get(prefix)?.sort() ?? [];
  }

  function removeInactiveGenerations() {
    cleanupCount += 1;
    const activePrefix = getKeyPrefix(generation);
    storage
      .getAllKeys()
      .filter(
        key => !key.startsWith(activePrefix) && GENERATION_PATTERN.test(key),
      )
      .forEach(key => storage.remove(key));
  }

  /**
   * Starts an empty generation. Its writes are invisible until `activate` returns.
   * A later cleanup removes its keys, after which both of its methods throw.
   */
  function createNextGeneration() {
    prepareWrite();
    removeInactiveGenerations();
    const nextGeneration = generation + 1;
    const initialCleanupCount = cleanupCount;

    function setValue(key, text) {
      if (cleanupCount !== initialCleanupCount) {
        throw new Error(
          `Generation ${nextGeneration} was removed before activation`,
        );
      }
      storage.set(key, text);
    }

    return {
      writeText: (key, text) =>
        setValue(getKeyPrefix(nextGeneration) + key, text),
      activate() {
        setValue(ACTIVE_GENERATION_KEY, String(nextGeneration));
        generation = nextGeneration;
        suffixesByPrefix = null;
      },
    };
  }

  function clearAll() {
    cleanupCount += 1;
    // Reset first: `storage.clearAll` can throw after it has removed every key.
    hasMetadata = false;
    suffixesByPrefix = null;
    storage.clearAll();
    generation = 1;
  }

  return {
    hasNewerSchema,
    readText,
    writeText,
    listKeys,
    createNextGeneration,
    removeInactiveGenerations,
    clearAll,
  };
}
