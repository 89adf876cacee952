// These records have every schema field, so that years of them load without validation.
import { EVERY_DAY, MS_PER_HOUR } from '../../src/constants/time';
import { getInstantMs, getTimestamp } from '../../src/utils/dateKeys';
import {
  DONE_TASK_TITLES,
  EMOTIONS_BY_SCORE,
  JOURNAL_ENTRIES,
  THOUGHTS,
} from './sampleContent';

const HABIT_CHECK_PROBABILITY = 0.8;
const JOURNAL_ENTRY_LENGTH = 600;

export function createList(count, createItem) {
  return Array.from({ length: count }, (_, index) => createItem(index));
}

export function createTask(random, values) {
  return {
    id: random.nextId(),
    title: `${random.pickItem(DONE_TASK_TITLES)} ${random.nextInteger(1, 9999)}`,
    notes: '',
    energy: random.pickItem(['low', 'medium', 'high', null]),
    dueDate: null,
    reminderAt: null,
    status: 'open',
    doneAt: null,
    subtasks: [],
    recurrence: null,
    ...values,
  };
}

/** Returns 10 habits, 3 routines of 5 steps and 2 medications of 2 doses, all with reminders. */
export function createReminderSources(random, createdAt, countedAt) {
  const routines = ['morning', 'work', 'winddown'].map((kind, index) => ({
    id: random.nextId(),
    name: `Routine ${index + 1}`,
    kind,
    reminderTime: ['07:00', '09:00', '21:30'][index],
    days: EVERY_DAY,
  }));
  return {
    habits: createList(10, index => ({
      id: random.nextId(),
      name: `Habit ${index + 1}`,
      days: EVERY_DAY,
      reminderTime: `${10 + index}:00`,
      createdAt,
      archived: false,
      paused: false,
      icon: 'seedling',
      scheduleHistory: [],
    })),
    routines,
    routineSteps: routines.flatMap(routine =>
      createList(5, order => ({
        id: random.nextId(),
        routineId: routine.id,
        text: `Step ${order + 1}`,
        order,
      })),
    ),
    medications: createList(2, index => ({
      id: random.nextId(),
      name: `Medication ${index + 1}`,
      dosage: '10 mg',
      times: ['08:00', '13:00'],
      days: EVERY_DAY,
      active: true,
      createdAt,
      scheduleHistory: [],
      reminderEnabled: true,
      ignoreQuietHours: false,
      inventory: {
        count: 120,
        countedAt,
        amountPerDose: 1,
        reminderLeadDays: 7,
        reminderDate: null,
      },
    })),
  };
}

/** Returns the records of `date`. The habit `unbrokenHabitId`, unless null, is always checked. */
export function createDayRecords(random, sources, date, unbrokenHabitId) {
  const midnightMs = getInstantMs(date, '00:00');
  const getHourTimestamp = hour =>
    getTimestamp(midnightMs + hour * MS_PER_HOUR);
  const createdAt = getHourTimestamp(8);
  const completedAt = getHourTimestamp(17);

  return {
    tasks: createList(6, () =>
      createTask(random, {
        status: 'done',
        createdAt,
        doneAt: completedAt,
      }),
    ),
    habitChecks: sources.habits
      .filter(
        ({ id }) =>
          random.nextBoolean(HABIT_CHECK_PROBABILITY) || id === unbrokenHabitId,
      )
      .map(({ id }) => ({
        id: random.nextId(),
        habitId: id,
        date,
        done: true,
      })),
    routineRuns: sources.routines.map(({ id }) => ({
      id: random.nextId(),
      routineId: id,
      date,
      checkedStepIds: sources.routineSteps
        .filter(step => step.routineId === id)
        .map(step => step.id),
      completedAt,
    })),
    moodEntries: createList(3, index => ({
      id: random.nextId(),
      score: random.nextInteger(1, 5),
      emotions: [random.pickItem(EMOTIONS_BY_SCORE[3])],
      note: index === 0 ? 'Slow start, better after a walk' : '',
      at: getHourTimestamp(9 + 4 * index),
      date,
    })),
    doseLogs: sources.medications.flatMap(({ id, times, dosage }) =>
      times.map(scheduledTime => {
        const takenAt = getHourTimestamp(parseInt(scheduledTime, 10));
        return {
          id: random.nextId(),
          medicationId: id,
          scheduledTime,
          date,
          status: 'taken',
          loggedAt: takenAt,
          dosage,
          takenAt,
        };
      }),
    ),
    focusSessions: createList(4, index => ({
      id: random.nextId(),
      taskId: null,
      plannedMin: 30,
      actualMin: 30,
      breakMin: 5,
      startedAt: getHourTimestamp(10 + index),
      endedAt: getHourTimestamp(10.5 + index),
      state: 'completed',
      pausedAt: null,
      pausedMs: 0,
      date,
      breakTimer: null,
      isOfferPending: false,
    })),
    brainDumpItems: createList(2, () => ({
      id: random.nextId(),
      text: random.pickItem(THOUGHTS).text,
      createdAt,
      state: random.pickItem(['converted', 'archived']),
    })),
    journalEntries: createList(1, () => ({
      id: random.nextId(),
      promptId: `reflection-${random.nextInteger(1, 10)}`,
      body: ''.padEnd(
        JOURNAL_ENTRY_LENGTH,
        `${random.pickItem(JOURNAL_ENTRIES).body} `,
      ),
      createdAt: completedAt,
      updatedAt: completedAt,
    })),
    sleepLogs: createList(1, () => ({
      id: random.nextId(),
      date,
      bedAt: getHourTimestamp(random.nextInteger(-2, 2)),
      wakeAt: getHourTimestamp(7),
      quality: random.nextInteger(1, 5),
    })),
  };
}
