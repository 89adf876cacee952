import { convertThoughtText } from '../domain/thoughtConversion';
import { getTimestamp } from '../utils/dateKeys';
import {
  insertWithUndo,
  removeWithUndo,
  transactWithUndo,
  updateWithUndo,
} from './recordActions';

export function saveThought({ stores }, { id, text }) {
  return stores.brainDumpItems.saveRecord({
    id,
    text: text.trim(),
    createdAt: getTimestamp(),
  });
}

/** The new record takes the id of `item`, so a repeated conversion creates no duplicate. */
function convertThought(runtime, item, collection, values) {
  return transactWithUndo(runtime, () => [
    insertWithUndo(collection, { id: item.id, ...values }),
    updateWithUndo(runtime.stores.brainDumpItems, item, { state: 'converted' }),
  ]);
}

export function convertThoughtToTask(runtime, item) {
  return convertThought(runtime, item, runtime.stores.tasks, {
    ...convertThoughtText(item.text),
    createdAt: getTimestamp(),
  });
}

export function convertThoughtToJournalEntry(runtime, item) {
  const createdAt = getTimestamp();
  return convertThought(runtime, item, runtime.stores.journalEntries, {
    body: item.text,
    createdAt,
    updatedAt: createdAt,
  });
}

export function archiveThought({ stores }, item) {
  return updateWithUndo(stores.brainDumpItems, item, { state: 'archived' });
}

export function restoreThought({ stores }, item) {
  return updateWithUndo(stores.brainDumpItems, item, { state: 'inbox' });
}

export function deleteThought({ stores }, item) {
  return removeWithUndo(stores.brainDumpItems, item);
}
