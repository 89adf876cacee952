import { useEffect } from 'react';
import {
  removeLeftoverGenerations,
  removeStaleExports,
} from '../actions/storageActions';
import { useRuntime } from '../context/RuntimeContext';
import { useForegroundEffect } from './useAppState';

export function useStorageCleanup() {
  const runtime = useRuntime();

  // At launch only: on a later foreground, a restore may be writing its generation.
  useEffect(() => {
    removeLeftoverGenerations(runtime);
  }, [runtime]);

  useForegroundEffect(() => removeStaleExports(runtime));
}
