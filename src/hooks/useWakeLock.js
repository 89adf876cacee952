import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRuntime } from '../context/RuntimeContext';

/** Keeps the display on while the caller is mounted and its screen is focused. */
export function useWakeLock() {
  const { wakeLock } = useRuntime().services;

  useFocusEffect(
    useCallback(() => {
      wakeLock.acquire();
      return () => wakeLock.release();
    }, [wakeLock]),
  );
}
