import fc from 'fast-check';
import {
  saveHabit,
  setHabitChecked,
  setHabitState,
} from '../../src/actions/habitActions';
import { EVERY_DAY } from '../../src/constants/time';
import {
  selectHabitStatistics,
  selectKindStreak,
} from '../../src/selectors/habitProgressSelectors';
import { addDays } from '../../src/utils/dateKeys';
import { buildHabit } from '../support/builders';
import { setNow, toTimestamp } from '../support/clock';
import { getStoredHabit, HABIT_ID } from '../support/habitRecords';
import { createTestRuntime } from '../support/runtime';

// A Sunday, so the weekday of a day is its index modulo 7. The runs cross a leap day.
const FIRST_DATE = '2027-12-26';

const weekdaysArbitrary = fc.oneof(
  fc.constant(EVERY_DAY),
  fc.subarray(EVERY_DAY, { minLength: 1 }),
);

const dayEventArbitrary = fc.record({
  isChecked: fc.nat(9).map(value => value < 7),
  edit: fc.oneof(
    { weight: 12, arbitrary: fc.constant(null) },
    fc.record({
      days: weekdaysArbitrary,
      state: fc.constantFrom(
        'active',
        'active',
        'active',
        'paused',
        'archived',
      ),
    }),
  ),
});

/** Returns 'check', 'miss' or null for each day, by simulating the schedule day by day. */
function listReferenceOutcomes(dayEvents) {
  let weekdays = EVERY_DAY;
  return dayEvents.map(({ isChecked, edit }, index) => {
    const wasScheduled = weekdays.includes(index % 7);
    if (edit) {
      weekdays = edit.state === 'active' ? edit.days : [];
    }
    const isScheduled = weekdays.includes(index % 7);
    if (isChecked) {
      return wasScheduled || isScheduled ? 'check' : null;
    }
    return isScheduled ? 'miss' : null;
  });
}

function countOutcomes(outcomes, expected) {
  return outcomes.filter(outcome => outcome === expected).length;
}

function calculateReferenceStreak(outcomes, todayIndex) {
  const pastOutcomes = outcomes.slice(0, todayIndex);
  const breakIndex = pastOutcomes.findLastIndex(
    (outcome, index) =>
      outcome === 'miss' &&
      countOutcomes(pastOutcomes.slice(index, index + 7), 'miss') >= 3,
  );
  const count = countOutcomes(
    outcomes.slice(breakIndex + 1, todayIndex + 1),
    'check',
  );
  if (breakIndex === -1) {
    return { count, status: count === 0 ? 'notStarted' : 'active' };
  }
  const isFreshStart = count === 0 || todayIndex - breakIndex <= 7;
  return { count, status: isFreshStart ? 'freshStart' : 'active' };
}

function calculateReferenceRate(outcomes) {
  const checkCount = countOutcomes(outcomes.slice(-30), 'check');
  const dayCount = checkCount + countOutcomes(outcomes.slice(-30, -1), 'miss');
  return dayCount === 0 ? null : Math.round((100 * checkCount) / dayCount);
}

/** Applies one event a day through the actions. Returns each day's streak and the final statistics. */
function replayEvents(dayEvents) {
  const createdAt = toTimestamp(`${FIRST_DATE}T09:00`);
  const runtime = createTestRuntime({
    habits: [buildHabit({ id: HABIT_ID, createdAt })],
  });
  const { stores } = runtime;
  const streaks = dayEvents.map(({ isChecked, edit }, index) => {
    const date = addDays(FIRST_DATE, index);
    setNow(`${date}T10:00`);
    stores.clock.refreshTime();
    setHabitChecked(runtime, HABIT_ID, date, isChecked);
    if (edit) {
      saveHabit(runtime, { id: HABIT_ID, days: edit.days });
      setHabitState(runtime, getStoredHabit(runtime), edit.state);
    }
    const { count, status } = selectKindStreak(stores, getStoredHabit(runtime));
    return { count, status };
  });
  return { streaks, ...selectHabitStatistics(stores, getStoredHabit(runtime)) };
}

test('streaks and statistics equal a naive reference for random histories', () => {
  const laterEventsArbitrary = fc.array(dayEventArbitrary, {
    maxLength: 100,
    size: 'max',
  });

  fc.assert(
    fc.property(
      fc.boolean(),
      laterEventsArbitrary,
      (isChecked, laterEvents) => {
        const dayEvents = [{ isChecked, edit: null }, ...laterEvents];
        const outcomes = listReferenceOutcomes(dayEvents);
        const streaks = outcomes.map((_, index) =>
          calculateReferenceStreak(outcomes, index),
        );

        expect(replayEvents(dayEvents)).toEqual({
          streaks,
          bestStreak: Math.max(...streaks.map(({ count }) => count)),
          doneCount: dayEvents.filter(event => event.isChecked).length,
          ratePercentage: calculateReferenceRate(outcomes),
        });
      },
    ),
    { seed: 20270302, numRuns: 150 },
  );
});
