import { useRef, useState } from 'react';
import { pickBackup } from '../actions/backupFileActions';
import { restoreBackup } from '../actions/restoreActions';
import { SAVE_ERROR_MESSAGE } from '../constants/messages';
import { useRuntime } from '../context/RuntimeContext';

/**
 * Runs the steps of a restore, one at a time. `status` is 'idle', 'validating',
 * 'refused' (with `error`), 'previewing' (with `backup`), 'writing' or 'restored'.
 */
export function useBackupRestore() {
  const runtime = useRuntime();
  const [state, setState] = useState({ status: 'idle' });
  const isStepRunning = useRef(false);

  async function runStep(getNextState) {
    if (!isStepRunning.current) {
      isStepRunning.current = true;
      setState(await getNextState());
      isStepRunning.current = false;
    }
  }

  async function validateFile() {
    try {
      const backup = await pickBackup(runtime, progress =>
        setState({ status: 'validating', progress }),
      );
      return backup ? { status: 'previewing', backup } : state;
    } catch (error) {
      return { status: 'refused', error };
    }
  }

  async function writeBackup() {
    const { toast } = runtime.stores;
    const handleProgress = progress =>
      setState({ status: 'writing', progress });
    handleProgress(0);
    try {
      await restoreBackup(runtime, state.backup, handleProgress);
      toast.showToast('Your data is restored');
      return { status: 'restored', progress: 1 };
    } catch {
      toast.showToast(SAVE_ERROR_MESSAGE);
      return { ...state, hasWriteFailed: true };
    }
  }

  return {
    ...state,
    chooseFile: () => runStep(validateFile),
    replaceData: () => runStep(writeBackup),
  };
}
