import { SETTINGS_KEY } from '../constants/storageKeys';
import { MS_PER_HOUR } from '../constants/time';
import { COLLECTION_DEFINITIONS } from '../stores/collectionDefinitions';

// On Android the receiving app reads a shared file after the share sheet closes.
const EXPORT_RETENTION_MS = MS_PER_HOUR;

/** Removes the data that a restore replaced, or that an interrupted one wrote. */
export function removeLeftoverGenerations({ database }) {
  try {
    database.removeInactiveGenerations();
  } catch {
    // Inactive generations are never read, and the next launch retries.
  }
}

/** Quarantines and removes each loaded record that fails its schema, as it may break rendering. */
export function removeInvalidRecords({ stores, runTransaction }) {
  runTransaction(() =>
    Object.keys(COLLECTION_DEFINITIONS).forEach(name =>
      stores[name].removeInvalidRecords(),
    ),
  );
}

export async function removeStaleExports({ services }) {
  try {
    await services.fileSystem.removeExportedFiles({
      minAgeMs: EXPORT_RETENTION_MS,
    });
  } catch {
    // The next return to the foreground retries.
  }
}

/** Reloads the stores, and drops the toast and the message, which refer to the replaced data. */
export function reloadReplacedData({ stores, reloadStores }) {
  reloadStores();
  stores.toast.hideToast();
  stores.notificationStatus.setState({ message: null });
}

/** Removes every stored value, cache file and notification, and keeps only `onboarded`. */
export async function deleteAllData(runtime) {
  const { database, notificationScheduler, services } = runtime;
  try {
    database.clearAll();
    database.writeText(SETTINGS_KEY, JSON.stringify({ onboarded: true }));
  } finally {
    // The storage may be empty even after a throw, so memory and the device must follow it.
    reloadReplacedData(runtime);
    await Promise.all([
      notificationScheduler.cancelAllNotifications(),
      services.fileSystem.removeExportedFiles({ minAgeMs: 0 }),
    ]);
  }
}
