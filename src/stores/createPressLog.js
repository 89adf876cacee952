import { PRESS_LOG_KEY } from '../constants/storageKeys';

const MAX_ID_COUNT = 50;

/**
 * Remembers the ids of the notifications pressed last. They are stored because the
 * device can report a press again on a later launch.
 */
export function createPressLog(database) {
  const sessionIds = new Set();

  function readIds() {
    return database.readText(PRESS_LOG_KEY)?.split('\n') ?? [];
  }

  function addId(id) {
    sessionIds.add(id);
    try {
      database.writeText(
        PRESS_LOG_KEY,
        [...readIds(), id].slice(-MAX_ID_COUNT).join('\n'),
      );
    } catch {
      // `sessionIds` still covers this process.
    }
  }

  return { addId, hasId: id => sessionIds.has(id) || readIds().includes(id) };
}
