import { formatRelativeDateInSentence } from '../utils/dateFormat';
import { readMonthSections } from './collectionSelectors';
import { selectLogicalDate } from './settingsSelectors';

const DRAFT_ID_PREFIX = 'journal-';

/** Each entry and each prompt has its own draft, so starting one never replaces another. */
export function getJournalDraftId({ entryId, promptId }) {
  return DRAFT_ID_PREFIX + (entryId ?? promptId ?? 'new');
}

/** Returns the drafts that contain text: `{ body, entryId, promptId }`. */
export function selectJournalDrafts({ drafts }) {
  return drafts
    .listDraftIds()
    .filter(id => id.startsWith(DRAFT_ID_PREFIX))
    .map(id => drafts.getDraft(id))
    .filter(draft => draft.body.trim());
}

export function selectJournalPage(stores, minCount) {
  return readMonthSections(
    stores,
    stores.journalEntries,
    minCount,
    'createdAt',
  );
}

export function selectJournalStatusText(stores) {
  const [latestEntry] = selectJournalPage(stores, 1).records;
  if (!latestEntry) {
    return 'A line is enough';
  }
  const date = selectLogicalDate(stores, latestEntry.createdAt);
  return `Last entry ${formatRelativeDateInSentence(date, stores.clock.getValue('today'))}`;
}
