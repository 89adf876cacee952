import { useEffect, useReducer } from 'react';
import { MS_PER_SECOND } from '../constants/time';
import { getRemainingMs } from '../domain/timer';
import { useAppStateChange } from './useAppState';

/** Returns the seconds left on `timer`, rounded up. While `isEnabled`, each change re-renders. */
export function useRemainingSeconds(timer, isEnabled = true) {
  const [, requestRender] = useReducer(renderCount => renderCount + 1, 0);
  const remainingMs = getRemainingMs(timer, Date.now());

  useAppStateChange(requestRender);

  // Every render schedules the next one for the next second boundary.
  useEffect(() => {
    if (!isEnabled || timer.state !== 'running' || remainingMs === 0) {
      return undefined;
    }
    const delayMs = remainingMs % MS_PER_SECOND || MS_PER_SECOND;
    const timeoutId = setTimeout(requestRender, delayMs);
    return () => clearTimeout(timeoutId);
  });

  return Math.ceil(remainingMs / MS_PER_SECOND);
}
