import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { lockApp, unlockApp } from '../actions/lockActions';
import { MS_PER_MINUTE } from '../constants/time';
import { useRuntime } from '../context/RuntimeContext';
import { useAppStateChange } from './useAppState';
import { useIsLocked } from './useIsLocked';
import { useSetting } from './useSetting';

// Without a limit, an app left with its share sheet open would never lock.
const SYSTEM_DIALOG_TIMEOUT_MS = MS_PER_MINUTE;

function hasDialogTimedOut(suspendedAtMs) {
  // The difference is negative when the device clock was set back.
  return (
    suspendedAtMs !== null &&
    Math.abs(Date.now() - suspendedAtMs) >= SYSTEM_DIALOG_TIMEOUT_MS
  );
}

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
  // When the app went to the background without locking, or null.
  const suspendedAtMs = useRef(null);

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
      suspendedAtMs.current = Date.now();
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
      suspendedAtMs.current = Date.now();
    }
  }

  function handleForeground() {
    if (hasDialogTimedOut(suspendedAtMs.current)) {
      engageLock();
    }
    suspendedAtMs.current = null;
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
