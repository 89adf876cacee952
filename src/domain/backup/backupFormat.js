/* global TextEncoder */
import { z } from 'zod/v3';
import { MAX_BACKUP_BYTES } from '../../constants/limits';
import { SCHEMA_VERSION } from '../../constants/storageKeys';
import { defaultToNull, timestampSchema } from '../schemas/fieldSchemas';
import { settingsSchema } from '../schemas/settingsSchema';
import { BackupError } from './BackupError';

const APP_ID = 'amble';
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Drafts, snoozes and scheduled reminders belong to one device and are not exported. */
export const BACKUP_COLLECTION_NAMES = [
  'tasks',
  'focusSessions',
  'habits',
  'habitChecks',
  'routines',
  'routineSteps',
  'routineRuns',
  'moodEntries',
  'medications',
  'doseLogs',
  'brainDumpItems',
  'journalEntries',
  'sleepLogs',
];

// Records are validated separately, in batches.
const unvalidatedArraySchema = z.custom(Array.isArray).default([]);

const envelopeSchema = z.object({
  schemaVersion: z.number().pipe(z.literal(SCHEMA_VERSION)),
  exportedAt: defaultToNull(timestampSchema),
  settings: settingsSchema.default({}),
  quarantinedValues: z
    .array(z.object({ key: z.string(), text: z.string() }))
    .default([]),
  ...Object.fromEntries(
    BACKUP_COLLECTION_NAMES.map(name => [name, unvalidatedArraySchema]),
  ),
});

function parseJson(fileText) {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') {
    throw new BackupError('empty');
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError(text.startsWith('{') ? 'malformedJson' : 'notJson');
  }
}

/** Returns the backup in `fileText` with its records unvalidated, or throws `BackupError`. */
export function parseEnvelope(fileText) {
  const value = parseJson(fileText);
  if (value?.app !== APP_ID) {
    throw new BackupError('foreignApp');
  }
  if (
    Number.isInteger(value.schemaVersion) &&
    value.schemaVersion > SCHEMA_VERSION
  ) {
    throw new BackupError('newerVersion');
  }
  const { data, error } = envelopeSchema.safeParse(value);
  if (error) {
    throw new BackupError('invalidField', { issue: error.issues[0] });
  }
  return data;
}

function formatArray(itemTexts) {
  return itemTexts.length === 0 ? '[]' : `[\n${itemTexts.join(',\n')}\n]`;
}

/**
 * Returns the text of a backup file, with one record per line. `recordTexts`
 * maps each collection name to the JSON texts of its records.
 */
export function formatBackup({
  exportedAt,
  settings,
  recordTexts,
  quarantinedValues,
}) {
  const members = [
    ['app', JSON.stringify(APP_ID)],
    ['schemaVersion', SCHEMA_VERSION],
    ['exportedAt', JSON.stringify(exportedAt)],
    ['settings', JSON.stringify(settings)],
    ...BACKUP_COLLECTION_NAMES.map(name => [
      name,
      formatArray(recordTexts[name]),
    ]),
    ['quarantinedValues', JSON.stringify(quarantinedValues)],
  ];
  return `{\n${members.map(([key, text]) => `"${key}":${text}`).join(',\n')}\n}\n`;
}

export function exceedsBackupSizeLimit(text) {
  // The first comparison avoids encoding a text that cannot reach the limit.
  return (
    text.length * MAX_UTF8_BYTES_PER_CODE_UNIT > MAX_BACKUP_BYTES &&
    new TextEncoder().encode(text).length > MAX_BACKUP_BYTES
  );
}
