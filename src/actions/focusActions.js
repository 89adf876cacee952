import {
  acceptBreakOffer,
  closeSession,
  endCurrentTimer,
  endTimerIfExpired,
  getCurrentTimer,
  pauseSession,
  resumeSession,
} from '../domain/focusSession';
import { createTimer, hasTimerEnded } from '../domain/timer';
import { selectActiveSession } from '../selectors/focusSelectors';
import { selectOpenTask } from '../selectors/taskSelectors';
import { createId } from '../utils/ids';
import { removeWithUndo } from './recordActions';

/**
 * Saves `applyTransition(session, nowMs)` for the active session. An expired timer
 * is completed first, so a late tap cannot pause it or record it as stopped.
 */
function updateActiveSession({ stores }, applyTransition) {
  const session = selectActiveSession(stores);
  if (!session) {
    return;
  }
  const { nowMs } = stores.clock.readCurrentTime();
  const nextSession = applyTransition(endTimerIfExpired(session, nowMs), nowMs);
  if (nextSession !== session) {
    stores.focusSessions.saveRecord(nextSession);
  }
}

/**
 * Starts a session unless a focus or break timer is running or paused. The lengths
 * default to the settings, and `taskId` is linked only if that task is open.
 */
export function startFocusSession(
  { stores, runTransaction },
  {
    taskId,
    plannedMin = stores.settings.getValue('focusMin'),
    breakMin = stores.settings.getValue('breakMin'),
  } = {},
) {
  const { nowMs, today } = stores.clock.readCurrentTime();
  const activeSession = selectActiveSession(stores);
  const previousSession =
    activeSession && endTimerIfExpired(activeSession, nowMs);
  if (previousSession && !hasTimerEnded(getCurrentTimer(previousSession))) {
    return;
  }
  runTransaction(() => {
    if (previousSession) {
      stores.focusSessions.saveRecord(closeSession(previousSession, nowMs));
    }
    stores.focusSessions.saveRecord({
      ...createTimer(plannedMin, nowMs),
      id: createId(),
      taskId: selectOpenTask(stores, taskId)?.id,
      breakMin,
      date: today,
    });
  });
}

export function pauseActiveTimer(runtime) {
  updateActiveSession(runtime, pauseSession);
}

export function resumeActiveTimer(runtime) {
  updateActiveSession(runtime, resumeSession);
}

export function skipActiveTimer(runtime) {
  updateActiveSession(runtime, endCurrentTimer);
}

export function completeExpiredTimer(runtime) {
  updateActiveSession(runtime, endTimerIfExpired);
}

export function startBreak(runtime) {
  updateActiveSession(runtime, acceptBreakOffer);
}

/** Stops the timer, or declines the pending offer. */
export function closeActiveSession(runtime) {
  updateActiveSession(runtime, closeSession);
}

/** Undo restores `session` closed, because another one may have started by then. */
export function deleteFocusSession({ stores }, session) {
  const { nowMs } = stores.clock.readCurrentTime();
  return removeWithUndo(stores.focusSessions, closeSession(session, nowMs));
}
