import { SETTINGS_KEY } from '../constants/storageKeys';
import { settingsSchema } from '../domain/schemas/settingsSchema';
import { createMemoryStore } from './createMemoryStore';

// Unreadable settings may have had the lock enabled, so they must not disable it.
const UNREADABLE_SETTINGS_FALLBACK = { onboarded: true, appLock: true };

/** A write-through store whose state is the settings object. */
export function createSettingsStore({
  quarantine,
  transactionManager,
  readTracker,
}) {
  function loadState() {
    const settings = quarantine.readJson(SETTINGS_KEY, settingsSchema.parse);
    const isUnreadable = settings === null;
    return (
      settings ??
      settingsSchema.parse(isUnreadable ? UNREADABLE_SETTINGS_FALLBACK : {})
    );
  }

  const store = createMemoryStore(readTracker, loadState());

  transactionManager.registerParticipant(SETTINGS_KEY, patches => {
    const settings = settingsSchema.parse(
      Object.assign({}, store.getState(), ...patches),
    );
    return {
      entries: [[SETTINGS_KEY, JSON.stringify(settings)]],
      updateState: () => store.setState(settings),
    };
  });

  return {
    subscribe: store.subscribe,
    getState: store.getState,
    getInitialState: store.getInitialState,
    getValue: store.getValue,
    saveValues: patch => transactionManager.submitChange(SETTINGS_KEY, patch),
    reloadState: () => store.setState(loadState()),
  };
}
