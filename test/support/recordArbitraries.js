// Each arbitrary generates every field of its record, already in normalized form.
import * as fc from 'fast-check';
import { EVERY_DAY, MS_PER_HOUR } from '../../src/constants/time';
import { sortBy } from '../../src/utils/arrays';
import { getTimestamp } from '../../src/utils/dateKeys';

const TEXT_FRAGMENTS = [
  '👩‍👩‍👧',
  '🇳🇿',
  'مرحبا',
  'שלום',
  '\u202E',
  '日本語',
  'e\u0301',
  '"',
  '\\',
  '\r\n',
  '\u2028',
  '\u0000',
  '</script>',
  '],"tasks":[',
];

const createRecord = shape => fc.record(shape, { noNullPrototype: true });
const createInteger = (min, max) => fc.integer({ min, max });
const createUniqueList = (item, selector) =>
  fc.uniqueArray(item, { selector, maxLength: 3 });

const id = fc.uuid({ version: 4 });
const flag = fc.boolean();
const timestamp = createInteger(Date.UTC(2026, 0), Date.UTC(2027, 5)).map(
  instantMs => getTimestamp(instantMs),
);
const date = timestamp.map(value => value.slice(0, 10));
const time = timestamp.map(value => value.slice(11, 16));
const days = fc.subarray(EVERY_DAY, { minLength: 1 });
const energy = fc.constantFrom('low', 'medium', 'high', null);
const text = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...TEXT_FRAGMENTS),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  ),
  maxLength: 6,
});
const name = text.map(value => value.trim()).filter(Boolean);

function createHistory(shape) {
  return createUniqueList(
    createRecord({ lastDate: date, ...shape }),
    entry => entry.lastDate,
  ).map(entries => sortBy(entries, entry => entry.lastDate));
}

/** Ids are distinct, and so are dates, which satisfies every uniqueness rule. */
function createCollection(shape, normalizeRecord = record => record) {
  return createUniqueList(
    createRecord({ id, ...shape }).map(normalizeRecord),
    record => record.id,
  ).filter(
    records =>
      !shape.date ||
      new Set(records.map(record => record.date)).size === records.length,
  );
}

const timerShape = {
  plannedMin: createInteger(1, 30),
  startedAt: timestamp,
  endedAt: timestamp,
  state: fc.constantFrom('completed', 'stopped'),
  pausedAt: fc.option(timestamp),
  pausedMs: createInteger(0, MS_PER_HOUR),
};

const doseScheduleShape = {
  dosage: name,
  times: createUniqueList(time).map(times => [...times].sort()),
  days,
  active: flag,
};

export const collectionsArbitrary = createRecord({
  tasks: createCollection(
    {
      title: name,
      notes: text,
      energy,
      dueDate: fc.option(date),
      reminderAt: fc.option(timestamp),
      status: fc.constantFrom('open', 'done'),
      createdAt: timestamp,
      doneAt: fc.option(timestamp),
      subtasks: createCollection({ text: name, done: flag }),
      recurrence: fc.oneof(
        fc.constantFrom(null, { type: 'daily' }, { type: 'weekly' }),
        createRecord({ type: fc.constant('weekdays'), days }),
        createRecord({
          type: fc.constant('monthly'),
          dayOfMonth: createInteger(1, 31),
        }),
      ),
    },
    task => ({ ...task, recurrence: task.dueDate && task.recurrence }),
  ),
  focusSessions: createCollection({
    ...timerShape,
    taskId: fc.option(id),
    actualMin: createInteger(0, 90),
    breakMin: createInteger(1, 30),
    date,
    breakTimer: fc.option(createRecord(timerShape)),
    isOfferPending: flag,
  }),
  habits: createCollection({
    name,
    days,
    reminderTime: fc.option(time),
    createdAt: timestamp,
    archived: flag,
    paused: flag,
    icon: name,
    scheduleHistory: createHistory({ days: fc.subarray(EVERY_DAY) }),
  }),
  habitChecks: createCollection({ habitId: id, date, done: flag }),
  routines: createCollection({
    name,
    kind: fc.constantFrom('morning', 'work', 'winddown', 'custom'),
    reminderTime: fc.option(time),
    days,
  }),
  routineSteps: createCollection({
    routineId: id,
    text: name,
    order: fc.nat(),
  }),
  routineRuns: createCollection({
    routineId: id,
    date,
    checkedStepIds: createUniqueList(id),
    completedAt: fc.option(timestamp),
  }),
  moodEntries: createCollection({
    score: createInteger(1, 5),
    emotions: createUniqueList(name),
    note: text,
    at: timestamp,
    date,
  }),
  medications: createCollection({
    ...doseScheduleShape,
    name,
    createdAt: fc.option(timestamp),
    scheduleHistory: createHistory(doseScheduleShape),
    reminderEnabled: flag,
    ignoreQuietHours: flag,
    inventory: fc.option(
      createRecord({
        count: createInteger(0, 200),
        countedAt: timestamp,
        amountPerDose: fc.constantFrom(0.25, 1, 1.5),
        reminderLeadDays: createInteger(1, 14),
        reminderDate: fc.option(date),
      }),
    ),
  }),
  doseLogs: createCollection(
    {
      medicationId: id,
      scheduledTime: fc.option(time),
      date,
      loggedAt: timestamp,
      dosage: name,
      takenAt: fc.option(timestamp),
    },
    log => ({ ...log, status: log.takenAt ? 'taken' : 'skipped' }),
  ),
  brainDumpItems: createCollection({
    text: name,
    createdAt: timestamp,
    state: fc.constantFrom('inbox', 'converted', 'archived'),
  }),
  journalEntries: createCollection({
    promptId: fc.option(id),
    body: text.filter(value => value.trim() !== ''),
    createdAt: timestamp,
    updatedAt: timestamp,
  }),
  sleepLogs: createCollection(
    { date, bedAt: timestamp, quality: createInteger(1, 5) },
    log => ({
      ...log,
      wakeAt: getTimestamp(Date.parse(log.bedAt) + 7 * MS_PER_HOUR),
    }),
  ),
});

/** Every setting that a restore takes from the file unchanged. */
export const settingsArbitrary = createRecord({
  currentEnergy: energy,
  energyDate: fc.option(date),
  focusMin: createInteger(5, 90),
  breakMin: createInteger(1, 30),
  quietStart: time,
  quietEnd: time,
  dayStartHour: createInteger(0, 6),
  colorScheme: fc.constantFrom('system', 'light', 'dark'),
  showMedicationNames: flag,
  firstOpenedAt: fc.option(timestamp),
  absence: fc.option(createRecord({ startDate: date, endDate: date })),
  setupHintsDismissed: flag,
  backupHintDismissed: flag,
});
