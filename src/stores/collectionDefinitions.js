import { brainDumpItemSchema } from '../domain/schemas/brainDumpItemSchema';
import { focusSessionSchema } from '../domain/schemas/focusSessionSchema';
import { habitCheckSchema, habitSchema } from '../domain/schemas/habitSchemas';
import { journalEntrySchema } from '../domain/schemas/journalEntrySchema';
import {
  doseLogSchema,
  medicationSchema,
} from '../domain/schemas/medicationSchemas';
import { moodEntrySchema } from '../domain/schemas/moodEntrySchema';
import {
  scheduledReminderSchema,
  snoozeSchema,
} from '../domain/schemas/reminderSchemas';
import {
  routineRunSchema,
  routineSchema,
  routineStepSchema,
} from '../domain/schemas/routineSchemas';
import { sleepLogSchema } from '../domain/schemas/sleepLogSchema';
import { taskSchema } from '../domain/schemas/taskSchema';
import { getMonthKey } from '../utils/dateKeys';

// Both keys sort after every month key.
export const OPEN_PARTITION_KEY = 'open';
export const INBOX_PARTITION_KEY = 'inbox';

export function getHabitCheckPartitionKey({ habitId, date }) {
  return `${habitId}/${getMonthKey(date)}`;
}

function getSinglePartitionKey() {
  return 'all';
}

function getDatePartitionKey(record) {
  return getMonthKey(record.date);
}

function getTaskPartitionKey(task) {
  return task.status === 'open'
    ? OPEN_PARTITION_KEY
    : getMonthKey(task.doneAt ?? task.createdAt);
}

function getBrainDumpPartitionKey(item) {
  return item.state === 'inbox'
    ? INBOX_PARTITION_KEY
    : getMonthKey(item.createdAt);
}

function defineCollection(schema, getPartitionKey = getSinglePartitionKey) {
  return { schema, getPartitionKey };
}

/** A partition key must not depend on the time zone, so timestamps use their UTC month. */
export const COLLECTION_DEFINITIONS = {
  tasks: defineCollection(taskSchema, getTaskPartitionKey),
  focusSessions: defineCollection(focusSessionSchema, getDatePartitionKey),
  habits: defineCollection(habitSchema),
  habitChecks: defineCollection(habitCheckSchema, getHabitCheckPartitionKey),
  routines: defineCollection(routineSchema),
  routineSteps: defineCollection(routineStepSchema),
  routineRuns: defineCollection(routineRunSchema, getDatePartitionKey),
  moodEntries: defineCollection(moodEntrySchema, getDatePartitionKey),
  medications: defineCollection(medicationSchema),
  doseLogs: defineCollection(doseLogSchema, getDatePartitionKey),
  brainDumpItems: defineCollection(
    brainDumpItemSchema,
    getBrainDumpPartitionKey,
  ),
  journalEntries: defineCollection(journalEntrySchema, entry =>
    getMonthKey(entry.createdAt),
  ),
  sleepLogs: defineCollection(sleepLogSchema, getDatePartitionKey),
  scheduledReminders: defineCollection(scheduledReminderSchema),
  snoozes: defineCollection(snoozeSchema),
};
