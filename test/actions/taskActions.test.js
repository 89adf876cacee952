import {
  completeTask,
  deleteTask,
  reopenTask,
  reschedulePastDueTasks,
  saveTask,
} from '../../src/actions/taskActions';
import { selectOpenTasks } from '../../src/selectors/taskSelectors';
import { buildTask } from '../support/builders';
import { setNow, toTimestamp } from '../support/clock';
import { createTestRuntime } from '../support/runtime';

const DAILY = { dueDate: '2027-03-02', recurrence: { type: 'daily' } };

function createRuntimeWithTask(values, settings) {
  return createTestRuntime({
    tasks: [buildTask({ id: 'task', ...values })],
    settings,
  });
}

function getOpenTask({ stores }) {
  return selectOpenTasks(stores)[0];
}

test('saveTask keeps a completion that happened while the editor was open', () => {
  const runtime = createRuntimeWithTask();
  const editedValues = { ...getOpenTask(runtime), title: 'Edited' };
  completeTask(runtime, 'task');

  saveTask(runtime, editedValues);

  expect(runtime.stores.tasks.getAll()).toMatchObject([
    { title: 'Edited', status: 'done' },
  ]);
});

test('undoing deleteTask restores a completion that the caller had not read', () => {
  const runtime = createRuntimeWithTask();
  const staleTask = getOpenTask(runtime);
  completeTask(runtime, 'task');

  deleteTask(runtime, staleTask).undo();

  expect(runtime.stores.tasks.getAll()).toMatchObject([{ status: 'done' }]);
});

describe('completeTask on a repeating task', () => {
  test.each([
    [{ type: 'daily' }, '2027-03-02', '2027-03-03'],
    [{ type: 'daily' }, '2027-01-10', '2027-03-03'],
    [{ type: 'daily' }, '2027-03-05', '2027-03-06'],
    [{ type: 'weekdays', days: [1, 5] }, '2027-03-01', '2027-03-05'],
    [{ type: 'weekly' }, '2027-02-11', '2027-03-04'],
    [{ type: 'weekly' }, '2027-03-02', '2027-03-09'],
    [{ type: 'monthly', dayOfMonth: 1 }, '2027-01-01', '2027-04-01'],
  ])('%j due %s is next due %s', (recurrence, dueDate, expected) => {
    const runtime = createRuntimeWithTask({ recurrence, dueDate });

    completeTask(runtime, 'task');

    expect(selectOpenTasks(runtime.stores)).toMatchObject([
      { dueDate: expected },
    ]);
  });

  test('a monthly task returns to its day after a short month', () => {
    const runtime = createRuntimeWithTask({
      dueDate: '2027-01-30',
      recurrence: { type: 'monthly', dayOfMonth: 30 },
    });

    const dueDates = ['2027-01-30T12:00', '2027-02-28T12:00'].map(now => {
      setNow(now);
      completeTask(runtime, getOpenTask(runtime).id);
      return getOpenTask(runtime).dueDate;
    });

    expect(dueDates).toEqual(['2027-02-28', '2027-03-30']);
  });

  test('a daily task advances across a 25-hour day', () => {
    setTimeZone('America/Santiago');
    setNow('2027-04-03T00:30');
    const runtime = createRuntimeWithTask({ ...DAILY, dueDate: '2027-04-03' });

    completeTask(runtime, 'task');

    expect(getOpenTask(runtime).dueDate).toBe('2027-04-04');
  });

  test('the reminder keeps its wall-clock time across daylight saving', () => {
    setTimeZone('America/New_York');
    const runtime = createRuntimeWithTask({
      ...DAILY,
      dueDate: '2027-03-13',
      reminderAt: '2027-03-13T14:00:00Z',
    });

    completeTask(runtime, 'task');

    expect(getOpenTask(runtime).reminderAt).toBe('2027-03-14T13:00:00.000Z');
  });

  test('a reminder set after the due date moves onto the next due date', () => {
    const runtime = createRuntimeWithTask({
      ...DAILY,
      dueDate: '2027-03-01',
      reminderAt: toTimestamp('2027-03-02T08:00'),
    });

    completeTask(runtime, 'task');

    expect(getOpenTask(runtime).reminderAt).toBe(
      toTimestamp('2027-03-03T08:00'),
    );
  });

  test('a reminder before dayStartHour stays in the night after the due date', () => {
    const runtime = createRuntimeWithTask(
      { ...DAILY, reminderAt: toTimestamp('2027-03-03T01:00') },
      { dayStartHour: 4 },
    );

    completeTask(runtime, 'task');

    expect(getOpenTask(runtime).reminderAt).toBe(
      toTimestamp('2027-03-04T01:00'),
    );
  });

  test('a completion before dayStartHour counts for the previous date', () => {
    setNow('2027-03-03T01:00');
    const runtime = createRuntimeWithTask(DAILY, { dayStartHour: 4 });

    completeTask(runtime, 'task');

    expect(getOpenTask(runtime).dueDate).toBe('2027-03-03');
  });

  test('the next instance has unchecked steps', () => {
    const runtime = createRuntimeWithTask({
      ...DAILY,
      subtasks: [{ id: 'step', text: 'Find the bag', done: true }],
    });

    completeTask(runtime, 'task');

    expect(getOpenTask(runtime).subtasks).toMatchObject([{ done: false }]);
  });

  test('a second call creates no second instance', () => {
    const runtime = createRuntimeWithTask(DAILY);

    completeTask(runtime, 'task');
    completeTask(runtime, 'task');

    expect(selectOpenTasks(runtime.stores)).toHaveLength(1);
  });

  test('undo removes the next instance', () => {
    const runtime = createRuntimeWithTask(DAILY);
    const originalTask = getOpenTask(runtime);

    completeTask(runtime, 'task').undo();

    expect(runtime.stores.tasks.getAll()).toEqual([originalTask]);
  });
});

