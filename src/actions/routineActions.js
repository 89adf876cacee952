import { reconcileRun } from '../domain/routineRun';
import {
  selectRoutineRun,
  selectRoutineSteps,
} from '../selectors/routineSelectors';
import { getTimestamp } from '../utils/dateKeys';
import { createId } from '../utils/ids';

/**
 * Saves the routine with `steps` in list order. It reconciles today's run with the new
 * steps, and that of `openRunDate`, if given. Other runs keep their result.
 */
export function saveRoutine(
  { stores, runTransaction },
  { steps, ...routine },
  openRunDate,
) {
  const { nowMs, today } = stores.clock.readCurrentTime();
  const removedSteps = selectRoutineSteps(stores, routine.id).filter(
    storedStep => !steps.some(step => step.id === storedStep.id),
  );
  const runs = [...new Set([today, openRunDate ?? today])].flatMap(
    date => selectRoutineRun(stores, routine.id, date) ?? [],
  );
  runTransaction(() => {
    stores.routines.saveRecord(routine);
    removedSteps.forEach(stores.routineSteps.removeRecord);
    steps.forEach((step, order) =>
      stores.routineSteps.saveRecord({ ...step, routineId: routine.id, order }),
    );
    runs.forEach(run =>
      stores.routineRuns.saveRecord(
        reconcileRun(run, steps, getTimestamp(nowMs)),
      ),
    );
  });
}

/** Removes the routine with its steps and runs. It reads every month of runs. */
export function deleteRoutine({ stores, runTransaction }, routine) {
  runTransaction(() => {
    stores.routines.removeRecord(routine);
    for (const collection of [stores.routineSteps, stores.routineRuns]) {
      collection
        .getAll()
        .filter(record => record.routineId === routine.id)
        .forEach(collection.removeRecord);
    }
  });
}

/** Checks or unchecks `step` in the run of `date`, which the first check creates. */
export function setStepChecked({ stores }, step, date, isChecked) {
  const { routineId } = step;
  const run = selectRoutineRun(stores, routineId, date) ?? {
    id: createId(),
    routineId,
    date,
    checkedStepIds: [],
  };
  const checkedStepIds = isChecked
    ? [...run.checkedStepIds, step.id]
    : run.checkedStepIds.filter(stepId => stepId !== step.id);
  stores.routineRuns.saveRecord(
    reconcileRun(
      { ...run, checkedStepIds },
      selectRoutineSteps(stores, routineId),
      getTimestamp(),
    ),
  );
}
