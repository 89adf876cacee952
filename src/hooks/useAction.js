import { useCallback } from 'react';
import { SAVE_ERROR_MESSAGE } from '../constants/messages';
import { useRuntime } from '../context/RuntimeContext';
import { StorageWriteError } from '../stores/StorageWriteError';

function runWithErrorToast(toast, runAction, retryAction) {
  try {
    return runAction() ?? {};
  } catch (error) {
    if (!(error instanceof StorageWriteError)) {
      console.error(error);
    }
    toast.showToast(SAVE_ERROR_MESSAGE, retryAction);
    return null;
  }
}

/** A failed `undo` is offered again, as it may hold the only copy of a deleted record. */
function createUndoAction(toast, undo) {
  const undoAction = {
    label: 'Undo',
    onPress: () => runWithErrorToast(toast, undo, undoAction),
  };
  return undoAction;
}

/**
 * Binds the synchronous `action` to the runtime. The returned function gives the
 * action's result (`{}` for none), or null after showing the save error.
 * `successMessage` is shown as a toast, with Undo when the result has `undo`.
 */
export function useAction(action, successMessage) {
  const runtime = useRuntime();

  return useCallback(
    (...parameters) => {
      const { toast } = runtime.stores;
      const result = runWithErrorToast(toast, () =>
        action(runtime, ...parameters),
      );
      if (result && successMessage) {
        const undoAction = result.undo && createUndoAction(toast, result.undo);
        toast.showToast(successMessage, undoAction);
      }
      return result;
    },
    [runtime, action, successMessage],
  );
}
