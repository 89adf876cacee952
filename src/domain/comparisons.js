// A day is `{ mood, sleepMinutes, focusMinutes, habitShare, hasMorningRoutine, isOver }`,
// with null for a value that was not logged. A factor's `classifyDay` returns true,
// false, or null when it is unknown whether the day has the factor.
import { formatDuration } from '../utils/dateFormat';
import { calculateMean } from '../utils/statistics';
import { formatRating } from './dailyValues';

const MIN_GROUP_DAY_COUNT = 3;
const LONG_SLEEP_MINUTES = 7 * 60;

/** Something that has not happened on `day` is known to be absent once the day is over. */
function classifyEvent(day, hasHappened) {
  return hasHappened || day.isOver ? hasHappened : null;
}

const FACTORS = {
  sleep: {
    description: '7h+ sleep',
    labels: ['7h+', 'Under 7h'],
    classifyDay: ({ sleepMinutes }) =>
      sleepMinutes === null ? null : sleepMinutes >= LONG_SLEEP_MINUTES,
  },
  focus: {
    description: 'a focus session',
    labels: ['With', 'Without'],
    classifyDay: day => classifyEvent(day, day.focusMinutes !== null),
  },
  habits: {
    description: 'at least half your habits',
    labels: ['Half or more', 'Fewer'],
    classifyDay: day =>
      day.habitShare === null
        ? null
        : classifyEvent(day, day.habitShare >= 0.5),
  },
  morningRoutine: {
    description: 'a finished morning routine',
    labels: ['With', 'Without'],
    classifyDay: day => classifyEvent(day, day.hasMorningRoutine),
  },
};

// Bars are drawn to `minScale`, or to the larger mean where that exceeds it.
const OUTCOMES = {
  mood: { field: 'mood', formatValue: formatRating, minScale: 5 },
  focus: { field: 'focusMinutes', formatValue: formatDuration, minScale: 60 },
};

/** In display order. */
const COMPARISONS = [
  { factorName: 'sleep', outcomeName: 'mood' },
  { factorName: 'sleep', outcomeName: 'focus' },
  { factorName: 'focus', outcomeName: 'mood' },
  { factorName: 'habits', outcomeName: 'mood' },
  { factorName: 'morningRoutine', outcomeName: 'focus' },
];

/**
 * Compares the days that have the factor with those known to lack it, or with all
 * days when too few lack it. Returns null when there are too few days for either form.
 */
function compareDays(days, { factorName, outcomeName }) {
  const { description, labels, classifyDay } = FACTORS[factorName];
  const { field, formatValue, minScale } = OUTCOMES[outcomeName];
  const allDays = days.filter(day => day[field] !== null);
  const daysWith = allDays.filter(day => classifyDay(day) === true);
  const daysWithout = allDays.filter(day => classifyDay(day) === false);
  if (
    daysWith.length < MIN_GROUP_DAY_COUNT ||
    daysWith.length === allDays.length
  ) {
    return null;
  }

  function summarizeGroup(label, groupDays) {
    const mean = calculateMean(groupDays.map(day => day[field]));
    return { label, dayCount: groupDays.length, mean, text: formatValue(mean) };
  }

  const usesAllDays = daysWithout.length < MIN_GROUP_DAY_COUNT;
  const subject = summarizeGroup(labels[0], daysWith);
  const baseline = usesAllDays
    ? summarizeGroup('All', allDays)
    : summarizeGroup(labels[1], daysWithout);
  const suffix = usesAllDays ? ` across all ${allDays.length} days` : '';
  return {
    sentence: `Days with ${description}: ${outcomeName} avg ${subject.text} vs ${baseline.text}${suffix}`,
    groups: [subject, baseline],
    scale: Math.max(minScale, subject.mean, baseline.mean),
  };
}

/** Returns `{ sentence, groups, scale }` for each comparison that `days` support. */
export function listComparisons(days) {
  return COMPARISONS.flatMap(comparison => compareDays(days, comparison) ?? []);
}
