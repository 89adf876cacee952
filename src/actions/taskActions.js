import {
  createNextInstance,
  findUneditedNextInstance,
  getRescheduledDates,
} from '../domain/taskRecurrence';
import {
  selectOpenTask,
  selectOpenTasks,
  selectPastDueTasks,
} from '../selectors/taskSelectors';
import { getTimestamp } from '../utils/dateKeys';
import { createId } from '../utils/ids';
import {
  insertWithUndo,
  removeWithUndo,
  transactWithUndo,
  updateWithUndo,
} from './recordActions';

/** Saves a new task, or the edited fields of an existing one, whose status stays as stored. */
export function saveTask({ stores }, values) {
  const storedTask = stores.tasks.findLoadedById(values.id);
  return stores.tasks.saveRecord({
    createdAt: getTimestamp(),
    ...values,
    status: storedTask?.status,
    doneAt: storedTask?.doneAt,
  });
}

/** Completes the task and creates the next instance of a repeating one. Does nothing unless it is open. */
export function completeTask(runtime, taskId) {
  const { tasks, settings } = runtime.stores;
  const task = selectOpenTask(runtime.stores, taskId);
  if (!task) {
    return undefined;
  }
  const changes = { status: 'done', doneAt: getTimestamp() };
  const nextInstance =
    task.recurrence &&
    createNextInstance(
      { ...task, ...changes },
      createId(),
      settings.getValue('dayStartHour'),
    );
  return transactWithUndo(runtime, () => [
    updateWithUndo(tasks, task, changes),
    nextInstance && insertWithUndo(tasks, nextInstance),
  ]);
}

/**
 * Reopens the done `task`. A series keeps one open instance: the task replaces its
 * unedited next instance, or else reopens as a one-off.
 */
export function reopenTask(runtime, task) {
  const { tasks, settings } = runtime.stores;
  const nextInstance =
    task.recurrence &&
    findUneditedNextInstance(
      selectOpenTasks(runtime.stores),
      task,
      settings.getValue('dayStartHour'),
    );
  return transactWithUndo(runtime, () => [
    nextInstance && removeWithUndo(tasks, nextInstance),
    updateWithUndo(tasks, task, {
      status: 'open',
      doneAt: null,
      recurrence: nextInstance ? task.recurrence : null,
    }),
  ]);
}

/** Undo restores the stored version of `task`, which a notification may have completed. */
export function deleteTask({ stores: { tasks } }, task) {
  return removeWithUndo(tasks, tasks.findLoadedById(task.id) ?? task);
}

/** Moves every open task that was due before today, limited to `energy` if given. */
export function reschedulePastDueTasks(runtime, targetDate, energy = null) {
  const { stores } = runtime;
  const { today, nowMs } = stores.clock.readCurrentTime();
  const dayStartHour = stores.settings.getValue('dayStartHour');
  return transactWithUndo(runtime, () =>
    selectPastDueTasks(stores, today, energy).map(task =>
      updateWithUndo(
        stores.tasks,
        task,
        getRescheduledDates(task, targetDate, { today, nowMs, dayStartHour }),
      ),
    ),
  );
}
