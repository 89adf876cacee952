import { MS_PER_MINUTE } from '../constants/time';
import { groupBy, sortBy } from '../utils/arrays';
import { addDays, getCalendarDate, getInstantMs } from '../utils/dateKeys';
import { getMedicationSchedule, isTaken, shiftTime } from './doseSlots';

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

/** Returns `{ date, description }` for each addition, dosage change, pause and resume on `dates`. */
export function listMedicationChanges(medication, dates) {
  const creationDate =
    medication.createdAt && getCalendarDate(medication.createdAt);
  let previous = getMedicationSchedule(medication, addDays(dates[0], -1));
  return dates.flatMap(date => {
    const current = getMedicationSchedule(medication, date);
    const descriptions = [
      date === creationDate && 'Added to Amble',
      current.dosage !== previous.dosage &&
        `Changed from ${previous.dosage || 'no dosage'} to ${current.dosage || 'no dosage'}`,
      current.active !== previous.active &&
        (current.active ? 'Resumed' : 'Paused'),
    ];
    previous = current;
    return descriptions
      .filter(Boolean)
      .map(description => ({ date, description }));
  });
}

export function countAsNeededUse(logs) {
  const dates = logs
    .filter(log => log.scheduledTime === null && isTaken(log))
    .map(log => log.date);
  return { doseCount: dates.length, dayCount: new Set(dates).size };
}
