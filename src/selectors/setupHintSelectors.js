import { countDaysBetween } from '../utils/dateKeys';
import { hasRecords } from './collectionSelectors';
import { selectLogicalDate } from './settingsSelectors';

const SETUP_PERIOD_DAYS = 7;

/** Returns whether Today shows its first-run hints: in the first week, until they are hidden. */
export function selectAreSetupHintsVisible(stores) {
  const { settings, clock } = stores;
  const firstOpenedAt = settings.getValue('firstOpenedAt');
  const dayCount = firstOpenedAt
    ? countDaysBetween(
        selectLogicalDate(stores, firstOpenedAt),
        clock.getValue('today'),
      )
    : 0;
  return (
    dayCount < SETUP_PERIOD_DAYS && !settings.getValue('setupHintsDismissed')
  );
}

/** Returns the `hints` whose `collectionName` has no record, while hints are visible. */
export function selectPendingSetupHints(stores, hints) {
  return selectAreSetupHintsVisible(stores)
    ? hints.filter(hint => !hasRecords(stores[hint.collectionName]))
    : [];
}
