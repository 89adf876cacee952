import { getHistoryWithPause } from '../domain/habitSchedule';
import {
  selectAbsenceChanges,
  selectAbsencePauses,
} from '../selectors/absenceSelectors';
import { selectLogicalDate } from '../selectors/settingsSelectors';
import { addDays, countDaysBetween, getTimestamp } from '../utils/dateKeys';
import { transactWithUndo, updateWithUndo } from './recordActions';
import { reschedulePastDueTasks } from './taskActions';

const MIN_ABSENCE_DAYS = 5;

/** Returns the absence that a launch on `today` ends, joined to an unanswered one, or null. */
function findAbsence(stores, today) {
  const { lastOpenedAt, absence } = stores.settings.getState();
  const unansweredAbsence = selectAbsenceChanges(stores) ? absence : null;
  const lastOpenedDate = lastOpenedAt
    ? selectLogicalDate(stores, lastOpenedAt)
    : today;
  if (countDaysBetween(lastOpenedDate, today) < MIN_ABSENCE_DAYS) {
    return unansweredAbsence;
  }
  return {
    startDate: unansweredAbsence?.startDate ?? lastOpenedDate,
    endDate: addDays(today, -1),
  };
}

export function recordLaunch({ stores }) {
  const { nowMs, today } = stores.clock.readCurrentTime();
  const openedAt = getTimestamp(nowMs);
  stores.settings.saveValues({
    firstOpenedAt: stores.settings.getValue('firstOpenedAt') ?? openedAt,
    lastOpenedAt: openedAt,
    absence: findAbsence(stores, today),
  });
}

export function dismissAbsence({ stores: { settings } }) {
  const absence = settings.getValue('absence');
  settings.saveValues({ absence: null });
  return { undo: () => settings.saveValues({ absence }) };
}

/** "Start light": clears past due dates and records the absence as a pause of each habit. */
export function resolveAbsence(runtime) {
  const { stores } = runtime;
  const absence = stores.settings.getValue('absence');
  if (!absence) {
    return undefined;
  }
  return transactWithUndo(runtime, () => [
    dismissAbsence(runtime),
    reschedulePastDueTasks(runtime, null),
    ...selectAbsencePauses(stores, absence).map(({ habit, startDate }) =>
      updateWithUndo(stores.habits, habit, {
        scheduleHistory: getHistoryWithPause(habit, startDate, absence.endDate),
      }),
    ),
  ]);
}
