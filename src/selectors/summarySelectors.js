// The summary holds display text, so the screen and the PDF show the same content.
import { formatRating, omitGaps } from '../domain/dailyValues';
import { formatDate, formatDuration } from '../utils/dateFormat';
import { listDatesEndingOn } from '../utils/dateKeys';
import { calculateMean, calculateSum } from '../utils/statistics';
import {
  selectDailyFocusMinutes,
  selectDailyMood,
  selectDailySleepMinutes,
} from './dailyValueSelectors';
import { selectMedicationSummaries } from './medicationSummarySelectors';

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

/** Summarizes the last `dayCount` days. Weeks without data are left out. */
export function selectAppointmentSummary(stores, dayCount) {
  const endDate = stores.clock.getValue('calendarDate');
  const dates = listDatesEndingOn(endDate, dayCount);
  return {
    endDate,
    periodText: [dates[0], endDate]
      .map(date => formatDate(date, 'MMMM d, yyyy'))
      .join(' to '),
    medicationSummaries: selectMedicationSummaries(stores, dates),
    weeks: splitIntoWeeks(dates)
      .map(weekDates => selectWeekSummary(stores, weekDates))
      .filter(week => week.values.some(Boolean)),
  };
}
