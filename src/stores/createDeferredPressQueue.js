import { DEFERRED_PRESSES_KEY } from '../constants/storageKeys';
import { pressSchema } from '../domain/schemas/reminderSchemas';

/**
 * Holds the notification presses that cannot be handled yet. They are stored because
 * the process can end, or reload for a new time zone, before the app is unlocked.
 */
export function createDeferredPressQueue(database, quarantine) {
  let presses =
    quarantine.readJson(DEFERRED_PRESSES_KEY, pressSchema.array().parse) ?? [];

  function savePresses(nextPresses) {
    presses = nextPresses;
    try {
      quarantine.savePendingValues();
      database.writeText(
        DEFERRED_PRESSES_KEY,
        presses.length > 0 ? JSON.stringify(presses) : null,
      );
    } catch {
      // `presses` still covers this process.
    }
  }

  /** Empties the queue and returns its presses, oldest first. */
  function dequeuePresses() {
    const queuedPresses = presses;
    if (queuedPresses.length > 0) {
      savePresses([]);
    }
    return queuedPresses;
  }

  return {
    enqueuePress: press => savePresses([...presses, press]),
    dequeuePresses,
  };
}
