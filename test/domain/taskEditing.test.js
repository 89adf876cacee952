import {
  changeDueDate,
  changeRecurrence,
  getDefaultReminderAt,
} from '../../src/domain/taskEditing';
import { buildTask } from '../support/builders';
import { toTimestamp } from '../support/clock';

const MONTHLY_ON_30TH = {
  dueDate: '2027-02-28',
  recurrence: { type: 'monthly', dayOfMonth: 30 },
};

test('changeDueDate moves the reminder by the same number of days', () => {
  const task = buildTask({
    dueDate: '2027-03-05',
    reminderAt: toTimestamp('2027-03-04T18:00'),
  });

  expect(changeDueDate(task, '2027-03-20', 0).reminderAt).toBe(
    toTimestamp('2027-03-19T18:00'),
  );
});

test('changeDueDate moves a reminder set after the due date onto the new one', () => {
  const task = buildTask({
    dueDate: '2027-02-20',
    reminderAt: toTimestamp('2027-03-02T15:00'),
  });

  expect(changeDueDate(task, '2027-03-03', 0).reminderAt).toBe(
    toTimestamp('2027-03-03T15:00'),
  );
});

test('changeDueDate sets dayOfMonth from the new date', () => {
  expect(
    changeDueDate(buildTask(MONTHLY_ON_30TH), '2027-03-15', 0).recurrence,
  ).toEqual({ type: 'monthly', dayOfMonth: 15 });
});

test('changeDueDate keeps dayOfMonth when the date is unchanged', () => {
  expect(changeDueDate(buildTask(MONTHLY_ON_30TH), '2027-02-28', 0)).toEqual({
    dueDate: '2027-02-28',
  });
});

test('changeRecurrence leaves a recurrence of the same type unchanged', () => {
  expect(
    changeRecurrence(buildTask(MONTHLY_ON_30TH), 'monthly', '2027-03-02'),
  ).toEqual({ dueDate: '2027-02-28' });
});

test('changeRecurrence gives an undated task the due date today', () => {
  expect(changeRecurrence(buildTask(), 'weekdays', '2027-03-02')).toEqual({
    dueDate: '2027-03-02',
    recurrence: { type: 'weekdays', days: [2] },
  });
});

test.each([
  ['2027-03-05', '2027-03-05T09:00'],
  ['2027-03-02', '2027-03-02T11:00'],
  [null, '2027-03-02T11:00'],
])(
  'the default reminder at 10:00 for dueDate %s is %s',
  (dueDate, expected) => {
    expect(getDefaultReminderAt(dueDate, Date.now())).toBe(
      toTimestamp(expected),
    );
  },
);
