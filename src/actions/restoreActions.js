import { SETTINGS_KEY } from '../constants/storageKeys';
import { selectNotificationPlan } from '../selectors/notificationPlanSelectors';
import { COLLECTION_DEFINITIONS } from '../stores/collectionDefinitions';
import { createQuarantineKey } from '../stores/createQuarantineStore';
import { splitIntoPartitions, writePartition } from '../stores/partitionWriter';
import { createProgressReporter } from '../utils/progressReporter';
import {
  reloadReplacedData,
  removeLeftoverGenerations,
} from './storageActions';

function mergeSettings(backup, { appLock, onboarded, lastOpenedAt }) {
  return {
    ...backup.settings,
    appLock,
    onboarded,
    lastOpenedAt,
    // The restored file is itself an export of exactly this data.
    lastExportedAt: backup.exportedAt,
    // A higher count would suppress the notice about the next unreadable value.
    acknowledgedQuarantineCount: Math.min(
      backup.settings.acknowledgedQuarantineCount,
      backup.quarantinedValues.length,
    ),
  };
}

async function writeGeneration({ database, stores }, backup, onProgress) {
  const reportProgress = createProgressReporter(onProgress);
  const generation = database.createNextGeneration();
  const partitions = splitIntoPartitions(
    backup.collections,
    COLLECTION_DEFINITIONS,
  );
  for (const [index, partition] of partitions.entries()) {
    writePartition(generation, partition);
    await reportProgress(
      (index + 1) / partitions.length,
      partition.records.length,
    );
  }
  for (const { key, text } of backup.quarantinedValues) {
    generation.writeText(createQuarantineKey(key), text);
  }
  const settings = mergeSettings(backup, stores.settings.getState());
  generation.writeText(SETTINGS_KEY, JSON.stringify(settings));
  return generation;
}

async function rescheduleNotifications({ stores, notificationScheduler }) {
  await notificationScheduler.cancelAllNotifications();
  await notificationScheduler.syncNotifications();
  // On a new device, no reminder switch has requested the permission yet.
  if (selectNotificationPlan(stores, Date.now()).pending.length > 0) {
    await notificationScheduler.requestPermission();
  }
}

/** Replaces all data with `backup`, a `parseBackup` result. If it rejects, nothing changed. */
export async function restoreBackup(runtime, backup, onProgress) {
  try {
    const generation = await writeGeneration(runtime, backup, onProgress);
    generation.activate();
    reloadReplacedData(runtime);
  } finally {
    removeLeftoverGenerations(runtime);
  }
  await rescheduleNotifications(runtime);
}
