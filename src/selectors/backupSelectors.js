import { BACKUP_COLLECTION_NAMES } from '../domain/backup/backupFormat';
import { countDaysBetween } from '../utils/dateKeys';
import { hasRecords } from './collectionSelectors';
import { selectLogicalDate } from './settingsSelectors';

const BACKUP_HINT_DELAY_DAYS = 30;

export function selectHasAnyRecord(stores) {
  return BACKUP_COLLECTION_NAMES.some(name => hasRecords(stores[name]));
}

/** Returns whether 30 days have passed since the last export, or since first use without one. */
export function selectIsBackupHintDue(stores) {
  const { settings, clock } = stores;
  const startedAt =
    settings.getValue('lastExportedAt') ?? settings.getValue('firstOpenedAt');
  if (!startedAt || settings.getValue('backupHintDismissed')) {
    return false;
  }
  const dayCount = countDaysBetween(
    selectLogicalDate(stores, startedAt),
    clock.getValue('today'),
  );
  return dayCount >= BACKUP_HINT_DELAY_DAYS;
}

export function selectQuarantineCount({ quarantine }) {
  return quarantine.getValue('values').length;
}
