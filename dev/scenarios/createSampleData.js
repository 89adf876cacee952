import { MS_PER_HOUR } from '../../src/constants/time';
import {
  addDays,
  getCalendarDate,
  getTimestamp,
  listDatesEndingOn,
} from '../../src/utils/dateKeys';
import { createId } from '../../src/utils/ids';
import { createRandom } from './createRandom';
import {
  DONE_TASK_TITLES,
  JOURNAL_ENTRIES,
  OPEN_TASKS,
  THOUGHTS,
} from './sampleContent';
import {
  createHabitRecords,
  createMedicationRecords,
  createRoutineRecords,
  createTimestamp,
  createWellbeingRecords,
} from './sampleLogs';

const DAY_COUNT = 42;
const RANDOM_SEED = 20270113;

function createOpenTasks({ today, createdAt }) {
  return OPEN_TASKS.map(({ dayOffset, time, steps = [], ...task }) => {
    const dueDate = dayOffset === undefined ? null : addDays(today, dayOffset);
    return {
      ...task,
      id: createId(),
      dueDate,
      reminderAt: time && createTimestamp(dueDate, time),
      createdAt,
      subtasks: steps.map((text, index) => ({
        id: createId(),
        text,
        done: index === 0,
      })),
    };
  });
}

function createDoneTasks({ dates, now, random }) {
  return dates
    .map((date, index) => ({
      id: createId(),
      title: DONE_TASK_TITLES[index % DONE_TASK_TITLES.length],
      energy: random.pickItem(['low', 'medium', null]),
      status: 'done',
      createdAt: createTimestamp(date, '07:30'),
      doneAt: createTimestamp(date, '09:05'),
    }))
    .filter(task => task.doneAt <= now);
}

/** Returns settings and six weeks of records that end at `nowMs`. */
export function createSampleData(nowMs) {
  const today = getCalendarDate(nowMs);
  const dates = listDatesEndingOn(today, DAY_COUNT);
  const context = {
    today,
    dates,
    now: getTimestamp(nowMs),
    createdAt: createTimestamp(dates[0], '07:00'),
    random: createRandom(RANDOM_SEED),
  };
  const doneTasks = createDoneTasks(context);

  return {
    settings: {
      currentEnergy: 'medium',
      energyDate: today,
      firstOpenedAt: context.createdAt,
      lastExportedAt: createTimestamp(addDays(today, -12), '19:00'),
    },
    tasks: [...createOpenTasks(context), ...doneTasks],
    ...createHabitRecords(context),
    ...createRoutineRecords(context),
    ...createMedicationRecords(context),
    ...createWellbeingRecords(context, doneTasks),
    brainDumpItems: THOUGHTS.map(({ hoursAgo, ...item }) => ({
      ...item,
      id: createId(),
      createdAt: getTimestamp(nowMs - hoursAgo * MS_PER_HOUR),
    })),
    journalEntries: JOURNAL_ENTRIES.map(({ dayOffset, ...entry }) => {
      const createdAt = createTimestamp(addDays(today, dayOffset), '21:10');
      return { ...entry, id: createId(), createdAt, updatedAt: createdAt };
    }),
  };
}
