import { getTimestamp } from '../utils/dateKeys';
import { removeWithUndo } from './recordActions';

export function saveJournalEntry({ stores }, values) {
  return stores.journalEntries.saveRecord({
    ...values,
    updatedAt: getTimestamp(),
  });
}

/** Deletes `entry` together with the draft `draftId` of its unsaved edits. */
export function deleteJournalEntry({ stores }, entry, draftId) {
  return stores.drafts.removeDraft(draftId, () =>
    removeWithUndo(stores.journalEntries, entry),
  );
}

export function discardJournalDraft({ stores: { drafts } }, draftId) {
  const values = drafts.getDraft(draftId);
  drafts.removeDraft(draftId);
  return { undo: () => drafts.updateDraft(draftId, values) };
}