describe('reopenTask on a repeating task', () => {
  test('it replaces an unedited next instance', () => {
    const runtime = createRuntimeWithTask(DAILY);
    const originalTask = getOpenTask(runtime);
    completeTask(runtime, 'task');

    reopenTask(runtime, runtime.stores.tasks.findById('task'));

    expect(runtime.stores.tasks.getAll()).toEqual([originalTask]);
  });

  test('undo restores the completion time and the next instance', () => {
    const runtime = createRuntimeWithTask(DAILY);
    completeTask(runtime, 'task');
    setNow('2027-03-02T18:00');

    reopenTask(runtime, runtime.stores.tasks.findById('task')).undo();

    expect(runtime.stores.tasks.getAll()).toMatchObject([
      { id: 'task', doneAt: toTimestamp('2027-03-02T10:00') },
      { status: 'open', dueDate: '2027-03-03' },
    ]);
  });

  test('it becomes a one-off beside an edited next instance', () => {
    const runtime = createRuntimeWithTask(DAILY);
    completeTask(runtime, 'task');
    saveTask(runtime, { ...getOpenTask(runtime), notes: 'Edited' });

    reopenTask(runtime, runtime.stores.tasks.findById('task'));

    expect(selectOpenTasks(runtime.stores)).toMatchObject([
      { notes: 'Edited', recurrence: { type: 'daily' } },
      { id: 'task', recurrence: null },
    ]);
  });
});

describe('reschedulePastDueTasks', () => {
  test('it leaves a task due today unchanged', () => {
    const runtime = createRuntimeWithTask({ dueDate: '2027-03-02' });

    reschedulePastDueTasks(runtime, null);

    expect(getOpenTask(runtime).dueDate).toBe('2027-03-02');
  });

  test('it leaves a task outside the energy filter unchanged', () => {
    const runtime = createRuntimeWithTask({
      dueDate: '2027-02-20',
      energy: 'high',
    });

    reschedulePastDueTasks(runtime, null, 'low');

    expect(getOpenTask(runtime).dueDate).toBe('2027-02-20');
  });

  test.each([null, '2027-03-02', '2027-03-03'])(
    'targetDate %s moves a weekly task to its next weekday',
    targetDate => {
      const runtime = createRuntimeWithTask({
        dueDate: '2027-02-12',
        recurrence: { type: 'weekly' },
      });

      reschedulePastDueTasks(runtime, targetDate);

      expect(getOpenTask(runtime).dueDate).toBe('2027-03-05');
    },
  );

  test('a daily task follows a targetDate of tomorrow', () => {
    const runtime = createRuntimeWithTask({ ...DAILY, dueDate: '2027-02-20' });

    reschedulePastDueTasks(runtime, '2027-03-03');

    expect(getOpenTask(runtime).dueDate).toBe('2027-03-03');
  });

  test('undo keeps a later edit to another field', () => {
    const runtime = createRuntimeWithTask({ dueDate: '2027-02-20' });
    const { undo } = reschedulePastDueTasks(runtime, null);
    saveTask(runtime, { ...getOpenTask(runtime), title: 'Edited' });

    undo();

    expect(getOpenTask(runtime)).toMatchObject({
      title: 'Edited',
      dueDate: '2027-02-20',
    });
  });

  test("a daily task moved to today keeps today's reminder", () => {
    const reminderAt = toTimestamp('2027-03-02T15:00');
    const runtime = createRuntimeWithTask({
      ...DAILY,
      dueDate: '2027-02-20',
      reminderAt,
    });

    reschedulePastDueTasks(runtime, '2027-03-02');

    expect(getOpenTask(runtime).reminderAt).toBe(reminderAt);
  });

  test.each([
    ['2027-02-20T15:00', '2027-03-03T15:00'],
    ['2027-03-02T15:00', '2027-03-02T15:00'],
  ])('a reminder at %s ends up at %s', (reminderTime, expected) => {
    const runtime = createRuntimeWithTask({
      dueDate: '2027-02-20',
      reminderAt: toTimestamp(reminderTime),
    });

    reschedulePastDueTasks(runtime, '2027-03-03');

    expect(getOpenTask(runtime).reminderAt).toBe(toTimestamp(expected));
  });
});
