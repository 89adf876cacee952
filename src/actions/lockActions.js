import { MS_PER_MINUTE } from '../constants/time';

// Without a limit, an app left with its share sheet open would never lock.
const SUSPENSION_TIMEOUT_MS = MS_PER_MINUTE;

function addSystemDialogs({ stores }, count) {
  stores.lock.setState(state => ({
    systemDialogCount: state.systemDialogCount + count,
  }));
}

/**
 * Returns the result of `openDialog`. A system dialog moves the app to the
 * background, so the app lock is suspended until `openDialog` settles.
 */
export async function runWithSystemDialog(runtime, openDialog) {
  addSystemDialogs(runtime, 1);
  try {
    return await openDialog();
  } finally {
    addSystemDialogs(runtime, -1);
  }
}

/** Resolves 'success', 'cancelled', 'lockout' or 'failed'. */
function authenticateUser(runtime, promptTitle) {
  return runWithSystemDialog(runtime, () =>
    runtime.services.authenticator.authenticate(promptTitle),
  );
}

/** Locks the app if the app lock is enabled. */
export function lockApp({ stores }) {
  if (stores.settings.getState().appLock) {
    stores.lock.setState({ isLocked: true });
  }
}

/** Records that a system dialog left the app in the background without locking it. */
export function startLockSuspension({ stores }) {
  stores.lock.setState({ suspendedAtMs: Date.now() });
}

export function endLockSuspension({ stores }) {
  stores.lock.setState({ suspendedAtMs: null });
}

export function hasLockSuspensionExpired({ stores }) {
  const { suspendedAtMs } = stores.lock.getState();
  // The difference is negative when the device clock was set back.
  return (
    suspendedAtMs !== null &&
    Math.abs(Date.now() - suspendedAtMs) >= SUSPENSION_TIMEOUT_MS
  );
}

function disableUnavailableLock({ stores }) {
  try {
    stores.settings.saveValues({ appLock: false });
    stores.toast.showToast("App lock is off: this phone can't use it now");
  } catch {
    // A failed write must not keep the user out. The next unlock retries it.
  }
}

/**
 * Prompts the user, unlocks on success and resolves the authentication result.
 * A device that cannot authenticate unlocks without a prompt and disables the lock.
 */
export async function unlockApp(runtime) {
  const availability = await runtime.services.authenticator.getAvailability();
  let result = 'success';
  if (availability === 'available') {
    result = await authenticateUser(runtime, 'Unlock Amble');
  } else {
    disableUnavailableLock(runtime);
  }
  if (result === 'success') {
    runtime.stores.lock.setState({ isLocked: false });
  }
  return result;
}

/** Authenticates, saves `isEnabled` on success and resolves the authentication result. */
export async function setAppLockEnabled(runtime, isEnabled) {
  const result = await authenticateUser(
    runtime,
    isEnabled ? 'Turn on app lock' : 'Turn off app lock',
  );
  if (result === 'success') {
    runtime.stores.settings.saveValues({ appLock: isEnabled });
  }
  return result;
}
