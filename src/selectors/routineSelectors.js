import { ROUTINE_KIND_DETAILS, ROUTINE_KINDS } from '../constants/routineKinds';
import { getRunProgress } from '../domain/routineRun';
import { sortBy } from '../utils/arrays';
import { getMonthKey, getWeekday } from '../utils/dateKeys';
import { formatCount } from '../utils/textFormat';
import { hasRecords } from './collectionSelectors';

/** Returns every routine by kind, then in creation order. */
export function selectRoutines({ routines }) {
  return sortBy(routines.getAll(), routine =>
    ROUTINE_KINDS.indexOf(routine.kind),
  );
}

export function selectTodayRoutines(stores) {
  const weekday = getWeekday(stores.clock.getValue('today'));
  return selectRoutines(stores).filter(({ days }) => days.includes(weekday));
}

/** Returns the kinds, other than 'custom', that no routine has yet. */
export function selectUnusedRoutineKinds({ routines }) {
  const usedKinds = routines.getAll().map(routine => routine.kind);
  return ROUTINE_KINDS.filter(
    kind => kind !== 'custom' && !usedKinds.includes(kind),
  );
}

export function selectRoutine({ routines }, routineId) {
  return routines.findById(routineId);
}

export function selectRoutineSteps({ routineSteps }, routineId) {
  return sortBy(
    routineSteps.getAll().filter(step => step.routineId === routineId),
    step => step.order,
  );
}

/** Returns the run of the routine on `date`, or undefined before its first check. */
export function selectRoutineRun({ routineRuns }, routineId, date) {
  return routineRuns
    .getPartition(getMonthKey(date))
    .find(run => run.routineId === routineId && run.date === date);
}

export function selectIsStepChecked(stores, step, date) {
  const run = selectRoutineRun(stores, step.routineId, date);
  return run?.checkedStepIds.includes(step.id) ?? false;
}

export function selectRoutineProgress(stores, routineId, date) {
  return getRunProgress(
    selectRoutineSteps(stores, routineId),
    selectRoutineRun(stores, routineId, date),
  );
}

export function selectRoutinesStatusText(stores) {
  if (!hasRecords(stores.routines)) {
    return 'One step at a time';
  }
  const today = stores.clock.getValue('today');
  const summaries = selectTodayRoutines(stores).map(routine => ({
    kind: routine.kind,
    ...selectRoutineProgress(stores, routine.id, today),
  }));
  if (summaries.length === 0) {
    return 'None planned today';
  }
  const startedSummary = summaries.find(
    ({ checkedCount, isComplete }) => checkedCount > 0 && !isComplete,
  );
  if (startedSummary) {
    const { kind, checkedCount, stepCount } = startedSummary;
    return `${ROUTINE_KIND_DETAILS[kind].label}: ${checkedCount} of ${stepCount}`;
  }
  const doneCount = summaries.filter(({ isComplete }) => isComplete).length;
  return doneCount === 0
    ? `${formatCount(summaries.length, 'routine')} today`
    : `${doneCount} of ${summaries.length} done today`;
}
