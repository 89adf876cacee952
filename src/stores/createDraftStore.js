import { draftSchema } from '../domain/schemas/draftSchema';
import { createCollectionStore } from './createCollectionStore';
import { createMemoryStore } from './createMemoryStore';

const WRITE_DELAY_MS = 400;

/** Keeps unsaved form values by draft id. Storage writes are batched. */
export function createDraftStore(context) {
  const collection = createCollectionStore(
    { name: 'drafts', schema: draftSchema, getPartitionKey: draft => draft.id },
    context,
  );
  const store = createMemoryStore(context.readTracker, { unwrittenDrafts: [] });
  let timeoutId = null;

  function getUnwrittenDrafts() {
    return store.getValue('unwrittenDrafts');
  }

  function listOtherUnwrittenDrafts(id) {
    return getUnwrittenDrafts().filter(draft => draft.id !== id);
  }

  function clearUnwrittenDraft(id) {
    store.setState({ unwrittenDrafts: listOtherUnwrittenDrafts(id) });
  }

  function getDraft(id) {
    const unwrittenDraft = getUnwrittenDrafts().find(draft => draft.id === id);
    return (unwrittenDraft ?? collection.getPartition(id)[0])?.values;
  }

  function listDraftIds() {
    const unwrittenIds = getUnwrittenDrafts().map(draft => draft.id);
    const ids = new Set([...collection.getPartitionKeys(), ...unwrittenIds]);
    return [...ids].filter(getDraft);
  }

  function writeDraft(draft) {
    if (draft.values) {
      collection.saveRecord(draft);
    } else {
      collection.getPartition(draft.id).forEach(collection.removeRecord);
    }
  }

  function flushDrafts() {
    clearTimeout(timeoutId);
    timeoutId = null;
    try {
      for (const draft of getUnwrittenDrafts()) {
        writeDraft(draft);
        clearUnwrittenDraft(draft.id);
      }
    } catch {
      // The draft stays in `unwrittenDrafts`, so the next flush retries it.
    }
  }

  /** Replaces the draft `id` with `values`, or removes it when `values` is null. */
  function updateDraft(id, values) {
    store.setState({
      unwrittenDrafts: [...listOtherUnwrittenDrafts(id), { id, values }],
    });
    timeoutId ??= setTimeout(flushDrafts, WRITE_DELAY_MS);
  }

  /** Removes the draft `id` in one transaction with `writeRecords`, and returns its result. */
  function removeDraft(id, writeRecords) {
    const result = context.transactionManager.runTransaction(() => {
      writeDraft({ id, values: null });
      return writeRecords?.();
    });
    clearUnwrittenDraft(id);
    return result;
  }

  function reloadState() {
    collection.reloadState();
    store.setState({ unwrittenDrafts: [] });
  }

  return {
    subscribe: store.subscribe,
    getDraft,
    listDraftIds,
    updateDraft,
    removeDraft,
    flushDrafts,
    reloadState,
  };
}
