import { MS_PER_HOUR } from '../constants/time';
import { getCurrentTimer, getSessionPhase } from '../domain/focusSession';
import { sortTasks } from '../domain/taskOrder';
import { matchesAllTerms, parseSearchTerms } from '../domain/textSearch';
import { getEndMs, hasTimerEnded } from '../domain/timer';
import { OPEN_PARTITION_KEY } from '../stores/collectionDefinitions';
import { groupBy, sortByDescending } from '../utils/arrays';
import { formatDuration, formatRelativeDate } from '../utils/dateFormat';
import { getMonthKey } from '../utils/dateKeys';
import { calculateSum } from '../utils/statistics';
import { joinDetails } from '../utils/textFormat';
import {
  listMonthKeys,
  readDateRange,
  readNewestMonths,
} from './collectionSelectors';
import { selectOpenTasks } from './taskSelectors';

const OFFER_TIMEOUT_MS = MS_PER_HOUR;
const RECENT_SESSION_COUNT = 3;

function sumFocusMinutes(sessions) {
  return calculateSum(sessions.map(session => session.actualMin));
}

/**
 * Returns the session that has a phase, or null. It is the one started last, but a clock
 * or time-zone change can date it before others, so the search covers the two
 * newest months up to today and any later ones.
 */
export function selectActiveSession({ focusSessions, clock }) {
  const currentMonth = getMonthKey(clock.getValue('today'));
  const months = listMonthKeys(focusSessions);
  const futureMonthCount = months.filter(month => month > currentMonth).length;
  const sessions = months
    .slice(0, futureMonthCount + 2)
    .flatMap(month =>
      focusSessions.getPartition(month).filter(getSessionPhase),
    );
  return sortByDescending(sessions, session => session.startedAt)[0] ?? null;
}

/** Returns `{ sessionId, phase, endMs }` while a focus or break timer runs unpaused, or null. */
export function selectRunningTimer(stores) {
  const session = selectActiveSession(stores);
  if (!session || getCurrentTimer(session).state !== 'running') {
    return null;
  }
  return {
    sessionId: session.id,
    phase: getSessionPhase(session),
    endMs: getEndMs(getCurrentTimer(session)),
  };
}

/** Returns the active session, or null once its offer is older than `OFFER_TIMEOUT_MS`. */
export function selectResumableSession(stores) {
  const session = selectActiveSession(stores);
  if (!session || !hasTimerEnded(getCurrentTimer(session))) {
    return session;
  }
  const endedMs = Date.parse(getCurrentTimer(session).endedAt);
  return stores.clock.getValue('nowMs') - endedMs < OFFER_TIMEOUT_MS
    ? session
    : null;
}

export function selectTodayFocusMinutes({ focusSessions, clock }) {
  const today = clock.getValue('today');
  return sumFocusMinutes(readDateRange(focusSessions, today, today));
}

function selectEndedSessions({ focusSessions }, minCount) {
  const page = readNewestMonths(focusSessions, minCount, hasTimerEnded);
  const records = sortByDescending(
    page.records,
    session => session.date,
    session => session.startedAt,
  );
  return { ...page, records };
}

export function selectRecentSessions(stores) {
  const { records } = selectEndedSessions(stores, RECENT_SESSION_COUNT);
  return records.slice(0, RECENT_SESSION_COUNT);
}

/** Returns the ended sessions as one list section per date, titled with its total. */
export function selectFocusHistoryPage(stores, minCount) {
  const page = selectEndedSessions(stores, minCount);
  const today = stores.clock.getValue('today');
  const groups = groupBy(page.records, session => session.date);
  const sections = [...groups].map(([date, records]) => ({
    key: date,
    title: joinDetails(
      formatRelativeDate(date, today),
      formatDuration(sumFocusMinutes(records)),
    ),
    records,
  }));
  return { ...page, sections };
}

/**
 * Returns the task linked to `session`, or undefined. The task was open when the
 * session started, so no earlier month can hold it.
 */
export function selectSessionTask({ tasks }, { taskId, startedAt }) {
  if (taskId === null) {
    return undefined;
  }
  const laterKeys = tasks
    .getPartitionKeys()
    .filter(key => key >= getMonthKey(startedAt));
  return tasks.findById(taskId, [OPEN_PARTITION_KEY, ...laterKeys]);
}

/** Returns the open tasks whose title matches `query` as in Search, in list order. */
export function selectLinkableTasks(stores, query) {
  const terms = parseSearchTerms(query);
  return sortTasks(
    selectOpenTasks(stores).filter(task => matchesAllTerms(task.title, terms)),
  );
}
