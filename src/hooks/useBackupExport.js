import { useEffect, useRef, useState } from 'react';
import { shareBackup } from '../actions/exportActions';
import { useRuntime } from '../context/RuntimeContext';

/** Runs one export at a time. `status` is 'idle', 'running', 'shared' or 'failed'. */
export function useBackupExport() {
  const runtime = useRuntime();
  const [state, setState] = useState({ status: 'idle' });
  const abortController = useRef(null);

  useEffect(() => () => abortController.current?.abort(), []);

  async function startExport() {
    if (abortController.current) {
      return;
    }
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const handleProgress = progress =>
      setState({ status: 'running', progress });
    handleProgress(0);
    try {
      const result = await shareBackup(runtime, {
        onProgress: handleProgress,
        signal,
      });
      setState({ status: result ? 'shared' : 'idle', ...result });
    } catch {
      setState({ status: 'failed' });
    }
    abortController.current = null;
  }

  return { ...state, startExport };
}
