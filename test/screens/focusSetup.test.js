import { act, screen } from '@testing-library/react-native';
import { createFakeNotifier } from '../fakes/createFakeNotifier';
import { buildFocusSession, buildTask } from '../support/builders';
import { renderFocusTab, renderRunningTimer } from '../support/focus';
import {
  enterText,
  listControlNames,
  openTab,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../support/interactions';

function buildNumberedTasks(taskCount) {
  return Array.from({ length: taskCount }, (_, index) =>
    buildTask({ title: `Errand ${index}` }),
  );
}

test('Start uses the chosen lengths', async () => {
  const { stores } = await renderFocusTab();
  await pressRadio('45 minutes');
  await pressButton('Increase focus length');
  await pressButton('Decrease break length');

  await pressButton('Start');

  expect(stores.focusSessions.getAll()).toMatchObject([
    { plannedMin: 50, breakMin: 4 },
  ]);
});

test.each([
  ['Decrease', { focusMin: 7, breakMin: 2 }, { plannedMin: 5, breakMin: 1 }],
  [
    'Increase',
    { focusMin: 88, breakMin: 29 },
    { plannedMin: 90, breakMin: 30 },
  ],
])('%s stops at the limits', async (verb, settings, expected) => {
  const { stores } = await renderFocusTab({ settings });
  for (const name of ['focus', 'focus', 'break', 'break']) {
    await pressButton(`${verb} ${name} length`);
  }

  await pressButton('Start');

  expect(stores.focusSessions.getAll()).toMatchObject([expected]);
});

test('a new default length replaces the chosen one', async () => {
  const { stores } = await renderFocusTab();
  await pressRadio('45 minutes');

  act(() => stores.settings.saveValues({ focusMin: 15 }));

  expect(screen.getByRole('radio', { name: '15 minutes' })).toBeChecked();
});

test('Start links the chosen task', async () => {
  const { stores } = await renderFocusTab({
    tasks: [buildTask({ id: 'dentist' })],
  });
  await pressButton(/^Link a task/);
  await pressRadio('Call the dentist');

  await pressButton('Start');

  expect(stores.focusSessions.getAll()).toMatchObject([{ taskId: 'dentist' }]);
});

test('completing the chosen task clears the link', async () => {
  await renderFocusTab({ tasks: [buildTask()] });
  await pressButton(/^Link a task/);
  await pressRadio('Call the dentist');

  await openTab('Today');
  await pressCheckbox('Call the dentist');
  await openTab('Focus');

  expect(screen.getByText('Link a task')).toBeOnTheScreen();
});

test('the picker lists 20 of 1,000 open tasks and counts the rest', async () => {
  await renderFocusTab({ tasks: buildNumberedTasks(1000) });

  await pressButton(/^Link a task/);

  expect(listControlNames('radio', /^Errand/)).toHaveLength(20);
  expect(screen.getByText(/^980 more tasks/)).toBeOnTheScreen();
});

test('the picker searches beyond its listed tasks', async () => {
  await renderFocusTab({ tasks: buildNumberedTasks(40) });
  await pressButton(/^Link a task/);

  await enterText('Search open tasks', 'ERRAND 39 ');

  expect(listControlNames('radio', /^Errand/)).toEqual(['Errand 39']);
});

test('Start asks for the notification permission', async () => {
  const notifier = createFakeNotifier({ permission: 'undetermined' });

  await renderRunningTimer({ services: { notifier } });

  expect(await notifier.permission()).toBe('granted');
});

test('setup offers exact timing while that permission is missing', async () => {
  const notifier = createFakeNotifier({ exactAlarmPermission: 'denied' });

  await renderFocusTab({ services: { notifier } });

  expect(screen.getByText('Allow exact timing')).toBeOnTheScreen();
});

test('a failed write starts no timer', async () => {
  const { services } = await renderFocusTab();
  services.storage.failWrites();

  await pressButton('Start');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('a past session starts another with its task and lengths', async () => {
  const fields = { taskId: 'dentist', plannedMin: 45, breakMin: 10 };
  const { stores } = await renderFocusTab({
    tasks: [buildTask({ id: 'dentist' })],
    focusSessions: [buildFocusSession(fields)],
  });
  await pressButton(/^Call the dentist, Today, 8:00 AM/);

  await pressButton('Start another like this');

  expect(stores.focusSessions.getAll()[1]).toMatchObject(fields);
  expect(screen.getByRole('timer')).toHaveTextContent('45:00');
});

describe('deleting the only session from the history', () => {
  beforeEach(async () => {
    await renderFocusTab({ focusSessions: [buildFocusSession()] });
    await pressButton('See all focus sessions');
    await pressButton('Focus session, 8:00 AM, 25 min');
    await pressButton('Delete');
  });

  test('shows the empty state', () => {
    expect(screen.getByText('Your focus time lands here')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    await pressButton('Undo');

    expect(screen.getByText('Today · 25 min')).toBeOnTheScreen();
  });
});
