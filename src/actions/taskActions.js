import {
  createNextInstance,
  findUneditedNextInstance,
  getRescheduledDates,
} from '../domain/taskRecurrence';
import {
  selectOpenTasks,
  selectPastDueTasks,
} from '../selectors/taskSelectors';
import { getLogicalDate, getTimestamp } from '../utils/dateKeys';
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
  const { tasks, clock } = runtime.stores;
  const task = selectOpenTasks(runtime.stores).find(({ id }) => id === taskId);
  if (!task) {
    return undefined;
  }
  const { nowMs, today } = clock.readCurrentTime();
  const doneAt = getTimestamp(nowMs);
  return transactWithUndo(runtime, () => [
    updateWithUndo(tasks, task, { status: 'done', doneAt }),
    task.recurrence &&
      insertWithUndo(
        tasks,
        createNextInstance(task, { id: createId(), createdAt: doneAt, today }),
      ),
  ]);
}

/**
 * Reopens the done `task`. A series keeps one open instance: the task replaces its
 * unedited next instance, or else reopens as a one-off.
 */
export function reopenTask({ stores, runTransaction }, task) {
  const nextInstance =
    task.recurrence &&
    findUneditedNextInstance(
      selectOpenTasks(stores),
      task,
      getLogicalDate(task.doneAt, stores.settings.getValue('dayStartHour')),
    );
  runTransaction(() => {
    if (nextInstance) {
      stores.tasks.removeRecord(nextInstance);
    }
    stores.tasks.saveRecord({
      ...task,
      status: 'open',
      doneAt: null,
      recurrence: nextInstance ? task.recurrence : null,
    });
  });
}

export function deleteTask({ stores }, task) {
  return removeWithUndo(stores.tasks, task);
}

/** Moves every open task that was due before today, limited to `energy` if given. */
export function reschedulePastDueTasks(runtime, targetDate, energy = null) {
  const { stores } = runtime;
  const currentTime = stores.clock.readCurrentTime();
  return transactWithUndo(runtime, () =>
    selectPastDueTasks(stores, currentTime.today, energy).map(task =>
      updateWithUndo(
        stores.tasks,
        task,
        getRescheduledDates(task, targetDate, currentTime),
      ),
    ),
  );
}
