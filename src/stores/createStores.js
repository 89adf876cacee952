import { createClockStore } from './createClockStore';
import { createCollectionStore } from './createCollectionStore';
import { createDatabase } from './createDatabase';
import { createDraftStore } from './createDraftStore';
import { createMemoryStore } from './createMemoryStore';
import { createQuarantineStore } from './createQuarantineStore';
import { createReadTracker } from './createReadTracker';
import { createSettingsStore } from './createSettingsStore';
import { createToastStore } from './createToastStore';
import { createTransactionManager } from './createTransactionManager';

/** Builds every store over `storage`. No partition is parsed until it is read. */
export function createStores({ storage, deviceLocale }, collectionDefinitions) {
  const readTracker = createReadTracker();
  const database = createDatabase(storage);
  const quarantine = createQuarantineStore(readTracker, database);
  const transactionManager = createTransactionManager(database, quarantine);
  const context = { readTracker, database, quarantine, transactionManager };

  const settings = createSettingsStore(context);
  const persistentStores = {
    quarantine,
    settings,
    drafts: createDraftStore(context),
  };
  for (const [name, definition] of Object.entries(collectionDefinitions)) {
    persistentStores[name] = createCollectionStore(
      { name, ...definition },
      context,
    );
  }
  transactionManager.replayLog();

  const stores = {
    ...persistentStores,
    clock: createClockStore(readTracker, settings),
    toast: createToastStore(readTracker),
    locale: createMemoryStore(readTracker, deviceLocale.getPreferences()),
    lock: createMemoryStore(readTracker, {
      isLocked: settings.getValue('appLock'),
      systemDialogCount: 0,
      suspendedAtMs: null,
    }),
    notificationStatus: createMemoryStore(readTracker, {
      permission: null,
      exactAlarmPermission: null,
      isReminderChannelBlocked: false,
      isTimerChannelBlocked: false,
      pendingRoute: null,
      message: null,
    }),
  };

  const listeners = new Set();
  for (const store of Object.values(stores)) {
    store.subscribe(() => listeners.forEach(listener => listener()));
  }

  function subscribeToStores(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Discards everything cached. Call it after the database content was replaced. */
  function reloadStores() {
    Object.values(persistentStores).forEach(store => store.reloadState());
    transactionManager.replayLog();
  }

  return {
    stores,
    database,
    runTransaction: transactionManager.runTransaction,
    memoizeSelector: readTracker.memoizeSelector,
    subscribeToStores,
    reloadStores,
  };
}
