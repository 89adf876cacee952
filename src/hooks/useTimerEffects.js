import { useEffect } from 'react';
import { completeExpiredTimer } from '../actions/focusActions';
import { ROUTES } from '../constants/routes';
import { MS_PER_MINUTE } from '../constants/time';
import { useRuntime } from '../context/RuntimeContext';
import { getCurrentTimer } from '../domain/focusSession';
import {
  selectResumableSession,
  selectRunningTimer,
} from '../selectors/focusSelectors';
import { useAction } from './useAction';
import { useNowMs } from './useClock';
import { useSelector } from './useSelector';

/** Completes the running timer on time on any screen, and reopens it at launch. */
export function useTimerEffects(navigationRef) {
  const { stores } = useRuntime();
  const endMs = useSelector(selectRunningTimer)?.endMs;
  const completeTimer = useAction(completeExpiredTimer);
  // Timeouts stop in the background. `nowMs` changes on foreground and restarts this one.
  const nowMs = useNowMs();

  useEffect(() => {
    let timeoutId;
    function checkTimer() {
      const remainingMs = endMs - Date.now();
      if (remainingMs > 0) {
        timeoutId = setTimeout(
          checkTimer,
          Math.min(remainingMs, MS_PER_MINUTE),
        );
      } else {
        completeTimer();
      }
    }
    if (endMs !== undefined) {
      checkTimer();
    }
    return () => clearTimeout(timeoutId);
  }, [endMs, nowMs, completeTimer]);

  useEffect(() => {
    const session = selectResumableSession(stores);
    if (session && getCurrentTimer(session).state !== 'paused') {
      navigationRef.navigate(ROUTES.timer);
    }
  }, [stores, navigationRef]);
}
