import { EVERY_DAY, MS_PER_MINUTE } from '../constants/time';
import { groupBy, sortBy } from '../utils/arrays';
import { addDays, getCalendarDate, getInstantMs } from '../utils/dateKeys';
import { formatCount } from '../utils/textFormat';
import {
  getMedicationSchedule,
  isAsNeeded,
  isTaken,
  shiftTime,
} from './doseSlots';

/** An earlier day that was filled in has its slot's time, which the user did not report. */
function hasReportedTime(log) {
  return (
    getCalendarDate(log.loggedAt) === log.date ||
    Date.parse(log.takenAt) !== getInstantMs(log.date, log.scheduledTime)
  );
}

function getDelayMinutes({ date, scheduledTime, takenAt }) {
  return Math.floor(
    (Date.parse(takenAt) - getInstantMs(date, scheduledTime)) / MS_PER_MINUTE,
  );
}

/**
 * Returns `{ scheduledTime, usualTime }` for each scheduled time in `logs`. `usualTime`
 * applies the median delay, which also holds for doses on both sides of midnight.
 */
export function listUsualTimes(logs) {
  const logsByTime = groupBy(
    logs.filter(
      log => log.scheduledTime && isTaken(log) && hasReportedTime(log),
    ),
    log => log.scheduledTime,
  );
  return [...logsByTime.keys()].sort().map(scheduledTime => {
    const delays = sortBy(
      logsByTime.get(scheduledTime).map(getDelayMinutes),
      delay => delay,
    );
    const medianDelay = delays[Math.floor((delays.length - 1) / 2)];
    return { scheduledTime, usualTime: shiftTime(scheduledTime, medianDelay) };
  });
}

/** Returns "as needed", "2 doses a day" or "1 dose a day on 5 days a week". */
function formatFrequency(schedule) {
  if (isAsNeeded(schedule)) {
    return 'as needed';
  }
  const dailyText = `${formatCount(schedule.times.length, 'dose')} a day`;
  return schedule.days.length === EVERY_DAY.length
    ? dailyText
    : `${dailyText} on ${formatCount(schedule.days.length, 'day')} a week`;
}

/** Returns null when the texts are equal. */
function formatChange(previousText, currentText) {
  return previousText === currentText
    ? null
    : `Changed from ${previousText} to ${currentText}`;
}

/** Returns `{ date, description }` for each addition, dosage or frequency change, pause and resume on `dates`. */
export function listMedicationChanges(medication, dates) {
  const creationDate =
    medication.createdAt && getCalendarDate(medication.createdAt);
  let previous = getMedicationSchedule(medication, addDays(dates[0], -1));
  return dates.flatMap(date => {
    const current = getMedicationSchedule(medication, date);
    const descriptions = [
      date === creationDate && 'Added to Amble',
      formatChange(
        previous.dosage || 'no dosage',
        current.dosage || 'no dosage',
      ),
      formatChange(formatFrequency(previous), formatFrequency(current)),
      current.active !== previous.active &&
        (current.active ? 'Resumed' : 'Paused'),
    ];
    previous = current;
    return descriptions
      .filter(Boolean)
      .map(description => ({ date, description }));
  });
}

/** Returns `{ date, description }` for each change of dosage between the chronological `logs`. */
export function listLoggedDosageChanges(logs) {
  const dosageLogs = logs.filter(log => log.dosage);
  return dosageLogs
    .slice(1)
    .map(({ date, dosage }, index) => ({
      date,
      description: formatChange(dosageLogs[index].dosage, dosage),
    }))
    .filter(change => change.description);
}

export function countAsNeededUse(logs) {
  const dates = logs
    .filter(log => log.scheduledTime === null && isTaken(log))
    .map(log => log.date);
  return { doseCount: dates.length, dayCount: new Set(dates).size };
}
