import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import {
  endLockSuspension,
  hasLockSuspensionExpired,
  lockApp,
  startLockSuspension,
  unlockApp,
} from '../actions/lockActions';
import { useRuntime } from '../context/RuntimeContext';
import { useAppStateChange } from './useAppState';
import { useIsLocked } from './useIsLocked';
import { useSetting } from './useSetting';

/** Locks the app when it enters the background, and prompts once when it returns. */
export function useAppLock() {
  const runtime = useRuntime();
  const { lock } = runtime.stores;
  const isEnabled = useSetting('appLock');
  const isLocked = useIsLocked();
  const [isActive, setIsActive] = useState(true);
  const [lastResult, setLastResult] = useState(null);
  const isPromptOpen = useRef(false);
  const isPromptDue = useRef(true);

  async function requestUnlock() {
    if (isPromptOpen.current) {
      return;
    }
    isPromptOpen.current = true;
    isPromptDue.current = false;
    try {
      setLastResult(await unlockApp(runtime));
    } finally {
      isPromptOpen.current = false;
    }
    if (AppState.currentState === 'background') {
      startLockSuspension(runtime);
    }
  }

  function engageLock() {
    lockApp(runtime);
    isPromptDue.current = true;
  }

  function handleBackground() {
    if (lock.getState().systemDialogCount === 0) {
      engageLock();
    } else if (!isPromptOpen.current) {
      startLockSuspension(runtime);
    }
  }

  function handleForeground() {
    if (hasLockSuspensionExpired(runtime)) {
      engageLock();
    }
    endLockSuspension(runtime);
    if (isPromptDue.current && lock.getState().isLocked) {
      requestUnlock();
    }
  }

  useAppStateChange(appState => {
    if (appState === 'background') {
      handleBackground();
    } else if (appState === 'active') {
      handleForeground();
    }
    setIsActive(appState === 'active');
  });

  const handleLaunch = useEffectEvent(handleForeground);
  useEffect(() => {
    if (AppState.currentState === 'active') {
      handleLaunch();
    }
  }, []);

  return {
    isLocked,
    /** The app switcher captures the screen as soon as the app is inactive. */
    isCovered: isLocked || (isEnabled && !isActive),
    lastResult,
    requestUnlock,
  };
}
