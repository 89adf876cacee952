import {
  BACKUP_COLLECTION_NAMES,
  exceedsBackupSizeLimit,
  formatBackup,
} from '../domain/backup/backupFormat';
import { createRecordValidator } from '../domain/backup/recordValidator';
import { COLLECTION_DEFINITIONS } from '../stores/collectionDefinitions';
import { getCalendarDate, getTimestamp } from '../utils/dateKeys';
import { createProgressReporter } from '../utils/progressReporter';
import { calculateSum } from '../utils/statistics';
import { runWithSystemDialog } from './lockActions';

/** Returns the JSON of every record. A record that restore would refuse goes to `rejectedValues`. */
async function serializeRecords(stores, onProgress) {
  const reportProgress = createProgressReporter(onProgress);
  const partitionCount = calculateSum(
    BACKUP_COLLECTION_NAMES.map(name => stores[name].getPartitionKeys().length),
  );
  const recordTexts = {};
  const rejectedValues = [];
  let completedCount = 0;

  for (const name of BACKUP_COLLECTION_NAMES) {
    const { schema } = COLLECTION_DEFINITIONS[name];
    const validateRecord = createRecordValidator(name, schema);
    recordTexts[name] = [];
    for (const partitionKey of stores[name].getPartitionKeys()) {
      const values = stores[name].peekPartition(partitionKey);
      for (const value of values) {
        const { record } = validateRecord(value);
        if (record) {
          recordTexts[name].push(JSON.stringify(record));
        } else {
          const key = `${name}/${partitionKey}`;
          rejectedValues.push({ key, text: JSON.stringify(value) });
        }
      }
      completedCount += 1;
      await reportProgress(completedCount / partitionCount, values.length);
    }
  }
  return { recordTexts, rejectedValues };
}

/** Repeats `serializeRecords` until a pass overlaps no write, so the result is a consistent snapshot. */
async function serializeSnapshot(stores, onProgress) {
  let hasChanged = false;
  const subscriptions = BACKUP_COLLECTION_NAMES.map(name =>
    stores[name].subscribe(() => {
      hasChanged = true;
    }),
  );
  const snapshot = await serializeRecords(stores, onProgress).finally(() =>
    subscriptions.forEach(unsubscribe => unsubscribe()),
  );
  return hasChanged ? serializeSnapshot(stores, onProgress) : snapshot;
}

/** Returns `{ text, exportedAt }`. It writes nothing, so it works on a failing storage. */
export async function serializeBackup({ stores }, onProgress) {
  const { recordTexts, rejectedValues } = await serializeSnapshot(
    stores,
    onProgress,
  );
  rejectedValues.forEach(stores.quarantine.addValue);
  const exportedAt = getTimestamp();
  const text = formatBackup({
    exportedAt,
    settings: stores.settings.getState(),
    recordTexts,
    quarantinedValues: stores.quarantine.listValues(),
  });
  return { text, exportedAt };
}

/**
 * Opens the share sheet with a backup file and resolves `{ exportedAt, isOversized }`.
 * Resolves null without sharing if `signal` aborted or the app locked in the meantime.
 */
export async function shareBackup(runtime, { onProgress, signal } = {}) {
  const { text, exportedAt } = await serializeBackup(runtime, onProgress);
  if (signal?.aborted || runtime.stores.lock.getState().isLocked) {
    return null;
  }
  const fileName = `amble-backup-${getCalendarDate(exportedAt)}.json`;
  await runWithSystemDialog(runtime, () =>
    runtime.services.fileSystem.shareJson({ fileName, text }),
  );
  return { exportedAt, isOversized: exceedsBackupSizeLimit(text) };
}

/** A cancelled share resolves like a finished one, so only the user can confirm an export. */
export function confirmExport({ stores }, exportedAt) {
  stores.settings.saveValues({
    lastExportedAt: exportedAt,
    backupHintDismissed: false,
  });
}
