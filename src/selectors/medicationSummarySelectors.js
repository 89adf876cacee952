// A medication summary is `{ medication, scheduleText, doseCounts, details }`.
import { DELETED_MEDICATION_NAME } from '../constants/medications';
import { calculateAdherence } from '../domain/adherence';
import { getLogTime, isAsNeeded } from '../domain/doseSlots';
import {
  countAsNeededUse,
  listLoggedDosageChanges,
  listMedicationChanges,
  listUsualTimes,
} from '../domain/medicationSummary';
import { groupBy, sortBy } from '../utils/arrays';
import {
  formatShortDate,
  formatTime,
  formatWeekdays,
} from '../utils/dateFormat';
import { formatCount, joinDetails } from '../utils/textFormat';
import { readDateRange } from './collectionSelectors';
import { selectCountedSlots } from './doseSelectors';
import { selectMedication, selectMedications } from './medicationSelectors';
import { selectLocale } from './settingsSelectors';

const LOGGED_COUNT_LABELS = { takenCount: 'Taken', skippedCount: 'Skipped' };
const ALL_COUNT_LABELS = {
  ...LOGGED_COUNT_LABELS,
  unloggedCount: 'Not logged',
};

function formatSchedule(medication, locale) {
  const { dosage, times, days, active } = medication;
  const timesText = times.map(time => formatTime(time, locale)).join(', ');
  return joinDetails(
    dosage,
    isAsNeeded(medication)
      ? 'As needed'
      : `${formatWeekdays(days, locale)} at ${timesText}`,
    !active && 'Paused',
  );
}

/** `labels` maps fields of the `calculateAdherence` result to their labels. */
function listDoseCounts(slots, labels) {
  const adherence = calculateAdherence(slots);
  return slots.length === 0
    ? []
    : Object.entries(labels).map(([key, label]) => ({
        label,
        count: adherence[key],
      }));
}

function listAsNeededLines(medication, logs) {
  const { doseCount, dayCount } = countAsNeededUse(logs);
  if (doseCount === 0) {
    return medication.active && isAsNeeded(medication)
      ? ['No doses logged']
      : [];
  }
  return [
    `${formatCount(doseCount, 'dose')} on ${formatCount(dayCount, 'day')}`,
  ];
}

function selectDetails(stores, medication, logs, changes) {
  const locale = selectLocale(stores);
  const calendarDate = stores.clock.getValue('calendarDate');
  return [
    {
      label: 'Usual times',
      lines: listUsualTimes(logs).map(
        ({ scheduledTime, usualTime }) =>
          `${formatTime(scheduledTime, locale)} dose: around ${formatTime(usualTime, locale)}`,
      ),
    },
    { label: 'As-needed use', lines: listAsNeededLines(medication, logs) },
    {
      label: 'Changes',
      lines: changes.map(
        ({ date, description }) =>
          `${formatShortDate(date, calendarDate)}: ${description}`,
      ),
    },
  ].filter(detail => detail.lines.length > 0);
}

function selectMedicationSummary(stores, medication, logs, dates) {
  const slots = selectCountedSlots(stores, medication, dates);
  const changes = listMedicationChanges(medication, dates);
  return {
    medication,
    scheduleText: formatSchedule(medication, selectLocale(stores)),
    doseCounts: listDoseCounts(slots, ALL_COUNT_LABELS),
    details: selectDetails(stores, medication, logs, changes),
  };
}

/** Only `logs` remain of a deleted medication, so its unlogged slots are unknown. */
function selectDeletedMedicationSummary(stores, logs) {
  const { medicationId: id, dosage, date } = logs[logs.length - 1];
  const medication = {
    id,
    name: DELETED_MEDICATION_NAME,
    times: [],
    active: false,
  };
  const dateText = formatShortDate(date, stores.clock.getValue('calendarDate'));
  const slots = logs.filter(log => log.scheduledTime).map(log => ({ log }));
  const changes = listLoggedDosageChanges(logs);
  return {
    medication,
    scheduleText: joinDetails(dosage, `Last logged ${dateText}`),
    doseCounts: listDoseCounts(slots, LOGGED_COUNT_LABELS),
    details: selectDetails(stores, medication, logs, changes),
  };
}

/** Summarizes the ascending `dates`. A paused or deleted medication without data is left out. */
export function selectMedicationSummaries(stores, dates) {
  const logs = readDateRange(
    stores.doseLogs,
    dates[0],
    dates[dates.length - 1],
  );
  const logsByMedicationId = groupBy(
    sortBy(logs, log => log.date, getLogTime),
    log => log.medicationId,
  );
  const summaries = selectMedications(stores)
    .map(medication =>
      selectMedicationSummary(
        stores,
        medication,
        logsByMedicationId.get(medication.id) ?? [],
        dates,
      ),
    )
    .filter(
      ({ medication, doseCounts, details }) =>
        medication.active || doseCounts.length > 0 || details.length > 0,
    );
  const deletedSummaries = [...logsByMedicationId.keys()]
    .filter(id => !selectMedication(stores, id))
    .map(id =>
      selectDeletedMedicationSummary(stores, logsByMedicationId.get(id)),
    );
  return [...summaries, ...deletedSummaries];
}
