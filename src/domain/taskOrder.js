import { sortBy, takeSmallest } from '../utils/arrays';

const UNDATED_SORT_KEY = '9999-12-31';
const ENERGY_RANKS = { low: 1, medium: 2, high: 3 };
const MAX_SUGGESTION_COUNT = 5;

const SORT_KEY_GETTERS = [
  task => task.dueDate ?? UNDATED_SORT_KEY,
  task => task.createdAt,
];

/** Sorts by due date, undated last, then by creation time. */
export function sortTasks(tasks) {
  return sortBy(tasks, ...SORT_KEY_GETTERS);
}

/** Returns 'earlier', 'today', 'upcoming' or 'undated'. */
export function getDueGroup({ dueDate }, today) {
  if (dueDate === null) {
    return 'undated';
  }
  if (dueDate === today) {
    return 'today';
  }
  return dueDate < today ? 'earlier' : 'upcoming';
}

function fitsEnergy(task, energy) {
  return (
    energy === null ||
    task.energy === null ||
    ENERGY_RANKS[task.energy] <= ENERGY_RANKS[energy]
  );
}

function isDue(task, today) {
  return task.dueDate !== null && task.dueDate <= today;
}

/**
 * Returns the first `openTasks` that fit `energy` (all fit when it is null). A repeating
 * task that is not due comes last, as it may have just been completed.
 * `excludedDueCount` counts the tasks due by `today` that need more energy.
 */
export function suggestTasks(openTasks, energy, today) {
  const fittingTasks = openTasks.filter(task => fitsEnergy(task, energy));
  const excludedTasks = openTasks.filter(task => !fitsEnergy(task, energy));
  return {
    tasks: takeSmallest(
      fittingTasks,
      MAX_SUGGESTION_COUNT,
      task => task.recurrence !== null && !isDue(task, today),
      ...SORT_KEY_GETTERS,
    ),
    hasExcludedTasks: excludedTasks.length > 0,
    excludedDueCount: excludedTasks.filter(task => isDue(task, today)).length,
  };
}
