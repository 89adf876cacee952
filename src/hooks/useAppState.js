import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onChange(appState)` on each AppState change. */
export function useAppStateChange(onChange) {
  const handleChange = useEffectEvent(onChange);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState =>
      handleChange(appState),
    );
    return () => subscription.remove();
  }, []);
}

/** Calls `onForeground` on mount and each time the app becomes active. */
export function useForegroundEffect(onForeground) {
  const handleMount = useEffectEvent(onForeground);

  useEffect(() => {
    handleMount();
  }, []);

  useAppStateChange(appState => {
    if (appState === 'active') {
      onForeground();
    }
  });
}
