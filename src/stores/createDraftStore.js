import { draftSchema } from '../domain/schemas/draftSchema';
import { createCollectionStore } from './createCollectionStore';

const WRITE_DELAY_MS = 400;

/** Keeps unsaved form values by draft id. Storage writes are batched. */
export function createDraftStore(context) {
  const collection = createCollectionStore(
    { name: 'drafts', schema: draftSchema, getPartitionKey: draft => draft.id },
    context,
  );
  const pendingValues = new Map();
  let timeoutId = null;

  function getDraft(id) {
    return pendingValues.get(id) ?? collection.getPartition(id)[0]?.values;
  }

  function flushDrafts() {
    clearTimeout(timeoutId);
    timeoutId = null;
    try {
      pendingValues.forEach((values, id) => {
        collection.saveRecord({ id, values });
        pendingValues.delete(id);
      });
    } catch {
      // Unwritten values stay in `pendingValues`, so the next flush retries them.
    }
  }

  function updateDraft(id, values) {
    pendingValues.set(id, values);
    timeoutId ??= setTimeout(flushDrafts, WRITE_DELAY_MS);
  }

  /** Removes the draft `id` in one transaction with `writeRecords`, and returns its result. */
  function removeDraft(id, writeRecords) {
    const result = context.transactionManager.runTransaction(() => {
      collection.getPartition(id).forEach(collection.removeRecord);
      return writeRecords?.();
    });
    pendingValues.delete(id);
    return result;
  }

  function reloadState() {
    pendingValues.clear();
    collection.reloadState();
  }

  return {
    subscribe: collection.subscribe,
    getDraft,
    updateDraft,
    removeDraft,
    flushDrafts,
    reloadState,
  };
}
