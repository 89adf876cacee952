import {
  addDays,
  getCalendarDate,
  listDatesEndingOn,
} from '../../src/utils/dateKeys';
import { createRandom } from './createRandom';
import {
  createDayRecords,
  createList,
  createReminderSources,
  createTask,
} from './historyRecords';
import { createTimestamp } from './sampleLogs';

export const TEN_YEARS_IN_DAYS = 3650;
const DAYS_SINCE_SUPPLY_COUNT = 28;
const INBOX_ITEM_COUNT = 20;

function createOpenTask(random, dates, today) {
  const dueDate = random.nextBoolean(0.5)
    ? addDays(today, random.nextInteger(-10, 60))
    : null;
  const hasReminder = dueDate !== null && random.nextBoolean(0.2);
  return createTask(random, {
    dueDate,
    reminderAt: hasReminder ? createTimestamp(dueDate, '11:00') : null,
    createdAt: createTimestamp(random.pickItem(dates), '08:00'),
  });
}

/** Returns `dayCount` days of heavy use that end the day before `nowMs`. */
export function createHistoryData(
  nowMs,
  { dayCount, openTaskCount, hasUnbrokenStreak = false, seed = 1 },
) {
  const random = createRandom(seed);
  const today = getCalendarDate(nowMs);
  const dates = listDatesEndingOn(addDays(today, -1), dayCount);
  const firstOpenedAt = createTimestamp(dates[0], '07:00');
  const sources = createReminderSources(
    random,
    firstOpenedAt,
    createTimestamp(addDays(today, -DAYS_SINCE_SUPPLY_COUNT), '07:00'),
  );
  const unbrokenHabitId = hasUnbrokenStreak ? sources.habits[0].id : null;
  const data = { settings: { firstOpenedAt }, ...sources };

  // Newest first, so that every `dayCount` gives the same recent days.
  for (const date of [...dates].reverse()) {
    const dayRecords = createDayRecords(random, sources, date, unbrokenHabitId);
    for (const [name, records] of Object.entries(dayRecords)) {
      data[name] ??= [];
      data[name].push(...records);
    }
  }
  data.tasks.push(
    ...createList(openTaskCount, () => createOpenTask(random, dates, today)),
  );
  for (const item of data.brainDumpItems.slice(0, INBOX_ITEM_COUNT)) {
    item.state = 'inbox';
  }
  return data;
}
