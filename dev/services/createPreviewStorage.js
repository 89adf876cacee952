import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { createScenarioStorage } from '../scenarios/createScenarioStorage';

function createLocalStorage() {
  return {
    get: key => localStorage.getItem(key) ?? undefined,
    set: (key, text) => localStorage.setItem(key, text),
    remove: key => localStorage.removeItem(key),
    getAllKeys: () => Object.keys(localStorage),
    clearAll: () => localStorage.clear(),
  };
}

/** A scenario or a failing storage lives in memory. Otherwise data persists in localStorage. */
export function createPreviewStorage(options) {
  const isFailing = options.storage === 'failing';
  if (!options.scenario && !isFailing) {
    return createLocalStorage();
  }
  const storage =
    !options.scenario && localStorage.length > 0
      ? createFakeStorage({ ...localStorage })
      : createScenarioStorage(options.scenario ?? 'empty');
  if (isFailing) {
    storage.failWrites();
  }
  return storage;
}
