// Each builder returns a valid record with every default applied.
import { EVERY_DAY } from '../../src/constants/time';
import { COLLECTION_DEFINITIONS } from '../../src/stores/collectionDefinitions';
import { createId } from '../../src/utils/ids';
import { toTimestamp } from './clock';

function createBuilder(collectionName, getDefaults) {
  return overrides =>
    COLLECTION_DEFINITIONS[collectionName].schema.parse({
      id: createId(),
      createdAt: toTimestamp('2027-01-04T09:00'),
      date: '2027-03-02',
      ...getDefaults(overrides?.date ?? '2027-03-02'),
      ...overrides,
    });
}

export const buildTask = createBuilder('tasks', () => ({
  title: 'Call the dentist',
}));

export const buildBrainDumpItem = createBuilder('brainDumpItems', () => ({
  text: 'Pottery class',
}));

export const buildFocusSession = createBuilder('focusSessions', date => ({
  plannedMin: 25,
  actualMin: 25,
  breakMin: 5,
  startedAt: toTimestamp(`${date}T08:00`),
  endedAt: toTimestamp(`${date}T08:25`),
  state: 'completed',
}));

export const buildHabit = createBuilder('habits', () => ({
  name: 'Walk outside',
  days: EVERY_DAY,
}));

export const buildHabitCheck = createBuilder('habitChecks', () => ({
  done: true,
}));

export const buildRoutine = createBuilder('routines', () => ({
  name: 'Morning routine',
  kind: 'morning',
}));

export const buildRoutineStep = createBuilder('routineSteps', () => ({
  text: 'Open the curtains',
  order: 0,
}));

export const buildRoutineRun = createBuilder('routineRuns', () => ({}));

export const buildMoodEntry = createBuilder('moodEntries', date => ({
  score: 4,
  at: toTimestamp(`${date}T09:00`),
}));

export const buildMedication = createBuilder('medications', () => ({
  name: 'Methylphenidate',
  dosage: '10 mg',
  times: ['08:00'],
}));

export const buildDoseLog = createBuilder('doseLogs', date => ({
  scheduledTime: '08:00',
  status: 'taken',
  dosage: '10 mg',
  loggedAt: toTimestamp(`${date}T08:05`),
}));

export const buildJournalEntry = createBuilder('journalEntries', () => ({
  body: 'A slow morning and a good walk.',
  updatedAt: toTimestamp('2027-01-04T09:00'),
}));

export const buildSleepLog = createBuilder('sleepLogs', date => ({
  bedAt: toTimestamp(`${date}T00:00`),
  wakeAt: toTimestamp(`${date}T07:30`),
  quality: 4,
}));
