import { matchesAllTerms } from '../domain/textSearch';
import {
  INBOX_PARTITION_KEY,
  OPEN_PARTITION_KEY,
} from '../stores/collectionDefinitions';
import { groupBy, sortByDescending } from '../utils/arrays';
import { getMonthKey } from '../utils/dateKeys';
import { joinDetails } from '../utils/textFormat';
import { listMonthKeys } from './collectionSelectors';

const SEARCH_SOURCES = {
  tasks: {
    getText: ({ title, notes, subtasks }) =>
      joinDetails(title, notes, ...subtasks.map(subtask => subtask.text)),
    getTimestamp: task => task.doneAt ?? task.createdAt,
  },
  brainDumpItems: {
    getText: item => item.text,
    getTimestamp: item => item.createdAt,
  },
  journalEntries: {
    getText: entry => entry.body,
    getTimestamp: entry => entry.createdAt,
  },
  moodEntries: {
    getText: entry => entry.note,
    getTimestamp: entry => entry.at,
  },
};
export const SEARCHED_COLLECTION_NAMES = Object.keys(SEARCH_SOURCES);

function searchPartition(stores, collectionName, partitionKey, terms) {
  const { getText, getTimestamp } = SEARCH_SOURCES[collectionName];
  return stores[collectionName]
    .peekPartition(partitionKey)
    .filter(record => matchesAllTerms(getText(record), terms))
    .map(record => ({
      // A converted thought and its task share an id.
      id: `${collectionName}/${record.id}`,
      collectionName,
      partitionKey,
      record,
      text: getText(record),
      firstTerm: terms[0],
      timestamp: getTimestamp(record),
    }));
}

/**
 * Yields `{ results, progress }` after each month, so that the caller can pause between
 * months. `results` is every match so far, newest first, and `progress` is from 0 to 1.
 */
export function* searchByMonth(stores, terms) {
  if (terms.length === 0) {
    return;
  }
  const activeResults = groupBy(
    [
      ...searchPartition(stores, 'tasks', OPEN_PARTITION_KEY, terms),
      ...searchPartition(stores, 'brainDumpItems', INBOX_PARTITION_KEY, terms),
    ],
    result => getMonthKey(result.timestamp),
  );
  const storedMonths = SEARCHED_COLLECTION_NAMES.flatMap(name =>
    listMonthKeys(stores[name]),
  );
  const months = [...new Set([...storedMonths, ...activeResults.keys()])]
    .sort()
    .reverse();

  let results = [];
  for (const [index, month] of months.entries()) {
    const monthResults = SEARCHED_COLLECTION_NAMES.flatMap(name =>
      searchPartition(stores, name, month, terms),
    );
    // Moods are partitioned by local month and the rest by UTC month, so months overlap.
    results = sortByDescending(
      results.concat(monthResults, activeResults.get(month) ?? []),
      result => result.timestamp,
      result => result.id,
    );
    yield { results, progress: (index + 1) / months.length };
  }
}
