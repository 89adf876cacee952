import { createRuntime } from '../../src/createRuntime';
import { COLLECTION_DEFINITIONS } from '../../src/stores/collectionDefinitions';
import { createStores } from '../../src/stores/createStores';
import { StorageWriteError } from '../../src/stores/StorageWriteError';
import { createFakeServices } from '../fakes/createFakeServices';

/**
 * Returns fake services whose storage holds `settings` and the given collections, as
 * after onboarding: `createSeededServices({ tasks: [buildTask()] })`. `services` replaces fakes.
 */
export function createSeededServices({
  services: serviceOverrides,
  settings,
  ...collections
} = {}) {
  const services = createFakeServices(serviceOverrides);
  const { stores, runTransaction } = createStores(
    services,
    COLLECTION_DEFINITIONS,
  );
  runTransaction(() => {
    stores.settings.saveValues({ onboarded: true, ...settings });
    for (const [name, records] of Object.entries(collections)) {
      records.forEach(record => stores[name].saveRecord(record));
    }
  });
  return services;
}

/** Takes the options of `createSeededServices`. */
export function createTestRuntime(options) {
  return createRuntime(createSeededServices(options));
}

/** Simulates a process kill: pending timers are lost, and the storage and the device remain. */
export function restartRuntime(runtime) {
  // Clearing the timers also resets the fake clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  return createRuntime(runtime.services);
}

/** Returns whether `writeRecords` finished without a `StorageWriteError`. */
export function attemptWrite(writeRecords) {
  try {
    writeRecords();
    return true;
  } catch (error) {
    if (error instanceof StorageWriteError) {
      return false;
    }
    throw error;
  }
}
