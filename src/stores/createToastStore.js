import { createId } from '../utils/ids';
import { createMemoryStore } from './createMemoryStore';

/** Holds the visible toast: `{ toast: { id, message, action, shownAtMs } | null }`. */
export function createToastStore(readTracker) {
  const store = createMemoryStore(readTracker, { toast: null });
  return {
    ...store,
    /** `action` is an optional `{ label, onPress }`. */
    showToast: (message, action) =>
      store.setState({
        toast: { id: createId(), message, action, shownAtMs: Date.now() },
      }),
    hideToast: () => store.setState({ toast: null }),
  };
}
