import { groupBy, sortByDescending } from '../utils/arrays';
import { formatMonth } from '../utils/dateFormat';
import { getMonthKey } from '../utils/dateKeys';
import { selectLogicalDate } from './settingsSelectors';

const MONTH_KEY_PATTERN = /^\d{4}-\d\d$/;

/** Returns the month partition keys of `collection`, newest first. */
export function listMonthKeys(collection) {
  return collection
    .getPartitionKeys()
    .filter(key => MONTH_KEY_PATTERN.test(key))
    .reverse();
}

export function hasRecords(collection) {
  return collection.getPartitionKeys().length > 0;
}

/** Returns the records whose `date` is from `startDate` through `endDate`. */
export function readDateRange(collection, startDate, endDate) {
  const startMonth = getMonthKey(startDate);
  const endMonth = getMonthKey(endDate);
  return collection
    .getPartitionKeys()
    .filter(month => month >= startMonth && month <= endMonth)
    .flatMap(month => collection.getPartition(month))
    .filter(record => record.date >= startDate && record.date <= endDate);
}

/**
 * Reads whole months, newest first, until `minCount` records pass `isIncluded`.
 * Returns `{ records, hasMore }`, with `records` unsorted inside each month.
 */
export function readNewestMonths(
  collection,
  minCount,
  isIncluded = () => true,
) {
  let records = [];
  for (const month of listMonthKeys(collection)) {
    if (records.length >= minCount) {
      return { records, hasMore: true };
    }
    records = records.concat(collection.getPartition(month).filter(isIncluded));
  }
  return { records, hasMore: false };
}

/**
 * Returns `readNewestMonths` with `sections` for a `GroupedList`: one per month,
 * newest record first, ordered by `date` where records have one and by `timestampField`.
 */
export function readMonthSections(
  stores,
  collection,
  minCount,
  timestampField,
) {
  const page = readNewestMonths(collection, minCount);
  const records = sortByDescending(
    page.records,
    record => record.date,
    record => record[timestampField],
  );
  const groups = groupBy(records, record =>
    getMonthKey(
      record.date ?? selectLogicalDate(stores, record[timestampField]),
    ),
  );
  const sections = [...groups].map(([month, monthRecords]) => ({
    key: month,
    title: formatMonth(month, stores.clock.getValue('today')),
    records: monthRecords,
  }));
  return { records, sections, hasMore: page.hasMore };
}
