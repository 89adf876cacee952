import { getEditedInstants } from '../domain/sleepTimes';
import { selectSleepLog } from '../selectors/sleepSelectors';
import { createId } from '../utils/ids';
import {
  insertWithUndo,
  removeWithUndo,
  transactWithUndo,
  updateWithUndo,
} from './recordActions';

/**
 * Saves the form `values` to the log `values.id`, or without an id to the log of
 * `values.date`. A log that moves to another date replaces the log of that date.
 */
export function saveSleepLog(runtime, values) {
  const { sleepLogs } = runtime.stores;
  const { id, date, quality } = values;
  const logOnDate = selectSleepLog(runtime.stores, date);
  const log = (id && sleepLogs.findById(id)) || logOnDate;
  const changes = { date, quality, ...getEditedInstants(log, values) };
  if (!log) {
    return insertWithUndo(sleepLogs, { id: createId(), ...changes });
  }
  const isReplacing = logOnDate && logOnDate.id !== log.id;
  return transactWithUndo(runtime, () => [
    isReplacing && removeWithUndo(sleepLogs, logOnDate),
    updateWithUndo(sleepLogs, log, changes),
  ]);
}

export function deleteSleepLog({ stores }, logId) {
  const log = stores.sleepLogs.findLoadedById(logId);
  return log && removeWithUndo(stores.sleepLogs, log);
}
