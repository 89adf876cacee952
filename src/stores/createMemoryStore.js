import { createStore } from 'zustand/vanilla';

/** A zustand store that is not persisted. Selectors read it with `getValue(key)`. */
export function createMemoryStore(readTracker, initialState) {
  const store = createStore(() => initialState);
  return {
    ...store,
    getValue: key => readTracker.trackRead(() => store.getState()[key]),
  };
}
