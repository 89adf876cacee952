import { useStore } from 'zustand';
import { useRuntime } from '../context/RuntimeContext';

export function useIsLocked() {
  return useStore(useRuntime().stores.lock, state => state.isLocked);
}
