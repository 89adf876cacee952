import { completeTask, reopenTask } from '../actions/taskActions';
import { getNextDueDate } from '../domain/taskRecurrence';
import { formatRelativeDateInSentence } from '../utils/dateFormat';
import { useToday } from './useClock';
import { useRowAction } from './useRowAction';

function formatDoneMessage(task, today) {
  if (!task.recurrence) {
    return 'Task done';
  }
  const nextDueDate = getNextDueDate(task, today);
  return `Done. Next due ${formatRelativeDateInSentence(nextDueDate, today)}`;
}

/** Returns a function that completes `task` when it is open and reopens it when it is done. */
export function useTaskToggle(task) {
  const doneMessage = formatDoneMessage(task, useToday());
  const markTaskDone = useRowAction(completeTask, doneMessage);
  const markTaskOpen = useRowAction(reopenTask, 'Task reopened');
  return () =>
    task.status === 'open' ? markTaskDone(task.id) : markTaskOpen(task);
}
