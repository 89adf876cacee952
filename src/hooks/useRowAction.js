import { useRuntime } from '../context/RuntimeContext';
import { useAction } from './useAction';

const DOUBLE_TAP_INTERVAL_MS = 400;

function isRecentActionToast(toast) {
  return (
    Boolean(toast?.action) &&
    Math.abs(Date.now() - toast.shownAtMs) < DOUBLE_TAP_INTERVAL_MS
  );
}

/**
 * `useAction` for an undoable `action` that removes its row from a list. The second
 * tap of a double tap lands on the next row, so a call right after the toast is ignored.
 */
export function useRowAction(action, successMessage) {
  const { stores } = useRuntime();
  const runAction = useAction(action, successMessage);

  return (...parameters) => {
    if (!isRecentActionToast(stores.toast.getValue('toast'))) {
      runAction(...parameters);
    }
  };
}
