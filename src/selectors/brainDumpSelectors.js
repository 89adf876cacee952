import { INBOX_PARTITION_KEY } from '../stores/collectionDefinitions';
import { sortByDescending } from '../utils/arrays';
import { formatCount } from '../utils/textFormat';
import { readMonthSections } from './collectionSelectors';

export function selectThought({ brainDumpItems }, itemId) {
  return brainDumpItems.findLoadedById(itemId);
}

export function selectBrainDumpStatusText({ brainDumpItems }) {
  const count = brainDumpItems.getPartition(INBOX_PARTITION_KEY).length;
  return count > 0
    ? `${formatCount(count, 'thought')} parked`
    : 'Park a thought';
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
