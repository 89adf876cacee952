import {
  getHistoryWithPause,
  isHabitScheduled,
} from '../../src/domain/habitSchedule';
import { buildHabit } from '../support/builders';

test('a pause splits the schedule that it falls in', () => {
  const habit = buildHabit({
    scheduleHistory: [{ lastDate: '2027-02-28', days: [1] }],
  });

  expect(getHistoryWithPause(habit, '2027-02-10', '2027-02-20')).toEqual([
    { lastDate: '2027-02-09', days: [1] },
    { lastDate: '2027-02-20', days: [] },
    { lastDate: '2027-02-28', days: [1] },
  ]);
});

test('a pause replaces the schedules that it covers', () => {
  const habit = buildHabit({
    scheduleHistory: [
      { lastDate: '2027-02-09', days: [1] },
      { lastDate: '2027-02-20', days: [2] },
    ],
  });

  expect(getHistoryWithPause(habit, '2027-02-10', '2027-02-20')).toEqual([
    { lastDate: '2027-02-09', days: [1] },
    { lastDate: '2027-02-20', days: [] },
  ]);
});

test('a scheduleHistory given out of order applies by date', () => {
  const habit = buildHabit({
    scheduleHistory: [
      { lastDate: '2027-02-20', days: [] },
      { lastDate: '2027-02-09', days: [1] },
    ],
  });

  expect(isHabitScheduled(habit, '2027-02-08')).toBe(true);
});
