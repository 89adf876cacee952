import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  renderApp,
  restartApp,
  resumeAppAt,
} from '../support/app';
import { buildHabit, buildTask } from '../support/builders';
import { setNow } from '../support/clock';
import {
  listControlNames,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../support/interactions';

test('the energy survives a restart on the same day', async () => {
  const runtime = await renderApp();
  await pressRadio('High');

  await restartApp(runtime, '2027-03-02T22:00');

  expect(screen.getByRole('radio', { name: 'High' })).toBeChecked();
});

test('the energy resets at midnight while the screen is open', async () => {
  setNow('2027-03-02T23:59');
  await renderApp();
  await pressRadio('High');

  await advanceTime(60_000);

  expect(screen.getByRole('radio', { name: 'High' })).not.toBeChecked();
});

test('one press completes a suggested task', async () => {
  const { stores } = await renderApp({ tasks: [buildTask()] });

  await pressCheckbox('Call the dentist');

  expect(stores.tasks.getAll()).toMatchObject([{ status: 'done' }]);
});

test('Undo returns a completed task to the suggestions', async () => {
  await renderApp({ tasks: [buildTask()] });
  await pressCheckbox('Call the dentist');

  await pressButton('Undo');

  expect(listControlNames('checkbox')).toEqual(['Call the dentist']);
});

test('a double tap completes one task', async () => {
  await renderApp({ tasks: [buildTask(), buildTask({ title: 'Buy milk' })] });
  await pressCheckbox('Call the dentist');
  await advanceTime(200);

  await pressCheckbox('Buy milk');

  expect(listControlNames('checkbox')).toEqual(['Buy milk']);
});

test('two presses half a second apart complete two tasks', async () => {
  await renderApp({ tasks: [buildTask(), buildTask({ title: 'Buy milk' })] });
  await pressCheckbox('Call the dentist');
  await advanceTime(500);

  await pressCheckbox('Buy milk');

  expect(listControlNames('checkbox')).toEqual([]);
});

describe('after completing a daily task', () => {
  beforeEach(async () => {
    await renderApp({
      tasks: [
        buildTask({ dueDate: '2027-03-02', recurrence: { type: 'daily' } }),
        buildTask({ title: 'Undated task' }),
      ],
    });
    await pressCheckbox('Call the dentist');
  });

  test('the next instance is suggested last', () => {
    expect(listControlNames('checkbox')).toEqual([
      'Undated task',
      'Call the dentist',
    ]);
  });

  test('the toast names the next due date', () => {
    expect(screen.getByText('Done. Next due tomorrow')).toBeOnTheScreen();
  });

  test('the next instance is suggested first on its due date', async () => {
    await resumeAppAt('2027-03-03T08:00');

    expect(listControlNames('checkbox')).toEqual([
      'Call the dentist',
      'Undated task',
    ]);
  });
});

test('one press starts a focus session when no task is suggested', async () => {
  await renderApp({ settings: { setupHintsDismissed: true } });

  await pressButton('Start a focus session');

  expect(screen.getByText('25:00')).toBeOnTheScreen();
});

test('the greeting stays on the evening until dayStartHour', async () => {
  setNow('2027-03-03T05:30');

  await renderApp({ settings: { dayStartHour: 6 } });

  expect(screen.getByText('Good evening')).toBeOnTheScreen();
});

test('undated tasks above the energy give the resting message', async () => {
  await renderApp({ tasks: [buildTask({ energy: 'high' })] });

  await pressRadio('Low');

  expect(screen.getByText('Resting is fine too')).toBeOnTheScreen();
});

test('the count of due tasks above the energy opens Tasks', async () => {
  await renderApp({
    tasks: [buildTask({ energy: 'high', dueDate: '2027-03-01' })],
  });
  await pressRadio('Low');

  await pressButton('1 due task takes more energy');

  expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
});

test('See all clears the filters that Tasks was left with', async () => {
  await renderApp({ tasks: [buildTask()] });
  await openTab('Tasks');
  await pressRadio('Done');
  await pressRadio('Low');
  await openTab('Today');

  await pressButton('See all tasks');

  expect(listControlNames('heading')).toEqual(['Tasks', 'Any time']);
});

test('a suggested task shows its next step', async () => {
  const subtasks = [
    { id: 'first', text: 'Find the number', done: true },
    { id: 'second', text: 'Dial it' },
  ];

  await renderApp({ tasks: [buildTask({ subtasks })] });

  expect(screen.getByText('1 of 2 steps\nNext: Dial it')).toBeOnTheScreen();
});

test.each([
  ['2027-03-03T03:59', 'Today'],
  ['2027-03-03T04:00', 'Earlier'],
])(
  'with dayStartHour 4, a task due 2 March at %s is labelled %s',
  async (now, expected) => {
    setNow(now);

    await renderApp({
      settings: { dayStartHour: 4 },
      tasks: [buildTask({ dueDate: '2027-03-02' })],
    });

    expect(listControlNames('button')).toContain(
      `Call the dentist, ${expected}`,
    );
  },
);

test('an area in use has no setup hint', async () => {
  await renderApp({ habits: [buildHabit()] });

  expect(screen.queryByText('Start a habit')).toBeNull();
});

test('unused areas have no section once the hints are hidden', async () => {
  await renderApp();

  await pressButton('Hide hints');

  expect(listControlNames('heading')).toEqual(['Good morning']);
});

test('the hints end after the first week', async () => {
  await renderApp();

  await resumeAppAt('2027-03-09T10:00');

  expect(screen.queryByText('Start a habit')).toBeNull();
});
