export class StorageWriteError extends Error {
  constructor(key, cause) {
    super(`Storage write failed for key "${key}"`, { cause });
  }
}
