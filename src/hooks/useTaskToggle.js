import { completeTask, reopenTask } from '../actions/taskActions';
import { useAction } from './useAction';

/** Returns a function that completes `task` when it is open and reopens it when it is done. */
export function useTaskToggle(task) {
  const markDone = useAction(completeTask, 'Task done');
  const markOpen = useAction(reopenTask, 'Task reopened');
  return () => (task.status === 'open' ? markDone(task.id) : markOpen(task));
}
