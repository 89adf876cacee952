import { MAX_BACKUP_BYTES } from '../constants/limits';
import { BackupError } from '../domain/backup/BackupError';
import {
  BACKUP_COLLECTION_NAMES,
  parseEnvelope,
} from '../domain/backup/backupFormat';
import { createRecordValidator } from '../domain/backup/recordValidator';
import { COLLECTION_DEFINITIONS } from '../stores/collectionDefinitions';
import { createProgressReporter } from '../utils/progressReporter';
import { calculateSum } from '../utils/statistics';
import { runWithSystemDialog } from './lockActions';

const VALIDATION_STEP_SIZE = 250;

/** Returns the validated `values` of the collection `name`, awaiting `onStep(recordCount)` between steps. */
async function validateCollection(name, values, onStep) {
  const { schema } = COLLECTION_DEFINITIONS[name];
  const validateRecord = createRecordValidator(name, schema);
  const records = [];
  for (let start = 0; start < values.length; start += VALIDATION_STEP_SIZE) {
    const stepValues = values.slice(start, start + VALIDATION_STEP_SIZE);
    for (const value of stepValues) {
      const { record, errorCode, details } = validateRecord(value);
      if (errorCode) {
        const index = records.length;
        throw new BackupError(errorCode, {
          collectionName: name,
          index,
          ...details,
        });
      }
      records.push(record);
    }
    await onStep(stepValues.length);
  }
  return records;
}

/**
 * Validates all of `fileText` and resolves `{ exportedAt, settings, collections,
 * quarantinedValues }`. Rejects with `BackupError` at the first problem.
 */
export async function parseBackup(fileText, onProgress) {
  const envelope = parseEnvelope(fileText);
  const reportProgress = createProgressReporter(onProgress);
  const totalCount = calculateSum(
    BACKUP_COLLECTION_NAMES.map(name => envelope[name].length),
  );
  let validatedCount = 0;

  function handleStep(recordCount) {
    validatedCount += recordCount;
    return reportProgress(validatedCount / totalCount, recordCount);
  }

  const collections = {};
  for (const name of BACKUP_COLLECTION_NAMES) {
    collections[name] = await validateCollection(
      name,
      envelope[name],
      handleStep,
    );
  }
  const { exportedAt, settings, quarantinedValues } = envelope;
  return { exportedAt, settings, collections, quarantinedValues };
}

/** Opens the file picker and resolves `parseBackup` of the chosen file, or null on cancel. */
export async function pickBackup(runtime, onProgress) {
  const file = await runWithSystemDialog(runtime, () =>
    runtime.services.fileSystem.pickFile(),
  );
  if (!file) {
    return null;
  }
  try {
    if (file.sizeBytes > MAX_BACKUP_BYTES) {
      throw new BackupError('tooLarge');
    }
    onProgress?.(0);
    return await parseBackup(await file.readText(), onProgress);
  } finally {
    await file.release();
  }
}
