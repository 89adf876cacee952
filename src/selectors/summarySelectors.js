// The summary holds display text, so the screen and the PDF show the same content.
import { calculateAdherence } from '../domain/adherence';
import { formatRating, omitGaps } from '../domain/dailyValues';
import { isAsNeeded } from '../domain/doseSlots';
import {
  countAsNeededUse,
  listMedicationChanges,
  listUsualTimes,
} from '../domain/medicationSummary';
import {
  formatDate,
  formatDuration,
  formatShortDate,
  formatTime,
  formatWeekdays,
} from '../utils/dateFormat';
import { listDatesEndingOn } from '../utils/dateKeys';
import { calculateMean, calculateSum } from '../utils/statistics';
import { formatCount, joinDetails } from '../utils/textFormat';
import {
  selectDailyFocusMinutes,
  selectDailyMood,
  selectDailySleepMinutes,
} from './dailyValueSelectors';
import { selectCountedSlots } from './doseSelectors';
import { selectDoseLogs, selectMedications } from './medicationSelectors';
import { selectLocale } from './settingsSelectors';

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

function listDoseCounts({
  slotCount,
  takenCount,
  skippedCount,
  unloggedCount,
}) {
  return slotCount === 0
    ? []
    : [
        { label: 'Taken', count: takenCount },
        { label: 'Skipped', count: skippedCount },
        { label: 'Not logged', count: unloggedCount },
      ];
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

function selectMedicationSummary(stores, medication, dates) {
  const locale = selectLocale(stores);
  const endDate = dates[dates.length - 1];
  const logs = selectDoseLogs(stores, medication.id, dates[0], endDate);
  const details = [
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
      lines: listMedicationChanges(medication, dates).map(
        ({ date, description }) =>
          `${formatShortDate(date, endDate)}: ${description}`,
      ),
    },
  ];
  return {
    medication,
    scheduleText: formatSchedule(medication, locale),
    doseCounts: listDoseCounts(
      calculateAdherence(selectCountedSlots(stores, medication, dates)),
    ),
    details: details.filter(detail => detail.lines.length > 0),
  };
}

/** Returns `formatValues` of the non-null `dailyValues`, or null when there is none. */
function formatWeekValue(dailyValues, formatValues) {
  const values = omitGaps(dailyValues);
  return values.length > 0 ? formatValues(values) : null;
}

/** `values` are the mood, sleep and focus texts, each null without an entry. */
function selectWeekSummary(stores, dates) {
  const [startText, endText] = [dates[0], dates[dates.length - 1]].map(date =>
    formatDate(date, 'MMM d'),
  );
  return {
    label: `${startText} to ${endText}`,
    values: [
      formatWeekValue(selectDailyMood(stores, dates), scores =>
        formatRating(calculateMean(scores)),
      ),
      formatWeekValue(selectDailySleepMinutes(stores, dates), minutes =>
        formatDuration(calculateMean(minutes)),
      ),
      formatWeekValue(selectDailyFocusMinutes(stores, dates), minutes =>
        formatDuration(calculateSum(minutes)),
      ),
    ],
  };
}

/** Splits `dates` into weeks that end on the last date. The first week may be shorter. */
function splitIntoWeeks(dates) {
  const weeks = [];
  for (let endIndex = dates.length; endIndex > 0; endIndex -= 7) {
    weeks.unshift(dates.slice(Math.max(0, endIndex - 7), endIndex));
  }
  return weeks;
}

/** Summarizes the last `dayCount` days. Weeks and paused medications without data are left out. */
export function selectAppointmentSummary(stores, dayCount) {
  const endDate = stores.clock.getValue('calendarDate');
  const dates = listDatesEndingOn(endDate, dayCount);
  return {
    endDate,
    periodText: [dates[0], endDate]
      .map(date => formatDate(date, 'MMMM d, yyyy'))
      .join(' to '),
    medicationSummaries: selectMedications(stores)
      .map(medication => selectMedicationSummary(stores, medication, dates))
      .filter(
        ({ medication, doseCounts, details }) =>
          medication.active || doseCounts.length > 0 || details.length > 0,
      ),
    weeks: splitIntoWeeks(dates)
      .map(weekDates => selectWeekSummary(stores, weekDates))
      .filter(week => week.values.some(Boolean)),
  };
}
