import { getDueGroup, sortTasks, suggestTasks } from '../domain/taskOrder';
import { OPEN_PARTITION_KEY } from '../stores/collectionDefinitions';
import { groupBy, sortByDescending } from '../utils/arrays';
import { formatMonth } from '../utils/dateFormat';
import { getDayStartMs, getMonthKey, getTimestamp } from '../utils/dateKeys';
import {
  hasRecords,
  listMonthKeys,
  readNewestMonths,
} from './collectionSelectors';
import { selectCurrentEnergy, selectLogicalDate } from './settingsSelectors';

const DUE_GROUP_TITLES = {
  earlier: 'Earlier',
  today: 'Today',
  upcoming: 'Coming up',
  undated: 'Any time',
};

function matchesEnergyFilter(task, energy) {
  return energy === null || task.energy === energy;
}

export function selectOpenTasks({ tasks }, energy = null) {
  return tasks
    .getPartition(OPEN_PARTITION_KEY)
    .filter(task => matchesEnergyFilter(task, energy));
}

export function selectOpenTask(stores, taskId) {
  return selectOpenTasks(stores).find(task => task.id === taskId);
}

export function selectPastDueTasks(stores, today, energy) {
  return selectOpenTasks(stores, energy).filter(
    task => getDueGroup(task, today) === 'earlier',
  );
}

export function selectHasTasks({ tasks }) {
  return hasRecords(tasks);
}

export function selectTaskSuggestions(stores) {
  return suggestTasks(
    selectOpenTasks(stores),
    selectCurrentEnergy(stores),
    stores.clock.getValue('today'),
  );
}

export function selectDoneTodayCount({ tasks, clock, settings }) {
  const dayStart = getTimestamp(
    getDayStartMs(clock.getValue('today'), settings.getValue('dayStartHour')),
  );
  return listMonthKeys(tasks)
    .filter(month => month >= getMonthKey(dayStart))
    .flatMap(month => tasks.getPartition(month))
    .filter(task => task.doneAt >= dayStart).length;
}

/** Returns the open tasks as list sections by due date. */
function selectOpenTaskSections(stores, energy) {
  const today = stores.clock.getValue('today');
  const groups = groupBy(sortTasks(selectOpenTasks(stores, energy)), task =>
    getDueGroup(task, today),
  );
  return [...groups].map(([key, records]) => ({
    key,
    title: DUE_GROUP_TITLES[key],
    records,
  }));
}

function selectDoneTaskPage(stores, minCount, energy) {
  const page = readNewestMonths(stores.tasks, minCount, task =>
    matchesEnergyFilter(task, energy),
  );
  const groups = groupBy(page.records, task =>
    getMonthKey(selectLogicalDate(stores, task.doneAt ?? task.createdAt)),
  );
  const sections = [...groups].map(([month, records]) => ({
    key: month,
    title: `Done in ${formatMonth(month, stores.clock.getValue('today'))}`,
    records: sortTasks(records),
  }));
  return { ...page, sections: sortByDescending(sections, ({ key }) => key) };
}

/** Returns the Tasks list for `status`: 'all', 'open' or 'done'. Only done tasks are paged. */
export function selectTaskPage(stores, minCount, status, energy) {
  const openSections =
    status === 'done' ? [] : selectOpenTaskSections(stores, energy);
  if (status === 'open') {
    return { sections: openSections, hasMore: false };
  }
  const donePage = selectDoneTaskPage(stores, minCount, energy);
  return { ...donePage, sections: [...openSections, ...donePage.sections] };
}
