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

  /** Replaces the unwritten values of `id`, or drops them when `values` is undefined. */
  function setUnwrittenValues(id, values) {
    const otherDrafts = getUnwrittenDrafts().filter(draft => draft.id !== id);
    store.setState({
      unwrittenDrafts: values ? [...otherDrafts, { id, values }] : otherDrafts,
    });
  }

  function getDraft(id) {
    const unwrittenDraft = getUnwrittenDrafts().find(draft => draft.id === id);
    return (unwrittenDraft ?? collection.getPartition(id)[0])?.values;
  }

  function listDraftIds() {
    const unwrittenIds = getUnwrittenDrafts().map(draft => draft.id);
    return [...new Set([...collection.getPartitionKeys(), ...unwrittenIds])];
  }

  function flushDrafts() {
    clearTimeout(timeoutId);
    timeoutId = null;
    try {
      for (const draft of getUnwrittenDrafts()) {
        collection.saveRecord(draft);
        setUnwrittenValues(draft.id, undefined);
      }
    } catch {
      // The draft stays in `unwrittenDrafts`, so the next flush retries it.
    }
  }

  function updateDraft(id, values) {
    setUnwrittenValues(id, values);
    timeoutId ??= setTimeout(flushDrafts, WRITE_DELAY_MS);
  }

  /** Removes the draft `id` in one transaction with `writeRecords`, and returns its result. */
  function removeDraft(id, writeRecords) {
    const result = context.transactionManager.runTransaction(() => {
      collection.getPartition(id).forEach(collection.removeRecord);
      return writeRecords?.();
    });
    setUnwrittenValues(id, undefined);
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
