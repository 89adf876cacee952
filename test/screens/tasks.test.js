import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, renderApp } from '../support/app';
import { buildTask } from '../support/builders';
import { setNow, toTimestamp } from '../support/clock';
import {
  listControlNames,
  openTab,
  performAccessibilityAction,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../support/interactions';

function buildDoneTask(title, localDoneTime) {
  return buildTask({
    title,
    status: 'done',
    doneAt: toTimestamp(localDoneTime),
  });
}

async function openTasks(tasks, settings) {
  const runtime = await renderApp({ tasks, settings });
  await openTab('Tasks');
  return runtime;
}

function deleteDentistTask() {
  const row = screen.getByRole('button', { name: 'Call the dentist' });
  return performAccessibilityAction(row, 'delete');
}

test('open tasks are listed under date headings', async () => {
  const dueDates = [null, '2027-03-09', '2027-03-02', '2027-02-20'];

  await openTasks(dueDates.map(dueDate => buildTask({ dueDate })));

  expect(listControlNames('heading')).toEqual([
    'Tasks',
    'Earlier',
    'Today',
    'Coming up',
    'Any time',
  ]);
});

test.each([
  ['2027-03-03T03:59', 'Today'],
  ['2027-03-03T04:00', 'Earlier'],
])(
  'with dayStartHour 4, a task due 2 March at %s is under %s',
  async (now, expected) => {
    setNow(now);

    await openTasks([buildTask({ dueDate: '2027-03-02' })], {
      dayStartHour: 4,
    });

    expect(listControlNames('heading')).toEqual(['Tasks', expected]);
  },
);

test('a reminder before dayStartHour is shown as part of its due date', async () => {
  const reminderAt = toTimestamp('2027-03-03T01:00');

  await openTasks([buildTask({ dueDate: '2027-03-02', reminderAt })], {
    dayStartHour: 4,
  });

  expect(screen.getByText('Reminder at 1:00 AM')).toBeOnTheScreen();
});

test.each([
  [[1, 5], 'Repeats Mon, Fri'],
  [[1, 2, 3, 4, 5], 'Repeats weekdays'],
])('a task repeating on days %j shows "%s"', async (days, expected) => {
  const recurrence = { type: 'weekdays', days };

  await openTasks([buildTask({ dueDate: '2027-03-02', recurrence })]);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['All', ['Low task', 'High task', 'Done task']],
  ['Open', ['Low task', 'High task']],
  ['Done', ['Done task']],
  ['High', ['High task']],
])('the %s filter lists %j', async (filter, expected) => {
  await openTasks([
    buildDoneTask('Done task', '2027-03-01T12:00'),
    buildTask({ title: 'Low task', energy: 'low' }),
    buildTask({ title: 'High task', energy: 'high' }),
  ]);

  await pressRadio(filter);

  expect(listControlNames('checkbox')).toEqual(expected);
});

test('an energy filter without matches can be cleared', async () => {
  await openTasks([buildTask()]);
  await pressRadio('High');

  await pressButton('Show any energy');

  expect(listControlNames('checkbox')).toEqual(['Call the dentist']);
});

test('done tasks are grouped by local month, newest first', async () => {
  await openTasks([
    buildDoneTask('February task', '2027-02-28T23:30'),
    buildDoneTask('March task', '2027-03-01T00:30'),
  ]);

  await pressRadio('Done');

  expect(listControlNames('heading')).toEqual([
    'Tasks',
    'Done in March',
    'Done in February',
  ]);
});

test('an older month is read when the list reaches its end', async () => {
  const februaryTasks = Array.from({ length: 30 }, () =>
    buildDoneTask('February task', '2027-02-15T12:00'),
  );
  const { services } = await openTasks([
    ...februaryTasks,
    buildDoneTask('January task', '2027-01-15T12:00'),
  ]);
  await pressRadio('Done');
  const getSpy = jest.spyOn(services.storage, 'get');

  fireEvent(screen.getByText('Done in February'), 'endReached');

  expect(getSpy).toHaveBeenCalledWith('g1/tasks/2027-01');
});

test('the header counts only tasks done today', async () => {
  await openTasks([buildTask(), buildDoneTask('Old', '2027-03-01T23:59')]);

  await pressCheckbox('Call the dentist');

  expect(screen.getByText('1 done today')).toBeOnTheScreen();
});

test('the list shows a change made while its tab was hidden', async () => {
  await openTasks([buildTask()]);
  await openTab('Today');
  await pressCheckbox('Call the dentist');

  await openTab('Tasks');

  expect(screen.getByText('Nothing on your list')).toBeOnTheScreen();
});

test('Undo restores a deleted task within 5 seconds', async () => {
  const task = buildTask();
  const { stores } = await openTasks([task]);
  await deleteDentistTask();
  await advanceTime(4999);

  await pressButton('Undo');

  expect(stores.tasks.getAll()).toEqual([task]);
});

test('an Undo whose write failed can be pressed again', async () => {
  const task = buildTask();
  const { stores, services } = await openTasks([task]);
  await deleteDentistTask();
  services.storage.failWrites();
  await pressButton('Undo');
  services.storage.allowWrites();

  await pressButton('Undo');

  expect(stores.tasks.getAll()).toEqual([task]);
});

test('a deletion is final after 5 seconds', async () => {
  const { stores } = await openTasks([buildTask()]);
  await deleteDentistTask();

  await advanceTime(5000);

  expect(screen.queryByText('Undo')).toBeNull();
  expect(stores.tasks.getAll()).toEqual([]);
});

test.each([
  ['Today', '2027-03-02'],
  ['Tomorrow', '2027-03-03'],
  ['No date', null],
])('Reschedule to %s sets dueDate %s', async (target, expected) => {
  const { stores } = await openTasks([buildTask({ dueDate: '2027-02-20' })]);
  await pressButton('Reschedule');

  await pressButton(target);

  expect(stores.tasks.getAll()).toMatchObject([{ dueDate: expected }]);
});

test('Undo restores every rescheduled date', async () => {
  const tasks = ['2027-02-20', '2027-02-25'].map(dueDate =>
    buildTask({ dueDate }),
  );
  const { stores } = await openTasks(tasks);
  await pressButton('Reschedule');
  await pressButton('No date');

  await pressButton('Undo');

  expect(stores.tasks.getAll()).toEqual(tasks);
});
