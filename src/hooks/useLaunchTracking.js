import { useEffect } from 'react';
import { AppState } from 'react-native';
import { recordLaunch } from '../actions/absenceActions';
import { useRuntime } from '../context/RuntimeContext';
import { StorageWriteError } from '../stores/StorageWriteError';
import { useAppStateChange } from './useAppState';
import { useToday } from './useClock';

function tryRecordLaunch(runtime) {
  try {
    recordLaunch(runtime);
  } catch (error) {
    // The user did not request this write, and the next foreground repeats it.
    if (!(error instanceof StorageWriteError)) {
      throw error;
    }
  }
}

/** Records each launch, each return to the foreground, and each new day while the app stays open. */
export function useLaunchTracking() {
  const runtime = useRuntime();
  const today = useToday();

  useEffect(() => {
    // iOS also mounts the app in the background to handle a notification action.
    if (AppState.currentState !== 'background') {
      tryRecordLaunch(runtime);
    }
  }, [runtime, today]);

  useAppStateChange(appState => {
    if (appState === 'active') {
      tryRecordLaunch(runtime);
    }
  });
}
