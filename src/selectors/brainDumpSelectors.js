import { INBOX_PARTITION_KEY } from '../stores/collectionDefinitions';
import { sortByDescending } from '../utils/arrays';
import { readMonthSections } from './collectionSelectors';

export function selectInboxCount({ brainDumpItems }) {
  return brainDumpItems.getPartition(INBOX_PARTITION_KEY).length;
}

/** Returns the list for `segment`: 'inbox' or 'sorted'. Only sorted items are paged. */
export function selectThoughtPage(stores, minCount, segment) {
  const { brainDumpItems } = stores;
  if (segment === 'sorted') {
    return readMonthSections(stores, brainDumpItems, minCount, 'createdAt');
  }
  const records = sortByDescending(
    brainDumpItems.getPartition(INBOX_PARTITION_KEY),
    item => item.createdAt,
  );
  return { sections: [{ key: segment, records }], hasMore: false };
}
