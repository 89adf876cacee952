import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { runBestEffort } from './runBestEffort';

const WAKE_LOCK_TAG = 'amble-timer';

/** Keeps the screen on between `acquire` and `release`. Calls are not counted. */
export function createWakeLock() {
  return {
    acquire: () =>
      runBestEffort('Acquiring the wake lock', () =>
        activateKeepAwakeAsync(WAKE_LOCK_TAG),
      ),
    release: () =>
      runBestEffort('Releasing the wake lock', () =>
        deactivateKeepAwake(WAKE_LOCK_TAG),
      ),
  };
}
