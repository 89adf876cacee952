import { getTimestamp } from '../utils/dateKeys';

export function saveJournalEntry({ stores }, values) {
  return stores.journalEntries.saveRecord({
    ...values,
    updatedAt: getTimestamp(),
  });
}

/** Deletes `entry` together with the draft `draftId` of its unsaved edits. */
export function deleteJournalEntry(
  { stores: { drafts, journalEntries } },
  entry,
  draftId,
) {
  const draftValues = drafts.getDraft(draftId) ?? null;
  drafts.removeDraft(draftId, () => journalEntries.removeRecord(entry));
  return {
    undo() {
      journalEntries.saveRecord(entry);
      drafts.updateDraft(draftId, draftValues);
    },
  };
}

export function discardJournalDraft({ stores: { drafts } }, draftId) {
  const draftValues = drafts.getDraft(draftId) ?? null;
  drafts.removeDraft(draftId);
  return { undo: () => drafts.updateDraft(draftId, draftValues) };
}
