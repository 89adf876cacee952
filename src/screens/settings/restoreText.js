import { MAX_BACKUP_BYTES } from '../../constants/limits';
import { BackupError } from '../../domain/backup/BackupError';
import { formatDate } from '../../utils/dateFormat';
import { formatInteger } from '../../utils/textFormat';

export const BACKUP_SIZE_LIMIT_TEXT = `${MAX_BACKUP_BYTES / 1_000_000} MB`;

export const COLLECTION_LABELS = {
  tasks: 'Tasks',
  focusSessions: 'Focus sessions',
  habits: 'Habits',
  habitChecks: 'Habit checks',
  routines: 'Routines',
  routineSteps: 'Routine steps',
  routineRuns: 'Routine runs',
  moodEntries: 'Mood check-ins',
  medications: 'Medications',
  doseLogs: 'Logged doses',
  brainDumpItems: 'Thoughts',
  journalEntries: 'Journal entries',
  sleepLogs: 'Sleep entries',
};

const CONFLICT_DESCRIPTIONS = {
  focusSessions: 'two focus timers going at once, one of them from',
  habitChecks: 'two checks of the same habit for',
  routineRuns: 'two runs of the same routine for',
  doseLogs: 'two logs of the same dose for',
  sleepLogs: 'two sleep entries for',
};

export function formatDateWithYear(date) {
  return formatDate(date, 'MMMM d, yyyy');
}

function describeLimit({ code, type, minimum, maximum }) {
  if (code === 'too_big') {
    return `is over ${formatInteger(maximum)}${type === 'string' ? ' characters' : ''}`;
  }
  return type === 'number' ? `is under ${minimum}` : 'is empty';
}

/** Returns '"title" is missing.' and the like for a zod `issue`. */
function describeIssue(issue) {
  const fieldName = `"${issue.path.join('.')}"`;
  if (issue.path.length === 0) {
    return 'the entry has no fields.';
  }
  if (issue.code === 'invalid_type' && issue.received === 'undefined') {
    return `${fieldName} is missing.`;
  }
  if (issue.code === 'too_big' || issue.code === 'too_small') {
    return `${fieldName} ${describeLimit(issue)}.`;
  }
  // The schemas' own messages are sentences for the user. Zod's defaults have no full stop.
  const rule = issue.message.endsWith('.') ? ` ${issue.message}` : '';
  return `${fieldName} has a value that Amble can't use.${rule}`;
}

const MESSAGE_FORMATTERS = {
  empty: () => 'This file is empty.',
  notJson: () => "This isn't a JSON file, so it can't be an Amble backup.",
  malformedJson: () =>
    'This file is cut short or damaged. It may not have finished copying.',
  foreignApp: () => "This file wasn't made by Amble.",
  newerVersion: () =>
    'This backup is from a newer version of Amble. Update the app, then try again.',
  tooLarge: () =>
    `This file is over ${BACKUP_SIZE_LIMIT_TEXT}, the most that Amble can restore.`,
  invalidField: ({ issue }) => `In this backup, ${describeIssue(issue)}`,
  invalidRecord: ({ collectionName, index, issue }) =>
    `In ${COLLECTION_LABELS[collectionName]}, entry ${formatInteger(index + 1)}: ${describeIssue(issue)}`,
  duplicateId: ({ collectionName, id }) =>
    `In ${COLLECTION_LABELS[collectionName]}, two entries have the same id: "${id}".`,
  conflict: ({ collectionName, date }) =>
    `This backup has ${CONFLICT_DESCRIPTIONS[collectionName]} ${formatDateWithYear(date)}.`,
};

/** Returns the cause of a refused file. An error other than `BackupError` comes from reading it. */
export function describeRestoreError(error) {
  return error instanceof BackupError
    ? MESSAGE_FORMATTERS[error.code](error.details)
    : "This file couldn't be opened. If it is in a cloud drive, download it to this phone first.";
}
