import { useCallback } from 'react';
import { SAVE_ERROR_MESSAGE } from '../constants/messages';
import { useRuntime } from '../context/RuntimeContext';
import { StorageWriteError } from '../stores/StorageWriteError';

function runWithErrorToast(toast, runAction) {
  try {
    return runAction() ?? {};
  } catch (error) {
    if (!(error instanceof StorageWriteError)) {
      console.error(error);
    }
    toast.showToast(SAVE_ERROR_MESSAGE);
    return null;
  }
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
        const undoAction = result.undo && {
          label: 'Undo',
          onPress: () => runWithErrorToast(toast, result.undo),
        };
        toast.showToast(successMessage, undoAction);
      }
      return result;
    },
    [runtime, action, successMessage],
  );
}
