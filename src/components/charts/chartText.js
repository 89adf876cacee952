import { WEEKDAY_NAMES } from '../../constants/time';
import { formatDate } from '../../utils/dateFormat';
import { getDayOfMonth, getWeekday } from '../../utils/dateKeys';
import { joinDetails } from '../../utils/textFormat';

/** Returns "Mood chart, 2 of 7 days. Monday 1: 3.0. Tuesday 2: 4.5". */
export function formatChartSummary(points, { name, formatValue }) {
  const dayTexts = points
    .filter(point => point.value !== null)
    .map(
      ({ date, value }) =>
        `${WEEKDAY_NAMES[getWeekday(date)]} ${getDayOfMonth(date)}: ${formatValue(value)}`,
    );
  const heading = `${name} chart, ${dayTexts.length} of ${points.length} days`;
  return [heading, ...dayTexts].join('. ');
}

/** Returns "Mon, Mar 1 · 3.0". */
export function formatPointText({ date, value }, { formatValue }) {
  return joinDetails(
    formatDate(date, 'EEE, MMM d'),
    value === null ? 'No entry' : formatValue(value),
  );
}
